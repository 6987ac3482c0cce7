package csvimport

import (
	"errors"
	"io"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"pozornik/server/internal/domain"
)

const (
	documentHeader  = "doc_type,doc_number,invalid_since\n"
	documentRow     = "id_card,0012345,2026-03-12\n"
	violationHeader = "ref,plate,occurred_at,location_text,speed_kmh,limit_kmh"
)

var sampleDocument = domain.InvalidDocument{
	DocType: domain.DocumentIDCard, DocNumber: "0012345", InvalidSince: time.Date(2026, 3, 12, 0, 0, 0, 0, time.UTC),
}

func readRecords[Record any](request Request, schema Schema, parseRecord func(*table) (Record, error)) ([]Record, error) {
	source, err := openSource(request, schema, parseRecord)
	var records []Record
	for err == nil {
		var row domain.ImportRow[Record]
		if row, err = source.ReadRow(); err == nil {
			records = append(records, row.Record)
		}
	}
	if errors.Is(err, io.EOF) {
		return records, nil
	}
	return nil, err
}

func readDocuments(content string) ([]domain.InvalidDocument, error) {
	return readRecords(Request{File: strings.NewReader(content)}, invalidDocumentSchema, parseInvalidDocument)
}

func readViolations(request Request) ([]domain.Violation, error) {
	return readRecords(request, violationSchema, func(t *table) (domain.Violation, error) { return parseViolation(t, time.UTC), nil })
}

type problemSummary struct {
	line          int
	column, value string
	code          domain.Code
}

func summarizeProblems(t *testing.T, err error) []problemSummary {
	t.Helper()
	var importError *domain.ImportError
	require.ErrorAs(t, err, &importError)
	var summaries []problemSummary
	for _, problem := range importError.Problems {
		summaries = append(summaries, problemSummary{problem.Line, problem.Column, problem.Value, problem.Failure.Code})
	}
	return summaries
}

func TestTable_ReadsFilesAsSpreadsheetsSaveThem(t *testing.T) {
	utf16File, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(documentHeader + documentRow)
	require.NoError(t, err)
	for name, content := range map[string]string{
		"BOM, semicolons and CRLF": "\uFEFFdoc_type;doc_number;invalid_since\r\nid_card;0012345;12.03.2026.\r\n",
		"tabs and an empty cell":   "doc_type\tnote\tdoc_number\tinvalid_since\nid_card\t\t0012345\t12. 3. 2026",
		"CR only":                  strings.ReplaceAll(documentHeader+documentRow, "\n", "\r"),
		"UTF-16":                   utf16File,
		"title":                    "sep=,\n\"Извоз\" за март; 2026\n\n" + documentHeader + documentRow,
		"blank rows":               documentHeader + "\n,,\n" + documentRow + " , ,\n",
		"order, case and padding":  " Invalid Since , DOC_NUMBER ,Doc_Type\n 2026-03-12 , \"0012345\", ID_CARD \n",
		"extra columns":            "\"row\nnumber\",doc_type,doc_number,invalid_since,\n\"1,\n2\",id_card,0012345,2026-03-12,,\n",
		"text formula":             documentHeader + `id_card,"=""0012345""",2026-03-12`,
	} {
		t.Run(name, func(t *testing.T) {
			file := iotest.OneByteReader(strings.NewReader(content))

			actual, err := readRecords(Request{File: file}, invalidDocumentSchema, parseInvalidDocument)

			require.NoError(t, err)
			assert.Equal(t, []domain.InvalidDocument{sampleDocument}, actual)
		})
	}
}

