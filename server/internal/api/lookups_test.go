package api

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/config"
	"pozornik/server/internal/domain"
)

const (
	permitLookupPath = "/v1/services/permit/lookup"
	permitsCSV       = "number;surname;filed_on;outcome;case_number;note\n" +
		"ZD-0012;Петровић;12. 3. 2026;Спремна за преузимање;УП-12/26;\n" +
		"ZD-0013;Јовић;13.03.2026.;У изради;УП-13/26;Хитно\n"
)

func buildPermitService(id string, overrides object) object {
	service := object{
		"id": id, "group_id": "permits", "kind": "lookup", "title": object{"sr": "Дозвола"},
		"config": object{
			"fields": []object{
				{"name": "number", "type": "identifier", "label": object{"sr": "Број"}},
				{"name": "surname", "type": "text", "label": object{"sr": "Презиме"}},
				{"name": "filed_on", "type": "date", "label": object{"sr": "Датум"}},
			},
			"result_fields": []object{
				{"name": "outcome", "label": object{"sr": "Исход"}},
				{"name": "case_number", "label": object{"sr": "Предмет"}},
				{"name": "note", "label": object{"sr": "Напомена"}},
			},
		},
	}
	maps.Copy(service, overrides)
	return service
}

func buildPermitLookup(overrides object) object {
	answers := object{"number": "zd 0012", "surname": "Петровић", "filed_on": "2026-03-12"}
	maps.Copy(answers, overrides)
	return object{"answers": answers}
}

// newServerWithPermits also returns a client that is an editor and an admin.
func newServerWithPermits(t *testing.T, options ...func(*config.Config)) (*testServer, *testClient) {
	t.Helper()
	t.Parallel()
	ts := newTestServer(t, options...)
	staff := ts.signIn(domain.RoleEditor, domain.RoleAdmin)
	staff.post("/v1/staff/service-groups", object{"id": "permits", "title": object{"sr": "Дозволе"}}).requireStatus(http.StatusCreated)
	staff.post("/v1/staff/services", buildPermitService("permit", nil)).requireStatus(http.StatusCreated)
	staff.importCSV("permit", "", permitsCSV).requireStatus(http.StatusOK)
	return ts, staff
}

func TestLookUpRow_TransliteratesResultsButNotIdentifiers(t *testing.T) {
	ts, _ := newServerWithPermits(t)

	response := ts.newCitizen().post(permitLookupPath+"?script=latin", buildPermitLookup(nil)).requireStatus(http.StatusOK)

	assert.Equal(t, []domain.LabeledValue{{Label: "Ishod", Value: "Spremna za preuzimanje"}, {Label: "Predmet", Value: "УП-12/26"}},
		decodeBody[lookupResponse](response).ResultValues)
}

func TestLookUpRow_MatchesTextInEitherScriptAndCase(t *testing.T) {
	ts, _ := newServerWithPermits(t)

	ts.newCitizen().post(permitLookupPath, buildPermitLookup(object{"surname": " PETROVIĆ "})).requireStatus(http.StatusOK)
}

func TestLookUpRow_MatchesOnlyWholeKey(t *testing.T) {
	ts, _ := newServerWithPermits(t)
	for _, overrides := range []object{
		{"number": "ZD001"}, {"number": "ZD0013"}, {"surname": "Петр"}, {"surname": "%"}, {"surname": "' OR '1'='1"},
		{"filed_on": "2026-12-03"}, {"number": "ZD001", "surname": "2Петровић"},
	} {
		assert.Equal(t, http.StatusNotFound, ts.newCitizen().post(permitLookupPath, buildPermitLookup(overrides)).status, overrides)
	}
}

func TestLookUpRow_RequiresEveryKeyField(t *testing.T) {
	ts, _ := newServerWithPermits(t)

	response := ts.newCitizen().post(permitLookupPath, buildPermitLookup(object{"surname": ""}))

	assert.Equal(t, map[string]string{"answers.surname": "This field is required."},
		response.requireStatus(http.StatusUnprocessableEntity).decodeError().Fields)
}

func TestLookUpRow_IsUnavailableBeforeServiceHasOwnImport(t *testing.T) {
	ts, staff := newServerWithPermits(t)
	staff.post("/v1/staff/services", buildPermitService("other", nil)).requireStatus(http.StatusCreated)

	ts.newCitizen().post("/v1/services/other/lookup", buildPermitLookup(nil)).requireStatus(http.StatusServiceUnavailable)
}

func TestLookUpRow_RefusesInactiveService(t *testing.T) {
	for status, expected := range map[string]int{"paused": http.StatusConflict, "hidden": http.StatusNotFound} {
		t.Run(status, func(t *testing.T) {
			ts, staff := newServerWithPermits(t)
			service := buildPermitService("permit", object{"revision": 1, "status": status, "status_message": object{"sr": "Радови"}})
			staff.put("/v1/staff/services/permit", service).requireStatus(http.StatusOK)

			ts.newCitizen().post(permitLookupPath, buildPermitLookup(nil)).requireStatus(expected)
		})
	}
}

func TestLookUpRow_UsesCheckQuota(t *testing.T) {
	ts, _ := newServerWithPermits(t, func(cfg *config.Config) { cfg.ChecksPerHour = 1 })
	citizen := ts.newCitizen()
	citizen.post(permitLookupPath, buildPermitLookup(nil)).requireStatus(http.StatusOK)

	citizen.post(documentCheckPath, sampleDocumentQuery).requireStatus(http.StatusTooManyRequests)
}

func TestImportDataset_ReplacesRowsOfOneLookupOnly(t *testing.T) {
	ts, staff := newServerWithPermits(t)
	staff.post("/v1/staff/services", buildPermitService("other", nil)).requireStatus(http.StatusCreated)
	const content = "number,surname,filed_on,outcome,case_number,note\nX1,Илић,2026-01-01,Готово,,\n"

	staff.importCSV("other", "replace=true&force=true", content).requireStatus(http.StatusOK)

	ts.newCitizen().post(permitLookupPath, buildPermitLookup(nil)).requireStatus(http.StatusOK)
	ts.newCitizen().post("/v1/services/other/lookup", buildPermitLookup(nil)).requireStatus(http.StatusNotFound)
}

func TestImportDataset_FreezesLookupKey(t *testing.T) {
	_, staff := newServerWithPermits(t)
	service := buildPermitService("permit", object{"revision": 1, "config": object{
		"fields":        []object{{"name": "number", "type": "identifier", "label": object{"sr": "Број"}}},
		"result_fields": []object{{"name": "outcome", "label": object{"sr": "Исход"}}},
	}})

	response := staff.put("/v1/staff/services/permit", service)

	assert.Contains(t, response.requireStatus(http.StatusUnprocessableEntity).decodeError().Fields, "config.fields")
}
