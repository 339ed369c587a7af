package api

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"

	"hamzaban.app/server/internal/dictionary"
	"hamzaban.app/server/internal/translation"
	"hamzaban.app/server/internal/webpage"
)

func newTranscribeRequest(t *testing.T, language, recording string) *http.Request {
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "recording.m4a")
	if err != nil {
		t.Fatal(err)
	}
	_, err = io.WriteString(file, recording)
	if err := errors.Join(err, form.WriteField("lang", language), form.Close()); err != nil {
		t.Fatal(err)
	}
	request := newPostRequest("/transcribe", body.String())
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

func TestResponseBody(t *testing.T) {
	firstParagraph := strings.Repeat("ب", maxTextLength-2)
	longArticle := fakeServices{article: webpage.Article{Title: "Trains", Text: firstParagraph + "\n\nThe end."}}
	unknownWord := failWith(dictionary.ErrNotFound)
	unknownWord.suggestions = []string{"book"}
	for _, test := range []struct {
		name     string
		services fakeServices
		request  *http.Request
		expected string
	}{
		{"a plain translation has only targetText", fakeServices{}, newTranslateRequest("Hello"), `{"targetText":"enfa"}`},
		{"5,000 escaped emoji are within the limit", fakeServices{}, newTranslateRequest(strings.Repeat(`\ud83c\udf89`, 5000)), `{"targetText":"enfa"}`},
		{
			"a translation carries its notes and unverified numbers",
			fakeServices{result: translation.Result{Notes: []translation.Note{{Phrase: "p", English: "e", Persian: "f"}}, UnverifiedNumbers: []string{"12"}}},
			newPostRequest("/translate", `{"source":"fa","target":"en","text":"سلام"}`),
			`{"notes":[{"en":"e","fa":"f","phrase":"p"}],"targetText":"faen","unverifiedNumbers":["12"]}`,
		},
		{
			"a sparse entry has nulls and empty arrays",
			fakeServices{entry: dictionary.Entry{Headword: "book", Senses: []dictionary.Sense{{PartOfSpeech: "noun", Definition: "pages"}}}},
			newGetRequest("/dictionary?lang=en&word=book"),
			`{"audioUrl":null,"headword":"book","phonetic":null,"senses":[{"definition":"pages","example":null,"partOfSpeech":"noun"}],"synonyms":[],"translations":[]}`,
		},
		{
			"an unknown word has suggestions", unknownWord, newGetRequest("/dictionary?lang=en&word=bok"),
			`{"code":"word_not_found","error":"The dictionary has no entry for that word.","suggestions":["book"]}`,
		},
		{
			"a page starts at its first part", longArticle, newGetRequest("/fetch?url=example.org"),
			`{"partCount":2,"text":"` + firstParagraph + `","title":"Trains","truncated":true}`,
		},
		{
			"the last part is not truncated", longArticle, newGetRequest("/fetch?url=example.org&part=2"),
			`{"partCount":2,"text":"The end.","title":"Trains","truncated":false}`,
		},
		{"speech has the normal rate by default", fakeServices{}, newPostRequest("/speech", `{"lang":"fa","text":"سلام"}`), "fa سلام 1"},
		{"speech takes the given rate", fakeServices{}, newPostRequest("/speech", `{"lang":"en","text":"Hi","rate":0.5}`), "en Hi 0.5"},
		{"a recording is transcribed in its language", fakeServices{}, newTranscribeRequest(t, "fa", "audio"), `{"text":"fa audio"}`},
		{"capabilities list the optional features", fakeServices{}, newGetRequest("/capabilities"), `{"speech":true,"transcription":true}`},
	} {
		t.Run(test.name, func(t *testing.T) {
			actual := strings.TrimSpace(serveRequest(NewRouter(newOptions(test.services)), test.request).Body.String())
			if actual != test.expected {
				t.Errorf("expected %s, actual %s", test.expected, actual)
			}
		})
	}
}

