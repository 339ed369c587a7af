// Package speech reads text aloud with espeak-ng, and passes recordings to a transcription server.
package speech

import (
	"bytes"
	"context"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"os/exec"
	"strconv"
	"strings"
	"unicode"
)

const (
	normalWordsPerMinute = 160
	// maxAudioBytes holds 5,000 characters of prose at half speed. Digits and symbols can take much longer to say.
	maxAudioBytes = 48 << 20
	// wavHeaderBytes is the size of the RIFF, fmt and data headers that espeak-ng writes.
	wavHeaderBytes = 44
)

// ErrAudioTooLong reports that a text takes too long to say.
var ErrAudioTooLong = errors.New("synthesized audio is too long")

var voices = map[string]string{"en": "en-us", "fa": "fa"}

// Synthesizer runs espeak-ng. That program is under the GPL, so it is a separate process and is never linked.
type Synthesizer struct {
	programPath string
}

// FindSynthesizer returns a Synthesizer, or an error when espeak-ng is not on PATH.
func FindSynthesizer() (*Synthesizer, error) {
	programPath, err := exec.LookPath("espeak-ng")
	if err != nil {
		return nil, err
	}
	return &Synthesizer{programPath: programPath}, nil
}

// Synthesize returns text as a WAV file. language is "en" or "fa", and rate is a multiple of the normal speed.
func (s *Synthesizer) Synthesize(ctx context.Context, language, text string, rate float64) ([]byte, error) {
	processContext, killProcess := context.WithCancel(ctx)
	defer killProcess()
	wordsPerMinute := strconv.Itoa(int(normalWordsPerMinute * rate))
	//nolint:gosec // No argument holds the user's text, which goes to stdin.
	command := exec.CommandContext(processContext, s.programPath,
		"--stdin", "--stdout", "-b", "1", "-v", voices[language], "-s", wordsPerMinute)
	command.Stdin = strings.NewReader(escapeText(text) + "\n")
	stdout, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start espeak-ng: %w", err)
	}
	audio, readErr := io.ReadAll(io.LimitReader(stdout, maxAudioBytes+1))
	if len(audio) > maxAudioBytes {
		killProcess()
		return nil, errors.Join(ErrAudioTooLong, command.Wait())
	}
	if err := errors.Join(readErr, command.Wait(), ctx.Err()); err != nil {
		return nil, fmt.Errorf("run espeak-ng: %w", err)
	}
	return audio, setWAVSizes(audio)
}

// escapeText disables espeak-ng's markup: U+0001 starts a command, and "[[" starts phoneme codes.
func escapeText(text string) string {
	return strings.Map(func(character rune) rune {
		if character == '[' || character == ']' || (unicode.IsControl(character) && character != '\n') {
			return ' '
		}
		return character
	}, text)
}

// setWAVSizes replaces the placeholder sizes that espeak-ng writes to a pipe, which players take for hours of audio.
func setWAVSizes(audio []byte) error {
	if len(audio) < wavHeaderBytes || !bytes.HasPrefix(audio, []byte("RIFF")) {
		return fmt.Errorf("espeak-ng wrote %d bytes that are not a WAV file", len(audio))
	}
	binary.LittleEndian.PutUint32(audio[4:], uint32(len(audio)-8))
	binary.LittleEndian.PutUint32(audio[wavHeaderBytes-4:], uint32(len(audio)-wavHeaderBytes))
	return nil
}
