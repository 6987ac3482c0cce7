package domain

import (
	"maps"
	"slices"
)

// ServiceKindScreen opens a screen that is built into the app.
const ServiceKindScreen ServiceKind = "screen"

// screenParameters maps each built-in screen to its optional parameters and their values.
var screenParameters = map[string]map[string][]string{
	"violation_check":   nil,
	"document_check":    nil,
	"crime_report":      nil,
	"corruption_report": nil,
	"feedback":          nil,
	"my_reports":        nil,
	"articles":          {"category": convertToStrings(ArticleCategories)},
	"media_contacts":    nil,
	"wanted_notices":    {"kind": convertToStrings(NoticeKinds)},
	"faq":               nil,
	"live_view":         nil,
	"units":             {"type": convertToStrings(UnitTypes)},
	"emergency":         nil,
	"sms_services":      nil,
}

type screenConfig struct {
	Screen string            `json:"screen"`
	Params map[string]string `json:"params,omitempty"`
}

func (c *screenConfig) normalize() FieldErrors {
	failures := FieldErrors{}
	checkOption(failures, "screen", c.Screen, slices.Collect(maps.Keys(screenParameters))...)
	maps.DeleteFunc(c.Params, func(_, value string) bool { return value == "" })
	for name, value := range c.Params {
		if options, isKnown := screenParameters[c.Screen][name]; isKnown {
			checkOption(failures, "params."+name, value, options...)
		} else {
			failures.addSchemaError("params."+name, CodeUnknownProperty)
		}
	}
	return failures
}

func (c *screenConfig) resolve(Locale) any { return c }

func convertToStrings[T ~string](values []T) []string {
	texts := make([]string, len(values))
	for index, value := range values {
		texts[index] = string(value)
	}
	return texts
}
