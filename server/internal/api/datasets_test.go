package api

import (
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

const ambiguousDateCSV = "doc_type,doc_number,invalid_since\nid_card,4K7T20915,03/04/2026\n"

func (c *testClient) importCSV(dataset, query, content string) *testResponse {
	c.ts.t.Helper()
	return c.send(http.MethodPost, "/v1/staff/datasets/"+dataset+"/imports?"+query, "text/csv", strings.NewReader(content))
}

func TestImportDataset_LocalizesProblems(t *testing.T) {
	admin := newServerWithDatasets(t).signIn(domain.RoleAdmin).withHeader("Accept-Language", "sr")

	response := admin.importCSV("invalid-documents", "script=latin", ambiguousDateCSV).requireStatus(http.StatusUnprocessableEntity)

	actual := decodeBody[importErrorResponse](response)
	assert.Contains(t, actual.Message, `red 2, kolona invalid_since, vrijednost "03/04/2026"`)
	assert.Equal(t, []importProblemResponse{{
		Line: 2, Column: "invalid_since", Value: "03/04/2026",
		Message: "U ovom obliku prvi može biti i dan i mjesec. Upišite datum kao 2026-03-12 ili 12.03.2026.",
	}}, actual.Errors)
}

func TestImportDataset_NeedsForceForLargeRemoval(t *testing.T) {
	admin := newServerWithDatasets(t).signIn(domain.RoleAdmin)
	const content = "doc_type,doc_number,invalid_since\nid_card,NEW001,2026-03-01\n"

	refusal := admin.importCSV("invalid-documents", "replace=true", content)
	success := admin.importCSV("invalid-documents", "replace=true&force=true", content)

	assert.Equal(t, domain.CodeTooManyRemovals, refusal.requireStatus(http.StatusConflict).decodeError().Code)
	assert.Equal(t, domain.ImportResult{RowCount: 1, AddedCount: 1, RemovedCount: 1}, decodeBody[domain.ImportResult](success))
}

func TestImportDataset_RefusesUnknownDataset(t *testing.T) {
	newServerWithDatasets(t).signIn(domain.RoleAdmin).importCSV("unknown", "", violationsCSV).requireStatus(http.StatusNotFound)
}

func TestImportDataset_AuditsOnlySuccessfulImports(t *testing.T) {
	admin := newServerWithDatasets(t).signIn(domain.RoleAdmin)
	admin.importCSV("invalid-documents", "", ambiguousDateCSV)

	events := decodeBody[listResponse[object]](admin.get("/v1/staff/audit-events?resource=datasets"))

	require.Len(t, events.Items, 2)
	assert.Subset(t, events.Items[0], object{"action": "import", "resource_id": "invalid-documents"})
}

// declareCSVSize announces a body and returns the first status, which is 100 when the server starts to read.
func (c *testClient) declareCSVSize(byteCount int) int {
	t := c.ts.t
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", c.ts.httpServer.Listener.Addr().String())
	require.NoError(t, err)
	defer func() { _ = connection.Close() }()
	_, err = fmt.Fprintf(connection, "POST /v1/staff/datasets/violations/imports HTTP/1.1\r\nHost: localhost\r\n"+
		"Authorization: %s\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n", c.header.Get("Authorization"), byteCount)
	require.NoError(t, err)
	var status int
	_, err = fmt.Fscanf(connection, "HTTP/1.1 %d", &status)
	require.NoError(t, err)
	return status
}

func TestImportDataset_RefusesSizePastLimitBeforeUpload(t *testing.T) {
	admin := newServerWithDatasets(t).signIn(domain.RoleAdmin)

	assert.Equal(t, http.StatusContinue, admin.declareCSVSize(domain.MaxCSVBytes))
	assert.Equal(t, http.StatusRequestEntityTooLarge, admin.declareCSVSize(domain.MaxCSVBytes+1))
}

func TestListDatasets_ShowsEachDocumentList(t *testing.T) {
	response := newServerWithDatasets(t).signIn(domain.RoleAdmin).get("/v1/staff/datasets")

	documents := decodeBody[listResponse[datasetResponse]](response).Items[0]

	assert.Equal(t, 2, documents.RowCount)
	assert.Equal(t, 1, documents.Lists[0].RowCount)
	assert.Equal(t, documentListResponse{DocType: domain.DocumentPassport}, documents.Lists[1])
}

func TestImportDataset_RefusesMultipartBody(t *testing.T) {
	t.Parallel()
	admin := newTestServer(t).signIn(domain.RoleAdmin)
	contentType, body := encodeReportUpload(t, []byte("doc_type,doc_number,invalid_since\nid_card,4K7T20915,2026-03-12"))

	response := admin.send(http.MethodPost, "/v1/staff/datasets/invalid-documents/imports", contentType, body)

	assert.Equal(t, codeRawBodyRequired, response.requireStatus(http.StatusBadRequest).decodeError().Code)
}
