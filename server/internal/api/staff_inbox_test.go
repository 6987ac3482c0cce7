package api

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

func TestListStaffReports_PagesNewestFirst(t *testing.T) {
	f := newReportFixture(t)
	oldest := f.sendReport(buildCrimeReport(nil))
	f.sendReport(buildCrimeReport(nil))
	f.sendReport(buildCrimeReport(nil))

	page := decodeBody[pageResponse[domain.ReportSummary]](f.triage.get(staffReportsPath + "?page=2&size=2"))

	assert.Equal(t, 3, page.Total)
	require.Len(t, page.Items, 1)
	assert.Equal(t, oldest.reference, page.Items[0].Reference)
}

func TestListStaffReports_FiltersByKindStatusAndAssignee(t *testing.T) {
	f := newReportFixture(t)
	praise := f.sendReport(buildCrimeReport(object{"kind": "feedback", "subkind": "praise"}))
	closed, assigned := f.sendReport(buildCrimeReport(nil)), f.sendReport(buildCrimeReport(nil))
	f.triage.patch(closed.staffPath, object{"review_status": "closed"}).requireStatus(http.StatusOK)
	f.triage.patch(assigned.staffPath, object{"assigned_to_me": true}).requireStatus(http.StatusOK)

	assert.Equal(t, []string{praise.reference}, f.triage.listReferences("?kind=feedback"))
	assert.Equal(t, []string{closed.reference}, f.triage.listReferences("?review_status=closed"))
	assert.Equal(t, []string{assigned.reference}, f.triage.listReferences("?assigned_to_me=true"))
}

func TestListStaffReports_FiltersByDayInTimeZone(t *testing.T) {
	f := newReportFixture(t)
	f.clock.set(time.Date(2026, time.March, 11, 22, 59, 0, 0, time.UTC))
	lastOfDay := f.sendReport(buildCrimeReport(nil))
	f.clock.advance(time.Minute)
	firstOfNextDay := f.sendReport(buildCrimeReport(nil))

	assert.Equal(t, []string{lastOfDay.reference}, f.triage.listReferences("?to=2026-03-11"))
	assert.Equal(t, []string{firstOfNextDay.reference}, f.triage.listReferences("?from=2026-03-12&to=2026-03-12"))
}

func TestListStaffReports_SearchesEitherScript(t *testing.T) {
	f := newReportFixture(t)
	f.sendReport(buildCrimeReport(nil))
	latin := f.sendReport(buildCrimeReport(object{"text": "Građani su prijavili buku noću."}))
	cyrillic := f.sendReport(buildCrimeReport(object{"text": "Грађани су пријавили буку ноћу."}))

	for _, query := range []string{"gradjani", "gradani", "građani", "ГРАЂАНИ", "nocu grad", "buku' | !(su):* \\"} {
		assert.Equal(t, []string{cyrillic.reference, latin.reference}, f.triage.listReferences("?q="+url.QueryEscape(query)), query)
	}
}

func TestListStaffReports_SearchesByReference(t *testing.T) {
	f := newReportFixture(t)
	f.sendReport(buildCrimeReport(nil))
	reference := f.sendReport(buildCrimeReport(nil)).reference

	for _, query := range []string{reference, strings.ToLower(reference), "Р" + reference[1:], reference[len("R-2027-"):]} {
		assert.Equal(t, []string{reference}, f.triage.listReferences("?q="+url.QueryEscape(query)), query)
	}
}

func TestListStaffReports_AcceptsParametersAtTheirLimits(t *testing.T) {
	f := newReportFixture(t)

	f.triage.get(staffReportsPath + "?page=1000000&size=500&q=" + strings.Repeat("a", 200)).requireStatus(http.StatusOK)
}

func TestListStaffReports_NamesInvalidParameter(t *testing.T) {
	f := newReportFixture(t)

	for name, value := range map[string]string{
		"page": "0", "size": "501", "q": strings.Repeat("a", 201), "kind": "rumor", "review_status": "lost", "inbox": "all", "from": "2026-02-30",
	} {
		assert.Equal(t, []string{name}, listInvalidPaths(f.triage.get(staffReportsPath+"?"+name+"="+value)))
	}
}

func TestListStaffReports_MarksReportThatAwaitsReply(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	report.author.post(citizenMessagesPath, buildMessage("Има ли новости?")).requireStatus(http.StatusCreated)
	assert.Equal(t, true, listItems(f.triage.get(staffReportsPath))[0]["awaiting_reply"])

	f.triage.post(report.staffPath+"/messages", object{"text": "Има."}).requireStatus(http.StatusCreated)
	assert.Equal(t, false, listItems(f.triage.get(staffReportsPath))[0]["awaiting_reply"])
}

func TestUpdateStaffReport_ClearsAssignment(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))
	f.triage.patch(report.staffPath, object{"assigned_to_me": true}).requireStatus(http.StatusOK)

	response := f.triage.patch(report.staffPath, object{"assigned_to_me": false}).requireStatus(http.StatusOK)

	assert.Nil(t, decodeBody[domain.ReportSummary](response).Assignee)
}

func TestCreateStaffNote_StoresRetryOnceWithItsAuthor(t *testing.T) {
	f := newReportFixture(t)
	report, note := f.sendReport(buildCrimeReport(nil)), buildMessage("Провјерити снимке.")

	f.triage.post(report.staffPath+"/notes", note).requireStatus(http.StatusCreated)
	f.triage.post(report.staffPath+"/notes", note).requireStatus(http.StatusCreated)

	notes := decodeBody[domain.ReportActivity](f.triage.get(report.staffPath)).Notes
	require.Len(t, notes, 1)
	assert.Equal(t, f.triage.account.Email, notes[0].AuthorEmail)
}

func TestListStaffReports_FindsReferenceWithoutItsLetter(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	assert.Equal(t, []string{report.reference}, f.triage.listReferences("?q="+report.reference[len("R-"):]))
}
