package domain

// ServiceGroup is a titled section of Home.
type ServiceGroup struct {
	RecordMetadata
	Title LocalizedText `json:"title"`
	Sort  int           `json:"sort"`
}

// Normalize implements Record.
func (g *ServiceGroup) Normalize() FieldErrors {
	errs := FieldErrors{}
	errs.normalizeRequiredText("title", &g.Title, maxNameLength)
	errs.checkSort(g.Sort)
	return errs
}

// SearchTexts implements Record.
func (g *ServiceGroup) SearchTexts() []LocalizedText { return []LocalizedText{g.Title} }
