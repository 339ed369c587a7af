package translation

import (
	"strings"
	"unicode"

	"hamzaban.app/server/internal/translation/persian"
	"hamzaban.app/server/internal/translation/quantity"
	"hamzaban.app/server/internal/translation/wordset"
)

var (
	// acronyms keep their capitals in a sign.
	acronyms = wordset.New(`ATM BBC CCTV CD DVD EU FBI GPS ICU ID NASA NATO OK PIN SIM SMS SOS TV UAE UK UN USA USB USD VAT VIP WC I`)
	// englishRewriter removes the period that the models take for the end of a sentence, and the apostrophe that they
	// know less well.
	englishRewriter = strings.NewReplacer("Mr. ", "Mr ", "Mrs. ", "Mrs ", "Ms. ", "Ms ", "Dr. ", "Dr ", "St. ", "St ", "Prof. ", "Professor ", "’", "'")
)

func (d Direction) getSourceLanguage() quantity.Language {
	if d == EnglishToPersian {
		return quantity.English
	}
	return quantity.Persian
}

func (d Direction) getTargetLanguage() quantity.Language {
	if d == EnglishToPersian {
		return quantity.Persian
	}
	return quantity.English
}

// isSourceLetter reports whether character is a letter that d translates.
func (d Direction) isSourceLetter(character rune) bool {
	if d == PersianToEnglish {
		return persian.IsLetter(character)
	}
	return unicode.Is(unicode.Latin, character)
}

// prepareSource rewrites a sentence into the form that the models translate best.
func prepareSource(direction Direction, sentence string) string {
	if direction == PersianToEnglish {
		return persian.RemoveVowelMarks(sentence)
	}
	return englishRewriter.Replace(convertCapitals(sentence))
}

// convertCapitals turns a sentence in capitals into sentence case. Acronyms and codes such as B12 stay as they are.
func convertCapitals(sentence string) string {
	if strings.ContainsFunc(sentence, unicode.IsLower) {
		return sentence
	}
	words := strings.Split(sentence, " ")
	for index, word := range words {
		letters := strings.TrimFunc(word, unicode.IsPunct)
		isArticle := letters == "A" && index < len(words)-1
		if acronyms[letters] || strings.ContainsFunc(word, unicode.IsDigit) || len(letters) < 2 && !isArticle {
			continue
		}
		words[index] = strings.ToLower(word)
		if characters := []rune(words[index]); index == 0 {
			words[index] = string(unicode.ToUpper(characters[0])) + string(characters[1:])
		}
	}
	return strings.Join(words, " ")
}
