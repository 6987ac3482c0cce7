package api

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strconv"
	"unicode/utf8"

	"pozornik/server/internal/domain"
)

const (
	maxCitizenBodyBytes = 64 << 10
	maxStaffBodyBytes   = 1 << 20
)

// embeddedStructPattern matches the Go type names that encoding/json puts in a property's path.
var embeddedStructPattern = regexp.MustCompile(`\b[A-Z]\w*\.`)

type listResponse[T any] struct {
	Items []T `json:"items"`
}

type pageResponse[T any] struct {
	listResponse[T]
	Total int `json:"total"`
}

// newList returns a list whose items are never encoded as null.
func newList[T any](items []T) listResponse[T] {
	if items == nil {
		items = []T{}
	}
	return listResponse[T]{Items: items}
}

func newPage[T any](items []T, total int) pageResponse[T] {
	return pageResponse[T]{listResponse: newList(items), Total: total}
}

// decodeJSON reads a request body of at most maxBytes into target.
func decodeJSON(w http.ResponseWriter, r *http.Request, maxBytes int64, target any) error {
	if r.ContentLength > maxBytes {
		return domain.NewTooLargeError(maxBytes)
	}
	body, err := io.ReadAll(requestReader{http.MaxBytesReader(w, r.Body, maxBytes)})
	if err != nil {
		return err
	}
	return unmarshalJSON(body, target)
}

// unmarshalJSON also refuses NUL, which PostgreSQL cannot store, and invalid UTF-8, which
// encoding/json would replace silently.
func unmarshalJSON(body []byte, target any) error {
	withoutEscapedBackslashes := bytes.ReplaceAll(body, []byte(`\\`), nil)
	if !utf8.Valid(body) || bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`)) {
		return errMalformedRequest
	}
	err := json.Unmarshal(body, target)
	if err == nil {
		return nil
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return newMalformedFieldError(embeddedStructPattern.ReplaceAllString(typeError.Field, ""), domain.CodeInvalidType)
	}
	if name := findUndecodableProperty(body, target); name != "" {
		return newMalformedFieldError(name, domain.CodeInvalidFormat)
	}
	return errMalformedRequest
}

// findUndecodableProperty returns the first property of body that target refuses, or "".
// encoding/json gives no path for a value that its type's own decoder refuses, such as a time.
func findUndecodableProperty(body []byte, target any) string {
	var properties map[string]json.RawMessage
	if json.Unmarshal(body, &properties) != nil {
		return ""
	}
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		property, err := json.Marshal(map[string]json.RawMessage{name: properties[name]})
		if err != nil || json.Unmarshal(property, target) != nil {
			return name
		}
	}
	return ""
}

func newMalformedFieldError(path string, code domain.Code) error {
	return &domain.Error{
		Code:   domain.CodeMalformedRequest,
		Fields: domain.FieldErrors{path: domain.NewError(code, nil)},
	}
}

func writeJSON(w http.ResponseWriter, status int, value any) error {
	body, err := json.Marshal(value)
	if err != nil {
		return fmt.Errorf("encode response of type %T: %w", value, err)
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	w.WriteHeader(status)
	_, err = w.Write(body)
	return err
}
