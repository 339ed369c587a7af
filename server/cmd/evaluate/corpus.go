package main

import (
	"errors"
	"fmt"
	"os"
	"slices"
	"strings"
	"unicode/utf8"
)

// maxTextLength is the server's limit, in code points.
const maxTextLength = 5000

func readLines(path string) ([]string, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	text := strings.ReplaceAll(strings.TrimPrefix(string(data), "\uFEFF"), "\r\n", "\n")
	return strings.Split(strings.TrimSuffix(text, "\n"), "\n"), nil
}

// readColumn returns the cells under the header language of the TSV file at path.
func readColumn(path, language string) ([]string, error) {
	if path == "" {
		return nil, errors.New("-sentences is required")
	}
	lines, err := readLines(path)
	if err != nil {
		return nil, err
	}
	column := slices.Index(strings.Split(lines[0], "\t"), language)
	if column < 0 || len(lines) == 1 {
		return nil, fmt.Errorf("%s: expected a header row with the column %q, then rows", path, language)
	}
	cells := make([]string, len(lines)-1)
	for index, line := range lines[1:] {
		row := strings.Split(line, "\t")
		if column >= len(row) {
			return nil, fmt.Errorf("%s:%d: the column %q is missing", path, index+2, language)
		}
		cells[index] = row[column]
	}
	return cells, nil
}

// packSentences joins sentences into texts of at most maxTextLength code points, one sentence a paragraph.
func packSentences(sentences []string) []string {
	const separator = "\n\n"
	texts := []string{sentences[0]}
	for _, sentence := range sentences[1:] {
		if longer := texts[len(texts)-1] + separator + sentence; utf8.RuneCountInString(longer) <= maxTextLength {
			texts[len(texts)-1] = longer
		} else {
			texts = append(texts, sentence)
		}
	}
	return texts
}
