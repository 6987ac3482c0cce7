package domain

// CodeInvalidParent refuses a parent_id that names no directorate.
const CodeInvalidParent Code = "invalid_parent"

// UnitType is the level of a police unit.
type UnitType string

// The types of a police unit.
const (
	UnitDirectorate UnitType = "directorate"
	UnitStation     UnitType = "station"
)

// UnitTypes lists every UnitType.
var UnitTypes = []UnitType{UnitDirectorate, UnitStation}

// PoliceUnit is a directorate or a station.
type PoliceUnit struct {
	RecordMetadata
	Type    UnitType      `json:"type"`
	Name    LocalizedText `json:"name"`
	Address LocalizedText `json:"address"`
	// Lat and Lon are pointers so that an absent coordinate is refused instead of read as 0.
	Lat   *float64 `json:"lat"`
	Lon   *float64 `json:"lon"`
	Phone string   `json:"phone"`
	// ParentID names the directorate of a station.
	ParentID *string        `json:"parent_id"`
	Hours    *LocalizedText `json:"hours"`
}

// Normalize implements Record.
func (u *PoliceUnit) Normalize() FieldErrors {
	failures := FieldErrors{}
	checkOption(failures, "type", u.Type, UnitTypes...)
	failures.normalizeRequiredText("name", &u.Name, maxNameLength)
	failures.normalizeRequiredText("address", &u.Address, maxSentenceLength)
	u.Hours = failures.normalizeOptionalText("hours", u.Hours, maxSentenceLength)
	failures.checkCoordinates(u.Lat, u.Lon)

	if u.Phone = NormalizeText(u.Phone); u.Phone == "" {
		failures.Add("phone", CodeRequired, nil)
	} else if !IsValidPhone(u.Phone) {
		failures.Add("phone", CodeInvalidPhone, nil)
	}
	if u.ParentID = normalizeOptionalString(u.ParentID); u.ParentID != nil && u.Type == UnitDirectorate {
		failures.Add("parent_id", CodeNotAllowed, nil)
	}
	return failures
}

// SearchTexts implements Record.
func (u *PoliceUnit) SearchTexts() []LocalizedText { return []LocalizedText{u.Name, u.Address} }

// PublicPoliceUnit is a PoliceUnit in one locale.
type PublicPoliceUnit struct {
	ID       string   `json:"id"`
	Type     UnitType `json:"type"`
	Name     string   `json:"name"`
	Address  string   `json:"address"`
	Lat      float64  `json:"lat"`
	Lon      float64  `json:"lon"`
	Phone    string   `json:"phone"`
	ParentID *string  `json:"parent_id"`
	Hours    *string  `json:"hours"`
}

// Resolve returns a valid unit as citizens read it.
func (u *PoliceUnit) Resolve(locale Locale) PublicPoliceUnit {
	return PublicPoliceUnit{
		ID:       u.ID,
		Type:     u.Type,
		Name:     u.Name.Resolve(locale),
		Address:  u.Address.Resolve(locale),
		Lat:      *u.Lat,
		Lon:      *u.Lon,
		Phone:    u.Phone,
		ParentID: u.ParentID,
		Hours:    ResolveOptionalText(u.Hours, locale),
	}
}
