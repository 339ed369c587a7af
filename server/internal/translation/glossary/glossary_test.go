package glossary_test

import (
	"slices"
	"testing"
	"unicode"

	"hamzaban.app/server/internal/translation/glossary"
	"hamzaban.app/server/internal/translation/placeholder"
)

func TestFindSubstitutions(t *testing.T) {
	tests := []struct {
		name, sentence, expected string
		expectedTerms            []string
	}{
		{"takes the longest term", "یک چلوکباب کوبیده", "یک ZX1", []string{"koobideh kebab with rice"}},
		{"matches a term with a space for its ZWNJ", "قورمه سبزی دارید", "ZX1 دارید", []string{"ghormeh sabzi"}},
		{"matches an English term in any case", "One Doogh", "One ZX1", []string{"دوغ"}},
		{"rewrites chat spellings for the engine", "r u ok", "are you ok", nil},
		{"leaves initials and compounds alone", "U.S. plan R, a u-turn", "U.S. plan R, a u-turn", nil},
		{"does not match across punctuation", "قورمه، سبزی", "قورمه، سبزی", nil},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual, actualTerms := placeholder.Encode(test.sentence, glossary.FindSubstitutions(test.sentence, unicode.IsLetter))
			if actual != test.expected || !slices.Equal(test.expectedTerms, actualTerms) {
				t.Errorf("expected %q with %q, actual %q with %q", test.expected, test.expectedTerms, actual, actualTerms)
			}
		})
	}
}
