package translit

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// FoldForSearch reduces text to lower-case Latin without diacritics, so that
// грађани, građani, gradjani and gradani all give the same string.
func FoldForSearch(text string) string {
	decomposed := norm.NFD.String(strings.ToLower(convertLetters(text)))
	withoutDiacritics := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsMark(character):
			return -1
		case character == 'đ':
			return 'd'
		default:
			return character
		}
	}, decomposed)
	return strings.ReplaceAll(withoutDiacritics, "dj", "d")
}

// SplitSearchWords returns the runs of letters and digits in the folded text.
func SplitSearchWords(text string) []string {
	return strings.FieldsFunc(FoldForSearch(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsNumber(character)
	})
}
