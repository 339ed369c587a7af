package translation

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"sync/atomic"
	"time"

	"hamzaban.app/server/internal/textnorm"
	"hamzaban.app/server/internal/translation/placeholder"
	"hamzaban.app/server/internal/translation/quantity"
	"hamzaban.app/server/internal/translation/segment"
	"hamzaban.app/server/internal/uniquelist"
)

// deadlineMargin is the time left for the response when retries stop.
const deadlineMargin = time.Second

// Result is the translation of a text.
type Result struct {
	// Text has the lines and paragraphs of the source, except that a hard-wrapped sentence is one line.
	Text string
	// Notes explain the phrases of the source that the phrase table translated.
	Notes []Note
	// UnverifiedNumbers lists the numbers that the user must check, because Text lacks them or the source does.
	UnverifiedNumbers []string
}

// Note explains the use of Phrase in each interface language.
type Note struct {
	Phrase, English, Persian string
}

// Service translates whole texts with an Engine. It is safe for concurrent use.
type Service struct {
	engine  Engine
	phrases atomic.Pointer[phraseTable]
}

// plannedSegment is a segment of the source with the way to translate it. Layout has no pieces.
type plannedSegment struct {
	text   string
	quotes quotedSentence
	pieces []plannedPiece
}

// plannedPiece is translated by its phrase or by its task. With neither, it has no words to translate.
type plannedPiece struct {
	piece
	task *task
}

// NewService returns a Service with an empty phrase table.
func NewService(engine Engine) *Service {
	service := &Service{engine: engine}
	service.SetPhrases(nil)
	return service
}

// SetPhrases replaces the phrase table. It may be called while translations run.
func (s *Service) SetPhrases(phrases []Phrase) {
	table := newPhraseTable(phrases)
	s.phrases.Store(&table)
}

// Translate translates text. It does not call the engine when the phrase table covers all of text.
// An error wraps the engine's, such as ErrBusy or ErrModelsUnavailable.
func (s *Service) Translate(ctx context.Context, direction Direction, text string) (Result, error) {
	// Spans are protected before normalization, which would change the letters and digits of a URL or a hashtag.
	var spans placeholder.Table
	text = quantity.NormalizeDigits(textnorm.NormalizeText(spans.Protect(text)), direction.getSourceLanguage())

	segments, tasks := s.planSegments(direction, text)
	if err := s.runTasks(context.WithValue(ctx, startTimeKey{}, time.Now()), direction, tasks); err != nil {
		return Result{}, fmt.Errorf("translate %d sentences: %w", len(tasks), err)
	}

	var result Result
	var translation strings.Builder
	for index, planned := range segments {
		if index > 0 && len(planned.pieces) > 0 && len(segments[index-1].pieces) > 0 {
			translation.WriteByte(' ') // The source has no space after its period.
		}
		translation.WriteString(result.assembleSegment(direction, planned))
	}
	result.Text = spans.Restore(translation.String())
	return result, nil
}

func (s *Service) planSegments(direction Direction, text string) (segments []plannedSegment, tasks []*task) {
	phrases := *s.phrases.Load()
	for _, current := range segment.Split(text) {
		planned := plannedSegment{text: current.Text}
		if current.IsSentence && strings.ContainsFunc(current.Text, direction.isSourceLetter) {
			planned.quotes = separateQuotes(current.Text)
			if planned.quotes.isReopened {
				closeQuotation(segments)
			}
			for _, piece := range phrases.splitSentence(direction, planned.quotes.text) {
				var pieceTask *task
				if piece.phrase == nil && strings.ContainsFunc(piece.text, direction.isSourceLetter) {
					pieceTask = newTask(direction, prepareSource(direction, strings.TrimSpace(piece.text)))
					tasks = append(tasks, pieceTask)
				}
				planned.pieces = append(planned.pieces, plannedPiece{piece, pieceTask})
			}
		}
		segments = append(segments, planned)
	}
	return segments, tasks
}

// runTasks tries each strategy in turn. Retries stop deadlineMargin before the deadline of ctx, because a first
// translation with its unverified numbers serves the user better than a timeout.
func (s *Service) runTasks(ctx context.Context, direction Direction, tasks []*task) error {
	if err := s.runStrategy(ctx, direction, tasks, strategies[0]); err != nil {
		return err
	}
	if deadline, ok := ctx.Deadline(); ok {
		var cancel context.CancelFunc
		ctx, cancel = context.WithDeadline(ctx, deadline.Add(-deadlineMargin))
		defer cancel()
	}
	for _, strategy := range strategies[1:] {
		if err := s.runStrategy(ctx, direction, tasks, strategy); errors.Is(err, context.DeadlineExceeded) {
			break
		} else if err != nil {
			return err
		}
	}
	return nil
}

// runStrategy makes at most one engine call, with all the tasks that still need strategy.
func (s *Service) runStrategy(ctx context.Context, direction Direction, tasks []*task, strategy func(*task) attempt) error {
	var texts []string
	textCounts := make([]int, len(tasks))
	for index, task := range tasks {
		taskTexts := task.startAttempt(strategy)
		texts, textCounts[index] = append(texts, taskTexts...), len(taskTexts)
	}
	if len(texts) == 0 {
		return nil
	}
	translations, err := translateAll(ctx, s.engine, direction, texts)
	if err != nil {
		return err
	}
	for index, count := range textCounts {
		if count > 0 {
			tasks[index].finishAttempt(translations[:count])
			translations = translations[count:]
		}
	}
	return nil
}

// translateAll calls engine, and fails unless it returns one translation for each of texts.
func translateAll(ctx context.Context, engine Engine, direction Direction, texts []string) ([]string, error) {
	translations, err := engine.TranslateSentences(ctx, direction, texts)
	if err == nil && len(translations) != len(texts) {
		return nil, fmt.Errorf("engine returned %d translations for %d texts", len(translations), len(texts))
	}
	return translations, err
}

// assembleSegment returns the translation of planned, and adds its notes and unverified numbers to r.
func (r *Result) assembleSegment(direction Direction, planned plannedSegment) string {
	if len(planned.pieces) == 0 {
		return planned.text
	}
	clauses := make([]string, len(planned.pieces))
	for index, piece := range planned.pieces {
		clause := strings.TrimSpace(piece.text)
		switch {
		case piece.phrase != nil:
			clause = copyFinalMarks(clause, piece.phrase.translation)
			if note := piece.phrase.note; note != nil {
				r.Notes = uniquelist.Append(r.Notes, *note)
			}
		case piece.task != nil:
			var unverified []string
			clause, unverified = piece.task.buildTranslation()
			r.UnverifiedNumbers = uniquelist.Append(r.UnverifiedNumbers, unverified...)
		}
		if _, marks := cutFinalMarks(clause); marks == "" && index < len(clauses)-1 {
			clause += ","
		}
		clauses[index] = clause
	}
	return planned.quotes.restoreQuotes(direction, polishSentence(direction, joinClauses(clauses)))
}
