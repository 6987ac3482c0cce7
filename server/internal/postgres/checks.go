package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// Each query here joins the row to its list, so that one round trip tells
// "never imported" (no result) from "no such row" (a result with NULL).

// FindViolation returns domain.ErrNotFound unless both the ref and the plate of query match.
func (s *Store) FindViolation(ctx context.Context, query domain.ViolationQuery) (domain.Violation, error) {
	var violation *domain.Violation
	err := s.batcher.queryRow(ctx, `
		SELECT to_json(violations)
		FROM dataset_lists
		LEFT JOIN violations ON ref = $2 AND normalized_plate = $3
		WHERE dataset = $1`,
		domain.DatasetViolations, query.Ref, query.Plate,
	).Scan(&violation)
	if err != nil {
		return domain.Violation{}, mapNotImported(err)
	}
	if violation == nil {
		return domain.Violation{}, domain.ErrNotFound
	}
	return *violation, nil
}

// GetDocumentStatus checks a document against the invalid list of its type.
func (s *Store) GetDocumentStatus(ctx context.Context, query domain.DocumentQuery) (domain.DocumentStatus, error) {
	var status domain.DocumentStatus
	err := s.batcher.queryRow(ctx, `
		SELECT invalid_since, updated_at
		FROM dataset_lists
		LEFT JOIN invalid_documents ON doc_type = $2 AND doc_number = $3
		WHERE dataset = $1 AND name = $2`,
		domain.DatasetInvalidDocuments, query.DocType, query.DocNumber,
	).Scan(&status.InvalidSince, &status.ListUpdatedAt)
	if err != nil {
		return domain.DocumentStatus{}, mapNotImported(err)
	}
	return status, nil
}

// FindLookupRow returns the row of a lookup service that has keyHash, or domain.ErrNotFound.
func (s *Store) FindLookupRow(ctx context.Context, serviceID string, keyHash []byte) (domain.LookupMatch, error) {
	var match domain.LookupMatch
	err := s.batcher.queryRow(ctx, `
		SELECT result_values, updated_at
		FROM dataset_lists
		LEFT JOIN lookup_rows ON service_id = $1 AND key_hash = $2
		WHERE dataset = $1`,
		serviceID, keyHash,
	).Scan(&match.ResultValues, &match.ListUpdatedAt)
	if err != nil {
		return domain.LookupMatch{}, mapNotImported(err)
	}
	if match.ResultValues == nil {
		return domain.LookupMatch{}, domain.ErrNotFound
	}
	return match, nil
}

func mapNotImported(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.ErrDatasetNotImported
	}
	return fmt.Errorf("query dataset: %w", err)
}
