package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/config"
	"pozornik/server/internal/pgtest"
)

// configureMail only enables queueing: the API server itself never connects to SMTP_URL.
func configureMail(cfg *config.Config) {
	cfg.SMTPURL, cfg.TriageEmail, cfg.InternalAffairsEmail = "smtp://mail.invalid", "triage@example.org", "internal@example.org"
}

func (f reportFixture) listQueuedMail() []string {
	f.t.Helper()
	return pgtest.QueryValue[[]string](f.t, f.databaseURL, `SELECT array_agg(kind || ' ' || recipient ORDER BY id) FROM mail_outbox`)
}

func TestMail_AlertsMailboxOfEachInboxOnce(t *testing.T) {
	f := newReportFixture(t, configureMail)
	submission := buildCrimeReport(nil)

	f.sendReport(submission)
	f.citizen.postReport(submission).requireStatus(http.StatusOK)
	f.sendReport(buildCorruptionReport())

	assert.Equal(t, []string{"new_report triage@example.org", "new_report internal@example.org"}, f.listQueuedMail())
}

func TestMail_NeverAlertsTriageAboutInternalAffairs(t *testing.T) {
	f := newReportFixture(t, configureMail, func(cfg *config.Config) { cfg.InternalAffairsEmail = "" })

	f.sendReport(buildCorruptionReport())

	assert.Empty(t, f.listQueuedMail())
}

func TestMail_FollowsMovedReport(t *testing.T) {
	f := newReportFixture(t, configureMail)
	report := f.sendReport(buildCrimeReport(nil))

	f.triage.patch(report.staffPath, moveToInternalAffairs).requireStatus(http.StatusOK)
	report.author.post(citizenMessagesPath, buildMessage("Допуна")).requireStatus(http.StatusCreated)

	assert.Equal(t, []string{"new_report internal@example.org", "citizen_message internal@example.org"}, f.listQueuedMail()[1:])
}

func TestMail_NotifiesOnlyCitizenWhoGaveAddress(t *testing.T) {
	f := newReportFixture(t, configureMail)
	anonymous, named := f.sendReport(buildCrimeReport(nil)), f.sendReport(buildCrimeReport(object{"contact": object{"email": "ana@example.org"}}))

	f.triage.post(anonymous.staffPath+"/messages", object{"text": "Хвала."}).requireStatus(http.StatusCreated)
	f.triage.post(named.staffPath+"/messages", object{"text": "Хвала."}).requireStatus(http.StatusCreated)
	f.triage.post(named.staffPath+"/notes", object{"text": "Биљешка"}).requireStatus(http.StatusCreated)

	assert.Equal(t, []string{"reply_waiting ana@example.org"}, f.listQueuedMail()[2:])
}

func TestMail_IsNotQueuedWithoutSMTPServer(t *testing.T) {
	f := newReportFixture(t, configureMail, func(cfg *config.Config) { cfg.SMTPURL = "" })
	report := f.sendReport(buildCrimeReport(object{"contact": object{"email": "ana@example.org"}}))

	f.triage.post(report.staffPath+"/messages", object{"text": "Хвала."}).requireStatus(http.StatusCreated)

	assert.Empty(t, f.listQueuedMail())
}
