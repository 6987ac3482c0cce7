package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"pozornik/server/internal/domain"
)

// A total counts at most this many reports from the start of the page, so that the inbox's
// response time does not grow with the table. A search reads table rows to count them.
const (
	maxCountedReports       = 100_000
	maxCountedSearchResults = 1000
)

// reportSummaryColumns is in the order of domain.ReportSummary's fields.
const reportSummaryColumns = `
	reference, kind, subkind, inbox, review_status, left(text, 120),
	(SELECT title FROM services WHERE id = service_id),
	cardinality(photo_names), awaiting_reply,
	(SELECT jsonb_build_object('id', id, 'email', email) FROM accounts WHERE id = assignee_id),
	received_at`

// ListReports returns one page of the matching reports, newest first, and their capped total.
func (s *Store) ListReports(ctx context.Context, filter domain.ReportFilter, page domain.Page) ([]domain.ReportSummary, int, error) {
	condition, args := buildReportCondition(filter)
	isSearch, maxTotal := args["search"] != nil, page.Offset()+maxCountedReports
	idsColumn := `NULL::bigint[]`
	if isSearch {
		maxTotal, idsColumn = page.Offset()+maxCountedSearchResults, `array_agg(id)`
	}
	args["size"], args["offset"], args["max_total"] = page.Size, page.Offset(), maxTotal

	var total int
	var ids []int64
	err := s.db.QueryRow(ctx, `
		SELECT count(*), `+idsColumn+` FROM (SELECT id FROM reports WHERE `+condition+` LIMIT @max_total) AS matches`,
		planOnEachCall, args).Scan(&total, &ids)
	if err != nil {
		return nil, 0, fmt.Errorf("count reports: %w", err)
	}
	if total <= page.Offset() {
		return nil, total, nil
	}
	// A search below the cap has found all its matches, and need not run again.
	if isSearch && total < maxTotal {
		condition, args["ids"] = `id = ANY (@ids) AND inbox = ANY (@inboxes)`, ids
	}
	rows, _ := s.db.Query(ctx, `
		SELECT`+reportSummaryColumns+` FROM reports
		WHERE id IN (SELECT id FROM reports WHERE `+condition+` ORDER BY received_at DESC, id DESC LIMIT @size OFFSET @offset)
		ORDER BY received_at DESC, id DESC`,
		planOnEachCall, args)
	summaries, err := pgx.CollectRows(rows, pgx.RowToStructByPos[domain.ReportSummary])
	if err != nil {
		return nil, 0, fmt.Errorf("list reports: %w", err)
	}
	return summaries, total, nil
}

func buildReportCondition(filter domain.ReportFilter) (string, pgx.NamedArgs) {
	conditions, args := []string{`inbox = ANY (@inboxes)`}, pgx.NamedArgs{"inboxes": filter.Inboxes}
	addCondition := func(isSet bool, condition, name string, value any) {
		if isSet {
			conditions, args[name] = append(conditions, condition), value
		}
	}
	addCondition(filter.Kind != "", `kind = @kind`, "kind", filter.Kind)
	addCondition(filter.ReviewStatus != "", `review_status = @status`, "status", filter.ReviewStatus)
	addCondition(filter.AssigneeID != "", `assignee_id = @assignee`, "assignee", filter.AssigneeID)
	addCondition(!filter.ReceivedFrom.IsZero(), `received_at >= @from`, "from", filter.ReceivedFrom)
	addCondition(!filter.ReceivedBefore.IsZero(), `received_at < @before`, "before", filter.ReceivedBefore)
	terms := splitSearchTerms(filter.Search)
	searchCondition, searchArgument := buildReportSearchCondition(terms)
	addCondition(len(terms) > 0, searchCondition, "search", searchArgument)
	return strings.Join(conditions, " AND "), args
}

// GetReport returns the staff's view of the report that LockStaffReport returned.
func (s *Store) GetReport(ctx context.Context, id int64) (domain.Report, error) {
	rows, _ := s.db.Query(ctx, `
		SELECT`+reportSummaryColumns+`,
			text, place_text, lat, lon, event_at, created_at, contact,
			linked_notice_id, unit_id, service_id, service_version, answers,`+
		statusHistoryColumn+`,`+messagesColumn+`,`+notesColumn+`,
			(SELECT full_name FROM wanted_notices WHERE id = linked_notice_id),
			(SELECT name FROM units WHERE id = unit_id)
		FROM reports WHERE id = $1`,
		id)
	report, err := pgx.CollectExactlyOneRow(rows, pgx.RowToStructByPos[domain.Report])
	if err != nil {
		return domain.Report{}, fmt.Errorf("get report: %w", mapNotFound(err))
	}
	return report, nil
}
