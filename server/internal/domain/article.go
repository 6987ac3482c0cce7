package domain

import (
	"fmt"
	"time"
)

const (
	maxArticleFileCount = 20
	minPublicationYear  = 1980
	maxPublicationYear  = 2200
)

// ArticleCategory is the section of the News tab that lists an article.
type ArticleCategory string

// ArticleCategories lists every ArticleCategory.
var ArticleCategories = []ArticleCategory{"news", "press_release", "announcement", "service_info", "competition"}

// ArticleStatus tells whether citizens may read an article.
type ArticleStatus string

// The statuses of an article.
const (
	ArticleDraft     ArticleStatus = "draft"
	ArticlePublished ArticleStatus = "published"
)

// Attachment is a named link to an uploaded file.
type Attachment struct {
	Name LocalizedText `json:"name"`
	URL  string        `json:"url"`
}

// Article is a news item, press release or other dated text.
type Article struct {
	RecordMetadata
	Category    ArticleCategory `json:"category"`
	Status      ArticleStatus   `json:"status"`
	Title       LocalizedText   `json:"title"`
	BodyHTML    LocalizedText   `json:"body_html"`
	ImageURLs   []string        `json:"image_urls"`
	Attachments []Attachment    `json:"attachments"`
	// PublishedAt is set on every stored, published article. Citizens cannot read the article before it.
	PublishedAt *time.Time `json:"published_at"`
}

// Normalize implements Record.
func (a *Article) Normalize() FieldErrors {
	failures := FieldErrors{}
	checkOption(failures, "category", a.Category, ArticleCategories...)
	checkOption(failures, "status", a.Status, ArticleDraft, ArticlePublished)
	failures.normalizeRequiredText("title", &a.Title, maxSentenceLength)
	failures.normalizeRequiredHTML("body_html", &a.BodyHTML)
	if a.PublishedAt != nil {
		// PostgreSQL keeps microseconds, and refuses an offset over 15:59.
		a.PublishedAt = new(a.PublishedAt.UTC().Truncate(time.Microsecond))
		failures.checkRange("published_at", a.PublishedAt.Year(), minPublicationYear, maxPublicationYear)
	}

	a.ImageURLs = append([]string{}, a.ImageURLs...)
	if failures.checkItemCount("image_urls", len(a.ImageURLs), maxArticleFileCount) {
		for index, imageURL := range a.ImageURLs {
			failures.checkImageURL(fmt.Sprintf("image_urls.%d", index), imageURL)
		}
	}
	a.Attachments = append([]Attachment{}, a.Attachments...)
	if failures.checkItemCount("attachments", len(a.Attachments), maxArticleFileCount) {
		for index := range a.Attachments {
			path := fmt.Sprintf("attachments.%d", index)
			failures.normalizeRequiredText(path+".name", &a.Attachments[index].Name, maxSentenceLength)
			failures.checkFileURL(path+".url", a.Attachments[index].URL)
		}
	}
	return failures
}

// SetPublicationTime fills an absent PublishedAt. An article that citizens could already read
// keeps its date, so that a correction does not move it to the top. previous is nil for a new article.
func (a *Article) SetPublicationTime(previous *Article) {
	switch {
	case a.PublishedAt != nil:
	case previous != nil && previous.Status == ArticlePublished && !previous.PublishedAt.After(a.UpdatedAt):
		a.PublishedAt = previous.PublishedAt
	case a.Status == ArticlePublished:
		a.PublishedAt = new(a.UpdatedAt)
	}
}

// SearchTexts implements Record.
func (a *Article) SearchTexts() []LocalizedText { return []LocalizedText{a.Title} }

// FileUsage implements Record.
func (a *Article) FileUsage() FileUsage {
	var usage FileUsage
	usage.addHTMLImages("body_html", a.BodyHTML)
	for index, imageURL := range a.ImageURLs {
		usage.addURL(fmt.Sprintf("image_urls.%d", index), imageURL)
	}
	for index, attachment := range a.Attachments {
		usage.addURL(fmt.Sprintf("attachments.%d.url", index), attachment.URL)
	}
	if a.Status == ArticlePublished {
		usage.PublicFrom = a.PublishedAt
	}
	return usage
}

// PublicAttachment is an Attachment in one locale.
type PublicAttachment struct {
	Name string `json:"name"`
	URL  string `json:"url"`
}

// PublicArticle is a published Article in one locale.
type PublicArticle struct {
	ID           string             `json:"id"`
	Category     ArticleCategory    `json:"category"`
	Title        string             `json:"title"`
	BodyHTML     string             `json:"body_html"`
	ThumbnailURL *string            `json:"thumbnail_url"`
	ImageURLs    []string           `json:"image_urls"`
	Attachments  []PublicAttachment `json:"attachments"`
	PublishedAt  time.Time          `json:"published_at"`
	UpdatedAt    time.Time          `json:"updated_at"`
}

// Resolve returns a published article as citizens read it.
func (a *Article) Resolve(locale Locale) PublicArticle {
	public := PublicArticle{
		ID:          a.ID,
		Category:    a.Category,
		Title:       a.Title.Resolve(locale),
		BodyHTML:    resolveHTML(a.BodyHTML, locale),
		ImageURLs:   a.ImageURLs,
		Attachments: make([]PublicAttachment, len(a.Attachments)),
		PublishedAt: a.PublishedAt.UTC(),
		UpdatedAt:   a.UpdatedAt.UTC(),
	}
	if len(a.ImageURLs) > 0 {
		public.ThumbnailURL = new(FormatThumbnailName(a.ImageURLs[0]))
	}
	for index, attachment := range a.Attachments {
		public.Attachments[index] = PublicAttachment{Name: attachment.Name.Resolve(locale), URL: attachment.URL}
	}
	return public
}
