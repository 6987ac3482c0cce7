// Package postgres holds all SQL, with one file per resource.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"pozornik/server/internal/domain"
)

const (
	defaultMaxConnections = 16
	defaultConnectTimeout = 10 * time.Second
)

// planOnEachCall, as a query's first argument, avoids the generic plan of a prepared statement,
// which ignores the offset and the selectivity of the filters.
const planOnEachCall = pgx.QueryExecModeCacheDescribe

// querier is what a connection pool and a transaction have in common.
type querier interface {
	Begin(ctx context.Context) (pgx.Tx, error)
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, args ...any) pgx.Row
	CopyFrom(ctx context.Context, table pgx.Identifier, columns []string, rows pgx.CopyFromSource) (int64, error)
}

// Store runs queries on the connection pool or, inside InTransaction, on one transaction.
type Store struct {
	pool *pgxpool.Pool
	db   querier
	// batcher always reads from the pool, outside any transaction.
	batcher *readBatcher
}

// Open connects to the database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	poolConfig, err := parseDatabaseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return &Store{pool: pool, db: pool, batcher: &readBatcher{pool: pool}}, nil
}

func parseDatabaseURL(databaseURL string) (*pgxpool.Config, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		poolConfig.MaxConns = defaultMaxConnections
	}
	if poolConfig.ConnConfig.ConnectTimeout == 0 {
		poolConfig.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	// Rows travel as JSON, in which a zone's historical offset such as +00:19:32 is not RFC 3339.
	poolConfig.ConnConfig.RuntimeParams["timezone"] = "UTC"
	return poolConfig, nil
}

// Close waits for running queries and closes the connections.
func (s *Store) Close() {
	s.pool.Close()
}

// InTransaction calls run with a Store on one transaction, and commits unless run fails.
// Inside another transaction it uses a savepoint.
func (s *Store) InTransaction(ctx context.Context, run func(tx *Store) error) error {
	return pgx.BeginFunc(ctx, s.db, func(tx pgx.Tx) error {
		return run(&Store{pool: s.pool, db: tx, batcher: s.batcher})
	})
}

func mapNotFound(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.ErrNotFound
	}
	return err
}

func isUniqueViolation(err error, constraint string) bool {
	return isViolation(err, pgerrcode.UniqueViolation, constraint)
}

func isForeignKeyViolation(err error, constraint string) bool {
	return isViolation(err, pgerrcode.ForeignKeyViolation, constraint)
}

func isViolation(err error, code, constraint string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == code && pgError.ConstraintName == constraint
}
