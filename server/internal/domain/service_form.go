package domain

// ServiceKindForm collects answers and sends them as a report.
const ServiceKindForm ServiceKind = "form"

// FormConfig is the config of ServiceKindForm.
type FormConfig struct {
	Fields    []Field        `json:"fields"`
	IntroText *LocalizedText `json:"intro_text,omitempty"`
}

// FormVersion is the immutable definition that a report's answers were written against.
type FormVersion struct {
	ServiceID string
	Version   int
	// Title is the service's current title.
	Title  LocalizedText
	Config FormConfig
}

type publicFormConfig struct {
	Fields    []PublicField `json:"fields"`
	IntroText *string       `json:"intro_text,omitempty"`
}

func (c *FormConfig) normalize() FieldErrors {
	c.Fields = NormalizeFields(c.Fields)
	errs := ValidateFields(c.Fields)
	c.IntroText = errs.normalizeOptionalText("intro_text", c.IntroText, maxParagraphLength)
	return errs
}

func (c *FormConfig) resolve(locale Locale) any {
	return publicFormConfig{Fields: ResolveFields(c.Fields, locale), IntroText: resolveOptionalText(c.IntroText, locale)}
}
