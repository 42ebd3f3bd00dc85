import { useEffect, useMemo, useState } from 'react';
import type { WithId } from '../../../core/fields';
import { MAX_MARKS } from '../../../core/marks/limits';
import type { Drawing } from '../../../core/marks/model';
import { audiencesOf, type Item } from '../../../core/media/model';
import type { CallMoment, VideoMark } from '../../../core/recording/model';
import { marksAt, timelinePoints } from '../../../core/recording/timeline';
import { notify, notifyError } from '../../services/notices';
import {
  eraseVideoMarks,
  saveVideoMark,
  watchCallMoments,
  watchVideoMarks,
} from '../../services/recording/videoMarks';
import type { MarkEditor } from '../../types/markEditor';
import { errorCode } from '../../utils/errors';
import { useMember } from '../useAccount';

/** Rules refuse a mark that is sent again after a cut, and those of a deleted video, whose screen says so already. */
const report = (error: unknown) =>
  errorCode(error) !== 'permission-denied' && notifyError(error);

/** A video's timeline, the marks that show at a position, and the editor that draws there. */
export function useVideoMarks(item: Item, positionMs: number) {
  const member = useMember();
  // A video that is only shared with this person plays without marks.
  const markable = audiencesOf(member).includes(item.audience);
  const [moments, setMoments] = useState<CallMoment[]>([]);
  const [stored, setStored] = useState<WithId<VideoMark>[]>([]);
  const [drawnIds, setDrawnIds] = useState<string[]>([]);
  const [erasedIds, setErasedIds] = useState<string[]>([]);
  const [sketch, setSketch] = useState<Drawing>();

  useEffect(() => {
    const stops = markable
      ? [
          watchCallMoments(item.id, setMoments, report),
          watchVideoMarks(item.id, setStored, report),
        ]
      : [];
    return () => stops.forEach(stop => stop());
  }, [item.id, markable]);

  const standing = useMemo(
    () => stored.filter(({ id }) => !erasedIds.includes(id)),
    [stored, erasedIds],
  );
  const shown = marksAt(standing, positionMs);
  // Until their writes are confirmed, the listener can give marks out of order.
  const newestOwn = shown
    .filter(({ authorId }) => authorId === member.id)
    .sort((a, b) => drawnIds.indexOf(a.id) - drawnIds.indexOf(b.id))
    .pop();

  const editor: MarkEditor = {
    sketch: setSketch,
    discard: () => setSketch(undefined),
    finish(drawing) {
      setSketch(undefined);
      if (standing.length >= MAX_MARKS) {
        notify(`A video holds up to ${MAX_MARKS} marks. Erase some first.`);
        return;
      }
      const atMs = Math.floor(Math.min(positionMs, item.durationMs ?? 0));
      setDrawnIds(ids => [...ids, drawing.id]);
      // The listener brings it a moment later, which would show as a blink.
      setStored(marks => [
        ...marks,
        { ...drawing, atMs, authorId: member.id, createdAt: Date.now() },
      ]);
      saveVideoMark(item.id, drawing, atMs).catch(report);
    },
    erase(ids) {
      const marks = shown.filter(({ id }) => ids.includes(id));
      if (marks.length > 0) {
        setErasedIds(erased => [...erased, ...ids]);
        eraseVideoMarks(item.id, marks).catch(error => {
          setErasedIds(erased => erased.filter(id => !ids.includes(id)));
          report(error);
        });
      }
    },
  };

  return {
    points: useMemo(
      () => timelinePoints(moments, standing),
      [moments, standing],
    ),
    marks: sketch ? [...shown, sketch] : shown,
    editor: markable ? editor : undefined,
    canUndo: !!newestOwn,
    undo: () => newestOwn && editor.erase([newestOwn.id]),
  };
}
