package api

import (
	"net/http"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
	"pozornik/server/internal/ratelimit"
)

func (s *Server) getReportStatus(w http.ResponseWriter, r *http.Request) error {
	return s.writeReportStatus(w, r, http.StatusOK)
}

func (s *Server) createCitizenMessage(w http.ResponseWriter, r *http.Request) error {
	localIDHash, err := parseLocalIDToken(r)
	if err != nil {
		return err
	}
	var input domain.MessageInput
	if err := decodeJSON(w, r, maxCitizenBodyBytes, &input); err != nil {
		return err
	}
	message, err := input.BuildMessage(nil, s.now())
	if err != nil {
		return err
	}
	status := http.StatusOK
	err = s.store.InTransaction(r.Context(), func(tx *postgres.Store) error {
		report, err := tx.LockCitizenReport(r.Context(), localIDHash)
		if err != nil {
			return err
		}
		if added, err := tx.AddReportMessage(r.Context(), report.ID, message); err != nil || !added.IsNew {
			return err
		}
		status = http.StatusCreated
		return s.acceptCitizenMessage(r, tx, report)
	})
	if err != nil {
		return err
	}
	return s.writeReportStatus(w, r, status)
}

// acceptCitizenMessage charges a new message to the quota, reopens the report and alerts staff.
func (s *Server) acceptCitizenMessage(r *http.Request, tx *postgres.Store, report domain.ReportState) error {
	if _, err := ratelimit.Reserve(s.limiters.messages.buildClaims(s.getAddressKey(r), report.Reference)...); err != nil {
		return err
	}
	if report.ReviewStatus == domain.ReviewClosed {
		report.ReviewStatus = domain.ReviewInReview
		if err := tx.UpdateReport(r.Context(), report, s.now()); err != nil {
			return err
		}
	}
	return s.queueStaffAlert(r.Context(), tx, domain.MailCitizenMessage, report)
}

func (s *Server) writeReportStatus(w http.ResponseWriter, r *http.Request, status int) error {
	localIDHash, err := parseLocalIDToken(r)
	if err != nil {
		return err
	}
	reportStatus, err := s.store.GetReportStatus(r.Context(), localIDHash)
	if err != nil {
		return err
	}
	return writeJSON(w, status, reportStatus)
}

// parseLocalIDToken treats a token that is no UUID like any other that names no report.
func parseLocalIDToken(r *http.Request) (domain.LocalIDHash, error) {
	token := getBearerToken(r)
	if token == "" {
		return domain.LocalIDHash{}, domain.ErrUnauthorized
	}
	localIDHash, ok := domain.HashLocalID(token)
	if !ok {
		return domain.LocalIDHash{}, domain.ErrNotFound
	}
	return localIDHash, nil
}
