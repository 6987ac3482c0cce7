package postgres

import (
	"strings"

	"pozornik/server/internal/translit"
)

// maxSearchTermLength keeps a term within the size limit of a tsvector lexeme.
const maxSearchTermLength = 64

// splitSearchTerms returns the folded words of stored text or of a query. PostgreSQL's text
// parser is not used, so that both sides of a search are folded by the same code.
func splitSearchTerms(text string) []string {
	terms := translit.SplitSearchWords(text)
	for index, term := range terms {
		if characters := []rune(term); len(characters) > maxSearchTermLength {
			terms[index] = string(characters[:maxSearchTermLength])
		}
	}
	return terms
}

// buildPrefixQuery returns a tsquery in which each term must begin a lexeme. Terms hold only
// letters and digits, so they need no escaping.
func buildPrefixQuery(terms []string) string {
	return strings.Join(terms, ":* & ") + ":*"
}
