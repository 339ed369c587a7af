package embedded

import (
	"sync/atomic"

	"hamzaban.app/server/internal/marian"
)

// request is one call's sentences, which any number of workers translate.
type request struct {
	model   *marian.Model
	sources [][]marian.Token
	// nextIndex is the first source that no worker has taken. The queue's mutex guards it.
	nextIndex int

	translations    []string
	unfinishedCount atomic.Int64
	isCancelled     atomic.Bool
	// done is closed when translations is complete.
	done chan struct{}
}

func newRequest(model *marian.Model, sources [][]marian.Token) *request {
	r := &request{model: model, sources: sources, translations: make([]string, len(sources)), done: make(chan struct{})}
	r.unfinishedCount.Store(int64(len(sources)))
	return r
}

// task is one sentence of a request. It implements marian.Receiver.
type task struct {
	request *request
	index   int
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

// countTokens estimates the work of translating sources. It includes each sentence's end token.
func countTokens(sources ...[]marian.Token) int {
	tokenCount := len(sources)
	for _, source := range sources {
		tokenCount += len(source)
	}
	return tokenCount
}
