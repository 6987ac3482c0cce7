package domain

// MailKind selects the text of a mail.
type MailKind string

// The mail kinds. MailReplyWaiting goes to the citizen, the others to a staff mailbox.
const (
	MailNewReport      MailKind = "new_report"
	MailCitizenMessage MailKind = "citizen_message"
	MailReplyWaiting   MailKind = "reply_waiting"
)

// Mail names a report and holds none of its content, because Recipient may be mistyped.
type Mail struct {
	Kind      MailKind
	Recipient string
	Reference string
}

// QueuedMail is a Mail in the outbox. AttemptCount includes the current attempt.
type QueuedMail struct {
	ID int64
	Mail
	AttemptCount int
}
