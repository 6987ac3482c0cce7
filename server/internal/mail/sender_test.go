package mail

import (
	"bytes"
	"io"
	"log/slog"
	"mime"
	"mime/quotedprintable"
	"net/url"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/pgtest"
	"pozornik/server/internal/postgres"
)

const (
	sampleReference = "R-2027-480184"
	sampleRecipient = "ana@example.org"
)

type senderFixture struct {
	t           *testing.T
	smtp        *smtpServer
	sender      *Sender
	databaseURL string
	logs        bytes.Buffer
	now         time.Time
}

// newSenderFixture also marks the test as parallel.
func newSenderFixture(t *testing.T, password string) *senderFixture {
	t.Helper()
	t.Parallel()
	f := &senderFixture{t: t, smtp: startSMTPServer(t), databaseURL: pgtest.CreateDatabase(t), now: time.Unix(1_800_000_000, 0)}
	store, err := postgres.Open(t.Context(), f.databaseURL)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	smtpURL := url.URL{Scheme: "smtp", User: url.UserPassword(smtpUsername, password), Host: f.smtp.address}
	f.sender, err = NewSender(smtpURL.String(), "Позорник <pozornik@example.org>", store, slog.New(slog.NewTextHandler(&f.logs, nil)))
	require.NoError(t, err)
	return f
}

func (f *senderFixture) queueMail(kind domain.MailKind, recipient string) {
	f.t.Helper()
	require.NoError(f.t, f.sender.store.QueueMail(f.t.Context(), domain.Mail{Kind: kind, Recipient: recipient, Reference: sampleReference}, f.now))
}

func (f *senderFixture) sendAfter(delay time.Duration) {
	f.t.Helper()
	f.now = f.now.Add(delay)
	require.NoError(f.t, f.sender.SendDue(f.t.Context(), f.getTime))
}

func (f *senderFixture) getTime() time.Time { return f.now }

func (f *senderFixture) countQueuedMail() int {
	f.t.Helper()
	return pgtest.QueryValue[int](f.t, f.databaseURL, `SELECT count(*) FROM mail_outbox`)
}

func TestSendDue_DeliversEachKindWithReference(t *testing.T) {
	for kind, expectedSubject := range map[domain.MailKind]string{
		domain.MailNewReport:      "Нова пријава R-2027-480184",
		domain.MailCitizenMessage: "Нова порука уз пријаву R-2027-480184",
		domain.MailReplyWaiting:   "Одговор на пријаву R-2027-480184",
	} {
		t.Run(string(kind), func(t *testing.T) {
			f := newSenderFixture(t, smtpPassword)
			f.queueMail(kind, sampleRecipient)

			f.sendAfter(0)

			require.Len(t, f.smtp.listMessages(), 1, f.logs.String())
			message := f.smtp.listMessages()[0]
			subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
			require.NoError(t, err)
			body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
			require.NoError(t, err)
			assert.Equal(t, "<"+sampleRecipient+">", message.Header.Get("To"))
			assert.Equal(t, expectedSubject, subject)
			assert.Contains(t, string(body), sampleReference)
		})
	}
}

func TestSendDue_RetriesAfterDoublingDelay(t *testing.T) {
	f := newSenderFixture(t, smtpPassword)
	f.queueMail(domain.MailNewReport, sampleRecipient)
	f.smtp.refuseRecipient(sampleRecipient)
	f.sendAfter(0)
	f.sendAfter(minRetryDelay)
	f.smtp.refuseRecipient("")

	f.sendAfter(minRetryDelay)
	assert.Empty(t, f.smtp.listMessages())

	f.sendAfter(minRetryDelay)
	assert.Len(t, f.smtp.listMessages(), 1)
}

func TestSendDue_ContinuesPastRefusedMail(t *testing.T) {
	f := newSenderFixture(t, smtpPassword)
	f.smtp.refuseRecipient(sampleRecipient)
	f.queueMail(domain.MailReplyWaiting, sampleRecipient)
	f.queueMail(domain.MailNewReport, "triage@example.org")

	f.sendAfter(0)

	assert.Len(t, f.smtp.listMessages(), 1)
	assert.Equal(t, 1, f.countQueuedMail())
}

func TestSendDue_LogsFailureWithoutRecipient(t *testing.T) {
	f := newSenderFixture(t, smtpPassword)
	f.smtp.refuseRecipient(sampleRecipient)
	f.queueMail(domain.MailReplyWaiting, sampleRecipient)

	f.sendAfter(0)

	assert.Contains(t, f.logs.String(), "smtp_code=450")
	assert.NotContains(t, f.logs.String(), sampleRecipient)
}

func TestSendDue_KeepsMailWhenPasswordIsRefused(t *testing.T) {
	f := newSenderFixture(t, "wrong")
	f.queueMail(domain.MailNewReport, sampleRecipient)

	f.sendAfter(0)

	assert.Equal(t, 1, f.countQueuedMail())
}

func TestSendDue_DropsMailAfterLastAttempt(t *testing.T) {
	f := newSenderFixture(t, smtpPassword)
	f.smtp.refuseRecipient(sampleRecipient)
	f.queueMail(domain.MailReplyWaiting, sampleRecipient)
	pgtest.Exec(t, f.databaseURL, `UPDATE mail_outbox SET attempt_count = $1`, maxAttemptCount-1)

	f.sendAfter(0)

	assert.Zero(t, f.countQueuedMail())
}

func TestSendDue_DropsMailToUnparsableAddress(t *testing.T) {
	f := newSenderFixture(t, smtpPassword)
	f.queueMail(domain.MailReplyWaiting, "ana@example.org\r\nBcc: other@example.org")

	f.sendAfter(0)

	assert.Empty(t, f.smtp.listMessages())
	assert.Zero(t, f.countQueuedMail())
}

func TestSendDue_SendsEachMailOnceWhenRunConcurrently(t *testing.T) {
	f := newSenderFixture(t, smtpPassword)
	for range 10 {
		f.queueMail(domain.MailNewReport, sampleRecipient)
	}

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, f.sender.SendDue(t.Context(), f.getTime)) })
	}
	group.Wait()

	assert.Len(t, f.smtp.listMessages(), 10)
}

func TestNewClient_RequiresTLSForPasswordOnOtherHost(t *testing.T) {
	client, err := newClient("smtp://user:secret@mail.invalid")

	require.NoError(t, err)
	assert.Equal(t, "TLSMandatory", client.TLSPolicy())
}

func TestNewClient_RefusesMalformedURLWithoutPrintingIt(t *testing.T) {
	for _, smtpURL := range []string{"mail.invalid:25", "https://user:secret@mail.invalid", "smtp://user:secret@mail.invalid:port"} {
		_, err := newClient(smtpURL)

		assert.Equal(t, errInvalidURL, err)
	}
}
