package api

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type staffOperation struct {
	method     string
	path       string
	roles      []domain.Role
	wrongRoles []domain.Role
}

// listContractOperations returns the operations of openapi.yaml by route pattern.
func listContractOperations(t *testing.T) map[string]*openapi3.Operation {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)
	operations := map[string]*openapi3.Operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[method+" "+path] = operation
		}
	}
	return operations
}

// listStaffOperations returns every operation under /v1/staff/ except sign-in.
func listStaffOperations(t *testing.T) []staffOperation {
	t.Helper()
	var operations []staffOperation
	for pattern, operation := range listContractOperations(t) {
		method, path, _ := strings.Cut(pattern, " ")
		if !strings.HasPrefix(path, staffPathPrefix) || path == sessionsPath {
			continue
		}
		listed := staffOperation{method: method, path: pathParameterPattern.ReplaceAllString(path, "0")}
		for _, role := range domain.Roles {
			if slices.Contains(operation.Extensions["x-roles"].([]any), any(string(role))) {
				listed.roles = append(listed.roles, role)
			} else {
				listed.wrongRoles = append(listed.wrongRoles, role)
			}
		}
		operations = append(operations, listed)
	}
	require.NotEmpty(t, operations)
	return operations
}

func (ts *testServer) signInEachRole() map[domain.Role]*testClient {
	clients := map[domain.Role]*testClient{}
	for _, role := range domain.Roles {
		clients[role] = ts.signIn(role)
	}
	return clients
}

func TestRoutes_MatchContract(t *testing.T) {
	t.Parallel()
	var patterns []string
	for _, route := range newTestServer(t).server.listRoutes() {
		patterns = append(patterns, route.pattern)
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(listContractOperations(t))), patterns)
}

func TestStaffRoutes_RefuseRequestWithoutToken(t *testing.T) {
	t.Parallel()
	citizen := newTestServer(t).newCitizen()

	for _, operation := range listStaffOperations(t) {
		assert.Equal(t, http.StatusUnauthorized, citizen.send(operation.method, operation.path, "", nil).status, operation)
	}
}

func TestStaffRoutes_RefuseEachWrongRole(t *testing.T) {
	t.Parallel()
	clients := newTestServer(t).signInEachRole()

	for _, operation := range listStaffOperations(t) {
		for _, role := range operation.wrongRoles {
			assert.Equal(t, http.StatusForbidden, clients[role].send(operation.method, operation.path, "", nil).status, "%v as %s", operation, role)
		}
	}
}

func TestStaffRoutes_AdmitEachListedRole(t *testing.T) {
	t.Parallel()
	clients := newTestServer(t).signInEachRole()
	refusals := []int{http.StatusUnauthorized, http.StatusForbidden, http.StatusInternalServerError}

	for _, operation := range listStaffOperations(t) {
		for _, role := range operation.roles {
			assert.NotContains(t, refusals, clients[role].send(operation.method, operation.path, "", nil).status, "%v as %s", operation, role)
		}
	}
}

func TestAuthorize_DeniesRouteThatDeclaresNoAccess(t *testing.T) {
	t.Parallel()
	ts := newTestServer(t)
	request := (&http.Request{Header: ts.signIn(domain.Roles...).header}).WithContext(t.Context())

	_, err := ts.server.authorize(route{}.access, request)

	assert.ErrorIs(t, err, domain.ErrForbidden)
}

func TestUnknownRoute_IsJSONError(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).newCitizen().get("/v1/unknown")

	assert.Equal(t, domain.CodeNotFound, response.requireStatus(http.StatusNotFound).decodeError().Code)
}

func TestWrongMethod_NamesAllowedMethods(t *testing.T) {
	t.Parallel()

	response := newTestServer(t).newCitizen().get(reportsPath)

	assert.Equal(t, []string{http.MethodPost}, response.requireStatus(http.StatusMethodNotAllowed).header.Values("Allow"))
}
