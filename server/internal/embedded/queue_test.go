package embedded

import (
	"errors"
	"slices"
	"testing"

	"hamzaban.app/server/internal/marian"
	"hamzaban.app/server/internal/translation"
)

const tokensPerSentence = 10

func newTestRequest(sentenceCount int) *request {
	return newRequest(nil, slices.Repeat([][]marian.Token{make([]marian.Token, tokensPerSentence-1)}, sentenceCount))
}

func pushRequest(t *testing.T, q *queue, sentenceCount int) *request {
	t.Helper()
	r := newTestRequest(sentenceCount)
	if _, err := q.push(r); err != nil {
		t.Fatalf("push %d sentences: %v", sentenceCount, err)
	}
	return r
}

func TestQueueServesAShortRequestAheadOfLongOnes(t *testing.T) {
	q := newQueue(1, 100_000)
	for range 10 {
		pushRequest(t, q, 40)
	}
	q.pop(false)
	short := pushRequest(t, q, 1)

	q.pop(false)
	q.pop(false)

	if len(short.waiting) != 0 {
		t.Error("expected the short request to start within two sentences")
	}
}

func TestQueueGivesTheOldestRequestHalfOfTheWork(t *testing.T) {
	q := newQueue(1, 100_000)
	long := pushRequest(t, q, 40)

	for range 80 {
		pushRequest(t, q, 1)
		q.pop(false)
	}

	if actual := len(long.waiting); actual != 0 {
		t.Errorf("expected no waiting sentence in the long request, actual %d", actual)
	}
}

func TestQueueRefusesALongRequestWhileItStillAcceptsAShortOne(t *testing.T) {
	q := newQueue(1, 100*tokensPerSentence)
	pushRequest(t, q, 40)

	_, longErr := q.push(newTestRequest(40))
	_, shortErr := q.push(newTestRequest(1))

	if !errors.Is(longErr, translation.ErrBusy) || shortErr != nil {
		t.Errorf("expected ErrBusy and no error, actual %v and %v", longErr, shortErr)
	}
}

func TestQueueNeverExceedsItsCapacity(t *testing.T) {
	q := newQueue(1, 100*tokensPerSentence)

	for range 1000 {
		_, _ = q.push(newTestRequest(1))
	}

	if actual := q.getLength(); actual != 99 {
		t.Errorf("expected 99 sentences, actual %d", actual)
	}
}

func TestEmptyQueueAcceptsARequestLargerThanItsCapacity(t *testing.T) {
	if _, err := newQueue(1, tokensPerSentence).push(newTestRequest(5)); err != nil {
		t.Errorf("expected no error, actual %v", err)
	}
}

func TestCancelReleasesTheCapacityOfARequest(t *testing.T) {
	q := newQueue(1, 100*tokensPerSentence)
	pushRequest(t, q, 1)
	cancelled := pushRequest(t, q, 40)

	q.cancel(cancelled)

	if q.getLength() != 1 || q.tokenCount != tokensPerSentence {
		t.Errorf("expected one sentence, actual %d with %d tokens", q.getLength(), q.tokenCount)
	}
}

func TestCancelMarksSentencesThatWorkersHaveTaken(t *testing.T) {
	q := newQueue(1, 100*tokensPerSentence)
	r := pushRequest(t, q, 1)
	taken, _ := q.pop(false)

	q.cancel(r)

	if !taken.IsCancelled() {
		t.Error("expected the task to be cancelled")
	}
}

func TestQueueStartsOneWorkerPerSentenceUpToTheLimit(t *testing.T) {
	q := newQueue(4, 100_000)
	var actual []int

	for _, sentenceCount := range []int{1, 10, 10} {
		workerCount, _ := q.push(newTestRequest(sentenceCount))
		actual = append(actual, workerCount)
	}

	if expected := []int{1, 3, 0}; !slices.Equal(actual, expected) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}
