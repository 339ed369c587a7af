package api

import (
	"errors"
	"net/http"

	"hamzaban.app/server/internal/dictionary"
)

const maxWordLength = 100

func (h *handlers) LookUpWord(w http.ResponseWriter, r *http.Request, params LookUpWordParams) {
	if err := validateText(params.Lang, params.Word, maxWordLength); err != nil {
		h.writeError(w, r, err)
		return
	}
	language := dictionary.Language(params.Lang)
	entry, err := h.Dictionary.LookUp(r.Context(), language, params.Word)
	if !errors.Is(err, dictionary.ErrNotFound) {
		h.writeResult(w, r, convertEntry(entry), err)
		return
	}
	suggestions, err := h.Dictionary.SuggestSpellings(r.Context(), language, params.Word)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	writeJSON(w, http.StatusNotFound, WordNotFoundResponse{
		Error:       "The dictionary has no entry for that word.",
		Code:        ErrorCodeWordNotFound,
		Suggestions: convertNilToEmpty(suggestions),
	})
}

func convertEntry(entry dictionary.Entry) DictionaryEntry {
	response := DictionaryEntry{
		Headword:     entry.Headword,
		Phonetic:     convertEmptyToNull(entry.Phonetic),
		AudioURL:     convertEmptyToNull(entry.AudioURL),
		Senses:       make([]Sense, len(entry.Senses)),
		Synonyms:     convertNilToEmpty(entry.Synonyms),
		Translations: convertNilToEmpty(entry.Translations),
	}
	for index, sense := range entry.Senses {
		response.Senses[index] = Sense{
			PartOfSpeech:       sense.PartOfSpeech,
			Definition:         sense.Definition,
			Example:            convertEmptyToNull(sense.Example),
			ExampleTranslation: sense.ExampleTranslation,
		}
	}
	for _, form := range entry.Forms {
		response.Forms = append(response.Forms,
			WordForm{Kind: WordFormKind(form.Kind), Text: form.Text, Romanization: form.Romanization})
	}
	return response
}
