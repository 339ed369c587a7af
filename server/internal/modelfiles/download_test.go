package modelfiles

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/klauspost/compress/zstd"

	"hamzaban.app/server/internal/modeltest"
)

var testContent = bytes.Repeat([]byte("weights "), 50_000)

// fixture is a mirror that serves one attachment, and a directory to download it into.
type fixture struct {
	downloader   downloader
	file         modelFile
	log          bytes.Buffer
	requestCount atomic.Int64
}

func newFixture(t *testing.T, handler http.HandlerFunc) *fixture {
	t.Helper()
	f := &fixture{file: modelFile{
		path:       filepath.Join(t.TempDir(), "enfa", "model.bin"),
		attachment: "model.zst",
		size:       int64(len(testContent)),
		sha256:     fmt.Sprintf("%x", sha256.Sum256(testContent)),
	}}
	router := http.NewServeMux()
	router.HandleFunc("GET /mirror/model.zst", func(w http.ResponseWriter, r *http.Request) {
		f.requestCount.Add(1)
		handler(w, r)
	})
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	f.downloader = downloader{server.URL + "/mirror", stallTimeout, slog.New(slog.NewTextHandler(&f.log, nil))}
	return f
}

func (f *fixture) ensureFile(ctx context.Context) error {
	return f.downloader.ensureFiles(ctx, []modelFile{f.file})
}

func (f *fixture) requireDownload(t *testing.T) {
	t.Helper()
	if err := f.ensureFile(t.Context()); err != nil {
		t.Fatal(err)
	}
	if actual, err := os.ReadFile(f.file.path); err != nil || !bytes.Equal(actual, testContent) {
		t.Fatalf("expected the decompressed content, actual %d bytes and %v", len(actual), err)
	}
}

func (f *fixture) requireNoFile(t *testing.T) {
	t.Helper()
	if actual, _ := os.ReadDir(filepath.Dir(f.file.path)); len(actual) > 0 {
		t.Errorf("expected no file, actual %v", actual)
	}
}

func compressContent(content []byte) []byte {
	return zstd.EncodeTo(nil, content)
}

func serveBytes(body []byte) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(body) }
}

// serveHalf sends half of the attachment, calls onSent, and keeps the response open.
func serveHalf(onSent func()) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		body := compressContent(testContent)
		_, _ = w.Write(body[:len(body)/2])
		_ = http.NewResponseController(w).Flush()
		onSent()
		<-r.Context().Done()
	}
}

func TestDownloadsAMissingFileOnce(t *testing.T) {
	f := newFixture(t, serveBytes(compressContent(testContent)))

	f.requireDownload(t)
	f.requireDownload(t)

	if actual := f.requestCount.Load(); actual != 1 {
		t.Errorf("expected 1 request, actual %d", actual)
	}
}

func TestLogsProgress(t *testing.T) {
	f := newFixture(t, serveBytes(compressContent(testContent)))

	f.requireDownload(t)

	for _, expected := range []string{"file=model.bin percent=0", "percent=50", "percent=100"} {
		if actual := f.log.String(); !strings.Contains(actual, expected) {
			t.Errorf("expected %q in the log, actual %q", expected, actual)
		}
	}
}

func TestReplacesADamagedFile(t *testing.T) {
	f := newFixture(t, serveBytes(compressContent(testContent)))
	f.requireDownload(t)
	if err := os.Truncate(f.file.path, 10); err != nil {
		t.Fatal(err)
	}

	f.requireDownload(t)
}

func TestFailedDownloadNamesItsCauseAndLeavesNoFile(t *testing.T) {
	compressed := compressContent(testContent)
	for name, test := range map[string]struct {
		handler  http.HandlerFunc
		expected string
	}{
		"not found":         {http.NotFound, "404"},
		"other content":     {serveBytes(compressContent(bytes.ToUpper(testContent))), "SHA-256 mismatch"},
		"oversized content": {serveBytes(compressContent(bytes.Repeat(testContent, 2))), "SHA-256 mismatch"},
		"truncated body":    {serveBytes(compressed[:len(compressed)/2]), "unexpected EOF"},
		"not zstd":          {serveBytes([]byte("<html>Sign in to this network</html>")), "magic number"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, test.handler)

			err := f.ensureFile(t.Context())

			if err == nil || !strings.Contains(err.Error(), test.expected) {
				t.Errorf("expected an error with %q, actual %v", test.expected, err)
			}
			f.requireNoFile(t)
		})
	}
}

func TestStalledDownloadFails(t *testing.T) {
	f := newFixture(t, serveHalf(func() {}))
	f.downloader.stallTimeout = 20 * time.Millisecond

	if err := f.ensureFile(t.Context()); !errors.Is(err, errStalled) {
		t.Errorf("expected %v, actual %v", errStalled, err)
	}
	f.requireNoFile(t)
}

func TestCancellationStopsADownload(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	f := newFixture(t, serveHalf(cancel))

	if err := f.ensureFile(ctx); !errors.Is(err, context.Canceled) {
		t.Errorf("expected %v, actual %v", context.Canceled, err)
	}
	f.requireNoFile(t)
}

func TestManifestMatchesTheModels(t *testing.T) {
	for _, file := range listFiles(modeltest.RequireDirectory(t)) {
		if err := verifyFile(file); err != nil {
			t.Errorf("%s: %v", file.path, err)
		}
	}
}
