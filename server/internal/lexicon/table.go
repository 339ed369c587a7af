package lexicon

import (
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"unicode/utf8"
)

// Row is a data line of a TSV file.
type Row struct {
	FileName string
	header   []string
	cells    []string
}

// Cell returns the value in column, which is empty when the line ends before it.
func (r Row) Cell(column string) string {
	index := slices.Index(r.header, column)
	if index < 0 || index >= len(r.cells) {
		return ""
	}
	return strings.TrimSpace(r.cells[index])
}

// List returns the "|"-separated items in column.
func (r Row) List(column string) []string {
	return strings.FieldsFunc(r.Cell(column), func(character rune) bool { return character == '|' })
}

func (r Row) validate(requiredColumns []string) error {
	if len(r.cells) > len(r.header) {
		return fmt.Errorf("line has %d cells, but the header has %d", len(r.cells), len(r.header))
	}
	for _, column := range requiredColumns {
		if r.Cell(column) == "" {
			return fmt.Errorf("column %s is empty", column)
		}
	}
	return nil
}

// ReadTables parses each data line of the files that match pattern, in file name order.
// Its errors name the file and the line.
func ReadTables[T any](files fs.FS, pattern string, requiredColumns []string, parse func(Row) (T, error)) ([]T, error) {
	fileNames, err := fs.Glob(files, pattern)
	if err != nil {
		return nil, err
	}
	var values []T
	for _, fileName := range fileNames {
		lines, err := readLines(files, fileName)
		if err != nil {
			return nil, fmt.Errorf("%s: %w", fileName, err)
		}
		header := strings.Split(lines[0], "\t")
		for index, line := range lines {
			if index == 0 || line == "" {
				continue
			}
			row := Row{FileName: fileName, header: header, cells: strings.Split(line, "\t")}
			value, parseErr := parse(row)
			if err := errors.Join(row.validate(requiredColumns), parseErr); err != nil {
				return nil, fmt.Errorf("%s:%d: %w", fileName, index+1, err)
			}
			values = append(values, value)
		}
	}
	return values, nil
}

// readLines accepts the BOM and the CRLF line endings that spreadsheets and Windows checkouts add.
func readLines(files fs.FS, fileName string) ([]string, error) {
	content, err := fs.ReadFile(files, fileName)
	if err != nil {
		return nil, err
	}
	if !utf8.Valid(content) {
		return nil, errors.New("file is not UTF-8")
	}
	text := strings.TrimPrefix(string(content), "\uFEFF")
	return strings.Split(strings.ReplaceAll(text, "\r\n", "\n"), "\n"), nil
}
