package domain

// CodeContactChannelRequired refuses a media contact that has neither a phone nor an email.
const CodeContactChannelRequired Code = "contact_channel_required"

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
	errs := FieldErrors{}
	errs.normalizeRequiredText("role", &c.Role, maxNameLength)
	errs.normalizeRequiredText("person_title", &c.PersonTitle, maxNameLength)
	errs.checkSort(c.Sort)

	c.Phone, c.Email = NormalizeText(c.Phone), NormalizeText(c.Email)
	if c.Phone == "" && c.Email == "" {
		errs.Add("phone", CodeContactChannelRequired, nil)
	}
	if c.Phone != "" && !IsValidPhone(c.Phone) {
		errs.Add("phone", CodeInvalidPhone, nil)
	}
	if c.Email != "" && !IsValidEmail(c.Email) {
		errs.Add("email", CodeInvalidEmail, nil)
	}
	return errs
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
