// Package lexicon reads the TSV tables that lexicon/README.md describes.
package lexicon

import (
	"fmt"
	"io/fs"
	"path"
	"strconv"
	"strings"
)

// The file name patterns of the three tables.
const (
	PersianPattern = "persian/*.tsv"
	EnglishPattern = "english/*.tsv"
	PhrasePattern  = "phrases/*.tsv"
)

// Form is an item of the forms column.
type Form struct {
	Kind, Text, Romanization string
}

// PersianRow is one reading of a Persian lemma in one part of speech.
type PersianRow struct {
	// Band is 1 for the commonest lemmas.
	Band                              int
	Lemma, Romanization, PartOfSpeech string
	Definitions, Synonyms             []string
	Forms                             []Form
	Example, ExampleTranslation       string
}

// EnglishRow is an English headword in one part of speech.
type EnglishRow struct {
	Headword, PartOfSpeech string
	Equivalents            []string
}

// PhraseRow is a phrase, without its romanization.
type PhraseRow struct {
	English                         []string
	Written, Spoken                 string
	Variants                        []string
	Match, NoteEnglish, NotePersian string
}

// ReadPersian returns the Persian rows, commonest band first.
func ReadPersian(files fs.FS) ([]PersianRow, error) {
	requiredColumns := []string{"lemma", "romanization", "part_of_speech", "definitions"}
	return ReadTables(files, PersianPattern, requiredColumns, func(row Row) (PersianRow, error) {
		bandText, _, _ := strings.Cut(path.Base(row.FileName), "-")
		band, err := strconv.Atoi(bandText)
		if err != nil {
			return PersianRow{}, fmt.Errorf("file name does not start with a band number: %w", err)
		}
		forms, err := parseForms(row.List("forms"))
		return PersianRow{
			Band:               band,
			Lemma:              row.Cell("lemma"),
			Romanization:       row.Cell("romanization"),
			PartOfSpeech:       row.Cell("part_of_speech"),
			Definitions:        row.List("definitions"),
			Synonyms:           row.List("synonyms"),
			Forms:              forms,
			Example:            row.Cell("example"),
			ExampleTranslation: row.Cell("example_translation"),
		}, err
	})
}

// ReadEnglish returns the English rows.
func ReadEnglish(files fs.FS) ([]EnglishRow, error) {
	requiredColumns := []string{"headword", "part_of_speech", "equivalents"}
	return ReadTables(files, EnglishPattern, requiredColumns, func(row Row) (EnglishRow, error) {
		return EnglishRow{
			Headword:     row.Cell("headword"),
			PartOfSpeech: row.Cell("part_of_speech"),
			Equivalents:  row.List("equivalents"),
		}, nil
	})
}

// ReadPhrases returns the phrases of all topics.
func ReadPhrases(files fs.FS) ([]PhraseRow, error) {
	return ReadTables(files, PhrasePattern, []string{"english", "written", "match"}, func(row Row) (PhraseRow, error) {
		return PhraseRow{
			English:     row.List("english"),
			Written:     row.Cell("written"),
			Spoken:      row.Cell("spoken"),
			Variants:    row.List("variants"),
			Match:       row.Cell("match"),
			NoteEnglish: row.Cell("note_en"),
			NotePersian: row.Cell("note_fa"),
		}, nil
	})
}

func parseForms(items []string) ([]Form, error) {
	var forms []Form
	for _, item := range items {
		kind, value, _ := strings.Cut(item, "=")
		text, romanization, hasRomanization := strings.Cut(value, ":")
		if !hasRomanization {
			return nil, fmt.Errorf("form %q is not KIND=PERSIAN:ROMANIZATION", item)
		}
		forms = append(forms, Form{Kind: kind, Text: text, Romanization: romanization})
	}
	return forms, nil
}
