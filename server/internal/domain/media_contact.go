package domain

// MediaContact is a person or office that answers journalists.
type MediaContact struct {
	RecordMetadata
	Role        LocalizedText `json:"role"`
	PersonTitle LocalizedText `json:"person_title"`
	Phone       string        `json:"phone"`
	Email       string        `json:"email"`
	Sort        int           `json:"sort"`
}

// Normalize implements Record.
func (c *MediaContact) Normalize() FieldErrors {
	failures := FieldErrors{}
	failures.normalizeRequiredText("role", &c.Role, maxNameLength)
	failures.normalizeRequiredText("person_title", &c.PersonTitle, maxNameLength)
	failures.checkSort(c.Sort)

	c.Phone, c.Email = NormalizeText(c.Phone), NormalizeText(c.Email)
	if c.Phone == "" && c.Email == "" {
		failures.Add("phone", CodeContactRequired, nil)
	}
	if c.Phone != "" && !IsValidPhone(c.Phone) {
		failures.Add("phone", CodeInvalidPhone, nil)
	}
	if c.Email != "" && !IsValidEmail(c.Email) {
		failures.Add("email", CodeInvalidEmail, nil)
	}
	return failures
}

// SearchTexts implements Record.
func (c *MediaContact) SearchTexts() []LocalizedText { return []LocalizedText{c.Role, c.PersonTitle} }

// PublicMediaContact is a MediaContact in one locale.
type PublicMediaContact struct {
	ID          string `json:"id"`
	Role        string `json:"role"`
	PersonTitle string `json:"person_title"`
	Phone       string `json:"phone"`
	Email       string `json:"email"`
	Sort        int    `json:"sort"`
}

// Resolve returns the contact as citizens read it.
func (c *MediaContact) Resolve(locale Locale) PublicMediaContact {
	return PublicMediaContact{
		ID:          c.ID,
		Role:        c.Role.Resolve(locale),
		PersonTitle: c.PersonTitle.Resolve(locale),
		Phone:       c.Phone,
		Email:       c.Email,
		Sort:        c.Sort,
	}
}
