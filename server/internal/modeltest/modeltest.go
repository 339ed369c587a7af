// Package modeltest gives tests the translation models.
package modeltest

import (
	"os"
	"path/filepath"
	"testing"
)

// RequireDirectory returns the directory that holds the models: MODEL_DIRECTORY, or else the server's default.
// Without the models it skips the test, or fails it when CI is "true".
func RequireDirectory(tb testing.TB) string {
	tb.Helper()
	directory := os.Getenv("MODEL_DIRECTORY")
	if cacheDirectory, err := os.UserCacheDir(); directory == "" && err == nil {
		directory = filepath.Join(cacheDirectory, "hamzaban", "models")
	}
	// Each model has three files, whose names contain its language pair. A download in progress ends in ".partial".
	for _, pair := range []string{"enfa", "faen"} {
		for _, pattern := range []string{"model.*.bin", "lex.*.bin", "vocab.*.spm"} {
			if matches, _ := filepath.Glob(filepath.Join(directory, pair, pattern)); len(matches) > 0 {
				continue
			}
			report := tb.Skipf
			if os.Getenv("CI") == "true" {
				report = tb.Fatalf
			}
			report("the translation models are not in %q: start the server once to download them, or set MODEL_DIRECTORY", directory)
		}
	}
	return directory
}
