package domain

import (
	"fmt"
	"slices"
)

var selectRules = fieldTypeRules{
	parse:      newStringParser(parseSelectAnswer),
	hasOptions: true,
	canEqual:   func(field Field, value any) bool { return findOptionIndex(field, value) >= 0 },
	format:     formatSelectAnswer,
}

func parseSelectAnswer(field Field, text string) (string, Code) {
	if findOptionIndex(field, text) < 0 {
		return "", CodeInvalidOption
	}
	return text, ""
}

func formatSelectAnswer(field Field, answer any, locale Locale) string {
	index := findOptionIndex(field, answer)
	if index < 0 {
		return fmt.Sprint(answer)
	}
	return field.Options[index].Label.Resolve(locale)
}

func findOptionIndex(field Field, value any) int {
	return slices.IndexFunc(field.Options, func(option FieldOption) bool { return option.Value == value })
}
