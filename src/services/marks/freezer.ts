import { v4 as uuid } from 'uuid';
import { createWatchable } from '../../../core/emitter';
import type { Unsubscribe } from '../../../core/fields';
import { isStrained } from '../../../core/peer/budget';
import { createSerialQueue } from '../../../core/serial';
import type { FrozenView } from '../../types/call';
import type { Connection } from '../call/connection';
import { askCalls } from '../call/entry';
import { device } from '../environment';
import type { Anchoring } from './anchoring';
import type { Sharpener } from './sharpener';
import { fitStill, saveFrozenView, watchFrozenView } from './stills';

/** A write to Firestore cannot be paced, so on a weak link the stored still is small. */
const WEAK_LINK_BYTES = 16 * 1024;
/** With no peer to judge the link by, it must pass a weak one before that looks like a cut. */
const UNKNOWN_LINK_BYTES = 64 * 1024;
/** How long the session may take to show a change that the server has confirmed. */
const CATCH_UP_MS = 10_000;

/** The frozen view. One's own freeze and unfreeze show at once, and the session has the last word. */
export class Freezer {
  readonly shown = createWatchable<FrozenView | null>(null);
  /** The best still that the latest freeze will get. */
  sharpest?: Promise<FrozenView['still']>;

  /** Someone has frozen the view, and their still is on its way. */
  loading = false;
  /** One's own freeze, until its frame is taken. */
  capturing?: Promise<FrozenView>;

  private readonly requests = createSerialQueue();
  private unanswered = 0;
  /** Freezes that have ended or lost to another. The server's answer can tell that before the session does. */
  private readonly ended = new Set<string>();
  private stopLoading?: Unsubscribe;
  private catchUp?: ReturnType<typeof setTimeout>;
  private left = false;

  constructor(
    private readonly call: Connection,
    private readonly anchoring: Anchoring,
    private readonly sharpener: Sharpener,
  ) {
    let followed = this.sessionFreezeId;
    call.session.subscribe(() => {
      if (followed !== this.sessionFreezeId) {
        if (followed) {
          this.ended.add(followed);
        }
        followed = this.sessionFreezeId;
        this.review();
      }
    });
    call.onOver(() => {
      this.left = true;
      this.stopFollowing();
    });
    this.followSession();
  }

  async freeze() {
    if (this.capturing || this.shown.get()) {
      return;
    }
    this.capturing = this.capture().finally(() => (this.capturing = undefined));
    const frozen = await this.capturing;
    await this.request(frozen, async () => {
      await saveFrozenView(this.call.seat, {
        ...frozen,
        still: await fitStill(frozen.still, this.stillLimit),
      });
      const won =
        !this.left && (await askCalls('freeze', this.keyOf(frozen.id))).won;
      if (!won) {
        this.ended.add(frozen.id);
      }
      return won;
    });
  }

  async unfreeze() {
    const freezeId = this.shown.get()?.id ?? this.sessionFreezeId;
    if (freezeId) {
      await this.request(null, async () => {
        await askCalls('unfreeze', this.keyOf(freezeId));
        this.ended.add(freezeId);
        return true;
      });
    }
  }

  /** Whether a freeze may stand, once the server has had its say. Rules refuse its marks before that, and after its end. */
  stands(freezeId: string) {
    return this.requests(() => !this.ended.has(freezeId));
  }

  private get stillLimit() {
    const peers = this.call.mesh.peers.get();
    if (peers.length === 0) {
      return UNKNOWN_LINK_BYTES;
    }
    return peers.some(isStrained) ? WEAK_LINK_BYTES : undefined;
  }

  private get sessionFreezeId() {
    return this.call.session.get().freeze?.id;
  }

  /** The session says nothing newer than the server's last answer. */
  private get sessionLags() {
    const [stored, shown] = [this.sessionFreezeId, this.shown.get()?.id];
    return (
      !!this.catchUp &&
      (!stored || this.ended.has(stored)) &&
      !(shown && this.ended.has(shown))
    );
  }

  private keyOf(freezeId: string) {
    return { sessionId: this.call.seat.sessionId, freezeId };
  }

  private async capture(): Promise<FrozenView> {
    const { view, frame, sightings } = await this.anchoring.capture();
    const id = uuid();
    this.sharpener.offer(id, frame);
    return { id, view, sightings, still: await frame.still() };
  }

  private request(hoped: FrozenView | null, ask: () => Promise<boolean>) {
    this.unanswered += 1;
    this.stopFollowing();
    this.show(hoped);
    return this.requests(async () => {
      let granted = false;
      try {
        granted = await ask();
      } finally {
        this.unanswered -= 1;
        if (granted && this.mayFollow) {
          this.catchUp = setTimeout(() => this.followSession(), CATCH_UP_MS);
        }
        this.review();
      }
    });
  }

  private get mayFollow() {
    return this.unanswered === 0 && !this.left;
  }

  private review() {
    if (this.mayFollow && !this.sessionLags) {
      this.followSession();
    }
  }

  private stopFollowing() {
    this.loading = false;
    this.stopLoading?.();
    clearTimeout(this.catchUp);
    this.catchUp = undefined;
  }

  private followSession() {
    this.stopFollowing();
    const freezeId = this.sessionFreezeId;
    if (freezeId === this.shown.get()?.id) {
      return;
    }
    this.shown.set(null);
    if (freezeId) {
      this.loading = true;
      const onFound = (frozen: FrozenView) => {
        this.stopFollowing();
        this.show(frozen);
      };
      this.stopLoading = watchFrozenView(
        this.call.seat.sessionId,
        freezeId,
        onFound,
        this.call.report,
      );
    }
  }

  private show(frozen: FrozenView | null) {
    this.shown.set(frozen);
    device().haptic();
    if (frozen) {
      this.sharpest = this.sharpener
        .sharpen(frozen.id, frozen.still)
        .catch(error => {
          console.warn('A frozen view is kept as it was seen.', error);
          return frozen.still;
        });
      void this.sharpest.then(still => {
        if (still !== frozen.still && this.shown.get() === frozen) {
          this.shown.set({ ...frozen, still });
        }
      });
    }
  }
}
