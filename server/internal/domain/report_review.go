package domain

import (
	"slices"
	"time"
)

// Inbox is the set of reports that one role reads.
type Inbox string

// The inboxes.
const (
	InboxTriage          Inbox = "triage"
	InboxInternalAffairs Inbox = "internal_affairs"
)

// Inboxes lists every inbox.
var Inboxes = []Inbox{InboxTriage, InboxInternalAffairs}

// Codes of a ReportPatch.
const (
	CodeEmptyPatch       Code = "empty_patch"
	CodeIrreversibleMove Code = "irreversible_move"
)

// ListInboxes returns the inboxes that the account may read.
func (a Account) ListInboxes() []Inbox {
	inboxes := []Inbox{}
	if a.HasAnyRole(RoleTriage) {
		inboxes = append(inboxes, InboxTriage)
	}
	if a.HasAnyRole(RoleInternalAffairs) {
		inboxes = append(inboxes, InboxInternalAffairs)
	}
	return inboxes
}

// ReviewStatus is the progress of a report's review.
type ReviewStatus string

// The review statuses.
const (
	ReviewReceived ReviewStatus = "received"
	ReviewInReview ReviewStatus = "in_review"
	ReviewClosed   ReviewStatus = "closed"
)

// ReviewStatuses lists every review status.
var ReviewStatuses = []ReviewStatus{ReviewReceived, ReviewInReview, ReviewClosed}

// StatusChange is one entry of a report's status history.
type StatusChange struct {
	Status    ReviewStatus `json:"status"`
	ChangedAt time.Time    `json:"changed_at"`
}

// ReportStatus is all that the citizen may read of a stored report.
type ReportStatus struct {
	Reference     string          `json:"reference"`
	ReviewStatus  ReviewStatus    `json:"review_status"`
	StatusHistory []StatusChange  `json:"status_history"`
	Messages      []ReportMessage `json:"messages"`
}

// ReportState is the part of a stored report that an action on it reads or changes.
type ReportState struct {
	ID           int64
	Reference    string
	Inbox        Inbox
	ReviewStatus ReviewStatus
	AssigneeID   *string
	ContactEmail string
	PhotoNames   []string
}

// ReportPatch is a staff member's change to a report. A zero field changes nothing.
type ReportPatch struct {
	ReviewStatus ReviewStatus `json:"review_status"`
	AssignedToMe *bool        `json:"assigned_to_me"`
	Inbox        Inbox        `json:"inbox"`
}

// Validate also refuses a patch without any known property, so that a misspelled one does not pass as saved.
func (p ReportPatch) Validate() error {
	if p == (ReportPatch{}) {
		return NewError(CodeEmptyPatch, nil)
	}
	failures := FieldErrors{}
	if p.ReviewStatus != "" {
		checkOption(failures, "review_status", p.ReviewStatus, ReviewStatuses...)
	}
	if p.Inbox != "" {
		checkOption(failures, "inbox", p.Inbox, Inboxes...)
	}
	return failures.Err()
}

// Apply returns report as caller's patch leaves it. A move is one way and ends the assignment,
// and nobody is assigned a report that they cannot read.
func (p ReportPatch) Apply(report ReportState, caller Account) (ReportState, error) {
	if report.Inbox == InboxInternalAffairs && p.Inbox == InboxTriage {
		return report, NewFieldError("inbox", CodeIrreversibleMove, nil)
	}
	if p.ReviewStatus != "" {
		report.ReviewStatus = p.ReviewStatus
	}
	if p.Inbox != "" && p.Inbox != report.Inbox {
		report.Inbox, report.AssigneeID = p.Inbox, nil
	}
	if p.AssignedToMe != nil {
		report.AssigneeID = nil
		if *p.AssignedToMe && slices.Contains(caller.ListInboxes(), report.Inbox) {
			report.AssigneeID = &caller.ID
		}
	}
	return report, nil
}

// ReportFilter selects reports of Inboxes. Any other zero field matches every report.
type ReportFilter struct {
	Inboxes        []Inbox
	Kind           ReportKind
	ReviewStatus   ReviewStatus
	AssigneeID     string
	ReceivedFrom   time.Time
	ReceivedBefore time.Time
	Search         string
}

// AccountReference names a staff account.
type AccountReference struct {
	ID    string `json:"id"`
	Email string `json:"email"`
}

// ReportSummary is a row of the inbox.
type ReportSummary struct {
	Reference     string            `json:"reference"`
	Kind          ReportKind        `json:"kind"`
	Subkind       *ReportSubkind    `json:"subkind"`
	Inbox         Inbox             `json:"inbox"`
	ReviewStatus  ReviewStatus      `json:"review_status"`
	Excerpt       string            `json:"excerpt"`
	ServiceTitle  *LocalizedText    `json:"-"`
	PhotoCount    int               `json:"photo_count"`
	AwaitingReply bool              `json:"awaiting_reply"`
	Assignee      *AccountReference `json:"assignee"`
	ReceivedAt    time.Time         `json:"received_at"`
}

// ReportActivity is what has happened to a report since its receipt.
type ReportActivity struct {
	StatusHistory []StatusChange `json:"status_history"`
	Messages      []StaffMessage `json:"messages"`
	Notes         []StaffNote    `json:"notes"`
}

// Report is all that staff may read of a stored report.
type Report struct {
	ReportSummary
	ReportDetails
	ReportLinks
	ReportActivity
	// A name is nil when the linked record was deleted.
	LinkedNoticeName *LocalizedText
	UnitName         *LocalizedText
}
