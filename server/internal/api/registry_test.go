package api

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

var smsConfigInput = object{"keyword": "КАЗНЕ", "short_number": "091000100"}

func (f contentFixture) getPublicServices(query string) map[string]domain.PublicService {
	f.t.Helper()
	services := map[string]domain.PublicService{}
	for _, group := range decodeBody[domain.PublicRegistry](f.citizen.get("/v1/services" + query).requireStatus(http.StatusOK)).Groups {
		for _, service := range group.Services {
			services[service.ID] = service
		}
	}
	return services
}

func TestGetRegistry_ListsDefaultsInOrder(t *testing.T) {
	f := newContentFixture(t)

	groups := decodeBody[domain.PublicRegistry](f.citizen.get("/v1/services")).Groups

	require.Len(t, groups, 4)
	require.Equal(t, "Услуге за грађане", groups[0].Title)
	require.Equal(t, "violation-check", groups[0].Services[0].ID)
}

func TestGetRegistry_ResolvesConfigOfEachKind(t *testing.T) {
	f := newContentFixture(t)
	publicField := object{"name": "code", "type": "text", "label": "Oznaka", "required": false}
	for kind, testCase := range map[string]struct{ config, expected object }{
		"screen": {object{"screen": "units", "params": object{"type": ""}}, object{"screen": "units"}},
		"sms":    {mergeObjects(smsConfigInput, object{"note_text": buildSerbianText("Цијена")}), mergeObjects(smsConfigInput, object{"note_text": "Cijena"})},
		"form":   {buildFormConfig(buildFieldInput("code", "text")), object{"fields": []any{publicField}}},
		"page":   {object{"body_html": buildSerbianText("<p>Текст</p>")}, object{"body_html": "<p>Tekst</p>"}},
		"link":   {object{"url": " HTTPS://пример.срб/пут "}, object{"url": "https://пример.срб/пут"}},
		"lookup": {buildLookupConfig(buildFieldInput("code", "text")), object{
			"fields":        []any{mergeObjects(publicField, object{"required": true})},
			"result_fields": []any{object{"name": "status", "label": "Status"}},
		}},
	} {
		f.createRecord("services", buildService(kind, testCase.config, object{"id": kind}))

		require.Equal(t, testCase.expected, f.getPublicServices("?script=latin")[kind].Config)
	}
}

func TestGetRegistry_ShowsPausedServiceWithItsMessage(t *testing.T) {
	f := newContentFixture(t)

	f.createRecord("services", buildService("sms", smsConfigInput, object{"status": "paused", "status_message": buildSerbianText("Радови")}))

	require.Equal(t, new("Радови"), f.getPublicServices("")["sample"].StatusMessage)
}

func TestListSMSServices_ListsOnlyActiveOnes(t *testing.T) {
	f := newContentFixture(t)
	for _, status := range []string{"active", "paused", "hidden"} {
		f.createRecord("services", buildService("sms", smsConfigInput, object{"id": status, "status": status}))
	}

	require.Equal(t, []string{"active"}, listItemIDs(f.citizen.get("/v1/sms-services")))
}

func TestDeleteService_HidesIt(t *testing.T) {
	f := newContentFixture(t)

	f.editor.delete("/v1/staff/services/faq").requireStatus(http.StatusNoContent)

	require.NotContains(t, f.getPublicServices(""), "faq")
	require.Subset(t, decodeBody[object](f.editor.get("/v1/staff/services/faq")), object{"status": "hidden", "revision": 2.0, "version": 1.0})
}

func TestInsertDefaultRegistry_RestoresOnlyMissingIDs(t *testing.T) {
	f := newContentFixture(t)
	f.editor.delete("/v1/staff/services/faq").requireStatus(http.StatusNoContent)
	f.editor.delete("/v1/staff/service-groups/sms-services").requireStatus(http.StatusNoContent)

	require.NoError(t, f.store.InsertDefaultRegistry(t.Context(), f.clock.getTime()))

	require.NotContains(t, f.getPublicServices(""), "faq")
	f.editor.get("/v1/staff/service-groups/sms-services").requireStatus(http.StatusOK)
}

