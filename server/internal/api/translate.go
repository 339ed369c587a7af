package api

import (
	"net/http"

	"hamzaban.app/server/internal/translation"
)

var directionsBySource = map[Language]translation.Direction{
	LanguageEn: translation.EnglishToPersian,
	LanguageFa: translation.PersianToEnglish,
}

func (h *handlers) TranslateText(w http.ResponseWriter, r *http.Request) {
	request, err := readTranslateRequest(w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	result, err := h.Translator.Translate(r.Context(), directionsBySource[request.Source], request.Text)
	response := TranslateResponse{TargetText: result.Text, UnverifiedNumbers: result.UnverifiedNumbers}
	for _, note := range result.Notes {
		response.Notes = append(response.Notes, PhraseNote{Phrase: note.Phrase, En: note.English, Fa: note.Persian})
	}
	h.writeResult(w, r, response, err)
}

func readTranslateRequest(w http.ResponseWriter, r *http.Request) (TranslateRequest, error) {
	var request TranslateRequest
	if err := readJSON(w, r, &request); err != nil {
		return request, err
	}
	if !request.Target.Valid() {
		return request, errUnsupportedLanguage
	}
	if request.Source == request.Target {
		return request, errSameLanguage
	}
	return request, validateText(request.Source, request.Text, maxTextLength)
}
