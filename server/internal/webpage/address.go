package webpage

import (
	"fmt"
	"net/netip"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

const maxURLBytes = 8192

// globalUnicastIPv6 is the only IPv6 range that is allocated to the public internet.
var globalUnicastIPv6 = netip.MustParsePrefix("2000::/3")

// specialPurposePrefixes are the ranges of IANA's special-purpose registries that netip counts as public.
var specialPurposePrefixes = []netip.Prefix{
	netip.MustParsePrefix("0.0.0.0/8"),        // This network
	netip.MustParsePrefix("100.64.0.0/10"),    // Carrier-grade NAT
	netip.MustParsePrefix("168.63.129.16/32"), // Azure's host services
	netip.MustParsePrefix("192.0.0.0/24"),     // Protocol assignments
	netip.MustParsePrefix("192.0.2.0/24"),     // Documentation
	netip.MustParsePrefix("192.88.99.0/24"),   // 6to4 relays
	netip.MustParsePrefix("198.18.0.0/15"),    // Benchmarking
	netip.MustParsePrefix("198.51.100.0/24"),  // Documentation
	netip.MustParsePrefix("203.0.113.0/24"),   // Documentation
	netip.MustParsePrefix("240.0.0.0/4"),      // Reserved
	netip.MustParsePrefix("2001::/23"),        // Protocol assignments, Teredo included
	netip.MustParsePrefix("2001:db8::/32"),    // Documentation
	netip.MustParsePrefix("2002::/16"),        // 6to4, which embeds any IPv4 address
	netip.MustParsePrefix("3fff::/20"),        // Documentation
}

var (
	schemePattern      = regexp.MustCompile(`^[a-zA-Z][a-zA-Z0-9+.-]*:`)
	hostAndPortPattern = regexp.MustCompile(`^[^:/]+:\d+([/?#]|$)`)
	// unescapedPattern matches what people leave raw in an address: non-ASCII text and spaces.
	unescapedPattern = regexp.MustCompile(`[^\x00-\x1F\x21-\x7F]+`)
)

// isAddressAllowed reports whether address is public or lies in allowedPrefixes.
func isAddressAllowed(address netip.Addr, allowedPrefixes []netip.Prefix) bool {
	address = address.Unmap().WithZone("")
	containsAddress := func(prefix netip.Prefix) bool { return prefix.Contains(address) }
	if slices.ContainsFunc(allowedPrefixes, containsAddress) {
		return true
	}
	return address.IsGlobalUnicast() && !address.IsPrivate() &&
		(address.Is4() || globalUnicastIPv6.Contains(address)) &&
		!slices.ContainsFunc(specialPurposePrefixes, containsAddress)
}

// parseURL reads an address as people type or paste it.
func parseURL(rawURL string) (*url.URL, error) {
	if len(rawURL) > maxURLBytes {
		return nil, ErrInvalidURL
	}
	// An address copied from right-to-left text often has bidirectional controls around it.
	rawURL = strings.TrimFunc(rawURL, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	})
	if !schemePattern.MatchString(rawURL) || hostAndPortPattern.MatchString(rawURL) {
		rawURL = "https://" + strings.TrimPrefix(rawURL, "//")
	}
	pageURL, err := url.Parse(escapeRawText(rawURL))
	if err != nil {
		return nil, ErrInvalidURL
	}
	return pageURL, sanitizeURL(pageURL)
}

// sanitizeURL prepares the address of the first request or of a redirect.
func sanitizeURL(pageURL *url.URL) error {
	if pageURL.Scheme != "http" && pageURL.Scheme != "https" {
		return ErrUnsupportedScheme
	}
	if pageURL.Hostname() == "" {
		return fmt.Errorf("%w: no host", ErrInvalidURL)
	}
	pageURL.User = nil
	pageURL.RawQuery = escapeRawText(pageURL.RawQuery)
	return nil
}

// escapeRawText percent-encodes non-ASCII text and spaces, and leaves existing escapes as they are.
func escapeRawText(text string) string {
	return unescapedPattern.ReplaceAllStringFunc(text, url.PathEscape)
}
