package api

import (
	"cmp"
	"net/http"

	"github.com/google/uuid"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

// withLockedReport is the only way from a staff route to one report. It calls act in a transaction
// that locks the report in the path, unless that is outside the caller's inboxes.
func (s *Server) withLockedReport(r *http.Request, act func(tx *postgres.Store, report domain.ReportState) error) error {
	return s.store.InTransaction(r.Context(), func(tx *postgres.Store) error {
		report, err := tx.LockStaffReport(r.Context(), r.PathValue("reference"), getAccount(r).ListInboxes())
		if err != nil {
			return err
		}
		return act(tx, report)
	})
}

// actOnReport is withLockedReport with an audit event in the same transaction.
func (s *Server) actOnReport(r *http.Request, action domain.AuditAction, act func(tx *postgres.Store, report domain.ReportState) error) error {
	return s.withLockedReport(r, func(tx *postgres.Store, report domain.ReportState) error {
		if err := recordReportEvent(r, tx, action, report); err != nil {
			return err
		}
		return act(tx, report)
	})
}

func recordReportEvent(r *http.Request, tx *postgres.Store, action domain.AuditAction, report domain.ReportState) error {
	event := newAuditEvent(r, action, report.Reference)
	event.Restricted = report.Inbox == domain.InboxInternalAffairs
	return tx.RecordAuditEvent(r.Context(), event)
}

func (s *Server) updateStaffReport(w http.ResponseWriter, r *http.Request) error {
	var patch domain.ReportPatch
	if err := decodeJSON(w, r, maxStaffBodyBytes, &patch); err != nil {
		return err
	}
	if err := patch.Validate(); err != nil {
		return err
	}
	var report domain.Report
	err := s.withLockedReport(r, func(tx *postgres.Store, current domain.ReportState) (err error) {
		if err := s.applyReportPatch(r, tx, current, patch); err != nil {
			return err
		}
		report, err = tx.GetReport(r.Context(), current.ID)
		return err
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newReportSummaryResponse(report.ReportSummary, getLocale(r)))
}

// applyReportPatch also hides the earlier audit events of a report that it moves, and alerts internal affairs.
func (s *Server) applyReportPatch(r *http.Request, tx *postgres.Store, current domain.ReportState, patch domain.ReportPatch) error {
	patched, err := patch.Apply(current, getAccount(r))
	if err != nil {
		return err
	}
	if err := tx.UpdateReport(r.Context(), patched, s.now()); err != nil {
		return err
	}
	if patched.Inbox == current.Inbox {
		return recordReportEvent(r, tx, domain.AuditUpdate, patched)
	}
	if err := tx.RestrictAuditEvents(r.Context(), getStaffResource(r), patched.Reference); err != nil {
		return err
	}
	if err := recordReportEvent(r, tx, domain.AuditMove, patched); err != nil {
		return err
	}
	return s.queueStaffAlert(r.Context(), tx, domain.MailNewReport, patched)
}

func (s *Server) createStaffMessage(w http.ResponseWriter, r *http.Request) error {
	message, err := s.decodeStaffMessage(w, r)
	if err != nil {
		return err
	}
	var added postgres.AddedMessage
	err = s.actOnReport(r, domain.AuditMessage, func(tx *postgres.Store, report domain.ReportState) (err error) {
		if added, err = tx.AddReportMessage(r.Context(), report.ID, message); err != nil || !added.IsNew {
			return err
		}
		return s.queueMail(r.Context(), tx, domain.Mail{Kind: domain.MailReplyWaiting, Recipient: report.ContactEmail, Reference: report.Reference})
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, domain.StaffMessage{
		ReportMessage: domain.ReportMessage{ID: message.ID.String(), Author: "police", Text: message.Text, CreatedAt: added.CreatedAt},
		AuthorEmail:   new(getAccount(r).Email),
	})
}

func (s *Server) createStaffNote(w http.ResponseWriter, r *http.Request) error {
	note, err := s.decodeStaffMessage(w, r)
	if err != nil {
		return err
	}
	var added postgres.AddedMessage
	err = s.actOnReport(r, domain.AuditNote, func(tx *postgres.Store, report domain.ReportState) (err error) {
		added, err = tx.AddReportNote(r.Context(), report.ID, note)
		return err
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, domain.StaffNote{
		ID: note.ID.String(), AuthorEmail: getAccount(r).Email, Text: note.Text, CreatedAt: added.CreatedAt,
	})
}

func (s *Server) decodeStaffMessage(w http.ResponseWriter, r *http.Request) (domain.NewMessage, error) {
	var input domain.MessageInput
	if err := decodeJSON(w, r, maxStaffBodyBytes, &input); err != nil {
		return domain.NewMessage{}, err
	}
	input.ID = cmp.Or(input.ID, uuid.NewString())
	return input.BuildMessage(new(getAccount(r).ID), s.now())
}
