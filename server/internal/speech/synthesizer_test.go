package speech

import (
	"context"
	"encoding/binary"
	"errors"
	"os"
	"testing"
)

func requireSynthesizer(tb testing.TB) *Synthesizer {
	tb.Helper()
	synthesizer, err := FindSynthesizer()
	if err != nil && os.Getenv("CI") == "true" {
		tb.Fatal(err)
	}
	if err != nil {
		tb.Skip(err)
	}
	return synthesizer
}

func synthesize(tb testing.TB, language, text string, rate float64) []byte {
	tb.Helper()
	audio, err := requireSynthesizer(tb).Synthesize(tb.Context(), language, text, rate)
	if err != nil {
		tb.Fatal(err)
	}
	return audio
}

func TestSynthesizeProducesAudiblePersian(t *testing.T) {
	audio := synthesize(t, "fa", "ایستگاه قطار کجاست؟", 1)

	peak := int16(0)
	for offset := wavHeaderBytes; offset < len(audio)-1; offset += 2 {
		peak = max(peak, int16(binary.LittleEndian.Uint16(audio[offset:])))
	}
	if seconds, err := measureWAVSeconds(audio); err != nil || seconds < 1 || seconds > 4 || peak < 5000 {
		t.Errorf("expected 1 to 4 s with a peak over 5000, actual %.1f s, peak %d, %v", seconds, peak, err)
	}
}

func TestSynthesizeStatesTrueDataSize(t *testing.T) {
	audio := synthesize(t, "en", "Hello", 1)
	if expected, actual := len(audio)-wavHeaderBytes, int(binary.LittleEndian.Uint32(audio[40:])); actual != expected {
		t.Errorf("expected %d, actual %d", expected, actual)
	}
}

func TestSynthesizeSpeaksLongerAtLowerRate(t *testing.T) {
	if slow, fast := synthesize(t, "en", "Where is the station?", 0.5), synthesize(t, "en", "Where is the station?", 1.5); len(slow) < 2*len(fast) {
		t.Errorf("expected at least %d bytes, actual %d", 2*len(fast), len(slow))
	}
}

func TestSynthesizeReadsMarkupAsText(t *testing.T) {
	for name, test := range map[string]struct{ text, plainText string }{
		"phoneme codes":    {"[[station]]", "station"},
		"embedded command": {"\x01400S station", "400S station"},
	} {
		t.Run(name, func(t *testing.T) {
			if expected, actual := len(synthesize(t, "en", test.plainText, 1)), len(synthesize(t, "en", test.text, 1)); actual != expected {
				t.Errorf("expected %d bytes, actual %d", expected, actual)
			}
		})
	}
}

func TestSynthesizeStopsWhenCancelled(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	if _, actual := requireSynthesizer(t).Synthesize(ctx, "en", "Hello", 1); !errors.Is(actual, context.Canceled) {
		t.Errorf("expected context.Canceled, actual %v", actual)
	}
}

func BenchmarkSynthesizeSentence(b *testing.B) {
	for b.Loop() {
		synthesize(b, "fa", "ایستگاه قطار کجاست؟", 1)
	}
}
