package api

import (
	"net/http"
	"slices"
	"time"

	"pozornik/server/internal/domain"
)

const (
	defaultTimeout = 30 * time.Second
	// uploadTimeout lets a slow link finish.
	uploadTimeout = 10 * time.Minute
)

// handlerFunc writes a successful response, or returns the error for writeError to map.
type handlerFunc func(w http.ResponseWriter, r *http.Request) error

type route struct {
	pattern string
	access  access
	handle  handlerFunc
	// timeout limits the whole exchange. Zero means defaultTimeout.
	timeout time.Duration
}

// listRoutes returns exactly the operations of openapi.yaml.
func (s *Server) listRoutes() []route {
	admins := allowRoles(domain.RoleAdmin)
	reviewers := allowRoles(domain.RoleTriage, domain.RoleInternalAffairs)
	return slices.Concat([]route{
		{pattern: "GET /healthz", access: public, handle: s.getHealth},
		{pattern: "GET /readyz", access: public, handle: s.getReadiness},

		{pattern: "POST /v1/reports", access: public, handle: s.createReport, timeout: uploadTimeout},
		{pattern: "GET /v1/report-status", access: public, handle: s.getReportStatus},
		{pattern: "POST /v1/report-messages", access: public, handle: s.createCitizenMessage},

		{pattern: "GET /v1/staff/reports", access: reviewers, handle: s.listStaffReports},
		{pattern: "GET /v1/staff/reports/{reference}", access: reviewers, handle: s.getStaffReport},
		{pattern: "PATCH /v1/staff/reports/{reference}", access: reviewers, handle: s.updateStaffReport},
		{pattern: "POST /v1/staff/reports/{reference}/messages", access: reviewers, handle: s.createStaffMessage},
		{pattern: "POST /v1/staff/reports/{reference}/notes", access: reviewers, handle: s.createStaffNote},
		{pattern: "GET /v1/staff/reports/{reference}/photos/{index}", access: reviewers, handle: s.getStaffReportPhoto, timeout: uploadTimeout},

		{pattern: "POST /v1/staff/sessions", access: public, handle: s.createSession},
		{pattern: "GET /v1/staff/me", access: allowRoles(domain.Roles...), handle: s.getCurrentAccount},
		{pattern: "GET /v1/staff/accounts", access: admins, handle: s.listAccounts},
		{pattern: "POST /v1/staff/accounts", access: admins, handle: s.createAccount},
		{pattern: "GET /v1/staff/accounts/{id}", access: admins, handle: s.getAccountByID},
		{pattern: "PUT /v1/staff/accounts/{id}", access: admins, handle: s.replaceAccount},
		{pattern: "GET /v1/staff/audit-events", access: admins, handle: s.listAuditEvents},
	}, s.datasetRoutes(), s.contentRoutes())
}

// listUndocumentedRoutes returns the routes that are no part of the API.
func (s *Server) listUndocumentedRoutes() []route {
	routes := []route{{pattern: fallbackPattern, access: public, handle: s.refuseUnknownRoute}}
	if s.config.BackofficeDir != "" {
		routes = append(routes, route{pattern: "GET " + backofficePrefix, access: public, handle: s.serveBackoffice})
	}
	return routes
}

const fallbackPattern = "/"

// refuseUnknownRoute gives ServeMux's 404 and 405 replies the API's error format.
func (s *Server) refuseUnknownRoute(w http.ResponseWriter, r *http.Request) error {
	for _, method := range []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		if _, pattern := s.mux.Handler(&http.Request{Method: method, URL: r.URL}); pattern != fallbackPattern {
			w.Header().Add("Allow", method)
		}
	}
	if w.Header().Get("Allow") != "" {
		return domain.NewError(codeMethodNotAllowed, nil)
	}
	return domain.ErrNotFound
}
