package dictionary_test

import (
	"errors"
	"os"
	"testing"

	"github.com/google/go-cmp/cmp"

	"hamzaban.app/server/internal/dataset"
	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/postgres/postgrestest"
)

const en, fa = dictionary.English, dictionary.Persian

// newService imports the miniature data sets into a database, which has the C locale.
func newService(t *testing.T) *dictionary.Service {
	t.Helper()
	const directory = "../dataset/testdata"
	packages := os.DirFS(directory + "/packages")
	wordNet, wordNetErr := dataset.OpenWordNet(packages)
	lexicon, lexiconErr := dataset.OpenLexicon(os.DirFS(directory+"/lexicon"), packages)
	wiktionary, wiktionaryErr := dataset.OpenWiktextract(os.DirFS(directory), "wiktextract.jsonl")
	if err := errors.Join(wordNetErr, lexiconErr, wiktionaryErr); err != nil {
		t.Fatal(err)
	}
	store := postgrestest.OpenStore(t)
	if _, err := store.Import(t.Context(), wordNet, lexicon, wiktionary); err != nil {
		t.Fatal(err)
	}
	return dictionary.NewService(store)
}

func lookUp(t *testing.T, service *dictionary.Service, language dictionary.Language, word string) dictionary.Entry {
	t.Helper()
	entry, err := service.LookUp(t.Context(), language, word)
	if err != nil {
		t.Fatalf("LookUp(%q): %v", word, err)
	}
	return entry
}

