import { useEffect } from 'react';
import { v4 as uuid } from 'uuid';
import { viewId } from '../../../core/calls/model';
import type { Watchable } from '../../../core/emitter';
import {
  formatLength,
  lengthMm,
  type Unit,
} from '../../../core/measure/length';
import type { SurfaceView } from '../../../core/measure/model';
import { drawTape, type TapePart } from '../../../core/measure/tape';
import { LAPSE_MS, sketchDropped, sketched } from '../../redux/slices/board';
import { useCall } from '../call/useCall';
import { useSend } from '../useStore';

/** Shows everyone the line and its label, as ink that is still being drawn and so is never stored. */
export function useTape(view: Watchable<SurfaceView>, unit: Unit) {
  const { seat, session, mesh, anchoring } = useCall();
  const send = useSend();

  useEffect(() => {
    const authorId = seat.uid;
    const ids = [uuid(), uuid()];
    const surface = {
      view: viewId(session.get(), 'back'),
      freezeId: null,
      keyframeId: null,
    };
    let shown = 0;

    function show(parts: TapePart[]) {
      parts.forEach((part, index) => {
        const mark = { ...part, ...surface, id: ids[index] };
        mesh.tellAll({ kind: 'ink', mark, offset: 0 });
        send(
          sketched({ mark: { ...mark, authorId }, offset: 0, heardAt: null }),
        );
      });
      for (const id of ids.slice(parts.length, shown)) {
        mesh.tellAll({ kind: 'drop', id });
        send(sketchDropped({ id, authorId }));
      }
      shown = parts.length;
    }

    function draw() {
      const picture = anchoring.picture.get();
      const mm = lengthMm(view.get());
      const label = mm === null ? null : formatLength(mm, unit);
      show(picture ? drawTape(view.get(), picture, label) : []);
    }

    draw();
    const stopWatching = view.subscribe(draw);
    // During a freeze the view rests, and the others' copies would lapse.
    const repeat = setInterval(draw, LAPSE_MS / 4);
    return () => {
      stopWatching();
      clearInterval(repeat);
      show([]);
    };
  }, [view, unit, seat, session, mesh, anchoring, send]);
}
