import type { GreyFrame } from '../../../../core/tracking';
import type { GreyText } from '../specs/NativeFrames';

// Hermes has it, though React Native's types do not.
declare const TextEncoder: new () => {
  encodeInto(text: string, bytes: Uint8Array): unknown;
};

export function readGrey({ width, height, text }: GreyText): GreyFrame {
  const words = new Uint32Array(Math.ceil(text.length / 4));
  const pixels = new Uint8Array(words.buffer, 0, text.length);
  new TextEncoder().encodeInto(text, pixels);
  // Back to the full range, four pixels at a time. No top bit is set, so none spills over.
  for (let index = words.length - 1; index >= 0; index--) {
    words[index] <<= 1;
  }
  return { width, height, pixels };
}
