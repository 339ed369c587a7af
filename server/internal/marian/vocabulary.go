package marian

import (
	"fmt"
	"math"
	"strings"

	"google.golang.org/protobuf/encoding/protowire"
)

// Field numbers and piece types of SentencePiece's ModelProto.
const (
	modelPieceField = 1
	pieceTextField  = 1
	pieceScoreField = 2
	pieceTypeField  = 3

	normalPieceType = 1
	bytePieceType   = 6
)

const (
	// spaceMarker stands for a space in the file's pieces.
	spaceMarker = "\u2581"
	// unknownPenalty is how far an unknown character scores below the least likely piece.
	unknownPenalty = 10
	byteValueCount = 256
)

// vocabulary is a SentencePiece unigram model with byte fallback.
type vocabulary struct {
	// pieces holds the output bytes of each token. Control tokens have none.
	pieces []string
	// matches holds the normal pieces only, so that no text can produce a control token.
	matches        map[string]scoredToken
	maxPieceLength int
	unknownScore   float32
	byteTokens     [byteValueCount]Token
}

type scoredToken struct {
	token Token
	score float32
}

type piece struct {
	text      string
	score     float32
	pieceType uint64
}

func parseVocabulary(data []byte) (*vocabulary, error) {
	v := &vocabulary{matches: make(map[string]scoredToken)}
	err := visitFields(data, func(number protowire.Number, wireType protowire.Type, value []byte) error {
		if number != modelPieceField || wireType != protowire.BytesType {
			return nil
		}
		message, _ := protowire.ConsumeBytes(value)
		piece, err := parsePiece(message)
		if err != nil {
			return err
		}
		return v.addPiece(piece)
	})
	if err != nil {
		return nil, fmt.Errorf("piece %d: %w", len(v.pieces), err)
	}
	for value, token := range v.byteTokens {
		if token == endToken {
			return nil, fmt.Errorf("no piece for byte %#02x", value)
		}
	}
	return v, nil
}

func parsePiece(message []byte) (piece, error) {
	result := piece{pieceType: normalPieceType}
	err := visitFields(message, func(number protowire.Number, wireType protowire.Type, value []byte) error {
		switch {
		case number == pieceTextField && wireType == protowire.BytesType:
			result.text, _ = protowire.ConsumeString(value)
		case number == pieceScoreField && wireType == protowire.Fixed32Type:
			scoreBits, _ := protowire.ConsumeFixed32(value)
			result.score = math.Float32frombits(scoreBits)
		case number == pieceTypeField && wireType == protowire.VarintType:
			result.pieceType, _ = protowire.ConsumeVarint(value)
		}
		return nil
	})
	return result, err
}

// visitFields calls visit with each field of a protocol buffer message. value is well-formed for its wire type.
func visitFields(message []byte, visit func(number protowire.Number, wireType protowire.Type, value []byte) error) error {
	for len(message) > 0 {
		number, wireType, fieldLength := protowire.ConsumeField(message)
		if fieldLength < 0 {
			return protowire.ParseError(fieldLength)
		}
		_, _, tagLength := protowire.ConsumeTag(message)
		if err := visit(number, wireType, message[tagLength:fieldLength]); err != nil {
			return err
		}
		message = message[fieldLength:]
	}
	return nil
}

func (v *vocabulary) addPiece(p piece) error {
	if len(v.pieces) == vocabularySize {
		return fmt.Errorf("more than %d pieces", vocabularySize)
	}
	token, text := Token(len(v.pieces)), ""
	switch p.pieceType {
	case normalPieceType:
		text = strings.ReplaceAll(p.text, spaceMarker, " ")
		v.matches[text] = scoredToken{token, p.score}
		v.maxPieceLength = max(v.maxPieceLength, len(text))
		v.unknownScore = min(v.unknownScore, p.score-unknownPenalty)
	case bytePieceType:
		var value byte
		if _, err := fmt.Sscanf(p.text, "<0x%02X>", &value); err != nil {
			return fmt.Errorf("byte piece %q: %w", p.text, err)
		}
		text = string([]byte{value})
		v.byteTokens[value] = token
	}
	v.pieces = append(v.pieces, text)
	return nil
}
