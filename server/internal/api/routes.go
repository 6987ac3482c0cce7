package api

import (
	"net/http"
	"slices"
	"time"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

const (
	defaultTimeout = 30 * time.Second
	// uploadTimeout lets a slow link finish an upload or a download.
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
	admins, editors := allowRoles(domain.RoleAdmin), allowRoles(domain.RoleEditor)
	reviewers := allowRoles(domain.RoleTriage, domain.RoleInternalAffairs)
	return slices.Concat([]route{
		{pattern: "GET /healthz", access: public, handle: s.getHealth},
		{pattern: "GET /readyz", access: public, handle: s.getReadiness},

		{pattern: "POST /v1/checks/violation", access: public, handle: s.checkViolation},
		{pattern: "GET /v1/violation-photos/{name}", access: public, handle: s.getViolationPhoto, timeout: uploadTimeout},
		{pattern: "POST /v1/checks/document", access: public, handle: s.checkDocument},
		{pattern: "POST /v1/services/{id}/lookup", access: public, handle: s.lookUpRow},

		{pattern: "POST /v1/reports", access: public, handle: s.createReport, timeout: uploadTimeout},
		{pattern: "GET /v1/report-status", access: public, handle: s.getReportStatus},
		{pattern: "POST /v1/report-messages", access: public, handle: s.createCitizenMessage},

		{pattern: "GET /v1/services", access: public, handle: s.serveCached(s.loadRegistry)},
		{pattern: "GET /v1/sms-services", access: public, handle: s.serveCached(s.loadSMSServices)},
		{pattern: "GET /v1/articles", access: public, handle: s.serveCached(s.loadArticlePage)},
		{pattern: "GET /v1/articles/{id}", access: public, handle: s.serveCached(s.loadArticle)},
		{pattern: "GET /v1/wanted-notices", access: public, handle: s.serveCached(s.loadWantedNotices)},
		{pattern: "GET /v1/wanted-notices/{id}", access: public, handle: s.serveCached(s.loadWantedNotice)},
		{pattern: "GET /v1/faq", access: public, handle: serveTable(s, postgres.FAQItems)},
		{pattern: "GET /v1/units", access: public, handle: serveTable(s, postgres.Units)},
		{pattern: "GET /v1/media-contacts", access: public, handle: serveTable(s, postgres.MediaContacts)},
		{pattern: "GET /v1/live-views", access: public, handle: serveTable(s, postgres.LiveViews)},
		{pattern: "GET /v1/emergency-numbers", access: public, handle: serveTable(s, postgres.EmergencyNumbers)},
		{pattern: "GET /v1/files/{name}", access: public, handle: s.getPublicFile, timeout: uploadTimeout},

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

		{pattern: "GET /v1/staff/datasets", access: admins, handle: s.listDatasets},
		{pattern: "POST /v1/staff/datasets/{name}/imports", access: admins, handle: s.importDataset, timeout: uploadTimeout},
		{pattern: "PUT /v1/staff/violations/{ref}/photo", access: admins, handle: s.replaceViolationPhoto, timeout: uploadTimeout},

		{pattern: "POST /v1/staff/files", access: editors, handle: s.uploadFile, timeout: uploadTimeout},
		{pattern: "GET /v1/staff/files/{name}", access: editors, handle: s.getStaffFile, timeout: uploadTimeout},
	},

		buildRecordRoutes(s, editors, "service-groups", postgres.ServiceGroups),
		buildRecordRoutes(s, editors, "services", postgres.Services,
			filterByValue("group_id"), filterByOption("kind", domain.ServiceKinds...)),
		buildRecordRoutes(s, editors, "articles", postgres.Articles,
			filterByOption("category", domain.ArticleCategories...),
			filterByOption("status", domain.ArticleDraft, domain.ArticlePublished)),
		buildRecordRoutes(s, editors, "wanted-notices", postgres.WantedNotices,
			filterByOption("kind", domain.NoticeKinds...),
			filterByOption("status", domain.NoticeActive, domain.NoticeResolved)),
		buildRecordRoutes(s, editors, "faq", postgres.FAQItems),
		buildRecordRoutes(s, editors, "units", postgres.Units, filterByOption("type", domain.UnitTypes...)),
		buildRecordRoutes(s, editors, "media-contacts", postgres.MediaContacts),
		buildRecordRoutes(s, editors, "live-views", postgres.LiveViews),
		buildRecordRoutes(s, editors, "emergency-numbers", postgres.EmergencyNumbers),
	)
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
