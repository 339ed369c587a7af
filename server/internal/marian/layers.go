package marian

// maxRowCount is the most rows that a layer processes at once: a sentence's tokens in the encoder,
// one row for each sentence in the decoder. No layer mixes the rows of different sentences.
const maxRowCount = maxSourceLength

// workspace holds the intermediate results of a forward pass, so that the pass allocates nothing.
type workspace struct {
	*buffers
	kernels *kernelSet
}

// buffers holds no pointer, so the garbage collector does not scan it.
type buffers struct {
	state, residual, first, second, third [maxRowCount]vector

	quantized       [maxRowCount]quantizedVector
	quantizedHidden [maxRowCount]quantizedVector
	scores          [maxSourceLength]headScores
	products        [vocabularySize]int32
}

type network struct {
	embedding embedding
	encoder   [encoderLayerCount]encoderLayer
	decoder   [decoderLayerCount]decoderLayer
}

type encoderLayer struct {
	selfAttention attention
	feedForward   feedForward
}

// apply transforms x, the tokens of one sentence, in place.
func (l *encoderLayer) apply(w *workspace, x []vector) {
	source := attentionMemory{keys: w.second[:len(x)], values: w.third[:len(x)]}
	l.selfAttention.projectMemory(w, source, x)
	l.selfAttention.apply(w, x, func(int) attentionMemory { return source })
	l.feedForward.apply(w, x)
}

type decoderLayer struct {
	recurrentUnit  recurrentUnit
	crossAttention attention
	feedForward    feedForward
}

// decoderState is what one decoder layer keeps for one sentence.
type decoderState struct {
	cell   *vector
	source attentionMemory
}

// apply advances x, the current token of each sentence, by one step in place.
func (l *decoderLayer) apply(w *workspace, x []vector, getState func(row int) *decoderState) {
	l.recurrentUnit.apply(w, x, func(row int) *vector { return getState(row).cell })
	l.crossAttention.apply(w, x, func(row int) attentionMemory { return getState(row).source })
	l.feedForward.apply(w, x)
}

type layerNorm struct {
	scale, bias vector
}

type attention struct {
	query, key, value, output linear
	norm                      *layerNorm
}

// attentionMemory holds the key and the value of each source token.
type attentionMemory struct {
	keys, values []vector
}

func (a *attention) projectMemory(w *workspace, memory attentionMemory, source []vector) {
	a.key.apply(w, memory.keys, source)
	a.value.apply(w, memory.values, source)
}

// apply computes x = LN(x + softmax(q·Kᵀ / √32)·V·Wo + bo), where q = x·Wq + bq.
func (a *attention) apply(w *workspace, x []vector, getMemory func(row int) attentionMemory) {
	queries, residual := w.first[:len(x)], w.residual[:len(x)]
	a.query.apply(w, queries, x)
	contexts := queries // A row's context replaces its query.
	for row := range x {
		memory := getMemory(row)
		scores := w.scores[:len(memory.keys)]
		w.kernels.scoreKeys(scores, &queries[row], memory.keys)
		w.kernels.applySoftmax(scores)
		w.kernels.sumValues(&contexts[row], scores, memory.values)
	}
	a.output.apply(w, residual, contexts)
	w.kernels.addAndNormalize(x, residual, a.norm)
}

// feedForward splits its 1536 hidden units into blocks of 256, whose weights stay in the cache while all rows use them.
type feedForward struct {
	// All blocks of expansion (W1) have the same input multiplier.
	expansion   [feedForwardBlockCount]linear
	contraction [feedForwardBlockCount]rectifiedLinear
	outputBias  *vector
	norm        *layerNorm
}

// apply computes x = LN(x + b2 + Σ ReLU(x·W1[block] + b1[block])·W2[block]).
func (f *feedForward) apply(w *workspace, x []vector) {
	quantized, hidden, residual := w.quantized[:len(x)], w.first[:len(x)], w.residual[:len(x)]
	w.kernels.quantize(quantized, x, f.expansion[0].inputMultiplier)
	for row := range residual {
		residual[row] = *f.outputBias
	}
	for block := range feedForwardBlockCount {
		f.expansion[block].applyQuantized(w, hidden, quantized)
		f.contraction[block].accumulate(w, residual, hidden)
	}
	w.kernels.addAndNormalize(x, residual, f.norm)
}

// recurrentUnit is a Simpler Simple Recurrent Unit (SSRU), which replaces the decoder's self-attention.
type recurrentUnit struct {
	forget, candidate linear
	norm              *layerNorm
}

// apply computes f = σ(x·Wf + bf), c = f⊙c + (1 − f)⊙(x·W) and x = LN(x + ReLU(c)).
func (r *recurrentUnit) apply(w *workspace, x []vector, getCell func(row int) *vector) {
	forget, candidates, residual := w.first[:len(x)], w.second[:len(x)], w.residual[:len(x)]
	r.forget.apply(w, forget, x)
	r.candidate.apply(w, candidates, x)
	for row := range x {
		w.kernels.updateCell(&residual[row], getCell(row), &forget[row], &candidates[row])
	}
	w.kernels.addAndNormalize(x, residual, r.norm)
}
