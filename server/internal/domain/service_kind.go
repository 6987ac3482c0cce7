package domain

import (
	"maps"
	"slices"
)

// ServiceKind selects the schema of a service's config and the screen that opens it.
type ServiceKind string

// serviceConfig is a pointer to the config struct of one kind. Its json tags are the kind's schema.
type serviceConfig interface {
	// normalize has the contract of Record.Normalize, with paths relative to the config.
	normalize() FieldErrors
	// resolve returns the config as the app reads it.
	resolve(locale Locale) any
}

// fileUser is implemented by a serviceConfig that can refer to uploaded files.
type fileUser interface {
	addFiles(usage *FileUsage)
}

type serviceKindDefinition struct {
	defaultIcon string
	newConfig   func() serviceConfig
}

var serviceKindDefinitions = map[ServiceKind]serviceKindDefinition{
	ServiceKindScreen: {"apps", func() serviceConfig { return &screenConfig{} }},
	ServiceKindSMS:    {"chatbox-ellipses", func() serviceConfig { return &smsConfig{} }},
	ServiceKindLookup: {"search", func() serviceConfig { return &LookupConfig{} }},
	ServiceKindForm:   {"create", func() serviceConfig { return &FormConfig{} }},
	ServiceKindPage:   {"document-text", func() serviceConfig { return &pageConfig{} }},
	ServiceKindLink:   {"open", func() serviceConfig { return &linkConfig{} }},
}

// ServiceKinds lists every ServiceKind.
var ServiceKinds = slices.Sorted(maps.Keys(serviceKindDefinitions))
