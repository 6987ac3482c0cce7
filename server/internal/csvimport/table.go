package csvimport

import (
	"bufio"
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"pozornik/server/internal/domain"
)

const (
	maxRowBytes              = 1 << 20
	progressIntervalRowCount = 100_000
)

// table streams the rows below a file's header, and collects their problems.
type table struct {
	text           *textReader
	reader         *csv.Reader
	header         header
	schema         Schema
	indexByColumn  map[string]int
	reportProgress func(rowCount int)

	line     int
	cells    []string
	rowCount int
	problems []domain.ImportProblem
}

// openSource reads the header of request.File. parseRecord converts the current
// row of the table; its error is for failures other than an invalid cell.
func openSource[Record any](
	request Request, schema Schema, parseRecord func(*table) (Record, error),
) (domain.ImportSource[Record], error) {
	t, err := openTable(request, schema)
	if err != nil {
		return domain.ImportSource[Record]{}, err
	}
	return domain.ImportSource[Record]{
		KeyColumn: strings.Join(schema.keyColumns, ", "),
		HasColumn: func(column string) bool { return t.header.findColumnIndex(column) >= 0 },
		ReadRow:   func() (domain.ImportRow[Record], error) { return readValidRow(t, parseRecord) },
	}, nil
}

func openTable(request Request, schema Schema) (*table, error) {
	text, err := newTextReader(request.File, request.Encoding)
	if err != nil {
		return nil, err
	}
	buffered := bufio.NewReaderSize(text, headerSearchBytes)
	prefix, err := buffered.Peek(headerSearchBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, fmt.Errorf("read CSV header: %w", err)
	}
	if len(bytes.TrimSpace(prefix)) == 0 {
		return nil, domain.NewError(domain.CodeNoRows, nil)
	}
	header, err := findHeader(prefix, schema)
	if err != nil {
		return nil, err
	}
	if _, err := buffered.Discard(header.byteOffset); err != nil {
		return nil, fmt.Errorf("skip the lines above the CSV header: %w", err)
	}
	t := &table{
		text: text, reader: newCSVReader(buffered, header.delimiter), header: header, schema: schema,
		indexByColumn: map[string]int{}, reportProgress: request.ReportProgress,
	}
	for _, column := range schema.listAllColumns() {
		t.indexByColumn[column] = header.findColumnIndex(column)
	}
	return t, t.readCells()
}

// readValidRow yields no row after the first problem. It reads on, so that one
// attempt reports up to domain.MaxImportProblemCount of them.
func readValidRow[Record any](t *table, parseRecord func(*table) (Record, error)) (domain.ImportRow[Record], error) {
	for len(t.problems) < domain.MaxImportProblemCount {
		if err := t.readRow(); err != nil {
			return domain.ImportRow[Record]{}, t.mapReadError(err)
		}
		if len(t.cells) > len(t.header.names) && hasText(t.cells[len(t.header.names):]) {
			t.problems = append(t.problems, domain.ImportProblem{Line: t.line, Failure: domain.NewError(domain.CodeTooManyCells, nil)})
			continue
		}
		record, err := parseRecord(t)
		if err != nil || len(t.problems) == 0 {
			return domain.ImportRow[Record]{Line: t.line, KeyText: t.getKeyText(), Record: record}, err
		}
	}
	return domain.ImportRow[Record]{}, newImportError(t.problems)
}

// mapReadError returns what the reader's err means for the import: io.EOF only for a valid file with rows.
func (t *table) mapReadError(err error) error {
	if lineError, isLineError := errors.AsType[*domain.ImportError](err); isLineError {
		return newImportError(append(t.problems, lineError.Problems...))
	}
	switch {
	case !errors.Is(err, io.EOF):
		return fmt.Errorf("read CSV after line %d: %w", t.line, err)
	case len(t.problems) > 0:
		return newImportError(t.problems)
	case t.rowCount == 0:
		return domain.NewError(domain.CodeNoRows, nil)
	default:
		return io.EOF
	}
}

// readRow advances to the next row that is not blank.
func (t *table) readRow() error {
	for {
		if err := t.readCells(); err != nil {
			return err
		}
		if hasText(t.cells) {
			break
		}
	}
	t.rowCount++
	if t.reportProgress != nil && t.rowCount%progressIntervalRowCount == 0 {
		t.reportProgress(t.rowCount)
	}
	return nil
}

func (t *table) readCells() (err error) {
	titleLineCount := t.header.line - 1
	t.text.byteLimit = int64(t.header.byteOffset) + t.reader.InputOffset() + maxRowBytes
	t.cells, err = t.reader.Read()
	if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
		return newLineError(titleLineCount+parseError.StartLine, domain.CodeInvalidQuotes, nil)
	}
	if errors.Is(err, errRowTooLong) {
		return newLineError(t.line+1, domain.CodeRowTooLong, domain.Params{"max": maxRowBytes >> 20})
	}
	if err != nil {
		return err
	}
	line, _ := t.reader.FieldPos(0)
	t.line = titleLineCount + line
	return nil
}

func (t *table) getKeyText() string {
	parts := make([]string, len(t.schema.keyColumns))
	for index, column := range t.schema.keyColumns {
		parts[index] = t.getText(column)
	}
	return strings.Join(parts, ", ")
}

func hasText(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}
