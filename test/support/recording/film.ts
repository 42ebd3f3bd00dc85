/** Reads a finished video with ffmpeg, as any player would. */
import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';
import { distance, type Point } from '../../../core/marks/space';
import { BEEP_HERTZ, CODE } from './signals';

const RATE = 48_000;

/** Any complaint about the file is a failure. */
async function run(program: string, file: string, options: string) {
  const { stdout, stderr } = await promisify(execFile)(
    program,
    ['-v', 'error', '-i', file, ...options.split(' ')],
    { encoding: 'buffer', maxBuffer: Infinity },
  );
  if (stderr.length > 0) {
    throw new Error(`${program}: ${stderr}`);
  }
  return stdout;
}

export async function probe(file: string) {
  const { streams, format } = JSON.parse(
    String(await run('ffprobe', file, '-show_streams -show_format -of json')),
  );
  const [video, audio] = streams;
  return { video, audio, durationMs: format.duration * 1000 };
}

export interface Frame {
  atMs: number;
  width: number;
  height: number;
  rgb: Buffer;
}

/** What `look` finds in each frame. */
export async function readFrames<T>(
  file: string,
  look: (frame: Frame) => T,
  scale = 1,
) {
  const { video } = await probe(file);
  const [width, height] = [video.width * scale, video.height * scale];
  const times = String(
    await run(
      'ffprobe',
      file,
      '-select_streams v -show_entries packet=pts -of csv=p=0',
    ),
  ).split('\n');
  const options = `-vf setpts=N/25/TB,scale=${width}:${height} -r 25 -pix_fmt rgb24 -f rawvideo -`;
  const decoder = spawn(
    'ffmpeg',
    ['-v', 'error', '-i', file, ...options.split(' ')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const found: (T & { atMs: number })[] = [];
  const rgb = Buffer.alloc(width * height * 3);
  let filled = 0;
  for await (const chunk of decoder.stdout) {
    for (let read = 0; read < chunk.length;) {
      const copied = chunk.copy(rgb, filled, read);
      read += copied;
      filled = (filled + copied) % rgb.length;
      const atMs = parseInt(times[found.length], 10);
      if (filled === 0 && atMs >= 0) {
        found.push({ ...look({ atMs, width, height, rgb }), atMs });
      }
    }
  }
  return found;
}

/** At shares of the width and height. */
export function colorAt({ width, height, rgb }: Frame, x: number, y: number) {
  const at = 3 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...rgb.subarray(at, at + 3)];
}

export const channels = (hex: string) => [...Buffer.from(hex.slice(1), 'hex')];

export const isNear = (color: number[], hex: string, within = 30) =>
  channels(hex).every(
    (value, index) => Math.abs(value - color[index]) < within,
  );

/** The size and the middle of a patch of colour, in pixels. The codec leaves specks of it far away, which do not count. */
export function findColor({ width, rgb }: Frame, hex: string) {
  const [r, g, b] = channels(hex);
  const found: Point[] = [];
  for (let at = 0; at < rgb.length; at += 3) {
    if (
      Math.abs(rgb[at] - r) +
        Math.abs(rgb[at + 1] - g) +
        Math.abs(rgb[at + 2] - b) <
      90
    ) {
      found.push({ x: (at / 3) % width, y: Math.floor(at / 3 / width) });
    }
  }
  const inside = found[found.length >> 1];
  const patch = found.filter(pixel => distance(pixel, inside) < width / 4);
  const middle = (axis: 'x' | 'y') => {
    const places = patch.map(pixel => pixel[axis]);
    return (Math.min(...places) + Math.max(...places) + 1) / 2;
  };
  return { count: patch.length, x: middle('x'), y: middle('y') };
}

/** The time that the camera drew on a picture, or null if it is not there. `place` finds the picture's points in the frame. */
export function readCode(
  frame: Frame,
  place = (x: number, y: number) => [x, y],
) {
  let code = 0;
  for (let bit = 0; bit < CODE.bits; bit++) {
    const [x, y] = place((bit + 0.5) / CODE.bits, 1 - CODE.height / 2);
    const color = colorAt(frame, x, y);
    if (isNear(color, '#FFFFFF', 110)) {
      code |= 1 << bit;
    } else if (!isNear(color, '#000000', 110)) {
      return null;
    }
  }
  return code || null;
}

/** How long after `start` a picture was filmed. */
export const sinceStart = (code: number, start: number) =>
  ((code - (start % 2 ** CODE.bits)) << (32 - CODE.bits)) >> (32 - CODE.bits);

/** For each new picture, how long the video went without one although the camera had filmed it. */
export function gapsIn(
  frames: { atMs: number; filmedMs: number }[],
  filmedMs: number[],
) {
  let next = 0;
  return frames.slice(1).map((frame, before) => {
    while (filmedMs[next] <= frames[before].filmedMs) {
      next++;
    }
    return {
      atMs: frame.atMs,
      gapMs: Math.max(0, frame.filmedMs - filmedMs[next]),
    };
  });
}

export async function readSound(file: string) {
  const bytes = await run('ffmpeg', file, `-f s16le -ac 1 -ar ${RATE} -`);
  return new Int16Array(new Uint8Array(bytes).buffer);
}

/** The strength of one pitch, from 0 to 1, in each window of the sound. */
export function strengthOf(sound: Int16Array, hertz: number, windowMs: number) {
  const size = (RATE * windowMs) / 1000;
  const turn = (2 * Math.PI * hertz) / RATE;
  const cosines = Float64Array.from({ length: size }, (_, at) =>
    Math.cos(turn * at),
  );
  const sines = Float64Array.from({ length: size }, (_, at) =>
    Math.sin(turn * at),
  );
  return Array.from(
    { length: Math.floor(sound.length / size) },
    (_, window) => {
      let [real, imaginary] = [0, 0];
      for (let at = 0; at < size; at++) {
        real += sound[window * size + at] * cosines[at];
        imaginary += sound[window * size + at] * sines[at];
      }
      return Math.hypot(real, imaginary) / (size * 0x4000);
    },
  );
}

/** The longest time for which a voice is not heard, leaving out the first and last half second. */
export function longestSilenceMs(sound: Int16Array, hertz: number) {
  let [silent, longest] = [0, 0];
  for (const strength of strengthOf(sound, hertz, 20).slice(25, -25)) {
    silent = strength < 0.05 ? silent + 20 : 0;
    longest = Math.max(longest, silent);
  }
  return longest;
}

/** For each beep that is heard, how long after the picture of its moment it comes. */
export function soundLagsMs(
  sound: Int16Array,
  beepsMs: number[],
  frames: { atMs: number; filmedMs: number }[],
) {
  const loud = strengthOf(sound, BEEP_HERTZ, 5).map(
    strength => strength > 0.08,
  );
  const onsets = loud.flatMap((on, at) =>
    on && !loud[at - 1] ? [at * 5] : [],
  );
  return beepsMs.flatMap(beepMs => {
    const heardMs = onsets.find(at => Math.abs(at - beepMs) < 450);
    const frame = frames.find(
      ({ filmedMs }) => Math.abs(filmedMs - beepMs) < 150,
    );
    return heardMs && frame
      ? [heardMs - beepMs - (frame.atMs - frame.filmedMs)]
      : [];
  });
}
