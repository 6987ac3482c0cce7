package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/postgres"
)

func TestListAuditRecords_CapsTotalFromStartOfPage(t *testing.T) {
	databaseURL := pgtest.CreateDatabase(t)
	pgtest.Exec(t, databaseURL, `
		INSERT INTO accounts (id, email, password_hash, roles, disabled) VALUES ('a', 'a@example.org', '', '{}', false);
		INSERT INTO audit_events (account_id, account_email, action, resource, resource_id, restricted)
		SELECT 'a', 'a@example.org', 'update', 'faq', n, false FROM generate_series(1, 10100) n`)
	store, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)

	records, total, err := store.ListAuditRecords(t.Context(), domain.AuditFilter{}, domain.Page{Number: 2, Size: 25})

	require.NoError(t, err)
	assert.Equal(t, 10_025, total)
	assert.Equal(t, "10075", records[0].ResourceID)
}
