package domain

import "time"

// CodeDatasetNotImported marks a check against a list that was never imported.
const CodeDatasetNotImported Code = "dataset_not_imported"

// ErrDatasetNotImported keeps a missing list from reading as "not on the list".
var ErrDatasetNotImported = &Error{Code: CodeDatasetNotImported}

// DocumentType is a kind of personal document. Each has its own invalid list.
type DocumentType string

// The document types.
const (
	DocumentIDCard              DocumentType = "id_card"
	DocumentPassport            DocumentType = "passport"
	DocumentDrivingLicence      DocumentType = "driving_licence"
	DocumentVehicleRegistration DocumentType = "vehicle_registration"
)

// DocumentTypes lists every DocumentType in display order.
var DocumentTypes = []DocumentType{DocumentIDCard, DocumentPassport, DocumentDrivingLicence, DocumentVehicleRegistration}

// Validators that the checks and the importer share, so that both normalize alike.
var (
	ViolationRefValidator   = newIdentifierValidator(6, 20, "[A-Z0-9]+")
	DocumentNumberValidator = newIdentifierValidator(5, 15, "[A-Z0-9]+")
	// PlateValidator has no pattern, because radars also record foreign plates.
	PlateValidator = newIdentifierValidator(2, 15, "")
)

// Violation is an offence that a radar recorded.
type Violation struct {
	Ref string `json:"ref"`
	// Plate is as written in the dataset; NormalizedPlate is what a check compares.
	Plate           string    `json:"plate"`
	NormalizedPlate string    `json:"normalized_plate"`
	OccurredAt      time.Time `json:"occurred_at"`
	LocationText    string    `json:"location_text"`
	SpeedKmh        int       `json:"speed_kmh"`
	LimitKmh        int       `json:"limit_kmh"`
	FineAmount      *float64  `json:"fine_amount"`
	PenaltyPoints   *int      `json:"penalty_points"`
	PhotoName       *string   `json:"photo_name"`
}

// InvalidDocument is an entry of an invalid list.
type InvalidDocument struct {
	DocType      DocumentType
	DocNumber    string
	InvalidSince time.Time
}

// DocumentStatus is the outcome of a document check.
type DocumentStatus struct {
	// InvalidSince is nil for a document that is not on the list.
	InvalidSince  *time.Time
	ListUpdatedAt time.Time
}

// ViolationQuery is the input of a violation check.
type ViolationQuery struct {
	Ref   string `json:"ref"`
	Plate string `json:"plate"`
}

// Normalize returns the query with normalized identifiers, or a validation error.
func (q ViolationQuery) Normalize() (ViolationQuery, error) {
	failures := FieldErrors{}
	q.Ref = checkIdentifier(failures, "ref", q.Ref, ViolationRefValidator)
	q.Plate = checkIdentifier(failures, "plate", q.Plate, PlateValidator)
	return q, failures.Err()
}

// DocumentQuery is the input of a document check.
type DocumentQuery struct {
	DocType   DocumentType `json:"doc_type"`
	DocNumber string       `json:"doc_number"`
}

// Normalize returns the query with a normalized number, or a validation error.
func (q DocumentQuery) Normalize() (DocumentQuery, error) {
	failures := FieldErrors{}
	checkOption(failures, "doc_type", q.DocType, DocumentTypes...)
	q.DocNumber = checkIdentifier(failures, "doc_number", q.DocNumber, DocumentNumberValidator)
	return q, failures.Err()
}

func newIdentifierValidator(minLength, maxLength int, pattern string) AnswerValidator {
	return NewAnswerValidator(Field{Type: FieldIdentifier, Required: true, MinLength: minLength, MaxLength: maxLength, Pattern: pattern})
}

func checkIdentifier(failures FieldErrors, path, text string, validator AnswerValidator) string {
	answer, failure := validator.Validate(text)
	if failure != nil {
		failures[path] = failure
	}
	identifier, _ := answer.(string)
	return identifier
}
