/** Plain data as bytes: a version, a JSON outline, then the contents of its typed arrays. */
import { strFromU8, strToU8 } from 'fflate';

const HEADER_BYTES = 5;
const ARRAYS = { Uint8Array, Int32Array, Float32Array };

interface Stub {
  $array?: keyof typeof ARRAYS;
  $map?: [string, unknown][];
  start: number;
  end: number;
}

export function writeSnapshot(version: number, data: unknown): Uint8Array {
  const parts: Uint8Array[] = [];
  let end = 0;
  const outline = strToU8(
    JSON.stringify(data, (_, value: unknown) => {
      if (!ArrayBuffer.isView(value)) {
        return value instanceof Map ? { $map: [...value] } : value;
      }
      const start = end;
      end += value.byteLength;
      parts.push(new Uint8Array(value.buffer, value.byteOffset, end - start));
      return { $array: value.constructor.name, start, end };
    }),
  );
  const bytes = new Uint8Array(HEADER_BYTES + outline.length + end);
  bytes[0] = version;
  new DataView(bytes.buffer).setUint32(1, outline.length);
  let at = HEADER_BYTES;
  for (const part of [outline, ...parts]) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

export function readSnapshot(version: number, bytes: Uint8Array): unknown {
  if (bytes[0] !== version) {
    throw new Error(`The saved tracker has the unknown format ${bytes[0]}.`);
  }
  try {
    const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const outlineEnd = HEADER_BYTES + header.getUint32(1);
    const contents = bytes.subarray(outlineEnd);
    const outline = strFromU8(bytes.subarray(HEADER_BYTES, outlineEnd));
    return JSON.parse(outline, (_, value: Stub | null) => {
      if (!value?.$array) {
        return value?.$map ? new Map(value.$map) : value;
      }
      if (value.end > contents.length) {
        throw new RangeError('An array is cut short.');
      }
      const copy = new Uint8Array(contents.subarray(value.start, value.end));
      return new ARRAYS[value.$array](copy.buffer);
    });
  } catch (error) {
    throw new Error(`The saved tracker is damaged. ${error}`);
  }
}
