package api

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pozornik/server/internal/domain"
)

func listStatuses(history []domain.StatusChange) []domain.ReviewStatus {
	var statuses []domain.ReviewStatus
	for _, change := range history {
		statuses = append(statuses, change.Status)
	}
	return statuses
}

func TestGetReportStatus_RefusesAnythingButTheLocalID(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	f.citizen.get(reportStatusPath).requireStatus(http.StatusUnauthorized)
	f.citizen.withBearer(uuid.NewString()).get(reportStatusPath).requireStatus(http.StatusNotFound)
	f.citizen.withBearer(report.reference).get(reportStatusPath).requireStatus(http.StatusNotFound)
}

func TestGetReportStatus_ListsConversationInOrder(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCorruptionReport())
	f.internalAffairs.post(report.staffPath+"/messages", object{"text": "Када?"}).requireStatus(http.StatusCreated)
	report.author.post(citizenMessagesPath, buildMessage("Јуче.")).requireStatus(http.StatusCreated)

	messages := report.getStatus().Messages

	require.Len(t, messages, 2)
	assert.Equal(t, []string{"police", "Када?", "citizen", "Јуче."}, []string{messages[0].Author, messages[0].Text, messages[1].Author, messages[1].Text})
}

func TestGetReportStatus_HidesNotesAndStaffNames(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))
	f.triage.patch(report.staffPath, object{"assigned_to_me": true}).requireStatus(http.StatusOK)
	f.triage.post(report.staffPath+"/messages", object{"text": "Хвала."}).requireStatus(http.StatusCreated)
	f.triage.post(report.staffPath+"/notes", object{"text": "Биљешка"}).requireStatus(http.StatusCreated)

	body := string(report.author.get(reportStatusPath).requireStatus(http.StatusOK).body)

	assert.NotRegexp(t, "Биљешка|@|"+f.triage.account.ID, body)
}

func TestGetReportStatus_ListsOnlyRealStatusChanges(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	f.triage.patch(report.staffPath, object{"review_status": "in_review"}).requireStatus(http.StatusOK)
	f.triage.patch(report.staffPath, object{"review_status": "in_review"}).requireStatus(http.StatusOK)

	assert.Equal(t, []domain.ReviewStatus{"received", "in_review"}, listStatuses(report.getStatus().StatusHistory))
}

func TestCreateCitizenMessage_ReopensClosedReport(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))
	f.triage.patch(report.staffPath, object{"review_status": "closed"}).requireStatus(http.StatusOK)

	response := report.author.post(citizenMessagesPath, buildMessage("Још нешто.")).requireStatus(http.StatusCreated)

	assert.Equal(t, []domain.ReviewStatus{"received", "closed", "in_review"}, listStatuses(decodeBody[domain.ReportStatus](response).StatusHistory))
}

func TestCreateCitizenMessage_StoresConcurrentCopiesOnce(t *testing.T) {
	f := newReportFixture(t)
	report, message := f.sendReport(buildCrimeReport(nil)), buildMessage("Јуче.")

	counts := countConcurrentStatuses(30, func(int) *testResponse { return report.author.post(citizenMessagesPath, message) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 29}, counts)
	assert.Len(t, report.getStatus().Messages, 1)
}

func TestCreateCitizenMessage_RefusesOtherTextForKnownID(t *testing.T) {
	f := newReportFixture(t)
	report, message := f.sendReport(buildCrimeReport(nil)), buildMessage("Јуче.")
	report.author.post(citizenMessagesPath, message).requireStatus(http.StatusCreated)

	report.author.post(citizenMessagesPath, mergeObjects(message, object{"text": "Данас."})).requireStatus(http.StatusConflict)
}

func TestCreateCitizenMessage_LimitsTextTo2000Characters(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	report.author.post(citizenMessagesPath, buildMessage(strings.Repeat("ж", 2000))).requireStatus(http.StatusCreated)
	assert.Equal(t, []string{"text"}, listInvalidPaths(report.author.post(citizenMessagesPath, buildMessage(strings.Repeat("ж", 2001)))))
}

func TestCreateCitizenMessage_RequiresIDAndText(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	assert.Equal(t, []string{"id", "text"}, listInvalidPaths(report.author.post(citizenMessagesPath, object{"text": " "})))
}

func TestCreateCitizenMessage_StoresNoMessageOverTheQuota(t *testing.T) {
	f := newReportFixture(t)
	report := f.sendReport(buildCrimeReport(nil))

	counts := countConcurrentStatuses(messagesPerHour+1, func(int) *testResponse {
		return report.author.post(citizenMessagesPath, buildMessage("Порука"))
	})

	assert.Equal(t, 1, counts[http.StatusTooManyRequests])
	assert.Len(t, report.getStatus().Messages, messagesPerHour)
}
