package config

import (
	"net/netip"
	"slices"
	"strings"
	"testing"
)

const databaseVariable = "DATABASE_URL=postgres://127.0.0.1/hamzaban"

func TestLoadDefaultsToLoopbackAndNoTrustedRanges(t *testing.T) {
	actual, err := Load([]string{databaseVariable, "TRUSTED_PROXY_CIDRS="})
	if err != nil || actual.ListenAddress != "127.0.0.1:8080" || len(actual.TrustedProxyCIDRs)+len(actual.FetchAllowedCIDRs) > 0 {
		t.Errorf("expected 127.0.0.1:8080 and no ranges, actual %+v, %v", actual, err)
	}
}

func TestLoadReadsCIDRList(t *testing.T) {
	expected := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}
	actual, err := Load([]string{databaseVariable, "TRUSTED_PROXY_CIDRS=10.0.0.0/8,::1/128"})
	if err != nil || !slices.Equal(actual.TrustedProxyCIDRs, expected) {
		t.Errorf("expected %v, actual %v, %v", expected, actual.TrustedProxyCIDRs, err)
	}
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for _, variable := range []string{
		"DATABASE_URL=", "LISTEN_ADDRESS=8080", "METRICS_ADDRESS=localhost", "TLS_CERT_FILE=cert.pem",
		"RATE_LIMIT_PER_MINUTE=0", "RATE_LIMIT_PER_MINUTE=many", "FETCH_ALLOWED_CIDRS=10.0.0.1", "LOG_LEVEL=loud",
		"MODEL_BASE_URL=ftp://example.org", "TRANSLATION_UPSTREAM_URL=localhost:8000",
	} {
		t.Run(variable, func(t *testing.T) {
			expected, _, _ := strings.Cut(variable, "=")
			if _, actual := Load([]string{databaseVariable, variable}); actual == nil || !strings.Contains(actual.Error(), expected) {
				t.Errorf("expected an error with %s, actual %v", expected, actual)
			}
		})
	}
}
