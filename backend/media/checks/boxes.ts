import { open } from 'node:fs/promises';

/** A fragmented file has thousands of boxes, and ffmpeg itself notices where that ends too soon. */
const MAX_BOXES = 64;

/** Whether an MP4 or MOV file ends inside its index or its samples. ffmpeg would use what there is, without a word. */
export async function endsInsideBox(path: string) {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const header = Buffer.alloc(16);
    for (let at = 0, count = 0; at + 16 <= size && count < MAX_BOXES; count++) {
      await file.read(header, 0, 16, at);
      const length = header.readUInt32BE(0);
      at += length === 1 ? Number(header.readBigUInt64BE(8)) : length;
      if (at > size) {
        return ['moov', 'mdat'].includes(header.toString('latin1', 4, 8));
      }
    }
    return false;
  } finally {
    await file.close();
  }
}
