package api

import (
	"bytes"
	"maps"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/testimage"
)

// contentFixture is a server with the default registry, an editor, and a citizen who reads Serbian.
type contentFixture struct {
	*testServer
	editor  *testClient
	citizen *testClient
}

// newContentFixture also marks the test as parallel.
func newContentFixture(t *testing.T) contentFixture {
	t.Helper()
	t.Parallel()
	ts := newTestServer(t)
	require.NoError(t, ts.store.InsertDefaultRegistry(t.Context(), ts.clock.getTime()))
	return contentFixture{ts, ts.signIn(domain.RoleEditor), ts.newCitizen().withHeader("Accept-Language", "sr")}
}

func (f contentFixture) createRecord(resource string, record object) object {
	f.t.Helper()
	return decodeBody[object](f.editor.post("/v1/staff/"+resource, record).requireStatus(http.StatusCreated))
}

// replaceRecord saves a record that the server returned, with changes.
func (f contentFixture) replaceRecord(resource string, record, changes object) *testResponse {
	f.t.Helper()
	return f.editor.put(formatRecordPath("staff/"+resource, record), mergeObjects(record, changes))
}

func (f contentFixture) uploadFile(content []byte) *testResponse {
	f.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile("file", "upload.pdf")
	require.NoError(f.t, err)
	_, err = part.Write(content)
	require.NoError(f.t, err)
	require.NoError(f.t, writer.Close())
	return f.editor.send(http.MethodPost, "/v1/staff/files", writer.FormDataContentType(), &body)
}

func (f contentFixture) storeFile(content []byte) storedFileResponse {
	f.t.Helper()
	return decodeBody[storedFileResponse](f.uploadFile(content).requireStatus(http.StatusCreated))
}

func (f contentFixture) storeImage() storedFileResponse {
	f.t.Helper()
	return f.storeFile(testimage.EncodeJPEG(f.t, 16, 16))
}

func formatRecordPath(resource string, record object) string {
	id, _ := record["id"].(string)
	return "/v1/" + resource + "/" + id
}

func mergeObjects(base, changes object) object {
	merged := maps.Clone(base)
	maps.Copy(merged, changes)
	return merged
}

func listItems(response *testResponse) []object {
	response.t.Helper()
	return decodeBody[listResponse[object]](response.requireStatus(http.StatusOK)).Items
}

func listItemIDs(response *testResponse) []string {
	response.t.Helper()
	var ids []string
	for _, item := range decodeBody[listResponse[domain.RecordMetadata]](response.requireStatus(http.StatusOK)).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func listInvalidPaths(response *testResponse) []string {
	response.t.Helper()
	return slices.Sorted(maps.Keys(response.requireStatus(http.StatusUnprocessableEntity).decodeError().Fields))
}

func buildSerbianText(text string) object { return object{"sr": text} }

func buildArticle(changes object) object {
	return mergeObjects(object{
		"category": "news", "status": "published",
		"title": object{"sr": "Вијест за грађане", "en": "News for citizens"}, "body_html": buildSerbianText("<p>Текст</p>"),
	}, changes)
}

func buildNotice(changes object) object {
	return mergeObjects(object{
		"kind": "missing", "status": "active", "issued_at": "2026-03-01",
		"full_name": buildSerbianText("Марко Примјер"), "description": buildSerbianText("Опис"),
	}, changes)
}

func buildUnit(changes object) object {
	return mergeObjects(object{
		"type": "station", "name": buildSerbianText("Центар"), "address": buildSerbianText("Главна 1"),
		"lat": 44.7722, "lon": 17.191, "phone": "051/000-101",
	}, changes)
}

func buildFAQItem(changes object) object {
	return mergeObjects(object{
		"topic": buildSerbianText("Пасош"), "question": buildSerbianText("Гдје?"), "answer_html": buildSerbianText("<p>Овдје</p>"),
	}, changes)
}

func buildService(kind string, config any, changes object) object {
	return mergeObjects(object{
		"id": "sample", "group_id": "citizen-services", "kind": kind, "title": buildSerbianText("Услуга"), "config": config,
	}, changes)
}

func buildFieldInput(name, fieldType string) object {
	return object{"name": name, "type": fieldType, "label": buildSerbianText("Ознака")}
}

func buildFormConfig(fields ...object) object { return object{"fields": fields} }

func buildLookupConfig(fields ...object) object {
	return object{"fields": fields, "result_fields": []object{{"name": "status", "label": buildSerbianText("Статус")}}}
}
