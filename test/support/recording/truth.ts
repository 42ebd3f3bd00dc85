/** What a recording should show, worked out from the scene camera and the stored marks. */
import { Painter } from '../../../backend/recording/finish/painter';
import { holdOf } from '../../../core/marks/anchors';
import { shapeOf } from '../../../core/marks/shapes';
import { fitPicture, type Size } from '../../../core/marks/space';
import { decodeKeyframe } from '../../../core/tracking';
import { sceneToPicture } from '../../../dev/scene/camera';
import { stored } from '../calls';
import { readCode, type Frame } from './film';
import { aimAt } from './signals';

/** Where the object under a mark is in the picture with a given code, in pixels. The camera only pans. */
export async function objectUnder(mark, size: Size) {
  const { bytes } = await stored(
    `sessions/${mark.sessionId}/keyframes/${mark.keyframeId}`,
  );
  const { pixels, ...keyframe } = decodeKeyframe(bytes);
  const rgb = Buffer.from([...pixels].flatMap(grey => [grey, grey, grey]));
  const shiftAt = (code: number) => sceneToPicture(aimAt(code), size).slice(4);
  const [drawnX, drawnY] = shiftAt(readCode({ ...keyframe, rgb }));
  const { point } = holdOf(mark);
  return (code: number) => {
    const [x, y] = shiftAt(code);
    return {
      x: point.x * size.width + x - drawnX,
      y: point.y * size.height + y - drawnY,
    };
  };
}

/** Gives the share of a fixed text's letters and ground that a frame has wrong. */
export function textChecker(mark, size: Size) {
  const shape = shapeOf(mark, fitPicture(size, size));
  const [patch] = new Painter(size).marks([{ shape, opacity: 1 }]);
  return ({ rgb }: Frame) => {
    let [lit, wrong] = [0, 0];
    for (let at = 0; at < patch.width * patch.height; at++) {
      const [, green, , alpha] = patch.rgba.subarray(4 * at, 4 * at + 4);
      const pixel =
        (patch.y + Math.floor(at / patch.width)) * size.width +
        patch.x +
        (at % patch.width);
      if (alpha > 200) {
        lit += Number(green > 128);
        wrong += Number(Math.abs(rgb[3 * pixel + 1] - green) > 100);
      }
    }
    return wrong / lit;
  };
}
