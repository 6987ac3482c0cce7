package api

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"math"
	"net/http"
	"os"
	"strconv"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/ratelimit"
)

// Codes that only the HTTP layer produces.
const (
	codeMethodNotAllowed domain.Code = "method_not_allowed"
	codeInvalidInstallID domain.Code = "invalid_install_id"
	codeRawBodyRequired  domain.Code = "raw_body_required"
	codeRateLimited      domain.Code = "rate_limited"
	codeRequestTimeout   domain.Code = "request_timeout"
	codeUnavailable      domain.Code = "unavailable"
	codeInternal         domain.Code = "internal"
)

var errMalformedRequest = domain.NewError(domain.CodeMalformedRequest, nil)

type errorResponse struct {
	Code    domain.Code       `json:"code"`
	Message string            `json:"message"`
	Fields  map[string]string `json:"fields,omitempty"`
}

func newErrorResponse(failure *domain.Error, locale domain.Locale) errorResponse {
	response := errorResponse{Code: failure.Code, Message: localize(failure, locale), Fields: map[string]string{}}
	for path, fieldFailure := range failure.Fields {
		response.Fields[path] = localize(fieldFailure, locale)
	}
	return response
}

// writeError is the one place where an error becomes a response. The text of an unknown error
// never reaches the caller.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	failure := domain.NewError(codeInternal, nil)
	if known, ok := errors.AsType[*domain.Error](err); ok {
		failure = known
	} else if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		failure = domain.NewTooLargeError(tooLarge.Limit)
	} else if exceeded, ok := errors.AsType[*ratelimit.ExceededError](err); ok {
		failure = domain.NewError(codeRateLimited, nil)
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(exceeded.RetryAfter.Seconds()))))
	}

	status := cmp.Or(findMessage(failure.Code).status, http.StatusUnprocessableEntity)
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	setDefaultHeaders(w.Header())
	w.Header().Del("ETag")
	_ = writeJSON(w, status, newErrorResponse(failure, getLocale(r))) // Fails only when the client is gone.
}

// wrapReadError classifies a failure to read the request body as the client's.
func wrapReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return err
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return domain.NewError(codeRequestTimeout, nil)
	}
	return fmt.Errorf("%w: %w", errMalformedRequest, err)
}

// requestReader applies wrapReadError to a part of the request body, so that a consumer that
// also writes to disk returns errors that tell the client's failure from the server's.
type requestReader struct {
	io.Reader
}

func (r requestReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.Reader.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = wrapReadError(err)
	}
	return byteCount, err
}
