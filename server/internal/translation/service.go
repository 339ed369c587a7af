package translation

import (
	"context"
	"strings"
	"sync/atomic"
	"time"

	"hamzaban.app/server/internal/textnorm"
)

// Result is the translation of a text.
type Result struct {
	Text string
	// Notes explain the phrases of the source that the phrase table translated.
	Notes []Note
	// UnverifiedNumbers lists the numbers of the source that the user must check in Text.
	UnverifiedNumbers []string
}

// Note explains the use of Phrase in each interface language.
type Note struct {
	Phrase, English, Persian string
}

// Phrase is a row of the phrase table.
type Phrase struct {
	English                         []string
	Written, Spoken                 string
	Variants                        []string
	Match, NoteEnglish, NotePersian string
}

// Service translates whole texts with an Engine. It is safe for concurrent use.
type Service struct {
	engine  Engine
	phrases atomic.Pointer[[]Phrase]
}

// NewService returns a Service with an empty phrase table.
func NewService(engine Engine) *Service {
	return &Service{engine: engine}
}

// SetPhrases replaces the phrase table. It may be called while translations run.
func (s *Service) SetPhrases(phrases []Phrase) {
	s.phrases.Store(&phrases)
}

// Translate translates text paragraph by paragraph.
func (s *Service) Translate(ctx context.Context, direction Direction, text string) (Result, error) {
	ctx = context.WithValue(ctx, startTimeKey{}, time.Now())
	translations, err := s.engine.TranslateSentences(ctx, direction, strings.Split(textnorm.NormalizeText(text), "\n\n"))
	return Result{Text: strings.Join(translations, "\n\n")}, err
}
