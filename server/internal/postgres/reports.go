package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"pozornik/server/internal/domain"
)

// maxReferenceAttempts finds a free reference until nearly all of a year's are taken.
const maxReferenceAttempts = 1000

// CreateReport stores report under the first free reference from generateReference, queues its
// alert and confirms its pending photos, all in one statement. It returns
// domain.ErrReportConflict when the local id is already stored.
func (s *Store) CreateReport(ctx context.Context, report domain.NewReport, generateReference func() string) (string, error) {
	for range maxReferenceAttempts {
		reference := generateReference()
		isInserted, err := s.insertReport(ctx, report, reference)
		if err != nil {
			return "", fmt.Errorf("insert report: %w", err)
		}
		if isInserted {
			return reference, nil
		}
		if err := s.CheckLocalIDUnused(ctx, report.LocalIDHash); err != nil {
			return "", err
		}
	}
	return "", fmt.Errorf("no free reference in %d attempts", maxReferenceAttempts)
}

// insertReport returns false when the reference or the local id is taken.
func (s *Store) insertReport(ctx context.Context, report domain.NewReport, reference string) (isInserted bool, err error) {
	err = s.db.QueryRow(ctx, `
		WITH inserted AS (
			INSERT INTO reports (
				reference, local_id_hash, content_hash, kind, subkind, inbox, received_at, search_terms,
				text, place_text, lat, lon, event_at, created_at, contact,
				linked_notice_id, unit_id, service_id, service_version, answers, photo_names)
			VALUES (
				$1, $2, $3, $4, nullif($5, ''), $6, $7, array_to_tsvector($8),
				$9, $10, $11, $12, $13, $14, $15,
				$16, $17, $18, $19, $20, coalesce($21::text[], '{}'))
			ON CONFLICT DO NOTHING
			RETURNING reference, received_at, photo_names
		), confirmed_photos AS (
			DELETE FROM pending_report_photos USING inserted WHERE name = ANY (photo_names)
		), alert AS (
			INSERT INTO mail_outbox (kind, recipient, reference, next_attempt_at)
			SELECT $22, $23, reference, received_at FROM inserted WHERE $23 <> ''
		)
		SELECT EXISTS (SELECT FROM inserted)`,
		reference, report.LocalIDHash[:], report.ContentHash, report.Kind, report.Subkind, report.SelectInbox(),
		report.ReceivedAt, buildReportSearchTerms(report.ReportSubmission, reference),
		report.Text, report.PlaceText, report.Lat, report.Lon, report.EventAt, report.CreatedAt, report.Contact,
		report.LinkedNoticeID, report.UnitID, report.ServiceID, report.ServiceVersion, report.Answers, report.PhotoNames,
		domain.MailNewReport, report.AlertRecipient,
	).Scan(&isInserted)
	return isInserted, err
}

// IsRolledBack reports whether err proves that CreateReport stored nothing. After any other
// error, such as a lost connection, the report may have been committed.
func IsRolledBack(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return (ok && pgError.SeverityUnlocalized == "ERROR") || errors.Is(err, domain.ErrReportConflict)
}

// GetReportReceipt returns the reference and the content hash of a stored report.
func (s *Store) GetReportReceipt(ctx context.Context, localIDHash domain.LocalIDHash) (reference string, contentHash []byte, err error) {
	err = s.db.QueryRow(ctx, `SELECT reference, content_hash FROM reports WHERE local_id_hash = $1`, localIDHash[:]).
		Scan(&reference, &contentHash)
	if err != nil {
		return "", nil, fmt.Errorf("get report receipt: %w", mapNotFound(err))
	}
	return reference, contentHash, nil
}

// CheckLocalIDUnused returns domain.ErrReportConflict when a stored report has the local id.
func (s *Store) CheckLocalIDUnused(ctx context.Context, localIDHash domain.LocalIDHash) error {
	_, _, err := s.GetReportReceipt(ctx, localIDHash)
	switch {
	case err == nil:
		return domain.ErrReportConflict
	case errors.Is(err, domain.ErrNotFound):
		return nil
	default:
		return err
	}
}

// statusHistoryColumn selects a report's []domain.StatusChange.
const statusHistoryColumn = `
	jsonb_build_array(jsonb_build_object('status', 'received', 'changed_at', reports.received_at)) || (
		SELECT coalesce(jsonb_agg(
			jsonb_build_object('status', status, 'changed_at', changed_at) ORDER BY sequence_number), '[]')
		FROM report_status_changes WHERE report_id = reports.id)`

// GetReportStatus returns the citizen's view of a report.
func (s *Store) GetReportStatus(ctx context.Context, localIDHash domain.LocalIDHash) (domain.ReportStatus, error) {
	rows, _ := s.db.Query(ctx, `
		SELECT reference, review_status,`+statusHistoryColumn+`,`+messagesColumn+`
		FROM reports WHERE local_id_hash = $1`,
		localIDHash[:])
	status, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[domain.ReportStatus])
	if err != nil {
		return domain.ReportStatus{}, fmt.Errorf("get report status: %w", mapNotFound(err))
	}
	return status, nil
}

// LockCitizenReport returns a report and locks it until the transaction ends.
func (s *Store) LockCitizenReport(ctx context.Context, localIDHash domain.LocalIDHash) (domain.ReportState, error) {
	return s.lockReport(ctx, `local_id_hash = $1`, localIDHash[:])
}

// LockStaffReport returns a report and locks it until the transaction ends. A report outside
// inboxes is not found.
func (s *Store) LockStaffReport(ctx context.Context, reference string, inboxes []domain.Inbox) (domain.ReportState, error) {
	return s.lockReport(ctx, `reference = $1 AND inbox = ANY ($2)`, reference, inboxes)
}

func (s *Store) lockReport(ctx context.Context, condition string, args ...any) (domain.ReportState, error) {
	rows, _ := s.db.Query(ctx, `
		SELECT id, reference, inbox, review_status, assignee_id, coalesce(contact->>'email', ''), photo_names
		FROM reports WHERE `+condition+` FOR UPDATE`,
		args...)
	report, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[domain.ReportState])
	if err != nil {
		return domain.ReportState{}, fmt.Errorf("lock report: %w", mapNotFound(err))
	}
	return report, nil
}

// UpdateReport stores the inbox, status and assignee of a locked report, and adds a changed
// status to its history.
func (s *Store) UpdateReport(ctx context.Context, report domain.ReportState, now time.Time) error {
	_, err := s.db.Exec(ctx, `
		WITH history AS (
			INSERT INTO report_status_changes (report_id, status, changed_at)
			SELECT id, $3, $5 FROM reports WHERE id = $1 AND review_status <> $3
		)
		UPDATE reports SET inbox = $2, review_status = $3, assignee_id = $4 WHERE id = $1`,
		report.ID, report.Inbox, report.ReviewStatus, report.AssigneeID, now)
	if err != nil {
		return fmt.Errorf("update report: %w", err)
	}
	return nil
}
