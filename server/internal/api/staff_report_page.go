package api

import (
	"context"
	"fmt"
	"net/http"
	"strconv"

	"pozornik/server/internal/domain"
	"pozornik/server/internal/filestore"
	"pozornik/server/internal/postgres"
)

type staffReportResponse struct {
	reportSummaryResponse
	domain.ReportDetails
	domain.ReportActivity
	Answers      []domain.LabeledValue `json:"answers"`
	PhotoURLs    []string              `json:"photo_urls"`
	LinkedNotice *linkedNotice         `json:"linked_notice"`
	Unit         *linkedUnit           `json:"unit"`
}

type linkedNotice struct {
	ID       string  `json:"id"`
	FullName *string `json:"full_name"`
}

type linkedUnit struct {
	ID   string  `json:"id"`
	Name *string `json:"name"`
}

func (s *Server) getStaffReport(w http.ResponseWriter, r *http.Request) error {
	var report domain.Report
	err := s.actOnReport(r, domain.AuditOpen, func(tx *postgres.Store, state domain.ReportState) (err error) {
		report, err = tx.GetReport(r.Context(), state.ID)
		return err
	})
	if err != nil {
		return err
	}
	response, err := s.buildStaffReportResponse(r.Context(), report, getLocale(r))
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, response)
}

func (s *Server) getStaffReportPhoto(w http.ResponseWriter, r *http.Request) error {
	var name string
	err := s.actOnReport(r, domain.AuditOpenPhoto, func(_ *postgres.Store, state domain.ReportState) error {
		index, err := strconv.Atoi(r.PathValue("index"))
		if err != nil || index < 0 || index >= len(state.PhotoNames) {
			return domain.ErrNotFound
		}
		name = state.PhotoNames[index]
		return nil
	})
	if err != nil {
		return err
	}
	return s.serveFile(w, r, filestore.AreaReportPhotos, name)
}

func (s *Server) buildStaffReportResponse(ctx context.Context, report domain.Report, locale domain.Locale) (staffReportResponse, error) {
	response := staffReportResponse{
		reportSummaryResponse: newReportSummaryResponse(report.ReportSummary, locale),
		ReportDetails:         report.ReportDetails,
		ReportActivity:        report.ReportActivity,
		Answers:               []domain.LabeledValue{},
		PhotoURLs:             make([]string, report.PhotoCount),
	}
	for index := range response.PhotoURLs {
		response.PhotoURLs[index] = fmt.Sprintf("%sreports/%s/photos/%d", staffPathPrefix, report.Reference, index)
	}
	if report.Kind == domain.ReportService {
		form, err := s.store.GetFormVersion(ctx, *report.ServiceID, *report.ServiceVersion)
		if err != nil {
			return response, err
		}
		response.Answers = domain.FormatAnswers(form.Fields, report.Answers, locale)
	}
	if id := report.LinkedNoticeID; id != nil {
		response.LinkedNotice = &linkedNotice{ID: *id, FullName: domain.ResolveOptionalText(report.LinkedNoticeName, locale)}
	}
	if id := report.UnitID; id != nil {
		response.Unit = &linkedUnit{ID: *id, Name: domain.ResolveOptionalText(report.UnitName, locale)}
	}
	return response, nil
}
