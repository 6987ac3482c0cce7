package domain

// FAQItem is a question and its answer.
type FAQItem struct {
	RecordMetadata
	Topic      LocalizedText `json:"topic"`
	Question   LocalizedText `json:"question"`
	AnswerHTML LocalizedText `json:"answer_html"`
	Sort       int           `json:"sort"`
}

// Normalize implements Record.
func (i *FAQItem) Normalize() FieldErrors {
	failures := FieldErrors{}
	failures.normalizeRequiredText("topic", &i.Topic, maxNameLength)
	failures.normalizeRequiredText("question", &i.Question, maxSentenceLength)
	failures.normalizeRequiredHTML("answer_html", &i.AnswerHTML)
	failures.checkSort(i.Sort)
	return failures
}

// SearchTexts implements Record.
func (i *FAQItem) SearchTexts() []LocalizedText { return []LocalizedText{i.Topic, i.Question} }

// FileUsage implements Record.
func (i *FAQItem) FileUsage() FileUsage {
	usage := FileUsage{PublicFrom: &i.UpdatedAt}
	usage.addHTMLImages("answer_html", i.AnswerHTML)
	return usage
}

// PublicFAQItem is a FAQItem in one locale.
type PublicFAQItem struct {
	ID         string `json:"id"`
	Topic      string `json:"topic"`
	Question   string `json:"question"`
	AnswerHTML string `json:"answer_html"`
	Sort       int    `json:"sort"`
}

// Resolve returns the item as citizens read it.
func (i *FAQItem) Resolve(locale Locale) PublicFAQItem {
	return PublicFAQItem{
		ID:         i.ID,
		Topic:      i.Topic.Resolve(locale),
		Question:   i.Question.Resolve(locale),
		AnswerHTML: resolveHTML(i.AnswerHTML, locale),
		Sort:       i.Sort,
	}
}
