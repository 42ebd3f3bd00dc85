import { isDeepStrictEqual } from 'node:util';
import { viewId, type MediaStatus } from '../../../core/calls/model';
import { queries } from '../../../core/calls/queries';
import type { Unsubscribe } from '../../../core/fields';
import {
  sessionIn,
  sessionRef,
  type StoredSession,
} from '../../calls/sessions';
import { buildQuery } from '../../shared/firestore';
import { sceneAt, type Scene } from '../segment';
import type { Expected } from './source';

/** Follows a call's documents, and notes each change of its large tile. */
export class CallWatch {
  /** When the server took this leg off the roster. */
  unseatedAt?: number;

  private statuses?: Map<string | null, MediaStatus>;
  private scenes: Scene[] = [];
  private presenterMissing = false;
  private readonly stops: Unsubscribe[];

  constructor(
    { sessionId, joinId }: { sessionId: string; joinId: string },
    public session: StoredSession,
    onError: (error: Error) => void,
  ) {
    this.stops = [
      sessionRef(sessionId).onSnapshot(snapshot => {
        const at = (snapshot.updateTime ?? snapshot.readTime).toMillis();
        this.session = sessionIn(snapshot);
        if (!this.session.roster[joinId]) {
          this.unseatedAt ??= at;
        }
        this.note(at);
      }, onError),
      buildQuery(queries.participants(sessionId)).onSnapshot(snapshot => {
        this.statuses = new Map(
          snapshot.docs.map(person => [person.id, person.get('status')]),
        );
        this.note(snapshot.readTime.toMillis());
      }, onError),
    ];
  }

  get loaded() {
    return this.scenes.length > 0;
  }

  expectedOf(uid: string): Expected {
    return {
      voice: !!this.statuses?.get(uid)?.micOn,
      picture: uid === this.session.presenterId && this.sentPicture === 'live',
    };
  }

  setMissing(uids: string[], now: number) {
    this.presenterMissing = uids.some(uid => uid === this.session.presenterId);
    this.note(now);
  }

  /** Gives the scenes up to `to`, and forgets those that are over by then. */
  cut(to: number) {
    const { scenes } = this;
    const current = scenes.indexOf(sceneAt(scenes, to));
    this.scenes = scenes.slice(current);
    return scenes.slice(0, current + 1);
  }

  close() {
    this.stops.forEach(stop => stop());
  }

  private get sentPicture(): Scene['picture'] {
    const status = this.statuses?.get(this.session.presenterId);
    if (this.session.screenId) {
      return 'live';
    }
    if (status?.paused) {
      return 'paused';
    }
    return status?.cameraOn === false ? 'off' : 'live';
  }

  private note(time: number) {
    const { session, statuses, sentPicture } = this;
    if (!statuses) {
      return;
    }
    const lost = sentPicture === 'live' && this.presenterMissing;
    const last = this.scenes.at(-1);
    const scene: Scene = {
      at: Math.max(Math.round(time), last?.at ?? 0),
      presenterId: session.presenterId,
      view: viewId(
        session,
        statuses.get(session.presenterId)?.camera ?? 'none',
      ),
      picture: lost ? 'interrupted' : sentPicture,
      freezeId: session.freeze?.id ?? null,
    };
    if (!isDeepStrictEqual({ ...last, at: scene.at }, scene)) {
      this.scenes.push(scene);
    }
  }
}
