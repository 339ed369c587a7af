// Package translation turns a text into sentences that an Engine can translate, and checks and repairs the results.
package translation

import (
	"context"
	"errors"
)

// Direction is a source and target language pair.
type Direction string

// The supported directions. The values are also the names of the model directories.
const (
	EnglishToPersian Direction = "enfa"
	PersianToEnglish Direction = "faen"
)

var (
	// ErrBusy reports that the engine's queue is full.
	ErrBusy = errors.New("translation queue is full")
	// ErrModelsUnavailable reports that the model files are missing or still downloading.
	ErrModelsUnavailable = errors.New("translation models are unavailable")
)

// Engine translates sentences independently of one another.
type Engine interface {
	// TranslateSentences returns one translation for each element of sentences, in the same order.
	TranslateSentences(ctx context.Context, direction Direction, sentences []string) ([]string, error)
}
