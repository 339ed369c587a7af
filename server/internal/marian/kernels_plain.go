package marian

import "math"

// The plain kernels fix the order of every floating-point sum. Their float32(a*b) conversions forbid fused
// multiply-add, which Go would otherwise use on some processors, so a translation is the same on all of them.
var plainKernels = kernelSet{
	name:             "plain",
	quantize:         quantizePlain,
	multiply:         multiplyPlain,
	accumulateSparse: accumulateSparsePlain,
	multiplyRows:     multiplyRowsPlain,
	scoreKeys:        scoreKeysPlain,
	applySoftmax:     applySoftmaxPlain,
	sumValues:        sumValuesPlain,
	updateCell:       updateCellPlain,
	addAndNormalize:  addAndNormalizePlain,
}

// floatConstants are shared with the assembly kernels, which address the fields by name.
type floatConstants struct {
	quantizedLimit, attentionScale, inverseDimension, normEpsilon float32
	// exponentLimit keeps results, and their products with activations, away from overflow and subnormal numbers.
	exponentLimit, log2E float32
	// exp2Series is the Taylor series of 2ˣ, highest power first. Its relative error on [-½, ½] is below 4e-6.
	exp2Series [6]float32
}

var constants = floatConstants{
	quantizedLimit:   127,
	attentionScale:   math.Sqrt2 / 8, // 1 / √headDimension
	inverseDimension: 1.0 / modelDimension,
	normEpsilon:      1e-6,
	exponentLimit:    50,
	log2E:            math.Log2E,
	exp2Series:       [6]float32{0.0013333558, 0.009618129, 0.05550411, 0.2402265, math.Ln2, 1},
}

// laneCount is the number of interleaved partial sums in a reduction over a vector.
const laneCount = 32

func roundToEven(x float32) float32 {
	return float32(math.RoundToEven(float64(x)))
}

// quantizePlain computes round(input × multiplier), clamped to [-127, 127].
func quantizePlain(output []quantizedVector, input []vector, multiplier float32) {
	limit := constants.quantizedLimit
	for row := range input {
		for i, value := range &input[row] {
			output[row][i] = int8(roundToEven(min(max(value*multiplier, -limit), limit)))
		}
	}
}

// multiplyPlain computes (input·matrix) × scale + bias.
func multiplyPlain(output []vector, input []quantizedVector, matrix *packedMatrix) {
	for panel := range matrix.panels {
		for row := range input {
			var sums [panelWidth]int32
			for group := range groupCount {
				x := input[row][group*groupSize:][:groupSize]
				x0, x1, x2, x3 := int32(x[0]), int32(x[1]), int32(x[2]), int32(x[3])
				columns := &matrix.panels[panel][group]
				for column := range sums {
					w := &columns[column]
					sums[column] += x0*int32(w[0]) + x1*int32(w[1]) + x2*int32(w[2]) + x3*int32(w[3])
				}
			}
			dequantize(output[row][panel*panelWidth:], sums[:], matrix.scale, matrix.bias[panel*panelWidth:])
		}
	}
}

func dequantize(output []float32, sums []int32, scale float32, addends []float32) {
	for i, sum := range sums {
		output[i] = float32(float32(sum)*scale) + addends[i]
	}
}

// accumulateSparsePlain adds (ReLU(input)·matrix) × scale to output. It reads only the rows of positive inputs.
func accumulateSparsePlain(output *vector, input *quantizedVector, matrix *sparseMatrix, scale float32) {
	var sums [modelDimension]int32
	for i, value := range input {
		if value > 0 {
			for column, weight := range &matrix[i] {
				sums[column] += int32(value) * int32(weight)
			}
		}
	}
	dequantize(output[:], sums[:], scale, output[:])
}

// multiplyRowsPlain computes the dot product of input with the row of each token.
func multiplyRowsPlain(products []int32, input *quantizedVector, table *embeddingTable, tokens []Token) {
	for i, token := range tokens {
		var sum int32
		for j, weight := range table.getRow(token) {
			sum += int32(input[j]) * int32(weight)
		}
		products[i] = sum
	}
}

// scoreKeysPlain computes query·key / √32 for each key and head. Element i of a vector belongs to head i % 8.
func scoreKeysPlain(scores []headScores, query *vector, keys []vector) {
	for position := range keys {
		var lanes [laneCount]float32
		for i, key := range &keys[position] {
			lanes[i%laneCount] += float32(query[i] * key)
		}
		for head, sum := range foldLanes(&lanes, headCount) {
			scores[position][head] = sum * constants.attentionScale
		}
	}
}

// foldLanes adds the upper half of lanes to the lower half until count sums remain.
func foldLanes(lanes *[laneCount]float32, count int) []float32 {
	for half := laneCount / 2; half >= count; half /= 2 {
		for i := range half {
			lanes[i] += lanes[half+i]
		}
	}
	return lanes[:count]
}

// applySoftmaxPlain replaces each head's scores with their softmax over positions.
func applySoftmaxPlain(scores []headScores) {
	for head := range headCount {
		maximum := scores[0][head]
		for position := range scores {
			maximum = max(maximum, scores[position][head])
		}
		var sum float32
		for position := range scores {
			scores[position][head] = approximateExp(scores[position][head] - maximum)
			sum += scores[position][head]
		}
		reciprocal := 1 / sum
		for position := range scores {
			scores[position][head] *= reciprocal
		}
	}
}

// approximateExp computes eˣ as 2ⁿ × 2ᶠ, where n is an integer and |f| ≤ ½.
func approximateExp(x float32) float32 {
	const mantissaBitCount = 23
	exponent := float32(min(max(x, -constants.exponentLimit), constants.exponentLimit) * constants.log2E)
	integer := roundToEven(exponent)
	fraction := exponent - integer
	power := constants.exp2Series[0]
	for _, coefficient := range constants.exp2Series[1:] {
		power = float32(power*fraction) + coefficient
	}
	return math.Float32frombits(math.Float32bits(power) + uint32(int32(integer))<<mantissaBitCount)
}

// sumValuesPlain computes each head's weighted sum of values.
func sumValuesPlain(output *vector, weights []headScores, values []vector) {
	*output = vector{}
	for position := range values {
		for i, value := range &values[position] {
			output[i] += float32(weights[position][i%headCount] * value)
		}
	}
}

// updateCellPlain computes cell = candidate + σ(forget)⊙(cell − candidate) and output = ReLU(cell).
func updateCellPlain(output, cell, forget, candidate *vector) {
	for i := range cell {
		cell[i] = candidate[i] + (cell[i]-candidate[i])/(1+approximateExp(-forget[i]))
		output[i] = max(cell[i], 0)
	}
}

// addAndNormalizePlain computes x = LN(x + residual).
func addAndNormalizePlain(x, residual []vector, norm *layerNorm) {
	for row := range x {
		values := &x[row]
		var sums, squares [laneCount]float32
		for i := range values {
			values[i] += residual[row][i]
			sums[i%laneCount] += values[i]
		}
		mean := float32(foldLanes(&sums, 1)[0] * constants.inverseDimension)
		for i := range values {
			values[i] -= mean
			squares[i%laneCount] += float32(values[i] * values[i])
		}
		variance := float32(foldLanes(&squares, 1)[0] * constants.inverseDimension)
		inverseDeviation := 1 / float32(math.Sqrt(float64(variance+constants.normEpsilon)))
		for i := range values {
			values[i] = float32(values[i]*inverseDeviation*norm.scale[i]) + norm.bias[i]
		}
	}
}
