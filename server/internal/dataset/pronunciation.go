package dataset

import (
	"io/fs"
	"slices"
	"strings"
)

const pronunciationFileName = "cmu-pronouncing-dictionary/index.js"

// ipaSymbols maps ARPAbet phones to General American IPA. A phone with its stress digit overrides the bare phone.
var ipaSymbols = map[string]string{
	"AA": "ɑ", "AE": "æ", "AH": "ʌ", "AH0": "ə", "AO": "ɔ", "AW": "aʊ", "AY": "aɪ", "EH": "ɛ", "ER": "ɝ", "ER0": "ɚ",
	"EY": "eɪ", "IH": "ɪ", "IY": "i", "OW": "oʊ", "OY": "ɔɪ", "UH": "ʊ", "UW": "u",
	"B": "b", "CH": "tʃ", "D": "d", "DH": "ð", "F": "f", "G": "ɡ", "HH": "h", "JH": "dʒ", "K": "k", "L": "l", "M": "m",
	"N": "n", "NG": "ŋ", "P": "p", "R": "r", "S": "s", "SH": "ʃ", "T": "t", "TH": "θ", "V": "v", "W": "w", "Y": "j",
	"Z": "z", "ZH": "ʒ",
}

// onsetClusters are the consonant clusters that can start an English syllable.
var onsetClusters = strings.Fields(
	"pl pr pj bl br bj tr tw dr dw kl kr kw kj ɡl ɡr ɡw ɡj fl fr fj vj θr ʃr mj hj sl sm sn sp st sk sw sf " +
		"spl spr spj str skr skw skj")

var stressMarks = map[byte]string{'1': "ˈ", '2': "ˌ"}

// pronunciations maps a lower-case word to its first ARPAbet transcription in the CMU Pronouncing Dictionary.
type pronunciations map[string]string

// readPronunciations reads the npm package's module, in which each line is `"word": "PHONES # comment",`.
func readPronunciations(packages fs.FS) (pronunciations, error) {
	content, err := fs.ReadFile(packages, pronunciationFileName)
	if err != nil {
		return nil, err
	}
	result := pronunciations{}
	for line := range strings.Lines(string(content)) {
		if fields := strings.Split(line, `"`); len(fields) == 5 {
			result[fields[1]], _, _ = strings.Cut(fields[3], "#")
		}
	}
	return result, nil
}

// formatIPA returns the IPA of headword between slashes, or "" when any of its words is unknown.
func (p pronunciations) formatIPA(headword string) string {
	words := []string{strings.ToLower(headword)}
	if p[words[0]] == "" {
		words = strings.Fields(strings.ReplaceAll(words[0], "-", " "))
	}
	for index, word := range words {
		if p[word] == "" {
			return ""
		}
		words[index] = convertARPAbet(p[word])
	}
	return "/" + strings.Join(words, " ") + "/"
}

// convertARPAbet converts one word. ARPAbet marks stress on the vowel, and IPA at the start of the syllable.
func convertARPAbet(transcription string) string {
	phones := strings.Fields(transcription)
	isVowel := func(phone string) bool { return strings.ContainsAny(phone, "012") }
	firstVowelIndex := slices.IndexFunc(phones, isVowel)
	isPolysyllabic := slices.ContainsFunc(phones[firstVowelIndex+1:], isVowel)

	var ipa strings.Builder
	var consonants []string
	for index, phone := range phones {
		symbol, exists := ipaSymbols[phone]
		if !exists {
			symbol = ipaSymbols[strings.TrimRight(phone, "012")]
		}
		if !isVowel(phone) {
			consonants = append(consonants, symbol)
			continue
		}
		onsetIndex := 0
		for index > firstVowelIndex && !isOnset(consonants[onsetIndex:]) {
			onsetIndex++
		}
		if isPolysyllabic {
			consonants = slices.Insert(consonants, onsetIndex, stressMarks[phone[len(phone)-1]])
		}
		ipa.WriteString(strings.Join(consonants, "") + symbol)
		consonants = nil
	}
	return ipa.String() + strings.Join(consonants, "")
}

func isOnset(consonants []string) bool {
	cluster := strings.Join(consonants, "")
	return (len(consonants) < 2 && cluster != "ŋ") || slices.Contains(onsetClusters, cluster)
}
