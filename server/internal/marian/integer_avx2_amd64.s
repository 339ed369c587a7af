// The int8 kernels for AVX2. Each computes what its twin in kernels_plain.go does.

#include "go_asm.h"
#include "textflag.h"

// SET_ONES fills Y15 with 16-bit ones, with which VPMADDWD adds adjacent 16-bit sums into 32 bits.
#define SET_ONES \
	VPCMPEQW Y15, Y15, Y15; \
	VPSRLW   $15, Y15, Y15

// DOT adds to each 32-bit lane of sum the dot product of four unsigned and four signed bytes. It overwrites Y14.
#define DOT(signed, unsigned, sum) \
	VPMADDUBSW signed, unsigned, Y14; \
	VPMADDWD   Y15, Y14, Y14;         \
	VPADDD     Y14, sum, sum

// DEQUANTIZE stores sum × Y13 + offset(addends) at offset(DI).
#define DEQUANTIZE(sum, addends, offset) \
	VCVTDQ2PS sum, sum;                  \
	VMULPS    Y13, sum, sum;             \
	VADDPS    offset(addends), sum, sum; \
	VMOVUPS   sum, offset(DI)

// QUANTIZE converts eight floats to integers in [-127, 127].
#define QUANTIZE(offset, result) \
	VMULPS    offset(SI), Y15, result; \
	VMINPS    Y14, result, result;     \
	VMAXPS    Y13, result, result;     \
	VCVTPS2DQ result, result

// func quantizeAVX2(output []quantizedVector, input []vector, multiplier float32)
TEXT ·quantizeAVX2(SB), NOSPLIT, $0-52
	MOVQ         output_base+0(FP), DI
	MOVQ         input_base+24(FP), SI
	MOVQ         input_len+32(FP), CX
	SHLQ         $3, CX                  // Eight iterations of 32 values a row.
	VBROADCASTSS multiplier+48(FP), Y15
	VBROADCASTSS ·constants+floatConstants_quantizedLimit(SB), Y14
	VXORPS       Y13, Y13, Y13
	VSUBPS       Y14, Y13, Y13
	MOVQ         $0x0703060205010400, AX // Packing works on 128-bit halves; this permutation restores the order.
	VMOVQ        AX, X12
	VPMOVZXBD    X12, Y12

loop:
	QUANTIZE(0, Y0)
	QUANTIZE(32, Y1)
	QUANTIZE(64, Y2)
	QUANTIZE(96, Y3)
	VPACKSSDW Y1, Y0, Y0
	VPACKSSDW Y3, Y2, Y2
	VPACKSSWB Y2, Y0, Y0
	VPERMD    Y0, Y12, Y0
	VMOVDQU   Y0, (DI)
	ADDQ      $128, SI
	ADDQ      $32, DI
	DECQ      CX
	JNZ       loop
	VZEROUPPER
	RET

// Y0 to Y7 hold the 64 sums of one row and one panel. Inputs are shifted to unsigned by flipping their sign bits.
//
// func multiplyAVX2(output []vector, input []quantizedVector, matrix *packedMatrix)
TEXT ·multiplyAVX2(SB), NOSPLIT, $0-56
	MOVQ         matrix+48(FP), R9 // The current panel.
	LEAQ         packedMatrix_bias(R9), R8
	LEAQ         packedMatrix_shiftCorrections(R9), R10
	VBROADCASTSS packedMatrix_scale(R9), Y13
	SET_ONES
	MOVL         $0x80808080, AX
	VMOVD        AX, X12
	VPBROADCASTD X12, Y12
	XORQ         R11, R11          // The panel's byte offset in an output row.

panel:
	MOVQ output_base+0(FP), DI
	ADDQ R11, DI
	MOVQ input_base+24(FP), SI
	MOVQ input_len+32(FP), DX

row:
	VMOVDQU 0(R10), Y0
	VMOVDQU 32(R10), Y1
	VMOVDQU 64(R10), Y2
	VMOVDQU 96(R10), Y3
	VMOVDQU 128(R10), Y4
	VMOVDQU 160(R10), Y5
	VMOVDQU 192(R10), Y6
	VMOVDQU 224(R10), Y7
	MOVQ    R9, BX
	MOVQ    $const_groupCount, CX

