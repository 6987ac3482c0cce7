package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/domain"
)

var moveToInternalAffairs = object{"inbox": "internal_affairs"}

// listAuditActions returns the actions oldest first, and checks that the total counts no others.
func (c *testClient) listAuditActions(query string) []domain.AuditAction {
	c.ts.t.Helper()
	page := decodeBody[pageResponse[domain.AuditRecord]](c.get(auditEventsPath + query).requireStatus(http.StatusOK))
	assert.Len(c.ts.t, page.Items, page.Total)
	var actions []domain.AuditAction
	for _, record := range page.Items {
		actions = append([]domain.AuditAction{record.Action}, actions...)
	}
	return actions
}

func (f reportFixture) signInWithOtherRoles() *testClient {
	return f.signIn(domain.RoleTriage, domain.RoleEditor, domain.RoleAdmin)
}

func TestInboxes_SplitReportsByKind(t *testing.T) {
	f := newReportFixture(t)
	crime := f.sendReport(buildCrimeReport(nil))
	corruption := f.sendReport(buildCorruptionReport())
	complaint := f.sendReport(buildComplaint(object{"name": "Ана", "phone": "065123456"}))

	assert.Equal(t, []string{crime.reference}, f.triage.listReferences(""))
	assert.Equal(t, []string{complaint.reference, corruption.reference}, f.internalAffairs.listReferences(""))
	assert.Len(t, f.signIn(domain.RoleTriage, domain.RoleInternalAffairs).listReferences(""), 3)
}

func TestInternalAffairsReport_IsNotListedCountedOrFoundByOtherRoles(t *testing.T) {
	f := newReportFixture(t)
	report, other := f.sendReport(buildCorruptionReport()), f.signInWithOtherRoles()

	for _, query := range []string{"", "?inbox=internal_affairs", "?kind=corruption", "?q=kiosk", "?q=" + report.reference} {
		assert.Empty(t, other.listReferences(query), query)
	}
}

func TestInternalAffairsReport_LooksAbsentToOtherRoles(t *testing.T) {
	f := newReportFixture(t)
	report, other := f.sendReport(buildCrimeReport(nil), f.buildPhoto()), f.signInWithOtherRoles()
	f.triage.patch(report.staffPath, moveToInternalAffairs).requireStatus(http.StatusOK)
	expected := other.get(staffReportsPath + "/R-1999-000000").requireStatus(http.StatusNotFound).body

	for _, response := range []*testResponse{
		other.get(report.staffPath),
		other.get(report.staffPath + "/photos/0"),
		other.patch(report.staffPath, object{"review_status": "closed"}),
		other.post(report.staffPath+"/messages", object{"text": "Порука"}),
		other.post(report.staffPath+"/notes", object{"text": "Биљешка"}),
	} {
		assert.Equal(t, expected, response.body)
	}
}

func TestInternalAffairsReport_IsInAuditLogOnlyForThatRole(t *testing.T) {
	f := newReportFixture(t)

	f.internalAffairs.openReport(f.sendReport(buildCorruptionReport()))

	assert.Empty(t, f.signInWithOtherRoles().listAuditActions(""))
	assert.Equal(t, []domain.AuditAction{"open"}, f.signIn(domain.RoleAdmin, domain.RoleInternalAffairs).listAuditActions(""))
}

func TestMove_HidesEarlierAuditEvents(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))
	f.triage.openReport(report)

	f.triage.patch(report.staffPath, moveToInternalAffairs).requireStatus(http.StatusOK)

	assert.Empty(t, f.signInWithOtherRoles().listAuditActions(""))
	assert.Equal(t, []domain.AuditAction{"open", "move"}, f.signIn(domain.RoleAdmin, domain.RoleInternalAffairs).listAuditActions(""))
}

func TestMove_HandsOverUnassignedReport(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))
	f.triage.patch(report.staffPath, object{"assigned_to_me": true}).requireStatus(http.StatusOK)

	f.triage.patch(report.staffPath, moveToInternalAffairs).requireStatus(http.StatusOK)

	assert.Nil(t, f.internalAffairs.openReport(report)["assignee"])
}

func TestMove_IsOneWay(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCorruptionReport())

	assert.Equal(t, []string{"inbox"}, listInvalidPaths(f.internalAffairs.patch(report.staffPath, object{"inbox": "triage"})))
}

func TestAuditLog_RecordsEachActionOnReport(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil), f.buildPhoto())

	f.triage.openReport(report)
	f.triage.get(report.staffPath + "/photos/0").requireStatus(http.StatusOK)
	f.triage.patch(report.staffPath, object{"review_status": "closed"}).requireStatus(http.StatusOK)
	f.triage.post(report.staffPath+"/messages", object{"text": "Порука"}).requireStatus(http.StatusCreated)
	f.triage.post(report.staffPath+"/notes", object{"text": "Биљешка"}).requireStatus(http.StatusCreated)

	actual := f.signIn(domain.RoleAdmin).listAuditActions("?resource=reports&account_email=" + f.triage.account.Email)
	assert.Equal(t, []domain.AuditAction{"open", "open_photo", "update", "message", "note"}, actual)
}
