package speech

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
)

// buildWAV returns silence at 8,000 bytes a second, with the padding chunk that iOS writes before the data.
func buildWAV(seconds int) []byte {
	const header = "RIFF\x00\x00\x00\x00WAVE" +
		"fmt \x10\x00\x00\x00\x01\x00\x01\x00\x40\x1F\x00\x00\x40\x1F\x00\x00\x01\x00\x08\x00" +
		"FLLR\x03\x00\x00\x00\x00\x00\x00\x00" + "data\x00\x00\x00\x00"
	return append([]byte(header), make([]byte, seconds*8000)...)
}

// buildM4A returns a file whose movie header follows its media data, as in a phone's recording.
func buildM4A(seconds uint32) []byte {
	buildBox := func(boxType string, payload []byte) []byte {
		return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(boxType), payload)
	}
	movieHeader := make([]byte, 100)
	binary.BigEndian.PutUint32(movieHeader[12:], 1000)
	binary.BigEndian.PutUint32(movieHeader[16:], seconds*1000)
	return slices.Concat(buildBox("ftyp", []byte("M4A \x00\x00\x00\x00isom")), buildBox("mdat", make([]byte, 64)),
		buildBox("moov", buildBox("mvhd", movieHeader)))
}

func startTranscriber(t *testing.T, handler http.HandlerFunc) *Transcriber {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return NewTranscriber(server.URL+"/v1/", "secret", "large")
}

func TestTranscribeSendsOpenAIRequest(t *testing.T) {
	transcriber := startTranscriber(t, func(w http.ResponseWriter, r *http.Request) {
		_, header, err := r.FormFile("file")
		if err != nil {
			t.Error(err)
			return
		}
		fmt.Fprintf(w, `{"text":" %s %s %s %s %s %d\n"}`,
			r.URL.Path, r.Header.Get("Authorization"), r.FormValue("model"), r.FormValue("language"), header.Filename, header.Size)
	})
	for fileName, recording := range map[string][]byte{"recording.wav": buildWAV(60), "recording.m4a": buildM4A(60)} {
		t.Run(fileName, func(t *testing.T) {
			expected := fmt.Sprintf("/v1/audio/transcriptions Bearer secret large fa %s %d", fileName, len(recording))
			if actual, err := transcriber.Transcribe(t.Context(), "fa", recording); err != nil || actual != expected {
				t.Errorf("expected %q, actual %q, %v", expected, actual, err)
			}
		})
	}
}

func TestTranscribeRefusesRecordingWithoutSendingIt(t *testing.T) {
	transcriber := startTranscriber(t, func(http.ResponseWriter, *http.Request) { t.Error("expected no request") })
	for _, test := range []struct {
		name      string
		recording []byte
		expected  error
	}{
		{"long wav", buildWAV(70), ErrRecordingTooLong},
		{"long m4a", buildM4A(70), ErrRecordingTooLong},
		{"empty file", nil, ErrUnsupportedAudio},
		{"text file", []byte("These are my notes."), ErrUnsupportedAudio},
		{"unfinished m4a", buildM4A(5)[:60], ErrUnsupportedAudio},
		{"unfinished wav", buildWAV(5)[:24], ErrUnsupportedAudio},
	} {
		t.Run(test.name, func(t *testing.T) {
			if _, actual := transcriber.Transcribe(t.Context(), "fa", test.recording); !errors.Is(actual, test.expected) {
				t.Errorf("expected %v, actual %v", test.expected, actual)
			}
		})
	}
}

func TestTranscribeReportsFailureWithoutResponseBody(t *testing.T) {
	for name, status := range map[string]int{"error status": http.StatusServiceUnavailable, "no text field": http.StatusOK} {
		t.Run(name, func(t *testing.T) {
			transcriber := startTranscriber(t, func(w http.ResponseWriter, _ *http.Request) {
				w.WriteHeader(status)
				io.WriteString(w, `{"error":"private words"}`)
			})
			_, actual := transcriber.Transcribe(t.Context(), "en", buildWAV(1))
			if !errors.Is(actual, ErrTranscriptionFailed) || strings.Contains(actual.Error(), "private") {
				t.Errorf("expected ErrTranscriptionFailed without the body, actual %v", actual)
			}
		})
	}
}

func FuzzValidateRecording(f *testing.F) {
	f.Add(buildWAV(0))
	f.Add(buildM4A(1))
	f.Fuzz(func(t *testing.T, recording []byte) {
		if extension, err := validateRecording(recording); (err == nil) == (extension == "") {
			t.Errorf("expected either an extension or an error, actual %q, %v", extension, err)
		}
	})
}
