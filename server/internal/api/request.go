package api

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"unicode/utf8"

	"hamzaban.app/server/internal/textnorm"
)

const (
	maxTextLength = 5000
	// maxJSONBytes holds maxTextLength code points written as escaped surrogate pairs of 12 bytes.
	maxJSONBytes = 64 << 10
)

func readJSON(w http.ResponseWriter, r *http.Request, destination any) error {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBytes))
	if err != nil {
		return classifyBodyError(err)
	}
	// encoding/json would replace invalid UTF-8 silently.
	if !utf8.Valid(body) || json.Unmarshal(body, destination) != nil {
		return errInvalidRequest
	}
	return nil
}

func classifyBodyError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return errBodyTooLarge
	}
	return errInvalidRequest
}

func validateText(language Language, text string, maxLength int) error {
	switch {
	case !language.Valid():
		return errUnsupportedLanguage
	case !utf8.ValidString(text):
		return errInvalidRequest
	case utf8.RuneCountInString(text) > maxLength:
		return errTextTooLong
	case textnorm.NormalizeText(text) == "":
		return errEmptyText
	default:
		return nil
	}
}
