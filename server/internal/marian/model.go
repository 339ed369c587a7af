// Package marian runs Marian "tiny" translation models: an int8 Transformer encoder with an SSRU decoder,
// a SentencePiece vocabulary and a lexical shortlist.
package marian

import (
	"fmt"
	"math"
	"os"
)

// The architecture is fixed, so array types carry the sizes that the assembly kernels rely on.
const (
	modelDimension        = 256
	headCount             = 8
	headDimension         = modelDimension / headCount
	feedForwardDimension  = 1536
	feedForwardBlockCount = feedForwardDimension / modelDimension
	encoderLayerCount     = 6
	decoderLayerCount     = 2
	vocabularySize        = 32000

	// maxSourceLength is the longest encoder input in tokens, end token included. The models accept more,
	// but from about 100 tokens they start to omit clauses.
	maxSourceLength = 80
)

// Token is an index into a model's vocabulary.
type Token uint16

const (
	endToken     Token = 0
	unknownToken Token = 1
)

type (
	// vector is the hidden state of one token.
	vector [modelDimension]float32
	// quantizedVector holds values in [-127, 127].
	quantizedVector [modelDimension]int8
	// headScores holds one attention score for each head.
	headScores [headCount]float32
)

// Paths names the three files of a model.
type Paths struct {
	Weights    string
	Shortlist  string
	Vocabulary string
}

// Model translates in one direction. It is immutable and safe for concurrent use.
type Model struct {
	vocabulary *vocabulary
	shortlist  *shortlist
	network    *network
	kernels    *kernelSet
}

// Load reads and validates a model, and selects the fastest kernels that the processor supports.
func Load(paths Paths) (*Model, error) {
	vocabulary, err := parseFile(paths.Vocabulary, parseVocabulary)
	if err != nil {
		return nil, err
	}
	if len(vocabulary.pieces) != vocabularySize {
		return nil, fmt.Errorf("%s has %d pieces, expected %d", paths.Vocabulary, len(vocabulary.pieces), vocabularySize)
	}
	shortlist, err := parseFile(paths.Shortlist, func(data []byte) (*shortlist, error) {
		return parseShortlist(data, vocabularySize)
	})
	if err != nil {
		return nil, err
	}
	network, err := loadNetwork(paths.Weights)
	if err != nil {
		return nil, err
	}
	kernels := selectKernels(listAcceleratedKernels())
	return &Model{vocabulary: vocabulary, shortlist: shortlist, network: network, kernels: kernels}, nil
}

func parseFile[T any](path string, parse func([]byte) (*T, error)) (*T, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	parsed, err := parse(data)
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return parsed, nil
}

// KernelName names the instruction set in use, such as "avx2".
func (m *Model) KernelName() string {
	return m.kernels.name
}

// Tokenize converts a sentence into inputs for Batch.Add. A blank sentence yields no part, an ordinary one yields
// one, and one that exceeds the model's length limit yields several, whose translations the caller joins with spaces.
func (m *Model) Tokenize(sentence string) [][]Token {
	return m.vocabulary.splitTokens(m.vocabulary.encode(sentence), maxSourceLength-1)
}

// getTargetLimit bounds a translation's length in tokens. The constant term keeps very short sentences whole.
func getTargetLimit(sourceLength int) int {
	return 2*sourceLength + 10
}

// computePositionalEncodings returns the sinusoids of the first count positions: sines, then cosines.
func computePositionalEncodings(count int) []vector {
	const half = modelDimension / 2
	encodings := make([]vector, count)
	for i := range half {
		frequency := math.Pow(10000, -float64(i)/(half-1))
		for position := range encodings {
			sine, cosine := math.Sincos(float64(position) * frequency)
			encodings[position][i], encodings[position][half+i] = float32(sine), float32(cosine)
		}
	}
	return encodings
}
