package embedded

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"strings"
	"sync"
	"testing"
	"testing/synctest"

	"hamzaban.app/server/internal/modeltest"
	"hamzaban.app/server/internal/translation"
)

const (
	stationEnglish = "Where is the station?"
	stationPersian = "ایستگاه کجاست؟"
)

var (
	testLogger = slog.New(slog.DiscardHandler)
	// sharedEngine holds the models, which take seconds to load under the race detector.
	sharedEngine = New(testLogger)
)

func newLoadedEngine(tb testing.TB) *Engine {
	tb.Helper()
	directory := modeltest.RequireDirectory(tb)
	if !sharedEngine.IsReady() {
		if err := sharedEngine.LoadModels(directory); err != nil {
			tb.Fatal(err)
		}
	}
	engine := New(testLogger)
	engine.models.Store(sharedEngine.models.Load())
	return engine
}

func translateEnglish(tb testing.TB, engine *Engine, sentences ...string) []string {
	tb.Helper()
	translations, err := engine.TranslateSentences(tb.Context(), translation.EnglishToPersian, sentences)
	if err != nil {
		tb.Errorf("translate %d sentences: %v", len(sentences), err)
	}
	return translations
}

func TestEngineIsUnavailableUntilModelsAreLoaded(t *testing.T) {
	engine := New(testLogger)

	_, err := engine.TranslateSentences(t.Context(), translation.EnglishToPersian, []string{stationEnglish})

	if engine.IsReady() || !errors.Is(err, translation.ErrModelsUnavailable) {
		t.Errorf("expected ErrModelsUnavailable, actual %v", err)
	}
}

func TestLoadModelsNamesAMissingFile(t *testing.T) {
	engine := New(testLogger)

	err := engine.LoadModels(t.TempDir())

	if engine.IsReady() || err == nil || !strings.Contains(err.Error(), "vocab.enfa.spm") {
		t.Errorf("expected an error that names the vocabulary, actual %v", err)
	}
}

func TestEngineRefusesAnUnknownDirection(t *testing.T) {
	if _, err := newLoadedEngine(t).TranslateSentences(t.Context(), "ende", []string{stationEnglish}); err == nil {
		t.Error("expected an error")
	}
}

func TestEngineKeepsTheOrderOfSentencesAndBlankOnes(t *testing.T) {
	actual := translateEnglish(t, newLoadedEngine(t), "", "Water", " \u200c", stationEnglish)

	if expected := []string{"", "آب", "", stationPersian}; !slices.Equal(actual, expected) {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestEngineTranslatesTheTailOfAnOverlongSentence(t *testing.T) {
	clauses := "we walked along the river in the morning, then we ate lunch with our friends in a small village, "
	sentence := strings.Repeat(clauses, 15) + "and finally we arrived in Shiraz."

	actual := translateEnglish(t, newLoadedEngine(t), sentence, stationEnglish)

	if !strings.Contains(actual[0], "شیراز") || actual[1] != stationPersian {
		t.Errorf("expected the last clause and then the next sentence, actual %q", actual)
	}
}

func TestConcurrentRequestsInBothDirectionsGetTheirOwnTranslations(t *testing.T) {
	engine := newLoadedEngine(t)
	var group sync.WaitGroup

	for number := 10; number < 30; number++ {
		direction, format := translation.EnglishToPersian, "I have %d books."
		if number%2 == 0 {
			direction, format = translation.PersianToEnglish, "من %d کتاب دارم."
		}
		group.Go(func() {
			actual, err := engine.TranslateSentences(t.Context(), direction, []string{fmt.Sprintf(format, number)})
			if err != nil || !strings.Contains(actual[0], fmt.Sprint(number)) {
				t.Errorf("expected a translation with %d, actual %q and %v", number, actual, err)
			}
		})
	}

	group.Wait()
}

func TestEngineAnswersBusyWhenItsQueueIsFull(t *testing.T) {
	engine := newLoadedEngine(t)
	engine.queue = newQueue(0, tokensPerSentence)
	pushRequest(t, engine.queue, 1)

	_, err := engine.TranslateSentences(t.Context(), translation.EnglishToPersian, []string{stationEnglish})

	if !errors.Is(err, translation.ErrBusy) {
		t.Errorf("expected ErrBusy, actual %v", err)
	}
}

func TestCancellationReturnsAndEmptiesTheQueue(t *testing.T) {
	engine := newLoadedEngine(t)
	engine.queue = newQueue(0, 1000) // Without workers, the request waits until it is cancelled.
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		go func() {
			synctest.Wait()
			cancel()
		}()

		_, err := engine.TranslateSentences(ctx, translation.EnglishToPersian, []string{stationEnglish})

		if !errors.Is(err, context.Canceled) || engine.QueueLength() != 0 {
			t.Errorf("expected context.Canceled and an empty queue, actual %v and %d", err, engine.QueueLength())
		}
	})
}

func TestWorkersExitWhenTheEngineIsIdle(t *testing.T) {
	engine := newLoadedEngine(t)
	synctest.Test(t, func(t *testing.T) {
		translateEnglish(t, engine, slices.Repeat([]string{stationEnglish}, 2*batchSize)...)

		synctest.Wait()

		if actual := engine.queue.workerCount; actual != 0 {
			t.Errorf("expected no worker, actual %d", actual)
		}
	})
}

func TestShortRequestFinishesWhileALongOneStillWaits(t *testing.T) {
	engine := newLoadedEngine(t)
	engine.queue = newQueue(0, 100_000)
	model := (*engine.models.Load())[translation.EnglishToPersian]
	long := newRequest(model, slices.Repeat(model.Tokenize(stationEnglish), 10_000))
	if _, err := engine.queue.push(long); err != nil {
		t.Fatal(err)
	}
	go runWorker(engine.queue)
	defer engine.queue.cancel(long)

	actual := translateEnglish(t, engine, stationEnglish)

	if !slices.Equal(actual, []string{stationPersian}) || engine.QueueLength() == 0 {
		t.Errorf("expected a translation before the queue drained, actual %q", actual)
	}
}

// Run with -cpu 1,2,4 to see how throughput scales.
func BenchmarkTranslateSentences(b *testing.B) {
	sentences := []string{
		"The city council voted on Tuesday to extend the tram line to the airport, despite concerns about its cost.",
		"Researchers say that the drought, now in its third year, has cut the region's wheat harvest by almost half.",
		"She thanked the volunteers and promised that the library would reopen in the spring.",
		"Officials warned travelers that heavy snow could close the mountain roads for several days, and urged them to wait.",
	}
	for _, sentenceCount := range []int{1, 48} {
		b.Run(fmt.Sprintf("sentences=%d", sentenceCount), func(b *testing.B) {
			engine, input := newLoadedEngine(b), slices.Repeat(sentences, sentenceCount)[:sentenceCount]
			b.ReportAllocs()
			for b.Loop() {
				translateEnglish(b, engine, input...)
			}
			b.ReportMetric(float64(b.N*sentenceCount)/b.Elapsed().Seconds(), "sentences/s")
		})
	}
}
