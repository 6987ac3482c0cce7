package domain

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const minusSign = '\u2212'

// latinByHomoglyph holds the Cyrillic letters that both look and sound like a
// Latin one. The rest are ambiguous: В may have been typed for B or for V.
var latinByHomoglyph = map[rune]rune{'А': 'A', 'Е': 'E', 'Ј': 'J', 'К': 'K', 'М': 'M', 'О': 'O', 'Т': 'T'}

// NormalizeIdentifier returns the comparable form of a violation number, plate
// or document number: upper case, without separators, with Cyrillic homoglyphs
// mapped to Latin. isLatin is false when text holds any other Cyrillic letter.
func NormalizeIdentifier(text string) (identifier string, isLatin bool) {
	var output strings.Builder
	output.Grow(len(text))
	for _, character := range norm.NFC.String(text) {
		if isIdentifierSeparator(character) {
			continue
		}
		character = unicode.ToUpper(character)
		if unicode.Is(unicode.Cyrillic, character) {
			if character, isLatin = latinByHomoglyph[character]; !isLatin {
				return "", false
			}
		}
		output.WriteRune(character)
	}
	return output.String(), true
}

func isIdentifierSeparator(character rune) bool {
	return character == '.' || character == '/' || character == minusSign ||
		isWhiteSpace(character) || unicode.In(character, unicode.Cf, unicode.Pd)
}

func isLatinAlphanumeric(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return !isASCIIDigit(character) && !unicode.Is(unicode.Latin, character)
	})
}
