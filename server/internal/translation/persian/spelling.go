package persian

import (
	"strings"
	"unicode/utf8"

	"hamzaban.app/server/internal/translation/wordset"
)

var (
	verbPrefixes = wordset.New(`می نمی برمی برنمی درمی درنمی بازمی بازنمی فرومی فرامی وامی`)
	// wordsAfterMay follow the noun می (the month of May), and end like verbs.
	wordsAfterMay = wordset.New(`به که این آن است بود برای همان آینده گذشته میلادی`)
	// suffixes join any word before them.
	suffixes = wordset.New(`ها های هایی هایم هایت هایش هایمان هایتان هایشان هاست هاش هام هات هامون هاتون هاشون
		تر تری ترین ترند ترم ایم اید اند ام ات اش
		آمیز آمیزی انگیز انگیزی پذیر پذیری ناپذیر ناپذیری دهنده دهندگان کننده کنندگان شدگان گذاری گذاران گذار
		سازی ریزی بندی گیری برداری رسانی زدگی نویسی نویس نگار نگاران طلب طلبانه طلبان خواه خواهان مند مندان مندی
		العاده المللی الملل`)
	// silentHehSuffixes join only a word that ends with heh or yeh. Elsewhere they are words of their own.
	silentHehSuffixes = wordset.New(`ای ی مان تان شان`)
	// prefixes join any word after them.
	prefixes = wordset.New(`بی`)
	// spelledLetters follow بی in acronyms such as BBC.
	spelledLetters = wordset.New(`بی سی ام ای اس دی پی تی آی آر`)
	// compounds are written as one word with a ZWNJ in place of the hyphen of this list.
	compounds = wordset.New(`آن-ها این-طور آن-طور همین-طور همان-طور این-قدر آن-قدر همین-جا همان-جا هیچ-کس هیچ-وقت هیچ-گاه
		هیچ-کدام هیچ-یک هیچ-گونه هیچ-چیز هم-اکنون هم-زمان هم-اتاقی هم-کلاسی هم-تیمی هم-وطن رئیس-جمهور نخست-وزیر
		ریاست-جمهوری دانش-آموز دانش-آموزان دانش-آموزی سه-شنبه پنج-شنبه یک-شنبه میلی-گرم میلی-لیتر میلی-متر سانتی-متر
		سانتی-گراد ثبت-نام راه-آهن راه-حل راه-اندازی وب-سایت نرم-افزار سخت-افزار تخم-مرغ سیب-زمینی گوجه-فرنگی
		توت-فرنگی پیش-بینی پیش-نویس پیش-پرداخت کسب-وکار گفت-وگو قطع-نامه توافق-نامه گواهی-نامه بیمه-نامه
		زمین-لرزه آتش-سوزی آتش-نشانی آتش-نشان آتش-بس دروازه-بان فارغ-التحصیل شگفت-زده هیجان-زده خجالت-زده وحشت-زده
		دوست-داشتنی دوست-دختر دوست-پسر اسباب-بازی کم-کم یک-طرفه سرگرم-کننده`)
)

// RestoreZWNJ replaces the spaces that the models write inside words with ZWNJ.
func RestoreZWNJ(text string) string {
	words := strings.Split(text, " ")
	var restored strings.Builder
	restored.Grow(len(text) + len(ZWNJ)*len(words))
	restored.WriteString(words[0])
	for index := 1; index < len(words); index++ {
		left, right := cutLastLetters(words[index-1]), cutFirstLetters(words[index])
		isMonth := index > 1 && words[index-2] == "ماه" && left == "می" && !IsLikelyVerb(right)
		if left != "" && right != "" && !isMonth && isOneWord(left, right) {
			restored.WriteString(ZWNJ)
		} else {
			restored.WriteByte(' ')
		}
		restored.WriteString(words[index])
	}
	return restored.String()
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

// RemoveVowelMarks drops the short-vowel marks, shadda and sukun, which the models seldom saw. Tanwin stays.
func RemoveVowelMarks(text string) string {
	return strings.Map(func(character rune) rune {
		if '\u064E' <= character && character <= '\u0652' {
			return -1
		}
		return character
	}, text)
}
