// Encodings of the NEON instructions that Go's assembler lacks. Operands are vector register numbers in Go's order:
// OP(m, n, d) computes d = n OP m on four 32-bit lanes.

#define ENCODE(opcode, m, n, d) WORD $(opcode | (m)<<16 | (n)<<5 | (d))

#define FADD4(m, n, d) ENCODE(0x4E20D400, m, n, d)
#define FSUB4(m, n, d) ENCODE(0x4EA0D400, m, n, d)
#define FMUL4(m, n, d) ENCODE(0x6E20DC00, m, n, d)
#define FDIV4(m, n, d) ENCODE(0x6E20FC00, m, n, d)
#define FMAX4(m, n, d) ENCODE(0x4E20F400, m, n, d)
#define FMIN4(m, n, d) ENCODE(0x4EA0F400, m, n, d)
#define FNEG4(n, d) ENCODE(0x6EA0F800, 0, n, d)

// SCVTF4 converts integers to floats. FCVTNS4 converts floats to the nearest integers, ties to even.
#define SCVTF4(n, d) ENCODE(0x4E21D800, 0, n, d)
#define FCVTNS4(n, d) ENCODE(0x4E21A800, 0, n, d)

// SDOT4 adds to each lane of d the dot product of four signed bytes of n and m.
#define SDOT4(m, n, d) ENCODE(0x4E809400, m, n, d)

#define CLEAR(a, b, c, d) \
	VMOVI $0, a.B16; \
	VMOVI $0, b.B16; \
	VMOVI $0, c.B16; \
	VMOVI $0, d.B16

// LOAD_CONSTANT fills result with a field of floatConstants. It overwrites R15.
#define LOAD_CONSTANT(offset, result) \
	MOVD  $·constants+offset(SB), R15; \
	VLD1R (R15), [result.S4]
