package domain

import (
	"regexp"
	"strings"
	"unicode/utf8"
)

const (
	minPhoneDigitCount = 6
	maxPhoneDigitCount = 17
	maxPhoneLength     = 40
	maxEmailLength     = 254
)

var (
	phonePattern = regexp.MustCompile(`^\+?[0-9 /.()-]+$`)
	emailPattern = regexp.MustCompile(`^[^@<>(),;:"]+@[^@<>(),;:".]+(\.[^@<>(),;:".]+)+$`)
)

// IsValidPhone reports whether normalized text is a phone number of any
// country, with the punctuation that people write in one.
func IsValidPhone(text string) bool {
	digitCount := len(extractDigits(text))
	return len(text) <= maxPhoneLength && phonePattern.MatchString(text) &&
		digitCount >= minPhoneDigitCount && digitCount <= maxPhoneDigitCount
}

// IsValidEmail reports whether normalized text is one bare email address.
func IsValidEmail(text string) bool {
	return utf8.RuneCountInString(text) <= maxEmailLength &&
		!strings.ContainsFunc(text, isWhiteSpace) && emailPattern.MatchString(text)
}

func isASCIIDigit(character rune) bool {
	return character >= '0' && character <= '9'
}
