package domain

import "strings"

var phoneRules = fieldTypeRules{parse: newFormatParser(IsValidPhone, CodeInvalidPhone), foldKey: extractDigits}

func extractDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if !isASCIIDigit(character) {
			return -1
		}
		return character
	}, text)
}
