package api

import (
	"io"
	"net/http"
	"strconv"

	"hamzaban.app/server/internal/textnorm"
)

const (
	maxConcurrentSyntheses      = 4
	maxConcurrentTranscriptions = 4

	minSpeechRate, maxSpeechRate = 0.5, 1.5

	// maxRecordingBytes holds 60 s of 48 kHz 16-bit stereo WAV.
	maxRecordingBytes = 12 << 20
)

func (h *handlers) SynthesizeSpeech(w http.ResponseWriter, r *http.Request) {
	audio, err := h.synthesizeRequest(w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "audio/wav")
	w.Header().Set("Content-Length", strconv.Itoa(len(audio)))
	//nolint:gosec // The body is audio, not markup.
	_, _ = w.Write(audio) // A write fails only when the client has disconnected.
}

func (h *handlers) synthesizeRequest(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	if h.Synthesizer == nil {
		return nil, errSpeechUnavailable
	}
	var request SpeechRequest
	if err := readJSON(w, r, &request); err != nil {
		return nil, err
	}
	if err := validateText(request.Lang, request.Text, maxTextLength); err != nil {
		return nil, err
	}
	rate := 1.0
	if request.Rate != nil {
		rate = *request.Rate
	}
	if rate < minSpeechRate || rate > maxSpeechRate {
		return nil, errInvalidRate
	}
	return h.Synthesizer.Synthesize(r.Context(), string(request.Lang), textnorm.NormalizeText(request.Text), rate)
}

func (h *handlers) TranscribeRecording(w http.ResponseWriter, r *http.Request) {
	if h.Transcriber == nil {
		h.writeError(w, r, errTranscriptionUnavailable)
		return
	}
	request, err := readTranscribeRequest(w, r)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	text, err := h.Transcriber.Transcribe(r.Context(), string(request.Lang), request.File)
	h.writeResult(w, r, TranscribeResponse{Text: text}, err)
}

func readTranscribeRequest(w http.ResponseWriter, r *http.Request) (TranscribeRequest, error) {
	r.Body = http.MaxBytesReader(w, r.Body, maxRecordingBytes)
	// The memory limit equals the body limit, so no recording is written to a temporary file.
	if err := r.ParseMultipartForm(maxRecordingBytes); err != nil {
		return TranscribeRequest{}, classifyBodyError(err)
	}
	file, _, err := r.FormFile("file")
	if err != nil {
		return TranscribeRequest{}, errInvalidRequest
	}
	defer file.Close()
	language := Language(r.PostFormValue("lang"))
	if !language.Valid() {
		return TranscribeRequest{}, errUnsupportedLanguage
	}
	recording, err := io.ReadAll(file)
	return TranscribeRequest{File: recording, Lang: language}, err
}
