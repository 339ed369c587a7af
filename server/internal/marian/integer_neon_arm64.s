// The int8 kernels for NEON. Each computes what its twin in kernels_plain.go does.

#include "go_asm.h"
#include "textflag.h"
#include "neon_arm64.h"

// QUANTIZE converts the floats of a register to integers in [-127, 127].
#define QUANTIZE(x) \
	FMUL4(31, x, x); \
	FMIN4(30, x, x); \
	FMAX4(29, x, x); \
	FCVTNS4(x, x)

// func quantizeNEON(output []quantizedVector, input []vector, multiplier float32)
TEXT ·quantizeNEON(SB), NOSPLIT, $0-52
	MOVD  output_base+0(FP), R0
	MOVD  input_base+24(FP), R1
	MOVD  input_len+32(FP), R2
	LSL   $4, R2 // Sixteen iterations of 16 values a row.
	FMOVS multiplier+48(FP), F31
	VDUP  V31.S[0], V31.S4
	LOAD_CONSTANT(floatConstants_quantizedLimit, V30)
	FNEG4(30, 29)

loop:
	VLD1.P 64(R1), [V0.S4, V1.S4, V2.S4, V3.S4]
	QUANTIZE(0)
	QUANTIZE(1)
	QUANTIZE(2)
	QUANTIZE(3)
	VUZP1  V1.H8, V0.H8, V0.H8
	VUZP1  V3.H8, V2.H8, V2.H8
	VUZP1  V2.B16, V0.B16, V0.B16
	VST1.P [V0.B16], 16(R0)
	SUBS   $1, R2
	BNE    loop
	RET

// CLEAR_SUMS clears V0 to V15, which hold the sums of 64 columns.
#define CLEAR_SUMS \
	CLEAR(V0, V1, V2, V3);   \
	CLEAR(V4, V5, V6, V7);   \
	CLEAR(V8, V9, V10, V11); \
	CLEAR(V12, V13, V14, V15)

// DOT_COLUMNS multiplies the 16 columns in V20 to V23 with the four inputs in V16, into four sums from sum on.
#define DOT_COLUMNS(sum) \
	SDOT4(16, 20, sum);   \
	SDOT4(16, 21, sum+1); \
	SDOT4(16, 22, sum+2); \
	SDOT4(16, 23, sum+3)

#define DEQUANTIZE(sum, result) \
	SCVTF4(sum, sum);    \
	FMUL4(31, sum, sum); \
	FADD4(sum, result, result)

#define STORE_COLUMNS(sum) \
	VLD1.P 64(R7), [V20.S4, V21.S4, V22.S4, V23.S4]; \
	DEQUANTIZE(sum, 20);                             \
	DEQUANTIZE(sum+1, 21);                           \
	DEQUANTIZE(sum+2, 22);                           \
	DEQUANTIZE(sum+3, 23);                           \
	VST1.P [V20.S4, V21.S4, V22.S4, V23.S4], 64(R0)

// STORE_SUMS stores the 64 sums × V31 + the addends at R7 to R0, and advances both pointers.
#define STORE_SUMS \
	STORE_COLUMNS(0); \
	STORE_COLUMNS(4); \
	STORE_COLUMNS(8); \
	STORE_COLUMNS(12)

#define DOT_PACKED(sum) \
	VLD1.P 64(R5), [V20.B16, V21.B16, V22.B16, V23.B16]; \
	DOT_COLUMNS(sum)

// SDOT takes signed inputs, so this kernel needs neither the input shift nor its corrections.
//
// func multiplyNEON(output []vector, input []quantizedVector, matrix *packedMatrix)
TEXT ·multiplyNEON(SB), NOSPLIT, $0-56
	MOVD  matrix+48(FP), R3 // The current panel.
	ADD   $packedMatrix_bias, R3, R8
	ADD   $packedMatrix_scale, R3, R4
	VLD1R (R4), [V31.S4]
	MOVD  $0, R4            // The panel's byte offset in an output row.

panel:
	MOVD output_base+0(FP), R0
	ADD  R4, R0
	MOVD input_base+24(FP), R1
	MOVD input_len+32(FP), R2

row:
	CLEAR_SUMS
	MOVD R3, R5
	MOVD $const_groupCount, R6

group:
	VLD1R.P 4(R1), [V16.S4]
	DOT_PACKED(0)
	DOT_PACKED(4)
	DOT_PACKED(8)
	DOT_PACKED(12)
	SUBS    $1, R6
	BNE     group

	ADD  R4, R8, R7
	STORE_SUMS
	ADD  $(1024-256), R0
	SUBS $1, R2
	BNE  row

	MOVD R5, R3
	ADD  $256, R4
	CMP  $1024, R4
	BNE  panel
	RET

