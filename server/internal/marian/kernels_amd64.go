package marian

import "golang.org/x/sys/cpu"

var avx2Kernels = kernelSet{
	name:             "avx2",
	quantize:         quantizeAVX2,
	multiply:         multiplyAVX2,
	accumulateSparse: accumulateSparseAVX2,
	multiplyRows:     multiplyRowsAVX2,
	scoreKeys:        scoreKeysAVX2,
	applySoftmax:     applySoftmaxAVX2,
	sumValues:        sumValuesAVX2,
	updateCell:       updateCellAVX2,
	addAndNormalize:  addAndNormalizeAVX2,
}

// listAcceleratedKernels returns the kernel sets that the processor supports, fastest first.
func listAcceleratedKernels() []*kernelSet {
	if !cpu.X86.HasAVX2 || !cpu.X86.HasBMI1 {
		return nil
	}
	if !cpu.X86.HasAVX512F || !cpu.X86.HasAVX512VNNI {
		return []*kernelSet{&avx2Kernels}
	}
	// The other kernels are limited by memory, so wider registers would gain little.
	vnniKernels := avx2Kernels
	vnniKernels.name, vnniKernels.multiply = "avx512-vnni", multiplyVNNI
	return []*kernelSet{&vnniKernels, &avx2Kernels}
}

//go:noescape
func multiplyVNNI(output []vector, input []quantizedVector, matrix *packedMatrix)

//go:noescape
func quantizeAVX2(output []quantizedVector, input []vector, multiplier float32)

//go:noescape
func multiplyAVX2(output []vector, input []quantizedVector, matrix *packedMatrix)

//go:noescape
func accumulateSparseAVX2(output *vector, input *quantizedVector, matrix *sparseMatrix, scale float32)

//go:noescape
func multiplyRowsAVX2(products []int32, input *quantizedVector, table *embeddingTable, tokens []Token)

//go:noescape
func scoreKeysAVX2(scores []headScores, query *vector, keys []vector)

//go:noescape
func applySoftmaxAVX2(scores []headScores)

//go:noescape
func sumValuesAVX2(output *vector, weights []headScores, values []vector)

//go:noescape
func updateCellAVX2(output, cell, forget, candidate *vector)

//go:noescape
func addAndNormalizeAVX2(x, residual []vector, norm *layerNorm)
