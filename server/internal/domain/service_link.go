package domain

// ServiceKindLink opens a web page in the in-app browser.
const ServiceKindLink ServiceKind = "link"

type linkConfig struct {
	URL string `json:"url"`
}

func (c *linkConfig) normalize() FieldErrors {
	failures := FieldErrors{}
	failures.normalizeURL("url", &c.URL, isHTTPS)
	return failures
}

func (c *linkConfig) resolve(Locale) any { return c }
