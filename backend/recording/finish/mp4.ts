/**
 * Writes the head of a faststart MP4 from its samples' sizes alone, so that the media can
 * follow as a stream. ffmpeg would need the whole file on disk, and a function's disk is memory.
 */
import type { Size } from '../../../core/marks/space';

export const SAMPLE_RATE = 48_000;

export interface TrackFormat {
  /** Ticks in a second. */
  timescale: number;
  /** Only a video has one. */
  size?: Size;
  sampleEntry: Buffer;
}

/** Samples of one track that lie side by side in the file. */
export interface Chunk {
  track: number;
  sizes: number[];
  durations: number[];
  /** Which of a video's samples are keyframes. */
  keys: number[];
}

function numbers(bytes: number, values: number[]) {
  const packed = Buffer.alloc(bytes * values.length);
  const used = Math.min(bytes, 6);
  values.forEach((value, index) =>
    packed.writeUIntBE(value, (index + 1) * bytes - used, used),
  );
  return packed;
}
const u8 = (...values: number[]) => Buffer.from(values);
const u16 = (...values: number[]) => numbers(2, values);
const u32 = (...values: number[]) => numbers(4, values);
const zeros = (length: number) => Buffer.alloc(length);
const text = (letters: string) => Buffer.from(letters, 'latin1');
const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

const box = (type: string, ...contents: Buffer[]) =>
  Buffer.concat([
    u32(8 + sum(contents.map(content => content.length))),
    text(type),
    ...contents,
  ]);
/** Version 0, with its flags. */
const fullBox = (type: string, flags: number, ...contents: Buffer[]) =>
  box(type, u32(flags), ...contents);
const table = (type: string, values: number[], columns = 1, bytes = 4) =>
  fullBox(type, 0, u32(values.length / columns), numbers(bytes, values));

const ONE = 0x10000;
const UNIT_MATRIX = u32(ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000);
const NO_LANGUAGE = 0x55c4;

export const h264Format = (
  size: Size,
  sequenceSet: Buffer,
  pictureSet: Buffer,
): TrackFormat => ({
  timescale: 1000,
  size,
  sampleEntry: box(
    'avc1',
    ...[zeros(6), u16(1), zeros(16), u16(size.width, size.height)],
    ...[u32(72 * ONE, 72 * ONE, 0), u16(1), zeros(32), u16(24, 0xffff)],
    box(
      'avcC',
      ...[u8(1), sequenceSet.subarray(1, 4), u8(0xff)],
      ...[u8(0xe1), u16(sequenceSet.length), sequenceSet],
      ...[u8(1), u16(pictureSet.length), pictureSet],
    ),
  ),
});

const monoFormat = (type: string, configuration: Buffer): TrackFormat => ({
  timescale: SAMPLE_RATE,
  sampleEntry: box(
    type,
    ...[zeros(6), u16(1), zeros(8), u16(1, 16, 0, 0), u32(SAMPLE_RATE * ONE)],
    configuration,
  ),
});

function descriptor(tag: number, ...contents: Buffer[]) {
  const body = Buffer.concat(contents);
  return Buffer.concat([u8(tag, body.length), body]);
}

const AAC_LC_48K_MONO = u8(0x11, 0x88);
export const AAC_FORMAT = monoFormat(
  'mp4a',
  fullBox(
    'esds',
    0,
    descriptor(
      3,
      zeros(3),
      descriptor(4, u8(0x40, 0x15), zeros(11), descriptor(5, AAC_LC_48K_MONO)),
      descriptor(6, u8(2)),
    ),
  ),
);

export const OPUS_FORMAT = monoFormat(
  'Opus',
  box('dOps', u8(0, 1), u16(0), u32(SAMPLE_RATE), zeros(3)),
);

type PlacedChunk = Chunk & { offset: number };

function sampleTable(
  { sampleEntry, size }: TrackFormat,
  chunks: PlacedChunk[],
) {
  const runs: number[] = [];
  const keys: number[] = [];
  let count = 0;
  for (const chunk of chunks) {
    keys.push(...chunk.keys.map(index => count + index + 1));
    count += chunk.sizes.length;
    for (const duration of chunk.durations) {
      if (runs.at(-1) === duration) {
        runs[runs.length - 2] += 1;
      } else {
        runs.push(1, duration);
      }
    }
  }
  const sizes = Buffer.concat(chunks.map(chunk => numbers(4, chunk.sizes)));
  const layout = chunks.flatMap((chunk, at) => [at + 1, chunk.sizes.length, 1]);
  const offsets = chunks.map(chunk => chunk.offset);
  return box(
    'stbl',
    fullBox('stsd', 0, u32(1), sampleEntry),
    table('stts', runs, 2),
    ...(size ? [table('stss', keys)] : []),
    table('stsc', layout, 3),
    fullBox('stsz', 0, u32(0, count), sizes),
    table('co64', offsets, 1, 8),
  );
}

function trackOf(format: TrackFormat, id: number, chunks: PlacedChunk[]) {
  const { size, timescale } = format;
  const ticks = sum(chunks.map(chunk => sum(chunk.durations)));
  const durationMs = Math.round((ticks * 1000) / timescale);
  const header = fullBox(
    'tkhd',
    3,
    ...[u32(0, 0, id, 0, durationMs, 0, 0), u16(0, 0, size ? 0 : 0x100, 0)],
    UNIT_MATRIX,
    u32((size?.width ?? 0) * ONE, (size?.height ?? 0) * ONE),
  );
  const media = box(
    'mdia',
    fullBox('mdhd', 0, u32(0, 0, timescale, ticks), u16(NO_LANGUAGE, 0)),
    fullBox('hdlr', 0, u32(0), text(size ? 'vide' : 'soun'), zeros(13)),
    box(
      'minf',
      size ? fullBox('vmhd', 1, zeros(8)) : fullBox('smhd', 0, zeros(4)),
      box('dinf', fullBox('dref', 0, u32(1), fullBox('url ', 1))),
      sampleTable(format, chunks),
    ),
  );
  return { durationMs, bytes: box('trak', header, media) };
}

/** All that comes before the chunks' bytes, and the length of the whole file. */
export function mp4Head(formats: TrackFormat[], chunks: Chunk[]) {
  function headFor(start: number) {
    let end = start;
    const placed = chunks.map(chunk => {
      const offset = end;
      end += sum(chunk.sizes);
      return { ...chunk, offset };
    });
    const tracks = formats.map((format, index) =>
      trackOf(
        format,
        index + 1,
        placed.filter(({ track }) => track === index),
      ),
    );
    const durationMs = Math.max(...tracks.map(track => track.durationMs));
    const header = fullBox(
      'mvhd',
      0,
      ...[u32(0, 0, 1000, durationMs, ONE), u16(0x100), zeros(10)],
      ...[UNIT_MATRIX, zeros(24), u32(tracks.length + 1)],
    );
    const head = Buffer.concat([
      box('ftyp', text('isom'), u32(512), text('isomiso2avc1mp41')),
      box('moov', header, ...tracks.map(track => track.bytes)),
      ...[u32(1), text('mdat'), numbers(8, [16 + end - start])],
    ]);
    return { head, fileBytes: end };
  }
  // The offsets depend on the head's length, and its length does not depend on them.
  return headFor(headFor(0).head.length);
}
