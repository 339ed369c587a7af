package translation_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"hamzaban.app/server/internal/translation"
)

const primaryTimeout = 8 * time.Second

func newFallbackService(primary, fallback translation.Engine) *translation.Service {
	return translation.NewService(translation.NewFallbackEngine(primary, fallback, primaryTimeout, slog.New(slog.DiscardHandler)))
}

func newSlowEngine(delay time.Duration, answer string) engineFunc {
	return func(ctx context.Context, _ string) (string, error) {
		select {
		case <-time.After(delay):
			return answer, nil
		case <-ctx.Done():
			return "", ctx.Err()
		}
	}
}

func TestFallbackEngine(t *testing.T) {
	tests := []struct {
		name     string
		primary  engineFunc
		expected string
	}{
		{"uses the primary engine's answer", newSlowEngine(time.Second, "Primary"), "Primary"},
		{"falls back after an error", newConstantEngine("", errors.New("status 503")), "Fallback"},
		{"falls back after the timeout", newSlowEngine(time.Minute, "Primary"), "Fallback"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				service := newFallbackService(test.primary, newConstantEngine("Fallback", nil))
				if actual := mustTranslate(t, service, faen, "چای").Text; actual != test.expected {
					t.Errorf("expected %q, actual %q", test.expected, actual)
				}
			})
		})
	}
}

func TestFallbackEngineSharesOneTimeoutBetweenRetries(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newFallbackService(newSlowEngine(primaryTimeout-time.Second, "Room"), newConstantEngine("Room", nil))
		startTime := time.Now()

		mustTranslate(t, service, faen, "اتاق 456 کجاست")

		if actual := time.Since(startTime); actual != primaryTimeout {
			t.Errorf("expected %s, actual %s", primaryTimeout, actual)
		}
	})
}

func TestFallbackEngineStopsWhenTheRequestEnds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newFallbackService(newSlowEngine(time.Minute, "Primary"), newConstantEngine("Fallback", nil))
		ctx, cancel := context.WithCancel(t.Context())
		time.AfterFunc(time.Second, cancel)

		if _, actual := service.Translate(ctx, faen, "چای"); !errors.Is(actual, context.Canceled) {
			t.Errorf("expected %v, actual %v", context.Canceled, actual)
		}
	})
}
