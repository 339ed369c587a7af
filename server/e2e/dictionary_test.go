package e2e

import (
	"math/rand/v2"
	"net/http"
	"net/url"
	"os"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"hamzaban.app/server/internal/api"
	"hamzaban.app/server/internal/lexicon"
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

// listLookupPaths returns a shuffled request for each headword of the lexicon, as changeWord rewrites it.
func listLookupPaths(b *testing.B, changeWord func(string) string) []string {
	b.Helper()
	tables := os.DirFS("../../lexicon")
	englishRows, err := lexicon.ReadEnglish(tables)
	if err != nil {
		b.Fatal(err)
	}
	persianRows, err := lexicon.ReadPersian(tables)
	if err != nil {
		b.Fatal(err)
	}
	var paths []string
	for _, row := range englishRows {
		paths = append(paths, buildLookupPath("en", changeWord(row.Headword)))
	}
	for _, row := range persianRows {
		paths = append(paths, buildLookupPath("fa", changeWord(row.Lemma)))
	}
	rand.New(rand.NewPCG(1, 1)).Shuffle(len(paths), func(i, j int) { paths[i], paths[j] = paths[j], paths[i] })
	return paths
}

// measureLoad sends b.N requests over concurrency connections, each sending its next request on the last answer.
func measureLoad(b *testing.B, concurrency int, send func(index int) response) {
	b.Helper()
	latencies := make([]time.Duration, b.N)
	var requestCount atomic.Int64
	var clients sync.WaitGroup
	for range concurrency {
		clients.Go(func() {
			for index := int(requestCount.Add(1)) - 1; index < b.N; index = int(requestCount.Add(1)) - 1 {
				startTime := time.Now()
				if actual := send(index); actual.status != http.StatusOK && actual.status != http.StatusNotFound {
					b.Errorf("expected status 200 or 404, actual %d %s", actual.status, actual.body)
				}
				latencies[index] = time.Since(startTime)
			}
		})
	}
	clients.Wait()
	slices.Sort(latencies)
	b.ReportMetric(float64(b.N)/b.Elapsed().Seconds(), "requests/s")
	b.ReportMetric(latencies[b.N/2].Seconds()*1000, "p50-ms")
	b.ReportMetric(latencies[b.N*99/100].Seconds()*1000, "p99-ms")
}

func BenchmarkDictionary(b *testing.B) {
	s := startServer(b, createImportedDatabase(b))
	headwordPaths := listLookupPaths(b, func(word string) string { return word })
	misspelledPaths := listLookupPaths(b, func(word string) string { return string([]rune(word)[0]) + word })
	for _, load := range []struct {
		name        string
		paths       []string
		concurrency int
	}{
		{"headwords/1 connection", headwordPaths, 1},
		{"headwords/50 connections", headwordPaths, connectionCount},
		{"misspelled/1 connection", misspelledPaths, 1},
		{"misspelled/50 connections", misspelledPaths, connectionCount},
	} {
		b.Run(load.name, func(b *testing.B) {
			measureLoad(b, load.concurrency, func(index int) response {
				return sendRequest(s.address, load.paths[index%len(load.paths)], "")
			})
		})
	}
}

func BenchmarkFirstImport(b *testing.B) {
	for b.Loop() {
		createImportedDatabase(b)
	}
}
