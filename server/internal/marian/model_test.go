package marian

import (
	"math/rand/v2"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"hamzaban.app/server/internal/modeltest"
)

var loadedModels = map[string]*Model{}

func getTestPaths(tb testing.TB, pair string) Paths {
	tb.Helper()
	directory := filepath.Join(modeltest.RequireDirectory(tb), pair)
	return Paths{
		Weights:    filepath.Join(directory, "model."+pair+".intgemm.alphas.bin"),
		Shortlist:  filepath.Join(directory, "lex.50.50."+pair+".s2t.bin"),
		Vocabulary: filepath.Join(directory, "vocab."+pair+".spm"),
	}
}

func loadTestModel(tb testing.TB, pair string) *Model {
	tb.Helper()
	if loadedModels[pair] == nil {
		model, err := Load(getTestPaths(tb, pair))
		if err != nil {
			tb.Fatal(err)
		}
		loadedModels[pair] = model
	}
	return loadedModels[pair]
}

type testReceiver struct {
	isCancelled  bool
	translations []string
}

func (r *testReceiver) IsCancelled() bool { return r.isCancelled }

func (r *testReceiver) Receive(translation string) {
	r.translations = append(r.translations, translation)
}

func addSentence(batch *Batch, sentence string) *testReceiver {
	receiver := &testReceiver{}
	batch.Add(batch.model.Tokenize(sentence)[0], receiver)
	return receiver
}

func finishBatch(batch *Batch) {
	for batch.Len() > 0 {
		batch.Step()
	}
}

func translateAlone(model *Model, sentence string) string {
	batch := model.NewBatch()
	receiver := addSentence(batch, sentence)
	finishBatch(batch)
	return receiver.translations[0]
}

func TestModelTranslatesKnownSentences(t *testing.T) {
	for _, test := range []struct{ pair, source, expected string }{
		{"enfa", "Where is the station?", "ایستگاه کجاست؟"},
		// The translation is more than twice as long as the source in tokens.
		{"faen", "نمیدونم چی میگی", "I don't know what you're saying"},
	} {
		t.Run(test.pair, func(t *testing.T) {
			if actual := translateAlone(loadTestModel(t, test.pair), test.source); actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestEveryKernelSetComputesTheSameDecoderState(t *testing.T) {
	computeCell := func(kernels *kernelSet) vector {
		model := *loadTestModel(t, "enfa")
		model.kernels = kernels
		batch := model.NewBatch()
		addSentence(batch, "Good morning")
		batch.Step()
		return *batch.sequences[0].layers[decoderLayerCount-1].cell
	}
	expected := computeCell(&plainKernels)

	for _, kernels := range listAcceleratedKernels() {
		if actual := computeCell(kernels); actual != expected {
			t.Errorf("%s: expected %v, actual %v", kernels.name, expected, actual)
		}
	}
}

func TestTranslationDoesNotDependOnTheRestOfTheBatch(t *testing.T) {
	model := loadTestModel(t, "enfa")
	sentences := []string{
		"Yes.",
		"The pharmacy closes at nine, but the hospital is open all night.",
		"Could you write the address down for me?",
		"Farhad's 3 cousins flew to Zanzibar 😀",
		"Although the bridge had been repaired twice, engineers doubted that it would survive another flood.",
		"No onions, please.",
		"My passport was stolen on the bus.",
	}
	expected := make([]string, len(sentences))
	for i, sentence := range sentences {
		expected[i] = translateAlone(model, sentence)
	}

	for seed := range uint64(3) {
		random, batch := rand.New(rand.NewPCG(seed, 0)), model.NewBatch()
		receivers := make([]*testReceiver, len(sentences))
		for _, i := range random.Perm(len(sentences)) {
			receivers[i] = addSentence(batch, sentences[i])
			for range random.Uint64N(2*seed + 1) {
				batch.Step()
			}
		}
		finishBatch(batch)

		for i, receiver := range receivers {
			if !slices.Equal(receiver.translations, expected[i:i+1]) {
				t.Errorf("seed %d: expected %q, actual %q", seed, expected[i], receiver.translations)
			}
		}
	}
}

func TestStepDropsACancelledSentence(t *testing.T) {
	batch := loadTestModel(t, "enfa").NewBatch()
	receiver := addSentence(batch, "Where is the station?")
	batch.Step()

	receiver.isCancelled = true
	batch.Step()

	if batch.Len() != 0 || len(receiver.translations) != 0 {
		t.Errorf("expected an empty batch and no translation, actual %d and %q", batch.Len(), receiver.translations)
	}
}

func TestLongestInputDecodesUpToItsTargetLimit(t *testing.T) {
	model := loadTestModel(t, "enfa")
	batch, receiver := model.NewBatch(), &testReceiver{}
	source := model.Tokenize(strings.Repeat("no ", maxSourceLength-1))[0]
	batch.Add(source, receiver)
	batch.sequences[0].candidates = source[:1] // Without the end token, only the limit stops decoding.

	finishBatch(batch)

	if expected, actual := getTargetLimit(maxSourceLength), len(strings.Fields(receiver.translations[0])); actual != expected {
		t.Errorf("expected %d words, actual %d", expected, actual)
	}
}

func TestLoadNamesAFileOfTheWrongKind(t *testing.T) {
	paths := getTestPaths(t, "enfa")
	paths.Weights = paths.Shortlist

	if _, err := Load(paths); err == nil || !strings.Contains(err.Error(), paths.Shortlist) {
		t.Errorf("expected an error that names the file, actual %v", err)
	}
}
