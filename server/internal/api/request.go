package api

import (
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/language"

	"pozornik/server/internal/domain"
)

const (
	defaultStaffPageSize = 25
	maxStaffPageSize     = 500
	maxPageNumber        = 1_000_000
	maxSearchLength      = 200
)

// validateURL refuses a URL that PostgreSQL could not take as text, and an unknown script.
func validateURL(r *http.Request) error {
	query, err := url.QueryUnescape(r.URL.RawQuery)
	if err != nil || !isStorableText(query) || !isStorableText(r.URL.Path) {
		return errMalformedRequest
	}
	_, err = parseEnumQuery(r, "script", domain.ScriptCyrillic, domain.ScriptLatin)
	return err
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func getLocale(r *http.Request) domain.Locale {
	locale := domain.Locale{Language: selectLanguage(r.Header.Get("Accept-Language")), Script: domain.ScriptCyrillic}
	if domain.Script(r.URL.Query().Get("script")) == domain.ScriptLatin {
		locale.Script = domain.ScriptLatin
	}
	return locale
}

// selectLanguage returns English when the header prefers it to every language of the region.
func selectLanguage(acceptLanguage string) domain.Language {
	// The app's own two values need no parsing, which is a measurable part of a cached read.
	if exact := domain.Language(acceptLanguage); exact == domain.LanguageSerbian || exact == domain.LanguageEnglish {
		return exact
	}
	tags, _, _ := language.ParseAcceptLanguage(acceptLanguage) // A malformed header has no tags.
	for _, tag := range tags {
		switch base, _, _ := tag.Raw(); base.String() {
		case "en":
			return domain.LanguageEnglish
		case "sr", "bs", "hr":
			return domain.LanguageSerbian
		}
	}
	return domain.LanguageSerbian
}

// getBearerToken returns "" when the request has no bearer token.
func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func parseStaffPage(r *http.Request) (domain.Page, error) {
	return parsePage(r, defaultStaffPageSize, maxStaffPageSize)
}

func parsePage(r *http.Request, defaultSize, maxSize int) (domain.Page, error) {
	number, err := parsePositiveQuery(r, "page", 1, maxPageNumber)
	if err != nil {
		return domain.Page{}, err
	}
	size, err := parsePositiveQuery(r, "size", defaultSize, maxSize)
	return domain.Page{Number: number, Size: size}, err
}

func parsePositiveQuery(r *http.Request, name string, defaultValue, maxValue int) (int, error) {
	text := r.URL.Query().Get(name)
	if text == "" {
		return defaultValue, nil
	}
	value, err := strconv.Atoi(text)
	if err != nil {
		return 0, newMalformedFieldError(name, domain.CodeInvalidType)
	}
	if value < 1 || value > maxValue {
		return 0, domain.NewFieldError(name, domain.CodeOutOfRange, domain.Params{"min": 1, "max": maxValue})
	}
	return value, nil
}

func parseSearch(r *http.Request) (string, error) {
	search := domain.NormalizeText(r.URL.Query().Get("q"))
	failures := domain.FieldErrors{}
	failures.CheckLength("q", search, 0, maxSearchLength)
	return search, failures.Err()
}

// parseBoolQuery returns nil when the parameter is absent.
func parseBoolQuery(r *http.Request, name string) (*bool, error) {
	text := r.URL.Query().Get(name)
	if text == "" {
		return nil, nil
	}
	value, err := strconv.ParseBool(text)
	if err != nil {
		return nil, newMalformedFieldError(name, domain.CodeInvalidType)
	}
	return &value, nil
}

// parseEnumQuery returns "" when the parameter is absent.
func parseEnumQuery[T ~string](r *http.Request, name string, allowed ...T) (T, error) {
	value := T(r.URL.Query().Get(name))
	if value != "" && !slices.Contains(allowed, value) {
		return "", domain.NewFieldError(name, domain.CodeInvalidOption, nil)
	}
	return value, nil
}
