package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// ImportViolations merges source into the violations. A stored value survives when the
// file lacks its optional column, and a stored photo also survives an empty cell.
// releasedPhotoNames lists the photos of the rows that were removed or got another photo.
func (s *Store) ImportViolations(
	ctx context.Context, source domain.ImportSource[domain.Violation], options domain.ImportOptions,
) (result domain.ImportResult, releasedPhotoNames []string, err error) {
	table := datasetTable{
		dataset: domain.DatasetViolations, name: "violations", listExpression: "'violations'::text",
		keyColumns: []string{"ref"},
		valueColumns: []string{
			"plate", "normalized_plate", "occurred_at", "location_text", "speed_kmh", "limit_kmh",
			"fine_amount", "penalty_points", "photo_name",
		},
		keepsStoredValue: map[string]bool{
			"fine_amount": !source.HasColumn("fine_amount"), "penalty_points": !source.HasColumn("penalty_points"), "photo_name": true,
		},
	}
	err = stageRows(ctx, s, table, source, func(v domain.Violation) []any {
		return []any{
			v.Ref, v.Plate, v.NormalizedPlate, v.OccurredAt, v.LocationText, v.SpeedKmh, v.LimitKmh,
			v.FineAmount, v.PenaltyPoints, v.PhotoName,
		}
	})
	if err != nil {
		return result, nil, err
	}
	rows, _ := s.db.Query(ctx, `
		SELECT stored.photo_name
		FROM violations stored LEFT JOIN staged_rows staged USING (ref)
		WHERE stored.photo_name IS NOT NULL AND (staged.photo_name <> stored.photo_name OR ($1 AND staged.ref IS NULL))`,
		options.Replace)
	if releasedPhotoNames, err = pgx.CollectRows(rows, pgx.RowTo[string]); err != nil {
		return result, nil, fmt.Errorf("list released photos: %w", err)
	}
	result, err = s.mergeStagedRows(ctx, table, options)
	return result, releasedPhotoNames, err
}

// SetViolationPhoto sets the photo of the violation ref. It must run inside InDatasetTransaction.
// releasedPhotoNames holds the previous photo, if there was one.
func (s *Store) SetViolationPhoto(ctx context.Context, ref, photoName string) (releasedPhotoNames []string, err error) {
	err = s.db.QueryRow(ctx, `
		UPDATE violations SET photo_name = $2
		FROM violations previous
		WHERE violations.ref = $1 AND previous.ref = $1
		RETURNING array_remove(ARRAY[previous.photo_name], NULL)`,
		ref, photoName,
	).Scan(&releasedPhotoNames)
	return releasedPhotoNames, mapNotFound(err)
}

// ListUnusedViolationPhotos returns those of photoNames that no violation refers to.
func (s *Store) ListUnusedViolationPhotos(ctx context.Context, photoNames []string) ([]string, error) {
	rows, _ := s.db.Query(ctx, `
		SELECT DISTINCT candidate FROM unnest($1::text[]) candidate
		WHERE NOT EXISTS (SELECT FROM violations WHERE photo_name = candidate)`,
		photoNames)
	unusedNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("list unused violation photos: %w", err)
	}
	return unusedNames, nil
}
