package csvimport

import (
	"bytes"
	"encoding/csv"
	"io"
	"slices"
	"strings"

	"pozornik/server/internal/domain"
)

// The header is searched for in this much of a file, below any title.
const (
	headerSearchBytes     = 64 << 10
	headerSearchLineCount = 50
)

var delimiters = []rune{',', ';', '\t'}

type header struct {
	line       int
	byteOffset int
	delimiter  rune
	names      []string
	// missingColumns are the required columns that names lacks.
	missingColumns []string
}

// findHeader returns the first line of prefix that names every required column
// under one of the delimiters. Its error is about the line that came closest.
func findHeader(prefix []byte, schema Schema) (header, error) {
	closest := header{line: 1, missingColumns: schema.Columns}
	line, byteOffset := 1, 0
	for text := range bytes.Lines(prefix) {
		for _, delimiter := range delimiters {
			candidate := parseHeader(prefix[byteOffset:], delimiter, schema)
			candidate.line, candidate.byteOffset = line, byteOffset
			if len(candidate.missingColumns) < len(closest.missingColumns) {
				closest = candidate
			}
		}
		if len(closest.missingColumns) == 0 || line == headerSearchLineCount {
			break
		}
		line, byteOffset = line+1, byteOffset+len(text)
	}
	return closest, closest.validate(schema)
}

func parseHeader(text []byte, delimiter rune, schema Schema) header {
	// A line that is not valid CSV, such as a title with quotes, is simply not the header.
	cells, _ := newCSVReader(bytes.NewReader(text), delimiter).Read()
	candidate := header{delimiter: delimiter}
	for _, cell := range cells {
		candidate.names = append(candidate.names, normalizeName(cell))
	}
	for _, column := range schema.Columns {
		if candidate.findColumnIndex(column) < 0 {
			candidate.missingColumns = append(candidate.missingColumns, column)
		}
	}
	return candidate
}

func (h header) findColumnIndex(column string) int {
	return slices.Index(h.names, column)
}

func (h header) validate(schema Schema) error {
	var problems []domain.ImportProblem
	for _, column := range h.missingColumns {
		failure := domain.NewError(domain.CodeMissingColumn, domain.Params{"columns": strings.Join(schema.Columns, ", ")})
		problems = append(problems, domain.ImportProblem{Line: h.line, Column: column, Failure: failure})
	}
	for _, column := range schema.listAllColumns() {
		if index := h.findColumnIndex(column); index >= 0 && slices.Contains(h.names[index+1:], column) {
			problems = append(problems, domain.ImportProblem{Line: h.line, Column: column, Failure: domain.NewError(domain.CodeDuplicateColumn, nil)})
		}
	}
	return newImportError(problems)
}

// normalizeName maps " Doc Number " and "DOC-NUMBER" to doc_number.
func normalizeName(text string) string {
	words := strings.Fields(strings.ReplaceAll(strings.ToLower(domain.NormalizeText(text)), "-", " "))
	return strings.Join(words, "_")
}

func newCSVReader(source io.Reader, delimiter rune) *csv.Reader {
	reader := csv.NewReader(source)
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With a tab as the delimiter, trimming would swallow empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// newImportError returns nil when there are no problems.
func newImportError(problems []domain.ImportProblem) error {
	if len(problems) == 0 {
		return nil
	}
	return &domain.ImportError{Problems: problems[:min(len(problems), domain.MaxImportProblemCount)]}
}
