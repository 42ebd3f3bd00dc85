/** Whole numbers as Exp-Golomb codes, which give small numbers few bits. */

/** Numbers stay below 2^12, so a code and a part-filled byte fit in 31 bits. */
const MAX_ZEROS = 11;

export function createWriter(bytes: Uint8Array, start: number) {
  const { clz32 } = Math;
  let at = start;
  let held = 0;
  let heldBits = 0;
  return {
    write(value: number) {
      const length = 63 - 2 * clz32(value + 1);
      held = (held << length) | (value + 1);
      heldBits += length;
      while (heldBits >= 8) {
        heldBits -= 8;
        bytes[at++] = held >> heldBits;
      }
      held &= 0xff;
    },
    /** The bytes needed, which may be more than there was room for. */
    finish() {
      if (heldBits > 0) {
        bytes[at++] = held << (8 - heldBits);
      }
      return at;
    },
  };
}

export function createReader(bytes: Uint8Array, start: number) {
  const { clz32 } = Math;
  const end = bytes.length * 8;
  let bit = start * 8;
  return {
    read() {
      const at = bit >> 3;
      const word =
        (bytes[at] << 24) |
        (bytes[at + 1] << 16) |
        (bytes[at + 2] << 8) |
        bytes[at + 3];
      const ahead = word << (bit & 7);
      const zeros = clz32(ahead);
      bit += 2 * zeros + 1;
      if (zeros > MAX_ZEROS || bit > end) {
        throw new Error('The keyframe is damaged or cut short.');
      }
      return (ahead >>> (31 - 2 * zeros)) - 1;
    },
    isAtEnd: () => end - bit < 8,
  };
}
