package postgres_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/postgres"
)

func buildNewReport() domain.NewReport {
	localIDHash, _ := domain.HashLocalID(uuid.NewString())
	return domain.NewReport{
		ReportSubmission: domain.ReportSubmission{Kind: domain.ReportCrime},
		LocalIDHash:      localIDHash,
		ContentHash:      []byte("hash"),
		ReceivedAt:       time.Now(),
	}
}

// generateInTurn yields the references in order, and then the last one for ever.
func generateInTurn(references ...string) func() string {
	index := -1
	return func() string {
		index = min(index+1, len(references)-1)
		return references[index]
	}
}

func TestCreateReport_DrawsAgainWhenReferenceIsTaken(t *testing.T) {
	t.Parallel()
	store := pgtest.OpenStore(t)
	_, err := store.CreateReport(t.Context(), buildNewReport(), generateInTurn("R-2027-000001"))
	require.NoError(t, err)

	reference, err := store.CreateReport(t.Context(), buildNewReport(), generateInTurn("R-2027-000001", "R-2027-000002"))

	require.NoError(t, err)
	assert.Equal(t, "R-2027-000002", reference)
}

func TestCreateReport_FailsWhenNoReferenceIsFree(t *testing.T) {
	t.Parallel()
	store := pgtest.OpenStore(t)
	_, err := store.CreateReport(t.Context(), buildNewReport(), generateInTurn("R-2027-000001"))
	require.NoError(t, err)

	_, err = store.CreateReport(t.Context(), buildNewReport(), generateInTurn("R-2027-000001"))

	assert.ErrorContains(t, err, "no free reference")
}

func TestDiscardPendingPhotos_SparesPhotosOfCommittedReport(t *testing.T) {
	t.Parallel()
	store, report := pgtest.OpenStore(t), buildNewReport()
	report.PhotoNames = []string{"stored.jpg"}
	names := []string{"stored.jpg", "orphan.jpg"}
	require.NoError(t, store.AddPendingPhotos(t.Context(), names, time.Now()))
	_, err := store.CreateReport(t.Context(), report, generateInTurn("R-2027-000001"))
	require.NoError(t, err)

	var removedNames []string
	err = store.DiscardPendingPhotos(t.Context(), names, func(name string) error {
		removedNames = append(removedNames, name)
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"orphan.jpg"}, removedNames)
}

func TestListReports_CapsSearchTotalFromStartOfPage(t *testing.T) {
	t.Parallel()
	databaseURL := pgtest.CreateDatabase(t)
	pgtest.Exec(t, databaseURL, `
		INSERT INTO reports (reference, local_id_hash, content_hash, kind, inbox, received_at, search_terms, text, photo_names)
		SELECT number, int4send(number), '', 'crime', 'triage', now(), 'kiosk', '', '{}' FROM generate_series(1, 1200) AS number`)
	store, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	filter := domain.ReportFilter{Inboxes: []domain.Inbox{domain.InboxTriage}, Search: "kiosk"}

	for pageNumber, expected := range map[int]struct {
		total     int
		reference string
	}{1: {1000, "1200"}, 2: {1100, "1100"}, 12: {1200, "100"}} {
		summaries, total, err := store.ListReports(t.Context(), filter, domain.Page{Number: pageNumber, Size: 100})

		require.NoError(t, err)
		assert.Equal(t, expected.total, total)
		assert.Equal(t, expected.reference, summaries[0].Reference)
	}
}
