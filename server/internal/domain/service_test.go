package domain

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	codeFieldJSON    = `{"name": "code", "type": "identifier", "label": {"sr": "Број"}}`
	resultFieldsJSON = `"result_fields": [{"name": "status", "label": {"sr": "Статус"}}]`
	smsKeywordJSON   = `"keyword": "KAZNE", "short_number": "091000100"`
)

var validConfigs = map[ServiceKind]string{
	ServiceKindScreen: `{"screen": "articles", "params": {"category": "news"}}`,
	ServiceKindSMS:    `{` + smsKeywordJSON + `, "param_hint": {"sr": "Број"}, "param_regex": "[0-9]{6,10}"}`,
	ServiceKindLookup: `{"fields": [` + codeFieldJSON + `], ` + resultFieldsJSON + `}`,
	ServiceKindPage:   `{"body_html": {"sr": "<p>Текст</p>", "en": "<p></p>"}}`,
	ServiceKindLink:   `{"url": "https://example.org"}`,
	ServiceKindForm: `{"fields": [{"name": "stolen", "type": "switch", "label": {"sr": "Украдено"}},
		{"name": "place", "type": "text", "label": {"sr": "Мјесто"}, "max_length": 50, "visible_when": {"field": "stolen", "equals": true}}]}`,
}

func buildSampleService(kind ServiceKind, config string) *Service {
	return &Service{
		RecordMetadata: RecordMetadata{ID: "sample"},
		GroupID:        "group",
		Kind:           kind,
		Title:          LocalizedText{Sr: "Услуга"},
		Config:         json.RawMessage(config),
	}
}

func TestServiceNormalize_AcceptsEveryKind(t *testing.T) {
	for _, kind := range ServiceKinds {
		require.Empty(t, buildSampleService(kind, validConfigs[kind]).Normalize(), kind)
	}
}

func TestServiceNormalize_AppliesDefaults(t *testing.T) {
	service := buildSampleService(ServiceKindLink, validConfigs[ServiceKindLink])

	service.Normalize()

	require.Equal(t, []string{"open", "primary", "row", "active"}, []string{service.Icon, service.Color, service.Layout, string(service.Status)})
}

func TestServiceNormalize_TreatsBlankOptionalTextAsAbsent(t *testing.T) {
	service := buildSampleService(ServiceKindSMS, `{`+smsKeywordJSON+`, "param_hint": {"sr": " ", "en": null}, "param_regex": "", "note_text": null}`)
	service.Description, service.MinAppVersion = &LocalizedText{}, new("")

	require.Empty(t, service.Normalize())

	require.JSONEq(t, `{`+smsKeywordJSON+`}`, string(service.Config))
	require.Nil(t, service.Description)
	require.Nil(t, service.MinAppVersion)
}

