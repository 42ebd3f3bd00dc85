import {
  alignFrames,
  BROWSER_TRACKING,
  createTracker,
} from '../../../../core/tracking';
import { bitmapOf, greyOf } from './pixels';
import type { Commands, Picture } from './worker';

const tracker = createTracker(BROWSER_TRACKING);

function consume(picture: Picture) {
  if ('pixels' in picture) {
    return picture;
  }
  const grey = greyOf(picture);
  picture.close();
  return grey;
}

const commands: Commands = {
  addKeyframe: (id, frame) => tracker.addKeyframe(id, frame),
  removeKeyframe: id => tracker.removeKeyframe(id),
  setAnchor: anchor => tracker.setAnchor(anchor),
  removeAnchor: id => tracker.removeAnchor(id),
  step: (frame, timeMs) => tracker.step(consume(frame), timeMs),
  align: async (from, to) =>
    alignFrames(consume(await bitmapOf(from)), consume(await bitmapOf(to))),
};

globalThis.onmessage = async ({
  data: { name, args },
}: MessageEvent<{ name: keyof Commands; args: unknown[] }>) => {
  try {
    const result = await Reflect.apply(commands[name], undefined, args);
    if (name === 'step' || name === 'align') {
      postMessage(result);
    }
  } catch (error) {
    // A rejection alone would not reach the page.
    reportError(error);
  }
};
