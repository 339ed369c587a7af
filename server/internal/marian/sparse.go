package marian

// feedForwardBlockCount is the number of vectors that make up one feed-forward activation.
const feedForwardBlockCount = feedForwardDimension / modelDimension

// sparseVector lists the positive elements of a quantized feed-forward activation.
// The kernels read whole groups, so values is zero from count to the next multiple of groupSize.
type sparseVector struct {
	indexes [feedForwardDimension + groupSize]uint16
	values  [feedForwardDimension + groupSize]int8
	count   int
}

// sparseMatrix is a 1536 × 256 affine map with one contiguous row of weights for each input.
type sparseMatrix struct {
	rows  [feedForwardDimension]quantizedVector
	bias  vector
	scale float32
}

// sparseLinear computes ReLU(x)·W + b. ReLU zeroes most of x, so only the rows of positive inputs are read.
type sparseLinear struct {
	matrix          *sparseMatrix
	inputMultiplier float32
}

func packSparseLinear(stored storedMatrix) sparseLinear {
	matrix := &sparseMatrix{bias: vector(stored.bias), scale: stored.scale}
	for output := range modelDimension {
		for input := range feedForwardDimension {
			matrix.rows[input][output] = stored.getWeight(input, output)
		}
	}
	return sparseLinear{matrix: matrix, inputMultiplier: stored.inputMultiplier}
}

// applyQuantized sets each row of output to the image of the same row of all blocks of input.
func (l *sparseLinear) applyQuantized(w *workspace, output []vector, input *[feedForwardBlockCount][maxRowCount]quantizedVector) {
	positive := &w.positive
	for row := range output {
		positive.count = 0
		for block := range input {
			w.kernels.appendPositive(positive, &input[block][row], block*modelDimension)
		}
		clear(positive.values[positive.count:][:groupSize])
		w.kernels.multiplySparse(&output[row], positive, l.matrix)
	}
}
