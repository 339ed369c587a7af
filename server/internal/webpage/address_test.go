package webpage

import (
	"errors"
	"net/netip"
	"strings"
	"testing"
)

func TestIsAddressAllowed(t *testing.T) {
	intranet := []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}
	for _, test := range []struct {
		name, addresses string
		expected        bool
	}{
		{"accepts public addresses", "1.2.3.4 100.128.0.1 172.32.0.1 ::ffff:1.2.3.4 2a00::1", true},
		{"accepts the configured range", "10.1.2.3 ::ffff:10.1.2.3", true},
		{"refuses loopback", "127.0.0.1 127.9.9.9 ::1 0.0.0.0 0.1.2.3 ::", false},
		{"refuses private ranges", "10.2.0.1 172.16.0.1 192.168.1.1 100.64.0.1 fd00::1 fec0::1", false},
		{"refuses link-local ranges", "169.254.1.1 fe80::1 fe80::1%eth0", false},
		{"refuses multicast and reserved ranges", "224.0.0.1 ff02::1 240.0.0.1 255.255.255.255 198.18.0.1 192.0.0.1", false},
		{"refuses IPv4 embedded in IPv6", "::ffff:127.0.0.1 ::127.0.0.1 64:ff9b::7f00:1 2002:7f00:1:: 2001::1 2002::1%eth0", false},
	} {
		t.Run(test.name, func(t *testing.T) {
			for address := range strings.FieldsSeq(test.addresses) {
				if actual := isAddressAllowed(netip.MustParseAddr(address), intranet); actual != test.expected {
					t.Errorf("%s: expected %t, actual %t", address, test.expected, actual)
				}
			}
		})
	}
}

func TestParseURL(t *testing.T) {
	for _, test := range []struct{ name, rawURL, expected string }{
		{"reads an address without a scheme as https", " example.org/a \n", "https://example.org/a"},
		{"tells a port from a scheme", "example.org:8443/a", "https://example.org:8443/a"},
		{"accepts a capitalized scheme", "Http://example.org", "http://example.org"},
		{"trims bidirectional controls", "\u200Fhttps://example.org\u200E", "https://example.org"},
		{"encodes raw and escaped Persian once", "example.org/آ%D8%A8%2F?q=آ %D8%A8", "https://example.org/%D8%A2%D8%A8%2F?q=%D8%A2%20%D8%A8"},
		{"drops credentials", "https://user:secret@example.org", "https://example.org"},
	} {
		t.Run(test.name, func(t *testing.T) {
			if actual, err := parseURL(test.rawURL); err != nil || actual.String() != test.expected {
				t.Errorf("expected %s, actual %v, %v", test.expected, actual, err)
			}
		})
	}
}

func TestParseURLRefuses(t *testing.T) {
	for rawURL, expected := range map[string]error{
		"ftp://example.org/a": ErrUnsupportedScheme,
		"file:///notes.html":  ErrUnsupportedScheme,
		"mailto:a@example":    ErrUnsupportedScheme,
		"":                    ErrInvalidURL,
		"https://":            ErrInvalidURL,
		"two words":           ErrInvalidURL,
	} {
		t.Run(rawURL, func(t *testing.T) {
			if _, actual := parseURL(rawURL); !errors.Is(actual, expected) {
				t.Errorf("expected %v, actual %v", expected, actual)
			}
		})
	}
}
