package placeholder

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"
)

const codePrefix = "ZX"

var (
	// encodedPattern matches a run of markers, and text of the user's that Decode would take for a code.
	encodedPattern = regexp.MustCompile(`[\x{F0000}-\x{10FFFF}](?: ?[\x{F0000}-\x{10FFFF}])*|[Zz][ -]?[Xx][ -]?\d+`)
	// codePattern also matches the forms in which the models spell a code out, and the article that they add.
	codePattern = regexp.MustCompile(`(?:\b[Tt]he )?(?:[Zz][ -]?[Xx]|(?:زد|زی) ?ایکس)[ -]?(\d+)`)
)

// Substitution replaces the bytes of a sentence from Start to End with Text.
type Substitution struct {
	Start, End int
	Text       string
	// IsVisible is true when the engine is to translate Text. Otherwise Text reaches the translation unchanged.
	IsVisible bool
}

// Codes lists the text that each code of a sentence stands for: ZX1 is element 0.
type Codes []string

// Encode applies substitutions to sentence, with a code in place of each hidden one and of each run of markers.
// Of two substitutions that overlap, the one that starts first applies.
func Encode(sentence string, substitutions []Substitution) (string, Codes) {
	if strings.ContainsFunc(sentence, IsMarker) || strings.ContainsAny(sentence, "Zz") && strings.ContainsAny(sentence, "Xx") {
		var markerRuns []Substitution
		for _, match := range encodedPattern.FindAllStringIndex(sentence, -1) {
			markerRuns = append(markerRuns, Substitution{Start: match[0], End: match[1], Text: sentence[match[0]:match[1]]})
		}
		substitutions = append(markerRuns, substitutions...)
	}
	slices.SortStableFunc(substitutions, func(a, b Substitution) int { return a.Start - b.Start })

	var codes Codes
	var encoded strings.Builder
	offset := 0
	for _, substitution := range substitutions {
		if substitution.Start < offset {
			continue
		}
		text := substitution.Text
		if !substitution.IsVisible {
			codes = append(codes, text)
			text = codePrefix + strconv.Itoa(len(codes))
		}
		encoded.WriteString(sentence[offset:substitution.Start])
		encoded.WriteString(separateWord(sentence[:substitution.Start], text, sentence[substitution.End:]))
		offset = substitution.End
	}
	return encoded.String() + sentence[offset:], codes
}

// Decode replaces the codes in translation with their text, and drops repeated and unknown codes.
// lost lists the text of the codes that translation lacks.
func (c Codes) Decode(translation string) (decoded string, lost []string) {
	translation = strings.Map(dropMarker, translation)
	if len(c) == 0 {
		return translation, nil
	}
	isDecoded := make([]bool, len(c))
	offset := 0
	for _, match := range codePattern.FindAllStringSubmatchIndex(translation, -1) {
		decoded += translation[offset:match[0]]
		offset = match[1]
		number, err := strconv.Atoi(translation[match[2]:match[3]])
		if err == nil && number >= 1 && number <= len(c) && !isDecoded[number-1] {
			isDecoded[number-1] = true
			decoded += separateWord(decoded, c[number-1], translation[offset:])
		}
	}
	for index, text := range c {
		if !isDecoded[index] {
			lost = append(lost, text)
		}
	}
	return strings.Join(strings.Fields(decoded+translation[offset:]), " "), lost
}

func dropMarker(character rune) rune {
	if IsMarker(character) {
		return -1
	}
	return character
}

// separateWord returns word with a space on each side where it would touch a letter, a digit or a marker.
func separateWord(before, word, after string) string {
	if previous, _ := utf8.DecodeLastRuneInString(before); isWordCharacter(previous) {
		word = " " + word
	}
	if next, _ := utf8.DecodeRuneInString(after); isWordCharacter(next) {
		word += " "
	}
	return word
}

func isWordCharacter(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character) || IsMarker(character)
}
