package api

import (
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

// requestRoute serves one route outside the route table, posts body to it and returns the status.
func (ts *testServer) requestRoute(testRoute route, body io.Reader) int {
	ts.t.Helper()
	httpServer := httptest.NewServer(ts.server.wrapRoute(testRoute))
	defer httpServer.Close()
	request, err := http.NewRequestWithContext(ts.t.Context(), http.MethodPost, httpServer.URL, body)
	require.NoError(ts.t, err)
	response, err := httpServer.Client().Do(request)
	require.NoError(ts.t, err)
	require.NoError(ts.t, response.Body.Close())
	return response.StatusCode
}

// padJSON returns an empty object of byteCount bytes, whose length the client does not declare.
func padJSON(byteCount int) io.Reader {
	return iotest.DataErrReader(strings.NewReader("{}" + strings.Repeat(" ", byteCount-2)))
}

func TestPanic_BecomesServerErrorWithoutItsValueInLog(t *testing.T) {
	t.Parallel()
	ts := newTestServer(t)

	status := ts.requestRoute(route{access: public, handle: func(http.ResponseWriter, *http.Request) error { panic("A12-K-345") }}, nil)

	assert.Equal(t, http.StatusInternalServerError, status)
	assert.Contains(t, ts.logs.String(), "middleware_test.go")
	assert.NotContains(t, ts.logs.String(), "A12-K-345")
}

func TestStalledBody_EndsAtRouteTimeout(t *testing.T) {
	t.Parallel()
	ts := newTestServer(t)
	stalledBody, writer := io.Pipe()
	t.Cleanup(func() { require.NoError(t, writer.Close()) })

	status := ts.requestRoute(route{access: public, handle: ts.server.createSession, timeout: time.Millisecond}, stalledBody)

	assert.Equal(t, http.StatusRequestTimeout, status)
}

func TestSlowHandler_FailsAsServerErrorAtRouteTimeout(t *testing.T) {
	t.Parallel()
	waitForCancellation := func(_ http.ResponseWriter, r *http.Request) error {
		<-r.Context().Done()
		return r.Context().Err()
	}

	status := newTestServer(t).requestRoute(route{access: public, handle: waitForCancellation, timeout: time.Millisecond}, nil)

	assert.Equal(t, http.StatusInternalServerError, status)
}

func TestUploadRoutes_AllowTenMinutes(t *testing.T) {
	t.Parallel()
	timeouts := map[string]time.Duration{}
	for _, route := range newTestServer(t).server.listRoutes() {
		timeouts[route.pattern] = route.timeout
	}

	for _, path := range []string{reportsPath, "/v1/staff/files", "/v1/staff/datasets/{name}/imports"} {
		assert.GreaterOrEqual(t, timeouts["POST "+path], 10*time.Minute, path)
	}
}

func TestLog_NamesRoutePatternAndNotURL(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	f.triage.get(report.staffPath + "?q=kiosk").requireStatus(http.StatusOK)
	f.httpServer.Close()

	assert.Contains(t, f.logs.String(), "GET /v1/staff/reports/{reference}")
	assert.NotRegexp(t, report.reference+`|kiosk|127\.0\.0\.1`, f.logs.String())
}

func TestURL_WithUnstorableTextIsMalformed(t *testing.T) {
	f := newReportFixture(t)

	for _, suffix := range []string{"/%00", "/%FF", "?q=%00", "?q=%FF", "?q=%zz"} {
		f.triage.get(staffReportsPath + suffix).requireStatus(http.StatusBadRequest)
	}
}

func TestCitizenJSON_IsLimitedTo64KiB(t *testing.T) {
	f := newReportFixture(t)
	author := f.sendReport(buildCrimeReport(nil)).author

	author.send(http.MethodPost, citizenMessagesPath, "application/json", padJSON(64<<10)).requireStatus(http.StatusUnprocessableEntity)
	author.send(http.MethodPost, citizenMessagesPath, "application/json", padJSON(64<<10+1)).requireStatus(http.StatusRequestEntityTooLarge)
}

func TestStaffJSON_IsLimitedTo1MiB(t *testing.T) {
	t.Parallel()
	admin := newTestServer(t).signIn(domain.RoleAdmin)

	admin.send(http.MethodPost, accountsPath, "application/json", padJSON(1<<20)).requireStatus(http.StatusUnprocessableEntity)
	admin.send(http.MethodPost, accountsPath, "application/json", padJSON(1<<20+1)).requireStatus(http.StatusRequestEntityTooLarge)
}

func TestErrorMessage_FollowsLanguageAndScript(t *testing.T) {
	t.Parallel()
	citizen := newTestServer(t).newCitizen()

	for _, testCase := range []struct{ acceptLanguage, query, expected string }{
		{"", "", "Није пронађено."},
		{"sr-Latn, en;q=0.8", "?script=latin", "Nije pronađeno."},
		{"de, en-GB;q=0.8, sr;q=0.5", "?script=latin", "Not found."},
		{"en;q=0, de", "", "Није пронађено."},
		{";;;", "", "Није пронађено."},
	} {
		response := citizen.withHeader("Accept-Language", testCase.acceptLanguage).get("/v1/unknown" + testCase.query)

		assert.Equal(t, testCase.expected, response.decodeError().Message, testCase.acceptLanguage)
	}
}

func TestReadiness_SucceedsWithDatabaseAndDataDirectory(t *testing.T) {
	t.Parallel()

	newTestServer(t).newCitizen().get("/readyz").requireStatus(http.StatusOK)
}

func TestReadiness_FailsWithoutDataDirectory(t *testing.T) {
	t.Parallel()
	ts := newTestServer(t)
	require.NoError(t, os.RemoveAll(ts.dataDir))

	ts.newCitizen().get("/readyz").requireStatus(http.StatusServiceUnavailable)
}

func TestReadiness_FailsWithoutDatabaseWhileHealthSucceeds(t *testing.T) {
	t.Parallel()
	ts := newTestServer(t)
	ts.store.Close()

	ts.newCitizen().get("/readyz").requireStatus(http.StatusServiceUnavailable)
	ts.newCitizen().get("/healthz").requireStatus(http.StatusOK)
}
