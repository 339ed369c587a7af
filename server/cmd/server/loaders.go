package main

import (
	"context"
	"log/slog"
	"reflect"
	"time"

	"hamzaban.app/server/internal/translation"
)

const (
	// modelWaitTimeout is enough to load files that are present. A download goes on while the server listens.
	modelWaitTimeout   = 5 * time.Second
	modelRetryInterval = time.Minute
	// phraseRetryInterval applies while PostgreSQL is down, and phraseReloadInterval picks up a later import.
	phraseRetryInterval  = 2 * time.Second
	phraseReloadInterval = time.Minute
)

// startModelLoading calls loadModels in the background until it succeeds or ctx ends, so files that an operator
// supplies need no restart. It returns when the first call does, or after modelWaitTimeout.
func startModelLoading(ctx context.Context, logger *slog.Logger, loadModels func() error) {
	waitContext, stopWaiting := context.WithTimeout(ctx, modelWaitTimeout)
	go func() {
		for level := slog.LevelError; ; level = slog.LevelDebug {
			err := loadModels()
			stopWaiting()
			if err == nil || ctx.Err() != nil {
				return
			}
			logger.Log(ctx, level, "translation models are unavailable: put enfa/ and faen/ in MODEL_DIRECTORY, "+
				"or set MODEL_BASE_URL to a mirror (see docs/deployment.md)", "error", err)
			if !sleep(ctx, modelRetryInterval) {
				return
			}
		}
	}()
	<-waitContext.Done()
}

type phraseSource interface {
	ListPhrases(ctx context.Context) ([]translation.Phrase, error)
}

// phraseLoader keeps the translator's phrase table equal to the database's. It keeps the last table during an outage.
type phraseLoader struct {
	source     phraseSource
	setPhrases func([]translation.Phrase)
	logger     *slog.Logger

	phrases   []translation.Phrase
	isFailing bool
}

func (l *phraseLoader) load(ctx context.Context) {
	phrases, err := l.source.ListPhrases(ctx)
	if err != nil && !l.isFailing && ctx.Err() == nil {
		l.logger.Warn("cannot read the phrase table; check DATABASE_URL and run the import", "error", err)
	}
	l.isFailing = err != nil
	if err == nil && !reflect.DeepEqual(phrases, l.phrases) {
		l.phrases = phrases
		l.setPhrases(phrases)
		l.logger.Info("loaded the phrase table", "phrase_count", len(phrases))
	}
}

func (l *phraseLoader) reloadPeriodically(ctx context.Context) {
	for {
		interval := phraseReloadInterval
		if l.isFailing {
			interval = phraseRetryInterval
		}
		if !sleep(ctx, interval) {
			return
		}
		l.load(ctx)
	}
}

// sleep waits for duration, and returns false if ctx ends first.
func sleep(ctx context.Context, duration time.Duration) bool {
	select {
	case <-time.After(duration):
		return true
	case <-ctx.Done():
		return false
	}
}
