package domain

// ServiceGroup is a titled section of Home.
type ServiceGroup struct {
	RecordMetadata
	Title LocalizedText `json:"title"`
	Sort  int           `json:"sort"`
}

// Normalize implements Record.
func (g *ServiceGroup) Normalize() FieldErrors {
	failures := FieldErrors{}
	failures.normalizeRequiredText("title", &g.Title, maxNameLength)
	failures.checkSort(g.Sort)
	return failures
}

// SearchTexts implements Record.
func (g *ServiceGroup) SearchTexts() []LocalizedText { return []LocalizedText{g.Title} }
