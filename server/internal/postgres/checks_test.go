package postgres_test

import (
	"context"
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/postgres"
)

// concurrentCheckCount is far above maxConcurrentBatches, so that checks share batches.
const concurrentCheckCount = 300

// openStoreWithPassports lists the passports 0 to 299, each invalid since a year of its own.
func openStoreWithPassports(t *testing.T) (store *postgres.Store, databaseURL string) {
	t.Helper()
	databaseURL = pgtest.CreateDatabase(t)
	pgtest.Exec(t, databaseURL, `
		INSERT INTO dataset_lists VALUES ('invalid-documents', 'passport', 300, now());
		INSERT INTO invalid_documents SELECT 'passport', n, make_date(2000 + n, 1, 1) FROM generate_series(0, 299) n`)
	store, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store, databaseURL
}

func buildPassportQuery(number int) domain.DocumentQuery {
	return domain.DocumentQuery{DocType: domain.DocumentPassport, DocNumber: fmt.Sprint(number)}
}

func runConcurrently(check func(index int)) {
	var group sync.WaitGroup
	for index := range concurrentCheckCount {
		group.Go(func() { check(index) })
	}
	group.Wait()
}

func TestGetDocumentStatus_GivesEachConcurrentCheckItsOwnRow(t *testing.T) {
	store, _ := openStoreWithPassports(t)

	runConcurrently(func(index int) {
		status, err := store.GetDocumentStatus(t.Context(), buildPassportQuery(index))

		assert.NoError(t, err)
		assert.Equal(t, 2000+index, status.InvalidSince.Year())
	})
}

func TestGetDocumentStatus_KeepsFailuresFromConcurrentChecks(t *testing.T) {
	store, _ := openStoreWithPassports(t)
	canceledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	contexts := []context.Context{t.Context(), canceledCtx, t.Context()}
	queries := []domain.DocumentQuery{buildPassportQuery(1), buildPassportQuery(1), {DocType: domain.DocumentIDCard}}
	expected := []error{nil, context.Canceled, domain.ErrDatasetNotImported}

	runConcurrently(func(index int) {
		variant := index % len(expected)
		_, err := store.GetDocumentStatus(contexts[variant], queries[variant])

		assert.ErrorIs(t, err, expected[variant])
	})
}

func TestGetDocumentStatus_FailsEveryCheckOfFailedBatch(t *testing.T) {
	store, databaseURL := openStoreWithPassports(t)
	pgtest.Exec(t, databaseURL, `DROP TABLE invalid_documents`)

	runConcurrently(func(index int) {
		_, err := store.GetDocumentStatus(t.Context(), buildPassportQuery(index))

		assert.ErrorContains(t, err, "query dataset")
	})
}

func TestGetDocumentStatus_RecoversFromTerminatedConnections(t *testing.T) {
	store, databaseURL := openStoreWithPassports(t)
	pgtest.Exec(t, databaseURL, `
		SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
		WHERE datname = current_database() AND pid <> pg_backend_pid()`)
	_, _ = store.GetDocumentStatus(t.Context(), buildPassportQuery(1)) // Discards the pool's only connection.

	_, err := store.GetDocumentStatus(t.Context(), buildPassportQuery(1))

	assert.NoError(t, err)
}
