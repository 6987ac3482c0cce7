package api

import (
	"cmp"
	"net/http"
	"slices"
	"time"

	"pozornik/server/internal/domain"
)

type reportSummaryResponse struct {
	domain.ReportSummary
	ServiceTitle *string `json:"service_title"`
}

func newReportSummaryResponse(summary domain.ReportSummary, locale domain.Locale) reportSummaryResponse {
	return reportSummaryResponse{ReportSummary: summary, ServiceTitle: domain.ResolveOptionalText(summary.ServiceTitle, locale)}
}

func (s *Server) listStaffReports(w http.ResponseWriter, r *http.Request) error {
	page, pageErr := parseStaffPage(r)
	filter, filterErr := s.parseReportFilter(r)
	if err := cmp.Or(pageErr, filterErr); err != nil {
		return err
	}
	summaries, total, err := s.store.ListReports(r.Context(), filter, page)
	if err != nil {
		return err
	}
	locale := getLocale(r)
	items := make([]reportSummaryResponse, len(summaries))
	for index, summary := range summaries {
		items[index] = newReportSummaryResponse(summary, locale)
	}
	return writeJSON(w, http.StatusOK, newPage(items, total))
}

// parseReportFilter returns a filter that never reaches beyond the caller's inboxes.
func (s *Server) parseReportFilter(r *http.Request) (domain.ReportFilter, error) {
	search, searchErr := parseSearch(r)
	kind, kindErr := parseEnumQuery(r, "kind", domain.ReportKinds...)
	status, statusErr := parseEnumQuery(r, "review_status", domain.ReviewStatuses...)
	inbox, inboxErr := parseEnumQuery(r, "inbox", domain.Inboxes...)
	assignedToMe, assignedErr := parseBoolQuery(r, "assigned_to_me")
	firstDay, firstDayErr := s.parseDayQuery(r, "from")
	lastDay, lastDayErr := s.parseDayQuery(r, "to")

	account := getAccount(r)
	filter := domain.ReportFilter{Inboxes: account.ListInboxes(), Kind: kind, ReviewStatus: status, ReceivedFrom: firstDay, Search: search}
	if inbox != "" {
		filter.Inboxes = slices.DeleteFunc(filter.Inboxes, func(allowed domain.Inbox) bool { return allowed != inbox })
	}
	if assignedToMe != nil && *assignedToMe {
		filter.AssigneeID = account.ID
	}
	if !lastDay.IsZero() {
		filter.ReceivedBefore = lastDay.AddDate(0, 0, 1)
	}
	return filter, cmp.Or(searchErr, kindErr, statusErr, inboxErr, assignedErr, firstDayErr, lastDayErr)
}

// parseDayQuery returns the start of the day in TIME_ZONE, or the zero time when the parameter is absent.
func (s *Server) parseDayQuery(r *http.Request, name string) (time.Time, error) {
	text := r.URL.Query().Get(name)
	if text == "" {
		return time.Time{}, nil
	}
	day, err := time.ParseInLocation(time.DateOnly, text, s.config.TimeZone)
	if err != nil {
		return time.Time{}, domain.NewFieldError(name, domain.CodeInvalidDate, nil)
	}
	return day, nil
}
