import { clamp, type Size } from '../../../core/marks/space';
import { sceneAt, type Segment } from '../segment';
import { Compositor, type LiveView } from './compositor';
import { decodePictures } from './decoder';
import { encodeJpeg, encodePictures } from './encoder';
import { Follower, type Followed } from './follower';
import { h264Format, type TrackFormat } from './mp4';
import type { Replay } from './replay';
import { placeIn, type Picture } from './yuv';

/** A frame is made for each one that was sent, within these bounds, so that marks and freezes show on a still picture too. */
const FRAME_MS = { least: 25, most: 150, idle: 100 };
const WIDEST = 16 / 9;

/** What one part's video hands to the next. */
export interface FilmCarry {
  size: Size;
  format: TrackFormat;
  followed?: Followed;
  poster: { jpeg: Buffer; interest: number };
}

/** A recording has one size, in the shape of its first picture. */
export async function chooseSize(segment: Segment, longSide: number) {
  const square = { width: longSide, height: longSide };
  let aspect = WIDEST;
  for await (const first of decodePictures(segment, square)) {
    aspect = clamp(first.width / first.height, 1 / WIDEST, WIDEST);
    break;
  }
  const { width, height } = placeIn({ width: aspect, height: 1 }, square);
  return { width, height };
}

/** Decodes a segment, burns its marks and freezes in, and encodes it. Only a few frames are in memory at a time. */
export async function renderFilm(
  segment: Segment,
  replay: Replay,
  before: Pick<FilmCarry, 'size'> & Partial<FilmCarry>,
) {
  const { from, to, scenes } = segment;
  const { size } = before;
  const follower = new Follower(replay, before.followed);
  const compositor = new Compositor(size, replay);
  const durations: number[] = [];
  let best: { frame?: Picture; interest: number } = {
    interest: before.poster?.interest ?? -1,
  };

  async function* frames() {
    const pictures = decodePictures(segment, size);
    try {
      let next = (await pictures.next()).value;
      let live: LiveView | undefined;
      for (let time = from; time < to;) {
        const scene = sceneAt(scenes, time);
        while (next && next.at <= time) {
          const { view } = sceneAt(scenes, next.at);
          await follower.step(next, view);
          live = { picture: next, view, sightings: follower.sightings };
          next = (await pictures.next()).value;
        }
        // The last picture from before the camera went off must not come back with it.
        live = scene.picture === 'live' ? live : undefined;
        const { frame, interest } = await compositor.frameAt(time, scene, live);
        if (interest > best.interest) {
          const planes = Buffer.from(frame.planes);
          best = { interest, frame: { ...frame, planes } };
        }
        yield frame.planes;

        const wait = (next?.at ?? Infinity) - time;
        const duration = Math.min(
          wait > FRAME_MS.most ? FRAME_MS.idle : Math.max(wait, FRAME_MS.least),
          to - time,
        );
        durations.push(duration);
        time += duration;
      }
    } finally {
      await pictures.return(undefined);
    }
  }

  const encoded = await encodePictures(size, frames());
  if (encoded.frames.length !== durations.length) {
    throw new Error('The encoder did not give one frame for each picture.');
  }
  const carry: FilmCarry = {
    size,
    format: h264Format(size, encoded.sequenceSet, encoded.pictureSet),
    followed: follower.save(),
    poster: {
      interest: best.interest,
      jpeg: best.frame
        ? await encodeJpeg(best.frame)
        : (before.poster?.jpeg ?? Buffer.alloc(0)),
    },
  };
  const samples = encoded.frames.map((frame, index) => ({
    ...frame,
    duration: durations[index],
  }));
  return { samples, carry };
}
