package marian

import (
	"fmt"
	"math"
	"math/rand/v2"
	"reflect"
	"slices"
	"testing"
)

// testSizes covers each remainder of a four-row tile, and the limits.
var testSizes = []int{1, 2, 3, 4, 5, 7, 8, 13, 31, maxRowCount}

// comparePlainTwin runs compute with the plain kernels and with each accelerated set, on the same random data.
func comparePlainTwin(t *testing.T, sizes []int, compute func(kernels *kernelSet, random *rand.Rand, size int) any) {
	t.Helper()
	accelerated := listAcceleratedKernels()
	if len(accelerated) == 0 {
		t.Skip("this processor has no accelerated kernels")
	}
	for _, size := range sizes {
		expected := compute(&plainKernels, rand.New(rand.NewPCG(uint64(size), 0)), size)
		for _, kernels := range accelerated {
			t.Run(fmt.Sprintf("%s/%d", kernels.name, size), func(t *testing.T) {
				actual := compute(kernels, rand.New(rand.NewPCG(uint64(size), 0)), size)
				if !reflect.DeepEqual(actual, expected) {
					t.Error("the result differs from the plain kernel's")
				}
			})
		}
	}
}

func generateVectors(random *rand.Rand, count int, deviation float64) []vector {
	vectors := make([]vector, count)
	for row := range vectors {
		for i := range vectors[row] {
			vectors[row][i] = float32(random.NormFloat64() * deviation)
		}
	}
	return vectors
}

func generateQuantized(random *rand.Rand, count int) []quantizedVector {
	vectors := make([]quantizedVector, count)
	for row := range vectors {
		fillQuantized(random, vectors[row][:])
	}
	return vectors
}

func generateScores(random *rand.Rand, count int, deviation float64) []headScores {
	scores := make([]headScores, count)
	for position, values := range generateVectors(random, count, deviation) {
		scores[position] = headScores(values[:headCount])
	}
	return scores
}

// In these tests each output has one spare element, so that a write past its end is a difference too.

func TestQuantizeKernelEqualsPlainTwin(t *testing.T) {
	comparePlainTwin(t, testSizes, func(kernels *kernelSet, random *rand.Rand, size int) any {
		input, output := generateVectors(random, size, 50), generateQuantized(random, size+1)
		copy(input[0][:], []float32{0.25, 0.75, -0.25, -1.25, 63.75, -63.75, 1e30, -1e30})
		kernels.quantize(output[:size], input, 2)
		return output
	})
}

func TestMultiplyKernelEqualsPlainTwin(t *testing.T) {
	comparePlainTwin(t, testSizes, func(kernels *kernelSet, random *rand.Rand, size int) any {
		output := generateVectors(random, size+1, 1)
		matrix := packLinear(generateMatrix(random), keepOrder, keepOrder).matrix
		kernels.multiply(output[:size], generateQuantized(random, size), matrix)
		return output
	})
}

func TestAccumulateSparseKernelEqualsPlainTwin(t *testing.T) {
	positiveCounts := []int{0, 1, 2, 3, 4, 5, 47, 255, 256}
	comparePlainTwin(t, positiveCounts, func(kernels *kernelSet, random *rand.Rand, positiveCount int) any {
		var input quantizedVector
		for rank, index := range random.Perm(modelDimension) {
			input[index] = int8(-random.IntN(2) * random.IntN(128))
			if rank < positiveCount {
				input[index] = int8(1 + random.IntN(127))
			}
		}
		output, matrix := generateVectors(random, 2, 1), (*sparseMatrix)(generateQuantized(random, modelDimension))
		kernels.accumulateSparse(&output[0], &input, matrix, 0.001)
		return output
	})
}

func TestMultiplyRowsKernelEqualsPlainTwin(t *testing.T) {
	table := new(embeddingTable)
	comparePlainTwin(t, testSizes, func(kernels *kernelSet, random *rand.Rand, size int) any {
		tokens := make([]Token, size)
		for i := range tokens {
			tokens[i] = Token(vocabularySize - 1 - i*random.IntN(vocabularySize/size))
			fillQuantized(random, table.getRow(tokens[i])[:])
		}
		products := make([]int32, size+1)
		kernels.multiplyRows(products[:size], &generateQuantized(random, 1)[0], table, tokens)
		return products
	})
}

