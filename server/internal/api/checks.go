package api

import (
	"net/http"
	"time"

	"pozornik/server/internal/domain"
)

type violationResponse struct {
	Ref           string    `json:"ref"`
	Plate         string    `json:"plate"`
	OccurredAt    time.Time `json:"occurred_at"`
	LocationText  string    `json:"location_text"`
	SpeedKmh      int       `json:"speed_kmh"`
	LimitKmh      int       `json:"limit_kmh"`
	PhotoURL      *string   `json:"photo_url"`
	FineAmount    *float64  `json:"fine_amount"`
	PenaltyPoints *int      `json:"penalty_points"`
}

type documentCheckResponse struct {
	domain.DocumentQuery
	Invalid       bool      `json:"invalid"`
	InvalidSince  *string   `json:"invalid_since"`
	ListUpdatedAt time.Time `json:"list_updated_at"`
}

func (s *Server) checkViolation(w http.ResponseWriter, r *http.Request) error {
	var input domain.ViolationQuery
	if err := decodeJSON(w, r, maxCitizenBodyBytes, &input); err != nil {
		return err
	}
	query, err := input.Normalize()
	if err != nil {
		return err
	}
	if err := s.reserveCheckQuota(r); err != nil {
		return err
	}
	violation, err := s.store.FindViolation(r.Context(), query)
	if err != nil {
		return err
	}
	response := violationResponse{
		Ref:   violation.Ref,
		Plate: violation.Plate,
		// The offset carries the local time of the offence to a phone in any zone.
		OccurredAt:    violation.OccurredAt.In(s.config.TimeZone),
		LocationText:  getLocale(r).ApplyScript(violation.LocationText),
		SpeedKmh:      violation.SpeedKmh,
		LimitKmh:      violation.LimitKmh,
		FineAmount:    violation.FineAmount,
		PenaltyPoints: violation.PenaltyPoints,
	}
	if violation.PhotoName != nil {
		response.PhotoURL = new(s.buildViolationPhotoURL(*violation.PhotoName))
	}
	return writeJSON(w, http.StatusOK, response)
}

func (s *Server) checkDocument(w http.ResponseWriter, r *http.Request) error {
	var input domain.DocumentQuery
	if err := decodeJSON(w, r, maxCitizenBodyBytes, &input); err != nil {
		return err
	}
	query, err := input.Normalize()
	if err != nil {
		return err
	}
	if err := s.reserveCheckQuota(r); err != nil {
		return err
	}
	status, err := s.store.GetDocumentStatus(r.Context(), query)
	if err != nil {
		return err
	}
	response := documentCheckResponse{DocumentQuery: query, ListUpdatedAt: status.ListUpdatedAt.UTC()}
	if status.InvalidSince != nil {
		response.Invalid, response.InvalidSince = true, new(status.InvalidSince.Format(time.DateOnly))
	}
	return writeJSON(w, http.StatusOK, response)
}
