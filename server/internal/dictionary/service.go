package dictionary

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"hamzaban.app/server/internal/uniquelist"
)

var (
	// ErrNotFound reports that no entry matches a word.
	ErrNotFound = errors.New("no dictionary entry matches")
	// ErrUnavailable wraps any failure of the Store.
	ErrUnavailable = errors.New("dictionary is unavailable")
)

// Store finds records.
type Store interface {
	// FindRecords returns the records whose lookup key is in keys, and those of the lemmas that an Inflection gives
	// for formKey. The records of one source are in the order of their import.
	FindRecords(ctx context.Context, language Language, keys []string, formKey string) ([]Match, error)
	// FindSpellings returns the headwords whose lookup key is in keys or whose sound key is soundKey.
	FindSpellings(ctx context.Context, language Language, keys []string, soundKey string) ([]Spelling, error)
}

// Service looks words up in a Store.
type Service struct {
	store Store
}

// NewService returns a Service that reads from store.
func NewService(store Store) *Service {
	return &Service{store: store}
}

// LookUp returns the entry of word, or of its lemma when word is inflected.
func (s *Service) LookUp(ctx context.Context, language Language, word string) (Entry, error) {
	exact, lemmas, err := s.findEntries(ctx, language, word)
	hasCuratedEntry := len(exact) > 0 && exact[0].isCurated
	if err == nil && language == English && !hasCuratedEntry && len(lemmas) == 0 {
		lemmas, err = s.findPhrasalVerbs(ctx, word)
	}
	switch {
	case err != nil:
		return Entry{}, err
	case len(exact) > 0 && language == English:
		return resolveHomograph(exact[0], lemmas), nil
	case hasCuratedEntry:
		return exact[0].Entry, nil
	case len(lemmas) > 0:
		return lemmas[0].Entry, nil
	case len(exact) > 0:
		return exact[0].Entry, nil
	default:
		return Entry{}, ErrNotFound
	}
}

// findEntries returns the entries that have the lookup key of word, and the entries of its possible lemmas, each best
// first.
func (s *Service) findEntries(ctx context.Context, language Language, word string) (exact, lemmas []mergedEntry, err error) {
	key := BuildLookupKey(word)
	keys := []string{key}
	var candidates []lemmaCandidate
	if language == English {
		candidates = listLemmaCandidates(key)
	}
	for _, candidate := range candidates {
		keys = uniquelist.Append(keys, candidate.key)
	}
	matches, err := s.store.FindRecords(ctx, language, keys, key)
	if err != nil {
		return nil, nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}

	entries := mergeMatches(matches)
	for _, entry := range entries {
		switch {
		case entry.key != key || entry.inflectedAs != "":
		case foldSpelling(entry.Headword) == foldSpelling(word):
			exact = slices.Insert(exact, 0, entry)
		default:
			exact = append(exact, entry)
		}
	}
	return exact, selectLemmas(entries, key, candidates), nil
}

// findPhrasalVerbs returns the lemmas of a phrase whose first word is inflected, such as "gave up".
func (s *Service) findPhrasalVerbs(ctx context.Context, phrase string) ([]mergedEntry, error) {
	firstWord, particles, isPhrase := strings.Cut(foldSpelling(phrase), " ")
	if !isPhrase {
		return nil, nil
	}
	_, verbs, err := s.findEntries(ctx, English, firstWord)
	if err != nil {
		return nil, err
	}
	for _, verb := range verbs {
		entries, _, err := s.findEntries(ctx, English, verb.Headword+" "+particles)
		entries = slices.DeleteFunc(entries, func(entry mergedEntry) bool { return !entry.hasPartOfSpeech(Verb) })
		if err != nil || len(entries) > 0 {
			return entries, err
		}
	}
	return nil, nil
}

// resolveHomograph answers for an English word that is a headword and may also be an inflection, and keeps both
// readings. A common headword ("saw") gains a sense that names the lemma. A rare one ("are", the unit of area) follows
// the senses of its common lemma.
func resolveHomograph(exact mergedEntry, lemmas []mergedEntry) Entry {
	index := slices.IndexFunc(lemmas, func(lemma mergedEntry) bool {
		// Most headwords in -er are agent nouns, not comparatives: "archer" is no form of "arch".
		return lemma.isCurated && (!lemma.isRegularLemma || lemma.inflectedAs != Adjective)
	})
	if index < 0 {
		return exact.Entry
	}
	lemma := lemmas[index]
	if !exact.isCurated {
		for _, sense := range exact.Senses {
			sense.Definition = fmt.Sprintf("(%s) %s", exact.Headword, sense.Definition)
			lemma.Senses = append(lemma.Senses, sense)
		}
		sortByPartOfSpeech(lemma.Senses, nil)
		return lemma.Entry
	}
	if !lemma.isRegularLemma {
		sense := Sense{PartOfSpeech: lemma.inflectedAs, Definition: fmt.Sprintf("a form of “%s”", lemma.Headword)}
		if lemma.frequency > exact.frequency {
			exact.Senses = slices.Insert(exact.Senses, 0, sense)
		} else {
			exact.Senses = append(exact.Senses, sense)
		}
		sortByPartOfSpeech(exact.Senses, nil)
	}
	return exact.Entry
}
