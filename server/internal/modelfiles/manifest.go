// Package modelfiles names the files of the translation models and downloads those that are missing.
package modelfiles

import (
	"path/filepath"

	"hamzaban.app/server/internal/marian"
)

// DefaultBaseURL is where Mozilla publishes the Firefox Translations models (MPL-2.0).
const DefaultBaseURL = "https://firefox-settings-attachments.cdn.mozilla.net/main-workspace/translations-models-v2/"

// modelFile describes one file. size and sha256 are those of the decompressed content.
type modelFile struct {
	path       string
	attachment string
	size       int64
	sha256     string
}

// GetPaths returns the files under directory of the model for a language pair, "enfa" or "faen".
func GetPaths(directory, pair string) marian.Paths {
	return marian.Paths{
		Weights:    filepath.Join(directory, pair, "model."+pair+".intgemm.alphas.bin"),
		Shortlist:  filepath.Join(directory, pair, "lex.50.50."+pair+".s2t.bin"),
		Vocabulary: filepath.Join(directory, pair, "vocab."+pair+".spm"),
	}
}

func listFiles(directory string) []modelFile {
	enfa, faen := GetPaths(directory, "enfa"), GetPaths(directory, "faen")
	return []modelFile{
		{
			path: enfa.Weights, attachment: "bbe5d3b3-dfce-4b51-beb0-af4f8cac6fc9.zst", size: 17141051,
			sha256: "456ad3952bcc59d208c76baba4dcef340ee4239416bd760d6fec27f9a16228f8",
		},
		{
			path: enfa.Shortlist, attachment: "cfddd606-3826-4e61-bdea-261e3311b691.zst", size: 3631332,
			sha256: "8542e7fb2bfa3a11b89f8392b8adb0dbbf863cd34569488b7c4535a91c3ae6b4",
		},
		{
			path: enfa.Vocabulary, attachment: "fb0077d0-c6ea-426d-8345-3299252fe687.zst", size: 843133,
			sha256: "6435d3d9d766159fe192ab90892540b438ad7adb7ab4ea4049f68d0b4cdea3bd",
		},
		{
			path: faen.Weights, attachment: "a1a29db2-5a65-41e2-9435-5940f53baf95.zst", size: 17141051,
			sha256: "aa326306c177e11129de5bfeba518abc499c0b6005492766748a9c9ea6f4c712",
		},
		{
			path: faen.Shortlist, attachment: "33d3faa4-20f8-4733-975b-1db925cd737d.zst", size: 3896420,
			sha256: "4828cb060bd4375f8aabb85fed39c18aca52b738838394546f2ddbf707a6f28e",
		},
		{
			path: faen.Vocabulary, attachment: "9bb40a66-b98e-438f-b485-e96501cb485c.zst", size: 843153,
			sha256: "bf36943053883d6c0fc98c2985f676a0a37042e796bad0e3df0a813d9d5393f4",
		},
	}
}
