package domain

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
)

// ReportKind is the form that a report was written in.
type ReportKind string

// The report kinds.
const (
	ReportCrime      ReportKind = "crime"
	ReportCorruption ReportKind = "corruption"
	ReportFeedback   ReportKind = "feedback"
	ReportService    ReportKind = "service"
)

// ReportKinds lists every report kind.
var ReportKinds = []ReportKind{ReportCrime, ReportCorruption, ReportFeedback, ReportService}

// ReportSubkind is the subject of a corruption report, or the type of feedback.
type ReportSubkind string

// The report subkinds.
const (
	SubkindOfficerConduct ReportSubkind = "officer_conduct"
	SubkindProcurement    ReportSubkind = "procurement"
	SubkindOther          ReportSubkind = "other"
	SubkindPraise         ReportSubkind = "praise"
	SubkindComplaint      ReportSubkind = "complaint"
)

// CodeReportConflict is a known local_id with different content.
const CodeReportConflict Code = "report_conflict"

// ErrReportConflict is the failure to store a second report with one local_id.
var ErrReportConflict = NewError(CodeReportConflict, nil)

const referenceNumberCount = 1_000_000

// Contact is how the citizen can be reached. Every part is optional.
type Contact struct {
	Name  *string `json:"name"`
	Phone *string `json:"phone"`
	Email *string `json:"email"`
}

// ReportDetails is what the citizen wrote, as staff read it.
type ReportDetails struct {
	Text      string     `json:"text"`
	PlaceText *string    `json:"place_text"`
	Lat       *float64   `json:"lat"`
	Lon       *float64   `json:"lon"`
	EventAt   *time.Time `json:"event_at"`
	CreatedAt *time.Time `json:"created_at"`
	Contact   *Contact   `json:"contact"`
}

// ReportLinks holds the parts of a report that are read through other records.
type ReportLinks struct {
	LinkedNoticeID *string `json:"linked_notice_id"`
	UnitID         *string `json:"unit_id"`
	ServiceID      *string `json:"service_id"`
	ServiceVersion *int    `json:"service_version"`
	Answers        Answers `json:"answers"`
}

// ReportSubmission is the `report` part of an upload.
type ReportSubmission struct {
	LocalID string        `json:"local_id"`
	Kind    ReportKind    `json:"kind"`
	Subkind ReportSubkind `json:"subkind"`
	ReportDetails
	ReportLinks
}

// SelectInbox keeps a report about the police away from the accused's colleagues.
func (s ReportSubmission) SelectInbox() Inbox {
	if s.Kind == ReportCorruption || s.Subkind == SubkindComplaint {
		return InboxInternalAffairs
	}
	return InboxTriage
}

// LocalIDHash identifies a report without revealing the secret that reads its status.
type LocalIDHash [sha256.Size]byte

// HashLocalID returns false unless localID is a UUID other than the nil UUID.
func HashLocalID(localID string) (LocalIDHash, bool) {
	parsed, err := uuid.Parse(localID)
	return sha256.Sum256([]byte(parsed.String())), err == nil && parsed != uuid.Nil
}

// NewReport is a valid submission that is ready to be stored.
type NewReport struct {
	ReportSubmission
	LocalIDHash LocalIDHash
	ContentHash []byte
	PhotoNames  []string
	ReceivedAt  time.Time
	// AlertRecipient is the staff mailbox to notify, or "".
	AlertRecipient string
}

// GenerateReference returns R-YYYY-NNNNNN. The digits are random, so they reveal no count.
func GenerateReference(year int) string {
	number, _ := rand.Int(rand.Reader, big.NewInt(referenceNumberCount)) // rand.Reader never fails.
	return fmt.Sprintf("R-%04d-%06d", year, number)
}
