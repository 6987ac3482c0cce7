package postgres

import (
	"cmp"
	"regexp"
	"strings"

	"pozornik/server/internal/domain"
)

// referenceQueryPattern matches the folded words of a reference that lacks at most three digits,
// or only its letter.
var referenceQueryPattern = regexp.MustCompile(`^(?:r ?([0-9]{4}) ?([0-9]{3,6})|(2[0-9]{3}) ([0-9]{6}))$`)

// buildReportSearchTerms returns the folded words of the report and its reference's digits.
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
	return splitSearchTerms(strings.Join(texts, " "))
}

// buildReportSearchCondition returns a condition on the named argument "search", and that argument.
func buildReportSearchCondition(terms []string) (condition, argument string) {
	if match := referenceQueryPattern.FindStringSubmatch(strings.Join(terms, " ")); match != nil {
		return `reference LIKE @search`, "R-" + cmp.Or(match[1], match[3]) + "-" + cmp.Or(match[2], match[4]) + "%"
	}
	return `search_terms @@ @search::tsquery`, buildPrefixQuery(terms)
}
