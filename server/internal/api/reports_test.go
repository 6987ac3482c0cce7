package api

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
)

func TestCreateReport_StoresWhatTheCitizenWrote(t *testing.T) {
	f := newReportFixture(t)
	details := object{
		"text": sampleReportText, "place_text": "Главна 1", "lat": 44.77, "lon": 17.19,
		"contact": object{"name": "Ана Примјер", "phone": "065/123-456", "email": nil},
	}

	report := f.sendReport(buildCrimeReport(details))

	assert.Subset(t, f.triage.openReport(report), details)
}

func TestCreateReport_TakesReferenceYearFromTimeZone(t *testing.T) {
	f := newReportFixture(t)
	f.clock.set(time.Date(2026, time.December, 31, 23, 30, 0, 0, time.UTC))

	report := f.sendReport(buildCrimeReport(nil))

	assert.Regexp(t, `^R-2027-\d{6}$`, report.reference)
}

func TestCreateReport_ReturnsSameReferenceOnRetry(t *testing.T) {
	f := newReportFixture(t)
	submission := buildCrimeReport(nil)
	report := f.sendReport(submission, f.buildPhoto())

	response := f.citizen.postReport(submission, f.buildPhoto()).requireStatus(http.StatusOK)

	assert.Equal(t, report.reference, decodeBody[reportReceipt](response).Reference)
	assert.Equal(t, 1, f.countReports())
	assert.Len(t, f.listDataFiles(), 1)
}

func TestCreateReport_AcknowledgesRetryBeforeValidatingPhotos(t *testing.T) {
	f := newReportFixture(t)
	submission := buildCrimeReport(nil)
	f.sendReport(submission)

	f.citizen.postReport(submission, make([]byte, domain.MaxImageBytes+1)).requireStatus(http.StatusOK)
}

func TestCreateReport_AcknowledgesRetryWithOtherKeyOrder(t *testing.T) {
	f := newReportFixture(t)
	submission := buildCrimeReport(nil)
	f.sendReport(submission)

	reordered := fmt.Appendf(nil, `{ "text": %q, "local_id": %q, "kind": "crime" }`, sampleReportText, submission["local_id"])

	f.citizen.postReportPart(reordered).requireStatus(http.StatusOK)
}

func TestCreateReport_RefusesOtherContentForKnownLocalID(t *testing.T) {
	f := newReportFixture(t)
	submission := buildCrimeReport(nil)
	f.sendReport(submission)

	response := f.citizen.postReport(mergeObjects(submission, object{"place_text": "Друго мјесто"}))

	assert.Equal(t, domain.CodeReportConflict, response.requireStatus(http.StatusConflict).decodeError().Code)
}

func TestCreateReport_StoresConcurrentCopiesOnceForOneUnitOfQuota(t *testing.T) {
	f := newReportFixture(t, limitReportsTo(2))
	submission, photo := buildCrimeReport(nil), f.buildPhoto()

	counts := countConcurrentStatuses(50, func(int) *testResponse { return f.citizen.postReport(submission, photo) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 49}, counts)
	assert.Len(t, f.listDataFiles(), 1)
	f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusCreated)
	f.citizen.postReport(buildCrimeReport(nil)).requireStatus(http.StatusTooManyRequests)
}

func TestCreateReport_KeepsIdentifiersOutOfDatabaseAndLog(t *testing.T) {
	f := newReportFixture(t)
	submission := buildCrimeReport(nil)

	f.citizen.withHeader("X-Forwarded-For", "203.0.113.7").postReport(submission).requireStatus(http.StatusCreated)

	recorded := f.logs.String() + pgtest.QueryValue[string](t, f.databaseURL, `SELECT reports::text FROM reports`)
	assert.NotContains(t, recorded, submission["local_id"])
	assert.NotContains(t, recorded, f.citizen.header.Get("X-Install-Id"))
	assert.NotContains(t, recorded, "203.0.113.7")
}

func TestCreateReport_AcceptsValuesAtTheirLimits(t *testing.T) {
	for name, changes := range map[string]object{
		"shortest description":    {"text": strings.Repeat("ж", 20)},
		"longest description":     {"text": strings.Repeat("ж", 4000)},
		"one long word":           {"text": strings.Repeat("字", 4000)},
		"text without words":      {"text": strings.Repeat("?", 20)},
		"shortest feedback":       {"kind": "feedback", "subkind": "praise", "text": strings.Repeat("ж", 10)},
		"longest feedback":        {"kind": "feedback", "subkind": "praise", "text": strings.Repeat("ж", 2000)},
		"longest place and name":  {"place_text": strings.Repeat("ж", 300), "contact": object{"name": strings.Repeat("ж", 120)}},
		"extreme coordinates":     {"lat": -90, "lon": 180},
		"null optional values":    {"subkind": nil, "place_text": nil, "lat": nil, "event_at": nil, "contact": nil},
		"blank contact":           {"contact": object{"name": " ", "phone": "", "email": ""}},
		"local phone":             {"contact": object{"phone": "065/123-456"}},
		"international phone":     {"contact": object{"phone": "+387 65 123 456"}},
		"phone with trunk prefix": {"contact": object{"phone": "00387 (0)65 123-456"}},
		"foreign phone":           {"contact": object{"phone": "+49 30 5550 1234"}},
		"complaint with email":    buildComplaint(object{"name": "Ана", "email": "ana@example.org"}),
		"literal NUL escape":      {"text": sampleReportText + `\u0000`},
	} {
		t.Run(name, func(t *testing.T) {
			f := newReportFixture(t)

			f.citizen.postReport(buildCrimeReport(changes)).requireStatus(http.StatusCreated)
		})
	}
}

