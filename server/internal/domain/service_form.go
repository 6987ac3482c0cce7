package domain

// ServiceKindForm collects answers and sends them as a report.
const ServiceKindForm ServiceKind = "form"

// FormConfig is the config of ServiceKindForm.
type FormConfig struct {
	Fields    []Field        `json:"fields"`
	IntroText *LocalizedText `json:"intro_text,omitempty"`
}

type publicFormConfig struct {
	Fields    []PublicField `json:"fields"`
	IntroText *string       `json:"intro_text,omitempty"`
}

func (c *FormConfig) normalize() FieldErrors {
	c.Fields = NormalizeFields(c.Fields)
	failures := ValidateFields(c.Fields)
	c.IntroText = failures.normalizeOptionalText("intro_text", c.IntroText, maxParagraphLength)
	return failures
}

func (c *FormConfig) resolve(locale Locale) any {
	return publicFormConfig{Fields: ResolveFields(c.Fields, locale), IntroText: ResolveOptionalText(c.IntroText, locale)}
}
