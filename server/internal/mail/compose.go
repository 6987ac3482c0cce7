package mail

import (
	"errors"
	"fmt"

	gomail "github.com/wneessen/go-mail"

	"pozornik/server/internal/domain"
)

// errInvalidRecipient does not quote the address, because it is logged.
var errInvalidRecipient = errors.New("recipient is not an RFC 5322 address")

// template holds format strings that take the reference. A body is in Serbian and English,
// because a report does not record its author's language.
type template struct {
	subject string
	body    string
}

var templates = map[domain.MailKind]template{
	domain.MailNewReport: {
		subject: "Нова пријава %s",
		body: "Примљена је пријава %[1]s. Отворите је у администрацији Позорника.\n\n" +
			"Report %[1]s has arrived. Open it in the Pozornik back office.\n",
	},
	domain.MailCitizenMessage: {
		subject: "Нова порука уз пријаву %s",
		body: "Стигла је нова порука уз пријаву %[1]s. Отворите је у администрацији Позорника.\n\n" +
			"Report %[1]s has a new message. Open it in the Pozornik back office.\n",
	},
	domain.MailReplyWaiting: {
		subject: "Одговор на пријаву %s",
		body: "Одговор на пријаву %[1]s чека вас у апликацији Позорник, под „Моје пријаве“. Не одговарајте на ову поруку.\n\n" +
			"A reply to report %[1]s is waiting in the Pozornik app, under \"My reports\". Do not reply to this email.\n",
	},
}

func composeMessage(from string, mail domain.Mail) (*gomail.Msg, error) {
	text, ok := templates[mail.Kind]
	if !ok {
		return nil, fmt.Errorf("no template for mail kind %q", mail.Kind)
	}
	message := gomail.NewMsg()
	if err := message.From(from); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM %q: %w", from, err)
	}
	if message.To(mail.Recipient) != nil {
		return nil, errInvalidRecipient
	}
	message.Subject(fmt.Sprintf(text.subject, mail.Reference))
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(text.body, mail.Reference))
	return message, nil
}
