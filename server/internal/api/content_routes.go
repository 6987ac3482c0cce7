package api

import (
	"slices"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

func (s *Server) contentRoutes() []route {
	editor := allowRoles(domain.RoleEditor)
	return slices.Concat(
		[]route{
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

			{pattern: "POST /v1/staff/files", access: editor, handle: s.uploadFile, timeout: uploadTimeout},
			{pattern: "GET /v1/staff/files/{name}", access: editor, handle: s.getStaffFile, timeout: uploadTimeout},
		},
		buildRecordRoutes(s, "service-groups", postgres.ServiceGroups),
		buildRecordRoutes(s, "services", postgres.Services,
			filterByValue("group_id"), filterByOption("kind", domain.ServiceKinds...)),
		buildRecordRoutes(s, "articles", postgres.Articles,
			filterByOption("category", domain.ArticleCategories...),
			filterByOption("status", domain.ArticleDraft, domain.ArticlePublished)),
		buildRecordRoutes(s, "wanted-notices", postgres.WantedNotices,
			filterByOption("kind", domain.NoticeKinds...),
			filterByOption("status", domain.NoticeActive, domain.NoticeResolved)),
		buildRecordRoutes(s, "faq", postgres.FAQItems),
		buildRecordRoutes(s, "units", postgres.Units, filterByOption("type", domain.UnitTypes...)),
		buildRecordRoutes(s, "media-contacts", postgres.MediaContacts),
		buildRecordRoutes(s, "live-views", postgres.LiveViews),
		buildRecordRoutes(s, "emergency-numbers", postgres.EmergencyNumbers),
	)
}
