package dataset

import (
	"cmp"
	"embed"
	"io/fs"
	"regexp"
	"slices"
	"strings"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/lexicon"
	"hamzaban.app/server/internal/translation"
	"hamzaban.app/server/internal/uniquelist"
)

// The frequencies are on the scale of WordNet's tag counts, to which they are added.
const (
	englishHeadwordFrequency = 10
	functionWordFrequency    = 1000
	firstBandFrequency       = 1000
)

const functionWordFileName = "function-words.tsv"

// functionWordFiles defines the pronouns, prepositions, modal verbs and contractions that WordNet leaves out.
//
//go:embed function-words.tsv
var functionWordFiles embed.FS

var clarificationPattern = regexp.MustCompile(`\s*\([^)]*\)`)

// OpenLexicon returns the words and phrases of the lexicon directory. packages is the node_modules directory.
func OpenLexicon(tables, packages fs.FS) (Dataset, error) {
	writeTo := func(writer Writer) error {
		pronunciations, err := readPronunciations(packages)
		if err != nil {
			return err
		}
		if err := writeEnglishWords(writer, tables, pronunciations); err != nil {
			return err
		}
		if err := writeFunctionWords(writer, pronunciations); err != nil {
			return err
		}
		if err := writePersianWords(writer, tables); err != nil {
			return err
		}
		return writePhrases(writer, tables)
	}
	return newDataset("lexicon", writeTo,
		input{tables, "*/*.tsv"}, input{functionWordFiles, functionWordFileName}, input{packages, pronunciationFileName})
}

func writeEnglishWords(writer Writer, tables fs.FS, pronunciations pronunciations) error {
	rows, err := lexicon.ReadEnglish(tables)
	if err != nil {
		return err
	}
	// Case is ignored because phone keyboards capitalize: "march" and "March" share an entry.
	for _, group := range groupBy(rows, func(row lexicon.EnglishRow) string { return strings.ToLower(row.Headword) }) {
		entry := dictionary.Entry{Headword: group[0].Headword, Phonetic: pronunciations.formatIPA(group[0].Headword)}
		for _, row := range group {
			entry.Translations = uniquelist.Append(entry.Translations, row.Equivalents...)
			entry.Senses = append(entry.Senses, dictionary.Sense{
				PartOfSpeech: expandPartOfSpeech(row.PartOfSpeech), Definition: strings.Join(row.Equivalents, "، "),
			})
		}
		err := writer.WriteRecord(dictionary.Record{
			Source: dictionary.SourceEnglishLexicon, Language: dictionary.English, Frequency: englishHeadwordFrequency, Entry: entry,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func writeFunctionWords(writer Writer, pronunciations pronunciations) error {
	requiredColumns := []string{"headword", "part_of_speech", "definition", "example"}
	_, err := lexicon.ReadTables(functionWordFiles, functionWordFileName, requiredColumns, func(row lexicon.Row) (struct{}, error) {
		headword := row.Cell("headword")
		sense := dictionary.Sense{
			PartOfSpeech: expandPartOfSpeech(row.Cell("part_of_speech")), Definition: row.Cell("definition"), Example: row.Cell("example"),
		}
		return struct{}{}, writer.WriteRecord(dictionary.Record{
			Source: dictionary.SourceFunctionWords, Language: dictionary.English, Frequency: functionWordFrequency,
			Entry: dictionary.Entry{Headword: headword, Phonetic: pronunciations.formatIPA(headword), Senses: []dictionary.Sense{sense}},
		})
	})
	return err
}

func writePersianWords(writer Writer, tables fs.FS) error {
	rows, err := lexicon.ReadPersian(tables)
	if err != nil {
		return err
	}
	for _, group := range groupBy(rows, func(row lexicon.PersianRow) string { return row.Lemma }) {
		if err := writer.WriteRecord(buildPersianRecord(group)); err != nil {
			return err
		}
	}
	for _, row := range rows {
		for _, form := range row.Forms {
			// A spoken stem is often one letter, and never a word by itself.
			if form.Kind == "spokenstem" {
				continue
			}
			inflection := dictionary.Inflection{
				Language: dictionary.Persian, Form: form.Text, Lemma: row.Lemma, PartOfSpeech: expandPartOfSpeech(row.PartOfSpeech),
			}
			if err := writer.WriteInflection(inflection); err != nil {
				return err
			}
		}
	}
	return nil
}

// buildPersianRecord joins the rows of one spelling. Where it has several readings, each sense names its own.
func buildPersianRecord(rows []lexicon.PersianRow) dictionary.Record {
	var readings []string
	for _, row := range rows {
		readings = uniquelist.Append(readings, row.Romanization)
	}
	entry := dictionary.Entry{Headword: rows[0].Lemma, Phonetic: strings.Join(readings, ", ")}
	for _, row := range rows {
		for index, definition := range row.Definitions {
			equivalents := strings.Split(strings.TrimSpace(clarificationPattern.ReplaceAllString(definition, "")), ", ")
			entry.Translations = uniquelist.Append(entry.Translations, equivalents...)

			sense := dictionary.Sense{PartOfSpeech: expandPartOfSpeech(row.PartOfSpeech), Definition: definition}
			if len(readings) > 1 {
				sense.Definition = "(" + row.Romanization + ") " + definition
			}
			if index == 0 {
				sense.Example, sense.ExampleTranslation = row.Example, row.ExampleTranslation
			}
			entry.Senses = append(entry.Senses, sense)
		}
		entry.Synonyms = uniquelist.Append(entry.Synonyms, row.Synonyms...)
		for _, form := range row.Forms {
			entry.Forms = uniquelist.Append(entry.Forms, dictionary.Form(form))
		}
	}
	// A definition that is only a clarification, such as "(marks the object)", has no equivalent.
	entry.Translations = slices.DeleteFunc(entry.Translations, func(equivalent string) bool { return equivalent == "" })
	band := max(rows[0].Band, 1)
	return dictionary.Record{
		Source: dictionary.SourcePersianLexicon, Language: dictionary.Persian, Frequency: firstBandFrequency / (band * band), Entry: entry,
	}
}

func writePhrases(writer Writer, tables fs.FS) error {
	rows, err := lexicon.ReadPhrases(tables)
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := writer.WritePhrase(translation.Phrase(row)); err != nil {
			return err
		}
	}
	return nil
}

func expandPartOfSpeech(abbreviation string) string {
	return cmp.Or(partOfSpeechNames[abbreviation], abbreviation)
}