func TestDeleteServiceGroup_RefusesGroupWithServices(t *testing.T) {
	f := newContentFixture(t)

	response := f.editor.delete("/v1/staff/service-groups/police-units").requireStatus(http.StatusConflict)

	require.Equal(t, domain.CodeInUse, response.decodeError().Code)
}

func TestListStaffServices_FiltersByGroupAndSearch(t *testing.T) {
	f := newContentFixture(t)

	require.Equal(t, []string{"directorates", "stations"}, listItemIDs(f.editor.get("/v1/staff/services?group_id=police-units&kind=screen&q=policijske")))
}

func TestCreateService_RefusesUnknownGroup(t *testing.T) {
	f := newContentFixture(t)

	response := f.editor.post("/v1/staff/services", buildService("sms", smsConfigInput, object{"group_id": "absent"}))

	require.Equal(t, []string{"group_id"}, listInvalidPaths(response))
}

func TestCreateService_LimitsFieldsAndOptions(t *testing.T) {
	f := newContentFixture(t)
	buildForm := func(fieldCount, optionCount int) object {
		options, fields := make([]object, optionCount), make([]object, fieldCount)
		for index := range options {
			options[index] = object{"value": strconv.Itoa(index), "label": buildSerbianText("Избор")}
		}
		for index := range fields {
			fields[index] = mergeObjects(buildFieldInput("field_"+strconv.Itoa(index), "select"), object{"options": options})
		}
		return buildService("form", buildFormConfig(fields...), nil)
	}

	require.Equal(t, []string{"config.fields"}, listInvalidPaths(f.editor.post("/v1/staff/services", buildForm(41, 1))))
	require.Equal(t, []string{"config.fields.0.options"}, listInvalidPaths(f.editor.post("/v1/staff/services", buildForm(1, 201))))
	f.createRecord("services", buildForm(40, 200))
}

func TestReplaceService_RefusesAnotherKind(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("services", buildService("sms", smsConfigInput, nil))

	response := f.replaceRecord("services", created, object{"kind": "link", "config": object{"url": "https://example.org"}})

	require.Equal(t, []string{"kind"}, listInvalidPaths(response))
}

func TestReplaceService_KeepsVersionWhileConfigIsUnchanged(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("services", buildService("form", buildFormConfig(buildFieldInput("place", "text")), nil))

	response := f.replaceRecord("services", created, object{"title": buildSerbianText("Нови назив"), "version": 7})

	require.Subset(t, decodeBody[object](response), object{"version": 1.0, "revision": 2.0})
}

func TestGetFormVersion_ReturnsEachVersionOfHiddenForm(t *testing.T) {
	f := newContentFixture(t)
	place, date := buildFieldInput("place", "text"), buildFieldInput("date", "date")
	created := f.createRecord("services", buildService("form", buildFormConfig(place), nil))
	f.replaceRecord("services", created, object{"config": buildFormConfig(place, date), "status": "hidden"}).requireStatus(http.StatusOK)

	for version, expectedFieldCount := range map[int]int{1: 1, 2: 2} {
		form, err := f.store.GetFormVersion(t.Context(), "sample", version)
		require.NoError(t, err)
		require.Len(t, form.Fields, expectedFieldCount)
	}
}

func TestGetFormVersion_ReturnsNotFoundForUnknownVersion(t *testing.T) {
	f := newContentFixture(t)
	f.createRecord("services", buildService("form", buildFormConfig(buildFieldInput("place", "text")), nil))

	_, err := f.store.GetFormVersion(t.Context(), "sample", 1<<40)

	require.ErrorIs(t, err, domain.ErrNotFound)
}
