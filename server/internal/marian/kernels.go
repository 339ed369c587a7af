package marian

// kernelSet holds the only code that differs between processors. The functions in kernels_plain.go define each
// kernel, and every other implementation returns the same bits. Assembly does not check bounds: slices passed to one
// call have equal, non-zero lengths.
type kernelSet struct {
	name string

	quantize        func(output []quantizedVector, input []vector, multiplier float32)
	multiply        func(output []vector, input []quantizedVector, matrix *packedMatrix)
	appendPositive  func(output *sparseVector, input *quantizedVector, firstIndex int)
	multiplySparse  func(output *vector, input *sparseVector, matrix *sparseMatrix)
	multiplyRows    func(products []int32, input *quantizedVector, table *embeddingTable, tokens []Token)
	scoreKeys       func(scores []headScores, query *vector, keys []vector)
	applySoftmax    func(scores []headScores)
	sumValues       func(output *vector, weights []headScores, values []vector)
	updateCell      func(output, cell, forget, candidate *vector)
	addAndNormalize func(x, residual []vector, norm *layerNorm)
}

// selectKernels returns the fastest kernels that the processor supports.
func selectKernels() *kernelSet {
	if accelerated := listAcceleratedKernels(); len(accelerated) > 0 {
		return accelerated[0]
	}
	return &plainKernels
}
