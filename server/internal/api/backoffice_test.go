package api

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"pozornik/server/internal/config"
)

func newBackofficeClient(t *testing.T) *testClient {
	t.Helper()
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, fstest.MapFS{
		"outside.txt":            {},
		"dist/.env":              {},
		"dist/index.html":        {Data: []byte("<!doctype html>")},
		"dist/assets/index-1.js": {Data: []byte("export {}")},
	}))
	return newTestServer(t, func(cfg *config.Config) { cfg.BackofficeDir = filepath.Join(directory, "dist") }).newCitizen()
}

func TestServeBackoffice_ServesIndexWithSecurityHeaders(t *testing.T) {
	response := newBackofficeClient(t).get("/backoffice/").requireStatus(http.StatusOK)

	require.Equal(t, "<!doctype html>", string(response.body))
	require.Equal(t, "no-cache", response.header.Get("Cache-Control"))
	require.Contains(t, response.header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
}

func TestServeBackoffice_MarksHashedAssetImmutable(t *testing.T) {
	response := newBackofficeClient(t).get("/backoffice/assets/index-1.js").requireStatus(http.StatusOK)

	require.Contains(t, response.header.Get("Cache-Control"), "immutable")
}

func TestServeBackoffice_ServesOnlyBuiltFiles(t *testing.T) {
	client := newBackofficeClient(t)

	for _, name := range []string{"absent.js", "assets", "assets/", ".env", "..%2Foutside.txt"} {
		client.get("/backoffice/" + name).requireStatus(http.StatusNotFound)
	}
}

func TestServeBackoffice_IsAbsentWithoutDirectory(t *testing.T) {
	t.Parallel()

	newTestServer(t).newCitizen().get("/backoffice/").requireStatus(http.StatusNotFound)
}
