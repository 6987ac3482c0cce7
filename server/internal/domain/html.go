package domain

import (
	"iter"
	"regexp"
	"strings"

	"github.com/microcosm-cc/bluemonday"
	"golang.org/x/net/html"
	"golang.org/x/text/unicode/norm"

	"pozornik/server/internal/translit"
)

const maxHTMLLength = 100_000

var htmlPolicy = buildHTMLPolicy()

func buildHTMLPolicy() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	textBlocks := []string{"p", "h1", "h2", "h3", "h4", "h5", "h6"}
	policy.AllowElements(textBlocks...)
	policy.AllowElements("br", "hr", "blockquote", "pre", "code", "figure", "figcaption", "div",
		"strong", "b", "em", "i", "u", "s", "sub", "sup", "mark", "ul", "ol", "li",
		"table", "caption", "thead", "tbody", "tfoot", "tr", "th", "td")
	policy.AllowStyles("text-align").MatchingEnum("left", "center", "right", "justify").OnElements(textBlocks...)
	policy.AllowAttrs("start").Matching(bluemonday.Integer).OnElements("ol")
	policy.AllowAttrs("colspan", "rowspan").Matching(regexp.MustCompile(`^[1-9][0-9]?$`)).OnElements("th", "td")

	// Relative URLs are for images only; the href pattern keeps them out of links.
	policy.AllowRelativeURLs(true)
	policy.AllowURLSchemes("https", "mailto", "tel")
	policy.AllowAttrs("href").Matching(regexp.MustCompile(`^(?i:https://|mailto:|tel:)`)).OnElements("a")
	policy.AllowAttrs("src").Matching(fileURLPattern).OnElements("img")
	policy.AllowAttrs("alt").OnElements("img")
	policy.AllowAttrs("title").OnElements("a", "img")
	return policy
}

// sanitizeHTML keeps only the markup that the app renders. It returns "" when neither
// text nor an image remains, because an empty rich-text editor sends <p></p>.
func sanitizeHTML(fragment string) string {
	var output strings.Builder
	hasContent := false
	for token := range tokenizeHTML(htmlPolicy.Sanitize(fragment)) {
		// The policy removes a foreign src but keeps its element when that has an alt.
		if isImage(token) && getImageURL(token) == "" {
			continue
		}
		if token.Type == html.TextToken {
			// Only text is composed: NFC of the markup would merge a tag's > with a following U+0338.
			token.Data = norm.NFC.String(token.Data)
			hasContent = hasContent || NormalizeText(token.Data) != ""
		}
		hasContent = hasContent || isImage(token)
		output.WriteString(token.String())
	}
	if !hasContent {
		return ""
	}
	return strings.TrimSpace(output.String())
}

func (f FieldErrors) normalizeRequiredHTML(path string, body *LocalizedText) {
	*body = LocalizedText{Sr: sanitizeHTML(body.Sr), En: sanitizeHTML(body.En)}
	f.checkLocalizedText(path, *body, maxHTMLLength)

	var usage FileUsage
	usage.addHTMLImages(path, *body)
	for _, image := range usage.References {
		f.checkImageURL(image.Path, FileURLPrefix+image.Name)
	}
}

// resolveHTML is LocalizedText.Resolve for sanitized HTML: only text nodes, alt and title are transliterated.
func resolveHTML(body LocalizedText, locale Locale) string {
	if locale.Script != ScriptLatin || (locale.Language == LanguageEnglish && body.En != "") {
		return body.Resolve(locale)
	}
	var output strings.Builder
	output.Grow(len(body.Sr))
	for token := range tokenizeHTML(body.Sr) {
		if token.Type == html.TextToken {
			token.Data = translit.ToLatin(token.Data)
		}
		for index, attribute := range token.Attr {
			if attribute.Key == "alt" || attribute.Key == "title" {
				token.Attr[index].Val = translit.ToLatin(attribute.Val)
			}
		}
		output.WriteString(token.String())
	}
	return output.String()
}

func extractImageURLs(fragment string) []string {
	var imageURLs []string
	for token := range tokenizeHTML(fragment) {
		if isImage(token) {
			imageURLs = append(imageURLs, getImageURL(token))
		}
	}
	return imageURLs
}

func tokenizeHTML(fragment string) iter.Seq[html.Token] {
	return func(yield func(html.Token) bool) {
		tokenizer := html.NewTokenizer(strings.NewReader(fragment))
		for tokenizer.Next() != html.ErrorToken {
			if !yield(tokenizer.Token()) {
				return
			}
		}
	}
}

func isImage(token html.Token) bool {
	return token.Type != html.TextToken && token.Data == "img"
}

func getImageURL(image html.Token) string {
	for _, attribute := range image.Attr {
		if attribute.Key == "src" {
			return attribute.Val
		}
	}
	return ""
}
