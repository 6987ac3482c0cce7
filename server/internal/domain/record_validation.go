package domain

import (
	"cmp"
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
	defaultColor       = "primary"
)

var (
	colors      = []string{defaultColor, "danger", "success", "warning", "violet"}
	iconPattern = regexp.MustCompile(`^[a-z][a-z0-9-]{0,59}$`)
)

// normalizeRequiredText normalizes text in place. Serbian is required and English is optional.
func (f FieldErrors) normalizeRequiredText(path string, text *LocalizedText, maxLength int) {
	*text = text.Normalize()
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

func checkOption[T ~string](errs FieldErrors, path string, value T, options ...T) {
	switch {
	case value == "":
		errs.Add(path, CodeRequired, nil)
	case !slices.Contains(options, value):
		errs.Add(path, CodeInvalidOption, nil)
	}
}

// normalizeOptionalString returns nil for blank text.
func normalizeOptionalString(text *string) *string {
	if text == nil || NormalizeText(*text) == "" {
		return nil
	}
	return new(NormalizeText(*text))
}

// resolveOptionalText returns nil for absent text.
func resolveOptionalText(text *LocalizedText, locale Locale) *string {
	if text == nil {
		return nil
	}
	return new(text.Resolve(locale))
}
