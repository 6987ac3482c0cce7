package domain

import "pozornik/server/internal/translit"

// Language is the language of a reply.
type Language string

// The supported languages.
const (
	LanguageSerbian Language = "sr"
	LanguageEnglish Language = "en"
)

// Script is the alphabet of Serbian text.
type Script string

// The supported scripts.
const (
	ScriptCyrillic Script = "cyrillic"
	ScriptLatin    Script = "latin"
)

// Locale selects the text of a reply. Script also matters for English, which
// falls back to Serbian. The zero value is Serbian Cyrillic.
type Locale struct {
	Language Language
	Script   Script
}

// ApplyScript returns Serbian text in the locale's script.
func (l Locale) ApplyScript(serbianText string) string {
	if l.Script == ScriptLatin {
		return translit.ToLatin(serbianText)
	}
	return serbianText
}

// LocalizedText is Serbian Cyrillic text with an optional English translation.
type LocalizedText struct {
	Sr string `json:"sr"`
	En string `json:"en,omitempty"`
}

// Resolve returns English when locale asks for it and a translation exists,
// otherwise Serbian in the locale's script.
func (t LocalizedText) Resolve(locale Locale) string {
	if locale.Language == LanguageEnglish && t.En != "" {
		return t.En
	}
	return locale.ApplyScript(t.Sr)
}

// Normalize applies NormalizeText to both languages.
func (t LocalizedText) Normalize() LocalizedText {
	return LocalizedText{Sr: NormalizeText(t.Sr), En: NormalizeText(t.En)}
}

// ResolveOptionalText returns nil for absent text.
func ResolveOptionalText(text *LocalizedText, locale Locale) *string {
	if text == nil {
		return nil
	}
	return new(text.Resolve(locale))
}
