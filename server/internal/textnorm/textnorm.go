// Package textnorm normalizes Persian and English text. It is the twin of the app's normalization module, and both
// are tested against tests/vectors/text-normalization.json.
package textnorm

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	zwnj = '\u200C'
	// dropped is the result of a strings.Map function that removes a character.
	dropped = -1
)

// NormalizeText prepares text for translation. It keeps line breaks, ZWNJ inside words, ZWJ, diacritics, digits and
// emoji.
func NormalizeText(text string) string {
	text = expandCharacters(strings.ReplaceAll(text, "\r\n", "\n"), isPresentationForm, norm.NFKC)
	lines := strings.Split(resolveHalfSpaces(strings.Map(normalizeCharacter, text)), "\n")
	for index, line := range lines {
		lines[index] = collapseSpaces(line)
	}
	return strings.Trim(strings.Join(lines, "\n"), "\n")
}

// BuildSearchKey returns the form of text that search and dictionary lookup compare: one line in lower case, without
// ZWNJ or diacritics, with digits and letter variants folded. Different words can share a key.
func BuildSearchKey(text string) string {
	return collapseSpaces(strings.Map(foldCharacter, expandCharacters(text, isDecomposable, norm.NFKD)))
}

// ConvertDigitsToASCII replaces Persian and Arabic-Indic digits with ASCII digits.
func ConvertDigitsToASCII(text string) string {
	return strings.Map(convertDigit, text)
}

func convertDigit(character rune) rune {
	if '٠' <= character && character <= '٩' || '۰' <= character && character <= '۹' {
		return '0' + character%16 // Both ranges start at a multiple of 16.
	}
	return character
}

func normalizeCharacter(character rune) rune {
	switch character {
	case '\r', '\u0085', '\u2028', '\u2029':
		return '\n'
	case '\u064A', '\u0649': // Arabic yeh and alef maksura
		return 'ی'
	case '\u0643': // Arabic kaf
		return 'ک'
	case '\u0640', '\uFEFF': // tatweel and the BOM
		return dropped
	case '\u061C', '\u200E', '\u202A', '\u202B', '\u202C', '\u202D', '\u202E', '\u2066', '\u2067', '\u2068', '\u2069':
		return dropped // bidirectional controls other than RLM, which is a half-space
	}
	return character
}

func foldCharacter(character rune) rune {
	switch character {
	case '\u0622', '\u0623', '\u0625', '\u0671': // alef with madda, hamza or wasla
		return 'ا'
	case '\u0624': // waw with hamza
		return 'و'
	case '\u0626': // yeh with hamza
		return 'ی'
	case '\u0629', '\u06BE', '\u06C0', '\u06C1', '\u06D5': // ta marbuta and the variants of heh
		return 'ه'
	case '\u2019':
		return '\''
	}
	isDiacritic := '\u0300' <= character && character <= '\u036F' ||
		'\u064B' <= character && character <= '\u065F' || character == '\u0670'
	if isDiacritic || '\u200B' <= character && character <= '\u200F' {
		return dropped
	}
	return unicode.ToLower(convertDigit(normalizeCharacter(character)))
}

// expandCharacters applies form to each character for which isSelected is true.
func expandCharacters(text string, isSelected func(rune) bool, form norm.Form) string {
	if !strings.ContainsFunc(text, isSelected) {
		return text
	}
	var expanded strings.Builder
	for _, character := range text {
		if isSelected(character) {
			expanded.WriteString(form.String(string(character)))
		} else {
			expanded.WriteRune(character)
		}
	}
	return expanded.String()
}

// resolveHalfSpaces turns a run of half-spaces inside a word into one ZWNJ and drops any other run.
// A run of only ZWSP and RLM counts as a half-space only between Arabic letters.
func resolveHalfSpaces(text string) string {
	if !strings.ContainsFunc(text, isHalfSpace) {
		return text
	}
	var resolved strings.Builder
	resolved.Grow(len(text))
	var previous rune
	var isNeighbor func(rune) bool // nil outside a run
	for _, character := range text {
		switch {
		case character == zwnj:
			isNeighbor = isWordCharacter
		case isHalfSpace(character):
			if isNeighbor == nil {
				isNeighbor = isArabicLetter
			}
		default:
			if isNeighbor != nil && isNeighbor(previous) && isNeighbor(character) {
				resolved.WriteRune(zwnj)
			}
			resolved.WriteRune(character)
			previous, isNeighbor = character, nil
		}
	}
	return resolved.String()
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func isPresentationForm(character rune) bool {
	return '\uFB50' <= character && character <= '\uFDFF' || '\uFE70' <= character && character <= '\uFEFC'
}

func isDecomposable(character rune) bool {
	return '\u00C0' <= character && character <= '\u024F' || isPresentationForm(character)
}

// isHalfSpace is true for ZWNJ, and for ZWSP and RLM, which some keyboards type in its place.
func isHalfSpace(character rune) bool {
	return character == zwnj || character == '\u200B' || character == '\u200F'
}

func isWordCharacter(character rune) bool {
	return unicode.In(character, unicode.L, unicode.M, unicode.N)
}

func isArabicLetter(character rune) bool {
	return '\u0621' <= character && character <= '\u065F' || '\u0670' <= character && character <= '\u06D5'
}
