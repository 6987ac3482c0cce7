package domain

import (
	"cmp"
	"math"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const (
	maxNameLength      = 120
	maxSentenceLength  = 300
	maxParagraphLength = 4000
	maxURLLength       = 2000
	maxSort            = 1_000_000
	maxLatitude        = 90
	maxLongitude       = 180
	defaultColor       = "primary"
)

var (
	colors      = []string{defaultColor, "danger", "success", "warning", "violet"}
	iconPattern = regexp.MustCompile(`^[a-z][a-z0-9-]{0,59}$`)
)

// normalizeRequiredText normalizes text in place.
func (f FieldErrors) normalizeRequiredText(path string, text *LocalizedText, maxLength int) {
	*text = text.Normalize()
	f.checkLocalizedText(path, *text, maxLength)
}

// checkLocalizedText requires Serbian, and leaves English optional.
func (f FieldErrors) checkLocalizedText(path string, text LocalizedText, maxLength int) {
	f.CheckLength(path+".sr", text.Sr, 1, maxLength)
	f.CheckLength(path+".en", text.En, 0, maxLength)
}

// normalizeOptionalText returns nil for blank text, which is how a form sends an untouched input.
func (f FieldErrors) normalizeOptionalText(path string, text *LocalizedText, maxLength int) *LocalizedText {
	if text == nil || text.Normalize() == (LocalizedText{}) {
		return nil
	}
	f.normalizeRequiredText(path, text, maxLength)
	return text
}

func (f FieldErrors) normalizeAppearance(icon, color *string, defaultIcon string) {
	*icon = cmp.Or(NormalizeText(*icon), defaultIcon)
	*color = cmp.Or(NormalizeText(*color), defaultColor)
	f.checkFormat("icon", *icon, iconPattern)
	checkOption(f, "color", *color, colors...)
}

func (f FieldErrors) checkFormat(path, value string, pattern *regexp.Regexp) {
	switch {
	case value == "":
		f.Add(path, CodeRequired, nil)
	case !pattern.MatchString(value):
		f.Add(path, CodeInvalidFormat, nil)
	}
}

func (f FieldErrors) checkRange(path string, value, minValue, maxValue int) {
	if value < minValue || value > maxValue {
		f.Add(path, CodeOutOfRange, Params{"min": minValue, "max": maxValue})
	}
}

func (f FieldErrors) checkCoordinates(lat, lon *float64) {
	f.checkDegrees("lat", lat, maxLatitude)
	f.checkDegrees("lon", lon, maxLongitude)
}

func (f FieldErrors) checkDegrees(path string, degrees *float64, maxDegrees float64) {
	switch {
	case degrees == nil:
		f.Add(path, CodeRequired, nil)
	case math.Abs(*degrees) > maxDegrees:
		f.Add(path, CodeOutOfRange, Params{"min": -maxDegrees, "max": maxDegrees})
	}
}

func (f FieldErrors) checkSort(sort int) {
	f.checkRange("sort", sort, -maxSort, maxSort)
}

// checkItemCount reports whether count is valid, so that the items of an oversized list can be skipped.
func (f FieldErrors) checkItemCount(path string, count, maxCount int) bool {
	if count > maxCount {
		f.Add(path, CodeTooMany, Params{"max": maxCount})
	}
	return count <= maxCount
}

func (f FieldErrors) normalizeURL(path string, rawURL *string, isAllowed func(*url.URL) bool) {
	*rawURL = NormalizeText(*rawURL)
	f.CheckLength(path, *rawURL, 1, maxURLLength)
	// Credentials are refused because the URL is published to every phone.
	parsed, err := url.Parse(*rawURL)
	if err != nil || parsed.Hostname() == "" || parsed.User != nil ||
		strings.ContainsFunc(*rawURL, unicode.IsSpace) || !isAllowed(parsed) {
		f.Add(path, CodeInvalidURL, nil)
		return
	}
	// parsed.Scheme is lower case, which is what the app compares with.
	*rawURL = parsed.Scheme + (*rawURL)[len(parsed.Scheme):]
}

func isHTTPS(address *url.URL) bool {
	return address.Scheme == "https"
}

func isHTTPSOrLoopback(address *url.URL) bool {
	ip, err := netip.ParseAddr(address.Hostname())
	isLoopback := address.Hostname() == "localhost" || (err == nil && ip.IsLoopback())
	return isHTTPS(address) || (address.Scheme == "http" && isLoopback)
}

func checkOption[T ~string](failures FieldErrors, path string, value T, options ...T) {
	switch {
	case value == "":
		failures.Add(path, CodeRequired, nil)
	case !slices.Contains(options, value):
		failures.Add(path, CodeInvalidOption, nil)
	}
}
