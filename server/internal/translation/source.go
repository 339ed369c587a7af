package translation

import (
	"regexp"
	"slices"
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
	// know less well. It also rewords "every other day", which they translate as "every day".
	englishRewriter = strings.NewReplacer("Mr. ", "Mr ", "Mrs. ", "Mrs ", "Ms. ", "Ms ", "Dr. ", "Dr ", "St. ", "St ", "Prof. ", "Professor ", "’", "'",
		"every other day", "every two days", "Every other day", "Every two days")
	// labeledNouns make the A after them a label and not an article.
	labeledNouns = wordset.New(`GATE TERMINAL PLATFORM BLOCK BUILDING ZONE ROW HALL EXIT WING WARD TYPE VITAMIN HEPATITIS`)

	elongationPattern = regexp.MustCompile(`a{3,}|e{3,}|h{3,}|i{3,}|l{3,}|m{3,}|o{3,}|s{3,}|u{3,}|y{3,}|z{3,}`)
	// bareHourPattern matches the end of "see you at 8", which the models read as an age.
	bareHourPattern = regexp.MustCompile(`( at (?:[1-9]|1[0-2]))([.!?]*)$`)
	// timeRangePattern matches the dash of "9am-5pm", which the models copy.
	timeRangePattern = regexp.MustCompile(`(\d ?[ap]m) ?[-–] ?(\d)`)
	// openingHoursPattern matches a sign's "Open 9am to 5pm", which the models read as a command.
	openingHoursPattern = regexp.MustCompile(`^Open (?:from )?(\d[\d:]* ?[ap]m to )`)
	// totalPattern matches a seller's "میشه 250 هزار تومن", which the models read as "could be".
	totalPattern = regexp.MustCompile(`^(جمعاً? )?می[ \x{200C}]?شه (\d[^؟?]*)$`)
	// dosePattern matches a prescription's "روزی سه بار، هر بار دو قرص", which the models read as "two pills a day".
	dosePattern = regexp.MustCompile(`روزی (\S+ (?:بار|مرتبه|دفعه))،? (هر (?:بار|مرتبه|دفعه))`)
	// strengthPattern matches "قرص 500 را", a pill of that strength, which the models read as 500 pills.
	strengthPattern = regexp.MustCompile(`(قرص|کپسول) (\d{2,}) (را|رو) `)
	// alternateDayPattern matches "every other day", which the models read as "a day in between".
	// Group 1 excludes "یک روز در میان مردم", one day among the people.
	alternateDayPattern = regexp.MustCompile(`(?:یک|یه|1) روز در[ \x{200C}]?(?:میان|میون)` +
		`($|[.،!؟]| (?:\d|یک |یه |دو |نصف|قرص|مصرف|استفاده|تزریق|بخور|بزن))`)
	prohibitionPattern = regexp.MustCompile(`^no ((?:[a-z]+ing|food|drinks?|alcohol|dogs|pets|cameras|phones|shoes|bicycles|flash)` +
		`(?: or [a-z]+)?)(?: allowed| permitted)?((?: (?:in|on|at|inside|beyond) [a-z ]+| here)?)([.!]*)$`)
	attributionPattern = regexp.MustCompile(`^["“]([^"“”]+)([,?!])["”] ([A-Za-z][^"“”]{0,60} (?:said|says|added|asked|replied|wrote))\.$`)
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
		sentence = quantity.NormalizeNumberWords(shortenElongations(sentence))
		return rewritePrescription(totalPattern.ReplaceAllString(sentence, "${1}می\u200Cشود $2"))
	}
	sentence = englishRewriter.Replace(shortenElongations(convertCapitals(sentence)))
	if strings.Contains(sentence, " at ") {
		sentence = bareHourPattern.ReplaceAllString(sentence, "$1 o'clock$2")
	}
	return moveAttribution(rewriteProhibition(rewriteOpeningHours(sentence)))
}

func rewriteOpeningHours(sentence string) string {
	if !strings.Contains(sentence, "am") && !strings.Contains(sentence, "pm") {
		return sentence
	}
	return openingHoursPattern.ReplaceAllString(timeRangePattern.ReplaceAllString(sentence, "$1 to $2"), "It is open from $1")
}

// rewritePrescription rewords the Persian dosage instructions that the models misread.
func rewritePrescription(sentence string) string {
	if strings.Contains(sentence, "قرص ") || strings.Contains(sentence, "کپسول ") {
		sentence = strengthPattern.ReplaceAllString(sentence, "$1 ($2) $3 ")
	}
	if strings.Contains(sentence, " روز در") {
		sentence = alternateDayPattern.ReplaceAllString(sentence, "هر دو روز یک بار$1")
	}
	return dosePattern.ReplaceAllString(sentence, "$1 در روز، $2")
}

// shortenElongations undoes the letters that a chat repeats for emphasis: "sooooo" becomes "soo" and سلاااام becomes سلام.
// Capitals and words with digits stay, because they can be codes.
func shortenElongations(sentence string) string {
	words := strings.Split(sentence, " ")
	for index, word := range words {
		if !hasElongation(word) || strings.ContainsFunc(word, unicode.IsDigit) {
			continue
		}
		characters := []rune(word)
		switch shortened := slices.Compact(slices.Clone(characters)); {
		case !persian.IsLetter(characters[0]):
			words[index] = elongationPattern.ReplaceAllStringFunc(word, func(run string) string { return run[:2] })
		case len(shortened) == 1:
			words[index] = "هاها" // خخخخ and هههه are laughter.
		default:
			words[index] = string(shortened)
		}
	}
	return strings.Join(words, " ")
}

func hasElongation(word string) bool {
	var previous, beforePrevious rune
	for _, character := range word {
		if character == previous && previous == beforePrevious && unicode.IsLetter(character) {
			return true
		}
		previous, beforePrevious = character, previous
	}
	return false
}

// rewriteProhibition spells out a sign such as "No fishing", which the models read as "without fishing".
func rewriteProhibition(sentence string) string {
	if !strings.HasPrefix(sentence, "No ") {
		return sentence
	}
	match := prohibitionPattern.FindStringSubmatch(strings.ToLower(sentence))
	if match == nil || match[1] == "kidding" || match[1] == "thing" {
		return sentence
	}
	return capitalize(match[1]) + " is prohibited" + match[2] + match[3]
}

// moveAttribution turns `"I am tired," she said.` into `She said: "I am tired."`, which is the only Persian order.
func moveAttribution(sentence string) string {
	if !strings.HasPrefix(sentence, `"`) && !strings.HasPrefix(sentence, "“") {
		return sentence
	}
	match := attributionPattern.FindStringSubmatch(sentence)
	if match == nil {
		return sentence
	}
	return capitalize(match[3]) + `: "` + match[1] + strings.Replace(match[2], ",", ".", 1) + `"`
}

// convertCapitals turns a sentence in capitals into sentence case. Acronyms and codes such as B12 stay as they are.
func convertCapitals(sentence string) string {
	if strings.ContainsFunc(sentence, unicode.IsLower) {
		return sentence
	}
	words := strings.Split(sentence, " ")
	for index, word := range words {
		letters := strings.TrimFunc(word, unicode.IsPunct)
		isArticle := letters == "A" && index < len(words)-1 && (index == 0 || !labeledNouns[strings.ToUpper(words[index-1])])
		if acronyms[letters] || strings.ContainsFunc(word, unicode.IsDigit) || len(letters) < 2 && !isArticle {
			continue
		}
		words[index] = strings.ToLower(word)
		if index == 0 {
			words[index] = capitalize(words[index])
		}
	}
	return strings.Join(words, " ")
}
