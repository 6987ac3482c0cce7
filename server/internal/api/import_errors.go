package api

import (
	"errors"
	"fmt"
	"strings"

	"pozornik/server/internal/domain"
)

const codeInvalidCSV domain.Code = "invalid_csv"

var (
	lineLabel   = domain.LocalizedText{Sr: "ред", En: "line"}
	columnLabel = domain.LocalizedText{Sr: "колона", En: "column"}
	valueLabel  = domain.LocalizedText{Sr: "вриједност", En: "value"}
)

type importErrorResponse struct {
	errorResponse
	Errors []importProblemResponse `json:"errors"`
}

type importProblemResponse struct {
	Line    int    `json:"line"`
	Column  string `json:"column"`
	Value   string `json:"value"`
	Message string `json:"message"`
}

// DescribeImportError returns the English text of a failed import, one line per
// problem, so that the import command and the back office give the same remedies.
func DescribeImportError(err error) string {
	locale := domain.Locale{Language: domain.LanguageEnglish}
	if failure, isKnown := errors.AsType[*domain.Error](err); isKnown {
		return localize(failure, locale)
	}
	importError, isInvalidFile := errors.AsType[*domain.ImportError](err)
	if !isInvalidFile {
		return err.Error()
	}
	lines := []string{"the file is not valid, so nothing changed"}
	for _, problem := range importError.Problems {
		lines = append(lines, describeImportProblem(problem, locale))
	}
	return strings.Join(lines, "\n")
}

func newImportErrorResponse(importError *domain.ImportError, locale domain.Locale) importErrorResponse {
	failure := domain.NewError(codeInvalidCSV, domain.Params{"problem": describeImportProblem(importError.Problems[0], locale)})
	response := importErrorResponse{errorResponse: newErrorResponse(failure, locale)}
	for _, problem := range importError.Problems {
		response.Errors = append(response.Errors, importProblemResponse{
			Line: problem.Line, Column: problem.Column, Value: problem.Value, Message: localize(problem.Failure, locale),
		})
	}
	return response
}

func describeImportProblem(problem domain.ImportProblem, locale domain.Locale) string {
	position := fmt.Sprintf("%s %d", lineLabel.Resolve(locale), problem.Line)
	if problem.Column != "" {
		position += fmt.Sprintf(", %s %s", columnLabel.Resolve(locale), problem.Column)
	}
	if problem.Value != "" {
		position += fmt.Sprintf(", %s %q", valueLabel.Resolve(locale), problem.Value)
	}
	return position + ": " + localize(problem.Failure, locale)
}
