import type { Size } from '../../../core/marks/space';
import { NAL, nalType, nalUnits } from '../h264';
import { runFfmpeg, type Input } from './ffmpeg';
import type { Picture } from './yuv';

// Without B-frames, frames come out in the order that they are shown. `stitchable`
// gives every part the same parameter sets.
const H264 =
  '-c:v libx264 -preset superfast -profile:v main -crf 26 -maxrate 3M -bufsize 6M -g 60 -bf 0 ' +
  '-threads 2 -x264-params stitchable=1 -colorspace smpte170m -color_range tv -f h264';

const raw = ({ width, height }: Size, data: Input['data']): Input => ({
  options: `-f rawvideo -pix_fmt yuv420p -s ${width}x${height} -r 30`,
  data,
});

export interface EncodedFrame {
  key: boolean;
  /** With its length first, as an MP4 holds it. */
  data: Buffer;
}

export async function encodePictures(size: Size, planes: Input['data']) {
  const units = nalUnits(await runFfmpeg([raw(size, planes)], H264));
  const ofType = (...types: number[]) =>
    units.filter(unit => types.includes(nalType(unit)));
  const frames = ofType(NAL.slice, NAL.keySlice).map((unit): EncodedFrame => {
    const length = Buffer.alloc(4);
    length.writeUInt32BE(unit.length);
    return {
      key: nalType(unit) === NAL.keySlice,
      data: Buffer.concat([length, unit]),
    };
  });
  const [sequenceSet] = ofType(NAL.sequenceSet);
  const [pictureSet] = ofType(NAL.pictureSet);
  return { frames, sequenceSet, pictureSet };
}

export const encodeJpeg = (picture: Picture) =>
  runFfmpeg(
    [raw(picture, [picture.planes])],
    '-pix_fmt yuvj420p -q:v 4 -f mjpeg',
  );
