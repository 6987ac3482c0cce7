package api

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

var recordsByResource = map[string]object{
	"articles":          buildArticle(nil),
	"wanted-notices":    buildNotice(object{"birth_year": 1990, "last_seen_text": buildSerbianText("Фоча")}),
	"faq":               buildFAQItem(object{"sort": 3}),
	"units":             buildUnit(object{"hours": buildSerbianText("00–24")}),
	"media-contacts":    {"role": buildSerbianText("Портпарол"), "person_title": buildSerbianText("Инспектор"), "email": "a@example.org"},
	"live-views":        {"title": buildSerbianText("Шалтер"), "kind": "hls", "stream_url": "https://example.org/a.m3u8"},
	"emergency-numbers": {"label": buildSerbianText("Полиција"), "number": "122"},
}

func runForEachResource(t *testing.T, run func(t *testing.T, f contentFixture, resource string, created object)) {
	t.Helper()
	t.Parallel()
	for resource, record := range recordsByResource {
		t.Run(resource, func(t *testing.T) {
			f := newContentFixture(t)
			run(t, f, resource, f.createRecord(resource, mergeObjects(record, object{"id": "sample"})))
		})
	}
}

func TestCreateRecord_StoresAndPublishesRecord(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f contentFixture, resource string, created object) {
		stored := decodeBody[object](f.editor.get("/v1/staff/" + resource + "/sample").requireStatus(http.StatusOK))

		require.Equal(t, created, stored)
		require.Equal(t, []string{"sample"}, listItemIDs(f.editor.get("/v1/staff/"+resource)))
		require.Equal(t, []string{"sample"}, listItemIDs(f.citizen.get("/v1/"+resource)))
	})
}

func TestReplaceRecord_RefusesStaleRevision(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f contentFixture, resource string, created object) {
		f.replaceRecord(resource, created, nil).requireStatus(http.StatusOK)

		response := f.replaceRecord(resource, created, nil).requireStatus(http.StatusConflict)

		require.Equal(t, domain.CodeStaleRevision, response.decodeError().Code)
	})
}

func TestDeleteRecord_RemovesRecordFromCachedList(t *testing.T) {
	runForEachResource(t, func(t *testing.T, f contentFixture, resource string, _ object) {
		f.citizen.get("/v1/" + resource)

		f.editor.delete("/v1/staff/" + resource + "/sample").requireStatus(http.StatusNoContent)

		require.Empty(t, listItems(f.citizen.get("/v1/"+resource)))
	})
}

func TestCreateRecord_NamesEveryMissingProperty(t *testing.T) {
	f := newContentFixture(t)
	for resource, expected := range map[string][]string{
		"articles":          {"body_html.sr", "category", "status", "title.sr"},
		"wanted-notices":    {"description.sr", "full_name.sr", "issued_at", "kind", "status"},
		"faq":               {"answer_html.sr", "question.sr", "topic.sr"},
		"units":             {"address.sr", "lat", "lon", "name.sr", "phone", "type"},
		"media-contacts":    {"person_title.sr", "phone", "role.sr"},
		"live-views":        {"kind", "stream_url", "title.sr"},
		"emergency-numbers": {"label.sr", "number"},
		"service-groups":    {"title.sr"},
		"services":          {"group_id", "kind", "title.sr"},
	} {
		require.Equal(t, expected, listInvalidPaths(f.editor.post("/v1/staff/"+resource, nil)), resource)
	}
}

func TestCreateRecord_RefusesTakenID(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("faq", buildFAQItem(nil))

	require.Equal(t, []string{"id"}, listInvalidPaths(f.editor.post("/v1/staff/faq", created)))
}

func TestReplaceRecord_RequiresRevisionAndSameID(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("faq", buildFAQItem(object{"id": "sample"}))

	response := f.editor.put("/v1/staff/faq/sample", buildFAQItem(object{"id": "other"}))

	require.Equal(t, []string{"id", "revision"}, listInvalidPaths(response))
}

