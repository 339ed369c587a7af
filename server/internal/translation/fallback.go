package translation

import (
	"context"
	"log/slog"
	"time"
)

// startTimeKey is the context key of the time at which Service.Translate started.
type startTimeKey struct{}

type fallbackEngine struct {
	primary        Engine
	fallback       Engine
	primaryTimeout time.Duration
	logger         *slog.Logger
}

// NewFallbackEngine returns an Engine that calls fallback when primary fails or exceeds primaryTimeout.
// All engine calls of one Service.Translate share one primaryTimeout, so retries do not extend a request.
func NewFallbackEngine(primary, fallback Engine, primaryTimeout time.Duration, logger *slog.Logger) Engine {
	return &fallbackEngine{primary: primary, fallback: fallback, primaryTimeout: primaryTimeout, logger: logger}
}

func (e *fallbackEngine) TranslateSentences(ctx context.Context, direction Direction, sentences []string) ([]string, error) {
	startTime, ok := ctx.Value(startTimeKey{}).(time.Time)
	if !ok {
		startTime = time.Now()
	}
	primaryCtx, cancel := context.WithDeadline(ctx, startTime.Add(e.primaryTimeout))
	defer cancel()

	if primaryCtx.Err() == nil {
		translations, err := e.primary.TranslateSentences(primaryCtx, direction, sentences)
		if err == nil {
			return translations, nil
		}
		if ctx.Err() != nil {
			return nil, ctx.Err()
		}
		e.logger.WarnContext(ctx, "primary engine failed; using the fallback engine", "error", err)
	}
	return e.fallback.TranslateSentences(ctx, direction, sentences)
}
