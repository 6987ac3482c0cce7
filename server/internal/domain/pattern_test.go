package domain

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestValidatePattern_AcceptsSharedSyntax(t *testing.T) {
	for _, pattern := range []string{
		``, `^\d{13}$`, `[A-Z0-9]{6,20}`, `[\p{L} '-]+`, `(?:BL|DO)-\d+\/\d{2,}`, `[\w.+-]+@\w+\.\w+`,
		`(\d{3} ?){2,4}`, `[^\s\]\-]*?`, `[-a-z]`, `(ab)+`, `a|`, strings.Repeat("a", maxPatternLength),
	} {
		assert.Nil(t, ValidatePattern(pattern, 200), pattern)
	}
}

func TestValidatePattern_RefusesSyntaxThatEnginesReadDifferently(t *testing.T) {
	for _, pattern := range []string{
		`(?i)a`, `(?P<n>a)`, `(?<n>a)`, `(?=a)a`, `(a)\1`, `[[:alpha:]]`, `\pL`, `\p{Cyrillic}`, `\Aa\z`, `\Qa\E`,
		`\x{41}`, `\u0041`, `a\-b`, `\_`, `a{`, `a}`, `a]`, `a{,3}`, `a{01}`, `[]a]`, `[^][a]`, `[\d-a]`, `^*`, `a++`,
	} {
		assert.Equal(t, NewError(CodeInvalidPattern, nil), ValidatePattern(pattern, 200), pattern)
	}
}

func TestValidatePattern_RefusesMalformedPattern(t *testing.T) {
	for _, pattern := range []string{`(`, `a)(b`, `[a`, `[z-a]`, `a{3,2}`, `a{1001}`, `*`, `\`} {
		assert.Equal(t, NewError(CodeInvalidPattern, nil), ValidatePattern(pattern, 200), pattern)
	}
}

func TestValidatePattern_RefusesExcessiveBacktracking(t *testing.T) {
	for _, pattern := range []string{
		`(a+)+`, `(a*)*b`, `(\w+\s?)*`, `(\d|\w)+`, `(a|aa)+`, `(a{1,30}){1,30}`, `(a?){30}a{30}`, `.*.*.*.*x`,
	} {
		assert.Equal(t, NewError(CodePatternTooComplex, nil), ValidatePattern(pattern, 200), pattern)
	}
}

func TestValidatePattern_RefusesPatternPastLengthLimit(t *testing.T) {
	assert.Equal(t, CodeTooLong, ValidatePattern(strings.Repeat("a", maxPatternLength+1), 200).Code)
}
