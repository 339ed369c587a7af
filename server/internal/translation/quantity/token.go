package quantity

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/persian"
)

// token is a word in lower case, a run of digits with inner separators, or one other character.
type token struct {
	text       string
	start, end int
}

func (t token) hasDigits() bool {
	return t.text != "" && isDigit(t.text[0])
}

func (t token) isInteger() bool {
	return t.hasDigits() && strings.Trim(t.text, "0123456789") == ""
}

// tokenize splits text at spaces and ZWNJ, and between letters, digits and other characters.
func tokenize(text string) []token {
	tokens := make([]token, 0, len(text)/4+1)
	for start := 0; start < len(text); {
		character, size := utf8.DecodeRuneInString(text[start:])
		end := start + size
		switch {
		case character == ' ' || character == '\u200C':
			start = end
			continue
		case isDigit(text[start]):
			for end < len(text) && (isDigit(text[end]) || isInnerSeparator(text, end)) {
				end++
			}
		case isLetter(character):
			end = len(text) - len(strings.TrimLeftFunc(text[start:], isLetter))
		}
		word := text[start:end]
		if character < utf8.RuneSelf {
			word = strings.ToLower(word)
		}
		tokens = append(tokens, token{text: word, start: start, end: end})
		start = end
	}
	return tokens
}

func isInnerSeparator(text string, offset int) bool {
	return strings.IndexByte(",.:/", text[offset]) >= 0 && offset+1 < len(text) && isDigit(text[offset+1])
}

func isDigit(character byte) bool {
	return '0' <= character && character <= '9'
}

func isLetter(character rune) bool {
	return persian.IsLetter(character) || unicode.IsLetter(character)
}

func isPersian(word string) bool {
	first, _ := utf8.DecodeRuneInString(word)
	return persian.IsLetter(first)
}

// parser reads the tokens of one sentence. Its methods take a token index and return the index after what they read.
type parser struct {
	text   string
	tokens []token
}

// getToken returns the token at index, or the zero token outside the sentence.
func (p *parser) getToken(index int) token {
	if index < 0 || index >= len(p.tokens) {
		return token{}
	}
	return p.tokens[index]
}

func (p *parser) getText(index int) string {
	return p.getToken(index).text
}

// isAttached reports whether the token at index follows the one before it without a space.
func (p *parser) isAttached(index int) bool {
	return index > 0 && index < len(p.tokens) && p.tokens[index-1].end == p.tokens[index].start
}

// hasTokens reports whether the tokens from index on start with texts.
func (p *parser) hasTokens(index int, texts ...string) bool {
	for offset, text := range texts {
		if p.getText(index+offset) != text {
			return false
		}
	}
	return true
}
