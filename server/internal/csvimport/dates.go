package csvimport

import (
	"regexp"
	"strings"
	"time"

	"pozornik/server/internal/domain"
)

const (
	minYear = 1900
	maxYear = 2199
)

var (
	yearFirstPattern = regexp.MustCompile(`^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T\s]+(.+))?$`)
	dayFirstPattern  = regexp.MustCompile(`^(\d\d?)\.\s?(\d\d?)\.\s?(\d{4})\.?(?:,?\s+(.+))?$`)
	// Slashes and dashes are used with the day first and with the month first.
	ambiguousDatePattern = regexp.MustCompile(`^\d\d?[-/]\d\d?[-/]\d{2,4}\b`)

	// time.Parse accepts a fraction after the seconds without a layout element for it.
	clockLayouts = []string{
		"15:04:05", "15:04", "15:04:05Z07:00", "15:04Z07:00", "15:04:05Z0700", "15:04:05Z07", "3:04:05PM", "3:04PM",
	}
)

// parseTimestamp reads a date with an optional time of day. location applies
// when text has no offset, and a missing time is midnight.
func parseTimestamp(text string, location *time.Location) (time.Time, *domain.Error) {
	text = strings.Join(strings.Fields(text), " ")
	var date, clock string
	if parts := yearFirstPattern.FindStringSubmatch(text); parts != nil {
		date, clock = parts[1]+"-"+parts[2]+"-"+parts[3], parts[4]
	} else if parts := dayFirstPattern.FindStringSubmatch(text); parts != nil {
		date, clock = parts[3]+"-"+parts[2]+"-"+parts[1], parts[4]
	} else if ambiguousDatePattern.MatchString(text) {
		return time.Time{}, domain.NewError(domain.CodeAmbiguousDate, nil)
	}
	if clock = strings.ToUpper(strings.ReplaceAll(clock, " ", "")); clock == "" {
		clock = "00:00:00"
	}
	for _, layout := range clockLayouts {
		timestamp, err := time.ParseInLocation("2006-1-2 "+layout, date+" "+clock, location)
		if err == nil && timestamp.Year() >= minYear && timestamp.Year() <= maxYear {
			return timestamp, nil
		}
	}
	return time.Time{}, domain.NewError(domain.CodeUnreadableDate, nil)
}

// parseDate returns the calendar date as written, whatever time and offset follow it.
func parseDate(text string) (time.Time, *domain.Error) {
	timestamp, failure := parseTimestamp(text, time.UTC)
	year, month, day := timestamp.Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC), failure
}
