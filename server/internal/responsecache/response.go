package responsecache

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"sync"
)

const etagHashBytes = 15

// Header values are shared between responses to keep a cache hit free of allocations.
var (
	contentTypeHeader  = []string{"application/json; charset=utf-8"}
	cacheControlHeader = []string{"no-cache"}
	varyHeader         = []string{"Accept-Encoding, Accept-Language"}
	gzipHeader         = []string{"gzip"}
)

var gzipWriters = sync.Pool{New: func() any { return gzip.NewWriter(nil) }}

type representation struct {
	body          []byte
	contentLength []string
}

// Response is an immutable JSON body with its gzip encoding and its ETag.
type Response struct {
	identity representation
	gzipped  representation
	// etag is weak because both encodings share it.
	etag []string
}

func encodeResponse(value any) (*Response, error) {
	var body, compressed bytes.Buffer
	encoder := json.NewEncoder(&body)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(value); err != nil {
		return nil, fmt.Errorf("encode response of type %T: %w", value, err)
	}

	writer, _ := gzipWriters.Get().(*gzip.Writer)
	defer gzipWriters.Put(writer)
	writer.Reset(&compressed)
	_, err := writer.Write(body.Bytes())
	if err = errors.Join(err, writer.Close()); err != nil {
		return nil, fmt.Errorf("compress response of type %T: %w", value, err)
	}

	hash := sha256.Sum256(body.Bytes())
	return &Response{
		identity: newRepresentation(body.Bytes()),
		gzipped:  newRepresentation(compressed.Bytes()),
		etag:     []string{`W/"` + base64.RawURLEncoding.EncodeToString(hash[:etagHashBytes]) + `"`},
	}, nil
}

func newRepresentation(body []byte) representation {
	return representation{body: body, contentLength: []string{strconv.Itoa(len(body))}}
}

func (r *Response) countBytes() int {
	return cap(r.identity.body) + cap(r.gzipped.body)
}

// ServeHTTP writes the body in an encoding that the client accepts, or 304 when the client has it.
func (r *Response) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	header := writer.Header()
	header["Etag"] = r.etag
	header["Cache-Control"] = cacheControlHeader
	header["Vary"] = varyHeader
	if matchesETag(request.Header.Get("If-None-Match"), r.etag[0]) {
		writer.WriteHeader(http.StatusNotModified)
		return
	}

	selected := r.identity
	if acceptsGzip(request.Header.Get("Accept-Encoding")) {
		selected = r.gzipped
		header["Content-Encoding"] = gzipHeader
	}
	header["Content-Type"] = contentTypeHeader
	header["Content-Length"] = selected.contentLength
	// A write fails only when the client has disconnected.
	_, _ = writer.Write(selected.body)
}

// matchesETag applies the weak comparison of RFC 9110, section 8.8.3.2.
func matchesETag(ifNoneMatch, etag string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, strings.TrimPrefix(etag, "W/"))
}

func acceptsGzip(acceptEncoding string) bool {
	for element := range strings.SplitSeq(acceptEncoding, ",") {
		coding, parameter, hasParameter := strings.Cut(element, ";")
		if !strings.EqualFold(strings.TrimSpace(coding), "gzip") {
			continue
		}
		if !hasParameter {
			return true
		}
		_, value, _ := strings.Cut(parameter, "=")
		quality, err := strconv.ParseFloat(strings.TrimSpace(value), 64)
		return err == nil && quality > 0
	}
	return false
}
