package postgres

import (
	"fmt"
	"regexp"
	"strings"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/translit"
)

// maxReportTermLength keeps a term within the size limit of a tsvector lexeme.
const maxReportTermLength = 64

// referenceQueryPattern matches the folded words of a reference that lacks at most three digits.
var referenceQueryPattern = regexp.MustCompile(`^r ?([0-9]{4}) ?([0-9]{3,6})$`)

// buildReportSearchTerms returns the folded words of the report and its reference's digits.
// PostgreSQL's text parser is not used, so that both sides of a search are folded by the same code.
func buildReportSearchTerms(report domain.ReportSubmission, reference string) []string {
	texts := []string{report.Text, reference[strings.LastIndex(reference, "-")+1:]}
	if report.PlaceText != nil {
		texts = append(texts, *report.PlaceText)
	}
	for _, answer := range report.Answers {
		if text, ok := answer.(string); ok {
			texts = append(texts, text)
		}
	}
	return splitReportTerms(strings.Join(texts, " "))
}

func splitReportTerms(text string) []string {
	terms := translit.SplitSearchWords(text)
	for index, term := range terms {
		if len(term) > maxReportTermLength {
			terms[index] = fmt.Sprintf("%.*s", maxReportTermLength, term)
		}
	}
	return terms
}

// buildReportSearchCondition returns a condition on the named argument "search", and that
// argument. Terms hold only letters and digits, so they need no escaping in a tsquery.
func buildReportSearchCondition(terms []string) (condition, argument string) {
	if match := referenceQueryPattern.FindStringSubmatch(strings.Join(terms, " ")); match != nil {
		return `reference LIKE @search`, "R-" + match[1] + "-" + match[2] + "%"
	}
	return `search_terms @@ @search::tsquery`, strings.Join(terms, ":* & ") + ":*"
}
