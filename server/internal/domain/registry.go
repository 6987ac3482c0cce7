package domain

import (
	_ "embed"
	"encoding/json"
	"fmt"
)

//go:embed default_registry.json
var defaultRegistryJSON []byte

// Registry holds groups and their services, each in display order.
type Registry struct {
	Groups   []*ServiceGroup `json:"groups"`
	Services []*Service      `json:"services"`
}

// ParseDefaultRegistry returns the built-in groups and screens, validated and normalized.
func ParseDefaultRegistry() (Registry, error) {
	var registry Registry
	if err := json.Unmarshal(defaultRegistryJSON, &registry); err != nil {
		return Registry{}, fmt.Errorf("parse default_registry.json: %w", err)
	}
	for _, group := range registry.Groups {
		if err := ValidateRecord(group); err != nil {
			return Registry{}, fmt.Errorf("validate default group %q: %w", group.ID, err)
		}
	}
	for _, service := range registry.Services {
		service.Version = 1
		if err := ValidateRecord(service); err != nil {
			return Registry{}, fmt.Errorf("validate default service %q: %w", service.ID, err)
		}
	}
	return registry, nil
}

// PublicRegistry is the Registry in one locale, without hidden services.
type PublicRegistry struct {
	Groups []PublicServiceGroup `json:"groups"`
}

// PublicServiceGroup is a ServiceGroup in one locale, with its services.
type PublicServiceGroup struct {
	ID       string          `json:"id"`
	Title    string          `json:"title"`
	Services []PublicService `json:"services"`
}

// PublicService is a Service in one locale.
type PublicService struct {
	ID            string        `json:"id"`
	GroupID       string        `json:"group_id"`
	Kind          ServiceKind   `json:"kind"`
	Title         string        `json:"title"`
	Description   *string       `json:"description"`
	Icon          string        `json:"icon"`
	Color         string        `json:"color"`
	Layout        string        `json:"layout"`
	Sort          int           `json:"sort"`
	Status        ServiceStatus `json:"status"`
	StatusMessage *string       `json:"status_message"`
	MinAppVersion *string       `json:"min_app_version"`
	Version       int           `json:"version"`
	Config        any           `json:"config"`
}

// Resolve returns the registry as the app reads it. A service whose config this
// server cannot read is left out, so that it does not take the others down.
func (r Registry) Resolve(locale Locale) PublicRegistry {
	servicesByGroupID := map[string][]PublicService{}
	for _, service := range r.Services {
		if config := service.decodeConfig(); config != nil && service.Status != ServiceHidden {
			servicesByGroupID[service.GroupID] = append(servicesByGroupID[service.GroupID], service.resolve(config, locale))
		}
	}
	groups := make([]PublicServiceGroup, len(r.Groups))
	for index, group := range r.Groups {
		groups[index] = PublicServiceGroup{
			ID:       group.ID,
			Title:    group.Title.Resolve(locale),
			Services: append([]PublicService{}, servicesByGroupID[group.ID]...),
		}
	}
	return PublicRegistry{Groups: groups}
}

func (s *Service) resolve(config serviceConfig, locale Locale) PublicService {
	public := PublicService{
		ID:            s.ID,
		GroupID:       s.GroupID,
		Kind:          s.Kind,
		Title:         s.Title.Resolve(locale),
		Description:   ResolveOptionalText(s.Description, locale),
		Icon:          s.Icon,
		Color:         s.Color,
		Layout:        s.Layout,
		Sort:          s.Sort,
		Status:        s.Status,
		MinAppVersion: s.MinAppVersion,
		Version:       s.Version,
		Config:        config.resolve(locale),
	}
	if s.Status == ServicePaused {
		public.StatusMessage = ResolveOptionalText(s.StatusMessage, locale)
	}
	return public
}
