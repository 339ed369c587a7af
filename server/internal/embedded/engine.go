// Package embedded implements translation.Engine with the Marian models, inside the server's process.
package embedded

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"runtime"
	"runtime/debug"
	"strings"
	"sync/atomic"
	"time"

	"hamzaban.app/server/internal/marian"
	"hamzaban.app/server/internal/modelfiles"
	"hamzaban.app/server/internal/translation"
)

// queueTokensPerWorker sizes the queue to under two seconds of work. A text waits in it once for each attempt, and under
// overload the server spends much of its time on refusals, so a longer queue lets requests time out.
const queueTokensPerWorker = 12_000

// gcPercent replaces Go's default of 100, which would let garbage grow as large as the models. They hold
// almost no pointers, so the additional collections cost little.
const gcPercent = 40

type modelSet map[translation.Direction]*marian.Model

// Engine translates on up to GOMAXPROCS workers. It is safe for concurrent use, and an idle one runs no goroutine.
type Engine struct {
	logger *slog.Logger
	models atomic.Pointer[modelSet]
	queue  *queue
}

// New returns an engine that answers translation.ErrModelsUnavailable until LoadModels succeeds.
func New(logger *slog.Logger) *Engine {
	workerCount := runtime.GOMAXPROCS(0)
	return &Engine{logger: logger, queue: newQueue(workerCount, workerCount*queueTokensPerWorker)}
}

// LoadModels loads both directions from directory. It may be called while the engine serves requests.
// The models then dominate the heap, so it also lowers the process's garbage collection target, unless GOGC is set.
func (e *Engine) LoadModels(directory string) error {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	startTime := time.Now()
	models := modelSet{}
	for _, direction := range []translation.Direction{translation.EnglishToPersian, translation.PersianToEnglish} {
		model, err := marian.Load(modelfiles.GetPaths(directory, string(direction)))
		if err != nil {
			return fmt.Errorf("load the %s model: %w", direction, err)
		}
		models[direction] = model
		// Parsing leaves about as much garbage as the model's own size.
		debug.FreeOSMemory()
	}
	e.models.Store(&models)
	e.logger.Info("translation models loaded",
		"kernels", models[translation.EnglishToPersian].KernelName(), "duration", time.Since(startTime))
	return nil
}

// IsReady reports whether the models are loaded.
func (e *Engine) IsReady() bool {
	return e.models.Load() != nil
}

// QueueLength returns the number of sentences that wait for a worker.
func (e *Engine) QueueLength() int {
	return e.queue.getLength()
}

// TranslateSentences implements translation.Engine. A blank sentence translates to "", and one that exceeds the
// model's length limit is translated in parts. It returns translation.ErrBusy at once when the queue is full,
// and the context's error as soon as ctx ends.
func (e *Engine) TranslateSentences(ctx context.Context, direction translation.Direction, sentences []string) ([]string, error) {
	models := e.models.Load()
	if models == nil {
		return nil, translation.ErrModelsUnavailable
	}
	model, found := (*models)[direction]
	if !found {
		return nil, fmt.Errorf("unsupported direction %q", direction)
	}
	if err := ctx.Err(); err != nil {
		return nil, err
	}

	var parts [][]marian.Token
	partCounts := make([]int, len(sentences))
	for i, sentence := range sentences {
		sentenceParts := model.Tokenize(sentence)
		parts, partCounts[i] = append(parts, sentenceParts...), len(sentenceParts)
	}
	partTranslations, err := e.translateParts(ctx, model, parts)
	if err != nil {
		return nil, err
	}
	translations := make([]string, len(sentences))
	for i, partCount := range partCounts {
		translations[i], partTranslations = strings.Join(partTranslations[:partCount], " "), partTranslations[partCount:]
	}
	return translations, nil
}

func (e *Engine) translateParts(ctx context.Context, model *marian.Model, parts [][]marian.Token) ([]string, error) {
	if len(parts) == 0 {
		return nil, nil
	}
	request := newRequest(model, parts)
	newWorkerCount, err := e.queue.push(request)
	if err != nil {
		return nil, err
	}
	for range newWorkerCount {
		go runWorker(e.queue)
	}
	select {
	case <-request.done:
		return request.translations, nil
	case <-ctx.Done():
		e.queue.cancel(request)
		return nil, ctx.Err()
	}
}
