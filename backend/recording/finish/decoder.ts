import type { Size } from '../../../core/marks/space';
import { sceneAt, type Clip, type Segment } from '../segment';
import { streamFfmpeg } from './ffmpeg';
import { bufferRing, pictureBytes, type Picture } from './yuv';

export interface TimedPicture extends Picture {
  readonly at: number;
}

/** Frames of one clip that are shown in a row, turned the same way. */
interface Shot {
  clip: Clip;
  turns: number;
  indexes: number[];
}

const FOURCC = { h264: 'H264', vp8: 'VP80' };
const TURNS = ['', 'transpose=clock,', 'hflip,vflip,', 'transpose=cclock,'];
/** Frames are numbered at this rate, so that one that fails to decode shifts no other. */
const NOMINAL_RATE = 30;
const MAX_PIXELS = 4096 * 4096;
const FRAME_MARKER = 'FRAME\n';

function ivfOf({ codec, frames }: Clip, count: number) {
  const header = Buffer.alloc(32);
  header.write('DKIF');
  header.writeUInt16LE(header.length, 6);
  header.write(FOURCC[codec], 8);
  header.writeUInt32LE(NOMINAL_RATE, 16);
  header.writeUInt32LE(1, 20);
  header.writeUInt32LE(count, 24);
  const body = frames.slice(0, count).flatMap(({ data }, index) => {
    const prefix = Buffer.alloc(12);
    prefix.writeUInt32LE(data.length);
    prefix.writeUInt32LE(index, 4);
    return [prefix, data];
  });
  return Buffer.concat([header, ...body]);
}

/** Gives only the pictures that have a time, by their number in the stream. */
async function* y4mPictures(
  stream: AsyncIterable<Buffer>,
  times: Map<number, number>,
) {
  let index = 0;
  let header = '';
  let size: Size | undefined;
  let nextBuffer: (() => Buffer) | undefined;
  let frame: Buffer | undefined;
  let filled = 0;
  for await (const chunk of stream) {
    let read = 0;
    if (!size) {
      read = chunk.indexOf('\n') + 1;
      header += chunk.toString('latin1', 0, read || chunk.length);
      const sides = read > 0 && / W(\d+) H(\d+)/.exec(header);
      size = sides ? { width: +sides[1], height: +sides[2] } : undefined;
    }
    while (size && read < chunk.length) {
      nextBuffer ??= bufferRing(FRAME_MARKER.length + pictureBytes(size));
      frame ??= nextBuffer();
      const copied = chunk.copy(frame, filled, read);
      read += copied;
      filled += copied;
      if (filled === frame.length) {
        const at = times.get(index++);
        if (at !== undefined) {
          yield { ...size, at, planes: frame.subarray(FRAME_MARKER.length) };
          frame = undefined;
        }
        filled = 0;
      }
    }
  }
}

/** The presenter's frames, from the one that is on show when the segment starts. */
function shotsIn({ clips, scenes, from, to }: Segment) {
  const shown = clips
    .flatMap(clip =>
      clip.frames.map((frame, index) => ({ ...frame, clip, index })),
    )
    .filter(
      ({ at, clip }) => at < to && sceneAt(scenes, at).presenterId === clip.uid,
    )
    .sort((a, b) => a.at - b.at);
  const opening = shown.findLastIndex(({ at }) => at <= from);
  const shots: Shot[] = [];
  for (const { clip, turns, index } of shown.slice(Math.max(0, opening))) {
    const last = shots.at(-1);
    if (last?.clip === clip && last.turns === turns) {
      last.indexes.push(index);
    } else {
      shots.push({ clip, turns, indexes: [index] });
    }
  }
  return shots;
}

/** The large tile's pictures in order: upright, and as large as fits in `bounds`. Copy one to keep it. */
export async function* decodePictures(
  segment: Segment,
  bounds: Size,
): AsyncGenerator<TimedPicture, undefined> {
  const scale =
    `scale=${bounds.width}:${bounds.height}:force_original_aspect_ratio=decrease:force_divisible_by=2` +
    ':flags=bilinear:out_range=tv:out_color_matrix=bt601';
  for (const { clip, turns, indexes } of shotsIn(segment)) {
    const times = new Map(indexes.map(index => [index, clip.frames[index].at]));
    const ivf = ivfOf(clip, indexes[indexes.length - 1] + 1);
    const stream = streamFfmpeg(
      [{ options: `-threads 1 -max_pixels ${MAX_PIXELS} -f ivf`, data: [ivf] }],
      `-filter_threads 1 -vf ${TURNS[turns]}${scale} -r ${NOMINAL_RATE} -pix_fmt yuv420p -f yuv4mpegpipe`,
    );
    yield* y4mPictures(stream, times);
  }
}
