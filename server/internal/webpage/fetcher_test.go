package webpage

import (
	"compress/gzip"
	"errors"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"
	"time"
)

var loopbackPrefixes = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}

func startSite(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	site := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		handler(w, r)
	}))
	t.Cleanup(site.Close)
	return site
}

func redirectTo(location string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Location", location)
		w.Header().Set("Set-Cookie", "session=1")
		w.WriteHeader(http.StatusFound)
	}
}

func fetchFromLoopback(t *testing.T, rawURL string) (Article, error) {
	t.Helper()
	return NewFetcher(loopbackPrefixes, time.Minute).FetchArticle(t.Context(), rawURL)
}

func TestFetchArticleRefuses(t *testing.T) {
	for _, test := range []struct {
		name     string
		handler  http.HandlerFunc
		expected error
	}{
		{"an error status", http.NotFound, ErrSiteError},
		{"a redirect loop", redirectTo("/"), ErrTooManyRedirects},
		{"a redirect to another scheme", redirectTo("ftp://127.0.0.1/"), ErrUnsupportedScheme},
		{"a PDF", func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Content-Type", "application/pdf")
		}, ErrNotHTML},
		{"an endless page", func(w http.ResponseWriter, _ *http.Request) {
			for err := error(nil); err == nil; {
				_, err = io.WriteString(w, strings.Repeat("<p>text</p>", 1000))
			}
		}, ErrTooLarge},
		{"a page that is too large after decompression", func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Content-Encoding", "gzip")
			compressor := gzip.NewWriter(w)
			compressor.Write(make([]byte, maxPageBytes+1))
			compressor.Close()
		}, ErrTooLarge},
		{"a page that is cut off", func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Content-Length", "1000")
			io.WriteString(w, "<p>The first half")
		}, ErrUnreachable},
	} {
		t.Run(test.name, func(t *testing.T) {
			if _, actual := fetchFromLoopback(t, startSite(t, test.handler).URL); !errors.Is(actual, test.expected) {
				t.Errorf("expected %v, actual %v", test.expected, actual)
			}
		})
	}
}

func TestFetchArticleTimesOutOnStalledBody(t *testing.T) {
	site := startSite(t, func(w http.ResponseWriter, r *http.Request) {
		http.NewResponseController(w).Flush()
		<-r.Context().Done()
	})
	if _, actual := NewFetcher(loopbackPrefixes, 50*time.Millisecond).FetchArticle(t.Context(), site.URL); !errors.Is(actual, ErrTimeout) {
		t.Errorf("expected ErrTimeout, actual %v", actual)
	}
}

func TestFetchArticleRefusesLoopbackByDefault(t *testing.T) {
	site := startSite(t, func(http.ResponseWriter, *http.Request) { t.Error("expected no request") })
	for _, rawURL := range []string{site.URL, strings.Replace(site.URL, "127.0.0.1", "localhost", 1)} {
		if _, actual := NewFetcher(nil, time.Minute).FetchArticle(t.Context(), rawURL); !errors.Is(actual, ErrAddressNotAllowed) {
			t.Errorf("%s: expected ErrAddressNotAllowed, actual %v", rawURL, actual)
		}
	}
}

func TestFetchArticleChecksAddressOfRedirect(t *testing.T) {
	listener, err := net.Listen("tcp", "[::1]:0")
	if err != nil {
		listener, err = net.Listen("tcp", "127.0.0.2:0")
	}
	if err != nil {
		t.Skipf("there is no second loopback address: %v", err)
	}
	defer listener.Close()

	_, actual := fetchFromLoopback(t, startSite(t, redirectTo("http://"+listener.Addr().String())).URL)

	if !errors.Is(actual, ErrAddressNotAllowed) {
		t.Errorf("expected ErrAddressNotAllowed, actual %v", actual)
	}
}

func TestFetchArticleEncodesPersianRedirectOnce(t *testing.T) {
	target := startSite(t, func(w http.ResponseWriter, r *http.Request) { io.WriteString(w, "<p>"+r.RequestURI) })
	for name, path := range map[string]string{"raw": "/آب?q=آب", "escaped": "/%D8%A2%D8%A8?q=%D8%A2%D8%A8"} {
		t.Run(name, func(t *testing.T) {
			actual, err := fetchFromLoopback(t, startSite(t, redirectTo(target.URL+path)).URL)
			if expected := "/%D8%A2%D8%A8?q=%D8%A2%D8%A8"; err != nil || actual.Text != expected {
				t.Errorf("expected %q, actual %q, %v", expected, actual.Text, err)
			}
		})
	}
}

func TestFetchArticleSendsNoCredentialsAfterRedirect(t *testing.T) {
	target := startSite(t, func(w http.ResponseWriter, r *http.Request) {
		io.WriteString(w, "<p>headers:"+r.Header.Get("Authorization")+r.Header.Get("Cookie")+r.Header.Get("Referer"))
	})
	location := strings.Replace(target.URL, "//", "//user:secret@", 1)

	actual, err := fetchFromLoopback(t, startSite(t, redirectTo(location)).URL)

	if expected := "headers:"; err != nil || actual.Text != expected {
		t.Errorf("expected %q, actual %q, %v", expected, actual.Text, err)
	}
}
