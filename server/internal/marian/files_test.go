package marian

import (
	"bytes"
	"encoding/binary"
	"math"
	"slices"
	"testing"
)

func encodeValues(tb testing.TB, values ...any) []byte {
	tb.Helper()
	var data bytes.Buffer
	for _, value := range values {
		if err := binary.Write(&data, binary.LittleEndian, value); err != nil {
			tb.Fatal(err)
		}
	}
	return data.Bytes()
}

// encodeTensorFile returns a weights file with one 2 × 2 int8 tensor named "W".
func encodeTensorFile(tb testing.TB, weights [4]int8, multiplier float32) []byte {
	tb.Helper()
	header := tensorHeader{NameLength: 2, ElementType: int8TensorType, Rank: 2, DataLength: 8}
	const tensorCount, paddingLength = uint64(1), uint64(3)
	return encodeValues(tb, uint64(tensorFileVersion), tensorCount, header, []byte("W\x00"), []int32{2, 2},
		paddingLength, make([]byte, paddingLength), weights, multiplier)
}

func readTestTensor(data []byte, name string, rowCount int) ([]int8, float32, error) {
	file, err := openTensorFile(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return nil, 0, err
	}
	weights, multiplier := file.readQuantized(name, rowCount, 2)
	return weights, multiplier, file.err
}

func TestTensorFileReturnsWeightsAndMultiplier(t *testing.T) {
	expected := [4]int8{1, -2, 127, -127}

	actual, multiplier, err := readTestTensor(encodeTensorFile(t, expected, 0.5), "W", 2)

	if err != nil || !slices.Equal(actual, expected[:]) || multiplier != 0.5 {
		t.Errorf("expected %v and 0.5, actual %v, %v and %v", expected, actual, multiplier, err)
	}
}

func TestTensorFileRefuses(t *testing.T) {
	valid := encodeTensorFile(t, [4]int8{}, 1)
	for name, test := range map[string]struct {
		data       []byte
		tensorName string
		rowCount   int
	}{
		"an empty file":    {nil, "W", 2},
		"a truncated file": {valid[:len(valid)-1], "W", 2},
		"another version":  {append([]byte{2}, valid[1:]...), "W", 2},
		"a missing tensor": {valid, "V", 2},
		"another shape":    {valid, "W", 1},
		"a weight of -128": {encodeTensorFile(t, [4]int8{-128}, 1), "W", 2},
		"a NaN multiplier": {encodeTensorFile(t, [4]int8{}, float32(math.NaN())), "W", 2},
	} {
		t.Run(name, func(t *testing.T) {
			if _, _, err := readTestTensor(test.data, test.tensorName, test.rowCount); err == nil {
				t.Error("expected an error")
			}
		})
	}
}

// FuzzTensorFile checks that whatever is read without an error is safe for the kernels.
func FuzzTensorFile(f *testing.F) {
	f.Add(encodeTensorFile(f, [4]int8{1, 2, 3, 4}, 1))
	f.Fuzz(func(t *testing.T, data []byte) {
		weights, multiplier, err := readTestTensor(data, "W", 2)
		if err == nil && (len(weights) != 4 || slices.Min(weights) < -127 || multiplier <= 0) {
			t.Errorf("accepted weights %v with multiplier %v", weights, multiplier)
		}
	})
}

const testTokenCount = 8

// encodeShortlist returns a shortlist with three frequent tokens, in which token 5 lists targets.
func encodeShortlist(tb testing.TB, lastOffset uint64, targets ...uint32) []byte {
	tb.Helper()
	header := shortlistHeader{
		Magic: shortlistMagic, FrequentCount: 3, OffsetCount: testTokenCount + 1, TargetCount: uint64(len(targets)),
	}
	return encodeValues(tb, header, [testTokenCount + 1]uint64{6: lastOffset, lastOffset, lastOffset}, targets)
}

func TestCandidatesAreTheFrequentSourceAndListedTokensWithoutUnknown(t *testing.T) {
	list, err := parseShortlist(encodeShortlist(t, 3, 7, 1, 4), testTokenCount)
	if err != nil {
		t.Fatal(err)
	}

	actual := list.appendCandidates(nil, []Token{5, 5})

	if expected := []Token{0, 2, 4, 5, 7}; !slices.Equal(actual, expected) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestParseShortlistRefuses(t *testing.T) {
	valid := encodeShortlist(t, 1, 7)
	for name, data := range map[string][]byte{
		"an empty file":                  nil,
		"a truncated file":               valid[:len(valid)-1],
		"another magic number":           append([]byte{0}, valid[1:]...),
		"an offset past the targets":     encodeShortlist(t, 2, 7),
		"a token outside the vocabulary": encodeShortlist(t, 1, testTokenCount),
	} {
		t.Run(name, func(t *testing.T) {
			if _, err := parseShortlist(data, testTokenCount); err == nil {
				t.Error("expected an error")
			}
		})
	}
}

// FuzzParseShortlist checks that any shortlist that parses yields candidates inside the vocabulary.
func FuzzParseShortlist(f *testing.F) {
	f.Add(encodeShortlist(f, 2, 7, 4))
	f.Fuzz(func(t *testing.T, data []byte) {
		list, err := parseShortlist(data, testTokenCount)
		if err != nil {
			return
		}
		if actual := list.appendCandidates(nil, []Token{2, 5, 7}); slices.Max(actual) >= testTokenCount {
			t.Errorf("expected tokens below %d, actual %v", testTokenCount, actual)
		}
	})
}
