/** Keyframes and stills over a data channel of their own: a JSON label, then the bytes in pieces. */
import * as z from 'zod';
import { STILL_MAX_BYTES } from '../calls/limits';
import { idField } from '../fields';
import { parseJson } from '../json';
import { pause } from '../serial';
import type { Pipe } from './pipe';

const side = z.int().min(1).max(8192);
const labelSchema = z.object({
  kind: z.enum(['keyframe', 'sharp']),
  id: idField,
  width: side,
  height: side,
  length: z.int().min(1).max(STILL_MAX_BYTES),
});
const LABEL_MAX = 300;

export type Parcel = Omit<z.infer<typeof labelSchema>, 'length'> & {
  bytes: Uint8Array;
};

/** The largest message that every WebRTC stack takes, and about one packet. */
const LARGEST_PIECE = 16 * 1024;
const SMALLEST_PIECE = 1100;
const PIECES_PER_SECOND = 50;

/** Sends no faster than `bitsPerSecond`, so that voice is unharmed. */
export async function sendParcel(
  pipe: Pipe,
  { bytes, ...label }: Parcel,
  bitsPerSecond: () => number,
) {
  pipe.send(JSON.stringify({ ...label, length: bytes.length }));
  for (let sent = 0; sent < bytes.length && pipe.open;) {
    const bytesPerSecond = bitsPerSecond() / 8;
    const size = Math.round(
      Math.min(
        LARGEST_PIECE,
        Math.max(SMALLEST_PIECE, bytesPerSecond / PIECES_PER_SECOND),
      ),
    );
    if (pipe.backlog <= LARGEST_PIECE) {
      pipe.send(bytes.slice(sent, sent + size));
      sent += size;
    }
    await pause((1000 * size) / bytesPerSecond);
  }
}

/** Gives a listener for the channel. Anything unannounced or too long is dropped. */
export function receiveParcels(onParcel: (parcel: Parcel) => void) {
  let parcel: Parcel | null = null;
  let filled = 0;
  return (data: unknown) => {
    if (typeof data === 'string') {
      const label =
        data.length <= LABEL_MAX ? parseJson(labelSchema, data) : null;
      parcel = label && {
        kind: label.kind,
        id: label.id,
        width: label.width,
        height: label.height,
        bytes: new Uint8Array(label.length),
      };
      filled = 0;
      return;
    }
    const piece = new Uint8Array(data as ArrayBuffer);
    if (!parcel || filled + piece.length > parcel.bytes.length) {
      parcel = null;
      return;
    }
    parcel.bytes.set(piece, filled);
    filled += piece.length;
    if (filled === parcel.bytes.length) {
      onParcel(parcel);
      parcel = null;
    }
  };
}
