package embedded

import (
	"slices"
	"sync"

	"hamzaban.app/server/internal/translation"
)

// queue hands out sentences in turn from the request with the least work left, so that long texts do not delay short
// ones, and from the oldest request, so that short ones cannot starve a long text.
// It also counts the running workers, so that none exits while work arrives.
type queue struct {
	maxWorkerCount int
	maxTokenCount  int

	mutex sync.Mutex
	// requests holds the requests that have waiting tasks, oldest first.
	requests      []*request
	sentenceCount int
	tokenCount    int
	workerCount   int
	// oldestCredit is the number of tokens by which the shortest requests have been served more than the oldest.
	oldestCredit int
}

func newQueue(maxWorkerCount, maxTokenCount int) *queue {
	return &queue{maxWorkerCount: maxWorkerCount, maxTokenCount: maxTokenCount}
}

// push enqueues r and returns the number of workers that the caller must start.
// A request may take half of the free capacity, so long texts are refused first and leave room for short ones.
// An empty queue accepts any request.
func (q *queue) push(r *request) (newWorkerCount int, err error) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.requests) > 0 && r.waitingTokenCount > (q.maxTokenCount-q.tokenCount)/2 {
		return 0, translation.ErrBusy
	}
	q.requests = append(q.requests, r)
	q.sentenceCount += len(r.waiting)
	q.tokenCount += r.waitingTokenCount
	newWorkerCount = min(len(r.waiting), q.maxWorkerCount-q.workerCount)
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
	if q.oldestCredit > 0 {
		next = q.takeTask(q.requests[0])
		q.oldestCredit -= next.countTokens()
	} else {
		next = q.takeTask(slices.MinFunc(q.requests, func(a, b *request) int { return a.waitingTokenCount - b.waitingTokenCount }))
		q.oldestCredit += next.countTokens()
	}
	return next, true
}

// cancel removes the waiting sentences of r. Workers drop its other sentences at their next step.
func (q *queue) cancel(r *request) {
	r.isCancelled.Store(true)
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for len(r.waiting) > 0 {
		q.takeTask(r)
	}
}

// takeTask removes the first waiting task of r, and r itself with its last task. The caller holds the mutex.
func (q *queue) takeTask(r *request) task {
	next := r.waiting[0]
	r.waiting = r.waiting[1:]
	r.waitingTokenCount -= next.countTokens()
	q.tokenCount -= next.countTokens()
	q.sentenceCount--
	if len(r.waiting) == 0 {
		q.requests = slices.DeleteFunc(q.requests, func(queued *request) bool { return queued == r })
	}
	return next
}

func (q *queue) getLength() int {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return q.sentenceCount
}
