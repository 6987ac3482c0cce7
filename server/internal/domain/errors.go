// Package domain holds the types, limits and validation rules. It reports failures as error
// codes, which package api localizes.
package domain

import (
	"fmt"
	"maps"
	"slices"
	"strings"
)

// Code is the stable, machine-readable name of a failure.
type Code string

// Codes of a whole request.
const (
	CodeMalformedRequest Code = "malformed_request"
	CodeUnauthorized     Code = "unauthorized"
	CodeForbidden        Code = "forbidden"
	CodeNotFound         Code = "not_found"
	CodeStaleRevision    Code = "stale_revision"
	CodeTooLarge         Code = "too_large"
	CodeValidationFailed Code = "validation_failed"
)

// Codes of one property.
const (
	CodeRequired      Code = "required"
	CodeNotAllowed    Code = "not_allowed"
	CodeAlreadyExists Code = "already_exists"
	CodeInvalidType   Code = "invalid_type"
	CodeInvalidFormat Code = "invalid_format"
	CodeInvalidOption Code = "invalid_option"
	CodeInvalidDate   Code = "invalid_date"
	CodeInvalidPhone  Code = "invalid_phone"
	CodeInvalidEmail  Code = "invalid_email"
	CodeTooShort      Code = "too_short"    // Params: min.
	CodeTooLong       Code = "too_long"     // Params: max.
	CodeTooMany       Code = "too_many"     // Params: max.
	CodeOutOfRange    Code = "out_of_range" // Params: min, max.
)

// Params holds the values of the {name} placeholders in a code's message.
type Params map[string]any

// Error is a failure that the caller may see.
type Error struct {
	Code   Code
	Params Params
	Fields FieldErrors
}

// Errors without parameters. errors.Is matches any Error with the same code.
var (
	ErrUnauthorized  = &Error{Code: CodeUnauthorized}
	ErrForbidden     = &Error{Code: CodeForbidden}
	ErrNotFound      = &Error{Code: CodeNotFound}
	ErrStaleRevision = &Error{Code: CodeStaleRevision}
)

// NewError returns an Error with the given code. params may be nil.
func NewError(code Code, params Params) *Error {
	return &Error{Code: code, Params: params}
}

// NewFieldError returns a validation failure of the one property at path.
func NewFieldError(path string, code Code, params Params) error {
	return FieldErrors{path: NewError(code, params)}.Err()
}

func (e *Error) Error() string {
	var text strings.Builder
	text.WriteString(string(e.Code))
	for _, name := range slices.Sorted(maps.Keys(e.Params)) {
		fmt.Fprintf(&text, " %s=%v", name, e.Params[name])
	}
	for _, path := range slices.Sorted(maps.Keys(e.Fields)) {
		fmt.Fprintf(&text, " (%s: %s)", path, e.Fields[path])
	}
	return text.String()
}

// Is reports whether target is an Error with the same code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// FieldErrors maps a property path, such as "config.fields.2.pattern", to its failure.
type FieldErrors map[string]*Error

// Add records a failure of the property at path, unless the property already has one.
func (f FieldErrors) Add(path string, code Code, params Params) {
	if f[path] == nil {
		f[path] = NewError(code, params)
	}
}

// Merge records every failure of nested under prefix.
func (f FieldErrors) Merge(prefix string, nested FieldErrors) {
	for path, failure := range nested {
		f.Add(prefix+"."+path, failure.Code, failure.Params)
	}
}

// CheckLength records a failure when text has fewer than minLength or more than maxLength
// characters. Empty text is valid only when minLength is 0.
func (f FieldErrors) CheckLength(path, text string, minLength, maxLength int) {
	switch length := CountCharacters(text); {
	case length == 0 && minLength > 0:
		f.Add(path, CodeRequired, nil)
	case length < minLength:
		f.Add(path, CodeTooShort, Params{"min": minLength})
	case length > maxLength:
		f.Add(path, CodeTooLong, Params{"max": maxLength})
	}
}

// Err returns a validation_failed Error that holds the failures, or nil when there are none.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	return &Error{Code: CodeValidationFailed, Fields: f}
}
