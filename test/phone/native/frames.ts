// Our frame module, on a camera that films the drawn machine wherever `phone.aim` points.
import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { trackingSize } from '../../../core/tracking/settings';
import { sceneToPicture } from '../../../dev/scene/camera';
import { drawMachine } from '../../../dev/scene/machine';
import type { Spec } from '../../../src/platform/phone/specs/NativeFrames';
import { phone } from './system';
import { trackKey, tracks } from './tracks';

export const PICTURE = { width: 360, height: 640 };
const FRAME_MS = 33;

let machine;
let attached: string | undefined;
let latest: { aim: object; pixels: Buffer } | undefined;

function film(aim) {
  const { rgba, width, height } = (machine ??= drawMachine());
  const [cos, sin, , , left, top] = sceneToPicture(aim, PICTURE);
  const area = cos * cos + sin * sin;
  const pixels = Buffer.alloc(PICTURE.width * PICTURE.height);
  for (let at = 0; at < pixels.length; at++) {
    const u = (at % PICTURE.width) + 0.5 - left;
    const v = Math.floor(at / PICTURE.width) + 0.5 - top;
    const x = Math.floor((cos * u + sin * v) / area);
    const y = Math.floor((cos * v - sin * u) / area);
    if (x >= 0 && x < width && y >= 0 && y < height) {
      pixels[at] = rgba[4 * (y * width + x) + 1];
    }
  }
  return { aim, pixels };
}

const latestPicture = () =>
  sharp(latest.pixels, { raw: { ...PICTURE, channels: 1 } });

const fromJpeg = (jpeg: string) => sharp(Buffer.from(jpeg, 'base64'));

const toJpeg = async (picture, quality: number) =>
  (
    await picture.jpeg({ quality: Math.round(100 * quality) }).toBuffer()
  ).toString('base64');

async function greyText(picture, longSide: number) {
  const size = trackingSize(await picture.metadata(), longSide);
  const grey = await picture.resize(size).greyscale().raw().toBuffer();
  const halved = grey.map(value => Math.max(1, value >> 1));
  return { ...size, text: halved.toString('latin1') };
}

const describeLatest = async (longSide: number) => ({
  ...PICTURE,
  grey: await greyText(latestPicture(), longSide),
});

const Frames: Spec = {
  attach(connectionId, trackId) {
    const key = trackKey(connectionId, trackId);
    attached = tracks.has(key) ? key : undefined;
  },
  detach() {
    attached = latest = undefined;
  },
  async nextFrame(longSide) {
    await new Promise(resolve => setTimeout(resolve, FRAME_MS));
    if (!tracks.get(attached)?.enabled) {
      return null;
    }
    latest = latest?.aim === phone.aim ? latest : film(phone.aim);
    return describeLatest(longSide);
  },
  hold: async (longSide, quality) =>
    latest
      ? {
          jpeg: await toJpeg(latestPicture(), quality),
          frame: await describeLatest(longSide),
        }
      : null,
  greyOf: (jpeg, longSide) => greyText(fromJpeg(jpeg), longSide),
  // Only the first layer is painted. Tests read the figures from the call.
  compose: jest.fn((width, height, [{ jpeg }], _, quality) =>
    toJpeg(fromJpeg(jpeg).resize(width, height), quality),
  ),
};

export const modules = { Frames };
