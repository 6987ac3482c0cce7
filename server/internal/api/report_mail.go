package api

import (
	"context"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

// getMailbox returns the address to alert about an inbox, or "". There is no fallback between
// the two, because an alert reveals that a report exists.
func (s *Server) getMailbox(inbox domain.Inbox) string {
	switch {
	case s.config.SMTPURL == "":
		return ""
	case inbox == domain.InboxInternalAffairs:
		return s.config.InternalAffairsEmail
	default:
		return s.config.TriageEmail
	}
}

// queueMail does nothing without an SMTP server or a recipient.
func (s *Server) queueMail(ctx context.Context, tx *postgres.Store, mail domain.Mail) error {
	if s.config.SMTPURL == "" || mail.Recipient == "" {
		return nil
	}
	return tx.QueueMail(ctx, mail, s.now())
}

func (s *Server) queueStaffAlert(ctx context.Context, tx *postgres.Store, kind domain.MailKind, report domain.ReportState) error {
	return s.queueMail(ctx, tx, domain.Mail{Kind: kind, Recipient: s.getMailbox(report.Inbox), Reference: report.Reference})
}
