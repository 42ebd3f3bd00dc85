/**
 * Finds a small part that was lost while it moved. It has too few features to be matched,
 * so its outline is scanned over the picture, a piece in each step.
 */
import { clamp } from '../../marks/space';
import { outlineOf, type Mark, type Track } from '../follow/mark';
import { recognise } from '../follow/place';
import { affine, chain, isWithin, originOf, shift } from '../geometry/warp';
import { lookAround, WIDE_REACH } from '../patch/lookAround';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import type { Round } from './round';

const SWEEP_FOR_MS = 4000;
/** In tracker pixels: a part believed further outside the picture is not looked for. */
const MAX_OUTSIDE = 80;
/** Steps of these shares across and down cover a picture evenly, however many are taken. */
const STRIDE = { x: 0.7549, y: 0.5698 };
/** In radians. An outline is found up to half way to the next of these. */
const TURNS = [0, 0.45, -0.45];
const PEAKS_TRIED = 2;
const EDGE_MARGIN = 36;

const isStray = (track: Track, view: View) =>
  track.confidence === 0 &&
  track.oriented &&
  view.timeMs - track.movedMs < SWEEP_FOR_MS &&
  isWithin(originOf(track.warp), view.extent, MAX_OUTSIDE);

/** Where the part should be, and then two other pieces of the picture, at one of its turns. */
function piecesFor({ warp }: Track, { serial, extent }: View) {
  const inside = (at: number, side: number) =>
    clamp(at, EDGE_MARGIN - side / 2, side / 2 - EDGE_MARGIN);
  const turn = TURNS[serial % TURNS.length];
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const { a, b, c, d } = chain(warp, affine(cos, sin, -sin, cos, 0, 0));
  const others = [2 * serial, 2 * serial + 1].map(index => ({
    x: (((index * STRIDE.x) % 1) - 0.5) * extent.width,
    y: (((index * STRIDE.y) % 1) - 0.5) * extent.height,
  }));
  return [originOf(warp), ...others].map(({ x, y }) =>
    affine(a, b, c, d, inside(x, extent.width), inside(y, extent.height)),
  );
}

function sweepFor(
  mark: Mark,
  track: Track,
  keyframe: Keyframe,
  { view, left }: Round,
) {
  const { x, y } = track.patch.point;
  const outline = outlineOf(track, keyframe.pyramid);
  return piecesFor(track, view).some(
    piece =>
      left() > 0 &&
      lookAround(outline, view.pyramid, piece, WIDE_REACH)
        .slice(0, PEAKS_TRIED)
        .some(guess =>
          recognise(mark, keyframe, chain(shift(-x, -y), guess), view, false),
        ),
  );
}

export function sweepForParts(round: Round) {
  for (const { keyframe, marks } of round.groups) {
    for (const mark of marks) {
      const { track } = mark;
      if (track && round.left() > 0 && isStray(track, round.view)) {
        sweepFor(mark, track, keyframe, round);
      }
    }
  }
}