// DOT_ROWS interleaves 16 columns of the rows at R10 to R13 into groups, and multiplies them with the four inputs.
#define DOT_ROWS(sum) \
	VLD1.P 16(R10), [V20.B16];        \
	VLD1.P 16(R11), [V21.B16];        \
	VLD1.P 16(R12), [V22.B16];        \
	VLD1.P 16(R13), [V23.B16];        \
	VZIP1  V21.B16, V20.B16, V24.B16; \
	VZIP2  V21.B16, V20.B16, V25.B16; \
	VZIP1  V23.B16, V22.B16, V26.B16; \
	VZIP2  V23.B16, V22.B16, V27.B16; \
	VZIP1  V26.H8, V24.H8, V20.H8;    \
	VZIP2  V26.H8, V24.H8, V21.H8;    \
	VZIP1  V27.H8, V25.H8, V22.H8;    \
	VZIP2  V27.H8, V25.H8, V23.H8;    \
	DOT_COLUMNS(sum)

#define LOAD_ROW(result) \
	MOVBU.P 1(R6), result; \
	ADD     result<<8, R2, result

// Lists the positive inputs' values and indexes in the frame, each list padded with a group of zeros,
// then sums their rows 64 columns at a time.
//
// func accumulateSparseNEON(output *vector, input *quantizedVector, matrix *sparseMatrix, scale float32)
TEXT ·accumulateSparseNEON(SB), 0, $528-28
	MOVD  output+0(FP), R0
	MOVD  input+8(FP), R1
	MOVD  matrix+16(FP), R2
	FMOVS scale+24(FP), F31
	VDUP  V31.S[0], V31.S4
	MOVD  $values-528(SP), R8
	MOVD  $indexes-264(SP), R9
	MOVD  $0, R3 // The number of listed inputs.
	MOVD  $0, R4

list:
	MOVB (R1)(R4), R5
	MOVB R5, (R8)(R3)
	MOVB R4, (R9)(R3)
	CMP  $0, R5
	CINC GT, R3, R3
	ADD  $1, R4
	CMP  $256, R4
	BNE  list

	MOVW ZR, (R8)(R3)
	MOVW ZR, (R9)(R3)
	ADD  R8, R3       // The end of the values.
	MOVD $const_panelCount, R4

columns:
	CLEAR_SUMS
	MOVD R8, R5
	MOVD R9, R6

group:
	VLD1R.P 4(R5), [V16.S4]
	LOAD_ROW(R10)
	LOAD_ROW(R11)
	LOAD_ROW(R12)
	LOAD_ROW(R13)
	DOT_ROWS(0)
	DOT_ROWS(4)
	DOT_ROWS(8)
	DOT_ROWS(12)
	CMP     R3, R5
	BLO     group

	MOVD R0, R7
	STORE_SUMS
	ADD  $64, R2
	SUBS $1, R4
	BNE  columns
	RET

// DOT_INPUTS multiplies 64 weights at R5 with the inputs in four registers from input on, into V16 to V19.
#define DOT_INPUTS(input) \
	VLD1.P 64(R5), [V20.B16, V21.B16, V22.B16, V23.B16]; \
	SDOT4(input, 20, 16);                                \
	SDOT4(input+1, 21, 17);                              \
	SDOT4(input+2, 22, 18);                              \
	SDOT4(input+3, 23, 19)

// func multiplyRowsNEON(products []int32, input *quantizedVector, table *embeddingTable, tokens []Token)
TEXT ·multiplyRowsNEON(SB), NOSPLIT, $0-64
	MOVD   products_base+0(FP), R0
	MOVD   input+24(FP), R1
	MOVD   table+32(FP), R2
	MOVD   tokens_base+40(FP), R3
	MOVD   tokens_len+48(FP), R4
	VLD1.P 64(R1), [V0.B16, V1.B16, V2.B16, V3.B16]
	VLD1.P 64(R1), [V4.B16, V5.B16, V6.B16, V7.B16]
	VLD1.P 64(R1), [V8.B16, V9.B16, V10.B16, V11.B16]
	VLD1.P 64(R1), [V12.B16, V13.B16, V14.B16, V15.B16]

token:
	MOVHU.P 2(R3), R5
	ADD     R5<<8, R2, R5
	CLEAR(V16, V17, V18, V19)
	DOT_INPUTS(0)
	DOT_INPUTS(4)
	DOT_INPUTS(8)
	DOT_INPUTS(12)
	VADD    V17.S4, V16.S4, V16.S4
	VADD    V19.S4, V18.S4, V18.S4
	VADD    V18.S4, V16.S4, V16.S4
	VADDV   V16.S4, V16
	FMOVS.P F16, 4(R0)
	SUBS    $1, R4
	BNE     token
	RET
