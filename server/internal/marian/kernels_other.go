//go:build !amd64

package marian

func listAcceleratedKernels() []*kernelSet {
	return nil
}
