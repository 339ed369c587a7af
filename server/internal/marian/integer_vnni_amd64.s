// The dense int8 kernel for AVX-512 VNNI. It computes what multiplyPlain does.

#include "go_asm.h"
#include "textflag.h"

// START_ROW copies an input row to the frame, shifted to unsigned, and starts its sums from the corrections.
#define START_ROW(row, sum0, sum1, sum2, sum3) \
	VPXORD    (256*row+0)(SI), Z30, sum0;   \
	VPXORD    (256*row+64)(SI), Z30, sum1;  \
	VPXORD    (256*row+128)(SI), Z30, sum2; \
	VPXORD    (256*row+192)(SI), Z30, sum3; \
	VMOVDQU32 sum0, (256*row+0)(SP);        \
	VMOVDQU32 sum1, (256*row+64)(SP);       \
	VMOVDQU32 sum2, (256*row+128)(SP);      \
	VMOVDQU32 sum3, (256*row+192)(SP);      \
	VMOVDQU32 0(R10), sum0;                 \
	VMOVDQU32 64(R10), sum1;                \
	VMOVDQU32 128(R10), sum2;               \
	VMOVDQU32 192(R10), sum3

// LOAD_GROUP loads the weights of 64 columns and four inputs from BX.
#define LOAD_GROUP \
	VMOVDQU32 0(BX), Z16;   \
	VMOVDQU32 64(BX), Z17;  \
	VMOVDQU32 128(BX), Z18; \
	VMOVDQU32 192(BX), Z19

// DOT_ROW multiplies a row's inputs of group CX with the loaded weights.
#define DOT_ROW(row, sum0, sum1, sum2, sum3) \
	VPBROADCASTD (256*row)(SP)(CX*4), Z20; \
	VPDPBUSD     Z16, Z20, sum0;           \
	VPDPBUSD     Z17, Z20, sum1;           \
	VPDPBUSD     Z18, Z20, sum2;           \
	VPDPBUSD     Z19, Z20, sum3

#define DEQUANTIZE(row, offset, sum) \
	VCVTDQ2PS sum, sum;             \
	VMULPS    Z31, sum, sum;        \
	VADDPS    offset(R8), sum, sum; \
	VMOVUPS   sum, (1024*row+offset)(DI)

#define STORE_ROW(row, sum0, sum1, sum2, sum3) \
	DEQUANTIZE(row, 0, sum0);   \
	DEQUANTIZE(row, 64, sum1);  \
	DEQUANTIZE(row, 128, sum2); \
	DEQUANTIZE(row, 192, sum3)

// Four rows share each load of a panel's weights. The last one to three rows pass through it one at a time.
//
// func multiplyVNNI(output []vector, input []quantizedVector, matrix *packedMatrix)
TEXT ·multiplyVNNI(SB), 0, $1024-56
	MOVQ         matrix+48(FP), R9 // The current panel.
	LEAQ         packedMatrix_bias(R9), R8
	LEAQ         packedMatrix_shiftCorrections(R9), R10
	VBROADCASTSS packedMatrix_scale(R9), Z31
	MOVL         $0x80808080, AX
	VPBROADCASTD AX, Z30
	XORQ         R11, R11          // The panel's byte offset in an output row.

panel:
	MOVQ output_base+0(FP), DI
	ADDQ R11, DI
	MOVQ input_base+24(FP), SI
	MOVQ input_len+32(FP), DX
	XORQ R12, R12

rows:
	MOVQ R9, BX
	XORQ CX, CX
	START_ROW(0, Z0, Z1, Z2, Z3)
	CMPQ DX, $4
	JLT  oneRow
	START_ROW(1, Z4, Z5, Z6, Z7)
	START_ROW(2, Z8, Z9, Z10, Z11)
	START_ROW(3, Z12, Z13, Z14, Z15)

fourRows:
	PREFETCHT1 16384(R9)(R12*1) // Every four tiles fetch the next panel into the L2 cache.
	ADDL       $64, R12
	ANDL       $16383, R12
	LOAD_GROUP
	DOT_ROW(0, Z0, Z1, Z2, Z3)
	DOT_ROW(1, Z4, Z5, Z6, Z7)
	DOT_ROW(2, Z8, Z9, Z10, Z11)
	DOT_ROW(3, Z12, Z13, Z14, Z15)
	ADDQ $256, BX
	INCQ CX
	CMPQ CX, $const_groupCount
	JNE  fourRows

	STORE_ROW(0, Z0, Z1, Z2, Z3)
	STORE_ROW(1, Z4, Z5, Z6, Z7)
	STORE_ROW(2, Z8, Z9, Z10, Z11)
	STORE_ROW(3, Z12, Z13, Z14, Z15)
	ADDQ $1024, SI
	ADDQ $4096, DI
	SUBQ $4, DX
	JNZ  rows
	JMP  nextPanel

oneRow:
	LOAD_GROUP
	DOT_ROW(0, Z0, Z1, Z2, Z3)
	ADDQ $256, BX
	INCQ CX
	CMPQ CX, $const_groupCount
	JNE  oneRow

	STORE_ROW(0, Z0, Z1, Z2, Z3)
	ADDQ $256, SI
	ADDQ $1024, DI
	DECQ DX
	JNZ  rows

nextPanel:
	MOVQ BX, R9
	ADDQ $256, R8
	ADDQ $256, R10
	ADDQ $256, R11
	CMPQ R11, $1024
	JNE  panel
	VZEROUPPER
	RET
