package webpage

import (
	"errors"
	"fmt"
	"strings"
	"testing"

	"golang.org/x/text/encoding/unicode"
)

const (
	utf8HTML  = "text/html; charset=utf-8"
	paragraph = "The night train to the coast leaves from the second platform, and it arrives at dawn, if all goes well."
)

// buildNewsPage returns an article of paragraphCount paragraphs among menus, comments and a cookie notice.
func buildNewsPage(paragraphCount int) []byte {
	return []byte(`<!doctype html><html lang="en"><head><title>A guide to the night train</title><script>track()</script></head>
		<body class="page"><div class="cookie-banner">We use cookies.</div>
		<nav class="menu"><ul>` + strings.Repeat(`<li><a href="/section">Section</a></li>`, 100) + `</ul></nav>
		<main><div><article><h1>A guide to the night train</h1>` +
		strings.Repeat("<p>"+strings.Replace(paragraph, "coast", `<a href="/coast"><b>coast</b></a>`, 1)+"</p>", paragraphCount) +
		`</article></div></main><div id="comments"><p>First! What a great article, thank you.</p></div>
		<footer>All rights reserved.</footer></body></html>`)
}

func TestExtractArticleKeepsOnlyTitleAndParagraphs(t *testing.T) {
	expected := Article{Title: "A guide to the night train", Text: strings.TrimSpace(strings.Repeat(paragraph+"\n\n", 6))}
	if actual, err := extractArticle(buildNewsPage(6), utf8HTML); err != nil || actual != expected {
		t.Errorf("expected %q, actual %q, %v", expected, actual, err)
	}
}

func TestExtractArticleText(t *testing.T) {
	const windows1256Text = "<p>\x8D\xC7\xED \x90\xD1\xE3</p>"
	padding := "<!doctype html><html><head><!--" + strings.Repeat("-", 1500) + "-->"
	utf16Page, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("<html><p>چای گرم</p>")
	if err != nil {
		t.Fatal(err)
	}
	for _, test := range []struct{ name, page, contentType, expected string }{
		{"keeps ZWNJ entities", "<p>بچه&zwnj;ها نمی&#8204;خوابند.</p>", utf8HTML, "بچه\u200Cها نمی\u200Cخوابند."},
		{"decodes windows-1256 by the header", windows1256Text, "text/html; charset=windows-1256", "چای گرم"},
		{"decodes windows-1256 by a meta element", `<html><meta charset="windows-1256">` + windows1256Text, "text/html", "چای گرم"},
		{"reads UTF-8 that is declared late", padding + `<meta charset="utf-8"><p>چای گرم</p>`, "text/html", "چای گرم"},
		{"reads UTF-8 that is declared nowhere", padding + "<p>چای گرم</p>", "text/html", "چای گرم"},
		{"reads undeclared UTF-8 after a long ASCII head", "<html><style>" + strings.Repeat("p{} ", 2000) + "</style><p>چای گرم</p>", "text/html", "چای گرم"},
		{"drops the BOM of UTF-16", utf16Page, "text/html", "چای گرم"},
		{"keeps escaped markup as text", "<p>Use &amp;amp; and &lt;b&gt; here</p>", utf8HTML, "Use &amp; and <b> here"},
		{"keeps list items on their own lines", "<ul><li>Tea</li><li>Bread</li></ul>", utf8HTML, "Tea\nBread"},
		{"separates a heading from bare text", "<article><h3>Tickets</h3>Buy them early.</article>", utf8HTML, "Tickets\n\nBuy them early."},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual, err := extractArticle([]byte(test.page), test.contentType); err != nil || actual.Text != test.expected {
				t.Errorf("expected %q, actual %q, %v", test.expected, actual.Text, err)
			}
		})
	}
}

func TestExtractArticleRefuses(t *testing.T) {
	for _, test := range []struct {
		name, page string
		expected   error
	}{
		{"an empty page", "", ErrNoReadableText},
		{"a page that only runs scripts", `<div id="root"></div><script>render("text")</script>`, ErrNoReadableText},
		{"nesting past the parser's limit", strings.Repeat("<div>", 600), ErrTooComplex},
		{"much text nested deeply", strings.Repeat("<div>", 400) + strings.Repeat(paragraph, 2000), ErrTooComplex},
		{"too many tags", strings.Repeat("<p>", maxTagCount+1), ErrTooComplex},
		{"a huge title with many headings", "<title>" + strings.Repeat(paragraph, 200) + "</title>" + strings.Repeat("<h2>a</h2>", 1000), ErrTooComplex},
	} {
		t.Run(test.name, func(t *testing.T) {
			if _, actual := extractArticle([]byte(test.page), utf8HTML); !errors.Is(actual, test.expected) {
				t.Errorf("expected %v, actual %v", test.expected, actual)
			}
		})
	}
}

func TestParsePageDoesNotMultiplyUnclosedFormattingElements(t *testing.T) {
	page := "<p>"
	for index := range 200 {
		page += fmt.Sprintf(`<b id="%d">`, index)
	}
	page += strings.Repeat("<p>text", 200)

	document, err := parsePage([]byte(page))
	if err != nil {
		t.Fatal(err)
	}

	actual := 0
	for range document.Descendants() {
		actual++
	}
	if actual > len(page) {
		t.Errorf("expected at most %d nodes, actual %d", len(page), actual)
	}
}

func BenchmarkExtractArticle(b *testing.B) {
	for _, paragraphCount := range []int{700, 3700, 7400, 14800} {
		page := buildNewsPage(paragraphCount)
		b.Run(fmt.Sprintf("%d KB", len(page)>>10), func(b *testing.B) {
			for b.Loop() {
				if _, err := extractArticle(page, utf8HTML); err != nil {
					b.Fatal(err)
				}
			}
		})
	}
}

func BenchmarkRefuseDeeplyNestedPage(b *testing.B) {
	page := []byte(strings.Repeat("<div>", 400) + string(buildNewsPage(14800)))
	for b.Loop() {
		if _, actual := extractArticle(page, utf8HTML); !errors.Is(actual, ErrTooComplex) {
			b.Fatalf("expected ErrTooComplex, actual %v", actual)
		}
	}
}
