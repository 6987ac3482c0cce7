package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// InDatasetTransaction runs write in a transaction that holds the lock of dataset.
// The lock serializes the dataset's writers across processes, and blocks no reader.
func (s *Store) InDatasetTransaction(ctx context.Context, dataset string, write func(tx *Store) error) error {
	return s.InTransaction(ctx, func(tx *Store) error {
		if _, err := tx.db.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('dataset:' || $1, 0))`, dataset); err != nil {
			return fmt.Errorf("lock dataset %q: %w", dataset, err)
		}
		return write(tx)
	})
}

// ListDatasetLists returns every list that has been imported.
func (s *Store) ListDatasetLists(ctx context.Context) ([]domain.DatasetList, error) {
	rows, _ := s.db.Query(ctx, `SELECT dataset, name, row_count, updated_at FROM dataset_lists`)
	lists, err := pgx.CollectRows(rows, pgx.RowToStructByPos[domain.DatasetList])
	if err != nil {
		return nil, fmt.Errorf("list dataset lists: %w", err)
	}
	return lists, nil
}

// ImportInvalidDocuments merges source into the invalid lists. Like the other
// Import methods, it must run inside InDatasetTransaction.
func (s *Store) ImportInvalidDocuments(
	ctx context.Context, source domain.ImportSource[domain.InvalidDocument], options domain.ImportOptions,
) (domain.ImportResult, error) {
	table := datasetTable{
		dataset: domain.DatasetInvalidDocuments, name: "invalid_documents", listExpression: "doc_type",
		keyColumns: []string{"doc_type", "doc_number"}, valueColumns: []string{"invalid_since"},
	}
	err := stageRows(ctx, s, table, source, func(document domain.InvalidDocument) []any {
		return []any{string(document.DocType), document.DocNumber, document.InvalidSince}
	})
	if err != nil {
		return domain.ImportResult{}, err
	}
	return s.mergeStagedRows(ctx, table, options)
}

// ImportLookupRows merges source into the dataset of service, and freezes the service's key fields.
func (s *Store) ImportLookupRows(
	ctx context.Context, service domain.LookupService, source domain.ImportSource[domain.LookupRow], options domain.ImportOptions,
) (domain.ImportResult, error) {
	if err := s.freezeLookupKey(ctx, service); err != nil {
		return domain.ImportResult{}, err
	}
	table := datasetTable{
		dataset: service.ID, name: "lookup_rows", listExpression: "service_id",
		keyColumns: []string{"service_id", "key_hash"}, valueColumns: []string{"result_values"},
	}
	err := stageRows(ctx, s, table, source, func(row domain.LookupRow) []any {
		return []any{service.ID, row.KeyHash, row.ResultValues}
	})
	if err != nil {
		return domain.ImportResult{}, err
	}
	return s.mergeStagedRows(ctx, table, options)
}
