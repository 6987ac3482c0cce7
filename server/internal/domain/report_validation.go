package domain

import "time"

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
	s.PlaceText = normalizeOptionalString(s.PlaceText)
	s.LinkedNoticeID = normalizeOptionalString(s.LinkedNoticeID)
	s.UnitID = normalizeOptionalString(s.UnitID)
	s.ServiceID = normalizeOptionalString(s.ServiceID)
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
	if s.Subkind != "" || len(rules.subkinds) > 0 {
		checkOption(failures, "subkind", s.Subkind, rules.subkinds...)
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
	checkOptionalLength(failures, "place_text", s.PlaceText, maxPlaceLength)
	checkOptionalLength(failures, "linked_notice_id", s.LinkedNoticeID, maxLinkedIDLength)
	checkOptionalLength(failures, "unit_id", s.UnitID, maxLinkedIDLength)
	if s.Lat != nil || s.Lon != nil {
		failures.checkCoordinates(s.Lat, s.Lon)
	}
	checkReportTime(failures, "event_at", s.EventAt)
	checkReportTime(failures, "created_at", s.CreatedAt)
	failures.Merge("contact", validateContact(s.Contact, s.Subkind == SubkindComplaint))
	return failures.Err()
}

func normalizeContact(contact *Contact) *Contact {
	if contact == nil {
		return nil
	}
	normalized := Contact{
		Name:  normalizeOptionalString(contact.Name),
		Phone: normalizeOptionalString(contact.Phone),
		Email: normalizeOptionalString(contact.Email),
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
	checkOptionalLength(failures, "name", contact.Name, maxContactNameLength)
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

func checkOptionalLength(failures FieldErrors, path string, value *string, maxLength int) {
	if value != nil {
		failures.CheckLength(path, *value, 0, maxLength)
	}
}

// checkReportTime accepts a time in the future, because a phone's clock may be wrong.
func checkReportTime(failures FieldErrors, path string, value *time.Time) {
	if value != nil && (value.Year() < minReportYear || value.Year() > maxReportYear) {
		failures.Add(path, CodeInvalidDate, nil)
	}
}
