package domain

import "cmp"

const (
	minRefreshSeconds     = 2
	maxRefreshSeconds     = 3600
	defaultRefreshSeconds = 10
)

// LiveView is a camera at an office that issues documents.
type LiveView struct {
	RecordMetadata
	Title          LocalizedText `json:"title"`
	StreamURL      string        `json:"stream_url"`
	Kind           string        `json:"kind"`
	RefreshSeconds *int          `json:"refresh_s"`
	Sort           int           `json:"sort"`
}

// Normalize implements Record.
func (v *LiveView) Normalize() FieldErrors {
	failures := FieldErrors{}
	failures.normalizeRequiredText("title", &v.Title, maxNameLength)
	checkOption(failures, "kind", v.Kind, "hls", "jpeg_refresh")
	failures.normalizeURL("stream_url", &v.StreamURL, isHTTPSOrLoopback)
	v.RefreshSeconds = cmp.Or(v.RefreshSeconds, new(defaultRefreshSeconds))
	failures.checkRange("refresh_s", *v.RefreshSeconds, minRefreshSeconds, maxRefreshSeconds)
	failures.checkSort(v.Sort)
	return failures
}

// SearchTexts implements Record.
func (v *LiveView) SearchTexts() []LocalizedText { return []LocalizedText{v.Title} }

// PublicLiveView is a LiveView in one locale.
type PublicLiveView struct {
	ID             string `json:"id"`
	Title          string `json:"title"`
	StreamURL      string `json:"stream_url"`
	Kind           string `json:"kind"`
	RefreshSeconds int    `json:"refresh_s"`
}

// Resolve returns a valid view as citizens read it.
func (v *LiveView) Resolve(locale Locale) PublicLiveView {
	return PublicLiveView{
		ID:             v.ID,
		Title:          v.Title.Resolve(locale),
		StreamURL:      v.StreamURL,
		Kind:           v.Kind,
		RefreshSeconds: *v.RefreshSeconds,
	}
}
