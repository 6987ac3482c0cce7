package api

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

func TestListArticles_PagesNewestFirst(t *testing.T) {
	f := newContentFixture(t)
	for index := range 4 {
		f.createRecord("articles", buildArticle(object{"id": strconv.Itoa(9 - index)}))
		f.clock.advance(time.Second)
	}

	firstPage, lastPage := f.citizen.get("/v1/articles?size=2"), f.citizen.get("/v1/articles?size=2&page=2")

	require.Equal(t, []string{"6", "7"}, listItemIDs(firstPage))
	require.True(t, decodeBody[articlePageResponse](firstPage).HasMore)
	require.Equal(t, []string{"8", "9"}, listItemIDs(lastPage))
	require.False(t, decodeBody[articlePageResponse](lastPage).HasMore)
}

func TestListArticles_FiltersByCategory(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("articles", buildArticle(nil))
	f.createRecord("articles", buildArticle(object{"id": "tender", "category": "competition"}))

	require.Equal(t, []string{"tender"}, listItemIDs(f.citizen.get("/v1/articles?category=competition")))
}

func TestListArticles_LimitsPageSize(t *testing.T) {
	f := newContentFixture(t)

	f.citizen.get("/v1/articles?size=50").requireStatus(http.StatusOK)
	require.Equal(t, []string{"size"}, listInvalidPaths(f.citizen.get("/v1/articles?size=51")))
}

func TestGetArticle_CachesEachLocaleSeparately(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("articles", buildArticle(object{"id": "sample"}))

	for _, testCase := range []struct{ language, script, title, body string }{
		{"sr", "cyrillic", "Вијест за грађане", "<p>Текст</p>"},
		{"sr", "latin", "Vijest za građane", "<p>Tekst</p>"},
		{"en", "latin", "News for citizens", "<p>Tekst</p>"},
	} {
		response := f.citizen.withHeader("Accept-Language", testCase.language).get("/v1/articles/sample?script=" + testCase.script)
		require.Subset(t, decodeBody[object](response), object{"title": testCase.title, "body_html": testCase.body})
	}
}

func TestPublicRoutes_WithholdUnpublishedRecordAndItsFiles(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		resource string
		build    func(imageURL string) object
	}{
		"draft": {"articles", func(imageURL string) object {
			return buildArticle(object{"status": "draft", "published_at": "2020-01-01T00:00:00Z", "image_urls": []string{imageURL}})
		}},
		"future article": {"articles", func(imageURL string) object {
			return buildArticle(object{"published_at": "2199-01-01T00:00:00Z", "body_html": buildSerbianText(`<img src="` + imageURL + `">`)})
		}},
		"resolved notice": {"wanted-notices", func(imageURL string) object {
			return buildNotice(object{"status": "resolved", "photo_url": imageURL})
		}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newContentFixture(t)
			image := f.storeImage()

			created := f.createRecord(testCase.resource, testCase.build(image.URL))

			require.Empty(t, listItems(f.citizen.get("/v1/"+testCase.resource)))
			for _, path := range []string{formatRecordPath(testCase.resource, created), image.URL, *image.ThumbnailURL} {
				f.citizen.get(path).requireStatus(http.StatusNotFound)
			}
		})
	}
}

func TestListArticles_ServesScheduledArticleFromItsTime(t *testing.T) {
	f := newContentFixture(t)
	image := f.storeImage()
	f.createRecord("articles", buildArticle(object{"published_at": f.clock.getTime().Add(time.Hour), "image_urls": []string{image.URL}}))
	f.citizen.get("/v1/articles")

	f.clock.advance(time.Hour)

	require.Equal(t, *image.ThumbnailURL, listItems(f.citizen.get("/v1/articles"))[0]["thumbnail_url"])
	f.citizen.get(*image.ThumbnailURL).requireStatus(http.StatusOK)
}

func TestReplaceArticle_KeepsFirstPublicationTime(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("articles", buildArticle(nil))
	f.clock.advance(time.Minute)

	replaced := decodeBody[domain.Article](f.replaceRecord("articles", created, object{"published_at": nil}))

	require.True(t, replaced.PublishedAt.Equal(f.clock.getTime().Add(-time.Minute)))
}

func TestResolveNotice_WithdrawsCachedNoticeAndPhotoAtOnce(t *testing.T) {
	f := newContentFixture(t)
	image := f.storeImage()
	notice := f.createRecord("wanted-notices", buildNotice(object{"photo_url": image.URL}))
	noticePath := formatRecordPath("wanted-notices", notice)
	f.citizen.get(noticePath).requireStatus(http.StatusOK)
	photoETag := f.citizen.get(image.URL).requireStatus(http.StatusOK).header.Get("ETag")

	f.replaceRecord("wanted-notices", notice, object{"status": "resolved"}).requireStatus(http.StatusOK)

	f.citizen.get(noticePath).requireStatus(http.StatusNotFound)
	f.citizen.withHeader("If-None-Match", photoETag).get(image.URL).requireStatus(http.StatusNotFound)
}

func TestListWantedNotices_FiltersByKind(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("wanted-notices", buildNotice(nil))
	f.createRecord("wanted-notices", buildNotice(object{"id": "warrant", "kind": "international"}))

	require.Equal(t, []string{"warrant"}, listItemIDs(f.citizen.get("/v1/wanted-notices?kind=international")))
}

func TestPublicRoutes_KeepETagUntilContentChanges(t *testing.T) {
	f := newContentFixture(t)
	revalidatingCitizen := f.citizen.withHeader("If-None-Match", f.citizen.get("/v1/faq").header.Get("ETag"))
	f.clock.advance(responseCacheTimeToLive)
	revalidatingCitizen.get("/v1/faq").requireStatus(http.StatusNotModified)

	f.createRecord("faq", buildFAQItem(nil))

	revalidatingCitizen.get("/v1/faq").requireStatus(http.StatusOK)
}

func TestPublicRoutes_NeverServeActiveHTML(t *testing.T) {
	f := newContentFixture(t)
	const unsafeHTML = `<p onclick="alert(1)">Safe</p><script>alert(2)</script><a href="javascript:alert(3)">link</a>` +
		`<img src=x onerror=alert(4)><iframe src="https://example.org/alert"></iframe>`
	body := object{"sr": unsafeHTML, "en": unsafeHTML}
	f.createRecord("articles", buildArticle(object{"id": "sample", "body_html": body}))
	f.createRecord("faq", buildFAQItem(object{"answer_html": body}))
	f.createRecord("services", buildService("page", object{"body_html": body}, nil))

	for _, path := range []string{"/v1/articles", "/v1/articles/sample", "/v1/faq", "/v1/services"} {
		for _, response := range []*testResponse{f.citizen.get(path), f.citizen.get(path + "?script=latin"), f.newCitizen().get(path)} {
			require.Contains(t, string(response.body), `"<p>Safe</p>link"`)
			require.NotContains(t, string(response.body), "alert")
		}
	}
}
