package domain

import "time"

// AuditAction is what a staff account did to a resource.
type AuditAction string

// The audited actions.
const (
	AuditCreate    AuditAction = "create"
	AuditUpdate    AuditAction = "update"
	AuditDelete    AuditAction = "delete"
	AuditOpen      AuditAction = "open"
	AuditOpenPhoto AuditAction = "open_photo"
	AuditMessage   AuditAction = "message"
	AuditNote      AuditAction = "note"
	AuditMove      AuditAction = "move"
	AuditImport    AuditAction = "import"
	AuditUpload    AuditAction = "upload"
	AuditSignIn    AuditAction = "sign_in"
)

// AuditEvent is an action to record in the audit log.
type AuditEvent struct {
	AccountID  string
	Action     AuditAction
	Resource   string
	ResourceID string
	// Restricted events are listed only for accounts with RoleInternalAffairs.
	Restricted bool
}

// AuditRecord is a recorded AuditEvent.
type AuditRecord struct {
	ID           int64       `json:"id"`
	OccurredAt   time.Time   `json:"occurred_at"`
	AccountEmail string      `json:"account_email"`
	Action       AuditAction `json:"action"`
	Resource     string      `json:"resource"`
	ResourceID   string      `json:"resource_id"`
}

// AuditFilter selects audit records. An empty string matches every record.
type AuditFilter struct {
	Resource          string
	AccountEmail      string
	IncludeRestricted bool
}
