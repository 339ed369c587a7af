package api

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"golang.org/x/sync/semaphore"
)

// concurrencyWaitTimeout lets a short burst wait for its turn instead of being refused.
const concurrencyWaitTimeout = time.Second

// observeRequests logs and measures each request by its route. The path, query and client address are left out, since
// they can identify a user or hold their text.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "hamzaban_http_request_duration_seconds",
		Help:    "Duration of HTTP requests, by route and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 15),
	}, []string{"route", "status"})
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			startTime := time.Now()
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r)
			route, duration := getRoutePattern(r), time.Since(startTime)
			durations.WithLabelValues(route, strconv.Itoa(recorder.Status())).Observe(duration.Seconds())
			logger.DebugContext(r.Context(), "request", "route", route, "status", recorder.Status(), "duration", duration)
		})
	}
}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

// recoverPanics answers a panic with the API's error shape. The panic value can hold a user's text, so only its type
// and the stack are logged.
func (h *handlers) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				h.writeError(w, r, fmt.Errorf("panic of type %T\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func resolveClientAddress(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

func (h *handlers) limitRate() func(http.Handler) http.Handler {
	getClientKey := func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())), nil
	}
	return httprate.LimitBy(h.RateLimitPerMinute, time.Minute, getClientKey,
		httprate.WithLimitHandler(h.refuseWith(errRateLimited)))
}

func limitDuration(timeout time.Duration) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			ctx, cancel := context.WithTimeout(r.Context(), timeout)
			defer cancel()
			next.ServeHTTP(w, r.WithContext(ctx))
		})
	}
}

func (h *handlers) limitConcurrency(limit int64) func(http.Handler) http.Handler {
	slots := semaphore.NewWeighted(limit)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			ctx, cancel := context.WithTimeout(r.Context(), concurrencyWaitTimeout)
			defer cancel()
			if slots.Acquire(ctx, 1) != nil {
				h.writeError(w, r, errTooManyConcurrentRequests)
				return
			}
			defer slots.Release(1)
			next.ServeHTTP(w, r)
		})
	}
}