func TestTable_NamesLineColumnAndValueOfProblem(t *testing.T) {
	for content, expected := range map[string]problemSummary{
		"Title\r\n\r\n" + documentHeader + "\r\nid_card,12345,03/04/2026": {5, "invalid_since", "03/04/2026", domain.CodeAmbiguousDate},
		documentHeader + `id_card,"1,23E+11",2026-03-12`:                  {2, "doc_number", "1,23E+11", domain.CodeFormattedAsNumber},
		documentHeader + "id_card,123456.0,2026-03-12":                    {2, "doc_number", "123456.0", domain.CodeFormattedAsNumber},
		documentHeader + "id_card,В12345,2026-03-12":                      {2, "doc_number", "В12345", domain.CodeLatinRequired},
		documentHeader + "id_card,1234,2026-03-12":                        {2, "doc_number", "1234", domain.CodeTooShort},
		documentHeader + "visa,12345,2026-03-12":                          {2, "doc_type", "visa", domain.CodeUnknownValue},
		documentHeader + "id_card,12345":                                  {2, "invalid_since", "", domain.CodeEmptyCell},
		documentHeader + "id_card,12345,2026-03-12,x":                     {2, "", "", domain.CodeTooManyCells},
		documentHeader + documentRow + "id_card,\"12345\n" + documentRow:  {3, "", "", domain.CodeInvalidQuotes},
		documentHeader + documentRow + "id_card,\xC812345,2026-03-12":     {3, "", "", domain.CodeInvalidEncoding},
		"PK\x03\x04\x14\x00":                                              {1, "", "", domain.CodeBinaryFile},
		"Title\ndoc_type;number;invalid_since\n":                          {2, "doc_number", "", domain.CodeMissingColumn},
		"doc_type,doc_number,invalid_since,Doc Number\n":                  {1, "doc_number", "", domain.CodeDuplicateColumn},
	} {
		t.Run(string(expected.code), func(t *testing.T) {
			_, err := readDocuments(content)

			assert.Equal(t, []problemSummary{expected}, summarizeProblems(t, err))
		})
	}
}

func TestTable_LocatesInvalidBytesFarBelowHeader(t *testing.T) {
	_, err := readDocuments(documentHeader + strings.Repeat(documentRow, 5000) + "\xFF")

	assert.Equal(t, []problemSummary{{line: 5002, code: domain.CodeInvalidEncoding}}, summarizeProblems(t, err))
}

func TestTable_StopsAtProblemLimit(t *testing.T) {
	_, err := readDocuments(documentHeader + strings.Repeat("x,x,x\n", 100))

	assert.Len(t, summarizeProblems(t, err), domain.MaxImportProblemCount)
}

func buildDocumentFileWithRowSize(byteCount int) string {
	padding := strings.Repeat(" ", byteCount-len(documentRow))
	return documentHeader + padding + documentRow + documentRow
}

func TestTable_AcceptsRowAtSizeLimit(t *testing.T) {
	actual, err := readDocuments(buildDocumentFileWithRowSize(maxRowBytes))

	require.NoError(t, err)
	assert.Len(t, actual, 2)
}

func TestTable_RefusesRowPastSizeLimit(t *testing.T) {
	_, err := readDocuments(buildDocumentFileWithRowSize(maxRowBytes + 1))

	assert.Equal(t, []problemSummary{{line: 2, code: domain.CodeRowTooLong}}, summarizeProblems(t, err))
}

func TestTable_DecodesNamedEncoding(t *testing.T) {
	file := strings.NewReader(violationHeader + "\nRK0001,A12,2026-03-12 10:00,Fo\xE8a,70,50")

	actual, err := readViolations(Request{File: file, Encoding: "windows-1250"})

	require.NoError(t, err)
	assert.Equal(t, "Foča", actual[0].LocationText)
}

func TestTable_RefusesUnknownEncoding(t *testing.T) {
	_, err := readViolations(Request{File: strings.NewReader(violationHeader), Encoding: "ansi"})

	assert.ErrorIs(t, err, domain.NewError(domain.CodeUnknownEncoding, nil))
}

func TestTable_DoesNotTreatReadFailureAsEndOfFile(t *testing.T) {
	rows := strings.NewReader(documentHeader + strings.Repeat(documentRow, 5000))
	file := io.MultiReader(rows, iotest.ErrReader(io.ErrUnexpectedEOF))

	_, err := readRecords(Request{File: file}, invalidDocumentSchema, parseInvalidDocument)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

func TestTable_ReportsProgress(t *testing.T) {
	var actual []int
	request := Request{
		File:           strings.NewReader(documentHeader + strings.Repeat(documentRow, progressIntervalRowCount)),
		ReportProgress: func(rowCount int) { actual = append(actual, rowCount) },
	}

	_, err := readRecords(request, invalidDocumentSchema, func(*table) (bool, error) { return true, nil })

	require.NoError(t, err)
	assert.Equal(t, []int{progressIntervalRowCount}, actual)
}
