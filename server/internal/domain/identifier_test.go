package domain

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"pozornik/server/internal/testvectors"
)

func TestNormalizeIdentifier_MatchesVectors(t *testing.T) {
	for _, vector := range testvectors.Load[struct{ Input, Normalized, Error string }](t, "identifiers.json") {
		actual, isLatin := NormalizeIdentifier(vector.Input)

		assert.Equal(t, vector.Normalized, actual, "input %q", vector.Input)
		assert.Equal(t, vector.Error == "", isLatin, "input %q", vector.Input)
	}
}

func TestNormalizeIdentifier_IgnoresSeparatorsCaseAndHomoglyphs(t *testing.T) {
	homoglyphReplacer := strings.NewReplacer("A", "а", "E", "Е", "J", "ј", "K", "К", "M", "м", "O", "О", "T", "т")
	spellings := rapid.SampledFrom([]func(string) string{strings.Clone, strings.ToLower, homoglyphReplacer.Replace})
	separators := rapid.SampledFrom([]string{"", " ", "-", "–", ".", "/", "\u00a0", "\u200b"})
	testvectors.CheckProperty(t, func(t *rapid.T) {
		expected := rapid.StringMatching(`[A-Z0-9ČĆĐŠŽ]{1,20}`).Draw(t, "identifier")
		var typed strings.Builder
		for _, character := range expected {
			typed.WriteString(spellings.Draw(t, "spelling")(string(character)) + separators.Draw(t, "separator"))
		}

		actual, _ := NormalizeIdentifier(typed.String())

		assert.Equal(t, expected, actual)
	})
}

func TestIdentifierAnswer_IsIdempotent(t *testing.T) {
	testvectors.CheckProperty(t, func(t *rapid.T) {
		expected, _ := parseIdentifierAnswer(Field{}, rapid.StringMatching(`[\p{Latin}0-9аејк ./-]{0,20}`).Draw(t, "text"))

		actual, _ := parseIdentifierAnswer(Field{}, expected)

		assert.Equal(t, expected, actual)
	})
}
