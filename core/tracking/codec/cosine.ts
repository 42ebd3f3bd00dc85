/** The orthonormal cosine transform of an 8×8 block, split into even and odd halves. */

export const BLOCK = 8;
export const BLOCK_AREA = BLOCK * BLOCK;

const [, C1, C2, C3, C4, C5, C6, C7] = Array.from(
  { length: BLOCK },
  (_, k) => Math.cos((k * Math.PI) / 16) / 2,
);

const frequency = (index: number) => (index >> 3) + (index & 7);
/** Places in a block from the lowest frequency to the highest, so that zeros come last. */
export const BY_FREQUENCY = Array.from(
  { length: BLOCK_AREA },
  (_, i) => i,
).sort((a, b) => frequency(a) - frequency(b) || a - b);

function forwardLine(v: Float32Array, at: number, step: number) {
  const v0 = v[at];
  const v1 = v[at + step];
  const v2 = v[at + 2 * step];
  const v3 = v[at + 3 * step];
  const d0 = v0 - v[at + 7 * step];
  const d1 = v1 - v[at + 6 * step];
  const d2 = v2 - v[at + 5 * step];
  const d3 = v3 - v[at + 4 * step];
  const s0 = 2 * v0 - d0;
  const s1 = 2 * v1 - d1;
  const s2 = 2 * v2 - d2;
  const s3 = 2 * v3 - d3;
  v[at] = C4 * (s0 + s1 + s2 + s3);
  v[at + 2 * step] = C2 * (s0 - s3) + C6 * (s1 - s2);
  v[at + 4 * step] = C4 * (s0 - s1 - s2 + s3);
  v[at + 6 * step] = C6 * (s0 - s3) - C2 * (s1 - s2);
  v[at + step] = C1 * d0 + C3 * d1 + C5 * d2 + C7 * d3;
  v[at + 3 * step] = C3 * d0 - C7 * d1 - C1 * d2 - C5 * d3;
  v[at + 5 * step] = C5 * d0 - C1 * d1 + C7 * d2 + C3 * d3;
  v[at + 7 * step] = C7 * d0 - C5 * d1 + C3 * d2 - C1 * d3;
}

function inverseLine(v: Float32Array, at: number, step: number) {
  const f1 = v[at + step];
  const f3 = v[at + 3 * step];
  const f5 = v[at + 5 * step];
  const f7 = v[at + 7 * step];
  const outer = C4 * (v[at] + v[at + 4 * step]);
  const inner = C4 * (v[at] - v[at + 4 * step]);
  const outerTilt = C2 * v[at + 2 * step] + C6 * v[at + 6 * step];
  const innerTilt = C6 * v[at + 2 * step] - C2 * v[at + 6 * step];
  const odd0 = C1 * f1 + C3 * f3 + C5 * f5 + C7 * f7;
  const odd1 = C3 * f1 - C7 * f3 - C1 * f5 - C5 * f7;
  const odd2 = C5 * f1 - C1 * f3 + C7 * f5 + C3 * f7;
  const odd3 = C7 * f1 - C5 * f3 + C3 * f5 - C1 * f7;
  v[at] = outer + outerTilt + odd0;
  v[at + step] = inner + innerTilt + odd1;
  v[at + 2 * step] = inner - innerTilt + odd2;
  v[at + 3 * step] = outer - outerTilt + odd3;
  v[at + 4 * step] = outer - outerTilt - odd3;
  v[at + 5 * step] = inner - innerTilt - odd2;
  v[at + 6 * step] = inner + innerTilt - odd1;
  v[at + 7 * step] = outer + outerTilt - odd0;
}

const bothWays =
  (line: typeof forwardLine) => (values: Float32Array, start: number) => {
    for (let i = 0; i < BLOCK; i++) {
      line(values, start + i * BLOCK, 1);
    }
    for (let i = 0; i < BLOCK; i++) {
      line(values, start + i, BLOCK);
    }
  };

/** Both work in place, on the block that begins at `start`. */
export const toFrequencies = bothWays(forwardLine);
export const fromFrequencies = bothWays(inverseLine);
