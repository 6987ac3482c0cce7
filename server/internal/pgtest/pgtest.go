// Package pgtest gives each test its own database on a real PostgreSQL server, which is at
// TEST_DATABASE_URL or on the local Unix socket. The role needs only CREATEDB.
package pgtest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/postgres"
)

// maxConnections keeps parallel tests under PostgreSQL's default limit of 100 connections.
const maxConnections = "4"

// OpenStore returns a Store on a new, migrated database.
func OpenStore(t testing.TB) *postgres.Store {
	t.Helper()
	store, err := postgres.Open(t.Context(), CreateDatabase(t))
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// CreateDatabase returns the URL of a new, migrated database, which is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, ensureTemplate(t))
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

// Exec runs one statement on its own connection to databaseURL.
func Exec(t testing.TB, databaseURL, sql string, args ...any) {
	t.Helper()
	conn := connect(t, databaseURL)
	defer disconnect(t, conn)
	_, err := conn.Exec(context.Background(), sql, args...)
	require.NoError(t, err)
}

// QueryValue returns the single value that a query on databaseURL selects.
func QueryValue[T any](t testing.TB, databaseURL, sql string, args ...any) T {
	t.Helper()
	conn := connect(t, databaseURL)
	defer disconnect(t, conn)
	var value T
	require.NoError(t, conn.QueryRow(context.Background(), sql, args...).Scan(&value))
	return value
}

func cloneDatabase(t testing.TB, template string) string {
	t.Helper()
	name := "pozornik_test_" + strings.ToLower(rand.Text())
	Exec(t, getServerURL(), "CREATE DATABASE "+name+" ENCODING 'UTF8' TEMPLATE "+template)
	t.Cleanup(func() { Exec(t, getServerURL(), "DROP DATABASE "+name) })
	return buildDatabaseURL(t, name)
}

// ensureTemplate returns the name of a migrated database that later test runs reuse.
func ensureTemplate(t testing.TB) string {
	t.Helper()
	conn := connect(t, getServerURL())
	defer disconnect(t, conn)
	name := "pozornik_template_" + hashMigrations(t, conn.Config().User)

	// The test binaries of several packages run at once. Disconnecting releases the lock.
	_, err := conn.Exec(t.Context(), `SELECT pg_advisory_lock(hashtext($1))`, name)
	require.NoError(t, err)
	if QueryValue[bool](t, getServerURL(), `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name) {
		return name
	}
	// The final name appears only after the migrations, so an interrupted run is not reused.
	partialName := name + "_partial"
	Exec(t, getServerURL(), "DROP DATABASE IF EXISTS "+partialName)
	Exec(t, getServerURL(), "CREATE DATABASE "+partialName+" ENCODING 'UTF8' TEMPLATE template0")
	require.NoError(t, postgres.Migrate(buildDatabaseURL(t, partialName)))
	Exec(t, getServerURL(), "ALTER DATABASE "+partialName+" RENAME TO "+name)
	return name
}

// hashMigrations includes role because only a database's owner may clone it.
func hashMigrations(t testing.TB, role string) string {
	t.Helper()
	paths, err := fs.Glob(postgres.Migrations, "migrations/*.up.sql")
	require.NoError(t, err)
	hash := sha256.New()
	hash.Write([]byte(role))
	for _, path := range paths {
		content, err := postgres.Migrations.ReadFile(path)
		require.NoError(t, err)
		hash.Write(content)
	}
	return fmt.Sprintf("%.8x", hash.Sum(nil))
}

func getServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres")
}

func buildDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	databaseURL, err := url.Parse(getServerURL())
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	query := databaseURL.Query()
	query.Set("pool_max_conns", maxConnections)
	databaseURL.Path, databaseURL.RawQuery = "/"+name, query.Encode()
	return databaseURL.String()
}

// connect does not use t.Context, which is canceled before cleanup functions run.
func connect(t testing.TB, databaseURL string) *pgx.Conn {
	t.Helper()
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	conn, err := pgx.ConnectConfig(context.Background(), poolConfig.ConnConfig)
	require.NoError(t, err, "tests need PostgreSQL on the local Unix socket or at TEST_DATABASE_URL")
	return conn
}

func disconnect(t testing.TB, conn *pgx.Conn) {
	t.Helper()
	require.NoError(t, conn.Close(context.Background()))
}
