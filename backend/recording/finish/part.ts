import { logFailure } from '../../shared/errors';
import { gapSegment, type Segment } from '../segment';
import { chooseSize, renderFilm, type FilmCarry } from './film';
import { AAC_FORMAT, mp4Head, type Chunk } from './mp4';
import type { Replay } from './replay';
import { AAC_BLOCK, encodeSound, mixVoices, SILENT_TAIL } from './sound';

/** Picture and sound take turns this often, so that a player reads the file straight through. */
const CHUNK_MS = 1000;

/** What one part hands to the next. */
export interface Carry {
  film: FilmCarry;
  soundTail: Buffer;
}

/** A stretch of the finished file's media, ready to be joined to the others. */
export interface Part {
  bytes: Buffer;
  chunks: Chunk[];
}

interface EncodedSample {
  data: Buffer;
  duration: number;
  key?: boolean;
}

function interleave(
  video: EncodedSample[],
  blocks: Buffer[],
  turns: number,
): Part {
  const sound = blocks.map((data): EncodedSample => ({
    data,
    duration: AAC_BLOCK,
  }));
  const slices = Array.from({ length: turns }, (_, turn) =>
    [video, sound].map((all, track) => {
      const edge = (at: number) => Math.floor((all.length * at) / turns);
      return { track, samples: all.slice(edge(turn), edge(turn + 1)) };
    }),
  )
    .flat()
    .filter(({ samples }) => samples.length > 0);
  return {
    bytes: Buffer.concat(
      slices.flatMap(({ samples }) => samples.map(({ data }) => data)),
    ),
    chunks: slices.map(({ track, samples }) => ({
      track,
      sizes: samples.map(({ data }) => data.length),
      durations: samples.map(({ duration }) => duration),
      keys: samples.flatMap(({ key }, index) => (key ? [index] : [])),
    })),
  };
}

interface Options {
  replay: Replay;
  longSide: number;
  /** Leaves out picture or sound that cannot be decoded, so that the rest is kept. */
  lenient: boolean;
}

export async function renderPart(
  segment: Segment,
  before: Carry | undefined,
  { replay, longSide, lenient }: Options,
): Promise<Part & { carry: Carry }> {
  const salvage = <T>(render: (source: Segment) => Promise<T>) =>
    render(segment).catch(error => {
      if (!lenient) {
        throw error;
      }
      logFailure('Part of a segment was left out')(error);
      return render(gapSegment(segment));
    });
  const [film, sound] = await Promise.all([
    salvage(async source =>
      renderFilm(source, replay, {
        ...before?.film,
        size: before?.film.size ?? (await chooseSize(source, longSide)),
        // A newer tracker may not read what an older one saved.
        ...(lenient && { followed: undefined }),
      }),
    ),
    salvage(mixVoices).then(mix =>
      encodeSound(before?.soundTail ?? SILENT_TAIL, mix),
    ),
  ]);
  const turns = Math.ceil((segment.to - segment.from) / CHUNK_MS);
  return {
    ...interleave(film.samples, sound.blocks, turns),
    carry: { film: film.carry, soundTail: sound.tail },
  };
}

/** The bytes that go before and after the parts to make them one MP4. */
export async function wrapParts(chunks: Chunk[], { film, soundTail }: Carry) {
  const last = interleave([], (await encodeSound(soundTail)).blocks, 1);
  return {
    ...mp4Head([film.format, AAC_FORMAT], [...chunks, ...last.chunks]),
    tail: last.bytes,
  };
}
