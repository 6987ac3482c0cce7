package domain

import "time"

const minNoticeYear = 1900

// NoticeKind is the tab that lists a wanted notice.
type NoticeKind string

// NoticeKinds lists every NoticeKind.
var NoticeKinds = []NoticeKind{"missing", "international"}

// NoticeStatus tells whether citizens may read a wanted notice.
type NoticeStatus string

// The statuses of a wanted notice.
const (
	NoticeActive   NoticeStatus = "active"
	NoticeResolved NoticeStatus = "resolved"
)

// WantedNotice describes a missing person or the subject of a warrant.
type WantedNotice struct {
	RecordMetadata
	Kind         NoticeKind     `json:"kind"`
	Status       NoticeStatus   `json:"status"`
	FullName     LocalizedText  `json:"full_name"`
	BirthYear    *int           `json:"birth_year"`
	PhotoURL     *string        `json:"photo_url"`
	Description  LocalizedText  `json:"description"`
	LastSeenText *LocalizedText `json:"last_seen_text"`
	// IssuedAt is a date, as YYYY-MM-DD.
	IssuedAt string `json:"issued_at"`
}

// Normalize implements Record.
func (n *WantedNotice) Normalize() FieldErrors {
	failures := FieldErrors{}
	checkOption(failures, "kind", n.Kind, NoticeKinds...)
	checkOption(failures, "status", n.Status, NoticeActive, NoticeResolved)
	failures.normalizeRequiredText("full_name", &n.FullName, maxNameLength)
	failures.normalizeRequiredText("description", &n.Description, maxParagraphLength)
	n.LastSeenText = failures.normalizeOptionalText("last_seen_text", n.LastSeenText, maxParagraphLength)
	if n.PhotoURL = normalizeOptionalString(n.PhotoURL); n.PhotoURL != nil {
		failures.checkImageURL("photo_url", *n.PhotoURL)
	}

	switch issuedAt, err := time.Parse(time.DateOnly, n.IssuedAt); {
	case n.IssuedAt == "":
		failures.Add("issued_at", CodeRequired, nil)
	case err != nil || issuedAt.Year() < minNoticeYear:
		failures.Add("issued_at", CodeInvalidDate, nil)
	case n.BirthYear != nil:
		failures.checkRange("birth_year", *n.BirthYear, minNoticeYear, issuedAt.Year())
	}
	return failures
}

// SearchTexts implements Record.
func (n *WantedNotice) SearchTexts() []LocalizedText {
	return []LocalizedText{n.FullName, n.Description}
}

// FileUsage implements Record.
func (n *WantedNotice) FileUsage() FileUsage {
	var usage FileUsage
	if n.PhotoURL != nil {
		usage.addURL("photo_url", *n.PhotoURL)
	}
	if n.Status == NoticeActive {
		usage.PublicFrom = &n.UpdatedAt
	}
	return usage
}

// PublicWantedNotice is a WantedNotice in one locale.
type PublicWantedNotice struct {
	ID           string       `json:"id"`
	Kind         NoticeKind   `json:"kind"`
	FullName     string       `json:"full_name"`
	BirthYear    *int         `json:"birth_year"`
	PhotoURL     *string      `json:"photo_url"`
	ThumbnailURL *string      `json:"thumbnail_url"`
	Description  string       `json:"description"`
	LastSeenText *string      `json:"last_seen_text"`
	IssuedAt     string       `json:"issued_at"`
	Status       NoticeStatus `json:"status"`
}

// Resolve returns the notice as citizens read it.
func (n *WantedNotice) Resolve(locale Locale) PublicWantedNotice {
	public := PublicWantedNotice{
		ID:           n.ID,
		Kind:         n.Kind,
		FullName:     n.FullName.Resolve(locale),
		BirthYear:    n.BirthYear,
		PhotoURL:     n.PhotoURL,
		Description:  n.Description.Resolve(locale),
		LastSeenText: ResolveOptionalText(n.LastSeenText, locale),
		IssuedAt:     n.IssuedAt,
		Status:       n.Status,
	}
	if n.PhotoURL != nil {
		public.ThumbnailURL = new(FormatThumbnailName(*n.PhotoURL))
	}
	return public
}
