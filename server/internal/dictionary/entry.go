// Package dictionary looks words up: it resolves inflections, merges what the sources say of a headword, and
// suggests close spellings.
package dictionary

// Language is "en" or "fa".
type Language string

// The languages that have a dictionary.
const (
	English Language = "en"
	Persian Language = "fa"
)

// Source names the data set that a Record comes from.
type Source string

// The sources of records.
const (
	SourcePersianLexicon Source = "persian-lexicon"
	SourceEnglishLexicon Source = "english-lexicon"
	SourceFunctionWords  Source = "function-words"
	SourceWordNet        Source = "wordnet"
	SourceWiktionary     Source = "wiktionary"
)

// The parts of speech that inflect.
const (
	Noun      = "noun"
	Verb      = "verb"
	Adjective = "adjective"
	Adverb    = "adverb"
	Name      = "name"
)

// Entry describes a headword. Its JSON encoding is the stored format.
type Entry struct {
	Headword     string   `json:"headword"`
	Phonetic     string   `json:"phonetic,omitempty"`
	AudioURL     string   `json:"audioUrl,omitempty"`
	Senses       []Sense  `json:"senses,omitempty"`
	Synonyms     []string `json:"synonyms,omitempty"`
	Translations []string `json:"translations,omitempty"`
	Forms        []Form   `json:"forms,omitempty"`
}

// Sense is one meaning of a headword.
type Sense struct {
	PartOfSpeech       string `json:"partOfSpeech"`
	Definition         string `json:"definition"`
	Example            string `json:"example,omitempty"`
	ExampleTranslation string `json:"exampleTranslation,omitempty"`
}

// Form is a stem, plural, spoken form or spelling of a Persian headword.
type Form struct {
	Kind         string `json:"kind"`
	Text         string `json:"text"`
	Romanization string `json:"romanization"`
}

// Record is what one source says of a headword.
type Record struct {
	Source   Source
	Language Language
	// Frequency is higher for commoner words. It only ranks headwords against one another.
	Frequency int
	Entry     Entry
}

// Inflection maps a form that no suffix rule produces, such as "went", to its lemma.
type Inflection struct {
	Language                  Language
	Form, Lemma, PartOfSpeech string
}

// Match is a Record that a Store found.
type Match struct {
	Record
	// InflectedAs is the part of speech of the Inflection that led to the record, or empty for a match by key.
	InflectedAs string
}

// Spelling is a candidate for a suggestion.
type Spelling struct {
	Headword  string
	Frequency int
}
