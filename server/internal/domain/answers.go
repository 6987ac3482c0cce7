package domain

import (
	"fmt"
	"regexp"
	"unicode/utf8"
)

// Answers maps a field name to its decoded JSON value. Once normalized, the
// value is a bool for a switch and a string for every other type.
type Answers map[string]any

// LabeledValue is one line of a lookup result or of a submitted form.
type LabeledValue struct {
	Label string `json:"label"`
	Value string `json:"value"`
}

// ValidateAnswers returns the normalized answers of the visible fields, and the
// failures by field name. Answers to hidden and unknown fields are dropped.
func ValidateAnswers(fields []Field, answers Answers) (Answers, FieldErrors) {
	normalized, failures := Answers{}, FieldErrors{}
	for _, field := range fields {
		// A hidden controlling field is absent from normalized, which hides its dependents.
		if condition := field.VisibleWhen; condition != nil && normalized[condition.Field] != condition.Equals {
			continue
		}
		answer, failure := NewAnswerValidator(field).Validate(answers[field.Name])
		if failure != nil {
			failures[field.Name] = failure
		} else if answer != nil {
			normalized[field.Name] = answer
		}
	}
	return normalized, failures
}

// NormalizeAnswers is ValidateAnswers for a request whose property "answers" holds them.
func NormalizeAnswers(fields []Field, answers Answers) (Answers, error) {
	normalized, answerFailures := ValidateAnswers(fields, answers)
	failures := FieldErrors{}
	failures.Merge("answers", answerFailures)
	return normalized, failures.Err()
}

// FormatAnswers returns the label and display text of each normalized answer,
// in field order. What the citizen typed is not transliterated.
func FormatAnswers(fields []Field, answers Answers, locale Locale) []LabeledValue {
	values := []LabeledValue{}
	for _, field := range fields {
		answer, isAnswered := answers[field.Name]
		if !isAnswered {
			continue
		}
		text := fmt.Sprint(answer)
		if format := fieldTypes[field.Type].format; format != nil {
			text = format(field, answer, locale)
		}
		values = append(values, LabeledValue{Label: field.Label.Resolve(locale), Value: text})
	}
	return values
}

// AnswerValidator validates the values of one field. It compiles the field's
// pattern once, so that an import can apply it to every row.
type AnswerValidator struct {
	field   Field
	pattern *regexp.Regexp
}

// NewAnswerValidator returns the validator of a field that ValidateFields accepted.
func NewAnswerValidator(field Field) AnswerValidator {
	validator := AnswerValidator{field: field}
	if field.Pattern != "" {
		validator.pattern = compilePattern(field.Pattern)
	}
	return validator
}

// Validate returns the normalized form of value, which is nil for an unanswered optional field.
func (v AnswerValidator) Validate(value any) (any, *Error) {
	rules, isKnownType := fieldTypes[v.field.Type]
	if !isKnownType {
		return nil, NewError(CodeInvalidType, nil)
	}
	answer, code := rules.parse(v.field, value)
	if code != "" {
		return nil, NewError(code, nil)
	}
	if answer == nil && v.field.Required {
		return nil, NewError(CodeRequired, nil)
	}
	if text, isText := answer.(string); isText && rules.defaultMaxLength > 0 {
		if failure := v.checkConstraints(text); failure != nil {
			return nil, failure
		}
	}
	return answer, nil
}

func (v AnswerValidator) checkConstraints(text string) *Error {
	switch length := utf8.RuneCountInString(text); {
	case length < v.field.MinLength:
		return NewError(CodeTooShort, Params{"min": v.field.MinLength})
	case length > v.field.getMaxLength():
		return NewError(CodeTooLong, Params{"max": v.field.getMaxLength()})
	case v.field.Pattern != "" && (v.pattern == nil || !v.pattern.MatchString(text)):
		return NewError(CodeInvalidFormat, nil)
	default:
		return nil
	}
}
