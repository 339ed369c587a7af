package e2e

import (
	"encoding/json"
	"io"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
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

// listTranslationBodies returns a request for each example sentence of the lexicon, in both directions.
func listTranslationBodies(b *testing.B) []string {
	b.Helper()
	rows, err := lexicon.ReadPersian(os.DirFS("../../lexicon"))
	if err != nil {
		b.Fatal(err)
	}
	var bodies []string
	for _, row := range slices.DeleteFunc(rows, func(row lexicon.PersianRow) bool { return row.Example == "" }) {
		for _, request := range []api.TranslateRequest{
			{Source: api.LanguageFa, Target: api.LanguageEn, Text: row.Example},
			{Source: api.LanguageEn, Target: api.LanguageFa, Text: row.ExampleTranslation},
		} {
			body, err := json.Marshal(request)
			if err != nil {
				b.Fatal(err)
			}
			bodies = append(bodies, string(body))
		}
	}
	return bodies
}

// BenchmarkOneCoreCapacity saturates a server whose Go code runs on one core. PostgreSQL runs on others.
func BenchmarkOneCoreCapacity(b *testing.B) {
	const concurrency = 8
	page := "<html><article>" + strings.Repeat(`<p>The night <a href="/train">train</a> leaves from the second platform.</p>`, 1300)
	site := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { io.WriteString(w, page) }))
	defer site.Close()
	s := startServer(b, createImportedDatabase(b), "GOMAXPROCS=1", "FETCH_ALLOWED_CIDRS=127.0.0.1/32")
	for _, load := range []struct {
		name          string
		paths, bodies []string
	}{
		{"translate a sentence", []string{"/translate"}, listTranslationBodies(b)},
		{"look up a word", listLookupPaths(b, func(word string) string { return word }), []string{""}},
		{"fetch 100 KB", []string{"/fetch?url=" + url.QueryEscape(site.URL)}, []string{""}},
	} {
		b.Run(load.name, func(b *testing.B) {
			measureLoad(b, concurrency, func(index int) response {
				return sendRequest(s.address, load.paths[index%len(load.paths)], load.bodies[index%len(load.bodies)])
			})
		})
	}
}
