package domain

import "regexp"

var shortCodePattern = regexp.MustCompile(`^[0-9]{2,5}$`)

// EmergencyNumber is one row of the Emergency screen. The lowest Sort marks the police.
type EmergencyNumber struct {
	RecordMetadata
	Label  LocalizedText `json:"label"`
	Number string        `json:"number"`
	Icon   string        `json:"icon"`
	Color  string        `json:"color"`
	Sort   int           `json:"sort"`
}

// Normalize implements Record.
func (n *EmergencyNumber) Normalize() FieldErrors {
	failures := FieldErrors{}
	failures.normalizeRequiredText("label", &n.Label, maxNameLength)
	failures.normalizeAppearance(&n.Icon, &n.Color, "call")
	failures.checkSort(n.Sort)
	if n.Number = NormalizeText(n.Number); !IsValidPhone(n.Number) {
		failures.checkFormat("number", n.Number, shortCodePattern)
	}
	return failures
}

// SearchTexts implements Record.
func (n *EmergencyNumber) SearchTexts() []LocalizedText {
	return []LocalizedText{n.Label, {Sr: n.Number}}
}

// PublicEmergencyNumber is an EmergencyNumber in one locale.
type PublicEmergencyNumber struct {
	ID     string `json:"id"`
	Label  string `json:"label"`
	Number string `json:"number"`
	Icon   string `json:"icon"`
	Color  string `json:"color"`
	Sort   int    `json:"sort"`
}

// Resolve returns the number as citizens read it.
func (n *EmergencyNumber) Resolve(locale Locale) PublicEmergencyNumber {
	return PublicEmergencyNumber{
		ID:     n.ID,
		Label:  n.Label.Resolve(locale),
		Number: n.Number,
		Icon:   n.Icon,
		Color:  n.Color,
		Sort:   n.Sort,
	}
}
