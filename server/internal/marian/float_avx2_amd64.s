// The float32 kernels for AVX2. Each performs the operations of its twin in kernels_plain.go in the same order.
// A register holds one element of each of the eight heads, and Y0 to Y3 together hold the 32 lanes of a reduction.

#include "go_asm.h"
#include "textflag.h"

#define CONSTANT(offset) ·constants+offset(SB)

#define CLEAR(a, b, c, d) \
	VXORPS a, a, a; \
	VXORPS b, b, b; \
	VXORPS c, c, c; \
	VXORPS d, d, d

// FOLD_TO_HEADS reduces Y0 to Y3 to eight sums in Y0.
#define FOLD_TO_HEADS \
	VADDPS Y2, Y0, Y0; \
	VADDPS Y3, Y1, Y1; \
	VADDPS Y1, Y0, Y0

// MULTIPLY_ADD adds the product of a memory operand and a register to sum. It overwrites Y14.
#define MULTIPLY_ADD(memory, factor, sum) \
	VMULPS memory, factor, Y14; \
	VADDPS Y14, sum, sum

#define SCORE(offset, sum) \
	VMOVUPS offset(SI)(AX*1), Y14; \
	MULTIPLY_ADD(offset(BX)(AX*1), Y14, sum)

// func scoreKeysAVX2(scores []headScores, query *vector, keys []vector)
TEXT ·scoreKeysAVX2(SB), NOSPLIT, $0-56
	MOVQ         scores_base+0(FP), DI
	MOVQ         query+24(FP), SI
	MOVQ         keys_base+32(FP), BX
	MOVQ         keys_len+40(FP), CX
	VBROADCASTSS CONSTANT(floatConstants_attentionScale), Y15

key:
	CLEAR(Y0, Y1, Y2, Y3)
	XORQ AX, AX

lanes:
	SCORE(0, Y0)
	SCORE(32, Y1)
	SCORE(64, Y2)
	SCORE(96, Y3)
	ADDQ $128, AX
	CMPQ AX, $1024
	JNE  lanes

	FOLD_TO_HEADS
	VMULPS  Y15, Y0, Y0
	VMOVUPS Y0, (DI)
	ADDQ    $32, DI
	ADDQ    $1024, BX
	DECQ    CX
	JNZ     key
	VZEROUPPER
	RET

// LOAD_EXP_CONSTANTS fills Y7 to Y15 for EXP. Y15 is 1.
#define LOAD_EXP_CONSTANTS \
	VBROADCASTSS CONSTANT(floatConstants_exponentLimit), Y7;  \
	VXORPS       Y8, Y8, Y8;                                  \
	VSUBPS       Y7, Y8, Y8;                                  \
	VBROADCASTSS CONSTANT(floatConstants_log2E), Y9;          \
	VBROADCASTSS CONSTANT(floatConstants_exp2Series+0), Y10;  \
	VBROADCASTSS CONSTANT(floatConstants_exp2Series+4), Y11;  \
	VBROADCASTSS CONSTANT(floatConstants_exp2Series+8), Y12;  \
	VBROADCASTSS CONSTANT(floatConstants_exp2Series+12), Y13; \
	VBROADCASTSS CONSTANT(floatConstants_exp2Series+16), Y14; \
	VBROADCASTSS CONSTANT(floatConstants_exp2Series+20), Y15

#define HORNER_STEP(power, coefficient) \
	VMULPS Y1, power, Y0; \
	VADDPS coefficient, Y0, Y0

// EXP replaces Y0 with approximateExp(Y0). It overwrites Y1 with the fraction and Y2 with the integer.
#define EXP \
	VMAXPS    Y8, Y0, Y0;  \
	VMINPS    Y7, Y0, Y0;  \
	VMULPS    Y9, Y0, Y0;  \
	VCVTPS2DQ Y0, Y2;      \
	VCVTDQ2PS Y2, Y1;      \
	VSUBPS    Y1, Y0, Y1;  \
	HORNER_STEP(Y10, Y11); \
	HORNER_STEP(Y0, Y12);  \
	HORNER_STEP(Y0, Y13);  \
	HORNER_STEP(Y0, Y14);  \
	HORNER_STEP(Y0, Y15);  \
	VPSLLD    $23, Y2, Y2; \
	VPADDD    Y2, Y0, Y0

