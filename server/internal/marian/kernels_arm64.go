package marian

import "golang.org/x/sys/cpu"

var neonKernels = kernelSet{
	name:             "neon",
	quantize:         quantizeNEON,
	multiply:         multiplyNEON,
	accumulateSparse: accumulateSparseNEON,
	multiplyRows:     multiplyRowsNEON,
	scoreKeys:        scoreKeysNEON,
	applySoftmax:     applySoftmaxNEON,
	sumValues:        sumValuesNEON,
	updateCell:       updateCellNEON,
	addAndNormalize:  addAndNormalizeNEON,
}

// listAcceleratedKernels returns the kernel sets that the processor supports, fastest first.
// The int8 kernels need the dot-product extension of Armv8.2.
func listAcceleratedKernels() []*kernelSet {
	if !cpu.ARM64.HasASIMDDP {
		return nil
	}
	return []*kernelSet{&neonKernels}
}

//go:noescape
func quantizeNEON(output []quantizedVector, input []vector, multiplier float32)

//go:noescape
func multiplyNEON(output []vector, input []quantizedVector, matrix *packedMatrix)

//go:noescape
func accumulateSparseNEON(output *vector, input *quantizedVector, matrix *sparseMatrix, scale float32)

//go:noescape
func multiplyRowsNEON(products []int32, input *quantizedVector, table *embeddingTable, tokens []Token)

//go:noescape
func scoreKeysNEON(scores []headScores, query *vector, keys []vector)

//go:noescape
func applySoftmaxNEON(scores []headScores)

//go:noescape
func sumValuesNEON(output *vector, weights []headScores, values []vector)

//go:noescape
func updateCellNEON(output, cell, forget, candidate *vector)

//go:noescape
func addAndNormalizeNEON(x, residual []vector, norm *layerNorm)
