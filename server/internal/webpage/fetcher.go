// Package webpage downloads a web page and extracts the text of its article.
package webpage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"net"
	"net/http"
	"net/netip"
	"net/url"
	"syscall"
	"time"

	"golang.org/x/sync/semaphore"
)

const (
	maxPageBytes     = 2 << 20
	maxHeaderBytes   = 64 << 10
	maxRedirectCount = 5
	// maxConcurrentExtractions bounds memory: the tree of a page takes many times its size.
	maxConcurrentExtractions = 2
	userAgent                = "Mozilla/5.0 (compatible; Hamzaban/1.0)"
)

// The reasons for which a page is refused. No error of this package holds the address or text of a page.
var (
	ErrInvalidURL        = errors.New("URL is invalid")
	ErrUnsupportedScheme = errors.New("URL scheme is neither http nor https")
	ErrAddressNotAllowed = errors.New("host has no public address")
	ErrUnreachable       = errors.New("site is unreachable")
	ErrSiteError         = errors.New("site answered with an error")
	ErrTimeout           = errors.New("download timed out")
	ErrTooManyRedirects  = errors.New("too many redirects")
	ErrNotHTML           = errors.New("content type is not HTML")
	ErrTooLarge          = errors.New("page is too large")
	ErrTooComplex        = errors.New("page has too many or too deeply nested elements")
	ErrNoReadableText    = errors.New("page has no readable text")
)

// Article is the readable content of a page.
type Article struct {
	Title string
	// Text is normalized, and has a blank line between paragraphs.
	Text string
}

// Fetcher downloads pages with no proxy, cookies or credentials.
type Fetcher struct {
	client      *http.Client
	extractions *semaphore.Weighted
}

// NewFetcher returns a Fetcher that connects only to public addresses and to allowedPrefixes. timeout bounds a whole
// download, redirects included.
func NewFetcher(allowedPrefixes []netip.Prefix, timeout time.Duration) *Fetcher {
	// The check runs on the resolved address of each connection, so neither a redirect nor a DNS record evades it.
	dialer := &net.Dialer{Timeout: timeout, Control: func(_, address string, _ syscall.RawConn) error {
		addressAndPort, err := netip.ParseAddrPort(address)
		if err != nil || !isAddressAllowed(addressAndPort.Addr(), allowedPrefixes) {
			return ErrAddressNotAllowed
		}
		return nil
	}}
	return &Fetcher{
		client: &http.Client{
			Timeout:       timeout,
			CheckRedirect: checkRedirect,
			Transport: &http.Transport{
				DialContext:            dialer.DialContext,
				ForceAttemptHTTP2:      true,
				TLSHandshakeTimeout:    timeout,
				MaxResponseHeaderBytes: maxHeaderBytes,
				MaxIdleConns:           32,
				IdleConnTimeout:        30 * time.Second,
			},
		},
		extractions: semaphore.NewWeighted(maxConcurrentExtractions),
	}
}

// FetchArticle returns the article of the page at rawURL.
func (f *Fetcher) FetchArticle(ctx context.Context, rawURL string) (Article, error) {
	pageURL, err := parseURL(rawURL)
	if err != nil {
		return Article{}, err
	}
	body, contentType, err := f.download(ctx, pageURL)
	if err != nil {
		return Article{}, err
	}
	if err := f.extractions.Acquire(ctx, 1); err != nil {
		return Article{}, err
	}
	defer f.extractions.Release(1)
	return extractArticle(body, contentType)
}

func (f *Fetcher) download(ctx context.Context, pageURL *url.URL) (body []byte, contentType string, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, pageURL.String(), nil)
	if err != nil {
		return nil, "", ErrInvalidURL
	}
	request.Header.Set("User-Agent", userAgent)
	request.Header.Set("Accept", "text/html,application/xhtml+xml")
	response, err := f.client.Do(request)
	if err != nil {
		return nil, "", classifyDownloadError(err)
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, "", fmt.Errorf("%w: status %d", ErrSiteError, response.StatusCode)
	}
	contentType = response.Header.Get("Content-Type")
	// A malformed parameter is an error that still yields the media type.
	mediaType, _, _ := mime.ParseMediaType(contentType)
	if mediaType != "text/html" && mediaType != "application/xhtml+xml" {
		return nil, "", ErrNotHTML
	}
	if response.ContentLength > maxPageBytes {
		return nil, "", ErrTooLarge
	}
	// The transport has decompressed the body, so the limit applies to the decompressed size.
	body, err = io.ReadAll(io.LimitReader(response.Body, maxPageBytes+1))
	if err != nil {
		return nil, "", classifyDownloadError(err)
	}
	if len(body) > maxPageBytes {
		return nil, "", ErrTooLarge
	}
	return body, contentType, nil
}

func checkRedirect(request *http.Request, earlierRequests []*http.Request) error {
	if len(earlierRequests) > maxRedirectCount {
		return ErrTooManyRedirects
	}
	request.Header.Del("Referer")
	return sanitizeURL(request.URL)
}

// classifyDownloadError returns a bare sentinel, because the errors of net/http quote the URL.
func classifyDownloadError(err error) error {
	for _, sentinel := range []error{ErrAddressNotAllowed, ErrTooManyRedirects, ErrUnsupportedScheme, context.Canceled} {
		if errors.Is(err, sentinel) {
			return sentinel
		}
	}
	if netError, isNetError := errors.AsType[net.Error](err); isNetError && netError.Timeout() {
		return ErrTimeout
	}
	return ErrUnreachable
}
