package marian

import (
	"fmt"
	"os"
)

// loadNetwork reads a weights file and packs its matrices for the kernels.
func loadNetwork(path string) (*network, error) {
	source, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer source.Close()
	info, err := source.Stat()
	if err != nil {
		return nil, err
	}
	file, err := openTensorFile(source, info.Size())
	if err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	network := readNetwork(file)
	if file.err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, file.err)
	}
	return network, nil
}

func readNetwork(file *tensorFile) *network {
	result := &network{embedding: readEmbedding(file)}
	for i := range result.encoder {
		prefix := fmt.Sprintf("encoder_l%d_", i+1)
		result.encoder[i] = encoderLayer{
			selfAttention: readAttention(file, prefix+"self_"),
			feedForward:   readFeedForward(file, prefix+"ffn_"),
		}
	}
	for i := range result.decoder {
		prefix := fmt.Sprintf("decoder_l%d_", i+1)
		result.decoder[i] = decoderLayer{
			recurrentUnit:  readRecurrentUnit(file, prefix+"rnn_"),
			crossAttention: readAttention(file, prefix+"context_"),
			feedForward:    readFeedForward(file, prefix+"ffn_"),
		}
	}
	return result
}

func readEmbedding(file *tensorFile) embedding {
	const sqrtModelDimension = 16
	values, multiplier := file.readQuantized("Wemb", vocabularySize, modelDimension)
	outputMultiplier := file.readInputMultiplier("none")
	return embedding{
		table:            (*embeddingTable)(values),
		scale:            sqrtModelDimension / multiplier,
		positions:        computePositionalEncodings(getTargetLimit(maxSourceLength)),
		outputMultiplier: outputMultiplier,
		outputScale:      1 / (outputMultiplier * multiplier),
		outputBias:       (*[vocabularySize]float32)(file.readFloats("decoder_ff_logit_out_b", vocabularySize)),
	}
}

func readAttention(file *tensorFile, prefix string) attention {
	read := func(suffix string) storedMatrix {
		return readMatrix(file, prefix+"W"+suffix, modelDimension, file.readFloats(prefix+"b"+suffix, modelDimension))
	}
	return attention{
		query:  packLinear(read("q"), keepOrder, getHeadMajorIndex),
		key:    packLinear(read("k"), keepOrder, getHeadMajorIndex),
		value:  packLinear(read("v"), keepOrder, getHeadMajorIndex),
		output: packLinear(read("o"), getHeadMajorIndex, keepOrder),
		norm:   readLayerNorm(file, prefix+"Wo_"),
	}
}

// getHeadMajorIndex maps an index of a query, key or value to the file's order, where each head is contiguous.
// In memory the heads are interleaved, so that each SIMD lane computes one head and no horizontal sum is needed.
func getHeadMajorIndex(index int) int {
	return index%headCount*headDimension + index/headCount
}

func keepOrder(index int) int {
	return index
}

func readFeedForward(file *tensorFile, prefix string) feedForward {
	expansion := readMatrix(file, prefix+"W1", modelDimension, file.readFloats(prefix+"b1", feedForwardDimension))
	contraction := readMatrix(file, prefix+"W2", feedForwardDimension, file.readFloats(prefix+"b2", modelDimension))
	result := feedForward{outputBias: (*vector)(contraction.bias), norm: readLayerNorm(file, prefix+"ffn_")}
	for block := range result.expansion {
		getHiddenIndex := func(index int) int { return block*modelDimension + index }
		result.expansion[block] = packLinear(expansion, keepOrder, getHiddenIndex)
		result.contraction[block] = packRectifiedLinear(contraction, getHiddenIndex)
	}
	return result
}

func readRecurrentUnit(file *tensorFile, prefix string) recurrentUnit {
	candidate := readMatrix(file, prefix+"W", modelDimension, make([]float32, modelDimension))
	forget := readMatrix(file, prefix+"Wf", modelDimension, file.readFloats(prefix+"bf", modelDimension))
	return recurrentUnit{
		candidate: packLinear(candidate, keepOrder, keepOrder),
		forget:    packLinear(forget, keepOrder, keepOrder),
		norm:      readLayerNorm(file, prefix+"ffn_"),
	}
}

func readLayerNorm(file *tensorFile, prefix string) *layerNorm {
	return &layerNorm{
		scale: vector(file.readFloats(prefix+"ln_scale", modelDimension)),
		bias:  vector(file.readFloats(prefix+"ln_bias", modelDimension)),
	}
}

// readMatrix reads a matrix with one output for each element of bias.
func readMatrix(file *tensorFile, name string, inputCount int, bias []float32) storedMatrix {
	weights, weightMultiplier := file.readQuantized(name, inputCount, len(bias))
	inputMultiplier := file.readInputMultiplier(name)
	return storedMatrix{
		weights:         weights,
		inputCount:      inputCount,
		bias:            bias,
		inputMultiplier: inputMultiplier,
		scale:           1 / (inputMultiplier * weightMultiplier),
	}
}
