package csvimport

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"pozornik/server/internal/domain"
)

const maxQuotedValueLength = 100

var (
	// exponentPattern matches a long number whose last digits a spreadsheet dropped.
	exponentPattern = regexp.MustCompile(`^\d(?:[.,]\d+)?[Ee]\+\d+$`)
	// zeroFractionPattern matches a number such as 123456.0, which would gain a
	// digit when identifier normalization removes the point.
	zeroFractionPattern = regexp.MustCompile(`^\d+[.,]00?$`)
)

// cellParser converts the normalized, non-empty text of a cell.
type cellParser[Value any] func(text string) (Value, *domain.Error)

// getText returns the normalized text of column in the current row, or "" when the row has no such cell.
func (t *table) getText(column string) string {
	index := t.indexByColumn[column]
	if index < 0 || index >= len(t.cells) {
		return ""
	}
	text := domain.NormalizeText(t.cells[index])
	// Exports write ="0012" to keep Excel from dropping the zeros.
	if inner, isFormula := strings.CutPrefix(text, `="`); isFormula && strings.HasSuffix(inner, `"`) {
		return domain.NormalizeText(strings.TrimSuffix(inner, `"`))
	}
	return text
}

func (t *table) addProblem(column string, failure *domain.Error) {
	value := []rune(t.getText(column))
	if len(value) > maxQuotedValueLength {
		value = append(value[:maxQuotedValueLength], '…')
	}
	t.problems = append(t.problems, domain.ImportProblem{Line: t.line, Column: column, Value: string(value), Failure: failure})
}

// readRequired records a problem and returns the zero value for an empty or invalid cell.
func readRequired[Value any](t *table, column string, parse cellParser[Value]) Value {
	value, failure := parseCell(t.getText(column), parse)
	if failure != nil {
		t.addProblem(column, failure)
	}
	return value
}

// readOptional returns nil for an empty cell.
func readOptional[Value any](t *table, column string, parse cellParser[Value]) *Value {
	if t.getText(column) == "" {
		return nil
	}
	return new(readRequired(t, column, parse))
}

func parseCell[Value any](text string, parse cellParser[Value]) (value Value, failure *domain.Error) {
	switch {
	case text == "":
		return value, domain.NewError(domain.CodeEmptyCell, nil)
	case strings.ContainsRune(text, utf8.RuneError):
		return value, domain.NewError(domain.CodeInvalidEncoding, nil)
	case strings.Contains(text, "+") && exponentPattern.MatchString(text):
		return value, domain.NewError(domain.CodeFormattedAsNumber, nil)
	default:
		return parse(text)
	}
}

func newTextParser(maxLength int) cellParser[string] {
	return func(text string) (string, *domain.Error) {
		if utf8.RuneCountInString(text) > maxLength {
			return "", domain.NewError(domain.CodeTooLong, domain.Params{"max": maxLength})
		}
		return text, nil
	}
}

// newAnswerParser normalizes a cell exactly as validator normalizes a citizen's input.
func newAnswerParser(validator domain.AnswerValidator) cellParser[string] {
	return func(text string) (string, *domain.Error) {
		answer, failure := validator.Validate(text)
		normalized, _ := answer.(string)
		return normalized, failure
	}
}

func newIdentifierParser(validator domain.AnswerValidator) cellParser[string] {
	return chainParsers(refuseZeroFraction, newAnswerParser(validator))
}

func refuseZeroFraction(text string) (string, *domain.Error) {
	if strings.ContainsAny(text, ".,") && zeroFractionPattern.MatchString(text) {
		return "", domain.NewError(domain.CodeFormattedAsNumber, nil)
	}
	return text, nil
}

func chainParsers[Value any](first cellParser[string], second cellParser[Value]) cellParser[Value] {
	return func(text string) (value Value, failure *domain.Error) {
		if text, failure = first(text); failure != nil {
			return value, failure
		}
		return second(text)
	}
}
