package csvimport

import (
	"fmt"
	"io"
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/pgtest"
)

type testImporter struct {
	Importer
	t *testing.T
}

func newTestImporter(t *testing.T) testImporter {
	t.Helper()
	t.Parallel()
	files, err := filestore.Open(t.TempDir())
	require.NoError(t, err)
	return testImporter{Importer{Store: pgtest.OpenStore(t), Files: files, Logger: slog.Default(), TimeZone: time.UTC}, t}
}

func buildDocumentRows(docType domain.DocumentType, rowCount int) string {
	var rows strings.Builder
	for index := range rowCount {
		fmt.Fprintf(&rows, "%s,%07d,2026-03-12\n", docType, index)
	}
	return rows.String()
}

func (i testImporter) importDocuments(rows string, options domain.ImportOptions) (domain.ImportResult, error) {
	file := strings.NewReader(documentHeader + rows)
	return i.Import(i.t.Context(), Request{Dataset: domain.DatasetInvalidDocuments, File: file, Options: options})
}

func (i testImporter) seedDocuments(rows string) {
	i.t.Helper()
	_, err := i.importDocuments(rows, domain.ImportOptions{})
	require.NoError(i.t, err)
}

func (i testImporter) countRowsByList() map[string]int {
	i.t.Helper()
	lists, err := i.Store.ListDatasetLists(i.t.Context())
	require.NoError(i.t, err)
	rowCounts := map[string]int{}
	for _, list := range lists {
		rowCounts[list.Name] = list.RowCount
	}
	return rowCounts
}

func (i testImporter) getInvalidSince(docNumber string) *time.Time {
	i.t.Helper()
	status, err := i.Store.GetDocumentStatus(i.t.Context(), domain.DocumentQuery{DocType: domain.DocumentIDCard, DocNumber: docNumber})
	require.NoError(i.t, err)
	return status.InvalidSince
}

func TestImport_IsIdempotent(t *testing.T) {
	importer := newTestImporter(t)
	importer.seedDocuments(buildDocumentRows(domain.DocumentIDCard, 100))

	result, err := importer.importDocuments(buildDocumentRows(domain.DocumentIDCard, 100), domain.ImportOptions{})

	require.NoError(t, err)
	assert.Equal(t, domain.ImportResult{RowCount: 100, UnchangedCount: 100}, result)
	assert.Equal(t, map[string]int{"id_card": 100}, importer.countRowsByList())
}

func TestImport_AddsAndUpdatesWithoutRemoving(t *testing.T) {
	importer := newTestImporter(t)
	importer.seedDocuments(buildDocumentRows(domain.DocumentIDCard, 2))

	result, err := importer.importDocuments("id_card,0000000,2026-04-01\nid_card,NEW001,2026-04-01", domain.ImportOptions{})

	require.NoError(t, err)
	assert.Equal(t, domain.ImportResult{RowCount: 2, AddedCount: 1, UpdatedCount: 1}, result)
	assert.Equal(t, time.April, importer.getInvalidSince("0000000").Month())
	assert.NotNil(t, importer.getInvalidSince("0000001"))
}

func TestImport_CountsIdenticalRowsOnce(t *testing.T) {
	result, err := newTestImporter(t).importDocuments("id_card,AB1234,2026-03-12\nID_CARD,ab-1234,12.03.2026.", domain.ImportOptions{})

	require.NoError(t, err)
	assert.Equal(t, domain.ImportResult{RowCount: 1, AddedCount: 1}, result)
}

func TestImport_RefusesOneKeyWithDifferentValues(t *testing.T) {
	_, err := newTestImporter(t).importDocuments("id_card,AB1234,2026-03-12\nid_card,ab-1234,2026-03-13", domain.ImportOptions{})

	assert.Equal(t, []problemSummary{{3, "doc_number", "ab-1234", domain.CodeConflictingRows}}, summarizeProblems(t, err))
}

