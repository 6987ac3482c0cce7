package postgres

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// CreateUploadedFile lets records refer to the file called name.
func (s *Store) CreateUploadedFile(ctx context.Context, name string, now time.Time) error {
	if _, err := s.db.Exec(ctx, "INSERT INTO uploaded_files (name, last_used_at) VALUES ($1, $2)", name, now); err != nil {
		return fmt.Errorf("insert uploaded file %q: %w", name, err)
	}
	return nil
}

// IsFilePublic reports whether a record that citizens may read at now refers to the file called name.
func (s *Store) IsFilePublic(ctx context.Context, name string, now time.Time) (bool, error) {
	var isPublic bool
	err := s.db.QueryRow(ctx,
		"SELECT EXISTS (SELECT FROM file_references WHERE file_name = $1 AND public_from <= $2)", name, now).Scan(&isPublic)
	if err != nil {
		return false, fmt.Errorf("select references to file %q: %w", name, err)
	}
	return isPublic, nil
}

// DeleteUnusedFiles forgets the files that no record has referred to since cutoff, and returns their names.
func (s *Store) DeleteUnusedFiles(ctx context.Context, cutoff time.Time) ([]string, error) {
	rows, _ := s.db.Query(ctx, `
		DELETE FROM uploaded_files WHERE name IN (
			SELECT name FROM uploaded_files
			WHERE last_used_at < $1 AND NOT EXISTS (SELECT FROM file_references WHERE file_name = name)
			FOR UPDATE SKIP LOCKED
		) RETURNING name`, cutoff)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return nil, fmt.Errorf("delete files unused since %s: %w", cutoff.Format(time.RFC3339), err)
	}
	return names, nil
}

// replaceFileReferences fails with the path of each reference to a file that was never uploaded.
func (s *Store) replaceFileReferences(ctx context.Context, table, id string, usage domain.FileUsage, now time.Time) error {
	_, err := s.db.Exec(ctx, `
		WITH released AS (DELETE FROM file_references WHERE record_table = $1 AND record_id = $2 RETURNING file_name)
		UPDATE uploaded_files SET last_used_at = $3
		WHERE name IN (SELECT name FROM uploaded_files JOIN released ON file_name = name FOR NO KEY UPDATE SKIP LOCKED)`,
		table, id, now)
	if err != nil {
		return fmt.Errorf("delete file references of %q in %s: %w", id, table, err)
	}
	if len(usage.References) == 0 {
		return nil
	}

	names := make([]string, len(usage.References))
	for index, reference := range usage.References {
		names[index] = reference.Name
	}
	rows, _ := s.db.Query(ctx, `
		INSERT INTO file_references (record_table, record_id, file_name, public_from)
		SELECT $1, $2, name, $3 FROM uploaded_files WHERE name = ANY($4) FOR KEY SHARE
		RETURNING file_name`, table, id, usage.PublicFrom, names)
	storedNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	if err != nil {
		return fmt.Errorf("insert file references of %q in %s: %w", id, table, err)
	}

	failures := domain.FieldErrors{}
	for _, reference := range usage.References {
		if !slices.Contains(storedNames, reference.Name) {
			failures.Add(reference.Path, domain.CodeUnknownFile, nil)
		}
	}
	return failures.Err()
}
