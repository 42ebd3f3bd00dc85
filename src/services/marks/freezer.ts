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
/** How long the session may take to show a change that the server has confirmed. */
const CATCH_UP_MS = 10_000;

/** The frozen view. One's own freeze and unfreeze show at once, and the session has the last word. */
export class Freezer {
  readonly shown = createWatchable<FrozenView | null>(null);
  /** The best still that the latest freeze will get. */
  sharpest?: Promise<FrozenView['still']>;

  /** Someone has frozen the view, and their still is on its way. */
  loading = false;

  private readonly requests = createSerialQueue();
  private stopLoading?: Unsubscribe;
  private catchUp?: ReturnType<typeof setTimeout>;
  private capturing = false;

  constructor(
    private readonly call: Connection,
    private readonly anchoring: Anchoring,
    private readonly sharpener: Sharpener,
  ) {
    let followed = this.sessionFreezeId;
    call.session.subscribe(() => {
      if (followed !== this.sessionFreezeId) {
        followed = this.sessionFreezeId;
        this.followSession();
      }
    });
    call.onOver(() => this.stopFollowing());
    this.followSession();
  }

  async freeze() {
    if (this.capturing || this.shown.get()) {
      return;
    }
    this.capturing = true;
    const frozen = await this.capture().finally(() => (this.capturing = false));
    await this.request(frozen, async () => {
      const strained = this.call.mesh.peers.get().some(isStrained);
      await saveFrozenView(this.call.seat, {
        ...frozen,
        still: await fitStill(
          frozen.still,
          strained ? WEAK_LINK_BYTES : undefined,
        ),
      });
      return (
        await askCalls('freeze', {
          sessionId: this.call.seat.sessionId,
          freezeId: frozen.id,
        })
      ).won;
    });
  }

  async unfreeze() {
    const freezeId = this.shown.get()?.id ?? this.sessionFreezeId;
    if (freezeId) {
      await this.request(null, async () => {
        await askCalls('unfreeze', {
          sessionId: this.call.seat.sessionId,
          freezeId,
        });
        return true;
      });
    }
  }

  /** Whether a freeze stands, once the server has had its say. Rules refuse its marks before that. */
  stands(freezeId: string) {
    return this.requests(() => this.shown.get()?.id === freezeId);
  }

  private get sessionFreezeId() {
    return this.call.session.get().freeze?.id;
  }

  private async capture(): Promise<FrozenView> {
    const { view, frame, sightings } = await this.anchoring.capture();
    const id = uuid();
    this.sharpener.offer(id, frame);
    return { id, view, sightings, still: await frame.still() };
  }

  private request(hoped: FrozenView | null, ask: () => Promise<boolean>) {
    this.stopFollowing();
    this.show(hoped);
    return this.requests(async () => {
      let granted = false;
      try {
        granted = await ask();
      } finally {
        clearTimeout(this.catchUp);
        if (granted) {
          this.catchUp = setTimeout(() => this.followSession(), CATCH_UP_MS);
        } else {
          this.followSession();
        }
      }
    });
  }

  private stopFollowing() {
    this.loading = false;
    this.stopLoading?.();
    clearTimeout(this.catchUp);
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
      this.sharpest = this.sharpener.sharpen(frozen.id, frozen.still);
      this.sharpest.then(still => {
        if (still !== frozen.still && this.shown.get() === frozen) {
          this.shown.set({ ...frozen, still });
        }
      }, this.call.report);
    }
  }
}
