package embedded

import (
	"slices"
	"sync"

	"hamzaban.app/server/internal/translation"
)

// queue hands out sentences round-robin over requests, so a short request waits for one sentence of each other
// request, however long those are. It also counts the running workers, so that none exits while work arrives.
type queue struct {
	maxWorkerCount int
	maxTokenCount  int

	mutex         sync.Mutex
	requests      []*request
	sentenceCount int
	tokenCount    int
	workerCount   int
}

func newQueue(maxWorkerCount, maxTokenCount int) *queue {
	return &queue{maxWorkerCount: maxWorkerCount, maxTokenCount: maxTokenCount}
}

// push enqueues r and returns the number of workers that the caller must start.
// A request may take half of the free capacity, so long texts are refused first and leave room for short ones.
// An empty queue accepts any request.
func (q *queue) push(r *request) (newWorkerCount int, err error) {
	tokenCount := countTokens(r.sources...)
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.requests) > 0 && tokenCount > (q.maxTokenCount-q.tokenCount)/2 {
		return 0, translation.ErrBusy
	}
	q.requests = append(q.requests, r)
	q.sentenceCount += len(r.sources)
	q.tokenCount += tokenCount
	newWorkerCount = min(len(r.sources), q.maxWorkerCount-q.workerCount)
	q.workerCount += newWorkerCount
	return newWorkerCount, nil
}

// pop takes the next sentence. If there is none and isWorkerIdle is set, the calling worker must exit.
func (q *queue) pop(isWorkerIdle bool) (next task, found bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.requests) == 0 {
		if isWorkerIdle {
			q.workerCount--
		}
		return task{}, false
	}
	r := q.requests[0]
	next = task{request: r, index: r.nextIndex}
	r.nextIndex++
	q.requests = slices.Delete(q.requests, 0, 1)
	if r.nextIndex < len(r.sources) {
		q.requests = append(q.requests, r)
	}
	q.sentenceCount--
	q.tokenCount -= countTokens(r.sources[next.index])
	return next, true
}

// cancel removes the waiting sentences of r. Workers drop its other sentences at their next step.
func (q *queue) cancel(r *request) {
	r.isCancelled.Store(true)
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.requests = slices.DeleteFunc(q.requests, func(queued *request) bool { return queued == r })
	waiting := r.sources[r.nextIndex:]
	q.sentenceCount -= len(waiting)
	q.tokenCount -= countTokens(waiting...)
}

func (q *queue) getLength() int {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return q.sentenceCount
}
