package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// maxCountedAuditEvents caps a total from the start of the page, since the log only grows.
const maxCountedAuditEvents = 10_000

// WriteAudited runs write and records event in one transaction, so that neither is stored
// without the other.
func (s *Store) WriteAudited(ctx context.Context, event domain.AuditEvent, write func(tx *Store) error) error {
	return s.InTransaction(ctx, func(tx *Store) error {
		if err := write(tx); err != nil {
			return err
		}
		return tx.RecordAuditEvent(ctx, event)
	})
}

// RecordAuditEvent appends event to the audit log.
func (s *Store) RecordAuditEvent(ctx context.Context, event domain.AuditEvent) error {
	_, err := s.db.Exec(ctx, `
		INSERT INTO audit_events (account_id, account_email, action, resource, resource_id, restricted)
		VALUES ($1, (SELECT email FROM accounts WHERE id = $1), $2, $3, $4, $5)`,
		event.AccountID, event.Action, event.Resource, event.ResourceID, event.Restricted)
	if err != nil {
		return fmt.Errorf("record audit event %s on %s: %w", event.Action, event.Resource, err)
	}
	return nil
}

// RestrictAuditEvents marks every recorded event of one resource as restricted.
func (s *Store) RestrictAuditEvents(ctx context.Context, resource, resourceID string) error {
	_, err := s.db.Exec(ctx, `
		UPDATE audit_events SET restricted = true WHERE resource = $1 AND resource_id = $2`,
		resource, resourceID)
	if err != nil {
		return fmt.Errorf("restrict audit events of %s: %w", resource, err)
	}
	return nil
}

// ListAuditRecords returns one page of the matching records, newest first, and their capped total.
func (s *Store) ListAuditRecords(ctx context.Context, filter domain.AuditFilter, page domain.Page) ([]domain.AuditRecord, int, error) {
	const matchingEvents = `
		FROM audit_events
		WHERE ($1 = '' OR resource = $1) AND ($2 = '' OR strpos(account_email, $2) > 0) AND ($3 OR NOT restricted)`
	args := []any{planOnEachCall, filter.Resource, filter.AccountEmail, filter.IncludeRestricted}

	var total int
	err := s.db.QueryRow(ctx, `SELECT count(*) FROM (SELECT`+matchingEvents+` LIMIT $4) AS matches`,
		append(args, page.Offset()+maxCountedAuditEvents)...).Scan(&total)
	if err != nil {
		return nil, 0, fmt.Errorf("count audit events: %w", err)
	}
	if total <= page.Offset() {
		return nil, total, nil
	}
	rows, _ := s.db.Query(ctx, `
		SELECT public_id, occurred_at, account_email, action, resource, resource_id FROM audit_events
		WHERE sequence_number IN (SELECT sequence_number`+matchingEvents+` ORDER BY sequence_number DESC LIMIT $4 OFFSET $5)
		ORDER BY sequence_number DESC`,
		append(args, page.Size, page.Offset())...)
	records, err := pgx.CollectRows(rows, pgx.RowToStructByPos[domain.AuditRecord])
	if err != nil {
		return nil, 0, fmt.Errorf("list audit events: %w", err)
	}
	return records, total, nil
}
