// Files as phones write them. Every picture has four coloured quarters, which tell which way is up.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

const COLORS = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
};
export const UPRIGHT = {
  width: 192,
  height: 128,
  quarters: Object.keys(COLORS),
};
export const PLACE = '+59.3293+018.0686/';

export function uprightPicture() {
  const quarters = UPRIGHT.quarters.map(
    (fill, at) =>
      `<rect x="${(at % 2) * 96}" y="${(at >> 1) * 64}" width="96" height="64" fill="${fill}"/>`,
  );
  return sharp(
    Buffer.from(`<svg width="192" height="128">${quarters.join('')}</svg>`),
  ).removeAlpha();
}

/** A picture's size and quarters as its pixels lie, whatever its metadata says. */
export async function lookOf(picture: Buffer) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const quarters = [0, 1, 2, 3].map(at => {
    const x = Math.floor(((at % 2) + 0.5) * (width / 2));
    const y = Math.floor(((at >> 1) + 0.5) * (height / 2));
    return Object.keys(COLORS).find(name =>
      COLORS[name].every(
        (value, channel) =>
          Math.abs(value - data[3 * (y * width + x) + channel]) < 70,
      ),
    );
  });
  return { width, height, quarters };
}

/** Runs a tool in a folder that holds `input` as "in", and gives the file "out" or else what it printed. */
function run(tool: string, args: string, input: Buffer) {
  const cwd = mkdtempSync(path.join(tmpdir(), 'media-'));
  try {
    writeFileSync(path.join(cwd, 'in'), input);
    const printed = execFileSync(tool, `-v error ${args}`.split(' '), {
      cwd,
      stdio: 'pipe',
    });
    return args.endsWith(' out')
      ? readFileSync(path.join(cwd, 'out'))
      : printed;
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

export const probe = (video: Buffer) =>
  JSON.parse(
    String(run('ffprobe', '-show_streams -show_format -of json in', video)),
  );

export const firstFrame = (video: Buffer) =>
  run('ffmpeg', '-i in -frames:v 1 -f mjpeg out', video);

/** How each EXIF orientation stores an upright picture: mirrored first, and then turned. */
const STORED = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [270, true],
  [270, false],
  [90, true],
  [90, false],
] as const;

export async function jpegFromPhone(orientation: number) {
  const [turn, mirrored] = STORED[orientation - 1];
  return sharp(await uprightPicture().flop(mirrored).png().toBuffer())
    .rotate(turn)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 19/1 45/1' },
    })
    .jpeg()
    .toBuffer();
}

const film = async (options: string) =>
  run(
    'ffmpeg',
    `-f image2 -c:v png -loop 1 -r 10 -i in -f lavfi -i sine -t 2 -metadata location=${PLACE} ${options} out`,
    await uprightPicture().png().toBuffer(),
  );

const HEVC = '-c:v libx265 -preset ultrafast -tag:v hvc1';

export const webm = () => film('-c:v libvpx -c:a libopus -live 1 -f webm');
export const mp4 = () => film('-pix_fmt yuv420p -movflags +faststart -f mp4');
export const soundOnlyMp4 = () => film('-vn -f mp4');

/** Stored on its side, with a matrix that turns it a quarter clockwise. */
export async function rotatedMov(codec = `${HEVC} -pix_fmt yuv420p10le`) {
  const video = await film(`-vf transpose=cclock ${codec} -f mov`);
  const matrix = video.indexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((factor, at) =>
    video.writeInt32BE(factor * 0x10000, matrix + 4 * at),
  );
  return video;
}

const numbers = (bytes: number, ...values: number[]) =>
  Buffer.from(
    values.map(value => value.toString(16).padStart(2 * bytes, '0')).join(''),
    'hex',
  );

function box(type: string, ...parts: (Buffer | string)[]) {
  const body = Buffer.concat([type, ...parts].map(part => Buffer.from(part)));
  return Buffer.concat([numbers(4, body.length + 4), body]);
}

function boxIn(file: Buffer, type: string) {
  const start = file.indexOf(type) - 4;
  return file.subarray(start, start + file.readUInt32BE(start));
}

/** One HEVC frame, stored on its side, in a HEIF container that says to turn it. No tool at hand writes HEIC. */
export async function heic() {
  const video = await film(
    `-an -frames:v 1 -vf transpose=clock ${HEVC} -pix_fmt yuv420p -f mp4`,
  );
  const data = boxIn(video, 'mdat');
  const plain = numbers(4, 0);
  const header = (dataAt: number) =>
    Buffer.concat([
      box('ftyp', 'heic', plain, 'mif1heic'),
      box(
        'meta',
        plain,
        box('hdlr', plain, plain, 'pict', Buffer.alloc(13)),
        box('pitm', plain, numbers(2, 1)),
        box(
          'iloc',
          plain,
          numbers(2, 0x4400, 1, 1, 0, 1),
          numbers(4, dataAt, data.length - 8),
        ),
        box(
          'iinf',
          plain,
          numbers(2, 1),
          box('infe', numbers(2, 0x200, 0, 1, 0), 'hvc1\0'),
        ),
        box(
          'iprp',
          box(
            'ipco',
            boxIn(video, 'hvcC'),
            box('ispe', numbers(4, 0, UPRIGHT.height, UPRIGHT.width)),
            box('irot', numbers(1, 1)),
          ),
          box('ipma', numbers(4, 0, 1), numbers(1, 0, 1, 3, 0x81, 2, 0x83)),
        ),
      ),
    ]);
  return Buffer.concat([header(header(0).length + 8), data]);
}

/** A small JPEG whose header claims a picture of 60,000 pixels a side. */
export async function absurdJpeg() {
  const jpeg = await uprightPicture().jpeg().toBuffer();
  numbers(2, 60_000, 60_000).copy(jpeg, jpeg.indexOf('ffc0', 'hex') + 5);
  return jpeg;
}

export const cutOff = (file: Buffer) =>
  file.subarray(0, Math.floor(file.length * 0.8));
