package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hamzaban.app/server/internal/dataset"
	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/translation"
)

// copyBatchSize bounds the memory of an import, whatever the size of its files.
const copyBatchSize = 5000

// Import replaces the rows of each data set whose checksum has changed, and returns the names of those data sets.
// It is one transaction: servers read the old rows until it commits, and a failure changes nothing.
func (s *Store) Import(ctx context.Context, datasets ...dataset.Dataset) ([]string, error) {
	var importedNames []string
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, "LOCK TABLE datasets IN EXCLUSIVE MODE"); err != nil {
			return err
		}
		for _, data := range datasets {
			const upsert = `
				INSERT INTO datasets (name, checksum) VALUES ($1, $2)
				ON CONFLICT (name) DO UPDATE SET checksum = $2 WHERE datasets.checksum <> $2`
			result, err := tx.Exec(ctx, upsert, data.Name, data.Checksum)
			if err != nil {
				return err
			}
			if result.RowsAffected() == 0 {
				continue
			}
			if err := replaceRows(ctx, tx, data); err != nil {
				return fmt.Errorf("import %s: %w", data.Name, err)
			}
			importedNames = append(importedNames, data.Name)
		}
		if len(importedNames) == 0 {
			return nil
		}
		_, err := tx.Exec(ctx, "ANALYZE dictionary_records, dictionary_inflections")
		return err
	})
	return importedNames, err
}

func replaceRows(ctx context.Context, tx pgx.Tx, data dataset.Dataset) error {
	writer := rowWriter{
		ctx: ctx, tx: tx, datasetName: data.Name,
		records: tableBuffer{name: "dictionary_records", columns: []string{
			"dataset", "position", "source", "language", "lookup_key", "sound_key", "headword", "frequency", "entry",
		}},
		inflections: tableBuffer{name: "dictionary_inflections", columns: []string{
			"dataset", "language", "form_key", "lemma_key", "part_of_speech",
		}},
		phrases: tableBuffer{name: "phrases", columns: []string{
			"dataset", "position", "english", "written", "spoken", "variants", "match", "note_english", "note_persian",
		}},
	}
	tables := []*tableBuffer{&writer.records, &writer.inflections, &writer.phrases}
	for _, table := range tables {
		if _, err := tx.Exec(ctx, "DELETE FROM "+table.name+" WHERE dataset = $1", data.Name); err != nil {
			return err
		}
	}
	if err := data.WriteTo(&writer); err != nil {
		return err
	}
	for _, table := range tables {
		if err := writer.flush(table); err != nil {
			return err
		}
	}
	return nil
}

type tableBuffer struct {
	name    string
	columns []string
	rows    [][]any
}

// rowWriter is a dataset.Writer that sends rows with COPY. It lives for one call of replaceRows.
type rowWriter struct {
	ctx                           context.Context
	tx                            pgx.Tx
	datasetName                   string
	position                      int
	records, inflections, phrases tableBuffer
}

func (w *rowWriter) WriteRecord(record dictionary.Record) error {
	key := dictionary.BuildLookupKey(record.Entry.Headword)
	if key == "" {
		return nil // A headword of symbols only cannot be looked up.
	}
	return w.addRow(&w.records, w.position, string(record.Source), string(record.Language), key,
		dictionary.BuildSoundKey(key), record.Entry.Headword, record.Frequency, record.Entry)
}

func (w *rowWriter) WriteInflection(inflection dictionary.Inflection) error {
	return w.addRow(&w.inflections, string(inflection.Language), dictionary.BuildLookupKey(inflection.Form),
		dictionary.BuildLookupKey(inflection.Lemma), inflection.PartOfSpeech)
}

func (w *rowWriter) WritePhrase(phrase translation.Phrase) error {
	return w.addRow(&w.phrases, w.position, phrase.English, phrase.Written, phrase.Spoken, phrase.Variants, phrase.Match,
		phrase.NoteEnglish, phrase.NotePersian)
}

func (w *rowWriter) addRow(table *tableBuffer, values ...any) error {
	w.position++
	table.rows = append(table.rows, append([]any{w.datasetName}, values...))
	if len(table.rows) < copyBatchSize {
		return nil
	}
	return w.flush(table)
}

func (w *rowWriter) flush(table *tableBuffer) error {
	_, err := w.tx.CopyFrom(w.ctx, pgx.Identifier{table.name}, table.columns, pgx.CopyFromRows(table.rows))
	table.rows = table.rows[:0]
	return err
}
