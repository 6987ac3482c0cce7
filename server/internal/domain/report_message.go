package domain

import (
	"time"

	"github.com/google/uuid"
)

const maxMessageLength = 2000

// CodeMessageConflict is a known message or note id with different content.
const CodeMessageConflict Code = "message_conflict"

// ReportMessage is a message as the citizen sees it. Author is "police" or "citizen".
type ReportMessage struct {
	ID        string    `json:"id"`
	Author    string    `json:"author"`
	Text      string    `json:"text"`
	CreatedAt time.Time `json:"created_at"`
}

// StaffMessage is a message as staff see it.
type StaffMessage struct {
	ReportMessage
	AuthorEmail *string `json:"author_email"`
}

// StaffNote is text that only staff see.
type StaffNote struct {
	ID          string    `json:"id"`
	AuthorEmail string    `json:"author_email"`
	Text        string    `json:"text"`
	CreatedAt   time.Time `json:"created_at"`
}

// MessageInput is the content of a request that adds a message or a note. ID is its idempotency key.
type MessageInput struct {
	ID   string `json:"id"`
	Text string `json:"text"`
}

// NewMessage is a valid message or note that is ready to be stored.
type NewMessage struct {
	ID uuid.UUID
	// AuthorID is nil for the citizen.
	AuthorID  *string
	Text      string
	CreatedAt time.Time
}

// BuildMessage validates and normalizes the input.
func (input MessageInput) BuildMessage(authorID *string, now time.Time) (NewMessage, error) {
	failures := FieldErrors{}
	id, err := uuid.Parse(input.ID)
	if err != nil {
		failures.Add("id", CodeInvalidFormat, nil)
	}
	failures.CheckLength("text", input.Text, 1, maxMessageLength)
	return NewMessage{ID: id, AuthorID: authorID, Text: NormalizeText(input.Text), CreatedAt: now}, failures.Err()
}
