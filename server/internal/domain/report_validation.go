package domain

import (
	"slices"
	"time"
)

// MaxReportPhotoCount is the number of photos that a crime report may have.
const MaxReportPhotoCount = 3

const (
	maxPlaceLength       = 300
	maxContactNameLength = 120
	maxLinkedIDLength    = 64
	minReportYear        = 1900
	maxReportYear        = 2999
)

// Codes of a report's properties.
const (
	CodeContactRequired Code = "contact_required"
	CodeUnknownForm     Code = "unknown_form"
)

type reportRules struct {
	minTextLength int
	maxTextLength int
	subkinds      []ReportSubkind
	allowsPhotos  bool
}

var reportRulesByKind = map[ReportKind]reportRules{
	ReportCrime:      {minTextLength: 20, maxTextLength: 4000, allowsPhotos: true},
	ReportCorruption: {minTextLength: 20, maxTextLength: 4000, subkinds: []ReportSubkind{SubkindOfficerConduct, SubkindProcurement, SubkindOther}},
	ReportFeedback:   {minTextLength: 10, maxTextLength: 2000, subkinds: []ReportSubkind{SubkindPraise, SubkindComplaint}},
	ReportService:    {maxTextLength: 4000},
}

// Normalize trims the text, turns blank optional values into nil, and drops the form properties
// of a report that is no service form.
func (s ReportSubmission) Normalize() ReportSubmission {
	s.Text = NormalizeText(s.Text)
	s.PlaceText = normalizeReportValue(s.PlaceText)
	s.LinkedNoticeID = normalizeReportValue(s.LinkedNoticeID)
	s.UnitID = normalizeReportValue(s.UnitID)
	s.ServiceID = normalizeReportValue(s.ServiceID)
	s.Contact = normalizeContact(s.Contact)
	if s.Kind != ReportService {
		s.ServiceID, s.ServiceVersion, s.Answers = nil, nil, nil
	}
	return s
}

// Validate checks a normalized submission, except for its answers, which need the form's definition.
func (s ReportSubmission) Validate(photoCount int) error {
	rules, ok := reportRulesByKind[s.Kind]
	if !ok {
		return NewFieldError("kind", CodeInvalidOption, nil)
	}
	failures := FieldErrors{}
	failures.CheckLength("text", s.Text, rules.minTextLength, rules.maxTextLength)
	switch {
	case s.Subkind == "" && len(rules.subkinds) > 0:
		failures.Add("subkind", CodeRequired, nil)
	case s.Subkind != "" && !slices.Contains(rules.subkinds, s.Subkind):
		failures.Add("subkind", CodeInvalidOption, nil)
	}
	switch {
	case photoCount > 0 && !rules.allowsPhotos:
		failures.Add("photos", CodeNotAllowed, nil)
	case photoCount > MaxReportPhotoCount:
		failures.Add("photos", CodeTooMany, Params{"max": MaxReportPhotoCount})
	}
	if s.Kind == ReportService && s.ServiceID == nil {
		failures.Add("service_id", CodeRequired, nil)
	}
	if s.Kind == ReportService && s.ServiceVersion == nil {
		failures.Add("service_version", CodeRequired, nil)
	}
	checkReportValueLength(failures, "place_text", s.PlaceText, maxPlaceLength)
	checkReportValueLength(failures, "linked_notice_id", s.LinkedNoticeID, maxLinkedIDLength)
	checkReportValueLength(failures, "unit_id", s.UnitID, maxLinkedIDLength)
	checkReportCoordinate(failures, "lat", s.Lat, s.Lon, 90)
	checkReportCoordinate(failures, "lon", s.Lon, s.Lat, 180)
	checkReportTime(failures, "event_at", s.EventAt)
	checkReportTime(failures, "created_at", s.CreatedAt)
	failures.Merge("contact", validateContact(s.Contact, s.Subkind == SubkindComplaint))
	return failures.Err()
}

func normalizeReportValue(value *string) *string {
	if value == nil || NormalizeText(*value) == "" {
		return nil
	}
	return new(NormalizeText(*value))
}

func normalizeContact(contact *Contact) *Contact {
	if contact == nil {
		return nil
	}
	normalized := Contact{
		Name:  normalizeReportValue(contact.Name),
		Phone: normalizeReportValue(contact.Phone),
		Email: normalizeReportValue(contact.Email),
	}
	if normalized == (Contact{}) {
		return nil
	}
	return &normalized
}

func validateContact(contact *Contact, isRequired bool) FieldErrors {
	if contact == nil {
		contact = &Contact{}
	}
	failures := FieldErrors{}
	checkReportValueLength(failures, "name", contact.Name, maxContactNameLength)
	if contact.Phone != nil && !IsValidPhone(*contact.Phone) {
		failures.Add("phone", CodeInvalidPhone, nil)
	}
	if contact.Email != nil && !IsValidEmail(*contact.Email) {
		failures.Add("email", CodeInvalidEmail, nil)
	}
	if isRequired && contact.Name == nil {
		failures.Add("name", CodeRequired, nil)
	}
	if isRequired && contact.Phone == nil && contact.Email == nil {
		failures.Add("phone", CodeContactRequired, nil)
	}
	return failures
}

func checkReportValueLength(failures FieldErrors, path string, value *string, maxLength int) {
	if value != nil {
		failures.CheckLength(path, *value, 0, maxLength)
	}
}

func checkReportCoordinate(failures FieldErrors, path string, value, otherValue *float64, maxDegrees float64) {
	switch {
	case value == nil && otherValue != nil:
		failures.Add(path, CodeRequired, nil)
	case value != nil && (*value < -maxDegrees || *value > maxDegrees):
		failures.Add(path, CodeOutOfRange, Params{"min": -maxDegrees, "max": maxDegrees})
	}
}

// checkReportTime accepts a time in the future, because a phone's clock may be wrong.
func checkReportTime(failures FieldErrors, path string, value *time.Time) {
	if value != nil && (value.Year() < minReportYear || value.Year() > maxReportYear) {
		failures.Add(path, CodeInvalidDate, nil)
	}
}
