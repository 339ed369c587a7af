package marian

import "math"

// embeddingTable holds modelDimension weights for each token.
type embeddingTable [vocabularySize * modelDimension]int8

func (t *embeddingTable) getRow(token Token) *quantizedVector {
	return (*quantizedVector)(t[int(token)*modelDimension:])
}

// embedding is the table that source tokens, target tokens and the output projection share.
type embedding struct {
	table     *embeddingTable
	scale     float32
	positions []vector

	outputMultiplier float32
	outputScale      float32
	outputBias       *[vocabularySize]float32
}

// embed computes x = √256 × E[token] + P[position].
func (e *embedding) embed(x *vector, token Token, position int) {
	row, encoding := e.table.getRow(token), &e.positions[position]
	for i := range x {
		x[i] = float32(float32(row[i])*e.scale) + encoding[i]
	}
}

// predictToken returns the candidate with the largest logit x·E[candidate] + b[candidate]. x has one row.
func (e *embedding) predictToken(w *workspace, x []vector, candidates []Token) Token {
	w.kernels.quantize(w.quantized[:1], x, e.outputMultiplier)
	products := w.products[:len(candidates)]
	w.kernels.multiplyRows(products, &w.quantized[0], e.table, candidates)

	best, bestLogit := endToken, float32(math.Inf(-1))
	for i, candidate := range candidates {
		if logit := float32(float32(products[i])*e.outputScale) + e.outputBias[candidate]; logit > bestLogit {
			best, bestLogit = candidate, logit
		}
	}
	return best
}
