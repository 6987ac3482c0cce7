package domain

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestSanitizeHTML_KeepsRichText(t *testing.T) {
	for _, fragment := range []string{
		`<h2 style="text-align: center">Наслов</h2><p><strong>а</strong><em>б</em><u>в</u><s>г</s><br>1 &lt; 2</p><hr>`,
		`<ol start="3"><li><p>а</p><ul><li>б</li></ul></li></ol><blockquote><p>в</p></blockquote><pre><code>г</code></pre>`,
		`<a href="https://example.org/?a=1&amp;b=2">а</a><a href="mailto:a@example.org">б</a><a href="tel:+38751000101">в</a>`,
		`<table><tbody><tr><th colspan="2">а</th></tr><tr><td rowspan="1">б</td></tr></tbody></table>`,
		`<img src="/v1/files/abc.jpg" alt="Слика" title="Наслов">`,
	} {
		require.Equal(t, fragment, sanitizeHTML(fragment))
	}
}

func TestSanitizeHTML_RemovesUnsafeMarkup(t *testing.T) {
	for _, fragment := range []string{
		`<script>alert(1)</script>text`,
		`<style>p { color: red }</style>text`,
		`<svg onload="alert(1)">text</svg>`,
		`<form action="https://example.org"><input name="password">text</form>`,
		`<a href="javascript:alert(1)">text</a>`,
		`<a href=" JaVa&#x09;Script:alert(1)">text</a>`,
		`<a href="data:text/html,a">text</a>`,
		`<a href="http://example.org">text</a>`,
		`<a href="//example.org">text</a>`,
		`<img src="https://example.org/tracker.jpg" alt="a">text`,
		`<img src="//example.org/v1/files/a.jpg">text`,
		`<img src="/v1/files/../staff/a.jpg">text`,
		`<!--[if IE]><script>alert(1)</script><![endif]-->text`,
	} {
		require.Equal(t, "text", sanitizeHTML(fragment), fragment)
	}
}

func TestSanitizeHTML_TrimsSpaceAroundRemovedMarkup(t *testing.T) {
	require.Equal(t, "<p>text</p>", sanitizeHTML("<p>text</p> <script></script>"))
}

func TestSanitizeHTML_KeepsTagBeforeCombiningCharacter(t *testing.T) {
	const fragment = "<b>\u0338 onclick=a() </b>"

	require.Equal(t, fragment, sanitizeHTML(fragment))
}

func TestSanitizeHTML_TreatsBlankMarkupAsEmpty(t *testing.T) {
	require.Empty(t, sanitizeHTML("<p></p><p>&nbsp;<br></p>"))
}

func TestResolveHTML_TransliteratesOnlyTextAltAndTitle(t *testing.T) {
	body := LocalizedText{Sr: `<a href="mailto:пошта@пример.срб" title="Пошта">Љубиње &lt;б&gt;</a><img src="/v1/files/a.jpg" alt="Фоча">`}

	actual := resolveHTML(body, Locale{Script: ScriptLatin})

	require.Equal(t, `<a href="mailto:пошта@пример.срб" title="Pošta">Ljubinje &lt;b&gt;</a><img src="/v1/files/a.jpg" alt="Foča">`, actual)
}

func FuzzSanitizeHTML(f *testing.F) {
	f.Add(`<p onclick="a()" style="text-align: left">а<a href="https://example.org">б</a></p><img src="/v1/files/a.jpg" onerror=a()>`)
	f.Add(`<math><mtext><table><mglyph><style><!--</style><img title="--&gt;&lt;script&gt;"><a href="javascript:a()">`)
	f.Fuzz(func(t *testing.T, fragment string) {
		for token := range tokenizeHTML(resolveHTML(LocalizedText{Sr: sanitizeHTML(fragment)}, Locale{Script: ScriptLatin})) {
			require.NotRegexp(t, `^<(!|/?(script|style|iframe|svg|math|object|form))`, token.String())
			for _, attribute := range token.Attr {
				require.Regexp(t, `^(?i)((alt|title|start|colspan|rowspan)=|style=text-align|src=/v1/files/|href=(https|mailto|tel):)`,
					attribute.Key+"="+attribute.Val)
			}
		}
	})
}
