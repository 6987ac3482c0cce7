package api

import (
	"cmp"
	"errors"
	"net/http"
	"strings"
	"time"

	"pozornik/server/internal/csvimport"
	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
)

type datasetResponse struct {
	Name            string                 `json:"name"`
	Title           string                 `json:"title"`
	Columns         []string               `json:"columns"`
	OptionalColumns []string               `json:"optional_columns"`
	RowCount        int                    `json:"row_count"`
	UpdatedAt       *time.Time             `json:"updated_at"`
	Lists           []documentListResponse `json:"lists"`
}

type documentListResponse struct {
	DocType   domain.DocumentType `json:"doc_type"`
	RowCount  int                 `json:"row_count"`
	UpdatedAt *time.Time          `json:"updated_at"`
}

func (s *Server) newImporter() csvimport.Importer {
	return csvimport.Importer{Store: s.store, Files: s.files, Logger: s.logger, TimeZone: s.config.TimeZone}
}

func (s *Server) listDatasets(w http.ResponseWriter, r *http.Request) error {
	schemas, err := s.newImporter().ListSchemas(r.Context())
	if err != nil {
		return err
	}
	lists, err := s.store.ListDatasetLists(r.Context())
	if err != nil {
		return err
	}
	items := make([]datasetResponse, len(schemas))
	for index, schema := range schemas {
		items[index] = newDatasetResponse(schema, lists, getLocale(r))
	}
	return writeJSON(w, http.StatusOK, newList(items))
}

func newDatasetResponse(schema csvimport.Schema, lists []domain.DatasetList, locale domain.Locale) datasetResponse {
	response := datasetResponse{
		Name: schema.Dataset, Title: schema.Title.Resolve(locale), Columns: schema.Columns,
		OptionalColumns: append([]string{}, schema.OptionalColumns...), Lists: []documentListResponse{},
	}
	listByName := map[string]domain.DatasetList{}
	for _, list := range lists {
		if list.Dataset != schema.Dataset {
			continue
		}
		listByName[list.Name] = list
		response.RowCount += list.RowCount
		if response.UpdatedAt == nil || list.UpdatedAt.After(*response.UpdatedAt) {
			response.UpdatedAt = new(list.UpdatedAt.UTC())
		}
	}
	if schema.Dataset != domain.DatasetInvalidDocuments {
		return response
	}
	for _, docType := range domain.DocumentTypes {
		item := documentListResponse{DocType: docType}
		if list, isImported := listByName[string(docType)]; isImported {
			item.RowCount, item.UpdatedAt = list.RowCount, new(list.UpdatedAt.UTC())
		}
		response.Lists = append(response.Lists, item)
	}
	return response
}

func (s *Server) importDataset(w http.ResponseWriter, r *http.Request) error {
	options, err := parseImportOptions(r)
	if err != nil {
		return err
	}
	upload, err := s.spoolBody(r, domain.MaxCSVBytes)
	if err != nil {
		return err
	}
	defer func() { _ = upload.Close() }()
	dataset := r.PathValue("name")
	result, err := s.newImporter().Import(r.Context(), csvimport.Request{
		Dataset: dataset, File: upload, Encoding: r.URL.Query().Get("encoding"), Options: options,
		AuditEvent: new(newAuditEvent(r, domain.AuditImport, dataset)),
	})
	if importError, isInvalidFile := errors.AsType[*domain.ImportError](err); isInvalidFile {
		return writeJSON(w, http.StatusUnprocessableEntity, newImportErrorResponse(importError, getLocale(r)))
	}
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, result)
}

func parseImportOptions(r *http.Request) (domain.ImportOptions, error) {
	replace, replaceErr := parseBoolQuery(r, "replace")
	force, forceErr := parseBoolQuery(r, "force")
	options := domain.ImportOptions{Replace: replace != nil && *replace, Force: force != nil && *force}
	return options, cmp.Or(replaceErr, forceErr)
}

// spoolBody receives the whole body first, so that a slow upload does not hold a dataset's lock.
func (s *Server) spoolBody(r *http.Request, maxBytes int64) (*filestore.Upload, error) {
	// The part headers would pass as a CSV file's title, and the closing boundary as a row.
	if strings.HasPrefix(r.Header.Get("Content-Type"), "multipart/") {
		return nil, domain.NewError(codeRawBodyRequired, nil)
	}
	if r.ContentLength > maxBytes {
		return nil, domain.NewTooLargeError(maxBytes)
	}
	return s.files.Spool(requestReader{r.Body}, maxBytes)
}
