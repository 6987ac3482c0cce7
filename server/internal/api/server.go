// Package api serves the HTTP API that openapi.yaml describes.
package api

import (
	"log/slog"
	"net/http"
	"time"

	"pozornik/server/internal/config"
	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/postgres"
	"pozornik/server/internal/responsecache"
)

// Dependencies is what a Server is built from.
type Dependencies struct {
	Config config.Config
	Store  *postgres.Store
	Files  *filestore.Store
	Logger *slog.Logger
	Now    func() time.Time
}

// Server is the API's http.Handler.
type Server struct {
	config      config.Config
	store       *postgres.Store
	files       *filestore.Store
	logger      *slog.Logger
	now         func() time.Time
	limiters    limiters
	reportLocks keyedLock[domain.LocalIDHash]
	mux         *http.ServeMux

	responseCache *responsecache.Cache
}

// NewServer returns a Server with every route registered.
func NewServer(dependencies Dependencies) *Server {
	s := &Server{
		config:   dependencies.Config,
		store:    dependencies.Store,
		files:    dependencies.Files,
		logger:   dependencies.Logger,
		now:      dependencies.Now,
		limiters: newLimiters(dependencies.Config, dependencies.Now),
		mux:      http.NewServeMux(),

		responseCache: responsecache.New(responseCacheBytes, responseCacheTimeToLive, dependencies.Now),
	}
	for _, route := range append(s.listRoutes(), s.listUndocumentedRoutes()...) {
		s.mux.Handle(route.pattern, s.wrapRoute(route))
	}
	return s
}

func (s *Server) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	s.mux.ServeHTTP(w, r)
}
