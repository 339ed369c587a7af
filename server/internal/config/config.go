// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// Upstream locates an optional OpenAI-compatible server. It is unused when URL is empty.
type Upstream struct {
	URL   string `env:"URL"`
	Key   string `env:"KEY"`
	Model string `env:"MODEL"`
}

// Config is the server's configuration. docs/server.md describes each variable.
type Config struct {
	DatabaseURL        string         `env:"DATABASE_URL,notEmpty"`
	ListenAddress      string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress     string         `env:"METRICS_ADDRESS"`
	TLSCertFile        string         `env:"TLS_CERT_FILE"`
	TLSKeyFile         string         `env:"TLS_KEY_FILE"`
	ModelDirectory     string         `env:"MODEL_DIRECTORY"`
	ModelBaseURL       string         `env:"MODEL_BASE_URL"`
	RateLimitPerMinute int            `env:"RATE_LIMIT_PER_MINUTE" envDefault:"120"`
	TrustedProxyCIDRs  []netip.Prefix `env:"TRUSTED_PROXY_CIDRS"`
	FetchAllowedCIDRs  []netip.Prefix `env:"FETCH_ALLOWED_CIDRS"`
	CORSAllowedOrigins []string       `env:"CORS_ALLOWED_ORIGINS" envDefault:"*"`
	LogLevel           slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	TranslationUpstream   Upstream `envPrefix:"TRANSLATION_UPSTREAM_"`
	TranscriptionUpstream Upstream `envPrefix:"TRANSCRIPTION_UPSTREAM_"`
}

// Load reads the configuration from environment, which is in the format of os.Environ.
func Load(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		// The library names the struct field, which an operator does not know.
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return Config{}, fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err != nil {
		return Config{}, err
	}
	if config.ModelDirectory == "" {
		cacheDirectory, err := os.UserCacheDir()
		if err != nil {
			return Config{}, fmt.Errorf("MODEL_DIRECTORY is unset and has no default: %w", err)
		}
		config.ModelDirectory = filepath.Join(cacheDirectory, "hamzaban", "models")
	}
	return config, config.validate()
}

func (c Config) validate() error {
	problems := []error{
		validateAddress("LISTEN_ADDRESS", c.ListenAddress),
		validateAddress("METRICS_ADDRESS", c.MetricsAddress),
		validateURL("MODEL_BASE_URL", c.ModelBaseURL),
		validateURL("TRANSLATION_UPSTREAM_URL", c.TranslationUpstream.URL),
		validateURL("TRANSCRIPTION_UPSTREAM_URL", c.TranscriptionUpstream.URL),
	}
	if (c.TLSCertFile == "") != (c.TLSKeyFile == "") {
		problems = append(problems, errors.New("TLS_CERT_FILE and TLS_KEY_FILE must be set together"))
	}
	if c.RateLimitPerMinute < 1 {
		problems = append(problems, fmt.Errorf("RATE_LIMIT_PER_MINUTE is %d, but must be at least 1", c.RateLimitPerMinute))
	}
	return errors.Join(problems...)
}

func validateAddress(name, value string) error {
	if _, _, err := net.SplitHostPort(value); value != "" && err != nil {
		return fmt.Errorf("%s must be HOST:PORT: %w", name, err)
	}
	return nil
}

// validateURL leaves value out of its error, because a URL can hold a password.
func validateURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL", name)
	}
	return nil
}
