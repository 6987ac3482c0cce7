// Package mail sends the outbox over SMTP.
package mail

import (
	"context"
	"errors"
	"log/slog"
	"time"

	gomail "github.com/wneessen/go-mail"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/logging"
	"pozornik/server/internal/postgres"
)

// A mail is retried for about three days. minRetryDelay is longer than sendTimeout.
const (
	sendTimeout     = 30 * time.Second
	minRetryDelay   = time.Minute
	maxRetryDelay   = time.Hour
	maxAttemptCount = 78
)

// Sender delivers queued mail at least once. Several replicas may share one outbox.
type Sender struct {
	client *gomail.Client
	from   string
	store  *postgres.Store
	logger *slog.Logger
}

// NewSender returns a Sender that submits mail to smtpURL with the sender address from.
func NewSender(smtpURL, from string, store *postgres.Store, logger *slog.Logger) (*Sender, error) {
	client, err := newClient(smtpURL)
	if err != nil {
		return nil, err
	}
	return &Sender{client: client, from: from, store: store, logger: logger}, nil
}

// SendDue attempts each mail that is due, until the outbox has none. A failed mail stays queued
// and does not hold up the others.
func (s *Sender) SendDue(ctx context.Context, now func() time.Time) error {
	for {
		mail, err := s.store.ClaimDueMail(ctx, now(), minRetryDelay, maxRetryDelay)
		if errors.Is(err, domain.ErrNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := s.send(ctx, mail.Mail); err != nil {
			willRetry := mail.AttemptCount < maxAttemptCount && !errors.Is(err, errInvalidRecipient)
			s.logger.Warn("mail not sent", "mail_id", mail.ID, "attempt_count", mail.AttemptCount, "will_retry", willRetry, redactSendError(err))
			if willRetry {
				continue
			}
		}
		// A shutdown between sending and deleting would send the mail again.
		if err := s.store.DeleteMail(context.WithoutCancel(ctx), mail.ID); err != nil {
			return err
		}
	}
}

func (s *Sender) send(ctx context.Context, mail domain.Mail) error {
	message, err := composeMessage(s.from, mail)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return s.client.DialAndSendWithContext(ctx, message)
}

// redactSendError leaves out the SMTP server's reply text, which quotes the recipient.
func redactSendError(err error) slog.Attr {
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return slog.Group("error", "step", sendError.Reason.String(), "smtp_code", sendError.ErrorCode())
	}
	return logging.RedactError(err)
}
