package csvimport

import (
	"context"
	"slices"
	"strings"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
	"pozornik/server/internal/translit"
)

const maxResultValueLength = 4000

var parseResultValue = newTextParser(maxResultValueLength)

func (i Importer) importLookupRows(ctx context.Context, request Request) (domain.ImportResult, error) {
	service, err := i.Store.GetLookupService(ctx, request.Dataset)
	if err != nil {
		return domain.ImportResult{}, err
	}
	source, err := openSource(request, newLookupSchema(service), newLookupRowParser(service.Config))
	if err != nil {
		return domain.ImportResult{}, err
	}
	return i.runImport(ctx, request, func(tx *postgres.Store) (domain.ImportResult, error) {
		return tx.ImportLookupRows(ctx, service, source, request.Options)
	})
}

func newLookupSchema(service domain.LookupService) Schema {
	schema := Schema{Dataset: service.ID, Title: service.Title}
	for _, field := range service.Config.Fields {
		schema.keyColumns = append(schema.keyColumns, field.Name)
	}
	schema.Columns = slices.Clone(schema.keyColumns)
	for _, field := range service.Config.ResultFields {
		if !slices.Contains(schema.Columns, field.Name) {
			schema.Columns = append(schema.Columns, field.Name)
		}
	}
	return schema
}

func newLookupRowParser(config domain.LookupConfig) func(*table) (domain.LookupRow, error) {
	keyParsers := make([]cellParser[string], len(config.Fields))
	for index, field := range config.Fields {
		keyParsers[index] = newKeyParser(field)
	}
	return func(t *table) (domain.LookupRow, error) {
		answers := domain.Answers{}
		for index, field := range config.Fields {
			answers[field.Name] = readRequired(t, field.Name, keyParsers[index])
		}
		resultValues := map[string]string{}
		for _, field := range config.ResultFields {
			if value := readOptional(t, field.Name, parseResultValue); value != nil {
				resultValues[field.Name] = *value
			}
		}
		return domain.LookupRow{KeyHash: domain.HashLookupKey(config.Fields, answers), ResultValues: resultValues}, nil
	}
}

// newKeyParser converts a cell to what the app would send for field, then
// validates it as an answer. A row that no citizen could look up is an error.
func newKeyParser(field domain.Field) cellParser[string] {
	validator := domain.NewAnswerValidator(field)
	switch field.Type {
	case domain.FieldIdentifier:
		return newIdentifierParser(validator)
	case domain.FieldNumber:
		return chainParsers(normalizeDecimal, newAnswerParser(validator))
	case domain.FieldDate:
		return parseDateKey
	case domain.FieldSelect:
		return newOptionParser(field.Options)
	default:
		return newAnswerParser(validator)
	}
}

func parseDateKey(text string) (string, *domain.Error) {
	date, failure := parseDate(text)
	return date.Format(time.DateOnly), failure
}

// newOptionParser accepts an option's exact value. It also accepts a value or
// label in any letter case and script, when only one option is spelled so.
func newOptionParser(options []domain.FieldOption) cellParser[string] {
	foldSpelling := func(text string) string { return strings.ToLower(translit.ToLatin(text)) }
	var values []string
	valuesBySpelling := map[string][]string{}
	for _, option := range options {
		values = append(values, option.Value)
		for _, text := range []string{option.Value, option.Label.Sr, option.Label.En} {
			spelling := foldSpelling(text)
			valuesBySpelling[spelling] = slices.Compact(append(valuesBySpelling[spelling], option.Value))
		}
	}
	return func(text string) (string, *domain.Error) {
		if slices.Contains(values, text) {
			return text, nil
		}
		if matches := valuesBySpelling[foldSpelling(text)]; len(matches) == 1 {
			return matches[0], nil
		}
		return "", newUnknownValueError(values)
	}
}
