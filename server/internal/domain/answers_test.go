package domain

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/testvectors"
)

type answersVector struct {
	Name       string
	Fields     []PublicField
	Answers    Answers
	Errors     map[string]Code
	Normalized Answers
}

func (v answersVector) buildFields() []Field {
	var fields []Field
	for _, public := range v.Fields {
		field := Field{
			Name: public.Name, Type: public.Type, Label: LocalizedText{Sr: public.Label}, Required: public.Required,
			MinLength: public.MinLength, MaxLength: public.MaxLength, Pattern: public.Pattern, VisibleWhen: public.VisibleWhen,
		}
		for _, option := range public.Options {
			field.Options = append(field.Options, FieldOption{Value: option.Value, Label: LocalizedText{Sr: option.Label}})
		}
		fields = append(fields, field)
	}
	return fields
}

func extractFailureCodes(failures FieldErrors) map[string]Code {
	codes := map[string]Code{}
	for path, failure := range failures {
		codes[path] = failure.Code
	}
	return codes
}

func TestValidateAnswers_MatchesVectors(t *testing.T) {
	for _, vector := range testvectors.Load[answersVector](t, "answers.json") {
		t.Run(vector.Name, func(t *testing.T) {
			normalized, failures := ValidateAnswers(vector.buildFields(), vector.Answers)

			assert.Equal(t, vector.Errors, extractFailureCodes(failures))
			assert.True(t, len(failures) > 0 || assert.Equal(t, vector.Normalized, normalized))
		})
	}
}

func TestValidateFields_AcceptsEveryVectorDefinition(t *testing.T) {
	for _, vector := range testvectors.Load[answersVector](t, "answers.json") {
		assert.Empty(t, ValidateFields(vector.buildFields()), vector.Name)
	}
}

func TestFormatAnswers_LocalizesAllButCitizenText(t *testing.T) {
	fields := []Field{
		{Name: "document", Type: FieldSelect, Label: LocalizedText{Sr: "Исправа"}, Options: []FieldOption{{Value: "passport", Label: LocalizedText{Sr: "Пасош"}}}},
		{Name: "lost_on", Type: FieldDate, Label: LocalizedText{Sr: "Датум"}},
		{Name: "stolen", Type: FieldSwitch, Label: LocalizedText{Sr: "Крађа"}},
		{Name: "city", Type: FieldText, Label: LocalizedText{Sr: "Град"}},
		{Name: "note", Type: FieldText, Label: LocalizedText{Sr: "Напомена"}},
	}
	answers := Answers{"document": "passport", "lost_on": "2026-03-12", "stolen": false, "city": "Фоча"}

	actual := FormatAnswers(fields, answers, Locale{Script: ScriptLatin})

	assert.Equal(t, []LabeledValue{{"Isprava", "Pasoš"}, {"Datum", "12.03.2026."}, {"Krađa", "Ne"}, {"Grad", "Фоча"}}, actual)
}
