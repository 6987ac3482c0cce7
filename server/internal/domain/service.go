package domain

import (
	"cmp"
	"encoding/json"
	"reflect"
	"regexp"
)

// CodeReservedID refuses a service id that names a built-in dataset, since a lookup's id names its dataset.
const CodeReservedID Code = "reserved_id"

// ServiceStatus tells whether citizens see a service and may use it.
type ServiceStatus string

// The statuses of a service.
const (
	ServiceActive ServiceStatus = "active"
	ServicePaused ServiceStatus = "paused"
	ServiceHidden ServiceStatus = "hidden"
)

var appVersionPattern = regexp.MustCompile(`^[0-9]{1,6}\.[0-9]{1,6}\.[0-9]{1,6}$`)

// Service is one entry of the registry that Home is rendered from.
type Service struct {
	RecordMetadata
	GroupID       string         `json:"group_id"`
	Kind          ServiceKind    `json:"kind"`
	Title         LocalizedText  `json:"title"`
	Description   *LocalizedText `json:"description"`
	Icon          string         `json:"icon"`
	Color         string         `json:"color"`
	Layout        string         `json:"layout"`
	Sort          int            `json:"sort"`
	Status        ServiceStatus  `json:"status"`
	StatusMessage *LocalizedText `json:"status_message"`
	MinAppVersion *string        `json:"min_app_version"`
	// Version counts the changes of Config.
	Version int `json:"version"`
	// Config has the schema of Kind.
	Config json.RawMessage `json:"config"`
}

// Normalize implements Record.
func (s *Service) Normalize() FieldErrors {
	failures := FieldErrors{}
	if s.ID == DatasetInvalidDocuments || s.ID == DatasetViolations {
		failures.Add("id", CodeReservedID, nil)
	}
	failures.checkFormat("group_id", s.GroupID, recordIDPattern)
	failures.normalizeRequiredText("title", &s.Title, maxNameLength)
	s.Description = failures.normalizeOptionalText("description", s.Description, maxSentenceLength)
	s.StatusMessage = failures.normalizeOptionalText("status_message", s.StatusMessage, maxSentenceLength)
	s.Layout = cmp.Or(s.Layout, "row")
	checkOption(failures, "layout", s.Layout, "tile", "card", "row")
	s.Status = cmp.Or(s.Status, ServiceActive)
	checkOption(failures, "status", s.Status, ServiceActive, ServicePaused, ServiceHidden)
	failures.checkSort(s.Sort)
	if s.MinAppVersion = normalizeOptionalString(s.MinAppVersion); s.MinAppVersion != nil {
		failures.checkFormat("min_app_version", *s.MinAppVersion, appVersionPattern)
	}

	checkOption(failures, "kind", s.Kind, ServiceKinds...)
	if definition, isKnown := serviceKindDefinitions[s.Kind]; isKnown {
		failures.normalizeAppearance(&s.Icon, &s.Color, definition.defaultIcon)
		s.normalizeConfig(failures, definition.newConfig())
	}
	return failures
}

func (s *Service) normalizeConfig(failures FieldErrors, config serviceConfig) {
	if !failures.decodeStrictJSON("config", s.Config, config) {
		return
	}
	failures.Merge("config", config.normalize())
	var err error
	if s.Config, err = json.Marshal(config); err != nil {
		failures.Add("config", CodeInvalidFormat, nil)
	}
}

// SetVersion numbers the service after previous, which is nil for a new service.
func (s *Service) SetVersion(previous *Service) error {
	if previous == nil {
		s.Version = 1
		return nil
	}
	if s.Kind != previous.Kind {
		return NewFieldError("kind", CodeImmutable, nil)
	}
	s.Version = previous.Version
	if !reflect.DeepEqual(s.decodeConfig(), previous.decodeConfig()) {
		s.Version++
	}
	return nil
}

// decodeConfig returns the config of a validated service. It returns nil when a newer
// server stored a kind or config that this one cannot read, as happens during an upgrade.
func (s *Service) decodeConfig() serviceConfig {
	definition, isKnown := serviceKindDefinitions[s.Kind]
	if !isKnown {
		return nil
	}
	config := definition.newConfig()
	if json.Unmarshal(s.Config, config) != nil {
		return nil
	}
	return config
}

// SearchTexts implements Record.
func (s *Service) SearchTexts() []LocalizedText { return []LocalizedText{s.Title, {Sr: s.ID}} }

// FileUsage implements Record.
func (s *Service) FileUsage() FileUsage {
	var usage FileUsage
	if config, usesFiles := s.decodeConfig().(fileUser); usesFiles {
		config.addFiles(&usage)
	}
	if s.Status != ServiceHidden {
		usage.PublicFrom = &s.UpdatedAt
	}
	return usage
}
