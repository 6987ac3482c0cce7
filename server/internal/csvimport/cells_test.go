package csvimport

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

func TestParseTimestamp_AppliesLocationUnlessOffsetIsGiven(t *testing.T) {
	location, err := time.LoadLocation("Europe/Sarajevo")
	require.NoError(t, err)
	for text, expected := range map[string]string{
		"2026-03-12 14:30":          "2026-03-12T13:30:00Z",
		"2026-07-12T14:30:05":       "2026-07-12T12:30:05Z",
		"12.03.2026. 14:30:05":      "2026-03-12T13:30:05Z",
		"12. 3. 2026 9:05":          "2026-03-12T08:05:00Z",
		"2026/3/12 2:30\u202fpm":    "2026-03-12T13:30:00Z",
		"12.03.2026.":               "2026-03-11T23:00:00Z",
		"2026-03-12T14:30:05.250Z":  "2026-03-12T14:30:05Z",
		"2026-03-12T14:30:05-05:00": "2026-03-12T19:30:05Z",
		"2026-03-12 14:30:05+01":    "2026-03-12T13:30:05Z",
		"2026-03-12 14:30:05 +0100": "2026-03-12T13:30:05Z",
	} {
		actual, failure := parseTimestamp(text, location)

		assert.Nil(t, failure, text)
		assert.Equal(t, expected, actual.UTC().Format(time.RFC3339), text)
	}
}

func TestParseDate_KeepsCalendarDateAsWritten(t *testing.T) {
	actual, _ := parseDate("2026-03-01T00:30:00+01:00")

	assert.Equal(t, time.Date(2026, 3, 1, 0, 0, 0, 0, time.UTC), actual)
}

func TestParseDate_RefusesAmbiguousOrImpossibleDate(t *testing.T) {
	for text, expected := range map[string]domain.Code{
		"03/04/2026": domain.CodeAmbiguousDate, "3-4-26": domain.CodeAmbiguousDate, "31.02.2026": domain.CodeUnreadableDate,
		"12.03.26": domain.CodeUnreadableDate, "46093": domain.CodeUnreadableDate, "0026-03-12": domain.CodeUnreadableDate,
		"2026-03-12 25:00": domain.CodeUnreadableDate,
	} {
		_, failure := parseDate(text)

		assert.Equal(t, domain.NewError(expected, nil), failure, text)
	}
}

func TestParseFineAmount_ReadsEitherDecimalSeparator(t *testing.T) {
	for text, expected := range map[string]float64{
		"100": 100, "100,50": 100.5, "100.50": 100.5, "1.234,50": 1234.5, "1,234.50": 1234.5, "1\u00a0234": 1234, "0,500": 0.5,
	} {
		actual, failure := parseFineAmount(text)

		assert.Nil(t, failure, text)
		assert.InDelta(t, expected, actual, 0, text)
	}
}

func TestParseFineAmount_RefusesToGuessOrRound(t *testing.T) {
	for text, expected := range map[string]domain.Code{
		"1.234": domain.CodeAmbiguousNumber, "1,234": domain.CodeAmbiguousNumber, "0,125": domain.CodeTooManyDecimals,
		"-5": domain.CodeOutOfRange, "1,2,3": domain.CodeInvalidNumber, "NaN": domain.CodeInvalidNumber,
	} {
		_, failure := parseFineAmount(text)

		assert.ErrorIs(t, failure, domain.NewError(expected, nil), text)
	}
}

func TestOptionParser_AcceptsValueOrLabelInEitherScript(t *testing.T) {
	parse := newOptionParser([]domain.FieldOption{{Value: "passport", Label: domain.LocalizedText{Sr: "Пасош"}}})
	for _, text := range []string{"passport", "PASSPORT", "пасош", "Pasoš"} {
		actual, _ := parse(text)

		assert.Equal(t, "passport", actual, text)
	}
}

func TestOptionParser_RefusesLabelOfTwoOptions(t *testing.T) {
	label := domain.LocalizedText{Sr: "Центар"}

	_, failure := newOptionParser([]domain.FieldOption{{Value: "a", Label: label}, {Value: "b", Label: label}})("Центар")

	assert.ErrorIs(t, failure, domain.NewError(domain.CodeUnknownValue, nil))
}
