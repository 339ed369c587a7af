package api

import (
	"context"
	"errors"
	"net/http"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/speech"
	"hamzaban.app/server/internal/translation"
	"hamzaban.app/server/internal/webpage"
)

// statusClientClosedRequest is nginx's status for a request whose client has disconnected.
const statusClientClosedRequest = 499

var (
	errInvalidRequest            = errors.New("request is malformed")
	errBodyTooLarge              = errors.New("request body is too large")
	errRouteNotFound             = errors.New("route does not exist")
	errMethodNotAllowed          = errors.New("method is not allowed")
	errRateLimited               = errors.New("rate limit is exceeded")
	errTooManyConcurrentRequests = errors.New("concurrency limit is exceeded")
	errUnsupportedLanguage       = errors.New("language is unsupported")
	errSameLanguage              = errors.New("source equals target")
	errEmptyText                 = errors.New("text is empty")
	errTextTooLong               = errors.New("text is too long")
	errPartOutOfRange            = errors.New("part is out of range")
	errSpeechUnavailable         = errors.New("espeak-ng is not installed")
	errInvalidRate               = errors.New("rate is out of range")
	errTranscriptionUnavailable  = errors.New("TRANSCRIPTION_UPSTREAM_URL is not set")
)

type errorMapping struct {
	err     error
	status  int
	code    ErrorCode
	message string
}

const busyMessage = "Busy, try again in a moment."

// errorMappings is searched in order. A client sees only these messages, never the text of an error.
var errorMappings = []errorMapping{
	{context.Canceled, statusClientClosedRequest, ErrorCodeTimeout, "The request was cancelled."},

	{errInvalidRequest, http.StatusBadRequest, ErrorCodeInvalidRequest, "The request is malformed or lacks a required field."},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, ErrorCodeBodyTooLarge, "The request is too large."},
	{errRouteNotFound, http.StatusNotFound, ErrorCodeRouteNotFound, "There is no such route."},
	{errMethodNotAllowed, http.StatusMethodNotAllowed, ErrorCodeMethodNotAllowed, "This route does not accept that method."},
	{errRateLimited, http.StatusTooManyRequests, ErrorCodeRateLimited, busyMessage},
	{errTooManyConcurrentRequests, http.StatusTooManyRequests, ErrorCodeBusy, busyMessage},
	{errUnsupportedLanguage, http.StatusBadRequest, ErrorCodeUnsupportedLanguage, `The language must be "fa" or "en".`},
	{errSameLanguage, http.StatusBadRequest, ErrorCodeSameLanguage, "The source and target languages must differ."},
	{errEmptyText, http.StatusBadRequest, ErrorCodeEmptyText, "The text is empty."},
	{errTextTooLong, http.StatusBadRequest, ErrorCodeTextTooLong, "The limit is 5,000 characters for a text and 100 for a word."},

	{translation.ErrBusy, http.StatusTooManyRequests, ErrorCodeBusy, busyMessage},
	{translation.ErrModelsUnavailable, http.StatusServiceUnavailable, ErrorCodeModelsUnavailable, "The server's translation models are not ready yet."},

	{dictionary.ErrUnavailable, http.StatusServiceUnavailable, ErrorCodeDictionaryUnavailable, "The dictionary is unavailable at the moment."},

	{webpage.ErrInvalidURL, http.StatusBadRequest, ErrorCodeInvalidURL, "That is not a web address."},
	{webpage.ErrUnsupportedScheme, http.StatusBadRequest, ErrorCodeUnsupportedScheme, "Only http and https addresses can be imported."},
	{webpage.ErrAddressNotAllowed, http.StatusForbidden, ErrorCodeAddressNotAllowed, "Only public web pages can be imported."},
	{webpage.ErrUnreachable, http.StatusBadGateway, ErrorCodeSiteUnreachable, "The site could not be reached."},
	{webpage.ErrSiteError, http.StatusBadGateway, ErrorCodeSiteError, "The site answered with an error."},
	{webpage.ErrTimeout, http.StatusGatewayTimeout, ErrorCodeSiteTimeout, "The site took too long to answer."},
	{webpage.ErrTooManyRedirects, http.StatusBadGateway, ErrorCodeTooManyRedirects, "The site redirected too many times."},
	{webpage.ErrNotHTML, http.StatusUnprocessableEntity, ErrorCodeNotHTML, "That address is not an HTML page."},
	{webpage.ErrTooLarge, http.StatusUnprocessableEntity, ErrorCodePageTooLarge, "The page is larger than 2 MB."},
	{webpage.ErrTooComplex, http.StatusUnprocessableEntity, ErrorCodePageTooComplex, "The page is too complex to read."},
	{webpage.ErrNoReadableText, http.StatusUnprocessableEntity, ErrorCodeNoReadableText, "The page has no readable text."},
	{errPartOutOfRange, http.StatusBadRequest, ErrorCodePartOutOfRange, "The page has no such part."},

	{errSpeechUnavailable, http.StatusNotImplemented, ErrorCodeSpeechUnavailable, "This server does not read text aloud."},
	{errInvalidRate, http.StatusBadRequest, ErrorCodeInvalidRate, "The rate must be between 0.5 and 1.5."},
	{speech.ErrAudioTooLong, http.StatusBadRequest, ErrorCodeTextTooLong, "The text takes too long to read aloud."},
	{errTranscriptionUnavailable, http.StatusNotImplemented, ErrorCodeTranscriptionUnavailable, "This server does not transcribe speech."},
	{speech.ErrUnsupportedAudio, http.StatusUnsupportedMediaType, ErrorCodeUnsupportedAudio, "The recording must be an m4a or wav file."},
	{speech.ErrRecordingTooLong, http.StatusBadRequest, ErrorCodeRecordingTooLong, "The recording is longer than 60 seconds."},
	{speech.ErrTranscriptionFailed, http.StatusBadGateway, ErrorCodeTranscriptionFailed, "The recording could not be transcribed."},

	{context.DeadlineExceeded, http.StatusGatewayTimeout, ErrorCodeTimeout, "The request took too long."},
}

func findErrorMapping(err error) errorMapping {
	for _, mapping := range errorMappings {
		if errors.Is(err, mapping.err) {
			return mapping
		}
	}
	return errorMapping{err, http.StatusInternalServerError, ErrorCodeInternalError, "The server failed."}
}

func (h *handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	mapping := findErrorMapping(err)
	switch mapping.code {
	case ErrorCodeBusy:
		w.Header().Set("Retry-After", "1")
	case ErrorCodeInternalError, ErrorCodeDictionaryUnavailable, ErrorCodeTranscriptionFailed:
		h.Logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", err)
	}
	writeJSON(w, mapping.status, ErrorResponse{Error: mapping.message, Code: mapping.code})
}

func (h *handlers) refuseWith(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { h.writeError(w, r, err) }
}
