package api

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/prometheus/client_golang/prometheus"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/translation"
	"hamzaban.app/server/internal/webpage"
)

// RequestTimeout ends the work on a request just before the app stops waiting for it at 15 s.
const RequestTimeout = 14 * time.Second

// Translator translates a text.
type Translator interface {
	Translate(ctx context.Context, direction translation.Direction, text string) (translation.Result, error)
}

// Dictionary looks words up.
type Dictionary interface {
	LookUp(ctx context.Context, language dictionary.Language, word string) (dictionary.Entry, error)
	SuggestSpellings(ctx context.Context, language dictionary.Language, word string) ([]string, error)
}

// ArticleFetcher reads the article of a web page.
type ArticleFetcher interface {
	FetchArticle(ctx context.Context, rawURL string) (webpage.Article, error)
}

// Synthesizer returns a text as WAV audio.
type Synthesizer interface {
	Synthesize(ctx context.Context, language, text string, rate float64) ([]byte, error)
}

// Transcriber returns the words of a recording.
type Transcriber interface {
	Transcribe(ctx context.Context, language string, recording []byte) (string, error)
}

// Options holds the dependencies and settings of the API.
type Options struct {
	Translator     Translator
	AreModelsReady func() bool
	Dictionary     Dictionary
	ArticleFetcher ArticleFetcher
	// Synthesizer and Transcriber are nil when the server does not offer them.
	Synthesizer Synthesizer
	Transcriber Transcriber

	Logger  *slog.Logger
	Metrics prometheus.Registerer

	RateLimitPerMinute int
	TrustedProxies     []netip.Prefix
	AllowedOrigins     []string
}

// handlers implements the generated ServerInterface.
type handlers struct {
	Options
}

// NewRouter returns the handler of all routes.
func NewRouter(options Options) chi.Router {
	h := &handlers{Options: options}
	router := chi.NewRouter()
	router.Use(
		observeRequests(options.Logger, options.Metrics),
		h.recoverPanics,
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		cors.Handler(cors.Options{
			AllowedOrigins: options.AllowedOrigins,
			AllowedMethods: []string{http.MethodGet, http.MethodPost},
			ExposedHeaders: []string{"Retry-After"},
			MaxAge:         int((2 * time.Hour).Seconds()),
		}),
	)
	router.NotFound(h.refuseWith(errRouteNotFound))
	router.MethodNotAllowed(h.refuseWith(errMethodNotAllowed))

	routes := ServerInterfaceWrapper{
		Handler: h,
		ErrorHandlerFunc: func(w http.ResponseWriter, r *http.Request, _ error) {
			h.writeError(w, r, errInvalidRequest)
		},
	}
	router.Get("/healthz", routes.GetHealth)
	router.Group(func(router chi.Router) {
		router.Use(resolveClientAddress(options.TrustedProxies), h.limitRate(), limitDuration(RequestTimeout))
		router.Post("/translate", routes.TranslateText)
		router.Get("/dictionary", routes.LookUpWord)
		router.Get("/capabilities", routes.GetCapabilities)
		// These routes hold megabytes for each request, until the response is written.
		router.With(h.limitConcurrency(maxConcurrentFetches)).Get("/fetch", routes.FetchPage)
		router.With(h.limitConcurrency(maxConcurrentSyntheses)).Post("/speech", routes.SynthesizeSpeech)
		router.With(h.limitConcurrency(maxConcurrentTranscriptions)).Post("/transcribe", routes.TranscribeRecording)
	})
	return router
}

func (h *handlers) GetHealth(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, http.StatusOK, Health{ModelsReady: h.AreModelsReady()})
}

func (h *handlers) GetCapabilities(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, http.StatusOK, Capabilities{Speech: h.Synthesizer != nil, Transcription: h.Transcriber != nil})
}
