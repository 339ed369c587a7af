package embedded

import (
	"runtime"

	"hamzaban.app/server/internal/marian"
)

// batchSize is the most sentences that a worker decodes together. Larger batches are hardly faster,
// and they slow each step of a short request that shares them.
const batchSize = 16

// runWorker translates until the queue and its own batches are empty. It admits one sentence before each decoding
// step (continuous batching), so a new request starts without waiting for a batch to end.
func runWorker(queue *queue) {
	batches := map[*marian.Model]*marian.Batch{}
	for activeCount := 0; ; {
		if activeCount < batchSize {
			next, found := queue.pop(activeCount == 0)
			if found {
				model := next.request.model
				if batches[model] == nil {
					batches[model] = model.NewBatch()
				}
				batches[model].Add(next.source, next)
			} else if activeCount == 0 {
				return
			}
		}
		activeCount = 0
		for _, batch := range batches {
			batch.Step()
			activeCount += batch.Len()
		}
		// Workers can occupy every processor; yielding lets a finished request's handler answer now.
		runtime.Gosched()
	}
}
