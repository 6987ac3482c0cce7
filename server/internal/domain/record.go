package domain

import (
	"cmp"
	"regexp"
	"time"
)

// Codes of editor-managed records.
const (
	CodeInUse            Code = "in_use"
	CodeInvalidID        Code = "invalid_id"
	CodeImmutable        Code = "immutable"
	CodeUnknownReference Code = "unknown_reference"
	CodeUnknownProperty  Code = "unknown_property"
	CodeInvalidURL       Code = "invalid_url"
)

var recordIDPattern = regexp.MustCompile(`^[a-z0-9][a-z0-9_-]{0,63}$`)

// Record is a pointer to anything that an editor creates, replaces and deletes.
type Record interface {
	Metadata() *RecordMetadata
	// Normalize brings the record into its stored form, with trimmed text, sanitized HTML
	// and defaults, and returns the failures of its properties.
	Normalize() FieldErrors
	// SearchTexts returns the texts that the staff search matches.
	SearchTexts() []LocalizedText
	FileUsage() FileUsage
}

// RecordMetadata is embedded in every Record.
type RecordMetadata struct {
	ID string `json:"id"`
	// Revision counts the saves. A replacement must name the current one.
	Revision  int       `json:"revision"`
	UpdatedAt time.Time `json:"updated_at"`
}

// Metadata implements Record.
func (m *RecordMetadata) Metadata() *RecordMetadata { return m }

// FileUsage implements Record for the types that refer to no file.
func (m *RecordMetadata) FileUsage() FileUsage { return FileUsage{} }

// ValidateRecord normalizes record in place and returns the failures of its id and properties.
func ValidateRecord(record Record) error {
	failures := record.Normalize()
	if !recordIDPattern.MatchString(record.Metadata().ID) {
		failures.Add("id", CodeInvalidID, nil)
	}
	return failures.Err()
}

// ValidateReplacement is ValidateRecord for a record that is to overwrite the one with the given id.
func ValidateReplacement(record Record, id string) error {
	metadata := record.Metadata()
	metadata.ID = cmp.Or(metadata.ID, id)
	failures := record.Normalize()
	if metadata.ID != id {
		failures.Add("id", CodeImmutable, nil)
	}
	if metadata.Revision == 0 {
		failures.Add("revision", CodeRequired, nil)
	}
	return failures.Err()
}
