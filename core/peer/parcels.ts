/** Keyframes and stills over a data channel of their own: a JSON label, then the bytes in pieces. */
import * as z from 'zod';
import { STILL_MAX_BYTES } from '../calls/limits';
import { idField } from '../fields';
import { parseJson } from '../json';
import { createSerialQueue, pause } from '../serial';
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

/** The largest message that every WebRTC stack takes, and one that holds up no voice packet for long. */
const LARGEST_PIECE = 16 * 1024;
const SMALLEST_PIECE = 800;
const PIECES_PER_SECOND = 50;
/** How much lost time a late timer may make up for at once. */
const CATCH_UP_MS = 100;

/** Sends parcels in turn, each no faster than `bitsPerSecond`, so that voice is unharmed. */
export class ParcelSender {
  private readonly queue = createSerialQueue();
  private readonly due = new Set<Parcel>();

  constructor(
    private readonly pipe: Pick<Pipe, 'send'>,
    private readonly bitsPerSecond: (kind: Parcel['kind']) => number,
  ) {}

  get hasStill() {
    return [...this.due].some(({ kind }) => kind === 'sharp');
  }

  send(parcel: Parcel, wanted: () => boolean) {
    this.due.add(parcel);
    return this.queue(() => this.pace(parcel, wanted)).finally(() =>
      this.due.delete(parcel),
    );
  }

  private async pace({ bytes, ...label }: Parcel, wanted: () => boolean) {
    const put = (data: string | Uint8Array) => wanted() && this.pipe.send(data);
    let going = put(JSON.stringify({ ...label, length: bytes.length }));
    let nextAt = Date.now();
    for (let sent = 0; going && sent < bytes.length;) {
      if (nextAt > Date.now()) {
        await pause(nextAt - Date.now());
      }
      const bytesPerSecond = this.bitsPerSecond(label.kind) / 8;
      const size = Math.round(
        Math.min(
          LARGEST_PIECE,
          Math.max(SMALLEST_PIECE, bytesPerSecond / PIECES_PER_SECOND),
        ),
      );
      going = put(bytes.slice(sent, sent + size));
      sent += size;
      nextAt =
        Math.max(nextAt, Date.now() - CATCH_UP_MS) +
        (1000 * size) / bytesPerSecond;
    }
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
