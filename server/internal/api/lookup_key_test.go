package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

var lookupKeyField = buildFieldInput("code", "identifier")

func (f contentFixture) importSampleLookup(csv string) *testResponse {
	f.t.Helper()
	return f.signIn(domain.RoleAdmin).send(http.MethodPost, "/v1/staff/datasets/sample/imports", "text/csv", strings.NewReader(csv))
}

func TestReplaceService_RefusesLookupKeyChangeAfterImport(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("services", buildService("lookup", buildLookupConfig(lookupKeyField), nil))
	f.importSampleLookup("code,status\nA1,ready\n").requireStatus(http.StatusOK)

	for change, config := range map[string]object{
		"renamed": buildLookupConfig(buildFieldInput("number", "identifier")),
		"retyped": buildLookupConfig(buildFieldInput("code", "text")),
		"added":   buildLookupConfig(lookupKeyField, buildFieldInput("born_on", "date")),
	} {
		require.Equal(t, []string{"config.fields"}, listInvalidPaths(f.replaceRecord("services", created, object{"config": config})), change)
	}
}

func TestReplaceService_AcceptsLookupLabelChangeAfterImport(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("services", buildService("lookup", buildLookupConfig(lookupKeyField), nil))
	f.importSampleLookup("code,status\nA1,ready\n").requireStatus(http.StatusOK)

	config := buildLookupConfig(mergeObjects(lookupKeyField, object{"label": buildSerbianText("Број захтјева")}))

	f.replaceRecord("services", created, object{"config": config}).requireStatus(http.StatusOK)
}

func TestReplaceService_AcceptsLookupKeyChangeAfterFailedImport(t *testing.T) {
	f := newContentFixture(t)
	created := f.createRecord("services", buildService("lookup", buildLookupConfig(lookupKeyField), nil))
	f.importSampleLookup("code,status\nA1,ready\nA1,pending\n").requireStatus(http.StatusUnprocessableEntity)

	config := buildLookupConfig(buildFieldInput("number", "text"))

	f.replaceRecord("services", created, object{"config": config}).requireStatus(http.StatusOK)
}
