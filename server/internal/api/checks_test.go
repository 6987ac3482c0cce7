package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/config"
	"pozornik/server/internal/domain"
)

const (
	violationCheckPath = "/v1/checks/violation"
	documentCheckPath  = "/v1/checks/document"

	violationsCSV = "\uFEFFref;plate;occurred_at;location_text;speed_kmh;limit_kmh;fine_amount;penalty_points\r\n" +
		"0012345678;A12-K-345;04.01.2027. 14:32;Бања Лука;78;50;100,50;1\r\n" +
		"RK0001;TA-123456;2027-01-05 08:00;Фоча;64;50;;\r\n" +
		"RK0002;W 12345 X;2027-01-05 08:00;Фоча;64;50;;\r\n" +
		"RK0003;BG 123-ŠĆ;2027-01-05 08:00;Фоча;64;50;;\r\n"
	invalidDocumentsCSV = "doc_type,doc_number,invalid_since\nid_card,4K7T20915,2026-03-01\ndriving_licence,D00001,2026-03-01\n"
)

var (
	sampleViolationQuery = object{"ref": "0012345678", "plate": "A12-K-345"}
	sampleDocumentQuery  = object{"doc_type": "id_card", "doc_number": "4k7t-20915"}
)

func newServerWithDatasets(t *testing.T, options ...func(*config.Config)) *testServer {
	t.Helper()
	t.Parallel()
	ts := newTestServer(t, options...)
	admin := ts.signIn(domain.RoleAdmin)
	admin.importCSV("violations", "", violationsCSV).requireStatus(http.StatusOK)
	admin.importCSV("invalid-documents", "", invalidDocumentsCSV).requireStatus(http.StatusOK)
	return ts
}

func TestCheckViolation_ReturnsViolationInRequestedScript(t *testing.T) {
	response := newServerWithDatasets(t).newCitizen().post(violationCheckPath+"?script=latin", sampleViolationQuery)

	assert.JSONEq(t, `{"ref": "0012345678", "plate": "A12-K-345", "occurred_at": "2027-01-04T14:32:00+01:00",
		"location_text": "Banja Luka", "speed_kmh": 78, "limit_kmh": 50, "photo_url": null, "fine_amount": 100.5, "penalty_points": 1}`,
		string(response.body))
}

func TestCheckViolation_FindsPlateInAnySpelling(t *testing.T) {
	citizen := newServerWithDatasets(t).newCitizen()
	for _, plate := range []string{"a12 k 345", "A12-K-345", "А12–К–345"} {
		citizen.post(violationCheckPath, object{"ref": "0012345678", "plate": plate}).requireStatus(http.StatusOK)
	}
}

func TestCheckViolation_FindsForeignPlates(t *testing.T) {
	citizen := newServerWithDatasets(t).newCitizen()
	for ref, plate := range map[string]string{"RK0001": "TA-123456", "RK0002": "W 12345 X", "RK0003": "bg 123-šć"} {
		citizen.post(violationCheckPath, object{"ref": ref, "plate": plate}).requireStatus(http.StatusOK)
	}
}

func TestCheckViolation_AnswersWrongRefAndWrongPlateAlike(t *testing.T) {
	citizen := newServerWithDatasets(t).newCitizen()

	wrongRef := citizen.post(violationCheckPath, object{"ref": "12345678", "plate": "A12-K-345"})
	wrongPlate := citizen.post(violationCheckPath, object{"ref": "0012345678", "plate": "TA-123456"})

	assert.Equal(t, wrongRef.requireStatus(http.StatusNotFound).body, wrongPlate.requireStatus(http.StatusNotFound).body)
}

func TestCheckViolation_NamesInvalidFields(t *testing.T) {
	response := newServerWithDatasets(t).newCitizen().post(violationCheckPath, object{"ref": "12345", "plate": "В12-К-345"})

	assert.Equal(t, map[string]string{"ref": "Enter at least 6 characters.", "plate": "Use Latin letters."},
		response.requireStatus(http.StatusUnprocessableEntity).decodeError().Fields)
}