func TestReplaceRecord_AcceptsOneOfConcurrentSaves(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("faq", buildFAQItem(nil))
	statuses := make(chan int)

	for sort := range 3 {
		go func() { statuses <- f.replaceRecord("faq", created, object{"sort": sort}).status }()
	}

	expected := []int{http.StatusOK, http.StatusConflict, http.StatusConflict}
	require.ElementsMatch(t, expected, []int{<-statuses, <-statuses, <-statuses})
}

func TestRecordRoutes_ReturnNotFoundForUnknownID(t *testing.T) {
	f := newContentFixture(t)

	f.editor.get("/v1/staff/faq/absent").requireStatus(http.StatusNotFound)
	f.editor.put("/v1/staff/faq/absent", buildFAQItem(object{"revision": 1})).requireStatus(http.StatusNotFound)
	f.editor.delete("/v1/staff/faq/absent").requireStatus(http.StatusNotFound)
}

func TestRecordRoutes_AuditOnlyCommittedWrites(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("faq", buildFAQItem(object{"id": "sample"}))
	f.replaceRecord("faq", created, nil).requireStatus(http.StatusOK)
	f.replaceRecord("faq", created, nil).requireStatus(http.StatusConflict)
	f.editor.delete("/v1/staff/faq/sample")

	events := listItems(f.signIn(domain.RoleAdmin).get("/v1/staff/audit-events?resource=faq"))

	require.Len(t, events, 3)
	for index, action := range []string{"delete", "update", "create"} {
		require.Subset(t, events[index], object{"action": action, "resource_id": "sample", "account_email": f.editor.account.Email})
	}
}

func TestListRecords_SearchesInEitherScript(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("articles", buildArticle(object{"id": "match", "title": object{"sr": "Грађани Фоче", "en": "Citizens"}}))
	f.createRecord("articles", buildArticle(object{"title": buildSerbianText("Возачи Фоче")}))

	for _, query := range []string{"gradjani", "gradani", "građani", "ГРАЂАНИ", "foc gra", "citiz", `'gra':* & !(\`} {
		require.Equal(t, []string{"match"}, listItemIDs(f.editor.get("/v1/staff/articles?q="+url.QueryEscape(query))), query)
	}
}

func TestListRecords_FiltersAndCountsAllPages(t *testing.T) {
	f := newContentFixture(t)
	for _, id := range []string{"a", "b", "c"} {
		f.createRecord("articles", buildArticle(object{"id": id, "status": "draft"}))
	}
	f.createRecord("articles", buildArticle(nil))
	f.createRecord("articles", buildArticle(object{"status": "draft", "category": "competition"}))

	response := f.editor.get("/v1/staff/articles?status=draft&category=news&size=2&page=2")

	require.Equal(t, []string{"a"}, listItemIDs(response))
	require.Equal(t, 3, decodeBody[pageResponse[object]](response).Total)
}

func TestListRecords_RefusesUnknownFilterValue(t *testing.T) {
	f := newContentFixture(t)

	require.Equal(t, []string{"status"}, listInvalidPaths(f.editor.get("/v1/staff/articles?status=deleted")))
}

func TestCreateUnit_RefusesParentThatIsNoDirectorate(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("units", buildUnit(object{"id": "station"}))

	for _, parentID := range []string{"station", "absent"} {
		require.Equal(t, []string{"parent_id"}, listInvalidPaths(f.editor.post("/v1/staff/units", buildUnit(object{"parent_id": parentID}))))
	}
}

func TestUnitRoutes_KeepDirectorateThatHasStations(t *testing.T) {
	f := newContentFixture(t)
	directorate := f.createRecord("units", buildUnit(object{"id": "north", "type": "directorate"}))
	f.createRecord("units", buildUnit(object{"parent_id": "north"}))

	f.editor.delete("/v1/staff/units/north").requireStatus(http.StatusConflict)
	require.Equal(t, []string{"type"}, listInvalidPaths(f.replaceRecord("units", directorate, object{"type": "station"})))
}
