package domain

// FieldType selects the input that the app shows and the rules of its answer.
type FieldType string

// The field types.
const (
	FieldText       FieldType = "text"
	FieldMultiline  FieldType = "multiline"
	FieldIdentifier FieldType = "identifier"
	FieldNumber     FieldType = "number"
	FieldDate       FieldType = "date"
	FieldSelect     FieldType = "select"
	FieldSwitch     FieldType = "switch"
	FieldPhone      FieldType = "phone"
	FieldEmail      FieldType = "email"
)

// fieldTypes has one entry per type, each defined in a field_type_*.go file.
var fieldTypes = map[FieldType]fieldTypeRules{
	FieldText:       textRules,
	FieldMultiline:  multilineRules,
	FieldIdentifier: identifierRules,
	FieldNumber:     numberRules,
	FieldDate:       dateRules,
	FieldSelect:     selectRules,
	FieldSwitch:     switchRules,
	FieldPhone:      phoneRules,
	FieldEmail:      emailRules,
}

// fieldTypeRules is all that differs between field types. Only parse is mandatory.
type fieldTypeRules struct {
	parse answerParser
	// defaultMaxLength is 0 for a type without min_length, max_length and pattern.
	defaultMaxLength int
	hasOptions       bool
	// canEqual reports whether visible_when may compare the field with value.
	canEqual func(field Field, value any) bool
	// format returns the display text of a normalized answer.
	format func(field Field, answer any, locale Locale) string
	// foldKey maps the spellings of one value to the same part of a lookup key.
	foldKey func(answer string) string
}

// answerParser returns the normalized form of a decoded JSON value, nil for an
// unanswered field, or the code of the failure.
type answerParser func(field Field, value any) (answer any, failure Code)

// newStringParser returns the parser of a type whose answer is a JSON string.
// parseText receives only normalized, non-empty text.
func newStringParser(parseText func(field Field, text string) (string, Code)) answerParser {
	return func(field Field, value any) (any, Code) {
		text, isString := value.(string)
		if value != nil && !isString {
			return nil, CodeInvalidType
		}
		if text = NormalizeText(text); text == "" {
			return nil, ""
		}
		answer, failure := parseText(field, text)
		if failure != "" || answer == "" {
			return nil, failure
		}
		return answer, ""
	}
}

// newFormatParser returns the parser of a type whose answer is kept as typed.
func newFormatParser(isValid func(text string) bool, failure Code) answerParser {
	return newStringParser(func(_ Field, text string) (string, Code) {
		if !isValid(text) {
			return "", failure
		}
		return text, ""
	})
}