func TestCheckViolation_IsUnavailableBeforeFirstImport(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).newCitizen().post(violationCheckPath, sampleViolationQuery)

	assert.Equal(t, domain.CodeDatasetNotImported, response.requireStatus(http.StatusServiceUnavailable).decodeError().Code)
}

func TestCheckDocument_ReturnsCalendarDateOfListedDocument(t *testing.T) {
	response := newServerWithDatasets(t).newCitizen().post(documentCheckPath, sampleDocumentQuery)

	assert.Subset(t, decodeBody[object](response), object{"doc_number": "4K7T20915", "invalid": true, "invalid_since": "2026-03-01"})
}

func TestCheckDocument_IgnoresListsOfOtherTypes(t *testing.T) {
	response := newServerWithDatasets(t).newCitizen().post(documentCheckPath, object{"doc_type": "driving_licence", "doc_number": "4K7T20915"})

	assert.Subset(t, decodeBody[object](response), object{"invalid": false, "invalid_since": nil})
}

func TestCheckDocument_IsUnavailableForTypeNeverImported(t *testing.T) {
	response := newServerWithDatasets(t).newCitizen().post(documentCheckPath, object{"doc_type": "passport", "doc_number": "B0481126"})

	assert.Equal(t, domain.CodeDatasetNotImported, response.requireStatus(http.StatusServiceUnavailable).decodeError().Code)
}

func TestCheckDocument_AcceptsOnlyFiveToFifteenLettersAndDigits(t *testing.T) {
	citizen := newServerWithDatasets(t).newCitizen()
	for number, expected := range map[string]int{
		"1234": 422, "12345": 200, "0101990100007": 200, "123456789012345": 200, "1234567890123456": 422, "1234Š": 422, "1234%": 422,
	} {
		assert.Equal(t, expected, citizen.post(documentCheckPath, object{"doc_type": "id_card", "doc_number": number}).status, number)
	}
}

func TestCheckDocument_RefusesUnknownType(t *testing.T) {
	response := newServerWithDatasets(t).newCitizen().post(documentCheckPath, object{"doc_type": "visa", "doc_number": "12345"})

	assert.Contains(t, response.requireStatus(http.StatusUnprocessableEntity).decodeError().Fields, "doc_type")
}

func TestCheckDocument_LimitsBodySize(t *testing.T) {
	citizen := newServerWithDatasets(t).newCitizen()
	const query = `{"doc_type": "id_card", "doc_number": "12345"}`
	for byteCount, expected := range map[int]int{maxCitizenBodyBytes: http.StatusOK, maxCitizenBodyBytes + 1: http.StatusRequestEntityTooLarge} {
		body := strings.NewReader(query + strings.Repeat(" ", byteCount-len(query)))

		citizen.send(http.MethodPost, documentCheckPath, "application/json", body).requireStatus(expected)
	}
}

func TestChecks_ShareOneQuotaThatCountsMisses(t *testing.T) {
	citizen := newServerWithDatasets(t, func(cfg *config.Config) { cfg.ChecksPerHour = 2 }).newCitizen()
	citizen.post(violationCheckPath, object{"ref": "RK9999", "plate": "A12"}).requireStatus(http.StatusNotFound)
	citizen.post(documentCheckPath, sampleDocumentQuery).requireStatus(http.StatusOK)

	citizen.post(violationCheckPath, sampleViolationQuery).requireStatus(http.StatusTooManyRequests)
}

func TestChecks_AreNotCacheable(t *testing.T) {
	citizen := newServerWithDatasets(t).newCitizen()
	for path, query := range map[string]object{violationCheckPath: sampleViolationQuery, documentCheckPath: sampleDocumentQuery} {
		assert.Equal(t, "no-store", citizen.post(path, query).header.Get("Cache-Control"), path)
	}
}

func TestChecks_LogNoIdentifier(t *testing.T) {
	ts := newServerWithDatasets(t)

	ts.newCitizen().post(violationCheckPath, sampleViolationQuery)
	ts.newCitizen().post(documentCheckPath, sampleDocumentQuery)

	assert.NotRegexp(t, `0012345678|A12|20915`, ts.logs.String())
}
