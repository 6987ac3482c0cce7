package postgres

import (
	"context"
	"fmt"
	"time"

	"pozornik/server/internal/domain"
)

// messagesColumn selects a report's []domain.StaffMessage. Scanned into []domain.ReportMessage,
// it loses the authors' emails.
const messagesColumn = `(
	SELECT coalesce(jsonb_agg(jsonb_build_object(
		'id', messages.id, 'text', messages.text, 'created_at', messages.created_at, 'author_email', authors.email,
		'author', CASE WHEN author_id IS NULL THEN 'citizen' ELSE 'police' END) ORDER BY sequence_number), '[]')
	FROM report_messages AS messages LEFT JOIN accounts AS authors ON authors.id = author_id
	WHERE report_id = reports.id)`

// notesColumn selects a report's []domain.StaffNote.
const notesColumn = `(
	SELECT coalesce(jsonb_agg(jsonb_build_object(
		'id', notes.id, 'text', notes.text, 'created_at', notes.created_at, 'author_email', authors.email
	) ORDER BY sequence_number), '[]')
	FROM report_notes AS notes JOIN accounts AS authors ON authors.id = author_id
	WHERE report_id = reports.id)`

// AddedMessage is the outcome of adding a message or note. After a repeated request IsNew is
// false and CreatedAt is the first request's time.
type AddedMessage struct {
	IsNew     bool
	CreatedAt time.Time
}

// AddReportMessage appends a message to a locked report.
func (s *Store) AddReportMessage(ctx context.Context, reportID int64, message domain.NewMessage) (AddedMessage, error) {
	added, err := s.insertMessageOnce(ctx, "report_messages", reportID, message)
	if err != nil || !added.IsNew {
		return added, err
	}
	_, err = s.db.Exec(ctx, `UPDATE reports SET awaiting_reply = $2 WHERE id = $1`, reportID, message.AuthorID == nil)
	if err != nil {
		return AddedMessage{}, fmt.Errorf("update awaiting_reply: %w", err)
	}
	return added, nil
}

// AddReportNote appends an internal note to a locked report.
func (s *Store) AddReportNote(ctx context.Context, reportID int64, note domain.NewMessage) (AddedMessage, error) {
	return s.insertMessageOnce(ctx, "report_notes", reportID, note)
}

// insertMessageOnce fails with message_conflict when the id is stored with another author or text.
func (s *Store) insertMessageOnce(ctx context.Context, table string, reportID int64, message domain.NewMessage) (AddedMessage, error) {
	var added AddedMessage
	var isSameContent bool
	// The second SELECT sees only rows that existed before the statement.
	err := s.db.QueryRow(ctx, `
		WITH inserted AS (
			INSERT INTO `+table+` (report_id, id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
			ON CONFLICT DO NOTHING
			RETURNING created_at
		)
		SELECT true, created_at, true FROM inserted
		UNION ALL
		SELECT false, created_at, author_id IS NOT DISTINCT FROM $3 AND text = $4
		FROM `+table+` WHERE report_id = $1 AND id = $2`,
		reportID, message.ID, message.AuthorID, message.Text, message.CreatedAt,
	).Scan(&added.IsNew, &added.CreatedAt, &isSameContent)
	if err != nil {
		return AddedMessage{}, fmt.Errorf("insert into %s: %w", table, err)
	}
	if !isSameContent {
		return AddedMessage{}, domain.NewError(domain.CodeMessageConflict, nil)
	}
	return added, nil
}
