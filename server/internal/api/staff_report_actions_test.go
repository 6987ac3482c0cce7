package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"pozornik/server/internal/domain"
)

func TestUpdateStaffReport_AcceptsReportAsItWasRead(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	f.triage.patch(report.staffPath, mergeObjects(f.triage.openReport(report), object{"review_status": "closed"})).requireStatus(http.StatusOK)

	assert.Equal(t, domain.ReviewClosed, report.getStatus().ReviewStatus)
}

func TestUpdateStaffReport_RecordsNoMoveForUnchangedInbox(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCorruptionReport())

	f.internalAffairs.patch(report.staffPath, moveToInternalAffairs).requireStatus(http.StatusOK)

	assert.Equal(t, []domain.AuditAction{"update"}, f.signIn(domain.RoleAdmin, domain.RoleInternalAffairs).listAuditActions(""))
}

func TestUpdateStaffReport_RefusesPatchWithoutKnownProperty(t *testing.T) {
	f := newReportFixture(t)

	response := f.triage.patch(f.sendReport(buildCrimeReport(nil)).staffPath, object{"status": "closed"})

	assert.Equal(t, domain.CodeEmptyPatch, response.requireStatus(http.StatusUnprocessableEntity).decodeError().Code)
}