func TestScoreKeysKernelEqualsPlainTwin(t *testing.T) {
	comparePlainTwin(t, testSizes, func(kernels *kernelSet, random *rand.Rand, size int) any {
		scores := generateScores(random, size+1, 1)
		kernels.scoreKeys(scores[:size], &generateVectors(random, 1, 1)[0], generateVectors(random, size, 1))
		return scores
	})
}

func TestApplySoftmaxKernelEqualsPlainTwin(t *testing.T) {
	comparePlainTwin(t, testSizes, func(kernels *kernelSet, random *rand.Rand, size int) any {
		scores := generateScores(random, size+1, 20)
		kernels.applySoftmax(scores[:size])
		return scores
	})
}

func TestSumValuesKernelEqualsPlainTwin(t *testing.T) {
	comparePlainTwin(t, testSizes, func(kernels *kernelSet, random *rand.Rand, size int) any {
		output := generateVectors(random, 2, 1)
		kernels.sumValues(&output[0], generateScores(random, size, 1), generateVectors(random, size, 1))
		return output
	})
}

func TestUpdateCellKernelEqualsPlainTwin(t *testing.T) {
	deviations := []int{1, 10, 100}
	comparePlainTwin(t, deviations, func(kernels *kernelSet, random *rand.Rand, deviation int) any {
		vectors := generateVectors(random, 4, float64(deviation))
		kernels.updateCell(&vectors[0], &vectors[1], &vectors[2], &vectors[3])
		return vectors
	})
}

func TestAddAndNormalizeKernelEqualsPlainTwin(t *testing.T) {
	comparePlainTwin(t, testSizes, func(kernels *kernelSet, random *rand.Rand, size int) any {
		x, parameters := generateVectors(random, size+1, 3), generateVectors(random, 2, 1)
		kernels.addAndNormalize(x[:size], generateVectors(random, size, 3), &layerNorm{parameters[0], parameters[1]})
		return x
	})
}

func TestKernelsAreExactForExtremeWeightsAndInputs(t *testing.T) {
	extremes := []int8{-127, -65, -64, 64, 65, 127}
	random := rand.New(rand.NewPCG(1, 0))
	stored := generateMatrix(random)
	stored.scale, stored.bias = 1, make([]float32, modelDimension)
	input := make([]quantizedVector, 1)
	var expected vector
	for i := range modelDimension {
		input[0][i] = int8(127 - 254*random.IntN(2))
		for output := range modelDimension {
			weight := extremes[random.IntN(len(extremes))]
			stored.weights[output*modelDimension+i] = weight
			expected[output] += float32(input[0][i]) * float32(weight)
		}
	}
	layer := packLinear(stored, keepOrder, keepOrder)

	for _, kernels := range append(listAcceleratedKernels(), &plainKernels) {
		actual := make([]vector, 1)
		layer.applyQuantized(&workspace{kernels: kernels}, actual, input)
		if actual[0] != expected {
			t.Errorf("%s: expected %v, actual %v", kernels.name, expected, actual[0])
		}
	}
}

func TestApproximateExpIsAccurate(t *testing.T) {
	for x := float32(-50); x <= 50; x += 0.01 {
		expected, actual := math.Exp(float64(x)), float64(approximateExp(x))
		if math.Abs(actual/expected-1) > 1e-5 {
			t.Fatalf("exp(%v): expected %v, actual %v", x, expected, actual)
		}
	}
}

func TestSelectKernelsTakesTheFastestSupportedSet(t *testing.T) {
	candidates := append(listAcceleratedKernels(), &plainKernels)

	if expected, actual := candidates[0].name, selectKernels(candidates).name; actual != expected {
		t.Errorf("expected %s, actual %s", expected, actual)
	}
}

func TestSelectKernelsRejectsASetThatFailsTheSelfTest(t *testing.T) {
	faulty := plainKernels
	faulty.name = "faulty"
	faulty.multiply = func(output []vector, input []quantizedVector, matrix *packedMatrix) {
		multiplyPlain(output, input, matrix)
		slices.Reverse(output[len(output)-2:])
	}

	if actual := selectKernels([]*kernelSet{&faulty}).name; actual != plainKernels.name {
		t.Errorf("expected %s, actual %s", plainKernels.name, actual)
	}
}
