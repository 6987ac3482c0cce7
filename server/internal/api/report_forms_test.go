package api

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/domain"
)

var requiredPlaceField = mergeObjects(buildFieldInput("place", "text"), object{"required": true})

func buildFormReport(version int, answers object) object {
	return object{"local_id": uuid.NewString(), "kind": "service", "service_id": "sample", "service_version": version, "answers": answers}
}

func (f contentFixture) createPlaceForm() object {
	f.t.Helper()
	return f.createRecord("services", buildService("form", buildFormConfig(requiredPlaceField), nil))
}

func TestCreateReport_AcceptsOldVersionOfHiddenForm(t *testing.T) {
	f := newContentFixture(t)
	addedField := mergeObjects(buildFieldInput("reason", "text"), object{"required": true})
	changes := object{"config": buildFormConfig(requiredPlaceField, addedField), "status": "hidden"}
	f.replaceRecord("services", f.createPlaceForm(), changes).requireStatus(http.StatusOK)

	f.citizen.postReport(buildFormReport(1, object{"place": "Парк"})).requireStatus(http.StatusCreated)
	assert.Equal(t, []string{"answers.reason"}, listInvalidPaths(f.citizen.postReport(buildFormReport(2, object{"place": "Парк"}))))
}

func TestCreateReport_RefusesUnknownFormVersion(t *testing.T) {
	f := newContentFixture(t)
	f.createPlaceForm()

	response := f.citizen.postReport(buildFormReport(1<<40, object{"place": "Парк"}))

	assert.Equal(t, []string{"service_id"}, listInvalidPaths(response))
}

func TestGetStaffReport_LabelsKnownAnswersOnly(t *testing.T) {
	f := newContentFixture(t)
	f.createPlaceForm()

	report := f.sendReport(buildFormReport(1, object{"place": " Парк ", "unknown": "x"}))

	assert.Subset(t, f.signIn(domain.RoleTriage).openReport(report), object{
		"service_title": "Услуга", "answers": []any{object{"label": "Ознака", "value": "Парк"}},
	})
}

func TestListStaffReports_SearchesAnswers(t *testing.T) {
	f := newContentFixture(t)
	f.createPlaceForm()

	report := f.sendReport(buildFormReport(1, object{"place": "Парк"}))

	assert.Equal(t, []string{report.reference}, f.signIn(domain.RoleTriage).listReferences("?q=park"))
}

func TestGetStaffReport_NamesLinkedNoticeAndUnit(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("wanted-notices", buildNotice(object{"id": "notice"}))
	f.createRecord("units", buildUnit(object{"id": "unit"}))

	report := f.sendReport(buildCrimeReport(object{"linked_notice_id": "notice", "unit_id": "unit"}))

	assert.Subset(t, f.signIn(domain.RoleTriage).openReport(report), object{
		"linked_notice": object{"id": "notice", "full_name": "Марко Примјер"}, "unit": object{"id": "unit", "name": "Центар"},
	})
}

func TestCreateReport_AcceptsLinksToRemovedRecords(t *testing.T) {
	f := newReportFixture(t)

	report := f.sendReport(buildCrimeReport(object{"linked_notice_id": "removed", "unit_id": "removed"}))

	assert.Subset(t, f.triage.openReport(report), object{
		"linked_notice": object{"id": "removed", "full_name": nil}, "unit": object{"id": "removed", "name": nil},
	})
}
