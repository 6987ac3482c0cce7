// Package translit derives Serbian Latin from Serbian Cyrillic. The reverse
// direction is ambiguous (nj is њ or нј) and is not offered.
package translit

import (
	"regexp"
	"strings"
	"unicode"
)

var latinByCyrillic = map[rune]string{
	'а': "a", 'б': "b", 'в': "v", 'г': "g", 'д': "d", 'ђ': "đ", 'е': "e", 'ж': "ž", 'з': "z", 'и': "i",
	'ј': "j", 'к': "k", 'л': "l", 'љ': "lj", 'м': "m", 'н': "n", 'њ': "nj", 'о': "o", 'п': "p", 'р': "r",
	'с': "s", 'т': "t", 'ћ': "ć", 'у': "u", 'ф': "f", 'х': "h", 'ц': "c", 'ч': "č", 'џ': "dž", 'ш': "š",
	'А': "A", 'Б': "B", 'В': "V", 'Г': "G", 'Д': "D", 'Ђ': "Đ", 'Е': "E", 'Ж': "Ž", 'З': "Z", 'И': "I",
	'Ј': "J", 'К': "K", 'Л': "L", 'Љ': "Lj", 'М': "M", 'Н': "N", 'Њ': "Nj", 'О': "O", 'П': "P", 'Р': "R",
	'С': "S", 'Т': "T", 'Ћ': "Ć", 'У': "U", 'Ф': "F", 'Х': "H", 'Ц': "C", 'Ч': "Č", 'Џ': "Dž", 'Ш': "Š",
}

// addressPattern matches a URL or an email address. Either may hold Cyrillic,
// as in a .срб domain, and would lead elsewhere once transliterated.
var addressPattern = regexp.MustCompile(
	`(?i)(?:https?://|www\.)[^\s\p{Z}<>"]+|[\p{L}\d._%+-]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+`)

// ToLatin transliterates the Serbian Cyrillic letters of text. URLs, email
// addresses and all other characters stay unchanged.
func ToLatin(text string) string {
	var output strings.Builder
	output.Grow(len(text))
	offset := 0
	for _, address := range addressPattern.FindAllStringIndex(text, -1) {
		output.WriteString(convertLetters(text[offset:address[0]]))
		output.WriteString(text[address[0]:address[1]])
		offset = address[1]
	}
	output.WriteString(convertLetters(text[offset:]))
	return output.String()
}

func convertLetters(text string) string {
	var output strings.Builder
	output.Grow(len(text))
	characters := []rune(text)
	for index, character := range characters {
		latin, isSerbian := latinByCyrillic[character]
		switch {
		case !isSerbian:
			output.WriteRune(character)
		case unicode.IsUpper(character) && isInUpperCaseWord(characters, index):
			output.WriteString(strings.ToUpper(latin))
		default:
			output.WriteString(latin)
		}
	}
	return output.String()
}

// isInUpperCaseWord selects LJ over Lj. The next letter decides, or the
// previous one at the end of a word.
func isInUpperCaseWord(characters []rune, index int) bool {
	if next := index + 1; next < len(characters) && unicode.IsLetter(characters[next]) {
		return unicode.IsUpper(characters[next])
	}
	return index > 0 && unicode.IsUpper(characters[index-1])
}
