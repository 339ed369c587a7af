package speech

import (
	"bytes"
	"encoding/binary"
	"errors"

	"github.com/abema/go-mp4"
	"github.com/gabriel-vasile/mimetype"
)

// maxRecordingSeconds is the limit of 60 s, plus the time that a phone takes to stop its recorder.
const maxRecordingSeconds = 63

var (
	// ErrUnsupportedAudio reports that a recording is not a well-formed m4a or wav file.
	ErrUnsupportedAudio = errors.New("recording is neither m4a nor wav")
	// ErrRecordingTooLong reports that a recording exceeds the duration limit.
	ErrRecordingTooLong = errors.New("recording is too long")
)

// validateRecording checks the format and duration of recording, and returns its file name extension.
func validateRecording(recording []byte) (string, error) {
	extension, measureSeconds := ".m4a", measureMP4Seconds
	if mimetype.Detect(recording).Is("audio/wav") {
		extension, measureSeconds = ".wav", measureWAVSeconds
	}
	seconds, err := measureSeconds(recording)
	if err != nil {
		return "", err
	}
	if seconds > maxRecordingSeconds {
		return "", ErrRecordingTooLong
	}
	return extension, nil
}

func measureMP4Seconds(recording []byte) (float64, error) {
	boxes, err := mp4.ExtractBoxWithPayload(bytes.NewReader(recording), nil, mp4.BoxPath{mp4.BoxTypeMoov(), mp4.BoxTypeMvhd()})
	if err != nil || len(boxes) == 0 {
		return 0, ErrUnsupportedAudio
	}
	header, isHeader := boxes[0].Payload.(*mp4.Mvhd)
	if !isHeader || header.Timescale == 0 {
		return 0, ErrUnsupportedAudio
	}
	return float64(header.GetDuration()) / float64(header.Timescale), nil
}

// measureWAVSeconds counts the bytes after the data header, since a streaming recorder leaves the stated size wrong.
func measureWAVSeconds(recording []byte) (float64, error) {
	const riffHeaderBytes, chunkHeaderBytes, byteRateOffset = 12, 8, 8
	var byteRate uint32
	for chunks := recording[riffHeaderBytes:]; len(chunks) >= chunkHeaderBytes; {
		id, size, payload := string(chunks[:4]), int64(binary.LittleEndian.Uint32(chunks[4:])), chunks[chunkHeaderBytes:]
		if id == "data" && byteRate > 0 {
			return float64(len(payload)) / float64(byteRate), nil
		}
		if id == "fmt " && len(payload) >= byteRateOffset+4 {
			byteRate = binary.LittleEndian.Uint32(payload[byteRateOffset:])
		}
		chunks = payload[min(size+size%2, int64(len(payload))):]
	}
	return 0, ErrUnsupportedAudio
}
