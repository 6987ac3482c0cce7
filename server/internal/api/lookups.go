package api

import (
	"net/http"
	"time"

	"pozornik/server/internal/domain"
)

type lookupRequest struct {
	Answers domain.Answers `json:"answers"`
}

type lookupResponse struct {
	ResultValues  []domain.LabeledValue `json:"result_values"`
	ListUpdatedAt time.Time             `json:"list_updated_at"`
}

func (s *Server) lookUpRow(w http.ResponseWriter, r *http.Request) error {
	var input lookupRequest
	if err := decodeJSON(w, r, maxCitizenBodyBytes, &input); err != nil {
		return err
	}
	service, err := s.store.GetLookupService(r.Context(), r.PathValue("id"))
	if err != nil {
		return err
	}
	keyHash, err := service.BuildKeyHash(input.Answers)
	if err != nil {
		return err
	}
	if err := s.reserveCheckQuota(r); err != nil {
		return err
	}
	match, err := s.store.FindLookupRow(r.Context(), service.ID, keyHash)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, lookupResponse{
		ResultValues:  match.Resolve(service.Config.ResultFields, getLocale(r)),
		ListUpdatedAt: match.ListUpdatedAt.UTC(),
	})
}
