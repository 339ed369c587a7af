package dictionary

import (
	"testing"

	"pgregory.net/rapid"
)

func TestEveryEditIsAtMostOneEditAway(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		key := rapid.StringMatching(`[abپ]{1,6}`).Draw(t, "key")
		for _, edit := range listEdits([]rune(key), "abپ") {
			if actual := measureEditDistance(key, edit); actual > 1 || (actual == 0) != (edit == key) {
				t.Fatalf("expected %q to be one edit from %q, actual distance %d", edit, key, actual)
			}
		}
	})
}
