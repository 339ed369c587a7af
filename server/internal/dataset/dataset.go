// Package dataset converts the lexicon, WordNet and Wiktextract files to the rows that the server stores.
package dataset

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"io/fs"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/translation"
)

// conversionVersion is part of every checksum. Increase it when a reader or a key function changes its output, so that
// unchanged files are imported again.
const conversionVersion = 1

// Writer receives the rows of a Dataset.
type Writer interface {
	WriteRecord(dictionary.Record) error
	WriteInflection(dictionary.Inflection) error
	WritePhrase(translation.Phrase) error
}

// Dataset is a unit of import: its rows replace all earlier rows of the same Name.
type Dataset struct {
	Name string
	// Checksum changes whenever the rows may have changed.
	Checksum string
	WriteTo  func(Writer) error
}

// input is a set of files that a Dataset reads.
type input struct {
	files   fs.FS
	pattern string
}

func newDataset(name string, writeTo func(Writer) error, inputs ...input) (Dataset, error) {
	digest := sha256.New()
	for _, input := range inputs {
		fileNames, err := fs.Glob(input.files, input.pattern)
		if err != nil {
			return Dataset{}, err
		}
		if len(fileNames) == 0 {
			return Dataset{}, fmt.Errorf("data set %s: no file matches %s", name, input.pattern)
		}
		for _, fileName := range fileNames {
			digest.Write([]byte(fileName))
			if err := copyFile(digest, input.files, fileName); err != nil {
				return Dataset{}, fmt.Errorf("data set %s: %w", name, err)
			}
		}
	}
	checksum := fmt.Sprintf("%d:%s", conversionVersion, hex.EncodeToString(digest.Sum(nil)))
	return Dataset{Name: name, Checksum: checksum, WriteTo: writeTo}, nil
}

func copyFile(destination io.Writer, files fs.FS, fileName string) error {
	file, err := files.Open(fileName)
	if err != nil {
		return err
	}
	defer file.Close()
	_, err = io.Copy(destination, file)
	return err
}

// partOfSpeechNames expands the abbreviations of the lexicon and of Wiktextract.
var partOfSpeechNames = map[string]string{
	"adj": dictionary.Adjective, "adv": dictionary.Adverb, "pron": "pronoun", "det": "determiner",
	"article": "determiner", "prep": "preposition", "postp": "preposition", "conj": "conjunction", "num": "numeral",
	"interj": "interjection", "intj": "interjection", "prep_phrase": "phrase", "proverb": "phrase",
	"contraction": "phrase", "noun": dictionary.Noun, "verb": dictionary.Verb, "particle": "particle", "name": dictionary.Name,
	"phrase": "phrase",
}

// groupBy groups values by key, in the order of each key's first value.
func groupBy[T any](values []T, getKey func(T) string) [][]T {
	var groups [][]T
	indexes := map[string]int{}
	for _, value := range values {
		key := getKey(value)
		index, exists := indexes[key]
		if !exists {
			index = len(groups)
			indexes[key] = index
			groups = append(groups, nil)
		}
		groups[index] = append(groups[index], value)
	}
	return groups
}