func TestCreateReport_NamesInvalidProperties(t *testing.T) {
	for name, testCase := range map[string]struct {
		changes  object
		expected []string
	}{
		"ten Cyrillic letters":      {object{"text": strings.Repeat("ж", 10)}, []string{"text"}},
		"padded short description":  {object{"text": " " + strings.Repeat("ж", 19) + " "}, []string{"text"}},
		"long description":          {object{"text": strings.Repeat("ж", 4001)}, []string{"text"}},
		"short feedback":            {object{"kind": "feedback", "subkind": "praise", "text": strings.Repeat("ж", 9)}, []string{"text"}},
		"long feedback":             {object{"kind": "feedback", "subkind": "praise", "text": strings.Repeat("ж", 2001)}, []string{"text"}},
		"long place and name":       {object{"place_text": strings.Repeat("ж", 301), "contact": object{"name": strings.Repeat("ж", 121)}}, []string{"contact.name", "place_text"}},
		"unknown kind":              {object{"kind": "rumor"}, []string{"kind"}},
		"missing subkind":           {object{"kind": "corruption"}, []string{"subkind"}},
		"subkind of another kind":   {object{"subkind": "complaint", "contact": object{"name": "Ана", "phone": "065123456"}}, []string{"subkind"}},
		"latitude alone":            {object{"lat": 44.7}, []string{"lon"}},
		"coordinates out of range":  {object{"lat": 90.1, "lon": -180.1}, []string{"lat", "lon"}},
		"implausible year":          {object{"event_at": "9999-12-31T23:59:59-12:00"}, []string{"event_at"}},
		"malformed contact":         {object{"contact": object{"phone": "call me", "email": "a@b.c\r\nBcc: d@e.f"}}, []string{"contact.email", "contact.phone"}},
		"complaint without contact": {buildComplaint(nil), []string{"contact.name", "contact.phone"}},
		"nil local_id":              {object{"local_id": uuid.Nil}, []string{"local_id"}},
		"form without a service":    {object{"kind": "service"}, []string{"service_id", "service_version"}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newReportFixture(t)

			response := f.citizen.postReport(buildCrimeReport(testCase.changes))

			assert.Equal(t, testCase.expected, listInvalidPaths(response))
		})
	}
}

func TestCreateReport_RefusesMalformedReportPart(t *testing.T) {
	for name, part := range map[string]string{
		"not JSON":      `{"kind":`,
		"array":         `[]`,
		"wrong type":    `{"text":5}`,
		"bad time":      `{"event_at":"yesterday"}`,
		"NUL":           `{"text":"a\u0000b"}`,
		"invalid UTF-8": "{\"text\":\"\xff\"}",
	} {
		t.Run(name, func(t *testing.T) {
			f := newReportFixture(t)

			f.citizen.postReportPart([]byte(part)).requireStatus(http.StatusBadRequest)
		})
	}
}

func TestCreateReport_RefusesBodyThatIsNotMultipart(t *testing.T) {
	f := newReportFixture(t)

	f.citizen.post(reportsPath, buildCrimeReport(nil)).requireStatus(http.StatusBadRequest)
}

func TestCreateReport_LimitsReportPartTo64KiB(t *testing.T) {
	f := newReportFixture(t)
	part := encodeObject(t, buildCrimeReport(nil))
	part = append(part, bytes.Repeat([]byte(" "), 64<<10-len(part))...)

	f.citizen.postReportPart(append(part, ' ')).requireStatus(http.StatusRequestEntityTooLarge)
	f.citizen.postReportPart(part).requireStatus(http.StatusCreated)
}

func TestCreateReport_StoresNothingOfTruncatedUpload(t *testing.T) {
	f := newReportFixture(t)
	contentType, body := encodeReportUpload(t, encodeObject(t, buildCrimeReport(nil)), f.buildPhoto(), f.buildPhoto())
	body.Truncate(body.Len() - 200)

	f.citizen.send(http.MethodPost, reportsPath, contentType, body).requireStatus(http.StatusBadRequest)

	assert.Zero(t, f.countReports())
	assert.Empty(t, f.listDataFiles())
}
