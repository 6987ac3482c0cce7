package csvimport

import (
	"regexp"
	"strconv"
	"strings"

	"pozornik/server/internal/domain"
)

var (
	// ambiguousNumberPattern matches 1.234, which is 1234 in Serbian and just over 1 in English.
	ambiguousNumberPattern = regexp.MustCompile(`^-?[1-9]\d{0,2}[.,]\d{3}$`)
	decimalCommaPattern    = regexp.MustCompile(`^-?(?:\d+|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,\d+)?$`)
	decimalPointPattern    = regexp.MustCompile(`^-?(?:\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.\d+)?$`)

	decimalCommaReplacer = strings.NewReplacer(".", "", " ", "", ",", ".")
	decimalPointReplacer = strings.NewReplacer(",", "", " ", "")
)

// normalizeDecimal returns a number with a decimal point and no digit grouping.
func normalizeDecimal(text string) (string, *domain.Error) {
	// Most cells are plain integers, which need none of the patterns.
	if strings.Trim(text, "0123456789") == "" {
		return text, nil
	}
	switch text = strings.Join(strings.Fields(text), " "); {
	case ambiguousNumberPattern.MatchString(text):
		return "", domain.NewError(domain.CodeAmbiguousNumber, nil)
	case decimalCommaPattern.MatchString(text):
		return decimalCommaReplacer.Replace(text), nil
	case decimalPointPattern.MatchString(text):
		return decimalPointReplacer.Replace(text), nil
	default:
		return "", domain.NewError(domain.CodeInvalidNumber, nil)
	}
}

// newDecimalParser accepts 0 to maxValue. It refuses what it would have to round.
func newDecimalParser(maxValue, maxDecimalCount int) cellParser[float64] {
	return chainParsers(normalizeDecimal, func(text string) (float64, *domain.Error) {
		if _, fraction, _ := strings.Cut(text, "."); len(strings.TrimRight(fraction, "0")) > maxDecimalCount {
			return 0, domain.NewError(domain.CodeTooManyDecimals, domain.Params{"max": maxDecimalCount})
		}
		value, err := strconv.ParseFloat(text, 64)
		if err != nil || value < 0 || value > float64(maxValue) {
			return 0, domain.NewError(domain.CodeOutOfRange, domain.Params{"min": 0, "max": maxValue})
		}
		return value, nil
	})
}

func newIntegerParser(maxValue int) cellParser[int] {
	parseDecimal := newDecimalParser(maxValue, 0)
	return func(text string) (int, *domain.Error) {
		value, failure := parseDecimal(text)
		return int(value), failure
	}
}
