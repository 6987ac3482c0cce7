package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// AddPendingPhotos records files that are about to be written for a report. CreateReport
// deletes the records, so one that remains names an orphan file.
func (s *Store) AddPendingPhotos(ctx context.Context, names []string, now time.Time) error {
	_, err := s.db.Exec(ctx, `INSERT INTO pending_report_photos (name, created_at) SELECT unnest($1::text[]), $2`, names, now)
	if err != nil {
		return fmt.Errorf("add %d pending photos: %w", len(names), err)
	}
	return nil
}

// ListPendingPhotos returns the names that were added before cutoff.
func (s *Store) ListPendingPhotos(ctx context.Context, cutoff time.Time) ([]string, error) {
	rows, _ := s.db.Query(ctx, `SELECT name FROM pending_report_photos WHERE created_at < $1`, cutoff)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("list pending photos: %w", err)
	}
	return names, nil
}

// DiscardPendingPhotos calls removeFile for those of names that are still pending, and then
// deletes their records.
func (s *Store) DiscardPendingPhotos(ctx context.Context, names []string, removeFile func(name string) error) error {
	return s.InTransaction(ctx, func(tx *Store) error {
		rows, _ := tx.db.Query(ctx, `
			DELETE FROM pending_report_photos
			WHERE name IN (SELECT name FROM pending_report_photos WHERE name = ANY ($1) FOR UPDATE SKIP LOCKED)
			RETURNING name`,
			names)
		var name string
		if _, err := pgx.ForEachRow(rows, []any{&name}, func() error { return removeFile(name) }); err != nil {
			return fmt.Errorf("discard pending photos: %w", err)
		}
		return nil
	})
}
