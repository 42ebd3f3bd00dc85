import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runFfmpeg } from '../../../backend/recording/finish/ffmpeg';
import { AAC_FORMAT, mp4Head } from '../../../backend/recording/finish/mp4';
import { renderPart, wrapParts } from '../../../backend/recording/finish/part';
import {
  encodeSound,
  SILENT_TAIL,
} from '../../../backend/recording/finish/sound';
import { HALO_COLOR } from '../../../core/marks/shapes';
import {
  colorAt,
  isNear,
  readFrames,
  readSound,
} from '../../support/recording/film';

const folder = mkdtempSync(path.join(tmpdir(), 'parts-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(...contents: Buffer[]) {
  const file = path.join(folder, 'video.mp4');
  writeFileSync(file, Buffer.concat(contents));
  return file;
}

test('sound that is encoded in parts of any length joins with no gap, click or shift', async () => {
  const tone = Int16Array.from(
    { length: 96_000 },
    (_, at) => 12_000 * Math.sin(at / 17),
  );
  const pieces = [0, 31_007, 31_055, 70_000].map((start, at, starts) =>
    Buffer.from(tone.slice(start, starts[at + 1]).buffer),
  );
  const blocks = [];
  let tail = SILENT_TAIL;
  for (const piece of [...pieces, undefined]) {
    const encoded = await encodeSound(tail, piece);
    blocks.push(...encoded.blocks);
    tail = encoded.tail;
  }
  const sizes = blocks.map(block => block.length);
  const chunk = { track: 0, sizes, durations: sizes.map(() => 1024), keys: [] };
  const heard = await readSound(
    saved(mp4Head([AAC_FORMAT], [chunk]).head, ...blocks),
  );

  expect(Math.ceil(tone.length / 1024)).toBe(heard.length / 1024);
  const errors = tone
    .map((value, at) => Math.abs(value - heard[at]))
    .subarray(4096, -4096);
  expect(errors.reduce((a, b) => Math.max(a, b))).toBeLessThan(600);
});

test('ffmpeg may end with input unread', async () => {
  const input = {
    options: '-f rawvideo -pix_fmt gray -s 2x2',
    data: [Buffer.alloc(100_000)],
  };
  expect(await runFfmpeg([input], '-frames:v 1 -f rawvideo')).toHaveLength(4);
});

test.each([
  ['vp8', 'libvpx'],
  ['h264', 'libx264 -profile:v baseline'],
])(
  'a picture in %s is turned upright, and one that cannot be decoded costs only its own segment',
  async (codec, encoder) => {
    const redThenBlue = 'color=red:s=128x72,drawbox=x=64:c=blue:t=fill';
    const keyframe = await runFfmpeg(
      [],
      `-f lavfi -i ${redThenBlue} -frames:v 1 -c:v ${encoder} -f rawvideo`,
    );
    const segmentOf = (from: number, data: Buffer) => ({
      from,
      to: from + 300,
      scenes: [
        {
          at: 0,
          presenterId: 'u',
          view: 'u:back',
          picture: 'live',
          freezeId: null,
        },
      ],
      clips: [{ uid: 'u', codec, frames: [{ at: from - 50, turns: 1, data }] }],
      voices: [],
    });
    const options = { replay: { marks: [] }, longSide: 128, lenient: false };

    const first = await renderPart(
      segmentOf(1000, keyframe),
      undefined,
      options,
    );
    const broken = segmentOf(1300, Buffer.from('not a picture'));
    await expect(renderPart(broken, first.carry, options)).rejects.toThrow(
      'ffmpeg failed',
    );
    const second = await renderPart(broken, first.carry, {
      ...options,
      lenient: true,
    });

    const { head, tail } = await wrapParts(
      [...first.chunks, ...second.chunks],
      second.carry,
    );
    const frames = await readFrames(
      saved(head, first.bytes, second.bytes, tail),
      frame => ({
        size: [frame.width, frame.height],
        upright:
          isNear(colorAt(frame, 0.5, 0.2), '#FF0000') &&
          isNear(colorAt(frame, 0.5, 0.8), '#0000FF'),
        notice: isNear(colorAt(frame, 0.5, 0.2), HALO_COLOR),
      }),
    );
    expect(frames).toEqual(
      [0, 100, 200, 300, 400, 500].map(atMs => ({
        atMs,
        size: [72, 128],
        upright: atMs < 300,
        notice: atMs >= 300,
      })),
    );
  },
);
