package translit

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"pozornik/server/internal/testvectors"
)

var serbianText = rapid.StringMatching(`[а-ик-шђјљњћџА-ИК-ШЂЈЉЊЋЏa-zčž0-9 ,]{0,40}`)

func TestToLatin_MatchesVectors(t *testing.T) {
	for _, vector := range testvectors.Load[struct{ Cyrillic, Latin string }](t, "transliteration.json") {
		assert.Equal(t, vector.Latin, ToLatin(vector.Cyrillic))
	}
}

func TestToLatin_KeepsAddresses(t *testing.T) {
	for _, address := range []string{"https://примјер.срб/вијести?к=љ", "WWW.примјер.срб", "пријава@примјер.срб"} {
		assert.Equal(t, "Vidi "+address+" danas", ToLatin("Види "+address+" данас"))
	}
}

func TestToLatin_LeavesNoSerbianCyrillic(t *testing.T) {
	testvectors.CheckProperty(t, func(t *rapid.T) {
		assert.NotRegexp(t, `\p{Cyrillic}`, ToLatin(serbianText.Draw(t, "text")))
	})
}

func TestToLatin_IsIdempotent(t *testing.T) {
	testvectors.CheckProperty(t, func(t *rapid.T) {
		latin := ToLatin(serbianText.Draw(t, "prefix") + rapid.String().Draw(t, "suffix"))
		assert.Equal(t, latin, ToLatin(latin))
	})
}

// matchesSearch is the rule that the SQL queries and the app apply to the words:
// each word of query begins a word of text.
func matchesSearch(query, text string) bool {
	textWords := SplitSearchWords(text)
	for _, queryWord := range SplitSearchWords(query) {
		if !slices.ContainsFunc(textWords, func(word string) bool { return strings.HasPrefix(word, queryWord) }) {
			return false
		}
	}
	return true
}

func TestSplitSearchWords_MatchesVectors(t *testing.T) {
	type searchVector struct {
		Query, Text string
		Matches     bool
	}
	for _, vector := range testvectors.Load[searchVector](t, "search.json") {
		assert.Equal(t, vector.Matches, matchesSearch(vector.Query, vector.Text), "%+v", vector)
	}
}

func TestFoldForSearch_IgnoresScriptAndCase(t *testing.T) {
	testvectors.CheckProperty(t, func(t *rapid.T) {
		text := serbianText.Draw(t, "text")
		assert.Equal(t, FoldForSearch(text), FoldForSearch(strings.ToUpper(ToLatin(text))))
	})
}
