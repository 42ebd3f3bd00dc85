import { createWatchable } from '../../../core/emitter';
import type { Drawing, Surface } from '../../../core/marks/model';
import { IN_PLACE } from '../../../core/marks/placing';
import type { PicturePoint } from '../../../core/marks/space';
import { createSerialQueue } from '../../../core/serial';
import { assessView } from '../../../core/tracking/quality';
import { notify } from '../../services/notices';
import type { Moment } from '../../types/call';
import type { MarkEditor } from '../../types/markEditor';
import { Problem } from '../../utils/errors';
import { sketchDropped, sketched } from '../slices/board';
import type { Dispatch } from '../store';
import type { LiveCall } from './joinCall';
import { eraseMarks, storeMark } from './marks';

/** Sent whole this often, a sketch does not lapse while the pen rests, and reaches a newcomer. */
const REPEAT_MS = 2000;
/** After a quick tap, how long the picture waits for the tracker to find the new mark. */
const PLACING_LIMIT_MS = 400;

const HINTS = {
  dark: 'Too dark to hold a mark. It stays fixed to the picture.',
  blank: 'Nothing here to hold on to. The mark stays fixed to the picture.',
};

/** One person's drawing in a call: holds their picture still, shows the ink to peers, and stores the mark. */
export class CallEditor implements MarkEditor {
  /** The frame that is being drawn on, shown to this person only. */
  readonly held = createWatchable<Moment | null>(null);

  // Taking the frame is asynchronous, and the pen does not wait for it.
  private readonly steps = createSerialQueue();
  private surface: Surface | null = null;
  private sent?: Drawing;
  private repeat?: ReturnType<typeof setTimeout>;
  private stopWaiting?: () => void;

  constructor(
    private readonly call: LiveCall,
    private readonly dispatch: Dispatch,
  ) {
    call.onOver(() => clearTimeout(this.repeat));
  }

  begin() {
    this.step(async () => {
      this.stopWaiting?.();
      this.surface = null;
      this.surface = await this.takeSurface();
    });
  }

  sketch(drawing: Drawing) {
    this.step(() => {
      if (this.surface) {
        this.show(drawing, this.surface);
        this.dispatch(
          sketched({
            mark: { ...drawing, ...this.surface, authorId: this.call.seat.uid },
            offset: 0,
            heardAt: null,
          }),
        );
      }
    });
  }

  finish(drawing: Drawing, pinned = false) {
    this.step(() => {
      if (this.surface) {
        const surface = pinned
          ? { ...this.surface, keyframeId: null }
          : this.surface;
        this.sent = undefined;
        this.show(drawing, surface);
        clearTimeout(this.repeat);
        void this.dispatch(
          storeMark(this.call, {
            ...drawing,
            ...surface,
            authorId: this.call.seat.uid,
          }),
        );
      }
    });
  }

  discard(id: string) {
    this.step(() => {
      clearTimeout(this.repeat);
      this.sent = undefined;
      this.call.mesh.tellAll({ kind: 'drop', id });
      this.dispatch(sketchDropped({ id, authorId: this.call.seat.uid }));
    });
  }

  /** Returns to live as soon as the new mark has its place there. */
  end() {
    this.step(() => {
      const { sightings } = this.call.anchoring;
      const awaited = this.surface?.keyframeId ? this.sent?.id : undefined;
      const release = () => {
        this.stopWaiting?.();
        this.held.set(null);
      };
      const check = () =>
        (!awaited || (sightings.get()[awaited]?.state ?? 'lost') !== 'lost') &&
        release();
      const timer = setTimeout(release, PLACING_LIMIT_MS);
      const stopChecking = sightings.subscribe(check);
      this.stopWaiting = () => {
        clearTimeout(timer);
        stopChecking();
      };
      check();
    });
  }

  erase(ids: string[]) {
    void this.dispatch(eraseMarks(this.call, ids));
  }

  point(at: PicturePoint | null) {
    this.call.pointers.point(at);
  }

  private step(work: () => void | Promise<void>) {
    this.steps(work).catch(this.call.report);
  }

  private async takeSurface(): Promise<Surface> {
    const { freezer, anchoring, session } = this.call;
    if (freezer.capturing) {
      await Promise.allSettled([freezer.capturing]);
    }
    const frozen = freezer.shown.get();
    if (frozen && !this.held.get()) {
      return { view: frozen.view, freezeId: frozen.id, keyframeId: null };
    }
    if (freezer.loading) {
      throw new Problem('The frozen view is still loading.');
    }
    const moment = this.held.get() ?? (await anchoring.capture());
    this.held.set(moment);
    const quality = session.get().screenId
      ? null
      : assessView(moment.frame.grey);
    if (quality === 'dark' || quality === 'blank') {
      notify(HINTS[quality]);
    }
    return {
      view: moment.view,
      freezeId: null,
      keyframeId:
        quality === 'good'
          ? anchoring.keyframes.share(moment.frame.grey)
          : null,
    };
  }

  /** Puts a drawing on the held picture and tells the peers. A growing stroke sends only its new points. */
  private show(drawing: Drawing, surface: Surface) {
    const offset =
      drawing.type === 'stroke' && this.sent?.id === drawing.id
        ? this.sent.points.length
        : 0;
    this.call.mesh.tellAll({
      kind: 'ink',
      mark: { ...drawing, ...surface, points: drawing.points.slice(offset) },
      offset,
    });
    this.sent = drawing;
    clearTimeout(this.repeat);
    this.repeat = setTimeout(() => {
      this.sent = undefined;
      this.show(drawing, surface);
    }, REPEAT_MS);

    const held = this.held.get();
    if (held && !held.sightings[drawing.id]) {
      this.held.set({
        ...held,
        sightings: { ...held.sightings, [drawing.id]: IN_PLACE },
      });
    }
  }
}
