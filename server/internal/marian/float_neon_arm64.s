// The float32 kernels for NEON. Each performs the operations of its twin in kernels_plain.go in the same order.
// Two registers hold one element of each of the eight heads, and V0 to V7 together hold the 32 lanes of a reduction.

#include "go_asm.h"
#include "textflag.h"
#include "neon_arm64.h"

#define CLEAR_LANES \
	CLEAR(V0, V1, V2, V3); \
	CLEAR(V4, V5, V6, V7)

#define LOAD_FIRST(pointer) VLD1.P 64(pointer), [V16.S4, V17.S4, V18.S4, V19.S4]
#define LOAD_SECOND(pointer) VLD1.P 64(pointer), [V20.S4, V21.S4, V22.S4, V23.S4]
#define STORE_FIRST(pointer) VST1.P [V16.S4, V17.S4, V18.S4, V19.S4], 64(pointer)

// BLOCK applies operation to three blocks of four consecutive registers.
#define BLOCK(operation, m, n, d) \
	operation(m, n, d);       \
	operation(m+1, n+1, d+1); \
	operation(m+2, n+2, d+2); \
	operation(m+3, n+3, d+3)

// BLOCK_BY applies operation in place to V16 to V19, with the operands even and odd in turn.
#define BLOCK_BY(operation, even, odd) \
	operation(even, 16, 16); \
	operation(odd, 17, 17);  \
	operation(even, 18, 18); \
	operation(odd, 19, 19)

// FOLD_TO_HEADS reduces V0 to V7 to eight sums in V0 and V1.
#define FOLD_TO_HEADS \
	BLOCK(FADD4, 4, 0, 0); \
	FADD4(2, 0, 0);        \
	FADD4(3, 1, 1)

#define SCORE(sum) \
	LOAD_FIRST(R4);           \
	LOAD_SECOND(R2);          \
	BLOCK(FMUL4, 20, 16, 16); \
	BLOCK(FADD4, 16, sum, sum)

// func scoreKeysNEON(scores []headScores, query *vector, keys []vector)
TEXT ·scoreKeysNEON(SB), NOSPLIT, $0-56
	MOVD scores_base+0(FP), R0
	MOVD query+24(FP), R1
	MOVD keys_base+32(FP), R2
	MOVD keys_len+40(FP), R3
	LOAD_CONSTANT(floatConstants_attentionScale, V31)

key:
	CLEAR_LANES
	MOVD R1, R4
	MOVD $8, R5

lanes:
	SCORE(0)
	SCORE(4)
	SUBS $1, R5
	BNE  lanes

	FOLD_TO_HEADS
	FMUL4(31, 0, 0)
	FMUL4(31, 1, 1)
	VST1.P [V0.S4, V1.S4], 32(R0)
	SUBS   $1, R3
	BNE    key
	RET

// LOAD_EXP_CONSTANTS fills V23 to V31 for EXP. V31 is 1.
#define LOAD_EXP_CONSTANTS \
	LOAD_CONSTANT(floatConstants_exponentLimit, V23); \
	FNEG4(23, 24);                                    \
	LOAD_CONSTANT(floatConstants_log2E, V25);         \
	LOAD_CONSTANT(floatConstants_exp2Series+0, V26);  \
	LOAD_CONSTANT(floatConstants_exp2Series+4, V27);  \
	LOAD_CONSTANT(floatConstants_exp2Series+8, V28);  \
	LOAD_CONSTANT(floatConstants_exp2Series+12, V29); \
	LOAD_CONSTANT(floatConstants_exp2Series+16, V30); \
	LOAD_CONSTANT(floatConstants_exp2Series+20, V31)

#define HORNER_STEP(power, coefficient) \
	FMUL4(21, power, 20); \
	FADD4(coefficient, 20, 20)

// EXP sets V20 to approximateExp of register x. It overwrites V21 with the fraction and V22 with the integer.
#define EXP(x) \
	FMAX4(24, x, 20);         \
	FMIN4(23, 20, 20);        \
	FMUL4(25, 20, 20);        \
	FCVTNS4(20, 22);          \
	SCVTF4(22, 21);           \
	FSUB4(21, 20, 21);        \
	HORNER_STEP(26, 27);      \
	HORNER_STEP(20, 28);      \
	HORNER_STEP(20, 29);      \
	HORNER_STEP(20, 30);      \
	HORNER_STEP(20, 31);      \
	VSHL $23, V22.S4, V22.S4; \
	VADD V22.S4, V20.S4, V20.S4

// EXPONENTIATE stores exp(score − maximum) at R2 and adds it to sum.
#define EXPONENTIATE(maximum, sum) \
	VLD1   (R2), [V4.S4];    \
	FSUB4(maximum, 4, 4);    \
	EXP(4);                  \
	VST1.P [V20.S4], 16(R2); \
	FADD4(20, sum, sum)

// V0 and V1 hold the maxima, V2 and V3 the sums.
//
// func applySoftmaxNEON(scores []headScores)
TEXT ·applySoftmaxNEON(SB), NOSPLIT, $0-24
	MOVD scores_base+0(FP), R0
	MOVD scores_len+8(FP), R1
	ADD  R1<<5, R0, R1 // The end of the scores.
	LOAD_EXP_CONSTANTS
	CLEAR(V0, V1, V2, V3)
	VLD1 (R0), [V0.S4, V1.S4]
	MOVD R0, R2

maximum:
	VLD1.P 32(R2), [V4.S4, V5.S4]
	FMAX4(4, 0, 0)
	FMAX4(5, 1, 1)
	CMP    R1, R2
	BNE    maximum

	MOVD R0, R2

