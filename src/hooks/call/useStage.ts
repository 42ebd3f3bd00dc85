import { useEffect, useMemo, useState } from 'react';
import { viewId } from '../../../core/calls/model';
import { createWatchable } from '../../../core/emitter';
import { marksOn } from '../../../core/marks/model';
import { CallEditor } from '../../redux/call/CallEditor';
import { standingMarks } from '../../redux/slices/board';
import { useAppStore, useSelect } from '../useStore';
import { useWatched } from '../useWatched';
import { useCall, useSession } from './useCall';
import type { Person } from './usePeople';

/** What the large tile shows: the frame being drawn on, else the frozen still, else the live video. */
export function useStage(presenter: Person | undefined) {
  const call = useCall();
  const session = useSession();
  const store = useAppStore();
  const { anchoring } = call;
  const [editor] = useState(() => new CallEditor(call, store.dispatch));

  const liveView = viewId(session, presenter?.camera ?? 'none');
  const track = presenter?.video ?? null;
  const tracking = !session.screenId;
  useEffect(
    () => anchoring.show(liveView, track, tracking),
    [anchoring, liveView, track, tracking],
  );

  const standing = useSelect(standingMarks);
  useEffect(() => {
    const { unconfirmed } = store.getState().board;
    anchoring.follow(
      marksOn(standing, liveView),
      mark => !(mark.id in unconfirmed),
    );
  }, [anchoring, store, standing, liveView]);

  const livePicture = useWatched(anchoring.picture);
  const held = useWatched(editor.held);
  const anyFreeze = useWatched(call.freezer.shown);
  const frozen = held ? null : anyFreeze;
  const fixed = held ?? frozen;
  const view = fixed?.view ?? liveView;
  const fixedSightings = fixed?.sightings;

  return {
    editor,
    track,
    held,
    frozen,
    picture: held?.frame ?? frozen?.still ?? (track && livePicture),
    mirrored: !frozen && !!presenter?.mirrored,
    tracking: tracking && !frozen,
    marks: useMemo(
      () => marksOn(standing, view, frozen?.id),
      [standing, view, frozen?.id],
    ),
    sightings: useMemo(
      () =>
        fixedSightings ? createWatchable(fixedSightings) : anchoring.sightings,
      [anchoring, fixedSightings],
    ),
  };
}
