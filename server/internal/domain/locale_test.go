package domain

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLocalizedText_ResolvesForLocale(t *testing.T) {
	text := LocalizedText{Sr: "Пасош", En: "Passport"}
	for locale, expected := range map[Locale]string{
		{}:                                "Пасош",
		{LanguageSerbian, ScriptLatin}:    "Pasoš",
		{LanguageEnglish, ScriptCyrillic}: "Passport",
	} {
		assert.Equal(t, expected, text.Resolve(locale))
	}
}

func TestLocalizedText_FallsBackToSerbianInRequestedScript(t *testing.T) {
	assert.Equal(t, "Pasoš", LocalizedText{Sr: "Пасош"}.Resolve(Locale{LanguageEnglish, ScriptLatin}))
}
