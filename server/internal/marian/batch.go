package marian

import (
	"slices"
	"sync"
)

// MaxBatchSize is the most sentences that a Batch holds.
const MaxBatchSize = maxRowCount

// Receiver awaits the translation of one sentence.
type Receiver interface {
	// IsCancelled reports that the translation is no longer needed.
	IsCancelled() bool
	// Receive is called once with the translation, unless the sentence is cancelled first.
	Receive(translation string)
}

// Batch decodes several sentences together, so that they share each read of the decoder's weights. Sentences may
// join between any two steps, and a translation never depends on the other sentences.
// A Batch is not safe for concurrent use.
type Batch struct {
	model     *Model
	sequences []*sequence
}

// sequence is the decoding state of one sentence.
type sequence struct {
	receiver    Receiver
	candidates  []Token
	target      []Token
	targetLimit int
	isFinished  bool
	layers      [decoderLayerCount]decoderState
	// storage backs the cells, keys and values of layers.
	storage []vector
}

var (
	bufferPool   = sync.Pool{New: func() any { return new(buffers) }}
	sequencePool = sync.Pool{New: func() any { return new(sequence) }}
)

// NewBatch returns an empty batch.
func (m *Model) NewBatch() *Batch {
	return &Batch{model: m}
}

// Len returns the number of unfinished sentences.
func (b *Batch) Len() int {
	return len(b.sequences)
}

// Add encodes source, which must be a part returned by the same model's Tokenize, and adds it to the batch.
// Len must be less than MaxBatchSize.
func (b *Batch) Add(source []Token, receiver Receiver) {
	w := b.acquireWorkspace()
	defer bufferPool.Put(w.buffers)
	network := b.model.network

	x := w.state[:len(source)+1]
	for position, token := range source {
		network.embedding.embed(&x[position], token, position)
	}
	network.embedding.embed(&x[len(source)], endToken, len(source))
	for i := range network.encoder {
		network.encoder[i].apply(&w, x)
	}

	sequence := acquireSequence(len(x), receiver)
	sequence.candidates = b.model.shortlist.appendCandidates(sequence.candidates, source)
	for i := range network.decoder {
		network.decoder[i].crossAttention.projectMemory(&w, sequence.layers[i].source, x)
	}
	b.sequences = append(b.sequences, sequence)
}

// Step drops cancelled sentences, decodes one token of each other sentence greedily, and delivers those that end.
func (b *Batch) Step() {
	b.removeSequences(func(s *sequence) bool { return s.receiver.IsCancelled() })
	if len(b.sequences) == 0 {
		return
	}
	w := b.acquireWorkspace()
	defer bufferPool.Put(w.buffers)
	network := b.model.network

	x := w.state[:len(b.sequences)]
	for row, sequence := range b.sequences {
		if position := len(sequence.target); position == 0 {
			x[row] = network.embedding.positions[0] // There is no start token.
		} else {
			network.embedding.embed(&x[row], sequence.target[position-1], position)
		}
	}
	for i := range network.decoder {
		network.decoder[i].apply(&w, x, func(row int) *decoderState { return &b.sequences[row].layers[i] })
	}
	for row, sequence := range b.sequences {
		token := network.embedding.predictToken(&w, x[row:row+1], sequence.candidates)
		sequence.target = append(sequence.target, token)
		if token == endToken || len(sequence.target) == sequence.targetLimit {
			sequence.isFinished = true
			sequence.receiver.Receive(b.model.vocabulary.decode(sequence.target))
		}
	}
	b.removeSequences(func(s *sequence) bool { return s.isFinished })
}

func (b *Batch) acquireWorkspace() workspace {
	buffers, _ := bufferPool.Get().(*buffers)
	return workspace{buffers: buffers, kernels: b.model.kernels}
}

func (b *Batch) removeSequences(shouldRemove func(*sequence) bool) {
	b.sequences = slices.DeleteFunc(b.sequences, func(s *sequence) bool {
		if !shouldRemove(s) {
			return false
		}
		s.receiver = nil
		sequencePool.Put(s)
		return true
	})
}

// acquireSequence returns an initial state with room for sourceLength keys and values in each layer.
func acquireSequence(sourceLength int, receiver Receiver) *sequence {
	s, _ := sequencePool.Get().(*sequence)
	layerSize := 1 + 2*sourceLength
	if len(s.storage) < decoderLayerCount*layerSize {
		s.storage = make([]vector, decoderLayerCount*layerSize)
	}
	*s = sequence{
		receiver:    receiver,
		candidates:  s.candidates[:0],
		target:      s.target[:0],
		targetLimit: getTargetLimit(sourceLength),
		storage:     s.storage,
	}
	for i := range s.layers {
		storage := s.storage[i*layerSize:][:layerSize]
		storage[0] = vector{}
		s.layers[i] = decoderState{
			cell:   &storage[0],
			source: attentionMemory{keys: storage[1 : 1+sourceLength], values: storage[1+sourceLength:]},
		}
	}
	return s
}
