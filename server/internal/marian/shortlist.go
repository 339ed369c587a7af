package marian

import (
	"encoding/binary"
	"fmt"
	"math/bits"
)

const shortlistMagic = 0xF11A48D5013417F5

type shortlistHeader struct {
	Magic               uint64
	Checksum            uint64
	FrequentCount       uint64
	MaxTargetsPerSource uint64
	OffsetCount         uint64
	TargetCount         uint64
}

// shortlist limits the output projection to the target tokens that are likely for a sentence.
type shortlist struct {
	// frequentCount is the number of lowest tokens that are always candidates.
	frequentCount int
	// Source token s lists targets[offsets[s]:offsets[s+1]].
	offsets []uint32
	targets []Token
}

// parseShortlist reads Marian's binary shortlist for a vocabulary of tokenCount tokens.
// The kernels do not check bounds, so every offset and token is validated here.
func parseShortlist(data []byte, tokenCount uint64) (*shortlist, error) {
	const offsetSize, targetSize = 8, 4
	var header shortlistHeader
	headerSize, err := binary.Decode(data, binary.LittleEndian, &header)
	if err != nil {
		return nil, fmt.Errorf("read shortlist header: %w", err)
	}
	data = data[headerSize:]
	size := uint64(len(data))
	switch {
	case header.Magic != shortlistMagic:
		return nil, fmt.Errorf("magic number %#x is not a shortlist's", header.Magic)
	case header.OffsetCount != tokenCount+1 || header.FrequentCount > tokenCount:
		return nil, fmt.Errorf("%d offsets and %d frequent tokens do not fit a vocabulary of %d",
			header.OffsetCount, header.FrequentCount, tokenCount)
	case header.TargetCount > size || header.OffsetCount*offsetSize+header.TargetCount*targetSize != size:
		return nil, fmt.Errorf("%d offsets and %d targets do not fill %d bytes", header.OffsetCount, header.TargetCount, size)
	}

	result := &shortlist{
		frequentCount: int(header.FrequentCount),
		offsets:       make([]uint32, header.OffsetCount),
		targets:       make([]Token, header.TargetCount),
	}
	var previous uint64
	for i := range result.offsets {
		offset := binary.LittleEndian.Uint64(data[i*offsetSize:])
		if offset < previous || offset > header.TargetCount {
			return nil, fmt.Errorf("offset %d is %d, outside [%d, %d]", i, offset, previous, header.TargetCount)
		}
		result.offsets[i], previous = uint32(offset), offset
	}
	data = data[len(result.offsets)*offsetSize:]
	for i := range result.targets {
		target := binary.LittleEndian.Uint32(data[i*targetSize:])
		if uint64(target) >= tokenCount {
			return nil, fmt.Errorf("target %d is token %d, outside a vocabulary of %d", i, target, tokenCount)
		}
		result.targets[i] = Token(target)
	}
	return result, nil
}

// appendCandidates appends, in ascending order, the frequent tokens, the source tokens (so that names can be copied)
// and the targets of each source token and of the end token. The unknown token is never a candidate.
func (s *shortlist) appendCandidates(candidates, source []Token) []Token {
	const wordSize = 64
	var bitset [vocabularySize / wordSize]uint64
	addToken := func(token Token) { bitset[token/wordSize] |= 1 << (token % wordSize) }
	addSource := func(token Token) {
		addToken(token)
		for _, target := range s.targets[s.offsets[token]:s.offsets[token+1]] {
			addToken(target)
		}
	}
	for token := range Token(s.frequentCount) {
		addToken(token)
	}
	for _, token := range source {
		addSource(token)
	}
	addSource(endToken)
	bitset[0] &^= 1 << unknownToken

	for i, word := range &bitset {
		for ; word != 0; word &= word - 1 {
			candidates = append(candidates, Token(i*wordSize+bits.TrailingZeros64(word)))
		}
	}
	return candidates
}
