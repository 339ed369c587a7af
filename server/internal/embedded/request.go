package embedded

import (
	"slices"
	"sync/atomic"

	"hamzaban.app/server/internal/marian"
)

// request is one call's sentences, which any number of workers translate.
type request struct {
	model *marian.Model
	// waiting holds the tasks that no worker has taken. The queue's mutex guards it and waitingTokenCount.
	waiting           []task
	waitingTokenCount int

	translations    []string
	unfinishedCount atomic.Int64
	isCancelled     atomic.Bool
	// done is closed when translations is complete.
	done chan struct{}
}

func newRequest(model *marian.Model, sources [][]marian.Token) *request {
	r := &request{model: model, translations: make([]string, len(sources)), done: make(chan struct{})}
	r.unfinishedCount.Store(int64(len(sources)))
	for index, source := range sources {
		next := task{request: r, index: index, source: source}
		r.waiting = append(r.waiting, next)
		r.waitingTokenCount += next.countTokens()
	}
	// With the longest sentences first, batches stay full and workers finish together.
	slices.SortStableFunc(r.waiting, func(a, b task) int { return len(b.source) - len(a.source) })
	return r
}

// task is one sentence of a request. It implements marian.Receiver.
type task struct {
	request *request
	index   int
	source  []marian.Token
}

// countTokens estimates the work of the task. It includes the end token.
func (t task) countTokens() int {
	return len(t.source) + 1
}

func (t task) IsCancelled() bool {
	return t.request.isCancelled.Load()
}

func (t task) Receive(translation string) {
	t.request.translations[t.index] = translation
	if t.request.unfinishedCount.Add(-1) == 0 {
		close(t.request.done)
	}
}
