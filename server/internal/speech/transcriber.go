package speech

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
)

const (
	// defaultModel is the name that compatible servers map to the model that they have loaded.
	defaultModel     = "whisper-1"
	maxResponseBytes = 1 << 20
)

// ErrTranscriptionFailed wraps any failure of the transcription server.
var ErrTranscriptionFailed = errors.New("transcription failed")

// Transcriber calls an OpenAI-compatible transcription server. Its errors never quote a response body.
type Transcriber struct {
	endpoint, key, model string
	client               *http.Client
}

// NewTranscriber returns a client of the server at baseURL, given with or without the final /v1.
// key and model may be empty.
func NewTranscriber(baseURL, key, model string) *Transcriber {
	return &Transcriber{
		endpoint: strings.TrimSuffix(strings.TrimRight(baseURL, "/"), "/v1") + "/v1/audio/transcriptions",
		key:      key,
		model:    cmp.Or(model, defaultModel),
		client:   &http.Client{},
	}
}

// Transcribe returns the words of an m4a or wav recording in language.
func (t *Transcriber) Transcribe(ctx context.Context, language string, recording []byte) (string, error) {
	extension, err := validateRecording(recording)
	if err != nil {
		return "", err
	}
	request, err := t.buildRequest(ctx, language, "recording"+extension, recording)
	if err != nil {
		return "", err
	}
	response, err := t.client.Do(request)
	if err != nil {
		return "", fmt.Errorf("%w: %w", ErrTranscriptionFailed, err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("%w: status %d", ErrTranscriptionFailed, response.StatusCode)
	}
	var result struct {
		Text *string `json:"text"`
	}
	if json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(&result) != nil || result.Text == nil {
		return "", fmt.Errorf("%w: response is not JSON with a text field", ErrTranscriptionFailed)
	}
	return strings.TrimSpace(*result.Text), nil
}

func (t *Transcriber) buildRequest(ctx context.Context, language, fileName string, recording []byte) (*http.Request, error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", fileName)
	if err != nil {
		return nil, err
	}
	_, err = file.Write(recording)
	if err := errors.Join(err, form.WriteField("model", t.model), form.WriteField("language", language), form.Close()); err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, t.endpoint, &body)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", form.FormDataContentType())
	if t.key != "" {
		request.Header.Set("Authorization", "Bearer "+t.key)
	}
	return request, nil
}
