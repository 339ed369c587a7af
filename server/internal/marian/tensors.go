package marian

import (
	"bufio"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strings"
)

const (
	tensorFileVersion = 1
	float32TensorType = 0x0404
	int8TensorType    = 0x4101

	// These limits keep a corrupt header from causing a large allocation.
	maxTensorCount      = 1024
	maxTensorNameLength = 256
	maxTensorRank       = 4
)

var (
	errTensorMissing   = errors.New("not in the file")
	errValueOutOfRange = errors.New("contains -128, which the kernels cannot negate")
)

// tensorHeader is the on-disk description of one tensor.
type tensorHeader struct {
	NameLength  uint64
	ElementType uint64
	Rank        uint64
	DataLength  uint64
}

type tensor struct {
	elementType uint64
	shape       []int32
	data        *io.SectionReader
}

// tensorFile reads Marian's binary weights format one tensor at a time, so the file is never in memory as a whole.
// Like bufio.Scanner, it records the first error in err; a failed read returns zeros of the requested size.
type tensorFile struct {
	tensors map[string]tensor
	err     error
}

// openTensorFile reads the index: version, count, headers, names, shapes and padding. The data blocks follow it.
func openTensorFile(source io.ReaderAt, size int64) (*tensorFile, error) {
	index := indexReader{reader: bufio.NewReader(io.NewSectionReader(source, 0, size))}
	var preamble struct{ Version, TensorCount uint64 }
	index.read(&preamble)
	if index.err == nil && (preamble.Version != tensorFileVersion || preamble.TensorCount > maxTensorCount) {
		return nil, fmt.Errorf("unsupported header: version %d, %d tensors", preamble.Version, preamble.TensorCount)
	}
	headers := make([]tensorHeader, preamble.TensorCount)
	index.read(headers)

	names := make([]string, len(headers))
	for i, header := range headers {
		if header.NameLength > maxTensorNameLength || header.Rank > maxTensorRank {
			return nil, fmt.Errorf("tensor %d has name length %d and rank %d", i, header.NameLength, header.Rank)
		}
		name := make([]byte, header.NameLength)
		index.read(name)
		names[i] = strings.TrimSuffix(string(name), "\x00")
	}
	shapes := make([][]int32, len(headers))
	for i, header := range headers {
		shapes[i] = make([]int32, header.Rank)
		index.read(shapes[i])
	}
	var paddingLength uint64
	index.read(&paddingLength)
	if index.err != nil {
		return nil, fmt.Errorf("read tensor index: %w", index.err)
	}
	if paddingLength > uint64(size-index.offset) {
		return nil, fmt.Errorf("padding length %d exceeds the file", paddingLength)
	}

	file := &tensorFile{tensors: make(map[string]tensor, len(headers))}
	offset := index.offset + int64(paddingLength)
	for i, header := range headers {
		if header.DataLength > uint64(size-offset) {
			return nil, fmt.Errorf("tensor %q ends past the end of the file", names[i])
		}
		length := int64(header.DataLength)
		file.tensors[names[i]] = tensor{header.ElementType, shapes[i], io.NewSectionReader(source, offset, length)}
		offset += length
	}
	return file, nil
}

// indexReader decodes consecutive little-endian values and records the first error.
type indexReader struct {
	reader io.Reader
	offset int64
	err    error
}

func (r *indexReader) read(target any) {
	if r.err == nil {
		r.err = binary.Read(r.reader, binary.LittleEndian, target)
		r.offset += int64(binary.Size(target))
	}
}

func (f *tensorFile) recordError(name string, err error) {
	if f.err == nil {
		f.err = fmt.Errorf("tensor %q: %w", name, err)
	}
}

// readAt decodes target from a tensor's data, after checking the tensor's element type and shape.
func (f *tensorFile) readAt(name string, elementType uint64, shape []int32, offset int, target any) {
	tensor, found := f.tensors[name]
	if !found {
		f.recordError(name, errTensorMissing)
		return
	}
	if tensor.elementType != elementType || !slices.Equal(tensor.shape, shape) {
		f.recordError(name, fmt.Errorf("type %#x and shape %v, expected %#x and %v",
			tensor.elementType, tensor.shape, elementType, shape))
		return
	}
	section := io.NewSectionReader(tensor.data, int64(offset), int64(binary.Size(target)))
	if err := binary.Read(section, binary.LittleEndian, target); err != nil {
		f.recordError(name, err)
	}
}

func (f *tensorFile) readFloats(name string, count int) []float32 {
	values := make([]float32, count)
	f.readAt(name, float32TensorType, []int32{1, int32(count)}, 0, values)
	return values
}

// readInputMultiplier returns the factor that quantizes the input of the named matrix.
func (f *tensorFile) readInputMultiplier(matrixName string) float32 {
	name := matrixName + "_QuantMultA"
	multiplier := f.readFloats(name, 1)[0]
	f.validateMultiplier(name, multiplier)
	return multiplier
}

// readQuantized returns the values of an int8 tensor in stored order, and the factor that quantized them.
func (f *tensorFile) readQuantized(name string, rowCount, columnCount int) (values []int8, multiplier float32) {
	shape := []int32{int32(rowCount), int32(columnCount)}
	values = make([]int8, rowCount*columnCount)
	f.readAt(name, int8TensorType, shape, 0, values)
	f.readAt(name, int8TensorType, shape, len(values), &multiplier)
	f.validateMultiplier(name, multiplier)
	if slices.Contains(values, math.MinInt8) {
		f.recordError(name, errValueOutOfRange)
	}
	return values, multiplier
}

func (f *tensorFile) validateMultiplier(name string, multiplier float32) {
	if isValid := multiplier > 0 && multiplier <= math.MaxFloat32; !isValid {
		f.recordError(name, fmt.Errorf("multiplier %v is not positive and finite", multiplier))
	}
}
