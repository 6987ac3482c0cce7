package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"pozornik/server/internal/domain"
)

// Create stores a validated record as revision 1. tx must be a transaction.
func (t *Table[R]) Create(ctx context.Context, tx *Store, record R, now time.Time) error {
	var previous R
	if err := t.prepareWrite(ctx, tx, record, previous, 1, now); err != nil {
		return err
	}
	isInserted, err := t.insertIfAbsent(ctx, tx, record)
	if err != nil {
		return err
	}
	if !isInserted {
		return domain.NewFieldError("id", domain.CodeAlreadyExists, nil)
	}
	return t.completeWrite(ctx, tx, record)
}

// Replace overwrites a record with a validated one that names its current revision,
// or returns domain.ErrStaleRevision. tx must be a transaction.
func (t *Table[R]) Replace(ctx context.Context, tx *Store, record R, now time.Time) error {
	metadata := record.Metadata()
	previous, err := t.lockRecord(ctx, tx, metadata.ID)
	if err != nil {
		return err
	}
	if metadata.Revision != previous.Metadata().Revision {
		return domain.ErrStaleRevision
	}
	if err := t.prepareWrite(ctx, tx, record, previous, metadata.Revision+1, now); err != nil {
		return err
	}
	query := fmt.Sprintf(`
		UPDATE %[1]s
		SET (%[2]s) = (SELECT %[2]s FROM jsonb_populate_record(NULL::%[1]s, $1)), search_words = array_to_tsvector($2)
		WHERE id = $3`, t.name, t.listColumns())
	if _, err := tx.db.Exec(ctx, query, record, listSearchWords(record), metadata.ID); err != nil {
		return t.wrapWriteError(record, err)
	}
	return t.completeWrite(ctx, tx, record)
}

// Delete removes a record, unless another one refers to it. tx must be a transaction.
func (t *Table[R]) Delete(ctx context.Context, tx *Store, id string, now time.Time) error {
	record, err := t.lockRecord(ctx, tx, id)
	if err != nil {
		return err
	}
	if t.retire != nil {
		t.retire(record)
		return t.Replace(ctx, tx, record, now)
	}
	if _, err := tx.db.Exec(ctx, "DELETE FROM "+t.name+" WHERE id = $1", id); err != nil {
		if failure, ok := errors.AsType[*pgconn.PgError](err); ok && failure.Code == pgerrcode.ForeignKeyViolation {
			return domain.NewError(domain.CodeInUse, nil)
		}
		return fmt.Errorf("delete %q from %s: %w", id, t.name, err)
	}
	return tx.replaceFileReferences(ctx, t.name, id, domain.FileUsage{}, now)
}

func (t *Table[R]) lockRecord(ctx context.Context, tx *Store, id string) (R, error) {
	return t.selectOne(ctx, tx, "WHERE id = $1 FOR NO KEY UPDATE", id)
}

func (t *Table[R]) insertIfAbsent(ctx context.Context, tx *Store, record R) (isInserted bool, err error) {
	query := fmt.Sprintf(`
		INSERT INTO %[1]s (%[2]s, search_words)
		SELECT %[2]s, array_to_tsvector($2) FROM jsonb_populate_record(NULL::%[1]s, $1)
		ON CONFLICT DO NOTHING`, t.name, t.listColumns())
	result, err := tx.db.Exec(ctx, query, record, listSearchWords(record))
	if err != nil {
		return false, t.wrapWriteError(record, err)
	}
	return result.RowsAffected() == 1, nil
}

func (t *Table[R]) prepareWrite(ctx context.Context, tx *Store, record, previous R, revision int, now time.Time) error {
	setRevision(record, revision, now)
	if t.beforeWrite == nil {
		return nil
	}
	return t.beforeWrite(ctx, tx, record, previous)
}

func (t *Table[R]) completeWrite(ctx context.Context, tx *Store, record R) error {
	if t.afterWrite != nil {
		if err := t.afterWrite(ctx, tx, record); err != nil {
			return err
		}
	}
	metadata := record.Metadata()
	return tx.replaceFileReferences(ctx, t.name, metadata.ID, record.FileUsage(), metadata.UpdatedAt)
}

func (t *Table[R]) wrapWriteError(record R, err error) error {
	if t.mapWriteError != nil {
		err = t.mapWriteError(record, err)
	}
	return fmt.Errorf("write %q to %s: %w", record.Metadata().ID, t.name, err)
}

func setRevision(record domain.Record, revision int, now time.Time) {
	record.Metadata().Revision = revision
	// PostgreSQL rounds to microseconds, which could put the stored time after now.
	record.Metadata().UpdatedAt = now.UTC().Truncate(time.Microsecond)
}

func listSearchWords(record domain.Record) []string {
	words := []string{}
	for _, text := range record.SearchTexts() {
		words = append(words, splitSearchTerms(text.Sr+" "+text.En)...)
	}
	return words
}
