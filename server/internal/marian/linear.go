package marian

const (
	// A panel holds the weights of 64 outputs. At 16 KB it stays in the L1 cache while all rows pass through it.
	panelWidth = 64
	panelCount = modelDimension / panelWidth
	// groupSize is the number of int8 products that a dot-product instruction adds into one 32-bit lane.
	groupSize  = 4
	groupCount = modelDimension / groupSize

	// inputShift makes an input unsigned, as the x86 byte multiplications require.
	inputShift = 128
	// maxPairSum bounds two adjacent weights so that AVX2's 16-bit sum of their products cannot saturate:
	// 255 × 128 < 2¹⁵.
	maxPairSum = 128
)

// storedMatrix is an affine map as the weights file holds it: one contiguous row of weights for each output.
type storedMatrix struct {
	weights         []int8
	inputCount      int
	bias            []float32
	inputMultiplier float32
	// scale converts an integer dot product back to a real value.
	scale float32
}

func (m storedMatrix) getWeight(input, output int) int8 {
	return m.weights[output*m.inputCount+input]
}

// packedMatrix is a 256 × 256 affine map in the order in which the kernels read it.
type packedMatrix struct {
	panels [panelCount][groupCount][panelWidth][groupSize]int8
	// shiftCorrections is -inputShift × the sum of each output's weights. Kernels that shift inputs start from it.
	shiftCorrections [modelDimension]int32
	bias             vector
	scale            float32
}

// outlier is a weight that is left out of a packedMatrix because of maxPairSum. About one weight in 5,000 is.
type outlier struct {
	input, output uint8
	scaledWeight  float32
}

// linear computes x·W + b.
type linear struct {
	matrix          *packedMatrix
	outliers        []outlier
	inputMultiplier float32
}

// packLinear packs 256 inputs and 256 outputs of stored. The two functions map packed indexes to stored ones.
func packLinear(stored storedMatrix, getStoredInput, getStoredOutput func(int) int) linear {
	matrix := &packedMatrix{scale: stored.scale}
	var outliers []outlier
	for output := range modelDimension {
		storedOutput := getStoredOutput(output)
		matrix.bias[output] = stored.bias[storedOutput]
		for input := 0; input < modelDimension; input += 2 {
			first := stored.getWeight(getStoredInput(input), storedOutput)
			second := stored.getWeight(getStoredInput(input+1), storedOutput)
			if sum := int(first) + int(second); sum > maxPairSum || sum < -maxPairSum {
				outliers = append(outliers, outlier{uint8(input + 1), uint8(output), float32(second) * stored.scale})
				second = 0
			}
			group := &matrix.panels[output/panelWidth][input/groupSize][output%panelWidth]
			group[input%groupSize], group[input%groupSize+1] = first, second
			matrix.shiftCorrections[output] -= inputShift * (int32(first) + int32(second))
		}
	}
	return linear{matrix: matrix, outliers: outliers, inputMultiplier: stored.inputMultiplier}
}

// apply sets each row of output to the image of the same row of input.
func (l *linear) apply(w *workspace, output, input []vector) {
	quantized := w.quantized[:len(input)]
	w.kernels.quantize(quantized, input, l.inputMultiplier)
	l.applyQuantized(w, output, quantized)
}

func (l *linear) applyQuantized(w *workspace, output []vector, input []quantizedVector) {
	output = output[:len(input)]
	w.kernels.multiply(output, input, l.matrix)
	for row := range input {
		inputRow, outputRow := &input[row], &output[row]
		for _, outlier := range l.outliers {
			outputRow[outlier.output] += float32(float32(inputRow[outlier.input]) * outlier.scaledWeight)
		}
	}
}

// sparseMatrix holds one contiguous row of weights for each input.
type sparseMatrix [modelDimension]quantizedVector

// rectifiedLinear computes ReLU(x)·W. ReLU zeroes about four fifths of x, and the rows of those inputs are skipped.
type rectifiedLinear struct {
	matrix          *sparseMatrix
	inputMultiplier float32
	scale           float32
}

// packRectifiedLinear packs 256 inputs of stored, without its bias. getStoredInput maps packed indexes to stored ones.
func packRectifiedLinear(stored storedMatrix, getStoredInput func(int) int) rectifiedLinear {
	matrix := new(sparseMatrix)
	for output := range modelDimension {
		for input := range matrix {
			matrix[input][output] = stored.getWeight(getStoredInput(input), output)
		}
	}
	return rectifiedLinear{matrix: matrix, inputMultiplier: stored.inputMultiplier, scale: stored.scale}
}

// accumulate adds to each row of output the image of the same row of input.
func (l *rectifiedLinear) accumulate(w *workspace, output, input []vector) {
	quantized := w.quantizedHidden[:len(input)]
	w.kernels.quantize(quantized, input, l.inputMultiplier)
	for row := range quantized {
		w.kernels.accumulateSparse(&output[row], &quantized[row], l.matrix, l.scale)
	}
}
