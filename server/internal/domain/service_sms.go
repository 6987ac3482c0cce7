package domain

import "regexp"

// ServiceKindSMS opens the phone's SMS composer with a keyword and an optional parameter.
const ServiceKindSMS ServiceKind = "sms"

const (
	maxSMSKeywordLength = 40
	// maxSMSParameterLength is the size of one SMS.
	maxSMSParameterLength = 160
)

var (
	smsKeywordPattern = regexp.MustCompile(`^\PC+$`)
	smsNumberPattern  = regexp.MustCompile(`^\+?[0-9]{3,15}$`)
)

type smsConfig struct {
	Keyword     string `json:"keyword"`
	ShortNumber string `json:"short_number"`
	// ParamHint is nil for a service that takes no parameter.
	ParamHint  *LocalizedText `json:"param_hint,omitempty"`
	ParamRegex *string        `json:"param_regex,omitempty"`
	NoteText   *LocalizedText `json:"note_text,omitempty"`
}

type publicSMSConfig struct {
	Keyword     string  `json:"keyword"`
	ShortNumber string  `json:"short_number"`
	ParamHint   *string `json:"param_hint,omitempty"`
	ParamRegex  *string `json:"param_regex,omitempty"`
	NoteText    *string `json:"note_text,omitempty"`
}

func (c *smsConfig) normalize() FieldErrors {
	failures := FieldErrors{}
	c.Keyword, c.ShortNumber = NormalizeText(c.Keyword), NormalizeText(c.ShortNumber)
	failures.CheckLength("keyword", c.Keyword, 1, maxSMSKeywordLength)
	failures.checkFormat("keyword", c.Keyword, smsKeywordPattern)
	failures.checkFormat("short_number", c.ShortNumber, smsNumberPattern)
	c.ParamHint = failures.normalizeOptionalText("param_hint", c.ParamHint, maxSentenceLength)
	c.NoteText = failures.normalizeOptionalText("note_text", c.NoteText, maxSentenceLength)

	if c.ParamRegex = normalizeOptionalString(c.ParamRegex); c.ParamRegex != nil {
		if failure := ValidatePattern(*c.ParamRegex, maxSMSParameterLength); failure != nil {
			failures["param_regex"] = failure
		}
		if c.ParamHint == nil {
			failures.Add("param_hint.sr", CodeRequired, nil)
		}
	}
	return failures
}

func (c *smsConfig) resolve(locale Locale) any {
	return publicSMSConfig{
		Keyword:     c.Keyword,
		ShortNumber: c.ShortNumber,
		ParamHint:   ResolveOptionalText(c.ParamHint, locale),
		ParamRegex:  c.ParamRegex,
		NoteText:    ResolveOptionalText(c.NoteText, locale),
	}
}

// SMSService is an active service of ServiceKindSMS in one locale, with its config flattened.
type SMSService struct {
	ID          string  `json:"id"`
	Title       string  `json:"title"`
	Keyword     string  `json:"keyword"`
	ShortNumber string  `json:"short_number"`
	ParamHint   *string `json:"param_hint"`
	ParamRegex  *string `json:"param_regex"`
	NoteText    *string `json:"note_text"`
}

// ListSMSServices returns the active SMS services in the order of Home.
func (r PublicRegistry) ListSMSServices() []SMSService {
	var services []SMSService
	for _, group := range r.Groups {
		for _, service := range group.Services {
			if config, isSMS := service.Config.(publicSMSConfig); isSMS && service.Status == ServiceActive {
				services = append(services, SMSService{
					ID:          service.ID,
					Title:       service.Title,
					Keyword:     config.Keyword,
					ShortNumber: config.ShortNumber,
					ParamHint:   config.ParamHint,
					ParamRegex:  config.ParamRegex,
					NoteText:    config.NoteText,
				})
			}
		}
	}
	return services
}
