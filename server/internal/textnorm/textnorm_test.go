package textnorm_test

import (
	"encoding/json"
	"os"
	"testing"

	"hamzaban.app/server/internal/textnorm"
)

type vector struct {
	Name, Input, Normalized, SearchKey string
}

func readVectors(t *testing.T) []vector {
	t.Helper()
	data, err := os.ReadFile("../../../tests/vectors/text-normalization.json")
	if err != nil {
		t.Fatal(err)
	}
	var vectors []vector
	if err := json.Unmarshal(data, &vectors); err != nil || len(vectors) == 0 {
		t.Fatalf("read %d vectors: %v", len(vectors), err)
	}
	return vectors
}

func TestNormalizeTextAgreesWithTheSharedVectors(t *testing.T) {
	for _, vector := range readVectors(t) {
		if actual := textnorm.NormalizeText(vector.Input); actual != vector.Normalized {
			t.Errorf("%s: expected %+q, actual %+q", vector.Name, vector.Normalized, actual)
		}
	}
}

func TestBuildSearchKeyAgreesWithTheSharedVectors(t *testing.T) {
	for _, vector := range readVectors(t) {
		if actual := textnorm.BuildSearchKey(vector.Input); actual != vector.SearchKey {
			t.Errorf("%s: expected %+q, actual %+q", vector.Name, vector.SearchKey, actual)
		}
	}
}

func TestConvertDigitsToASCIIConvertsBothEasternSystems(t *testing.T) {
	const expected = "0123456789 0123456789"
	if actual := textnorm.ConvertDigitsToASCII("۰۱۲۳۴۵۶۷۸۹ ٠١٢٣٤٥٦٧٨٩"); actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}