func TestImport_ChangesNothingWhenLastRowIsInvalid(t *testing.T) {
	importer := newTestImporter(t)
	importer.seedDocuments(documentRow)

	_, err := importer.importDocuments(buildDocumentRows(domain.DocumentIDCard, 5000)+"id_card,AB1234,x", domain.ImportOptions{})

	require.Error(t, err)
	assert.Nil(t, importer.getInvalidSince("0000000"))
}

func TestImport_DoesNotMarkListImportedForFileWithoutRows(t *testing.T) {
	importer := newTestImporter(t)
	for _, content := range []string{"", "\uFEFF\r\n", violationHeader, violationHeader + "\n,,,,,\n"} {
		_, err := importer.Import(t.Context(), Request{Dataset: domain.DatasetViolations, File: strings.NewReader(content)})

		require.ErrorIs(t, err, domain.NewError(domain.CodeNoRows, nil))
	}
	assert.Empty(t, importer.countRowsByList())
}

func TestReplace_RemovesUpToLimitFromListsInFileOnly(t *testing.T) {
	importer := newTestImporter(t)
	importer.seedDocuments(buildDocumentRows(domain.DocumentIDCard, 100) + buildDocumentRows(domain.DocumentPassport, 5))

	result, err := importer.importDocuments(buildDocumentRows(domain.DocumentIDCard, 90), domain.ImportOptions{Replace: true})

	require.NoError(t, err)
	assert.Equal(t, 10, result.RemovedCount)
	assert.Equal(t, map[string]int{"id_card": 90, "passport": 5}, importer.countRowsByList())
}

func TestReplace_RefusesRemovalPastLimitOfOneList(t *testing.T) {
	importer := newTestImporter(t)
	passports := buildDocumentRows(domain.DocumentPassport, 1000)
	importer.seedDocuments(passports + buildDocumentRows(domain.DocumentIDCard, 100))

	_, err := importer.importDocuments(passports+buildDocumentRows(domain.DocumentIDCard, 89), domain.ImportOptions{Replace: true})

	require.ErrorIs(t, err, domain.NewError(domain.CodeTooManyRemovals, nil))
	assert.NotNil(t, importer.getInvalidSince("0000099"))
}

func TestReplace_RemovesPastLimitWithForce(t *testing.T) {
	importer := newTestImporter(t)
	importer.seedDocuments(buildDocumentRows(domain.DocumentIDCard, 100))

	result, err := importer.importDocuments(documentRow, domain.ImportOptions{Replace: true, Force: true})

	require.NoError(t, err)
	assert.Equal(t, domain.ImportResult{RowCount: 1, AddedCount: 1, RemovedCount: 100}, result)
}

func TestImport_SerializesConcurrentImports(t *testing.T) {
	importer := newTestImporter(t)
	var group errgroup.Group
	addedCounts := make([]int, 3)
	for index := range addedCounts {
		group.Go(func() error {
			result, err := importer.importDocuments(buildDocumentRows(domain.DocumentIDCard, 2000), domain.ImportOptions{})
			addedCounts[index] = result.AddedCount
			return err
		})
	}

	require.NoError(t, group.Wait())
	assert.ElementsMatch(t, []int{2000, 0, 0}, addedCounts)
}

func TestImport_LeavesChecksAnsweringFromPreviousRows(t *testing.T) {
	importer := newTestImporter(t)
	importer.seedDocuments(documentRow)
	reader, writer := io.Pipe()
	var group errgroup.Group
	group.Go(func() error {
		_, err := importer.Import(t.Context(), Request{Dataset: domain.DatasetInvalidDocuments, File: reader})
		return err
	})
	// The write returns once the import has consumed far more than the header, so inside its transaction.
	_, err := io.WriteString(writer, documentHeader+buildDocumentRows(domain.DocumentIDCard, 10_000))
	require.NoError(t, err)

	previousRow, pendingRow := importer.getInvalidSince(sampleDocument.DocNumber), importer.getInvalidSince("0000000")

	require.NoError(t, writer.Close())
	require.NoError(t, group.Wait())
	assert.NotNil(t, previousRow)
	assert.Nil(t, pendingRow)
}