group:
	VPBROADCASTD (SI), Y8
	VPXOR        Y12, Y8, Y8
	PREFETCHT0   4096(BX) // A single row streams its weights from the L3 cache or from memory.
	PREFETCHT0   4160(BX)
	PREFETCHT0   4224(BX)
	PREFETCHT0   4288(BX)
	DOT(0(BX), Y8, Y0)
	DOT(32(BX), Y8, Y1)
	DOT(64(BX), Y8, Y2)
	DOT(96(BX), Y8, Y3)
	DOT(128(BX), Y8, Y4)
	DOT(160(BX), Y8, Y5)
	DOT(192(BX), Y8, Y6)
	DOT(224(BX), Y8, Y7)
	ADDQ         $4, SI
	ADDQ         $256, BX
	DECQ         CX
	JNZ          group

	DEQUANTIZE(Y0, R8, 0)
	DEQUANTIZE(Y1, R8, 32)
	DEQUANTIZE(Y2, R8, 64)
	DEQUANTIZE(Y3, R8, 96)
	DEQUANTIZE(Y4, R8, 128)
	DEQUANTIZE(Y5, R8, 160)
	DEQUANTIZE(Y6, R8, 192)
	DEQUANTIZE(Y7, R8, 224)
	ADDQ $1024, DI
	DECQ DX
	JNZ  row

	MOVQ BX, R9
	ADDQ $256, R8
	ADDQ $256, R10
	ADDQ $256, R11
	CMPQ R11, $1024
	JNE  panel
	VZEROUPPER
	RET

// The frame of accumulateSparseAVX2 lists the positive inputs: their values, then their rows' 16-bit byte offsets.
// Each list has room for a group of padding.
#define VALUES 0
#define OFFSETS 264

// LOAD_ROW sets result to the offset of the row of listed input CX + element, and prefetches its next 64 columns.
#define LOAD_ROW(element, result) \
	MOVWQZX    (OFFSETS+2*element)(SP)(CX*2), result; \
	PREFETCHT0 64(BX)(result*1)

// DOT_ROWS interleaves 32 columns of four rows into groups, and multiplies them with the four inputs in Y12.
// Unpacking works on 128-bit halves, so sumN holds columns 4N to 4N+3 and 4N+16 to 4N+19.
#define DOT_ROWS(offset, sum0, sum1, sum2, sum3) \
	VMOVDQU    offset(BX)(R10*1), Y8;  \
	VMOVDQU    offset(BX)(R11*1), Y14; \
	VPUNPCKHBW Y14, Y8, Y9;            \
	VPUNPCKLBW Y14, Y8, Y8;            \
	VMOVDQU    offset(BX)(R12*1), Y10; \
	VMOVDQU    offset(BX)(R13*1), Y14; \
	VPUNPCKHBW Y14, Y10, Y11;          \
	VPUNPCKLBW Y14, Y10, Y10;          \
	VPUNPCKLWD Y10, Y8, Y14;           \
	DOT(Y14, Y12, sum0);               \
	VPUNPCKHWD Y10, Y8, Y14;           \
	DOT(Y14, Y12, sum1);               \
	VPUNPCKLWD Y11, Y9, Y14;           \
	DOT(Y14, Y12, sum2);               \
	VPUNPCKHWD Y11, Y9, Y14;           \
	DOT(Y14, Y12, sum3)

// ACCUMULATE restores the column order of two sums of DOT_ROWS, scales them and adds them to the output.
#define ACCUMULATE(first, second, lowOffset, highOffset) \
	VPERM2I128 $0x20, second, first, Y8; \
	VPERM2I128 $0x31, second, first, Y9; \
	DEQUANTIZE(Y8, DI, lowOffset);       \
	DEQUANTIZE(Y9, DI, highOffset)

// Lists the positive inputs from bit masks of 64, then sums their rows in Y0 to Y7, 64 columns at a time.
// The inputs are at most 127, so no 16-bit sum saturates.
//
// func accumulateSparseAVX2(output *vector, input *quantizedVector, matrix *sparseMatrix, scale float32)
TEXT ·accumulateSparseAVX2(SB), 0, $784-28
	MOVQ  output+0(FP), DI
	MOVQ  input+8(FP), SI
	MOVQ  matrix+16(FP), BX
	VPXOR Y2, Y2, Y2
	XORQ  DX, DX // The number of listed inputs.
	XORQ  R8, R8 // The index of the mask's first input.

mask:
	VMOVDQU   (SI)(R8*1), Y0
	VMOVDQU   32(SI)(R8*1), Y1
	VPCMPGTB  Y2, Y0, Y0
	VPCMPGTB  Y2, Y1, Y1
	VPMOVMSKB Y0, AX
	VPMOVMSKB Y1, CX
	SHLQ      $32, CX
	ORQ       CX, AX
	JZ        nextMask

