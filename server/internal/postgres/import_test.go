package postgres_test

import (
	"errors"
	"sync"
	"testing"

	"github.com/google/go-cmp/cmp"

	"hamzaban.app/server/internal/dataset"
	"hamzaban.app/server/internal/postgres"
	"hamzaban.app/server/internal/postgres/postgrestest"
	"hamzaban.app/server/internal/translation"
)

var (
	greeting = translation.Phrase{
		English: []string{"Hello", "Hi"}, Written: "سلام", Spoken: "سلام", Variants: []string{"درود"},
		Match: "both", NoteEnglish: "A greeting.", NotePersian: "برای شروع گفتگو.",
	}
	farewell = translation.Phrase{English: []string{"Goodbye"}, Written: "خداحافظ", Match: "both"}
)

func newPhraseDataset(name, checksum string, phrase translation.Phrase) dataset.Dataset {
	return dataset.Dataset{Name: name, Checksum: checksum, WriteTo: func(writer dataset.Writer) error {
		return writer.WritePhrase(phrase)
	}}
}

func importDatasets(t *testing.T, store *postgres.Store, datasets ...dataset.Dataset) {
	t.Helper()
	if _, err := store.Import(t.Context(), datasets...); err != nil {
		t.Fatal(err)
	}
}

func assertPhrases(t *testing.T, store *postgres.Store, expected ...translation.Phrase) {
	t.Helper()
	actual, err := store.ListPhrases(t.Context())
	if diff := cmp.Diff(expected, actual); err != nil || diff != "" {
		t.Errorf("error %v, -expected +actual:\n%s", err, diff)
	}
}

func TestSecondImport(t *testing.T) {
	for _, test := range []struct {
		name     string
		second   dataset.Dataset
		expected []translation.Phrase
	}{
		{"skips a data set with the same checksum", newPhraseDataset("a", "1", farewell), []translation.Phrase{greeting}},
		{"replaces a data set with another checksum", newPhraseDataset("a", "2", farewell), []translation.Phrase{farewell}},
		{"keeps a data set that it is not given", newPhraseDataset("b", "1", farewell), []translation.Phrase{greeting, farewell}},
	} {
		t.Run(test.name, func(t *testing.T) {
			store := postgrestest.OpenStore(t)
			importDatasets(t, store, newPhraseDataset("a", "1", greeting))

			importDatasets(t, store, test.second)

			assertPhrases(t, store, test.expected...)
		})
	}
}

func TestFailedImportChangesNothing(t *testing.T) {
	store := postgrestest.OpenStore(t)
	importDatasets(t, store, newPhraseDataset("a", "1", greeting))
	expected := errors.New("line is malformed")
	failing := dataset.Dataset{Name: "b", Checksum: "1", WriteTo: func(dataset.Writer) error { return expected }}

	_, actual := store.Import(t.Context(), newPhraseDataset("a", "2", farewell), failing)

	if !errors.Is(actual, expected) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
	assertPhrases(t, store, greeting)
}

func TestConcurrentFirstImportsStoreRowsOnce(t *testing.T) {
	store, err := postgres.Open(t.Context(), postgrestest.ReserveDatabaseURL(t))
	if err != nil {
		t.Fatal(err)
	}
	defer store.Close()

	var imports sync.WaitGroup
	for range 2 {
		imports.Go(func() {
			schemaErr := store.PrepareSchema(t.Context())
			_, importErr := store.Import(t.Context(), newPhraseDataset("a", "1", greeting))
			if err := errors.Join(schemaErr, importErr); err != nil {
				t.Error(err)
			}
		})
	}
	imports.Wait()

	assertPhrases(t, store, greeting)
}