// func applySoftmaxAVX2(scores []headScores)
TEXT ·applySoftmaxAVX2(SB), NOSPLIT, $0-24
	MOVQ    scores_base+0(FP), SI
	MOVQ    scores_len+8(FP), DX
	SHLQ    $5, DX
	LOAD_EXP_CONSTANTS
	VMOVUPS (SI), Y3
	XORQ    AX, AX

maximum:
	VMAXPS (SI)(AX*1), Y3, Y3
	ADDQ   $32, AX
	CMPQ   AX, DX
	JNE    maximum

	VXORPS Y4, Y4, Y4
	XORQ   AX, AX

exponentiate:
	VMOVUPS (SI)(AX*1), Y0
	VSUBPS  Y3, Y0, Y0
	EXP
	VMOVUPS Y0, (SI)(AX*1)
	VADDPS  Y0, Y4, Y4
	ADDQ    $32, AX
	CMPQ    AX, DX
	JNE     exponentiate

	VDIVPS Y4, Y15, Y4
	XORQ   AX, AX

normalize:
	VMULPS  (SI)(AX*1), Y4, Y0
	VMOVUPS Y0, (SI)(AX*1)
	ADDQ    $32, AX
	CMPQ    AX, DX
	JNE     normalize
	VZEROUPPER
	RET

// Y0 to Y7 hold 64 outputs at a time.
//
// func sumValuesAVX2(output *vector, weights []headScores, values []vector)
TEXT ·sumValuesAVX2(SB), NOSPLIT, $0-56
	MOVQ output+0(FP), DI
	MOVQ values_base+32(FP), R8
	LEAQ 1024(DI), R9

columns:
	CLEAR(Y0, Y1, Y2, Y3)
	CLEAR(Y4, Y5, Y6, Y7)
	MOVQ weights_base+8(FP), SI
	MOVQ values_len+40(FP), CX
	MOVQ R8, BX

value:
	VMOVUPS (SI), Y8
	MULTIPLY_ADD(0(BX), Y8, Y0)
	MULTIPLY_ADD(32(BX), Y8, Y1)
	MULTIPLY_ADD(64(BX), Y8, Y2)
	MULTIPLY_ADD(96(BX), Y8, Y3)
	MULTIPLY_ADD(128(BX), Y8, Y4)
	MULTIPLY_ADD(160(BX), Y8, Y5)
	MULTIPLY_ADD(192(BX), Y8, Y6)
	MULTIPLY_ADD(224(BX), Y8, Y7)
	ADDQ    $32, SI
	ADDQ    $1024, BX
	DECQ    CX
	JNZ     value

	VMOVUPS Y0, 0(DI)
	VMOVUPS Y1, 32(DI)
	VMOVUPS Y2, 64(DI)
	VMOVUPS Y3, 96(DI)
	VMOVUPS Y4, 128(DI)
	VMOVUPS Y5, 160(DI)
	VMOVUPS Y6, 192(DI)
	VMOVUPS Y7, 224(DI)
	ADDQ    $256, R8
	ADDQ    $256, DI
	CMPQ    DI, R9
	JNE     columns
	VZEROUPPER
	RET

// func updateCellAVX2(output, cell, forget, candidate *vector)
TEXT ·updateCellAVX2(SB), NOSPLIT, $0-32
	MOVQ   output+0(FP), DI
	MOVQ   cell+8(FP), SI
	MOVQ   forget+16(FP), R8
	MOVQ   candidate+24(FP), R9
	LOAD_EXP_CONSTANTS
	VXORPS Y6, Y6, Y6
	XORQ   AX, AX

