package api

import "pozornik/server/internal/domain"

func (s *Server) datasetRoutes() []route {
	admin := allowRoles(domain.RoleAdmin)
	return []route{
		{pattern: "POST /v1/checks/violation", access: public, handle: s.checkViolation},
		{pattern: "GET /v1/violation-photos/{name}", access: public, handle: s.getViolationPhoto, timeout: uploadTimeout},
		{pattern: "POST /v1/checks/document", access: public, handle: s.checkDocument},
		{pattern: "POST /v1/services/{id}/lookup", access: public, handle: s.lookUpRow},

		{pattern: "GET /v1/staff/datasets", access: admin, handle: s.listDatasets},
		{pattern: "POST /v1/staff/datasets/{name}/imports", access: admin, handle: s.importDataset, timeout: uploadTimeout},
		{pattern: "PUT /v1/staff/violations/{ref}/photo", access: admin, handle: s.replaceViolationPhoto, timeout: uploadTimeout},
	}
}
