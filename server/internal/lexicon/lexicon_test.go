package lexicon

import (
	"strings"
	"testing"
	"testing/fstest"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
)

const persianHeader = "lemma\tromanization\tpart_of_speech\tdefinitions\tforms\tsynonyms\texample\texample_translation\n"

func readPersianContent(content string) ([]PersianRow, error) {
	return ReadPersian(fstest.MapFS{"persian/2-all.tsv": {Data: []byte(content)}})
}

func TestReadPersian(t *testing.T) {
	const content = persianHeader + "رفتن\traftan\tverb\tgo|leave\tstem=رو:rav\n"
	expected := []PersianRow{{
		Band: 2, Lemma: "رفتن", Romanization: "raftan", PartOfSpeech: "verb", Definitions: []string{"go", "leave"},
		Forms: []Form{{Kind: "stem", Text: "رو", Romanization: "rav"}},
	}}
	for name, content := range map[string]string{
		"reads a row without its trailing cells": content,
		"reads a file with a BOM and CRLF":       "\uFEFF" + strings.ReplaceAll(content, "\n", "\r\n"),
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := readPersianContent(content)
			if diff := cmp.Diff(expected, actual, cmpopts.EquateEmpty()); err != nil || diff != "" {
				t.Errorf("error %v, -expected +actual:\n%s", err, diff)
			}
		})
	}
}

func TestReadPersianNamesCauseOfError(t *testing.T) {
	for _, test := range []struct{ name, line, expected string }{
		{"empty required cell", "آب\t\tnoun\twater", "2-all.tsv:2: column romanization is empty"},
		{"malformed form", "آب\tāb\tnoun\twater\tplural", `2-all.tsv:2: form "plural"`},
		{"extra cell", "آب\tāb\tnoun\twater\t\t\t\t\textra", "2-all.tsv:2: line has 9 cells"},
		{"another encoding", "\xC2\xC8", "2-all.tsv: file is not UTF-8"},
	} {
		t.Run(test.name, func(t *testing.T) {
			if _, actual := readPersianContent(persianHeader + test.line); actual == nil || !strings.Contains(actual.Error(), test.expected) {
				t.Errorf("expected an error with %q, actual %v", test.expected, actual)
			}
		})
	}
}
