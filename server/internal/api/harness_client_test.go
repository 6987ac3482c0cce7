package api

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

type object = map[string]any

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	contract, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	if err != nil {
		return nil, err
	}
	return contract, contract.Validate(context.Background())
})

// testClient sends requests over HTTP, and fails the test when a response violates openapi.yaml.
type testClient struct {
	ts      *testServer
	header  http.Header
	account domain.Account
}

type testResponse struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

// withHeader returns a copy of the client that sends the header.
func (c *testClient) withHeader(name, value string) *testClient {
	clone := &testClient{ts: c.ts, header: c.header.Clone(), account: c.account}
	clone.header.Set(name, value)
	return clone
}

func (c *testClient) withBearer(token string) *testClient {
	return c.withHeader("Authorization", "Bearer "+token)
}

func (c *testClient) get(path string) *testResponse {
	c.ts.t.Helper()
	return c.send(http.MethodGet, path, "", nil)
}

func (c *testClient) delete(path string) *testResponse {
	c.ts.t.Helper()
	return c.send(http.MethodDelete, path, "", nil)
}

func (c *testClient) post(path string, body any) *testResponse {
	c.ts.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

func (c *testClient) put(path string, body any) *testResponse {
	c.ts.t.Helper()
	return c.sendJSON(http.MethodPut, path, body)
}

func (c *testClient) patch(path string, body any) *testResponse {
	c.ts.t.Helper()
	return c.sendJSON(http.MethodPatch, path, body)
}

func (c *testClient) sendJSON(method, path string, body any) *testResponse {
	c.ts.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.ts.t, err)
	return c.send(method, path, "application/json", bytes.NewReader(encoded))
}

func (c *testClient) send(method, path, contentType string, body io.Reader) *testResponse {
	t := c.ts.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.ts.httpServer.URL+path, body)
	require.NoError(t, err)
	request.Header = c.header.Clone()
	request.Header.Set("Content-Type", contentType)
	httpResponse, err := c.ts.httpServer.Client().Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())

	response := &testResponse{t: t, status: httpResponse.StatusCode, header: httpResponse.Header, body: responseBody}
	_, pattern := c.ts.server.mux.Handler(request)
	response.validateAgainstContract(request, pattern)
	return response
}

func (r *testResponse) validateAgainstContract(request *http.Request, pattern string) {
	r.t.Helper()
	method, path, _ := strings.Cut(pattern, " ")
	if pattern == fallbackPattern || path == backofficePrefix {
		return
	}
	contract, err := loadContract()
	require.NoError(r.t, err)
	pathItem := contract.Paths.Value(path)
	require.NotNil(r.t, pathItem, "openapi.yaml has no path %s", path)
	operation := pathItem.GetOperation(method)
	require.True(r.t, r.status >= http.StatusBadRequest || r.status == http.StatusPartialContent || operation.Responses.Status(r.status) != nil,
		"openapi.yaml has no status %d for %s", r.status, pattern)

	isPlainJSON := strings.HasPrefix(r.header.Get("Content-Type"), "application/json") && r.header.Get("Content-Encoding") == ""
	if !isPlainJSON && r.status < http.StatusBadRequest {
		return
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: operation},
		},
		Status: r.status,
		Header: r.header,
		Body:   io.NopCloser(bytes.NewReader(r.body)),
	})
	require.NoError(r.t, err, "response of %s: %s", pattern, r.body)
}

func (r *testResponse) requireStatus(expected int) *testResponse {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, "body: %.2000s", r.body)
	return r
}

func (r *testResponse) decodeError() errorResponse {
	r.t.Helper()
	return decodeBody[errorResponse](r)
}

func decodeBody[T any](response *testResponse) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.body, &value), "body: %.2000s", response.body)
	return value
}
