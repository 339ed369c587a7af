package dataset

import (
	"bufio"
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"io/fs"
	"slices"
	"strings"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/uniquelist"
)

const (
	maxWiktextractLineBytes = 64 << 20
	// maxHeadwordBytes keeps a key below the size limit of a PostgreSQL index row.
	maxHeadwordBytes = 400
	// maxExampleBytes leaves out long literary quotations.
	maxExampleBytes = 300
)

type wiktextractLink struct {
	Word string `json:"word"`
}

// wiktextractWord is a line of a Wiktextract file. Every field is optional.
type wiktextractWord struct {
	Word         string              `json:"word"`
	Language     dictionary.Language `json:"lang_code"`
	PartOfSpeech string              `json:"pos"`
	Synonyms     []wiktextractLink   `json:"synonyms"`
	Senses       []wiktextractSense  `json:"senses"`
	Sounds       []struct {
		IPA    string   `json:"ipa"`
		MP3URL string   `json:"mp3_url"`
		Tags   []string `json:"tags"`
	} `json:"sounds"`
}

type wiktextractSense struct {
	// Glosses runs from the parent sense to this one.
	Glosses  []string          `json:"glosses"`
	FormOf   []wiktextractLink `json:"form_of"`
	Synonyms []wiktextractLink `json:"synonyms"`
	Examples []struct {
		Text    string `json:"text"`
		English string `json:"english"`
	} `json:"examples"`
}

// OpenWiktextract returns the English and Persian words of a Wiktextract JSONL file, which it streams.
func OpenWiktextract(files fs.FS, fileName string) (Dataset, error) {
	writeTo := func(writer Writer) error {
		file, err := files.Open(fileName)
		if err != nil {
			return err
		}
		defer file.Close()
		scanner := bufio.NewScanner(file)
		scanner.Buffer(nil, maxWiktextractLineBytes)
		for lineNumber := 1; scanner.Scan(); lineNumber++ {
			if err := writeWiktextractLine(writer, scanner.Bytes()); err != nil {
				return fmt.Errorf("%s:%d: %w", fileName, lineNumber, err)
			}
		}
		return scanner.Err()
	}
	return newDataset("wiktionary", writeTo, input{files, fileName})
}

func writeWiktextractLine(writer Writer, line []byte) error {
	line = bytes.TrimSpace(bytes.TrimPrefix(line, []byte("\uFEFF")))
	if len(line) == 0 {
		return nil
	}
	var word wiktextractWord
	if err := json.Unmarshal(line, &word); err != nil {
		return fmt.Errorf("line is not uncompressed Wiktextract JSON: %w", err)
	}
	partOfSpeech := partOfSpeechNames[word.PartOfSpeech]
	isSupportedLanguage := word.Language == dictionary.English || word.Language == dictionary.Persian
	if !isSupportedLanguage || partOfSpeech == "" || len(word.Word) > maxHeadwordBytes {
		return nil
	}

	entry := dictionary.Entry{Headword: word.Word}
	entry.Phonetic, entry.AudioURL = word.selectSounds()
	synonyms := word.Synonyms
	var lemmas []wiktextractLink
	for _, sense := range word.Senses {
		lemmas = uniquelist.Append(lemmas, sense.FormOf...)
		if len(sense.FormOf) == 0 && len(sense.Glosses) > 0 {
			entry.Senses = append(entry.Senses, sense.convert(partOfSpeech))
			synonyms = append(synonyms, sense.Synonyms...)
		}
	}
	for _, synonym := range synonyms {
		entry.Synonyms = uniquelist.Append(entry.Synonyms, synonym.Word)
	}
	for _, lemma := range lemmas {
		inflection := dictionary.Inflection{Language: word.Language, Form: word.Word, Lemma: lemma.Word, PartOfSpeech: partOfSpeech}
		if err := writer.WriteInflection(inflection); err != nil {
			return err
		}
	}
	if len(entry.Senses) == 0 {
		return nil
	}
	return writer.WriteRecord(dictionary.Record{Source: dictionary.SourceWiktionary, Language: word.Language, Entry: entry})
}

// selectSounds returns the first IPA and https recording. The first Persian IPA is Classical, so Iran's is taken.
func (w wiktextractWord) selectSounds() (phonetic, audioURL string) {
	for _, sound := range w.Sounds {
		if w.Language == dictionary.English || slices.Contains(sound.Tags, "Iran") {
			phonetic = cmp.Or(phonetic, sound.IPA)
		}
		if w.Language == dictionary.English && strings.HasPrefix(sound.MP3URL, "https://") {
			audioURL = cmp.Or(audioURL, sound.MP3URL)
		}
	}
	return phonetic, audioURL
}

func (s wiktextractSense) convert(partOfSpeech string) dictionary.Sense {
	sense := dictionary.Sense{PartOfSpeech: partOfSpeech, Definition: s.Glosses[len(s.Glosses)-1]}
	for _, example := range s.Examples {
		if len(example.Text) <= maxExampleBytes {
			sense.Example, sense.ExampleTranslation = example.Text, example.English
			break
		}
	}
	return sense
}
