package api

import (
	"bytes"
	"encoding/json"
	"io/fs"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/config"
	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/testimage"
)

const (
	reportsPath         = "/v1/reports"
	reportStatusPath    = "/v1/report-status"
	citizenMessagesPath = "/v1/report-messages"
	staffReportsPath    = "/v1/staff/reports"
	auditEventsPath     = "/v1/staff/audit-events"
	sampleReportText    = "Непозната особа обила је киоск на углу улице."
)

// reportFixture is a server with a citizen and one account per inbox.
type reportFixture struct {
	*testServer
	citizen         *testClient
	triage          *testClient
	internalAffairs *testClient
}

// sentReport is a stored report. author is the client that holds its local_id.
type sentReport struct {
	reference string
	staffPath string
	author    *testClient
}

// newReportFixture also marks the test as parallel.
func newReportFixture(t *testing.T, options ...func(*config.Config)) reportFixture {
	t.Helper()
	t.Parallel()
	ts := newTestServer(t, options...)
	return reportFixture{ts, ts.newCitizen(), ts.signIn(domain.RoleTriage), ts.signIn(domain.RoleInternalAffairs)}
}

func limitReportsTo(reportCount int) func(*config.Config) {
	return func(cfg *config.Config) { cfg.ReportsPerHour = reportCount }
}

func buildCrimeReport(changes object) object {
	return mergeObjects(object{"local_id": uuid.NewString(), "kind": "crime", "text": sampleReportText}, changes)
}

func buildCorruptionReport() object {
	return buildCrimeReport(object{"kind": "corruption", "subkind": "procurement"})
}

func buildComplaint(contact object) object {
	return buildCrimeReport(object{"kind": "feedback", "subkind": "complaint", "contact": contact})
}

func buildMessage(text string) object {
	return object{"id": uuid.NewString(), "text": text}
}

func (f reportFixture) buildPhoto() []byte {
	return testimage.EncodeJPEG(f.t, 64, 32)
}

func encodeReportUpload(t *testing.T, reportPart []byte, photos ...[]byte) (contentType string, body *bytes.Buffer) {
	t.Helper()
	body = &bytes.Buffer{}
	writer := multipart.NewWriter(body)
	require.NoError(t, writer.WriteField("report", string(reportPart)))
	for _, photo := range photos {
		part, err := writer.CreateFormFile("photos", "a.jpg")
		require.NoError(t, err)
		_, err = part.Write(photo)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), body
}

func encodeObject(t *testing.T, value object) []byte {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	return encoded
}

func (c *testClient) postReport(report object, photos ...[]byte) *testResponse {
	c.ts.t.Helper()
	return c.postReportPart(encodeObject(c.ts.t, report), photos...)
}

func (c *testClient) postReportPart(reportPart []byte, photos ...[]byte) *testResponse {
	c.ts.t.Helper()
	contentType, body := encodeReportUpload(c.ts.t, reportPart, photos...)
	return c.send(http.MethodPost, reportsPath, contentType, body)
}

// sendReport stores a report from a new install.
func (ts *testServer) sendReport(report object, photos ...[]byte) sentReport {
	ts.t.Helper()
	citizen := ts.newCitizen()
	reference := decodeBody[reportReceipt](citizen.postReport(report, photos...).requireStatus(http.StatusCreated)).Reference
	return sentReport{reference, staffReportsPath + "/" + reference, citizen.withBearer(report["local_id"].(string))}
}

func (r sentReport) getStatus() domain.ReportStatus {
	r.author.ts.t.Helper()
	return decodeBody[domain.ReportStatus](r.author.get(reportStatusPath).requireStatus(http.StatusOK))
}

func (c *testClient) openReport(report sentReport) object {
	c.ts.t.Helper()
	return decodeBody[object](c.get(report.staffPath).requireStatus(http.StatusOK))
}

// listReferences also checks that the total counts nothing but the listed reports.
func (c *testClient) listReferences(query string) []string {
	c.ts.t.Helper()
	page := decodeBody[pageResponse[domain.ReportSummary]](c.get(staffReportsPath + query).requireStatus(http.StatusOK))
	require.Len(c.ts.t, page.Items, page.Total)
	var references []string
	for _, summary := range page.Items {
		references = append(references, summary.Reference)
	}
	return references
}

func (ts *testServer) countReports() int {
	ts.t.Helper()
	return pgtest.QueryValue[int](ts.t, ts.databaseURL, `SELECT count(*) FROM reports`)
}

func (ts *testServer) listDataFiles() []string {
	ts.t.Helper()
	var paths []string
	require.NoError(ts.t, filepath.WalkDir(ts.dataDir, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

// countConcurrentStatuses sends the requests at once and counts the responses by status.
func countConcurrentStatuses(requestCount int, send func(index int) *testResponse) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
