package postgres

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// maxSortedMatchCount is the number of search matches below which sorting them all
// is cheaper than walking the index of the list order until a page is full.
const maxSortedMatchCount = 10_000

// Table reads and writes one type of editor-managed record. A column has the name of its
// JSON property, so that rows travel as JSON and no table needs its own scanning code.
type Table[R domain.Record] struct {
	name string
	// columns lists the record's own columns, without those of domain.RecordMetadata.
	columns string
	// order is an ORDER BY list that ends in a unique column.
	order string

	// beforeWrite may complete or refuse a record. previous is locked, or nil for a new record. Optional.
	beforeWrite func(ctx context.Context, tx *Store, record, previous R) error
	// afterWrite stores what depends on the record's row. Optional.
	afterWrite func(ctx context.Context, tx *Store, record R) error
	// mapWriteError translates the constraint violations of an insert or update. Optional.
	mapWriteError func(record R, err error) error
	// retire, when set, makes Delete save the record with this change instead of removing it.
	retire func(record R)
}

// RecordFilter narrows a list. Its zero value matches every record.
type RecordFilter struct {
	// Equals maps a column to its required value. An empty value matches every record.
	Equals map[string]string
	// Search is text in either script, each word of which must begin a word of the record's search texts.
	Search string
}

// Get returns the record with the given id, or domain.ErrNotFound.
func (t *Table[R]) Get(ctx context.Context, store *Store, id string) (R, error) {
	return t.selectOne(ctx, store, "WHERE id = $1", id)
}

// ListAll returns every matching record, in the table's order.
func (t *Table[R]) ListAll(ctx context.Context, store *Store, filter RecordFilter) ([]R, error) {
	condition, args := filter.buildCondition()
	return t.selectAll(ctx, store, "WHERE "+condition+" ORDER BY "+t.order, args...)
}

// ListPage returns one page of the matching records, and the number of all matches. A search
// reads table rows to count them, so it counts at most maxSortedMatchCount from the start of the page.
func (t *Table[R]) ListPage(ctx context.Context, store *Store, filter RecordFilter, page domain.Page) ([]R, int, error) {
	condition, args := filter.buildCondition()
	source := t.name + " WHERE " + condition

	countedSource := source
	if filter.Search != "" {
		countedSource = fmt.Sprintf("(SELECT FROM %s LIMIT %d) AS matches", source, page.Offset()+maxSortedMatchCount)
	}
	var total int
	if err := store.db.QueryRow(ctx, "SELECT count(*) FROM "+countedSource, withCustomPlan(args)...).Scan(&total); err != nil {
		return nil, 0, fmt.Errorf("count %s: %w", t.name, err)
	}
	if page.Offset() >= total {
		return nil, total, nil
	}
	if filter.Search != "" && total < maxSortedMatchCount {
		// OFFSET 0 keeps the planner, which cannot estimate a prefix search, on the search index.
		source = "(SELECT * FROM " + source + " OFFSET 0) AS matches"
	}
	records, err := t.selectRange(ctx, store, source, args, page.Offset(), page.Size)
	return records, total, err
}

// selectRange finds the ids first, so that the rows before offset are skipped in an index.
func (t *Table[R]) selectRange(ctx context.Context, store *Store, source string, args []any, offset, limit int) ([]R, error) {
	clauses := fmt.Sprintf("WHERE id = ANY(ARRAY(SELECT id FROM %s ORDER BY %s OFFSET $%d LIMIT $%d)) ORDER BY %[2]s",
		source, t.order, len(args)+1, len(args)+2)
	return t.selectAll(ctx, store, clauses, withCustomPlan(append(args, offset, limit))...)
}

func (t *Table[R]) selectOne(ctx context.Context, store *Store, clauses string, args ...any) (R, error) {
	var record R
	if err := store.db.QueryRow(ctx, t.buildSelect(clauses), args...).Scan(&record); err != nil {
		return record, fmt.Errorf("select from %s: %w", t.name, mapNotFound(err))
	}
	return record, nil
}

func (t *Table[R]) selectAll(ctx context.Context, store *Store, clauses string, args ...any) ([]R, error) {
	rows, _ := store.db.Query(ctx, t.buildSelect(clauses), args...)
	records, err := pgx.CollectRows(rows, pgx.RowTo[R])
	if err != nil {
		return nil, fmt.Errorf("select from %s: %w", t.name, err)
	}
	return records, nil
}

func (t *Table[R]) buildSelect(clauses string) string {
	return fmt.Sprintf("SELECT (SELECT to_json(record) FROM (SELECT %s) AS record) FROM %s %s", t.listColumns(), t.name, clauses)
}

func (t *Table[R]) listColumns() string {
	return "id, revision, updated_at, " + t.columns
}

func (f RecordFilter) buildCondition() (condition string, args []any) {
	conditions := []string{"true"}
	for _, column := range slices.Sorted(maps.Keys(f.Equals)) {
		if value := f.Equals[column]; value != "" {
			args = append(args, value)
			conditions = append(conditions, fmt.Sprintf("%s = $%d", pgx.Identifier{column}.Sanitize(), len(args)))
		}
	}
	if terms := splitSearchTerms(f.Search); len(terms) > 0 {
		args = append(args, buildPrefixQuery(terms))
		conditions = append(conditions, fmt.Sprintf("search_words @@ $%d::text::tsquery", len(args)))
	}
	return strings.Join(conditions, " AND "), args
}

func withCustomPlan(args []any) []any {
	return append([]any{planOnEachCall}, args...)
}
