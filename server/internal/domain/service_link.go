package domain

// ServiceKindLink opens a web page in the in-app browser.
const ServiceKindLink ServiceKind = "link"

type linkConfig struct {
	URL string `json:"url"`
}

func (c *linkConfig) normalize() FieldErrors {
	errs := FieldErrors{}
	errs.normalizeURL("url", &c.URL, isHTTPS)
	return errs
}

func (c *linkConfig) resolve(Locale) any { return c }
