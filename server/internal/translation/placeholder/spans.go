package placeholder

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/wordset"
)

const (
	addressTail   = `[^\s<>"«»“”،؛؟]`
	domainPattern = `[A-Za-z0-9][A-Za-z0-9-]*(?:\.[A-Za-z0-9-]+)*`
	// commonDomains are the top-level domains that make an address without a scheme or a path.
	commonDomains = `com|org|net|edu|gov|info|biz|app|dev|io|ir|af|tj|tr|ae|uk|de|fr|nl|se|ca|au|eu|co|me|tv|ai|xyz`
)

// spanPattern matches within one word. Group 1 is an address, whose final punctuation belongs to the sentence.
var spanPattern = regexp.MustCompile(strings.Join([]string{
	`[A-Za-z0-9][\w.%+'-]*@` + domainPattern + `\.[A-Za-z]{2,}`,
	`((?i:[a-z][a-z0-9+]*://|www\.|mailto:|tel:\+)` + addressTail + `+|` +
		domainPattern + `\.[a-z]{2,}(?::\d+)?[/?]` + addressTail + `+|` +
		domainPattern + `\.(?:` + commonDomains + `)\b/?)`,
	`\B@\w+(?:[.@-]\w+)*`,
	`\B@\pL[\pL\pN_\x{200C}]*`,
	`\B#[\pN_]*\pL[\pL\pN\p{Mn}_\x{200C}]*`,
	`</?[A-Za-z][A-Za-z0-9]*/?>`,
	`[a-z-]+="[^"]*"/?>?`, // an attribute of a tag
	`&#?\w+;`,
	`[A-Za-z0-9]+(?:_+[A-Za-z0-9]+)+(?:\.[a-z0-9]{2,4}\b)?`, // a user name, a password or a file name
}, "|"))

var emoticons = wordset.New(`:) :-) :)) :))) :( :-( :(( ;) ;-) :D :-D :P :p :* :| :/ <3 ^_^ ^^ -_-`)

// emojiRanges covers the blocks of Extended_Pictographic, and the planes of the markers, which must not stay in text.
var emojiRanges = &unicode.RangeTable{
	R16: []unicode.Range16{
		{Lo: 0x00A9, Hi: 0x00AE, Stride: 5},
		{Lo: 0x203C, Hi: 0x2049, Stride: 13},
		{Lo: 0x2122, Hi: 0x2139, Stride: 23},
		{Lo: 0x2190, Hi: 0x21FF, Stride: 1},
		{Lo: 0x2300, Hi: 0x23FF, Stride: 1},
		{Lo: 0x24C2, Hi: 0x24C2, Stride: 1},
		{Lo: 0x25A0, Hi: 0x27BF, Stride: 1},
		{Lo: 0x2934, Hi: 0x2935, Stride: 1},
		{Lo: 0x2B00, Hi: 0x2BFF, Stride: 1},
		{Lo: 0x3030, Hi: 0x303D, Stride: 13},
		{Lo: 0x3297, Hi: 0x3299, Stride: 2},
	},
	R32: []unicode.Range32{
		{Lo: 0x1F000, Hi: 0x1FAFF, Stride: 1},
		{Lo: firstMarker, Hi: unicode.MaxRune, Stride: 1},
	},
	LatinOffset: 1,
}

// Protect replaces each URL, e-mail address, mention, hashtag, markup tag, name with an underscore and run of emoji
// in text with a marker.
func (t *Table) Protect(text string) string {
	var protected strings.Builder
	protected.Grow(len(text))
	for text != "" {
		if length := measureEmoji(text); length > 0 {
			protected.WriteString(t.add(text[:length], emojiKind))
			text = text[length:]
			continue
		}
		length := measureWord(text)
		protected.WriteString(t.protectWord(text[:length]))
		text = text[length:]
	}
	return protected.String()
}

func (t *Table) protectWord(word string) string {
	if emoticons[word] {
		return t.add(word, emojiKind)
	}
	// This test keeps the regular expression, which is slow, away from ordinary words.
	if !strings.ContainsAny(strings.TrimRight(word, ".:"), "@#.:<&_=") {
		return word
	}
	var protected strings.Builder
	offset := 0
	for _, match := range spanPattern.FindAllStringSubmatchIndex(word, -1) {
		span := word[match[0]:match[1]]
		if isAddress := match[2] >= 0; isAddress {
			span = trimAddress(span)
		}
		protected.WriteString(word[offset:match[0]])
		protected.WriteString(t.Add(span))
		offset = match[0] + len(span)
	}
	return protected.String() + word[offset:]
}

// trimAddress removes final punctuation, and closing brackets that address did not open.
func trimAddress(address string) string {
	for {
		address = strings.TrimRight(address, ".,;:!?'’…\u200C\u200E\u200F")
		hasExtraParenthesis := strings.HasSuffix(address, ")") && strings.Count(address, ")") > strings.Count(address, "(")
		hasExtraBracket := strings.HasSuffix(address, "]") && strings.Count(address, "]") > strings.Count(address, "[")
		if !hasExtraParenthesis && !hasExtraBracket {
			return address
		}
		address = address[:len(address)-1]
	}
}

// measureWord returns the byte length of the space or the word at the start of text. An emoji ends a word.
func measureWord(text string) int {
	for offset, character := range text {
		if unicode.IsSpace(character) {
			if offset == 0 {
				return utf8.RuneLen(character)
			}
			return offset
		}
		if offset > 0 && isEmojiBase(character, text[offset:]) {
			return offset
		}
	}
	return len(text)
}

// measureEmoji returns the byte length of the run of emoji at the start of text, with its joiners and modifiers.
func measureEmoji(text string) int {
	length := 0
	for length < len(text) {
		character, size := utf8.DecodeRuneInString(text[length:])
		isModifier := character == '\u200D' || character == '\uFE0E' || character == '\uFE0F' || character == '\u20E3' ||
			0xE0020 <= character && character <= 0xE007F
		if !isEmojiBase(character, text[length:]) && (!isModifier || length == 0) {
			break
		}
		length += size
	}
	return length
}

// isEmojiBase reports whether character, the first of text, starts an emoji.
func isEmojiBase(character rune, text string) bool {
	switch {
	case '0' <= character && character <= '9' || character == '#' || character == '*':
		return strings.HasPrefix(strings.TrimPrefix(text[1:], "\uFE0F"), "\u20E3") // a keycap
	case character < '©' || '®' < character && character < '‼':
		return false
	}
	return unicode.Is(emojiRanges, character)
}
