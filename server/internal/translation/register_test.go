package translation_test

import (
	"strings"
	"testing"

	"hamzaban.app/server/internal/translation"
)

func TestWrittenPersianEngine(t *testing.T) {
	longSentence := strings.Repeat("Go far. ", 10) + "Go."
	tests := []struct {
		name      string
		direction translation.Direction
		sentence  string
		answers   map[string]string
		expected  string
	}{
		{"returns the candidate that agrees with another", enfa, "Go home.",
			map[string]string{"Go home.”": "برگرد.»", "** Go home.": "** به خانه بروید.", "* “Go home.”": "* «به خانه بروید.»"}, "به خانه بروید."},
		{"uses one cue for a long sentence", enfa, longSentence, map[string]string{longSentence + "”": "دور بروید.»"}, "دور بروید."},
		{"adds no cue to a sentence with quotation marks", enfa, `Say "hi".`, map[string]string{`Say "hi".`: "بگو «سلام»."}, "بگو «سلام»."},
		{"adds no cue to a label", enfa, "Right", map[string]string{"Right": "راست"}, "راست"},
		{"adds no cue to Persian", faen, "برو.", map[string]string{"برو.": "Go."}, "Go."},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			engine := translation.NewWrittenPersianEngine(newScriptedEngine(test.answers))
			actual, err := engine.TranslateSentences(t.Context(), test.direction, []string{test.sentence})
			if err != nil || actual[0] != test.expected {
				t.Errorf("expected %q, actual %q with error %v", test.expected, actual, err)
			}
		})
	}
}
