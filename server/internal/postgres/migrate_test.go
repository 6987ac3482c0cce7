package postgres_test

import (
	"io/fs"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/postgres"
)

func TestMigrate_RunsOnSeveralReplicasAtOnce(t *testing.T) {
	t.Parallel()
	databaseURL := pgtest.CreateEmptyDatabase(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return postgres.Migrate(databaseURL) })
	}

	assert.NoError(t, group.Wait())
}

func TestMigrate_AcceptsSchemaOfNewerBinary(t *testing.T) {
	t.Parallel()
	databaseURL := pgtest.CreateDatabase(t)
	pgtest.Exec(t, databaseURL, `UPDATE schema_migrations SET version = version + 1`)

	assert.NoError(t, postgres.Migrate(databaseURL))
}

func TestDownMigrations_DropEveryTable(t *testing.T) {
	t.Parallel()
	databaseURL := pgtest.CreateDatabase(t)
	paths, err := fs.Glob(postgres.Migrations, "migrations/*.down.sql")
	require.NoError(t, err)

	for _, path := range slices.Backward(paths) {
		sql, err := postgres.Migrations.ReadFile(path)
		require.NoError(t, err)
		pgtest.Exec(t, databaseURL, string(sql))
	}

	tables := pgtest.QueryValue[[]string](t, databaseURL, `SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'`)
	assert.Equal(t, []string{"schema_migrations"}, tables)
}
