import { SERVED_TYPES } from '../../../core/media/formats';
import { MAX_UNPACKED_PIXELS } from '../../../core/media/limits';
import { runTool } from '../ffmpeg';
import { loadSharp } from '../thumbnail';
import { endsInsideBox } from './boxes';
import { CUT_OFF, limitPixels, Unusable, type Checked } from './checked';

interface Stream {
  index: number;
  codec_type: string;
  codec_name: string;
  pix_fmt?: string;
  sample_aspect_ratio?: string;
  width: number;
  height: number;
  duration?: string;
  disposition: { attached_pic: number };
}

const LONG_SIDE = 1920;
/** Square pixels, at most `LONG_SIDE`, and the even sides that H.264 needs. */
const SCALING = [
  'scale=iw*sar:ih',
  `scale='min(iw,${LONG_SIDE})':'min(ih,${LONG_SIDE})':force_original_aspect_ratio=decrease:force_divisible_by=2`,
  'setsar=1',
].join();
const TO_H264 = `-vf ${SCALING} -fps_mode vfr -c:v libx264 -preset veryfast -crf 23 -pix_fmt yuv420p`;
/** ffmpeg only warns of a file that ends too soon. */
const ENDS_TOO_SOON = /partial file|ended prematurely|Packet corrupt/;

const words = (options: string) => options.split(' ');

async function probe(input: string[]) {
  const { stdout } = await runTool('ffprobe', [
    ...words('-show_streams -show_format -of json'),
    ...input,
  ]);
  const { streams, format } = JSON.parse(String(stdout)) as {
    streams: Stream[];
    format: { duration?: string };
  };
  const video = streams.find(
    each => each.codec_type === 'video' && !each.disposition.attached_pic,
  );
  if (!video) {
    throw new Unusable('This video has no picture.');
  }
  const sounds = streams.filter(each => each.codec_type === 'audio');
  // An iPhone adds a spatial track that only Apple can decode.
  const audio = sounds.find(each => each.codec_name === 'aac') ?? sounds.at(0);
  return { video, audio, seconds: Number(format.duration) };
}

const playsEverywhere = (video: Stream) =>
  video.codec_name === 'h264' &&
  /^yuvj?420p$/.test(video.pix_fmt ?? '') &&
  (video.sample_aspect_ratio ?? '1:1') === '1:1' &&
  Math.max(video.width, video.height) <= LONG_SIDE;

async function convert(path: string, format: string): Promise<Checked> {
  // Naming the container keeps ffmpeg from reading the file as a playlist of others.
  const container = ['webm', 'mkv'].includes(format) ? 'matroska' : 'mov';
  if (container === 'mov' && (await endsInsideBox(path))) {
    throw new Unusable(CUT_OFF);
  }
  const input = ['-f', container, '-i', path];
  const { video, audio } = await probe(input);
  limitPixels(video, MAX_UNPACKED_PIXELS);

  const output = `${path}.mp4`;
  const sound = audio
    ? `-map 0:${audio.index} -c:a ${audio.codec_name === 'aac' ? 'copy' : 'aac'}`
    : '-an';
  const { stderr } = await runTool('ffmpeg', [
    ...input,
    ...words(`-map 0:${video.index} ${sound}`),
    ...words(playsEverywhere(video) ? '-c:v copy' : TO_H264),
    ...words('-map_metadata -1 -map_chapters -1 -movflags +faststart'),
    output,
  ]);
  if (ENDS_TOO_SOON.test(String(stderr))) {
    throw new Unusable(CUT_OFF);
  }

  const served = await probe(['-i', output]);
  const posterAt = Math.min(1, Number(served.video.duration) / 3);
  const { stdout: poster } = await runTool('ffmpeg', [
    ...words(`-ss ${posterAt.toFixed(1)} -i`),
    output,
    ...words('-frames:v 1 -q:v 3 -f mjpeg -'),
  ]);
  const { width, height } = await (await loadSharp())(poster).metadata();
  return {
    kind: 'video',
    mime: SERVED_TYPES.mp4,
    path: output,
    poster,
    width,
    height,
    durationMs: Math.round(served.seconds * 1000),
  };
}

/** Makes a seekable H.264 and AAC file without metadata. What already plays everywhere is not encoded again. */
export const checkVideo = (path: string, format: string) =>
  convert(path, format).catch(cause => {
    if (cause.killed) {
      throw new Unusable(
        'This video is too long to convert. Send a part of it.',
      );
    }
    // An exit status is ffmpeg's verdict on the file. Anything else is the server's trouble.
    throw typeof cause.code === 'number'
      ? new Unusable(CUT_OFF, { cause })
      : cause;
  });