loop:
	VSUBPS  (R8)(AX*1), Y6, Y0
	EXP
	VADDPS  Y15, Y0, Y0
	VMOVUPS (SI)(AX*1), Y1
	VSUBPS  (R9)(AX*1), Y1, Y1
	VDIVPS  Y0, Y1, Y1
	VADDPS  (R9)(AX*1), Y1, Y1
	VMOVUPS Y1, (SI)(AX*1)
	VMAXPS  Y6, Y1, Y1
	VMOVUPS Y1, (DI)(AX*1)
	ADDQ    $32, AX
	CMPQ    AX, $1024
	JNE     loop
	VZEROUPPER
	RET

// AVERAGE_LANES reduces Y0 to Y3 to one sum in X0 and divides it by the dimension.
#define AVERAGE_LANES \
	FOLD_TO_HEADS;           \
	VEXTRACTF128 $1, Y0, X1; \
	VADDPS       X1, X0, X0; \
	VMOVHLPS     X0, X0, X1; \
	VADDPS       X1, X0, X0; \
	VMOVSHDUP    X0, X1;     \
	VADDSS       X1, X0, X0; \
	VMULSS       CONSTANT(floatConstants_inverseDimension), X0, X0

#define ADD_RESIDUAL(offset, sum) \
	VMOVUPS offset(DI)(AX*1), Y4;     \
	VADDPS  offset(SI)(AX*1), Y4, Y4; \
	VMOVUPS Y4, offset(DI)(AX*1);     \
	VADDPS  Y4, sum, sum

// CENTER subtracts the mean in Y5 and adds the squares to sum.
#define CENTER(offset, sum) \
	VMOVUPS offset(DI)(AX*1), Y4; \
	VSUBPS  Y5, Y4, Y4;           \
	VMOVUPS Y4, offset(DI)(AX*1); \
	MULTIPLY_ADD(Y4, Y4, sum)

// func addAndNormalizeAVX2(x, residual []vector, norm *layerNorm)
TEXT ·addAndNormalizeAVX2(SB), NOSPLIT, $0-56
	MOVQ   x_base+0(FP), DI
	MOVQ   x_len+8(FP), CX
	MOVQ   residual_base+24(FP), SI
	MOVQ   norm+48(FP), BX
	VMOVSS CONSTANT(floatConstants_exp2Series+20), X15 // 1

row:
	CLEAR(Y0, Y1, Y2, Y3)
	XORQ AX, AX

mean:
	ADD_RESIDUAL(0, Y0)
	ADD_RESIDUAL(32, Y1)
	ADD_RESIDUAL(64, Y2)
	ADD_RESIDUAL(96, Y3)
	ADDQ $128, AX
	CMPQ AX, $1024
	JNE  mean

	AVERAGE_LANES
	VBROADCASTSS X0, Y5
	CLEAR(Y0, Y1, Y2, Y3)
	XORQ         AX, AX

variance:
	CENTER(0, Y0)
	CENTER(32, Y1)
	CENTER(64, Y2)
	CENTER(96, Y3)
	ADDQ $128, AX
	CMPQ AX, $1024
	JNE  variance

	AVERAGE_LANES
	VADDSS       CONSTANT(floatConstants_normEpsilon), X0, X0
	VSQRTSS      X0, X0, X0
	VDIVSS       X0, X15, X0
	VBROADCASTSS X0, Y5
	XORQ         AX, AX

scale:
	VMULPS  (DI)(AX*1), Y5, Y4
	VMULPS  layerNorm_scale(BX)(AX*1), Y4, Y4
	VADDPS  layerNorm_bias(BX)(AX*1), Y4, Y4
	VMOVUPS Y4, (DI)(AX*1)
	ADDQ    $32, AX
	CMPQ    AX, $1024
	JNE     scale

	ADDQ $1024, DI
	ADDQ $1024, SI
	DECQ CX
	JNZ  row
	VZEROUPPER
	RET
