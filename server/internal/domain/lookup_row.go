package domain

import (
	"crypto/sha256"
	"fmt"
	"strings"
	"time"
	"unicode"
)

// CodeServicePaused marks a lookup in a service that staff have paused.
const CodeServicePaused Code = "service_paused"

// LookupRow is one row of a lookup service's dataset.
type LookupRow struct {
	KeyHash []byte
	// ResultValues maps a result field's name to its text. Empty cells are left out.
	ResultValues map[string]string
}

// LookupMatch is the row that a lookup found.
type LookupMatch struct {
	ResultValues  map[string]string
	ListUpdatedAt time.Time
}

// HashLookupKey returns the SHA-256 of the normalized answers to all key fields.
// A hash fits an index whatever the key's length, and allows no partial match.
func HashLookupKey(fields []Field, answers Answers) []byte {
	var key []byte
	for _, field := range fields {
		part := fmt.Sprint(answers[field.Name])
		if foldKey := fieldTypes[field.Type].foldKey; foldKey != nil {
			part = foldKey(part)
		}
		// Normalized text holds no NUL, so the parts cannot run together.
		key = append(append(key, part...), 0)
	}
	hash := sha256.Sum256(key)
	return hash[:]
}

// Resolve returns the match's values in the order of resultFields.
func (m LookupMatch) Resolve(resultFields []ResultField, locale Locale) []LabeledValue {
	values := []LabeledValue{}
	for _, field := range resultFields {
		value, isPresent := m.ResultValues[field.Name]
		if !isPresent {
			continue
		}
		if !resemblesIdentifier(value) {
			value = locale.ApplyScript(value)
		}
		values = append(values, LabeledValue{Label: field.Label.Resolve(locale), Value: value})
	}
	return values
}

// resemblesIdentifier recognizes a case number such as УП-12/26, which must
// read as it does on paper. Result fields have no type to tell it by.
func resemblesIdentifier(value string) bool {
	return strings.ContainsFunc(value, isASCIIDigit) && !strings.ContainsFunc(value, unicode.IsSpace)
}

// BuildKeyHash validates a citizen's answers and returns the key of the row that they name.
// It fails with ErrNotFound for a hidden service, and with CodeServicePaused for a paused one.
func (s LookupService) BuildKeyHash(answers Answers) ([]byte, error) {
	if s.Status == ServiceHidden {
		return nil, ErrNotFound
	}
	if s.Status == ServicePaused {
		return nil, NewError(CodeServicePaused, nil)
	}
	normalized, err := NormalizeAnswers(s.Config.Fields, answers)
	if err != nil {
		return nil, err
	}
	return HashLookupKey(s.Config.Fields, normalized), nil
}
