// Package csvimport loads CSV files, as spreadsheets save them, into the
// datasets that the checks and the lookup services answer from.
package csvimport

import (
	"context"
	"io"
	"log/slog"
	"os"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/postgres"
)

// Importer writes datasets and violation photos.
type Importer struct {
	Store  *postgres.Store
	Files  *filestore.Store
	Logger *slog.Logger
	// TimeZone applies to the times that a file gives without an offset.
	TimeZone *time.Location
}

// Request describes one import. Only Dataset and File are mandatory.
type Request struct {
	Dataset string
	File    io.Reader
	// Encoding is a WHATWG label such as windows-1250. A byte order mark overrides it.
	Encoding string
	Options  domain.ImportOptions
	// PhotoDirectory holds the files that the photo column names.
	PhotoDirectory *os.Root
	// ReportProgress receives the number of rows read, at intervals.
	ReportProgress func(rowCount int)
	// AuditEvent is recorded in the import's transaction.
	AuditEvent *domain.AuditEvent
}

// Import applies the whole file or nothing. It returns a *domain.ImportError
// for an invalid file, and domain.ErrNotFound for an unknown dataset.
func (i Importer) Import(ctx context.Context, request Request) (domain.ImportResult, error) {
	switch request.Dataset {
	case domain.DatasetInvalidDocuments:
		return i.importInvalidDocuments(ctx, request)
	case domain.DatasetViolations:
		return i.importViolations(ctx, request)
	default:
		return i.importLookupRows(ctx, request)
	}
}

func (i Importer) runImport(
	ctx context.Context, request Request, merge func(tx *postgres.Store) (domain.ImportResult, error),
) (result domain.ImportResult, err error) {
	err = i.Store.InDatasetTransaction(ctx, request.Dataset, func(tx *postgres.Store) error {
		if result, err = merge(tx); err != nil || request.AuditEvent == nil {
			return err
		}
		return tx.RecordAuditEvent(ctx, *request.AuditEvent)
	})
	return result, err
}
