package domain

import (
	"fmt"
	"time"
)

// Names of the built-in datasets. Every other dataset is named by a lookup service's id.
const (
	DatasetInvalidDocuments = "invalid-documents"
	DatasetViolations       = "violations"
)

// Limits of an import.
const (
	MaxCSVBytes           = 256 << 20
	MaxImportProblemCount = 50
	// MaxRemovalPercent guards a list against a truncated export.
	MaxRemovalPercent = 10
)

// Codes of a whole import.
const (
	CodeUnknownEncoding Code = "unknown_encoding"  // Params: name.
	CodeNoRows          Code = "no_rows"           // The file has no row below its header.
	CodeTooManyRemovals Code = "too_many_removals" // Params: list, removed_count, row_count, max_percent.
)

// Codes of an ImportProblem.
const (
	CodeInvalidEncoding       Code = "invalid_encoding"
	CodeBinaryFile            Code = "binary_file"
	CodeInvalidQuotes         Code = "invalid_quotes"
	CodeRowTooLong            Code = "row_too_long" // Params: max.
	CodeTooManyCells          Code = "too_many_cells"
	CodeMissingColumn         Code = "missing_column" // Params: columns.
	CodeDuplicateColumn       Code = "duplicate_column"
	CodeConflictingRows       Code = "conflicting_rows" // Params: first_line.
	CodeEmptyCell             Code = "empty_cell"
	CodeUnknownValue          Code = "unknown_value" // Params: values.
	CodeAmbiguousDate         Code = "ambiguous_date"
	CodeUnreadableDate        Code = "unreadable_date"
	CodeAmbiguousNumber       Code = "ambiguous_number"
	CodeTooManyDecimals       Code = "too_many_decimals" // Params: max.
	CodeFormattedAsNumber     Code = "formatted_as_number"
	CodePhotoDirectoryMissing Code = "photo_directory_missing"
	CodePhotoNotFound         Code = "photo_not_found"
	CodePhotoTooLarge         Code = "photo_too_large" // Params: max.
)

// DatasetList is the state of an imported list. The dataset of invalid
// documents has one list per document type, and any other has one of its own name.
type DatasetList struct {
	Dataset   string
	Name      string
	RowCount  int
	UpdatedAt time.Time
}

// ImportOptions selects what an import does with stored rows that the file lacks.
type ImportOptions struct {
	// Replace removes them, but only from the lists that the file holds.
	Replace bool
	// Force allows Replace to remove more than MaxRemovalPercent of a list.
	Force bool
}

// ImportRow is a valid row of a file.
type ImportRow[Record any] struct {
	Line int
	// KeyText names the row in the error about conflicting rows.
	KeyText string
	Record  Record
}

// ImportSource yields the rows of a file, then io.EOF.
type ImportSource[Record any] struct {
	ReadRow func() (ImportRow[Record], error)
	// KeyColumn names the column, or the columns, of ImportRow.KeyText.
	KeyColumn string
	// HasColumn reports whether the file has an optional column.
	HasColumn func(name string) bool
}

// ImportResult counts the effects of an import. RowCount counts distinct rows.
type ImportResult struct {
	RowCount       int `json:"row_count"`
	AddedCount     int `json:"added_count"`
	UpdatedCount   int `json:"updated_count"`
	UnchangedCount int `json:"unchanged_count"`
	RemovedCount   int `json:"removed_count"`
}

// ImportProblem locates one failure in a file. Column and Value are empty when
// the failure is of the whole line.
type ImportProblem struct {
	Line    int
	Column  string
	Value   string
	Failure *Error
}

// ImportError holds the first problems of a file: at least one, and at most MaxImportProblemCount.
type ImportError struct {
	Problems []ImportProblem
}

// Error leaves out the cell values, which are personal data and must not reach a log.
func (e *ImportError) Error() string {
	first := e.Problems[0]
	return fmt.Sprintf("invalid CSV file: %d problems, first on line %d in column %q: %s",
		len(e.Problems), first.Line, first.Column, first.Failure.Code)
}
