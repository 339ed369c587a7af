package persian

import (
	"slices"
	"strings"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/wordset"
)

// nonJoiningLetters never connect to the next letter, so they need no ZWNJ.
const nonJoiningLetters = "اآدذرزژو"

var (
	verbPrefixes = wordset.New(`می نمی برمی برنمی درمی درنمی بازمی بازنمی فرومی فرامی وامی`)
	// wordsAfterMay follow the noun می (the month of May), and end like verbs.
	wordsAfterMay = wordset.New(`به که این آن است بود برای همان آینده گذشته میلادی`)
	// suffixes join any word before them.
	suffixes = wordset.New(`ها های هایی هایم هایت هایش هایمان هایتان هایشان هاست هاش هام هات هامون هاتون هاشون
		تر تری ترین ترند ایم اید اند ام ات اش العاده المللی الملل`)
	// silentHehSuffixes join only a word that ends with heh or yeh. Elsewhere they are words of their own.
	silentHehSuffixes = wordset.New(`ای ی مان تان شان`)
	// prefixes join any word after them.
	prefixes = wordset.New(`بی`)
	// spelledLetters follow بی in acronyms such as BBC.
	spelledLetters = wordset.New(`بی سی ام ای اس دی پی تی آی آر`)
	// compounds have a ZWNJ in place of the hyphen. Compounds that are also correct with a space are left alone.
	compounds = wordset.New(`سه-شنبه پنج-شنبه یک-شنبه میلی-گرم میلی-لیتر میلی-متر سانتی-متر سانتی-گراد`)
	// solidHeads take their suffix without a ZWNJ: آنها, بیشتر.
	solidHeads = wordset.New(`آن این بیش کم`)
	// standardSpellings maps the words that the models write without their tanwin or hamza.
	standardSpellings = indexStandardSpellings(`لطفاً واقعاً تقریباً کاملاً معمولاً اصلاً حتماً قبلاً بعداً فعلاً احتمالاً دقیقاً فوراً اخیراً
		قطعاً مطمئناً نسبتاً مستقیماً ظاهراً صرفاً مثلاً مجدداً شخصاً رسماً عمدتاً اساساً عملاً موقتاً دائماً مخصوصاً خصوصاً شدیداً عمیقاً
		تأیید تأخیر تأثیر تأکید تأسیس تأمین تأسف متأسفم متأسفانه متأهل مأمور مأموریت`)
	// englishCommaRemover drops the commas that the models carry over from English: before "and", را and a final verb.
	englishCommaRemover = strings.NewReplacer("، و ", " و ", "، را ", " را ", "، است.", " است.")
	// miStems start the verbs that the models write with می attached.
	miStems = []string{"کن", "کرد", "شود", "شد", "شو", "تون", "توان", "دون", "دانم", "دهد", "خوا", "خور", "گو", "گف", "گیر", "رو", "رف", "زن", "باش", "بین"}
)

func indexStandardSpellings(list string) map[string]string {
	spellings := map[string]string{}
	for word := range strings.FieldsSeq(list) {
		spellings[strings.NewReplacer("\u064B", "", "أ", "ا").Replace(word)] = word
	}
	return spellings
}

// StandardizeSpelling restores ZWNJ, which the models cannot write, and the tanwin and hamza that they often omit.
// It also contracts من را to مرا.
func StandardizeSpelling(text string) string {
	words := strings.Split(strings.ReplaceAll(" "+text, " من را ", " مرا ")[1:], " ")
	var standard strings.Builder
	standard.Grow(len(text) + len(ZWNJ)*len(words))
	for index, word := range words {
		letters := cutFirstLetters(word)
		if index > 0 {
			left := cutLastLetters(words[index-1])
			isMonth := index > 1 && words[index-2] == "ماه" && left == "می" && !IsLikelyVerb(letters)
			if left != "" && letters != "" && !isMonth && isOneWord(left, letters) {
				standard.WriteString(selectJoiner(left, letters))
			} else {
				standard.WriteByte(' ')
			}
		}
		if rest := word[len(letters):]; !strings.HasPrefix(rest, "\u064B") {
			word = standardizeWord(letters) + rest
		}
		standard.WriteString(word)
	}
	return standard.String()
}

func standardizeWord(word string) string {
	if standard, ok := standardSpellings[word]; ok {
		return standard
	}
	if prefix, verb, ok := strings.Cut(word, "می"); ok && (prefix == "" || prefix == "ن") && hasVerbEnding(verb) {
		if slices.ContainsFunc(miStems, func(stem string) bool { return strings.HasPrefix(verb, stem) }) {
			return prefix + "می" + ZWNJ + verb
		}
	}
	return word
}

// selectJoiner returns ZWNJ, or nothing where left and right are written solid.
func selectJoiner(left, right string) string {
	last, _ := utf8.DecodeLastRuneInString(left)
	if (strings.ContainsRune(nonJoiningLetters, last) || solidHeads[left]) && !strings.HasPrefix(right, "ا") {
		return ""
	}
	return ZWNJ
}

func isOneWord(left, right string) bool {
	switch {
	case verbPrefixes[left]:
		return hasVerbEnding(right) && !wordsAfterMay[right]
	case prefixes[left]:
		return !spelledLetters[right]
	case silentHehSuffixes[right]:
		return strings.HasSuffix(left, "ه") && left != "که" && left != "به" || strings.HasSuffix(left, "ی") && !spelledLetters[left]
	}
	return suffixes[right] || compounds[left+"-"+right]
}

// cutLastLetters returns the Persian letters at the end of word.
func cutLastLetters(word string) string {
	return word[len(strings.TrimRightFunc(word, IsLetter)):]
}

// cutFirstLetters returns the Persian letters at the start of word.
func cutFirstLetters(word string) string {
	return word[:len(word)-len(strings.TrimLeftFunc(word, IsLetter))]
}

// LocalizePunctuation writes the Persian comma, semicolon, question mark and quotation marks.
// A comma between two digits stays, and so do quotation marks that do not pair up.
func LocalizePunctuation(text string) string {
	text = englishCommaRemover.Replace(text)
	if !strings.ContainsAny(text, `,;?"“”`) {
		return text
	}
	hasPairedQuotes := strings.Count(text, `"`)%2 == 0
	isInsideQuotes := false
	var localized strings.Builder
	for offset, character := range text {
		switch {
		case character == ',' && !isBetweenDigits(text, offset):
			character = '،'
		case character == ';':
			character = '؛'
		case character == '?':
			character = '؟'
		case character == '“' || character == '"' && hasPairedQuotes && !isInsideQuotes:
			character, isInsideQuotes = '«', true
		case character == '”' || character == '"' && hasPairedQuotes:
			character, isInsideQuotes = '»', false
		}
		localized.WriteRune(character)
	}
	return localized.String()
}

func isBetweenDigits(text string, offset int) bool {
	previous, _ := utf8.DecodeLastRuneInString(text[:offset])
	next, _ := utf8.DecodeRuneInString(text[offset+1:])
	return '0' <= previous && previous <= '9' && '0' <= next && next <= '9'
}
