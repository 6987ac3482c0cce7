package domain

// ServiceKindPage is an information page that the app keeps for offline reading.
const ServiceKindPage ServiceKind = "page"

type pageConfig struct {
	BodyHTML LocalizedText `json:"body_html"`
}

type publicPageConfig struct {
	BodyHTML string `json:"body_html"`
}

func (c *pageConfig) normalize() FieldErrors {
	failures := FieldErrors{}
	failures.normalizeRequiredHTML("body_html", &c.BodyHTML)
	return failures
}

func (c *pageConfig) resolve(locale Locale) any {
	return publicPageConfig{BodyHTML: resolveHTML(c.BodyHTML, locale)}
}

func (c *pageConfig) addFiles(usage *FileUsage) {
	usage.addHTMLImages("config.body_html", c.BodyHTML)
}