func TestInvalidRequestIsRefused(t *testing.T) {
	router := NewRouter(newOptions(fakeServices{article: webpage.Article{Text: "One part."}}))
	for _, test := range []struct {
		name           string
		request        *http.Request
		expectedStatus int
		expectedCode   ErrorCode
	}{
		{"malformed JSON", newPostRequest("/translate", `{"source":`), 400, ErrorCodeInvalidRequest},
		{"bytes after the JSON", newTranslateRequest(`Hi"} {"a":"`), 400, ErrorCodeInvalidRequest},
		{"invalid UTF-8", newTranslateRequest("\xC7\xE1"), 400, ErrorCodeInvalidRequest},
		{"text of another type", newPostRequest("/translate", `{"source":"en","target":"fa","text":5}`), 400, ErrorCodeInvalidRequest},
		{"oversized body", newTranslateRequest(strings.Repeat("a", maxJSONBytes)), 413, ErrorCodeBodyTooLarge},
		{"blank text", newTranslateRequest(`\u200C \u200F\n`), 400, ErrorCodeEmptyText},
		{"5,001 code points", newTranslateRequest(strings.Repeat("ب", 5001)), 400, ErrorCodeTextTooLong},
		{"unknown source", newPostRequest("/translate", `{"source":"de","target":"fa","text":"a"}`), 400, ErrorCodeUnsupportedLanguage},
		{"missing target", newPostRequest("/translate", `{"source":"en","text":"a"}`), 400, ErrorCodeUnsupportedLanguage},
		{"equal languages", newPostRequest("/translate", `{"source":"fa","target":"fa","text":"a"}`), 400, ErrorCodeSameLanguage},
		{"missing word", newGetRequest("/dictionary?lang=en"), 400, ErrorCodeInvalidRequest},
		{"blank word", newGetRequest("/dictionary?lang=en&word=+"), 400, ErrorCodeEmptyText},
		{"word that is not UTF-8", newGetRequest("/dictionary?lang=fa&word=%C7%E1"), 400, ErrorCodeInvalidRequest},
		{"long word", newGetRequest("/dictionary?lang=en&word=" + strings.Repeat("a", 101)), 400, ErrorCodeTextTooLong},
		{"part 0", newGetRequest("/fetch?url=example.org&part=0"), 400, ErrorCodePartOutOfRange},
		{"part past the last", newGetRequest("/fetch?url=example.org&part=2"), 400, ErrorCodePartOutOfRange},
		{"rate of 0", newPostRequest("/speech", `{"lang":"en","text":"Hi","rate":0}`), 400, ErrorCodeInvalidRate},
		{"recording that is not multipart", newPostRequest("/transcribe", "audio"), 400, ErrorCodeInvalidRequest},
		{"recording without a language", newTranscribeRequest(t, "", "audio"), 400, ErrorCodeUnsupportedLanguage},
		{"oversized recording", newTranscribeRequest(t, "fa", strings.Repeat("a", maxRecordingBytes)), 413, ErrorCodeBodyTooLarge},
		{"unknown route", newGetRequest("/languages"), 404, ErrorCodeRouteNotFound},
		{"wrong method", newGetRequest("/translate"), 405, ErrorCodeMethodNotAllowed},
	} {
		t.Run(test.name, func(t *testing.T) {
			assertError(t, serveRequest(router, test.request), test.expectedStatus, test.expectedCode)
		})
	}
}

func TestWrappedErrorKeepsItsCode(t *testing.T) {
	router := NewRouter(newOptions(failWith(fmt.Errorf("%w: status 404", webpage.ErrSiteError))))
	assertError(t, serveRequest(router, newGetRequest("/fetch?url=example.org")), http.StatusBadGateway, ErrorCodeSiteError)
}

func TestServerWithoutOptionalFeatures(t *testing.T) {
	options := newOptions(fakeServices{})
	options.Synthesizer, options.Transcriber = nil, nil
	router := NewRouter(options)

	t.Run("lists neither", func(t *testing.T) {
		actual := strings.TrimSpace(serveRequest(router, newGetRequest("/capabilities")).Body.String())
		if expected := `{"speech":false,"transcription":false}`; actual != expected {
			t.Errorf("expected %s, actual %s", expected, actual)
		}
	})
	t.Run("refuses speech", func(t *testing.T) {
		actual := serveRequest(router, newPostRequest("/speech", `{"lang":"en","text":"Hi"}`))
		assertError(t, actual, http.StatusNotImplemented, ErrorCodeSpeechUnavailable)
	})
	t.Run("refuses transcription", func(t *testing.T) {
		actual := serveRequest(router, newTranscribeRequest(t, "en", "audio"))
		assertError(t, actual, http.StatusNotImplemented, ErrorCodeTranscriptionUnavailable)
	})
}
