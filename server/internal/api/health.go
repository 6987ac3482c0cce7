package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/logging"
)

const readinessTimeout = 3 * time.Second

type healthResponse struct {
	Status string `json:"status"`
}

func (s *Server) getHealth(w http.ResponseWriter, _ *http.Request) error {
	return writeJSON(w, http.StatusOK, healthResponse{Status: "ok"})
}

func (s *Server) getReadiness(w http.ResponseWriter, r *http.Request) error {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	if err := errors.Join(s.store.CheckSchema(ctx), s.files.CheckWritable()); err != nil {
		s.logger.Error("readiness check failed", logging.RedactError(err))
		return domain.NewError(codeUnavailable, nil)
	}
	return s.getHealth(w, r)
}
