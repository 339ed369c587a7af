package dictionary

import (
	"regexp"
	"slices"
	"strings"
)

// lemmaCandidate is the lookup key of a word's lemma, provided that the lemma has partOfSpeech.
type lemmaCandidate struct {
	key, partOfSpeech string
}

// suffixRules are WordNet's rules of detachment, and the possessive.
var suffixRules = []struct{ suffix, replacement, partOfSpeech string }{
	{"s", "", Noun}, {"ses", "s", Noun}, {"xes", "x", Noun}, {"zes", "z", Noun}, {"ches", "ch", Noun},
	{"shes", "sh", Noun}, {"men", "man", Noun}, {"ies", "y", Noun}, {"'s", "", Noun}, {"'s", "", Name},
	{"s", "", Verb}, {"ies", "y", Verb}, {"es", "", Verb}, {"ed", "e", Verb}, {"ed", "", Verb},
	{"ing", "e", Verb}, {"ing", "", Verb},
	{"er", "e", Adjective}, {"er", "", Adjective}, {"est", "e", Adjective}, {"est", "", Adjective},
}

// doublingStemPattern matches a stem that doubles its consonant before a vowel suffix: "hoping" is no form of "hop".
var doublingStemPattern = regexp.MustCompile(`^[^aeiou]*[aeiou][^aeiouswxy]$`)

// listLemmaCandidates returns the lemmas that key would have as a regular English inflection.
func listLemmaCandidates(key string) []lemmaCandidate {
	var candidates []lemmaCandidate
	for _, rule := range suffixRules {
		stem, hasSuffix := strings.CutSuffix(key, rule.suffix)
		lemma := stem + rule.replacement
		if !hasSuffix || len(lemma) < 2 {
			continue
		}
		isVowelSuffix := rule.replacement == "" && strings.ContainsAny(rule.suffix[:1], "ei")
		if !isVowelSuffix || !doublingStemPattern.MatchString(lemma) {
			candidates = append(candidates, lemmaCandidate{key: lemma, partOfSpeech: rule.partOfSpeech})
		}
		if last := len(lemma) - 1; isVowelSuffix && lemma[last] == lemma[last-1] && doublingStemPattern.MatchString(lemma[:last]) {
			candidates = append(candidates, lemmaCandidate{key: lemma[:last], partOfSpeech: rule.partOfSpeech})
		}
	}
	return candidates
}

// selectLemmas returns the entries of which key is a form: first by a listed Inflection, then by one of candidates.
func selectLemmas(entries []mergedEntry, key string, candidates []lemmaCandidate) []mergedEntry {
	var listedLemmas, regularLemmas []mergedEntry
	for _, entry := range entries {
		index := slices.IndexFunc(candidates, func(candidate lemmaCandidate) bool {
			return candidate.key == entry.key && entry.hasPartOfSpeech(candidate.partOfSpeech)
		})
		switch {
		case entry.key != key && entry.hasPartOfSpeech(entry.inflectedAs):
			listedLemmas = append(listedLemmas, entry)
		case index >= 0 && entry.inflectedAs == "":
			entry.inflectedAs, entry.isRegularLemma = candidates[index].partOfSpeech, true
			regularLemmas = append(regularLemmas, entry)
		}
	}
	lemmas := slices.Concat(listedLemmas, regularLemmas)
	// Every ending but -s tells the part of speech: "booked" is the verb, while "books" may be either.
	if !strings.HasSuffix(key, "s") {
		for _, lemma := range lemmas {
			sortByPartOfSpeech(lemma.Senses, []Sense{{PartOfSpeech: lemma.inflectedAs}})
		}
	}
	return lemmas
}
