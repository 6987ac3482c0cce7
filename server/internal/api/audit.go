package api

import (
	"net/http"
	"strings"

	"pozornik/server/internal/domain"
)

const staffPathPrefix = "/v1/staff/"

// newAuditEvent describes the caller's action on the resource that the request's path names.
func newAuditEvent(r *http.Request, action domain.AuditAction, resourceID string) domain.AuditEvent {
	return domain.AuditEvent{AccountID: getAccount(r).ID, Action: action, Resource: getStaffResource(r), ResourceID: resourceID}
}

func getStaffResource(r *http.Request) string {
	resource, _, _ := strings.Cut(strings.TrimPrefix(r.URL.Path, staffPathPrefix), "/")
	return resource
}

func (s *Server) listAuditEvents(w http.ResponseWriter, r *http.Request) error {
	page, err := parseStaffPage(r)
	if err != nil {
		return err
	}
	records, total, err := s.store.ListAuditRecords(r.Context(), domain.AuditFilter{
		Resource:          r.URL.Query().Get("resource"),
		AccountEmail:      domain.NormalizeAccountEmail(r.URL.Query().Get("account_email")),
		IncludeRestricted: getAccount(r).HasAnyRole(domain.RoleInternalAffairs),
	}, page)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newPage(records, total))
}
