import { readFile } from 'node:fs/promises';
import { SERVED_TYPES } from '../../../core/media/formats';
import { MAX_PIXELS, MAX_UNPACKED_PIXELS } from '../../../core/media/limits';
import { loadSharp } from '../thumbnail';
import { CUT_OFF, limitPixels, Unusable, type Checked } from './checked';

/** Android cannot draw a bitmap of over 100 MB. */
const SERVED_PIXELS = 25_000_000;
/** Screenshots and drawings, which JPEG would smear. */
const LOSSLESS = ['png', 'gif'];

async function openHeic(path: string) {
  const { default: heic } = await import('heic-decode');
  const pictures = await heic.all({ buffer: await readFile(path) });
  try {
    const [{ width, height, decode }] = pictures;
    limitPixels({ width, height }, MAX_UNPACKED_PIXELS);
    return (await loadSharp())((await decode()).data, {
      raw: { width, height, channels: 4 },
    });
  } finally {
    pictures.dispose();
  }
}

async function convert(path: string, format: string): Promise<Checked> {
  const image =
    format === 'heic'
      ? await openHeic(path)
      : // Some phones write JPEGs that earn a warning and are fine.
        (await loadSharp())(path, { failOn: 'error', limitInputPixels: false });
  const { autoOrient: size } = await image.metadata();
  limitPixels(size, MAX_PIXELS);
  const scale = Math.sqrt(SERVED_PIXELS / (size.width * size.height));
  const served = LOSSLESS.includes(format) ? 'png' : 'jpg';
  const output = `${path}.${served}`;
  // Writing a picture anew drops all its metadata, the location included.
  image
    .autoOrient()
    .resize(scale < 1 ? { width: Math.ceil(size.width * scale) } : {})
    .flatten({ background: 'white' });
  const { width, height } = await (
    served === 'png' ? image.png() : image.jpeg({ quality: 92 })
  ).toFile(output);
  return {
    kind: 'photo',
    mime: SERVED_TYPES[served],
    path: output,
    poster: output,
    width,
    height,
  };
}

/** Makes an upright JPEG or PNG without metadata. */
export const checkPhoto = (path: string, format: string) =>
  convert(path, format).catch(cause => {
    // The decoders' errors have no code, and those of the system do.
    throw cause instanceof Unusable || cause.code
      ? cause
      : new Unusable(CUT_OFF, { cause });
  });