func TestServiceNormalize_NamesInvalidConfigProperty(t *testing.T) {
	buildLookup := func(field string) string { return `{"fields": [` + field + `], ` + resultFieldsJSON + `}` }
	for _, testCase := range []struct {
		kind         ServiceKind
		config, path string
		code         Code
	}{
		{ServiceKindLink, `null`, "config", CodeRequired},
		{ServiceKindLink, `[]`, "config", CodeInvalidType},
		{ServiceKindLink, `{"URL": "https://example.org"}`, "config.URL", CodeUnknownProperty},
		{ServiceKindLink, `{"url": "http://example.org"}`, "config.url", CodeInvalidURL},
		{ServiceKindLink, `{"url": "https://example.org@example.com"}`, "config.url", CodeInvalidURL},
		{ServiceKindLink, `{"url": "https:///path"}`, "config.url", CodeInvalidURL},
		{ServiceKindScreen, `{"screen": "settings"}`, "config.screen", CodeInvalidOption},
		{ServiceKindScreen, `{"screen": "faq", "params": {"kind": "missing"}}`, "config.params.kind", CodeUnknownProperty},
		{ServiceKindScreen, `{"screen": "units", "params": {"type": "post"}}`, "config.params.type", CodeInvalidOption},
		{ServiceKindSMS, `{"keyword": "A\nB", "short_number": "123"}`, "config.keyword", CodeInvalidFormat},
		{ServiceKindSMS, `{"keyword": "A", "short_number": "123;456"}`, "config.short_number", CodeInvalidFormat},
		{ServiceKindSMS, `{` + smsKeywordJSON + `, "param_regex": "a"}`, "config.param_hint.sr", CodeRequired},
		{ServiceKindSMS, `{` + smsKeywordJSON + `, "param_hint": {"sr": "а"}, "param_regex": "("}`, "config.param_regex", CodeInvalidPattern},
		{ServiceKindSMS, `{` + smsKeywordJSON + `, "note_text": {"en": "Price"}}`, "config.note_text.sr", CodeRequired},
		{ServiceKindPage, `{"body_html": {"sr": "<script>a()</script>"}}`, "config.body_html.sr", CodeRequired},
		{ServiceKindPage, `{"body_html": {"sr": "<img src='/v1/files/a.pdf'>"}}`, "config.body_html.sr", CodeImageRequired},
		{ServiceKindForm, `{"fields": []}`, "config.fields", CodeRequired},
		{ServiceKindForm, `{"fields": [{}, {"requierd": true}]}`, "config.fields.1.requierd", CodeUnknownProperty},
		{ServiceKindForm, `{"fields": [{"max_length": 1.5}]}`, "config.fields.0.max_length", CodeInvalidType},
		{ServiceKindForm, `{"fields": [{"label": "Број"}]}`, "config.fields.0.label", CodeInvalidType},
		{ServiceKindLookup, `{"fields": [` + codeFieldJSON + `]}`, "config.result_fields", CodeRequired},
		{ServiceKindLookup, buildLookup(`{"name": "a", "type": "switch", "label": {"sr": "а"}}`), "config.fields.0.type", CodeInvalidLookupKey},
		{ServiceKindLookup, `{"fields": [` + codeFieldJSON + `], "result_fields": [{"name": "Status", "label": {"sr": "а"}}]}`,
			"config.result_fields.0.name", CodeInvalidFieldName},
	} {
		t.Run(testCase.path, func(t *testing.T) {
			actual := extractFailureCodes(buildSampleService(testCase.kind, testCase.config).Normalize())

			require.Equal(t, map[string]Code{testCase.path: testCase.code}, actual)
		})
	}
}

func TestServiceNormalize_RefusesIDOfBuiltInDataset(t *testing.T) {
	for _, id := range []string{"violations", "invalid-documents"} {
		service := buildSampleService(ServiceKindLookup, validConfigs[ServiceKindLookup])
		service.ID = id

		require.Equal(t, map[string]Code{"id": CodeReservedID}, extractFailureCodes(service.Normalize()))
	}
}

func TestRegistryResolve_SkipsKindOfNewerServer(t *testing.T) {
	registry := Registry{
		Groups:   []*ServiceGroup{{RecordMetadata: RecordMetadata{ID: "group"}}},
		Services: []*Service{buildSampleService("payment", `{}`), buildSampleService(ServiceKindLink, validConfigs[ServiceKindLink])},
	}

	require.Len(t, registry.Resolve(Locale{}).Groups[0].Services, 1)
}

// FuzzServiceDefinition checks that no config panics, and that saving an accepted one again creates no version.
func FuzzServiceDefinition(f *testing.F) {
	for kind, config := range validConfigs {
		f.Add(string(kind), validConfigs[kind])
		f.Add(string(ServiceKindForm), config)
	}
	f.Fuzz(func(t *testing.T, kind, config string) {
		saved := buildSampleService(ServiceKind(kind), config)
		if ValidateRecord(saved) != nil {
			return
		}
		savedAgain := buildSampleService(saved.Kind, string(saved.Config))

		require.NoError(t, ValidateRecord(savedAgain))
		require.NoError(t, savedAgain.SetVersion(saved))
		require.Equal(t, saved.Version, savedAgain.Version)
		require.NotNil(t, saved.decodeConfig().resolve(Locale{Script: ScriptLatin}))
	})
}
