package api

import (
	"crypto/rand"
	"net/http"
	"strings"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/postgres"
)

// recordPointer lets generic code allocate the struct behind a domain.Record.
type recordPointer[T any] interface {
	*T
	domain.Record
}

// listFilter reads one query parameter, which has the name of the column that it narrows.
type listFilter func(r *http.Request) (column, value string, err error)

func filterByValue(column string) listFilter {
	return func(r *http.Request) (string, string, error) { return column, r.URL.Query().Get(column), nil }
}

func filterByOption[T ~string](column string, options ...T) listFilter {
	return func(r *http.Request) (string, string, error) {
		value, err := parseEnumQuery(r, column, options...)
		return column, string(value), err
	}
}

// recordHandlers serves the staff routes of one type of editor-managed record.
type recordHandlers[T any, R recordPointer[T]] struct {
	server  *Server
	table   *postgres.Table[R]
	filters []listFilter
}

// buildRecordRoutes returns the routes that list, create, read, replace and delete the records of table.
func buildRecordRoutes[T any, R recordPointer[T]](
	s *Server, allowed access, resource string, table *postgres.Table[R], filters ...listFilter,
) []route {
	handlers := recordHandlers[T, R]{server: s, table: table, filters: filters}
	path := staffPathPrefix + resource
	return []route{
		{pattern: "GET " + path, access: allowed, handle: handlers.listRecords},
		{pattern: "POST " + path, access: allowed, handle: handlers.createRecord},
		{pattern: "GET " + path + "/{id}", access: allowed, handle: handlers.getRecord},
		{pattern: "PUT " + path + "/{id}", access: allowed, handle: handlers.replaceRecord},
		{pattern: "DELETE " + path + "/{id}", access: allowed, handle: handlers.deleteRecord},
	}
}

func (h recordHandlers[T, R]) listRecords(w http.ResponseWriter, r *http.Request) error {
	page, err := parseStaffPage(r)
	if err != nil {
		return err
	}
	filter := postgres.RecordFilter{Equals: map[string]string{}}
	if filter.Search, err = parseSearch(r); err != nil {
		return err
	}
	for _, parseFilter := range h.filters {
		column, value, err := parseFilter(r)
		if err != nil {
			return err
		}
		filter.Equals[column] = value
	}
	records, total, err := h.table.ListPage(r.Context(), h.server.store, filter, page)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newPage(records, total))
}

func (h recordHandlers[T, R]) getRecord(w http.ResponseWriter, r *http.Request) error {
	record, err := h.table.Get(r.Context(), h.server.store, r.PathValue("id"))
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, record)
}

func (h recordHandlers[T, R]) createRecord(w http.ResponseWriter, r *http.Request) error {
	record := R(new(T))
	if err := decodeJSON(w, r, maxStaffBodyBytes, record); err != nil {
		return err
	}
	metadata := record.Metadata()
	if metadata.ID == "" {
		metadata.ID = strings.ToLower(rand.Text())
	}
	if err := domain.ValidateRecord(record); err != nil {
		return err
	}
	err := h.server.writeContent(r, domain.AuditCreate, metadata.ID, func(tx *postgres.Store) error {
		return h.table.Create(r.Context(), tx, record, h.server.now())
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, record)
}

func (h recordHandlers[T, R]) replaceRecord(w http.ResponseWriter, r *http.Request) error {
	record := R(new(T))
	if err := decodeJSON(w, r, maxStaffBodyBytes, record); err != nil {
		return err
	}
	id := r.PathValue("id")
	if err := domain.ValidateReplacement(record, id); err != nil {
		return err
	}
	err := h.server.writeContent(r, domain.AuditUpdate, id, func(tx *postgres.Store) error {
		return h.table.Replace(r.Context(), tx, record, h.server.now())
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, record)
}

func (h recordHandlers[T, R]) deleteRecord(w http.ResponseWriter, r *http.Request) error {
	id := r.PathValue("id")
	err := h.server.writeContent(r, domain.AuditDelete, id, func(tx *postgres.Store) error {
		return h.table.Delete(r.Context(), tx, id, h.server.now())
	})
	if err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}

// writeContent runs write in one transaction with its audit event, and then clears the
// response cache. It does so after a failure too, since a commit whose reply was lost may have succeeded.
func (s *Server) writeContent(r *http.Request, action domain.AuditAction, id string, write func(tx *postgres.Store) error) error {
	defer s.responseCache.Clear()
	return s.store.WriteAudited(r.Context(), newAuditEvent(r, action, id), write)
}
