package dictionary

import (
	"cmp"
	"slices"

	"hamzaban.app/server/internal/uniquelist"
)

const maxSynonymCount = 12

// sourceOrder lists the sources, best definitions first. A fallback defines only the parts of speech that the sources
// before it lack.
var sourceOrder = []struct {
	source     Source
	isFallback bool
}{
	{source: SourcePersianLexicon},
	{source: SourceFunctionWords},
	{source: SourceWordNet},
	{source: SourceWiktionary, isFallback: true},
	{source: SourceEnglishLexicon, isFallback: true},
}

// mergedEntry is the Entry of one spelling, from all sources.
type mergedEntry struct {
	Entry
	key       string
	frequency int
	// isCurated reports that the lexicon or the function words list the headword.
	isCurated bool
	// inflectedAs is the part of speech in which the looked-up word is a form of this entry, if it is one.
	inflectedAs string
	// isRegularLemma reports that a suffix rule led to this entry.
	isRegularLemma bool
}

func (e Entry) hasPartOfSpeech(partOfSpeech string) bool {
	return slices.ContainsFunc(e.Senses, func(sense Sense) bool { return sense.PartOfSpeech == partOfSpeech })
}

// mergeMatches returns one entry for each spelling and way of matching, commonest first.
func mergeMatches(matches []Match) []mergedEntry {
	type groupKey struct{ spelling, inflectedAs string }
	groups := map[groupKey][]Record{}
	for _, match := range matches {
		key := groupKey{foldSpelling(match.Entry.Headword), match.InflectedAs}
		groups[key] = append(groups[key], match.Record)
	}
	entries := make([]mergedEntry, 0, len(groups))
	for key, records := range groups {
		entry := mergeRecords(records)
		entry.inflectedAs = key.inflectedAs
		entries = append(entries, entry)
	}
	slices.SortFunc(entries, func(a, b mergedEntry) int {
		return cmp.Or(b.frequency-a.frequency, cmp.Compare(a.Headword, b.Headword), cmp.Compare(b.inflectedAs, a.inflectedAs))
	})
	return entries
}

func mergeRecords(records []Record) mergedEntry {
	var merged mergedEntry
	for _, step := range sourceOrder {
		earlier := merged.Entry
		for _, record := range records {
			if record.Source != step.source {
				continue
			}
			merged.addDetails(record)
			for _, sense := range record.Entry.Senses {
				if !step.isFallback || !earlier.hasPartOfSpeech(sense.PartOfSpeech) {
					merged.Senses = append(merged.Senses, sense)
				}
			}
			if record.Source == SourceEnglishLexicon {
				merged.Headword = record.Entry.Headword
				sortByPartOfSpeech(merged.Senses, record.Entry.Senses)
			}
		}
	}
	merged.key = BuildLookupKey(merged.Headword)
	// WordNet's synonyms of a function word or a name are often those of a homograph: "I" is not "iodine".
	isFunctionWord := slices.ContainsFunc(records, func(record Record) bool { return record.Source == SourceFunctionWords })
	if isName := len(merged.Senses) > 0 && merged.Senses[0].PartOfSpeech == Name; isName || isFunctionWord {
		merged.Synonyms = nil
	}
	merged.Synonyms = merged.Synonyms[:min(len(merged.Synonyms), maxSynonymCount)]
	return merged
}

// addDetails merges all of record except its senses.
func (e *mergedEntry) addDetails(record Record) {
	e.Headword = cmp.Or(e.Headword, record.Entry.Headword)
	e.Phonetic = cmp.Or(e.Phonetic, record.Entry.Phonetic)
	e.AudioURL = cmp.Or(e.AudioURL, record.Entry.AudioURL)
	e.Synonyms = uniquelist.Append(e.Synonyms, record.Entry.Synonyms...)
	e.Translations = uniquelist.Append(e.Translations, record.Entry.Translations...)
	e.Forms = uniquelist.Append(e.Forms, record.Entry.Forms...)
	e.frequency += record.Frequency
	e.isCurated = e.isCurated || (record.Source != SourceWordNet && record.Source != SourceWiktionary)
}

// sortByPartOfSpeech groups senses by part of speech. Those of reference come first, in its order.
func sortByPartOfSpeech(senses, reference []Sense) {
	var order []string
	for _, sense := range slices.Concat(reference, senses) {
		order = uniquelist.Append(order, sense.PartOfSpeech)
	}
	slices.SortStableFunc(senses, func(a, b Sense) int {
		return slices.Index(order, a.PartOfSpeech) - slices.Index(order, b.PartOfSpeech)
	})
}
