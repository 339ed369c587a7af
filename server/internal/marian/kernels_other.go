//go:build !amd64 && !arm64

package marian

func listAcceleratedKernels() []*kernelSet {
	return nil
}
