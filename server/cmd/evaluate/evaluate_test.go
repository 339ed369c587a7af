package main

import (
	"math"
	"slices"
	"strings"
	"testing"
)

func TestComputeChrF(t *testing.T) {
	tests := []struct {
		name, hypothesis, reference string
		expected                    float64
	}{
		{"ignores whitespace", "a b c d e f g", "abcdefg", 100},
		{"is 0 without a common character", "abc", "xyz", 0},
		// Orders 1 and 2 count: the precision is 1 and the recall is (2/3 + 1/2) / 2.
		{"weights recall twice as much as precision", "ab", "abc", 63.636},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			if actual := computeChrF([]string{test.hypothesis}, []string{test.reference}); math.Abs(actual-test.expected) > 0.001 {
				t.Errorf("expected %.3f, actual %.3f", test.expected, actual)
			}
		})
	}
}

func TestNeutralizeSpellingRemovesZWNJDigitAndPunctuationDifferences(t *testing.T) {
	expected := []string{`"میروم" 12?`}
	if actual := neutralizeSpelling([]string{"«مي\u200Cروم» ۱۲؟"}); !slices.Equal(expected, actual) {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestPackSentencesCountsCodePoints(t *testing.T) {
	sentence := strings.Repeat("آ", 2499)
	expected := []string{sentence + "\n\n" + sentence, "a"}
	if actual := packSentences([]string{sentence, sentence, "a"}); !slices.Equal(expected, actual) {
		t.Errorf("expected %d texts, actual %d", len(expected), len(actual))
	}
}

func TestPriceCheckNeedsTheValueBesideItsCurrency(t *testing.T) {
	price := buildMeasuredValue("45,000", "45000", currencies[0], "fa")
	for translation, expected := range map[string]bool{
		"It is 45,000 tomans.": true, "۴۵ هزار تومان": true, "4,500 tomans": false, "145,000 tomans": false, "$45,000": false,
	} {
		if actual := price.isKept(translation); actual != expected {
			t.Errorf("%s: expected %t, actual %t", translation, expected, actual)
		}
	}
}

func TestRequireLoopbackAcceptsOnlyLoopbackAddresses(t *testing.T) {
	for serverURL, expected := range map[string]bool{"http://127.0.0.1:8080": true, "http://[::1]": true, "https://server.invalid": false} {
		if actual := requireLoopback(serverURL) == nil; actual != expected {
			t.Errorf("%s: expected %t, actual %t", serverURL, expected, actual)
		}
	}
}
