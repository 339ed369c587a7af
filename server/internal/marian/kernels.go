package marian

import "math/rand/v2"

// kernelSet holds the only code that differs between processors. The functions in kernels_plain.go define each
// kernel, and every other implementation returns the same bits. Assembly does not check bounds: slices passed to one
// call have equal, non-zero lengths.
type kernelSet struct {
	name string

	quantize         func(output []quantizedVector, input []vector, multiplier float32)
	multiply         func(output []vector, input []quantizedVector, matrix *packedMatrix)
	accumulateSparse func(output *vector, input *quantizedVector, matrix *sparseMatrix, scale float32)
	multiplyRows     func(products []int32, input *quantizedVector, table *embeddingTable, tokens []Token)
	scoreKeys        func(scores []headScores, query *vector, keys []vector)
	applySoftmax     func(scores []headScores)
	sumValues        func(output *vector, weights []headScores, values []vector)
	updateCell       func(output, cell, forget, candidate *vector)
	addAndNormalize  func(x, residual []vector, norm *layerNorm)
}

// selectKernels returns the first of candidates that passes the self-test, or else the plain kernels.
func selectKernels(candidates []*kernelSet) *kernelSet {
	for _, candidate := range candidates {
		if passesSelfTest(candidate) {
			return candidate
		}
	}
	return &plainKernels
}

// passesSelfTest compares the dense product, which has a version for each instruction set, with its plain twin
// on this processor.
func passesSelfTest(kernels *kernelSet) bool {
	const rowCount = 7                    // One tile of four rows and the longest remainder.
	random := rand.New(rand.NewPCG(1, 2)) //nolint:gosec // The self-test needs reproducible data, not secrets.
	matrix := packLinear(generateMatrix(random), keepOrder, keepOrder).matrix
	var input [rowCount]quantizedVector
	for row := range input {
		fillQuantized(random, input[row][:])
	}
	var expected, actual [rowCount]vector
	multiplyPlain(expected[:], input[:], matrix)
	kernels.multiply(actual[:], input[:], matrix)
	return actual == expected
}

func generateMatrix(random *rand.Rand) storedMatrix {
	matrix := storedMatrix{
		weights:         make([]int8, modelDimension*modelDimension),
		inputCount:      modelDimension,
		bias:            make([]float32, modelDimension),
		inputMultiplier: 1,
		scale:           random.Float32(),
	}
	fillQuantized(random, matrix.weights)
	for i := range matrix.bias {
		matrix.bias[i] = random.Float32()
	}
	return matrix
}

func fillQuantized(random *rand.Rand, values []int8) {
	for i := range values {
		values[i] = int8(random.IntN(255) - 127)
	}
}
