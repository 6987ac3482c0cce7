package domain

import (
	"strings"

	"pozornik/server/internal/translit"
)

var (
	textRules      = fieldTypeRules{parse: parseTextAnswer, defaultMaxLength: 200, foldKey: foldTextKey}
	multilineRules = fieldTypeRules{parse: parseTextAnswer, defaultMaxLength: maxAnswerLength, foldKey: foldTextKey}
)

var parseTextAnswer = newStringParser(func(_ Field, text string) (string, Code) { return text, "" })

// foldTextKey ignores script, letter case and spacing, since a citizen cannot
// know how the dataset writes a name. Diacritics still tell names apart.
func foldTextKey(answer string) string {
	return strings.Join(strings.Fields(strings.ToLower(translit.ToLatin(answer))), " ")
}
