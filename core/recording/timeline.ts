/** What a video's player shows at each time, and the points that it can jump to. */
import type { CallMoment, VideoMark } from './model';

/** Long enough to be noticed, and short enough that the picture has not moved far. */
const MARK_SHOWS_MS = 2000;
/** A player can land a little before the time that it was sent to. */
const SEEK_SLACK_MS = 100;

export const marksAt = <M extends { atMs: number }>(
  marks: M[],
  positionMs: number,
) =>
  marks.filter(
    ({ atMs }) =>
      positionMs >= atMs - SEEK_SLACK_MS && positionMs < atMs + MARK_SHOWS_MS,
  );

export type TimelinePoint = Omit<CallMoment, 'kind'> & {
  kind: CallMoment['kind'] | 'marks';
};

/** In order of time. Marks drawn during one pause are one point, named by their first text. */
export function timelinePoints(
  moments: CallMoment[],
  marks: Pick<VideoMark, 'atMs' | 'text'>[],
): TimelinePoint[] {
  const pauses = new Map<number, string | null>();
  for (const { atMs, text } of marks) {
    pauses.set(atMs, pauses.get(atMs) ?? text);
  }
  const drawn = [...pauses].map(([atMs, text]): TimelinePoint => ({
    kind: 'marks',
    atMs,
    text,
  }));
  return [...moments, ...drawn].sort((a, b) => a.atMs - b.atMs);
}
