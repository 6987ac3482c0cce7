package domain

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestRecordNormalize_NamesInvalidProperty(t *testing.T) {
	for name, testCase := range map[string]struct {
		record Record
		path   string
		code   Code
	}{
		"long title":          {&Article{Title: LocalizedText{Sr: strings.Repeat("а", maxSentenceLength+1)}}, "title.sr", CodeTooLong},
		"long body":           {&Article{BodyHTML: LocalizedText{Sr: strings.Repeat("а", maxHTMLLength+1)}}, "body_html.sr", CodeTooLong},
		"foreign image":       {&Article{ImageURLs: []string{"https://example.org/a.jpg"}}, "image_urls.0", CodeUnknownFile},
		"document as image":   {&Article{ImageURLs: []string{"/v1/files/a.pdf"}}, "image_urls.0", CodeImageRequired},
		"too many images":     {&Article{ImageURLs: slices.Repeat([]string{""}, maxArticleFileCount+1)}, "image_urls", CodeTooMany},
		"mistyped year":       {&Article{PublishedAt: &time.Time{}}, "published_at", CodeOutOfRange},
		"impossible date":     {&WantedNotice{IssuedAt: "2026-02-31"}, "issued_at", CodeInvalidDate},
		"born after notice":   {&WantedNotice{IssuedAt: "2026-03-01", BirthYear: new(2027)}, "birth_year", CodeOutOfRange},
		"latitude":            {&PoliceUnit{Lat: new(90.1)}, "lat", CodeOutOfRange},
		"nested directorate":  {&PoliceUnit{Type: UnitDirectorate, ParentID: new("north")}, "parent_id", CodeNotAllowed},
		"malformed email":     {&MediaContact{Email: "press"}, "email", CodeInvalidEmail},
		"remote HTTP stream":  {&LiveView{StreamURL: "http://localhost.example.org/a.jpg"}, "stream_url", CodeInvalidURL},
		"short refresh":       {&LiveView{RefreshSeconds: new(1)}, "refresh_s", CodeOutOfRange},
		"dialer command":      {&EmergencyNumber{Number: "*21*122#"}, "number", CodeInvalidFormat},
		"unknown color":       {&EmergencyNumber{Color: "pink"}, "color", CodeInvalidOption},
		"sort past int32":     {&FAQItem{Sort: 1 << 31}, "sort", CodeOutOfRange},
		"partial app version": {&Service{MinAppVersion: new("1.2")}, "min_app_version", CodeInvalidFormat},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.code, extractFailureCodes(testCase.record.Normalize())[testCase.path])
		})
	}
}

func TestLiveViewNormalize_AcceptsHTTPOnLoopback(t *testing.T) {
	for _, streamURL := range []string{"http://localhost:8090/a.jpg", "http://127.0.0.1/a.jpg", "http://[::1]/a.jpg"} {
		require.NotContains(t, (&LiveView{StreamURL: streamURL}).Normalize(), "stream_url")
	}
}

func TestValidateRecord_RefusesMalformedID(t *testing.T) {
	group := &ServiceGroup{RecordMetadata: RecordMetadata{ID: "My/Group"}, Title: LocalizedText{Sr: "Група"}}

	require.Equal(t, NewFieldError("id", CodeInvalidID, nil), ValidateRecord(group))
}

func TestSetPublicationTime_PublishesNowWhenScheduleIsCleared(t *testing.T) {
	now := time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
	article := &Article{RecordMetadata: RecordMetadata{UpdatedAt: now}, Status: ArticlePublished}

	article.SetPublicationTime(&Article{Status: ArticlePublished, PublishedAt: new(now.Add(time.Hour))})

	require.Equal(t, &now, article.PublishedAt)
}
