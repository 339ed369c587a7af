package dictionary

import (
	"regexp"
	"strings"
)

// lemmaCandidate is the lookup key of a word's lemma, provided that the lemma has partOfSpeech.
type lemmaCandidate struct {
	key, partOfSpeech string
}

// suffixRules are WordNet's rules of detachment, and the possessive.
var suffixRules = []struct{ suffix, replacement, partOfSpeech string }{
	{"s", "", Noun}, {"ses", "s", Noun}, {"xes", "x", Noun}, {"zes", "z", Noun}, {"ches", "ch", Noun},
	{"shes", "sh", Noun}, {"men", "man", Noun}, {"ies", "y", Noun}, {"'s", "", Noun}, {"'s", "", "name"},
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
		if strings.ContainsAny(rule.suffix[:1], "ei") && doublingStemPattern.MatchString(lemma) {
			continue
		}
		candidates = append(candidates, lemmaCandidate{key: lemma, partOfSpeech: rule.partOfSpeech})
	}
	return candidates
}
