package api

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"
	"testing/synctest"

	"github.com/go-chi/chi/v5"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/translation"
	"hamzaban.app/server/internal/uniquelist"
	"hamzaban.app/server/internal/webpage"
)

// fakeServices implements every dependency. Each call runs onCall first, if it is set, and returns its error.
type fakeServices struct {
	onCall      func(context.Context) error
	result      translation.Result
	entry       dictionary.Entry
	suggestions []string
	article     webpage.Article
}

func (f fakeServices) runCall(ctx context.Context) error {
	if f.onCall == nil {
		return nil
	}
	return f.onCall(ctx)
}

func (f fakeServices) Translate(ctx context.Context, direction translation.Direction, _ string) (translation.Result, error) {
	f.result.Text = string(direction)
	return f.result, f.runCall(ctx)
}

func (f fakeServices) LookUp(ctx context.Context, _ dictionary.Language, _ string) (dictionary.Entry, error) {
	return f.entry, f.runCall(ctx)
}

func (f fakeServices) SuggestSpellings(context.Context, dictionary.Language, string) ([]string, error) {
	return f.suggestions, nil
}

func (f fakeServices) FetchArticle(ctx context.Context, _ string) (webpage.Article, error) {
	return f.article, f.runCall(ctx)
}

func (f fakeServices) Synthesize(ctx context.Context, language, text string, rate float64) ([]byte, error) {
	return fmt.Appendf(nil, "%s %s %g", language, text, rate), f.runCall(ctx)
}

func (f fakeServices) Transcribe(ctx context.Context, language string, recording []byte) (string, error) {
	return language + " " + string(recording), f.runCall(ctx)
}

func failWith(err error) fakeServices {
	return fakeServices{onCall: func(context.Context) error { return err }}
}

func newOptions(services fakeServices) Options {
	return Options{
		Translator: services, Dictionary: services, ArticleFetcher: services, Synthesizer: services, Transcriber: services,
		AreModelsReady:     func() bool { return true },
		Logger:             slog.New(slog.DiscardHandler),
		RateLimitPerMinute: 1000,
		AllowedOrigins:     []string{"*"},
	}
}

func newGetRequest(target string) *http.Request {
	return httptest.NewRequest(http.MethodGet, target, nil)
}

func newPostRequest(target, body string) *http.Request {
	return httptest.NewRequest(http.MethodPost, target, strings.NewReader(body))
}

func newTranslateRequest(text string) *http.Request {
	return newPostRequest("/translate", `{"source":"en","target":"fa","text":"`+text+`"}`)
}

func serveRequest(router http.Handler, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder
}

func assertError(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode ErrorCode) {
	t.Helper()
	var actual ErrorResponse
	err := json.Unmarshal(response.Body.Bytes(), &actual)
	if err != nil || response.Code != expectedStatus || actual.Code != expectedCode || actual.Error == "" {
		t.Errorf("expected %d %s, actual %d %s", expectedStatus, expectedCode, response.Code, response.Body)
	}
}

func findInSpecification(t *testing.T, pattern string) []string {
	t.Helper()
	specification, err := os.ReadFile("../../openapi.yaml")
	if err != nil {
		t.Fatal(err)
	}
	var values []string
	for _, match := range regexp.MustCompile(pattern).FindAllStringSubmatch(string(specification), -1) {
		values = append(values, strings.Join(match[1:], " "))
	}
	return slices.Sorted(slices.Values(values))
}

func TestRoutesEqualSpecification(t *testing.T) {
	expected := findInSpecification(t, `(?m)^  (/\w+):\n    (\w+):`)
	var actual []string
	err := chi.Walk(NewRouter(newOptions(fakeServices{})), func(method, route string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		actual = append(actual, route+" "+strings.ToLower(method))
		return nil
	})
	if slices.Sort(actual); err != nil || !slices.Equal(actual, expected) {
		t.Errorf("expected %v, actual %v, %v", expected, actual, err)
	}
}

