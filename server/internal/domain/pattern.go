package domain

import (
	"regexp"
	"strings"
	"unicode/utf8"
)

const maxPatternLength = 300

// Codes of a pattern.
const (
	CodeInvalidPattern    Code = "invalid_pattern"
	CodePatternTooComplex Code = "pattern_too_complex"
)

// The syntax that Go and JavaScript, with the u flag, both accept and parse alike.
const (
	escapeSyntax         = `\\[$^\\.*+?()\[\]{}|/tnr]`
	shorthandSyntax      = `\\[dDwWs]|\\p\{(?:L|Lu|Ll|N)\}`
	classCharacterSyntax = `(?:[^\\\[\]-]|\\-|` + escapeSyntax + `)`
	classSyntax          = `\[\^?-?(?:` + shorthandSyntax + `|` + classCharacterSyntax + `(?:-` + classCharacterSyntax + `)?)+-?\]`
	atomSyntax           = `[^$^\\*+?()\[\]{}|]|\\S|` + escapeSyntax + `|` + shorthandSyntax + `|` + classSyntax
	countSyntax          = `(?:0|[1-9]\d*)`
	quantifierSyntax     = `(?:[*+?]|\{` + countSyntax + `(?:,` + countSyntax + `?)?\})\??`
)

// patternTokenSyntax matches one token: a group's start, an alternation bar, an
// anchor, or an atom or a group's end together with its quantifier.
var patternTokenSyntax = regexp.MustCompile(`^(?:(\(\?:|[(|^$])|(\)|` + atomSyntax + `)(` + quantifierSyntax + `)?)`)

// javaScriptSpaceClass is the content of JavaScript's \s. Go's is ASCII only.
const javaScriptSpaceClass = `\t-\r\p{Z}\x{FEFF}`

var (
	goSyntaxByAtom = map[string]string{
		`.`:  `[^\n\r\x{2028}\x{2029}]`,
		`\s`: `[` + javaScriptSpaceClass + `]`,
		`\S`: `[^` + javaScriptSpaceClass + `]`,
	}
	classReplacer = strings.NewReplacer(`\\`, `\\`, `\s`, javaScriptSpaceClass)
)

type patternToken struct {
	text       string
	quantifier string
}

// ValidatePattern returns nil for a pattern that the server and the app match
// alike, and that the app's backtracking engine evaluates quickly on any value
// of up to maxValueLength characters. An empty pattern is valid.
func ValidatePattern(pattern string, maxValueLength int) *Error {
	if utf8.RuneCountInString(pattern) > maxPatternLength {
		return NewError(CodeTooLong, Params{"max": maxPatternLength})
	}
	if compilePattern(pattern) == nil {
		return NewError(CodeInvalidPattern, nil)
	}
	tokens, _ := tokenizePattern(pattern)
	if countMatchPaths(tokens, maxValueLength) > maxMatchPathCount {
		return NewError(CodePatternTooComplex, nil)
	}
	return nil
}

// compilePattern returns an expression that matches whole values as JavaScript
// does, or nil when pattern is outside the shared syntax.
func compilePattern(pattern string) *regexp.Regexp {
	tokens, isShared := tokenizePattern(pattern)
	// Compiled alone first, because the anchoring group would balance "a)(b".
	if _, err := regexp.Compile(pattern); err != nil || !isShared {
		return nil
	}
	var source strings.Builder
	for _, token := range tokens {
		if translation, differs := goSyntaxByAtom[token.text]; differs {
			source.WriteString(translation + token.quantifier)
		} else {
			source.WriteString(classReplacer.Replace(token.text) + token.quantifier)
		}
	}
	compiled, err := regexp.Compile(`^(?:` + source.String() + `)$`)
	if err != nil {
		return nil
	}
	return compiled
}

func tokenizePattern(pattern string) (tokens []patternToken, isShared bool) {
	for pattern != "" {
		parts := patternTokenSyntax.FindStringSubmatch(pattern)
		// In JavaScript [^] is any character; in Go it opens a class that excludes "]".
		if parts == nil || parts[2] == "[^]" {
			return nil, false
		}
		tokens = append(tokens, patternToken{text: parts[1] + parts[2], quantifier: parts[3]})
		pattern = pattern[len(parts[0]):]
	}
	return tokens, true
}
