package domain

// Field is the staff definition of one input of a form or lookup service.
type Field struct {
	Name        string          `json:"name"`
	Type        FieldType       `json:"type"`
	Label       LocalizedText   `json:"label"`
	Hint        *LocalizedText  `json:"hint,omitempty"`
	Required    bool            `json:"required,omitempty"`
	MinLength   int             `json:"min_length,omitempty"`
	MaxLength   int             `json:"max_length,omitempty"`
	Pattern     string          `json:"pattern,omitempty"`
	Options     []FieldOption   `json:"options,omitempty"`
	VisibleWhen *FieldCondition `json:"visible_when,omitempty"`
}

// FieldOption is one choice of a select field.
type FieldOption struct {
	Value string        `json:"value"`
	Label LocalizedText `json:"label"`
}

// FieldCondition shows a field only while the earlier select or switch named
// Field has the value Equals, which is a string or a bool.
type FieldCondition struct {
	Field  string `json:"field"`
	Equals any    `json:"equals"`
}

// PublicField is a Field with its text resolved for one locale.
type PublicField struct {
	Name        string              `json:"name"`
	Type        FieldType           `json:"type"`
	Label       string              `json:"label"`
	Hint        string              `json:"hint,omitempty"`
	Required    bool                `json:"required"`
	MinLength   int                 `json:"min_length,omitempty"`
	MaxLength   int                 `json:"max_length,omitempty"`
	Pattern     string              `json:"pattern,omitempty"`
	Options     []PublicFieldOption `json:"options,omitempty"`
	VisibleWhen *FieldCondition     `json:"visible_when,omitempty"`
}

// PublicFieldOption is a FieldOption with its label resolved for one locale.
type PublicFieldOption struct {
	Value string `json:"value"`
	Label string `json:"label"`
}

// ResolveFields returns the fields as the app receives them.
func ResolveFields(fields []Field, locale Locale) []PublicField {
	publicFields := make([]PublicField, len(fields))
	for index, field := range fields {
		publicFields[index] = field.resolve(locale)
	}
	return publicFields
}

// NormalizeFields returns a copy of fields with normalized text and without blank hints and conditions.
func NormalizeFields(fields []Field) []Field {
	normalized := make([]Field, len(fields))
	for index, field := range fields {
		normalized[index] = field.normalize()
	}
	return normalized
}

func (f Field) resolve(locale Locale) PublicField {
	public := PublicField{
		Name: f.Name, Type: f.Type, Label: f.Label.Resolve(locale), Required: f.Required,
		MinLength: f.MinLength, MaxLength: f.MaxLength, Pattern: f.Pattern, VisibleWhen: f.VisibleWhen,
	}
	if f.Hint != nil {
		public.Hint = f.Hint.Resolve(locale)
	}
	for _, option := range f.Options {
		public.Options = append(public.Options, PublicFieldOption{Value: option.Value, Label: option.Label.Resolve(locale)})
	}
	return public
}

func (f Field) normalize() Field {
	normalized := f
	normalized.Label = f.Label.Normalize()
	normalized.Hint = nil
	if f.Hint != nil && f.Hint.Normalize() != (LocalizedText{}) {
		normalized.Hint = new(f.Hint.Normalize())
	}
	if f.VisibleWhen != nil && f.VisibleWhen.Field == "" {
		normalized.VisibleWhen = nil
	}
	normalized.Options = nil
	for _, option := range f.Options {
		normalized.Options = append(normalized.Options, FieldOption{Value: NormalizeText(option.Value), Label: option.Label.Normalize()})
	}
	return normalized
}

func (f Field) getMaxLength() int {
	if f.MaxLength > 0 {
		return f.MaxLength
	}
	return fieldTypes[f.Type].defaultMaxLength
}
