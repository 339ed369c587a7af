// Command server serves the HTTP API. docs/server.md lists its environment variables.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"hamzaban.app/server/internal/api"
	"hamzaban.app/server/internal/config"
	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/embedded"
	"hamzaban.app/server/internal/modelfiles"
	"hamzaban.app/server/internal/postgres"
	"hamzaban.app/server/internal/speech"
	"hamzaban.app/server/internal/translation"
	"hamzaban.app/server/internal/upstream"
	"hamzaban.app/server/internal/webpage"
)

// These timeouts leave the rest of api.RequestTimeout to the embedded engine and to article extraction.
const (
	upstreamTimeout = 8 * time.Second
	downloadTimeout = 10 * time.Second
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process at once.
	context.AfterFunc(ctx, stop)
	if err := run(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context) error {
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	store, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer store.Close()

	engine := embedded.New(logger)
	translator := translation.NewService(selectEngine(translation.NewWrittenPersianEngine(engine), settings.TranslationUpstream, logger))
	metrics := newMetricsRegistry(engine)
	options := api.Options{
		Translator:         translator,
		AreModelsReady:     engine.IsReady,
		Dictionary:         dictionary.NewService(store),
		ArticleFetcher:     webpage.NewFetcher(settings.FetchAllowedCIDRs, downloadTimeout),
		Logger:             logger,
		Metrics:            metrics,
		RateLimitPerMinute: settings.RateLimitPerMinute,
		TrustedProxies:     settings.TrustedProxyCIDRs,
		AllowedOrigins:     settings.CORSAllowedOrigins,
	}
	if synthesizer, err := speech.FindSynthesizer(); err == nil {
		options.Synthesizer = synthesizer
	} else {
		logger.Info("POST /speech is off because espeak-ng is not installed")
	}
	if transcription := settings.TranscriptionUpstream; transcription.URL != "" {
		options.Transcriber = speech.NewTranscriber(transcription.URL, transcription.Key, transcription.Model)
	}

	// Models and phrases that are at hand load before the listener opens, so that the first request finds them.
	group, ctx := errgroup.WithContext(ctx)
	startModelLoading(ctx, logger.With("directory", settings.ModelDirectory), func() error {
		baseURL := cmp.Or(settings.ModelBaseURL, modelfiles.DefaultBaseURL)
		if err := modelfiles.Ensure(ctx, settings.ModelDirectory, baseURL, logger); err != nil {
			return err
		}
		return engine.LoadModels(settings.ModelDirectory)
	})
	phrases := &phraseLoader{source: store, setPhrases: translator.SetPhrases, logger: logger}
	phrases.load(ctx)
	go phrases.reloadPeriodically(ctx)

	group.Go(func() error {
		server := newHTTPServer(settings.ListenAddress, api.NewRouter(options), logger)
		return serve(ctx, server, settings.TLSCertFile, settings.TLSKeyFile, logger.With("listener", "api"))
	})
	if settings.MetricsAddress != "" {
		group.Go(func() error {
			routes := http.NewServeMux()
			routes.Handle("GET /metrics", promhttp.HandlerFor(metrics, promhttp.HandlerOpts{}))
			return serve(ctx, newHTTPServer(settings.MetricsAddress, routes, logger), "", "", logger.With("listener", "metrics"))
		})
	}
	return group.Wait()
}

func selectEngine(engine translation.Engine, settings config.Upstream, logger *slog.Logger) translation.Engine {
	if settings.URL == "" {
		return engine
	}
	chatEngine := upstream.NewChatEngine(settings.URL, settings.Key, settings.Model)
	return translation.NewFallbackEngine(chatEngine, engine, upstreamTimeout, logger)
}

func newMetricsRegistry(engine *embedded.Engine) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "hamzaban_translation_queue_length",
			Help: "Sentences that wait for a worker of the embedded engine.",
		}, func() float64 { return float64(engine.QueueLength()) }),
		prometheus.NewGaugeFunc(prometheus.GaugeOpts{
			Name: "hamzaban_translation_models_ready",
			Help: "1 when the embedded engine's models are loaded, else 0.",
		}, func() float64 {
			if engine.IsReady() {
				return 1
			}
			return 0
		}),
	)
	return registry
}
