package domain

import (
	"cmp"
	"regexp"
	"strconv"
	"strings"
)

// CodeInvalidNumber marks text that is not a decimal number.
const CodeInvalidNumber Code = "invalid_number"

var (
	numberRules   = fieldTypeRules{parse: parseNumberAnswer, defaultMaxLength: 200}
	numberPattern = regexp.MustCompile(`^(-?)(\d{1,15})(?:[.,](\d{1,6}))?$`)
)

func parseNumberAnswer(field Field, value any) (any, Code) {
	if number, isNumber := value.(float64); isNumber {
		value = strconv.FormatFloat(number, 'f', -1, 64)
	}
	return newStringParser(normalizeNumber)(field, value)
}

// normalizeNumber works on the digits, because 21 of them do not fit a float64.
func normalizeNumber(_ Field, text string) (string, Code) {
	parts := numberPattern.FindStringSubmatch(text)
	if parts == nil {
		return "", CodeInvalidNumber
	}
	sign, integer, fraction := parts[1], strings.TrimLeft(parts[2], "0"), strings.TrimRight(parts[3], "0")
	if integer == "" && fraction == "" {
		return "0", ""
	}
	return strings.TrimSuffix(sign+cmp.Or(integer, "0")+"."+fraction, "."), ""
}
