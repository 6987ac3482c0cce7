package domain

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// NormalizeText trims text and composes it to NFC. It also drops NUL, which
// PostgreSQL cannot store in text or jsonb.
func NormalizeText(text string) string {
	return norm.NFC.String(strings.TrimFunc(strings.ReplaceAll(text, "\x00", ""), isWhiteSpace))
}

// CountCharacters returns the number of code points in the normalized text,
// which is the unit of every length limit.
func CountCharacters(text string) int {
	return utf8.RuneCountInString(NormalizeText(text))
}

// isWhiteSpace is JavaScript's definition, so that the app and the server trim
// alike. It differs from unicode.IsSpace in U+0085 and U+FEFF.
func isWhiteSpace(character rune) bool {
	return character == '\uFEFF' || (character != '\u0085' && unicode.IsSpace(character))
}

// normalizeOptionalString returns nil for blank text.
func normalizeOptionalString(text *string) *string {
	if text == nil || NormalizeText(*text) == "" {
		return nil
	}
	return new(NormalizeText(*text))
}
