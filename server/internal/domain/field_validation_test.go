package domain

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

var sampleFieldLabel = LocalizedText{Sr: "Ознака"}

func buildTextFields(count int) []Field {
	fields := make([]Field, count)
	for index := range fields {
		fields[index] = Field{Name: "field_" + strconv.Itoa(index), Type: FieldText, Label: sampleFieldLabel}
	}
	return fields
}

func buildSelectField(optionCount int) Field {
	field := Field{Name: "choice", Type: FieldSelect, Label: sampleFieldLabel}
	for index := range optionCount {
		field.Options = append(field.Options, FieldOption{Value: strconv.Itoa(index), Label: sampleFieldLabel})
	}
	return field
}

func TestValidateFields_AcceptsDefinitionAtLimits(t *testing.T) {
	assert.Empty(t, ValidateFields(append(buildTextFields(MaxFieldCount-1), buildSelectField(maxOptionCount))))
}

func TestValidateFields_RefusesFieldCountOutsideLimits(t *testing.T) {
	for count, expected := range map[int]Code{0: CodeRequired, MaxFieldCount + 1: CodeTooMany} {
		assert.Equal(t, map[string]Code{"fields": expected}, extractFailureCodes(ValidateFields(buildTextFields(count))))
	}
}

func TestValidateFields_NamesInvalidProperty(t *testing.T) {
	for name, testCase := range map[string]struct {
		modify func(field *Field)
		path   string
		code   Code
	}{
		"malformed name":     {func(f *Field) { f.Name = "Doc Number" }, "name", CodeInvalidFieldName},
		"duplicate name":     {func(f *Field) { f.Name = "field_0" }, "name", CodeAlreadyExists},
		"reserved name":      {func(f *Field) { f.Name = "constructor" }, "name", CodeAlreadyExists},
		"unknown type":       {func(f *Field) { f.Type = "photo" }, "type", CodeInvalidOption},
		"empty label":        {func(f *Field) { f.Label.Sr = "" }, "label.sr", CodeRequired},
		"long hint":          {func(f *Field) { f.Hint = &LocalizedText{Sr: strings.Repeat("а", maxFieldHintLength+1)} }, "hint.sr", CodeTooLong},
		"inverted lengths":   {func(f *Field) { f.MinLength, f.MaxLength = 5, 4 }, "min_length", CodeOutOfRange},
		"large max_length":   {func(f *Field) { f.MaxLength = maxAnswerLength + 1 }, "max_length", CodeOutOfRange},
		"malformed pattern":  {func(f *Field) { f.Pattern = "(" }, "pattern", CodeInvalidPattern},
		"pattern on a date":  {func(f *Field) { f.Type, f.Pattern = FieldDate, "a" }, "pattern", CodeNotAllowed},
		"options on text":    {func(f *Field) { f.Options = buildSelectField(1).Options }, "options", CodeNotAllowed},
		"no options":         {func(f *Field) { f.Type = FieldSelect }, "options", CodeRequired},
		"too many options":   {func(f *Field) { f.Type, f.Options = FieldSelect, buildSelectField(maxOptionCount+1).Options }, "options", CodeTooMany},
		"duplicate option":   {func(f *Field) { f.Type, f.Options = FieldSelect, []FieldOption{{"a", f.Label}, {"a", f.Label}} }, "options.1.value", CodeAlreadyExists},
		"condition on self":  {func(f *Field) { f.VisibleWhen = &FieldCondition{f.Name, true} }, "visible_when.field", CodeInvalidConditionField},
		"condition on text":  {func(f *Field) { f.VisibleWhen = &FieldCondition{"field_0", "a"} }, "visible_when.field", CodeInvalidConditionField},
		"unknown option":     {func(f *Field) { f.VisibleWhen = &FieldCondition{"choice", "9"} }, "visible_when.equals", CodeInvalidOption},
		"array in condition": {func(f *Field) { f.VisibleWhen = &FieldCondition{"choice", []any{"0"}} }, "visible_when.equals", CodeInvalidOption},
	} {
		t.Run(name, func(t *testing.T) {
			fields := append([]Field{buildSelectField(2)}, buildTextFields(2)...)
			testCase.modify(&fields[2])

			actual := extractFailureCodes(ValidateFields(fields))

			assert.Equal(t, map[string]Code{"fields.2." + testCase.path: testCase.code}, actual)
		})
	}
}

func TestNormalizeFields_DropsBlankHint(t *testing.T) {
	assert.Nil(t, NormalizeFields([]Field{{Hint: &LocalizedText{Sr: " "}}})[0].Hint)
}

func TestResolveFields_ConvertsLabelsButNotValues(t *testing.T) {
	field := Field{Label: sampleFieldLabel, Hint: &sampleFieldLabel, Options: []FieldOption{{Value: "да", Label: sampleFieldLabel}}}

	actual := ResolveFields([]Field{field}, Locale{Script: ScriptLatin})

	assert.Equal(t, []PublicField{{Label: "Oznaka", Hint: "Oznaka", Options: []PublicFieldOption{{Value: "да", Label: "Oznaka"}}}}, actual)
}

func TestNormalizeFields_DropsBlankCondition(t *testing.T) {
	assert.Nil(t, NormalizeFields([]Field{{VisibleWhen: &FieldCondition{}}})[0].VisibleWhen)
}
