package domain

import (
	"fmt"
	"slices"
	"strings"
)

// ServiceKindLookup finds one row of an imported dataset by its whole key.
const ServiceKindLookup ServiceKind = "lookup"

// Codes of lookup definitions.
const (
	CodeLookupKeyFrozen  Code = "lookup_key_frozen" // Params: fields.
	CodeInvalidLookupKey Code = "invalid_lookup_key"
)

// ResultField is a dataset column that a lookup shows.
type ResultField struct {
	Name  string        `json:"name"`
	Label LocalizedText `json:"label"`
}

// LookupConfig is the config of ServiceKindLookup.
type LookupConfig struct {
	// Fields are all required, and together are the unique key of a row.
	Fields       []Field        `json:"fields"`
	ResultFields []ResultField  `json:"result_fields"`
	NotFoundText *LocalizedText `json:"not_found_text,omitempty"`
}

// LookupService is a Service of ServiceKindLookup, with its config decoded.
type LookupService struct {
	ID     string
	Title  LocalizedText
	Status ServiceStatus
	Config LookupConfig
}

type publicResultField struct {
	Name  string `json:"name"`
	Label string `json:"label"`
}

type publicLookupConfig struct {
	Fields       []PublicField       `json:"fields"`
	ResultFields []publicResultField `json:"result_fields"`
	NotFoundText *string             `json:"not_found_text,omitempty"`
}

func (c *LookupConfig) normalize() FieldErrors {
	c.Fields = NormalizeFields(c.Fields)
	failures := ValidateFields(c.Fields)
	if len(c.Fields) <= MaxFieldCount {
		c.normalizeKey(failures)
	}
	if len(c.ResultFields) == 0 {
		failures.Add("result_fields", CodeRequired, nil)
	}
	if failures.checkItemCount("result_fields", len(c.ResultFields), MaxFieldCount) {
		c.normalizeResultFields(failures)
	}
	c.NotFoundText = failures.normalizeOptionalText("not_found_text", c.NotFoundText, maxSentenceLength)
	return failures
}

func (c *LookupConfig) normalizeKey(failures FieldErrors) {
	for index, field := range c.Fields {
		c.Fields[index].Required = true
		if field.VisibleWhen != nil {
			failures.Add(fmt.Sprintf("fields.%d.visible_when", index), CodeNotAllowed, nil)
		}
		// A required switch has only one valid value, so it would let anyone read the row.
		if field.Type == FieldSwitch {
			failures.Add(fmt.Sprintf("fields.%d.type", index), CodeInvalidLookupKey, nil)
		}
	}
}

func (c *LookupConfig) normalizeResultFields(failures FieldErrors) {
	seenNames := map[string]bool{}
	for index := range c.ResultFields {
		field, path := &c.ResultFields[index], fmt.Sprintf("result_fields.%d", index)
		field.Name = NormalizeText(field.Name)
		if !IsValidFieldName(field.Name) {
			failures.Add(path+".name", CodeInvalidFieldName, nil)
		}
		if seenNames[field.Name] {
			failures.Add(path+".name", CodeAlreadyExists, nil)
		}
		seenNames[field.Name] = true
		failures.normalizeRequiredText(path+".label", &field.Label, maxFieldLabelLength)
	}
}

func (c *LookupConfig) resolve(locale Locale) any {
	public := publicLookupConfig{
		Fields:       ResolveFields(c.Fields, locale),
		ResultFields: make([]publicResultField, len(c.ResultFields)),
		NotFoundText: ResolveOptionalText(c.NotFoundText, locale),
	}
	for index, field := range c.ResultFields {
		public.ResultFields[index] = publicResultField{Name: field.Name, Label: field.Label.Resolve(locale)}
	}
	return public
}

// CheckKeyUnchanged fails unless the key fields have the names, types and order of those in
// frozen. Imported rows are stored under their normalized key, which depends on all three.
func (c *LookupConfig) CheckKeyUnchanged(frozen LookupConfig) error {
	if slices.EqualFunc(c.Fields, frozen.Fields, func(a, b Field) bool { return a.Name == b.Name && a.Type == b.Type }) {
		return nil
	}
	descriptions := make([]string, len(frozen.Fields))
	for index, field := range frozen.Fields {
		descriptions[index] = fmt.Sprintf("%s (%s)", field.Name, field.Type)
	}
	return NewFieldError("config.fields", CodeLookupKeyFrozen, Params{"fields": strings.Join(descriptions, ", ")})
}
