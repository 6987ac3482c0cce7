package responsecache_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

func serveValue(t *testing.T, value any, headerName, headerValue string) *httptest.ResponseRecorder {
	t.Helper()
	response, err := newCache().Get(t.Context(), articlesKey, loadValue(value))
	require.NoError(t, err)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	request.Header.Set(headerName, headerValue)
	recorder := httptest.NewRecorder()
	response.ServeHTTP(recorder, request)
	return recorder
}

func TestServeHTTP_NegotiatesEncoding(t *testing.T) {
	for acceptEncoding, expected := range map[string]string{
		"": "", "br": "", "gzip;q=0": "", "gzip; q=0.0, br": "",
		"gzip": "gzip", "br, GZIP": "gzip", "deflate, gzip;q=0.5": "gzip",
	} {
		t.Run(acceptEncoding, func(t *testing.T) {
			recorder := serveValue(t, 1, "Accept-Encoding", acceptEncoding)

			require.Equal(t, expected, recorder.Header().Get("Content-Encoding"))
		})
	}
}

func TestServeHTTP_GzipBodyDecodesToJSON(t *testing.T) {
	reader, err := gzip.NewReader(serveValue(t, "вијест", "Accept-Encoding", "gzip").Body)
	require.NoError(t, err)

	body, err := io.ReadAll(reader)

	require.NoError(t, err)
	require.JSONEq(t, `"вијест"`, string(body))
}

func TestServeHTTP_ReturnsNotModifiedForCurrentETag(t *testing.T) {
	etag := serveValue(t, 1, "Accept", "*/*").Header().Get("ETag")

	recorder := serveValue(t, 1, "If-None-Match", `"other", `+etag)

	require.Equal(t, http.StatusNotModified, recorder.Code)
	require.Empty(t, recorder.Body.String())
}

func TestServeHTTP_ReturnsBodyForOutdatedETag(t *testing.T) {
	etag := serveValue(t, 1, "Accept", "*/*").Header().Get("ETag")

	require.Equal(t, http.StatusOK, serveValue(t, 2, "If-None-Match", etag).Code)
}

func TestServeHTTP_RequiresRevalidationPerLanguageAndEncoding(t *testing.T) {
	header := serveValue(t, 1, "Accept", "*/*").Header()

	require.Equal(t, "no-cache", header.Get("Cache-Control"))
	require.Equal(t, "Accept-Encoding, Accept-Language", header.Get("Vary"))
}