func TestErrorCodesEqualSpecification(t *testing.T) {
	expected := findInSpecification(t, `(?m)^        - (\w+)$`)
	actual := []string{string(ErrorCodeWordNotFound), string(ErrorCodeInternalError)}
	for _, mapping := range errorMappings {
		actual = uniquelist.Append(actual, string(mapping.code))
	}
	if slices.Sort(actual); !slices.Equal(actual, expected) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestRateLimit(t *testing.T) {
	proxy := []netip.Prefix{netip.MustParsePrefix("192.0.2.1/32")} // The peer address of httptest.NewRequest.
	for _, test := range []struct {
		name, target   string
		trustedProxies []netip.Prefix
		expected       int
	}{
		{"ignores the forwarded address of an untrusted peer", "/capabilities", nil, http.StatusTooManyRequests},
		{"counts each client behind a trusted proxy", "/capabilities", proxy, http.StatusOK},
		{"does not apply to the health check", "/healthz", nil, http.StatusOK},
	} {
		t.Run(test.name, func(t *testing.T) {
			options := newOptions(fakeServices{})
			options.RateLimitPerMinute, options.TrustedProxies = 1, test.trustedProxies
			router := NewRouter(options)
			var actual int
			for _, clientAddress := range []string{"203.0.113.1", "203.0.113.2"} {
				request := newGetRequest(test.target)
				request.Header.Set("X-Forwarded-For", clientAddress)
				actual = serveRequest(router, request).Code
			}
			if actual != test.expected {
				t.Errorf("expected %d, actual %d", test.expected, actual)
			}
		})
	}
}

func TestTooManyRequestsHasRetryAfter(t *testing.T) {
	options := newOptions(failWith(translation.ErrBusy))
	options.RateLimitPerMinute = 1
	router := NewRouter(options)
	for _, expected := range []ErrorCode{ErrorCodeBusy, ErrorCodeRateLimited} {
		actual := serveRequest(router, newTranslateRequest("Hello"))
		assertError(t, actual, http.StatusTooManyRequests, expected)
		if actual.Header().Get("Retry-After") == "" {
			t.Errorf("expected a Retry-After header with %s", expected)
		}
	}
}

func waitForCancellation(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func TestSlowRequestTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		router := NewRouter(newOptions(fakeServices{onCall: waitForCancellation}))
		assertError(t, serveRequest(router, newTranslateRequest("Hello")), http.StatusGatewayTimeout, ErrorCodeTimeout)
	})
}

func TestRequestPastConcurrencyLimitIsBusy(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		router := NewRouter(newOptions(fakeServices{onCall: waitForCancellation}))
		newRequest := func() *http.Request {
			return newPostRequest("/speech", `{"lang":"fa","text":"سلام"}`).WithContext(t.Context())
		}
		for range maxConcurrentSyntheses {
			go serveRequest(router, newRequest())
		}
		synctest.Wait()

		assertError(t, serveRequest(router, newRequest()), http.StatusTooManyRequests, ErrorCodeBusy)
	})
}

func TestPreflightAllowsJSONFromAnotherOrigin(t *testing.T) {
	request := httptest.NewRequest(http.MethodOptions, "/translate", nil)
	request.Header.Set("Origin", "http://localhost:8081")
	request.Header.Set("Access-Control-Request-Method", http.MethodPost)
	request.Header.Set("Access-Control-Request-Headers", "content-type")

	actual := serveRequest(NewRouter(newOptions(fakeServices{})), request).Header().Get("Access-Control-Allow-Origin")

	if expected := "*"; actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestInternalErrorDoesNotReachClient(t *testing.T) {
	actual := serveRequest(NewRouter(newOptions(failWith(errors.New("table is corrupt")))), newTranslateRequest("Hello"))

	assertError(t, actual, http.StatusInternalServerError, ErrorCodeInternalError)
	if strings.Contains(actual.Body.String(), "corrupt") {
		t.Errorf("expected no detail of the error, actual %s", actual.Body)
	}
}

func TestLogHoldsNoUserText(t *testing.T) {
	const userText = "confidential"
	var log bytes.Buffer
	options := newOptions(fakeServices{onCall: func(context.Context) error { panic(userText) }})
	options.Logger = slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	router := NewRouter(options)

	for _, request := range []*http.Request{
		newTranslateRequest(userText),
		newGetRequest("/dictionary?lang=en&word=" + userText),
		newGetRequest("/fetch?url=" + userText + "&part=" + userText),
		newGetRequest("/" + userText),
	} {
		serveRequest(router, request)
	}

	if actual := log.String(); strings.Contains(actual, userText) || strings.Count(actual, "msg=request ") != 4 {
		t.Errorf("expected 4 request lines without %q, actual:\n%s", userText, actual)
	}
}
