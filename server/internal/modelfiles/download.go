package modelfiles

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"time"

	"github.com/klauspost/compress/zstd"
)

const (
	// stallTimeout ends a download that receives nothing for this long. A slow one may take any time.
	stallTimeout = time.Minute
	// progressStepCount is the number of progress messages for one file.
	progressStepCount = 4
)

var (
	errStalled          = errors.New("the server stopped sending data")
	errChecksumMismatch = errors.New("SHA-256 mismatch")
)

// Ensure makes directory hold both models. It downloads from baseURL each file that is missing or has the wrong
// SHA-256, and writes nothing when all are intact, so directory may be read-only.
func Ensure(ctx context.Context, directory, baseURL string, logger *slog.Logger) error {
	return downloader{baseURL: baseURL, stallTimeout: stallTimeout, logger: logger}.ensureFiles(ctx, listFiles(directory))
}

type downloader struct {
	baseURL      string
	stallTimeout time.Duration
	logger       *slog.Logger
}

func (d downloader) ensureFiles(ctx context.Context, files []modelFile) error {
	for _, file := range files {
		err := verifyFile(file)
		switch {
		case err == nil:
			continue
		case errors.Is(err, errChecksumMismatch):
			d.logger.WarnContext(ctx, "replacing a damaged model file", "path", file.path)
		case !errors.Is(err, fs.ErrNotExist):
			return fmt.Errorf("verify %s: %w", file.path, err)
		}
		if err := d.downloadFile(ctx, file); err != nil {
			return fmt.Errorf("download %s: %w", file.path, err)
		}
	}
	return nil
}

func verifyFile(file modelFile) error {
	content, err := os.Open(file.path)
	if err != nil {
		return err
	}
	defer content.Close()
	return copyVerified(io.Discard, content, file)
}

// copyVerified copies content and checks its SHA-256. It stops one byte past the expected size.
func copyVerified(destination io.Writer, content io.Reader, file modelFile) error {
	hash := sha256.New()
	if _, err := io.Copy(io.MultiWriter(destination, hash), io.LimitReader(content, file.size+1)); err != nil {
		return err
	}
	if actual := hex.EncodeToString(hash.Sum(nil)); actual != file.sha256 {
		return fmt.Errorf("%w: %s, expected %s", errChecksumMismatch, actual, file.sha256)
	}
	return nil
}

func (d downloader) downloadFile(ctx context.Context, file modelFile) error {
	address, err := url.JoinPath(d.baseURL, file.attachment)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithCancelCause(ctx)
	defer cancel(nil)
	stallTimer := time.AfterFunc(d.stallTimeout, func() { cancel(errStalled) })
	defer stallTimer.Stop()

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("GET %s: %s", request.URL.Redacted(), response.Status)
	}

	body := &observedReader{response.Body, func(int) { stallTimer.Reset(d.stallTimeout) }}
	decompressor, err := zstd.NewReader(body, zstd.WithDecoderConcurrency(1))
	if err != nil {
		return err
	}
	defer decompressor.Close()
	content := &observedReader{decompressor, d.newProgressLogger(ctx, file)}
	return writeAtomically(file.path, func(destination io.Writer) error { return copyVerified(destination, content, file) })
}

// newProgressLogger returns a function that counts decompressed bytes and logs each completed step.
func (d downloader) newProgressLogger(ctx context.Context, file modelFile) func(byteCount int) {
	var total int64
	loggedStep := int64(-1)
	return func(byteCount int) {
		total += int64(byteCount)
		if step := total * progressStepCount / file.size; step > loggedStep {
			loggedStep = step
			d.logger.InfoContext(ctx, "downloading a model file",
				"file", filepath.Base(file.path), "percent", step*100/progressStepCount)
		}
	}
}

// observedReader reports the size of each read.
type observedReader struct {
	reader io.Reader
	onRead func(byteCount int)
}

func (r *observedReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.reader.Read(buffer)
	r.onRead(byteCount)
	return byteCount, err
}

// writeAtomically creates path only if write succeeds, so no reader ever sees a partial or unverified file.
func writeAtomically(path string, write func(io.Writer) error) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o755); err != nil { //nolint:gosec // The models are public, and another user may run the server.
		return err
	}
	temporary, err := os.CreateTemp(filepath.Dir(path), filepath.Base(path)+".*.partial")
	if err != nil {
		return err
	}
	defer func() { _ = os.Remove(temporary.Name()) }()
	if err := errors.Join(write(temporary), temporary.Chmod(0o644), temporary.Sync(), temporary.Close()); err != nil {
		return err
	}
	return os.Rename(temporary.Name(), path)
}
