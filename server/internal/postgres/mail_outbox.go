package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// QueueMail adds mail to the outbox, due at now.
func (s *Store) QueueMail(ctx context.Context, mail domain.Mail, now time.Time) error {
	_, err := s.db.Exec(ctx, `
		INSERT INTO mail_outbox (kind, recipient, reference, next_attempt_at) VALUES ($1, $2, $3, $4)`,
		mail.Kind, mail.Recipient, mail.Reference, now)
	if err != nil {
		return fmt.Errorf("queue mail of kind %s: %w", mail.Kind, err)
	}
	return nil
}

// ClaimDueMail returns the mail that has been due longest, or domain.ErrNotFound. It schedules
// the next attempt first, with a delay that doubles from minDelay to maxDelay, so that no other
// replica sends the mail meanwhile and a crash only postpones it.
func (s *Store) ClaimDueMail(ctx context.Context, now time.Time, minDelay, maxDelay time.Duration) (domain.QueuedMail, error) {
	rows, _ := s.db.Query(ctx, `
		UPDATE mail_outbox
		SET attempt_count = attempt_count + 1,
			next_attempt_at = $1::timestamptz + least($2::interval * 2 ^ least(attempt_count, 20), $3)
		WHERE id = (
			SELECT id FROM mail_outbox WHERE next_attempt_at <= $1
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING id, kind, recipient, reference, attempt_count`,
		now, minDelay, maxDelay)
	mail, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[domain.QueuedMail])
	if err != nil {
		return domain.QueuedMail{}, fmt.Errorf("claim due mail: %w", mapNotFound(err))
	}
	return mail, nil
}

// DeleteMail removes a mail from the outbox.
func (s *Store) DeleteMail(ctx context.Context, id int64) error {
	if _, err := s.db.Exec(ctx, `DELETE FROM mail_outbox WHERE id = $1`, id); err != nil {
		return fmt.Errorf("delete mail %d: %w", id, err)
	}
	return nil
}
