package marian

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// normalizeText approximates SentencePiece's nmt_nfkc rule: NFKC, with invisible characters removed or made spaces.
func normalizeText(text string) string {
	return norm.NFKC.String(strings.Map(func(r rune) rune {
		switch r {
		case '\t', '\n', '\f', '\r', '\u1680', '\u200B', '\u200C', '\u200D', '\u200E', '\u200F',
			'\u2028', '\u2029', '\u2581', '\uFEFF', utf8.RuneError:
			return ' '
		case '\u007F', '\u008F', '\u009F':
			return -1
		}
		if r < ' ' {
			return -1
		}
		return r
	}, text))
}

// encode returns the tokens of text, without an end token.
func (v *vocabulary) encode(text string) []Token {
	var tokens []Token
	var lattice []latticeNode
	for word := range strings.FieldsFuncSeq(normalizeText(text), func(r rune) bool { return r == ' ' }) {
		lattice = slices.Grow(lattice[:0], len(word)+2)[:len(word)+2]
		tokens = v.appendWord(tokens, " "+word, lattice)
	}
	return tokens
}

// latticeNode is the last piece of the best segmentation of a word's prefix. length is 0 until one is found.
type latticeNode struct {
	score  float32
	length int
	token  Token
}

// appendWord appends the segmentation of word with the highest total score (the Viterbi algorithm).
// lattice has one node for each prefix of word, the empty one included.
func (v *vocabulary) appendWord(tokens []Token, word string, lattice []latticeNode) []Token {
	clear(lattice)
	relaxEdge := func(start, end int, match scoredToken) {
		if score := lattice[start].score + match.score; lattice[end].length == 0 || score > lattice[end].score {
			lattice[end] = latticeNode{score: score, length: end - start, token: match.token}
		}
	}
	for start, character := range word {
		relaxEdge(start, start+utf8.RuneLen(character), scoredToken{unknownToken, v.unknownScore})
		for end := start + 1; end <= min(len(word), start+v.maxPieceLength); end++ {
			if end < len(word) && !utf8.RuneStart(word[end]) {
				continue
			}
			if match, found := v.matches[word[start:end]]; found {
				relaxEdge(start, end, match)
			}
		}
	}

	wordStart := len(tokens)
	for end := len(word); end > 0; end -= lattice[end].length {
		node := lattice[end]
		if node.token != unknownToken {
			tokens = append(tokens, node.token)
			continue
		}
		for i := range node.length {
			tokens = append(tokens, v.byteTokens[word[end-1-i]])
		}
	}
	slices.Reverse(tokens[wordStart:])
	return tokens
}

// decode returns the text of tokens. It drops incomplete characters, which the model can emit as byte tokens.
func (v *vocabulary) decode(tokens []Token) string {
	var text strings.Builder
	for _, token := range tokens {
		text.WriteString(v.pieces[token])
	}
	return strings.Trim(strings.ToValidUTF8(text.String(), ""), " ")
}

// splitTokens cuts tokens into parts of at most maxLength, each at the strongest boundary near the limit.
func (v *vocabulary) splitTokens(tokens []Token, maxLength int) [][]Token {
	var parts [][]Token
	for len(tokens) > maxLength {
		// Neither side of a cut is shorter than a third of the limit, since a fragment translates badly.
		minLength := maxLength / 3
		cut := min(maxLength, len(tokens)-minLength)
		for index := cut - 1; index > minLength; index-- {
			if v.classifyBoundary(tokens, index) > v.classifyBoundary(tokens, cut) {
				cut = index
			}
		}
		parts, tokens = append(parts, tokens[:cut]), tokens[cut:]
	}
	if len(tokens) > 0 {
		parts = append(parts, tokens)
	}
	return parts
}

// boundary ranks the positions between tokens from the worst to the best for a cut.
type boundary int

const (
	byteBoundary boundary = iota
	characterBoundary
	wordBoundary
	clauseBoundary
)

// classifyBoundary ranks the position before tokens[index].
func (v *vocabulary) classifyBoundary(tokens []Token, index int) boundary {
	next := v.pieces[tokens[index]]
	previousCharacter, _ := utf8.DecodeLastRuneInString(v.pieces[tokens[index-1]])
	startsWord := strings.HasPrefix(next, " ")
	switch {
	case startsWord && unicode.Is(unicode.Terminal_Punctuation, previousCharacter):
		return clauseBoundary
	case startsWord:
		return wordBoundary
	case next != "" && utf8.RuneStart(next[0]):
		return characterBoundary
	default:
		return byteBoundary
	}
}
