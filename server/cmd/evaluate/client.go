package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"time"
)

const (
	// requestTimeout is the app's.
	requestTimeout = 15 * time.Second
	// maxConnections bounds the requests in flight.
	maxConnections = 2000
)

var (
	targetLanguages = map[string]string{"en": "fa", "fa": "en"}
	httpClient      = &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: maxConnections}}
)

type translateResponse struct {
	TargetText        string   `json:"targetText"`
	UnverifiedNumbers []string `json:"unverifiedNumbers"`
}

// statusError is a response whose status is not 200.
type statusError struct {
	status int
	body   string
}

func (e statusError) Error() string {
	return fmt.Sprintf("response status is %d: %s", e.status, e.body)
}

func translateText(ctx context.Context, serverURL, source, text string) (translateResponse, error) {
	var translation translateResponse
	payload, err := json.Marshal(map[string]string{"source": source, "target": targetLanguages[source], "text": text})
	if err != nil {
		return translation, err
	}
	body, err := sendRequest(ctx, http.MethodPost, serverURL+"/translate", payload)
	if err != nil {
		return translation, err
	}
	err = json.Unmarshal(body, &translation)
	return translation, err
}

func sendRequest(ctx context.Context, method, url string, payload []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, url, bytes.NewReader(payload))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode != http.StatusOK {
		return nil, statusError{response.StatusCode, string(bytes.TrimSpace(body))}
	}
	return body, err
}