bit:
	TZCNTQ     AX, CX
	ADDQ       R8, CX
	MOVBLZX    (SI)(CX*1), R9
	MOVB       R9, VALUES(SP)(DX*1)
	SHLQ       $8, CX
	MOVW       CX, OFFSETS(SP)(DX*2)
	PREFETCHT0 (BX)(CX*1)
	INCQ       DX
	BLSRQ      AX, AX
	JNZ        bit

nextMask:
	ADDQ $64, R8
	CMPQ R8, $256
	JNE  mask

	MOVL         $0, VALUES(SP)(DX*1)
	MOVQ         $0, OFFSETS(SP)(DX*2)
	VBROADCASTSS scale+24(FP), Y13
	SET_ONES
	LEAQ         256(BX), R9

columns:
	VPXOR Y0, Y0, Y0
	VPXOR Y1, Y1, Y1
	VPXOR Y2, Y2, Y2
	VPXOR Y3, Y3, Y3
	VPXOR Y4, Y4, Y4
	VPXOR Y5, Y5, Y5
	VPXOR Y6, Y6, Y6
	VPXOR Y7, Y7, Y7
	XORQ  CX, CX

group:
	VPBROADCASTD VALUES(SP)(CX*1), Y12
	LOAD_ROW(0, R10)
	LOAD_ROW(1, R11)
	LOAD_ROW(2, R12)
	LOAD_ROW(3, R13)
	DOT_ROWS(0, Y0, Y1, Y2, Y3)
	DOT_ROWS(32, Y4, Y5, Y6, Y7)
	ADDQ         $4, CX
	CMPQ         CX, DX
	JLT          group

	ACCUMULATE(Y0, Y1, 0, 64)
	ACCUMULATE(Y2, Y3, 32, 96)
	ACCUMULATE(Y4, Y5, 128, 192)
	ACCUMULATE(Y6, Y7, 160, 224)
	ADDQ $256, DI
	ADDQ $64, BX
	CMPQ BX, R9
	JNE  columns
	VZEROUPPER
	RET

// DOT_SIGNED moves the input's signs to the weights and multiplies by its magnitudes, which cannot saturate.
#define DOT_SIGNED(offset, magnitudes) \
	VMOVDQU offset(BX)(AX*1), Y14; \
	VPSIGNB offset(SI), Y14, Y14;  \
	DOT(Y14, magnitudes, Y8)

// func multiplyRowsAVX2(products []int32, input *quantizedVector, table *embeddingTable, tokens []Token)
TEXT ·multiplyRowsAVX2(SB), NOSPLIT, $0-64
	MOVQ   products_base+0(FP), DI
	MOVQ   input+24(FP), SI
	MOVQ   table+32(FP), BX
	MOVQ   tokens_base+40(FP), R8
	MOVQ   tokens_len+48(FP), DX
	SET_ONES
	VPABSB 0(SI), Y0
	VPABSB 32(SI), Y1
	VPABSB 64(SI), Y2
	VPABSB 96(SI), Y3
	VPABSB 128(SI), Y4
	VPABSB 160(SI), Y5
	VPABSB 192(SI), Y6
	VPABSB 224(SI), Y7
	XORQ   CX, CX

token:
	LEAQ       12(CX), AX // The rows are scattered, so prefetch that of a later token.
	CMPQ       AX, DX
	CMOVQGE    CX, AX
	MOVWQZX    (R8)(AX*2), AX
	SHLQ       $8, AX
	PREFETCHT0 0(BX)(AX*1)
	PREFETCHT0 64(BX)(AX*1)
	PREFETCHT0 128(BX)(AX*1)
	PREFETCHT0 192(BX)(AX*1)

	MOVWQZX      (R8)(CX*2), AX
	SHLQ         $8, AX
	VPXOR        Y8, Y8, Y8
	DOT_SIGNED(0, Y0)
	DOT_SIGNED(32, Y1)
	DOT_SIGNED(64, Y2)
	DOT_SIGNED(96, Y3)
	DOT_SIGNED(128, Y4)
	DOT_SIGNED(160, Y5)
	DOT_SIGNED(192, Y6)
	DOT_SIGNED(224, Y7)
	VEXTRACTI128 $1, Y8, X9
	VPADDD       X9, X8, X8
	VPSHUFD      $0x4E, X8, X9
	VPADDD       X9, X8, X8
	VPSHUFD      $0xB1, X8, X9
	VPADDD       X9, X8, X8
	VMOVD        X8, (DI)(CX*4)
	INCQ         CX
	CMPQ         CX, DX
	JLT          token
	VZEROUPPER
	RET