func TestLookUpFindsHeadword(t *testing.T) {
	service := newService(t)
	for _, test := range []struct {
		name           string
		language       dictionary.Language
		word, expected string
	}{
		{"ignores case and punctuation", en, " “Book!” ", "book"},
		{"restores the capital of a name", en, "tehran", "Tehran"},
		{"resolves a regular plural", en, "cities", "city"},
		{"resolves an irregular plural", en, "children", "child"},
		{"resolves an irregular verb", en, "went", "go"},
		{"resolves a possessive", en, "child’s", "child"},
		{"resolves a comparative", en, "newer", "new"},
		{"restores a silent e before a commoner doubling verb", en, "hoping", "hope"},
		{"undoes a doubled consonant", en, "vlogging", "vlog"},
		{"resolves an inflected phrasal verb", en, "gave up", "give up"},
		{"resolves a form that Wiktionary lists", en, "octopodes", "octopus"},
		{"keeps an agent noun", en, "archer", "archer"},
		{"drops WordNet's position marker", en, "galore", "galore"},
		{"prefers the typed spelling to a commoner one", en, "setup", "setup"},
		{"ignores diacritics", fa, "ک\u0650تاب", "کتاب"},
		{"folds Arabic letters", fa, "\u0643تاب", "کتاب"},
		{"reads a space as ZWNJ", fa, "کتاب فروشی", "کتاب\u200Cفروشی"},
		{"resolves a spoken form", fa, "خونه", "خانه"},
		{"resolves a broken plural", fa, "کتب", "کتاب"},
		{"prefers alef without madda when typed so", fa, "اب", "اب"},
		{"prefers alef with madda when typed so", fa, "آب", "آب"},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual := lookUp(t, service, test.language, test.word).Headword; actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestLookUpMergesSources(t *testing.T) {
	service := newService(t)
	for _, test := range []struct {
		name     string
		language dictionary.Language
		expected dictionary.Entry
	}{
		{"joins WordNet's senses, the lexicon's translations and Wiktionary's recording", en, dictionary.Entry{
			Headword: "book", Phonetic: "/bʊk/", AudioURL: "https://example.org/book.mp3",
			Senses: []dictionary.Sense{
				{PartOfSpeech: "noun", Definition: "a set of printed pages", Example: "she wrote a book"},
				{PartOfSpeech: "noun", Definition: "a sacred text"},
				{PartOfSpeech: "verb", Definition: "arrange in advance", Example: "book a table"},
			},
			Synonyms: []string{"volume", "Bible"}, Translations: []string{"کتاب", "دفتر", "رزرو کردن"},
		}},
		{"defines a function word", en, dictionary.Entry{
			Headword: "the", Phonetic: "/ðə/", Translations: []string{"آن"},
			Senses: []dictionary.Sense{{
				PartOfSpeech: "determiner", Definition: "used before a noun to point to a particular, known one", Example: "Where is the station?",
			}},
		}},
		{"defines a word that only the lexicon has by its equivalents", en, dictionary.Entry{
			Headword: "selfie", Translations: []string{"سلفی"}, Senses: []dictionary.Sense{{PartOfSpeech: "noun", Definition: "سلفی"}},
		}},
		{"takes a rare word from Wiktionary", en, dictionary.Entry{
			Headword: "vlog", Synonyms: []string{"videoblog"},
			Senses: []dictionary.Sense{{PartOfSpeech: "verb", Definition: "To keep a video diary.", Example: "They vlog daily."}},
		}},
		{"gives a Persian word its romanization, example and forms", fa, dictionary.Entry{
			Headword: "خانه", Phonetic: "khāne",
			Senses: []dictionary.Sense{
				{PartOfSpeech: "noun", Definition: "house, home", Example: "خانه بزرگ است.", ExampleTranslation: "The house is big."},
				{PartOfSpeech: "noun", Definition: "square (on a board)"},
			},
			Synonyms: []string{"منزل"}, Translations: []string{"house", "home", "square"},
			Forms: []dictionary.Form{{Kind: "spoken", Text: "خونه", Romanization: "khune"}},
		}},
		{"labels the senses of a spelling with two readings", fa, dictionary.Entry{
			Headword: "گل", Phonetic: "gol, gel", Translations: []string{"flower", "mud"},
			Senses: []dictionary.Sense{{PartOfSpeech: "noun", Definition: "(gol) flower"}, {PartOfSpeech: "noun", Definition: "(gel) mud"}},
		}},
		{"takes Iran's pronunciation from Wiktionary", fa, dictionary.Entry{
			Headword: "خورشید", Phonetic: "[xoɾ.ʃiːd]", Senses: []dictionary.Sense{{PartOfSpeech: "noun", Definition: "sun"}},
		}},
	} {
		t.Run(test.name, func(t *testing.T) {
			if diff := cmp.Diff(test.expected, lookUp(t, service, test.language, test.expected.Headword)); diff != "" {
				t.Errorf("-expected +actual:\n%s", diff)
			}
		})
	}
}

func TestLookUpOrdersSenses(t *testing.T) {
	service := newService(t)
	for _, test := range []struct {
		name, word string
		expected   []string
	}{
		{"puts a rare homograph after the common lemma", "are", []string{"exist", "(are) a unit of area"}},
		{"names the lemma in the entry of a common homograph", "saw", []string{"a form of “see”", "a cutting tool"}},
		{"puts the inflected part of speech first", "booked", []string{"arrange in advance", "a set of printed pages", "a sacred text"}},
		{"puts a function word before its homograph", "I", []string{"the person who is speaking or writing", "a chemical element"}},
	} {
		t.Run(test.name, func(t *testing.T) {
			var actual []string
			for _, sense := range lookUp(t, service, en, test.word).Senses {
				actual = append(actual, sense.Definition)
			}
			if diff := cmp.Diff(test.expected, actual); diff != "" {
				t.Errorf("-expected +actual:\n%s", diff)
			}
		})
	}
}

func TestLookUpReportsUnknownWord(t *testing.T) {
	service := newService(t)
	for name, word := range map[string]string{
		"plural of an adjective":           "news",
		"word of the other language":       "کتاب",
		"word of a third language":         "livre",
		"Wiktionary word without senses":   "senseless",
		"unknown phrase with a known verb": "gave nothing",
		"SQL wildcard":                     "%",
		"NUL":                              "\x00",
	} {
		t.Run(name, func(t *testing.T) {
			if _, actual := service.LookUp(t.Context(), en, word); !errors.Is(actual, dictionary.ErrNotFound) {
				t.Errorf("expected ErrNotFound, actual %v", actual)
			}
		})
	}
}

//nolint:misspell // The words are misspelled on purpose.
func TestSuggestSpellings(t *testing.T) {
	service := newService(t)
	for _, test := range []struct {
		name     string
		language dictionary.Language
		word     string
		expected []string
	}{
		{"ranks the commoner of two close words first", en, "recieve", []string{"receive", "relieve"}},
		{"finds a word that sounds the same at two edits", en, "neccesary", []string{"necessary"}},
		{"finds a Persian word at one edit", fa, "کتاپ", []string{"کتاب"}},
		{"finds a Persian word written with other letters of the same sounds", fa, "قزا", []string{"غذا"}},
		{"finds nothing for a distant word", en, "xylophonist", nil},
	} {
		t.Run(test.name, func(t *testing.T) {
			actual, err := service.SuggestSpellings(t.Context(), test.language, test.word)
			if diff := cmp.Diff(test.expected, actual); err != nil || diff != "" {
				t.Errorf("error %v, -expected +actual:\n%s", err, diff)
			}
		})
	}
}
