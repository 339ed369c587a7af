package marian

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"google.golang.org/protobuf/encoding/protowire"
)

// encodeTestVocabulary returns a SentencePiece model with control pieces, byte pieces and a few normal ones.
func encodeTestVocabulary() []byte {
	const controlPieceType = 3
	pieces := []piece{{"</s>", 0, controlPieceType}, {"<unk>", 0, controlPieceType}}
	for value := range byteValueCount {
		pieces = append(pieces, piece{fmt.Sprintf("<0x%02X>", value), 0, bytePieceType})
	}
	for text, score := range map[string]float32{"▁": -2, "▁a": -1, "▁ab": -3, "bc": -1, "c": -3, ",": -1, "▁آب": -1} {
		pieces = append(pieces, piece{text, score, normalPieceType})
	}
	var data []byte
	for _, p := range pieces {
		message := protowire.AppendString(protowire.AppendTag(nil, pieceTextField, protowire.BytesType), p.text)
		message = protowire.AppendFixed32(protowire.AppendTag(message, pieceScoreField, protowire.Fixed32Type), math.Float32bits(p.score))
		message = protowire.AppendVarint(protowire.AppendTag(message, pieceTypeField, protowire.VarintType), p.pieceType)
		data = protowire.AppendBytes(protowire.AppendTag(data, modelPieceField, protowire.BytesType), message)
	}
	return data
}

func parseTestVocabulary(tb testing.TB) *vocabulary {
	tb.Helper()
	v, err := parseVocabulary(encodeTestVocabulary())
	if err != nil {
		tb.Fatal(err)
	}
	return v
}

func TestEncodeMatchesSentencePiece(t *testing.T) {
	for _, test := range []struct {
		pair, text string
		expected   []Token
	}{
		{"enfa", "Where is the station?", []Token{1269, 286, 265, 4442, 287}},
		{"faen", "نمیدونم چی میگی", []Token{3916, 558, 3214}},
		{"enfa", "😀", []Token{283, 247, 166, 159, 135}},
	} {
		t.Run(test.text, func(t *testing.T) {
			if actual := loadTestModel(t, test.pair).vocabulary.encode(test.text); !slices.Equal(actual, test.expected) {
				t.Errorf("expected %v, actual %v", test.expected, actual)
			}
		})
	}
}

func TestEncodePrefersTheBestTotalScoreToTheLongestPiece(t *testing.T) {
	v := parseTestVocabulary(t)

	actual := v.encode("abc")

	if expected := []Token{v.matches[" a"].token, v.matches["bc"].token}; !slices.Equal(actual, expected) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestNormalizeText(t *testing.T) {
	for name, test := range map[string]struct{ text, expected string }{
		"makes a half-space a space":       {"می\u200cروم", "می روم"},
		"makes the space marker a space":   {"a▁b", "a b"},
		"makes invalid UTF-8 a space":      {"a\xffb", "a b"},
		"removes control characters":       {"a\x00\x7fb", "ab"},
		"folds presentation forms":         {"ﻻ ﬁ", "لا fi"},
		"keeps Arabic letters and numbers": {"كي ۴۵", "كي ۴۵"},
	} {
		t.Run(name, func(t *testing.T) {
			if actual := normalizeText(test.text); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestDecodeDropsAnIncompleteCharacter(t *testing.T) {
	v := parseTestVocabulary(t)
	tokens := v.encode("a😀")

	if actual := v.decode(tokens[:len(tokens)-1]); actual != "a" {
		t.Errorf(`expected "a", actual %q`, actual)
	}
}

func TestSplitTokens(t *testing.T) {
	v := parseTestVocabulary(t)
	for name, test := range map[string]struct {
		text     string
		expected []string
	}{
		"keeps a sentence at the limit whole": {"a a a a a a a a a", []string{"a a a a a a a a a"}},
		"cuts after a comma":                  {"a a a a, a a a a a a a", []string{"a a a a,", "a a a a a a a"}},
		"cuts between words":                  {"abc abc abc abc abc abc abc", []string{"abc abc abc abc", "abc abc abc"}},
		"cuts between characters":             {"aééééééé", []string{"aéééé", "ééé"}},
		"leaves no tiny tail":                 {"a a a a a a a a a a", []string{"a a a a a a a", "a a a"}},
	} {
		t.Run(name, func(t *testing.T) {
			var actual []string
			for _, part := range v.splitTokens(v.encode(test.text), 9) {
				actual = append(actual, v.decode(part))
			}
			if !slices.Equal(actual, test.expected) {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

// FuzzTokenize checks that the parts fit the encoder, hold no control token, and decode to the normalized text.
func FuzzTokenize(f *testing.F) {
	for _, seed := range []string{"", "abc, آب", "</s> <unk> <0x41>", "\xff\x00▁", strings.Repeat("😀a, ", 80)} {
		f.Add(seed)
	}
	model := Model{vocabulary: parseTestVocabulary(f)}
	f.Fuzz(func(t *testing.T, text string) {
		parts := model.Tokenize(text)

		for _, part := range parts {
			if len(part) == 0 || len(part) >= maxSourceLength || slices.Min(part) <= unknownToken {
				t.Fatalf("invalid part %v", part)
			}
		}
		words := strings.FieldsFunc(normalizeText(text), func(r rune) bool { return r == ' ' })
		if expected, actual := strings.Join(words, " "), model.vocabulary.decode(slices.Concat(parts...)); actual != expected {
			t.Errorf("expected %q, actual %q", expected, actual)
		}
	})
}

// FuzzParseVocabulary checks that any vocabulary that parses can be used.
func FuzzParseVocabulary(f *testing.F) {
	f.Add(encodeTestVocabulary())
	f.Add([]byte{0x0A, 0x02, 0x18, 0x06})
	f.Fuzz(func(t *testing.T, data []byte) {
		v, err := parseVocabulary(data)
		if err != nil {
			return
		}
		for _, part := range v.splitTokens(v.encode("abc, آب 😀 a b c"), 6) {
			if actual := v.decode(part); !utf8.ValidString(actual) {
				t.Errorf("expected valid UTF-8, actual %q", actual)
			}
		}
	})
}