exponentiate:
	EXPONENTIATE(0, 2)
	EXPONENTIATE(1, 3)
	CMP R1, R2
	BNE exponentiate

	FDIV4(2, 31, 2)
	FDIV4(3, 31, 3)

normalize:
	VLD1   (R0), [V4.S4, V5.S4]
	FMUL4(2, 4, 4)
	FMUL4(3, 5, 5)
	VST1.P [V4.S4, V5.S4], 32(R0)
	CMP    R1, R0
	BNE    normalize
	RET

// WEIGH adds 16 values at R4, times the weights in V30 and V31, to four sums.
#define WEIGH(sum) \
	LOAD_FIRST(R4);          \
	BLOCK_BY(FMUL4, 30, 31); \
	BLOCK(FADD4, 16, sum, sum)

// V0 to V7 hold 32 outputs at a time.
//
// func sumValuesNEON(output *vector, weights []headScores, values []vector)
TEXT ·sumValuesNEON(SB), NOSPLIT, $0-56
	MOVD output+0(FP), R0
	MOVD values_base+32(FP), R2
	MOVD $8, R5

columns:
	CLEAR_LANES
	MOVD weights_base+8(FP), R1
	MOVD values_len+40(FP), R3
	MOVD R2, R4

value:
	VLD1.P 32(R1), [V30.S4, V31.S4]
	WEIGH(0)
	WEIGH(4)
	ADD    $(1024-128), R4
	SUBS   $1, R3
	BNE    value

	VST1.P [V0.S4, V1.S4, V2.S4, V3.S4], 64(R0)
	VST1.P [V4.S4, V5.S4, V6.S4, V7.S4], 64(R0)
	ADD    $128, R2
	SUBS   $1, R5
	BNE    columns
	RET

// func updateCellNEON(output, cell, forget, candidate *vector)
TEXT ·updateCellNEON(SB), NOSPLIT, $0-32
	MOVD  output+0(FP), R0
	MOVD  cell+8(FP), R1
	MOVD  forget+16(FP), R2
	MOVD  candidate+24(FP), R3
	MOVD  $64, R4
	LOAD_EXP_CONSTANTS
	VMOVI $0, V3.B16

loop:
	VLD1   (R1), [V0.S4]
	VLD1.P 16(R2), [V1.S4]
	VLD1.P 16(R3), [V2.S4]
	FNEG4(1, 1)
	EXP(1)
	FADD4(31, 20, 20)
	FSUB4(2, 0, 0)
	FDIV4(20, 0, 0)
	FADD4(2, 0, 0)
	VST1.P [V0.S4], 16(R1)
	FMAX4(3, 0, 0)
	VST1.P [V0.S4], 16(R0)
	SUBS   $1, R4
	BNE    loop
	RET

// AVERAGE_LANES reduces V0 to V7 to one sum in F0 and multiplies it by F29, the inverse of the dimension.
#define AVERAGE_LANES \
	FOLD_TO_HEADS;        \
	FADD4(1, 0, 0);       \
	VDUP  V0.D[1], V1.D2; \
	FADD4(1, 0, 0);       \
	VDUP  V0.S[1], V1.S4; \
	FADDS F1, F0;         \
	FMULS F29, F0

// START_PASS points R4 (reading) and R5 (writing) to the row at R0.
#define START_PASS \
	CLEAR_LANES; \
	MOVD R0, R4; \
	MOVD R0, R5

#define ADD_RESIDUAL(sum) \
	LOAD_FIRST(R4);           \
	LOAD_SECOND(R1);          \
	BLOCK(FADD4, 20, 16, 16); \
	STORE_FIRST(R5);          \
	BLOCK(FADD4, 16, sum, sum)

// CENTER subtracts the mean in V28 and adds the squares to four sums.
#define CENTER(sum) \
	LOAD_FIRST(R4);           \
	BLOCK_BY(FSUB4, 28, 28);  \
	STORE_FIRST(R5);          \
	BLOCK(FMUL4, 16, 16, 16); \
	BLOCK(FADD4, 16, sum, sum)

// func addAndNormalizeNEON(x, residual []vector, norm *layerNorm)
TEXT ·addAndNormalizeNEON(SB), NOSPLIT, $0-56
	MOVD  x_base+0(FP), R0
	MOVD  x_len+8(FP), R2
	MOVD  residual_base+24(FP), R1
	MOVD  norm+48(FP), R3
	LOAD_CONSTANT(floatConstants_inverseDimension, V29)
	LOAD_CONSTANT(floatConstants_normEpsilon, V30)
	FMOVS $1.0, F31

row:
	ADD $1024, R0, R6 // The end of the row.
	START_PASS

mean:
	ADD_RESIDUAL(0)
	ADD_RESIDUAL(4)
	CMP R6, R4
	BNE mean

	AVERAGE_LANES
	VDUP V0.S[0], V28.S4
	START_PASS

variance:
	CENTER(0)
	CENTER(4)
	CMP R6, R4
	BNE variance

	AVERAGE_LANES
	FADDS  F30, F0
	FSQRTS F0, F0
	FDIVS  F0, F31, F0
	VDUP   V0.S[0], V28.S4
	MOVD   R0, R4
	ADD    $layerNorm_scale, R3, R7
	ADD    $layerNorm_bias, R3, R8

scale:
	LOAD_FIRST(R4)
	BLOCK_BY(FMUL4, 28, 28)
	LOAD_SECOND(R7)
	BLOCK(FMUL4, 20, 16, 16)
	LOAD_SECOND(R8)
	BLOCK(FADD4, 20, 16, 16)
	STORE_FIRST(R0)
	CMP R6, R0
	BNE scale

	SUBS $1, R2
	BNE  row
	RET
