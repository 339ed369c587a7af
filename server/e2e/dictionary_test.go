package e2e

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"hamzaban.app/server/internal/api"
)

func buildLookupPath(language, word string) string {
	return "/dictionary?lang=" + language + "&word=" + url.QueryEscape(word)
}

func TestImportedDictionary(t *testing.T) {
	databaseURL := createImportedDatabase(t)
	s := startServer(t, databaseURL)

	t.Run("is not imported twice", func(t *testing.T) {
		if expected, actual := "up to date", runImport(t, databaseURL); !strings.Contains(actual, expected) {
			t.Errorf("expected %q in %q", expected, actual)
		}
	})
	t.Run("gives book its pronunciation, commonest sense and translation", func(t *testing.T) {
		actual := decodeResponse[api.DictionaryEntry](t, sendRequest(s.address, buildLookupPath("en", "book"), ""), http.StatusOK)
		if *actual.Phonetic != "/bʊk/" || !strings.HasPrefix(actual.Senses[0].Definition, "a written work") || actual.Translations[0] != "کتاب" {
			t.Errorf("expected /bʊk/, a written work and کتاب, actual %+v", actual)
		}
	})
	for _, test := range []struct{ language, word, expected string }{
		{"en", "children", "child"}, {"en", "went", "go"}, {"en", "are", "be"}, {"en", "the", "the"},
		{"en", "gave up", "give up"}, {"en", "tehran", "Tehran"},
		{"fa", "د\u0650ر\u064Eخت", "درخت"}, {"fa", "سل\u0640\u0640ام", "سلام"}, {"fa", "پنجره\u200C", "پنجره"},
		{"fa", "خونه", "خانه"}, {"fa", "صحبت کردن", "صحبت کردن"},
	} {
		t.Run("finds "+test.word, func(t *testing.T) {
			result := sendRequest(s.address, buildLookupPath(test.language, test.word), "")
			if actual := decodeResponse[api.DictionaryEntry](t, result, http.StatusOK).Headword; actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}
