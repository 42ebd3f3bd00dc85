import { createWatchable } from '../../../core/emitter';
import { longSideOf } from '../../../core/marks/space';
import { isStrained } from '../../../core/peer/budget';
import type { Link } from '../../../core/peer/link';
import type { HeldFrame, Still } from '../../types/frames';
import type { Connection } from '../call/connection';
import { device } from '../environment';
import type { Anchoring } from './anchoring';
import { fitStill } from './stills';

const WAIT_LIMIT_MS = 40_000;
const WORTHWHILE_GAIN = 1.15;
const KEPT_FRAMES = 3;
/** Stills on their way to one peer. Asking for more is refused. */
const OWED_LIMIT = 3;
const WEAK_LINK_BYTES = 80 * 1024;
const QUALITY = 0.92;

/** Replaces a still of degraded video by the presenter's own frame of that moment. */
export class Sharpener {
  /** The ids of the stills whose sharp copies are awaited over a slow link. */
  readonly delayed = createWatchable<string[]>([]);
  /** As presenter: one frame for each freeze or snapshot, so that all who ask get the same. */
  private readonly frames = new Map<string, Promise<HeldFrame | null>>();
  /** As viewer: the answers still due, by presenter and id. */
  private readonly awaited = new Map<string, (still: Still | null) => void>();
  /** As presenter: the stills on their way. Taking one out stops it. */
  private readonly owed = new Set<{ link: Link; id: string }>();

  constructor(
    private readonly call: Connection,
    private readonly anchoring: Anchoring,
  ) {
    call.mesh.messages.subscribe((uid, message) => {
      if (message.kind === 'wantSharp') {
        this.answer(uid, message.id, message.longSide).catch(call.report);
      } else if (message.kind === 'noSharp') {
        this.awaited.get(`${uid}/${message.id}`)?.(null);
      }
    });
    call.mesh.parcels.subscribe((uid, { kind, id, width, height, bytes }) => {
      if (kind === 'sharp') {
        this.awaited.get(`${uid}/${id}`)?.({ width, height, jpeg: bytes });
      }
    });
    let frozenId = call.session.get().freeze?.id;
    call.session.subscribe(({ freeze }) => {
      if (frozenId && frozenId !== freeze?.id) {
        this.callOff(frozenId);
      }
      frozenId = freeze?.id;
    });
    call.onOver(() => this.awaited.forEach(settle => settle(null)));
  }

  /** A presenter who freezes their own view hands out that very frame. */
  offer(id: string, frame: HeldFrame) {
    if (this.presenting) {
      this.remember(id, Promise.resolve(frame));
    }
  }

  /** Gives a sharper still with everything in the same place, or the same still if there is none. */
  async sharpen(id: string, still: Still): Promise<Still> {
    const { frames } = device();
    const sharp = await (this.presenting
      ? this.ownStill(id, longSideOf(still), this.isFromStrainedPeer(id))
      : this.request(id, longSideOf(still)));
    const pose = sharp && (await frames.align(sharp, still));
    if (!sharp || !pose) {
      return still;
    }
    const scale = longSideOf(sharp) / longSideOf(still);
    const size = {
      width: Math.round(still.width * scale),
      height: Math.round(still.height * scale),
    };
    // The first still fills the edge that the camera had moved away from.
    return frames.paint({
      ...size,
      layers: [{ still }, { still: sharp, pose }],
      quality: QUALITY,
    });
  }

  private get presenting() {
    return this.call.session.get().presenterId === this.call.seat.uid;
  }

  private isFromStrainedPeer(id: string) {
    const { freeze } = this.call.session.get();
    const link = freeze?.id === id && this.call.mesh.linkOf(freeze.byId);
    return !!link && isStrained(link.health);
  }

  /** The still of a freeze that is over would only hold up the live picture. */
  private callOff(id: string) {
    this.owed.forEach(debt => {
      if (debt.id === id) {
        this.owed.delete(debt);
        debt.link.tell({ kind: 'noSharp', id });
      }
    });
  }

  private remember(id: string, frame: Promise<HeldFrame | null>) {
    this.frames.set(id, frame);
    [...this.frames.keys()]
      .slice(0, -KEPT_FRAMES)
      .forEach(old => this.frames.delete(old));
  }

  private async ownStill(id: string, toBeat: number, strained: boolean) {
    if (
      !this.frames.has(id) &&
      this.presenting &&
      this.anchoring.picture.get()
    ) {
      this.remember(
        id,
        this.anchoring.capture().then(({ frame }) => frame),
      );
    }
    const frame = await this.frames.get(id);
    // Strained video is blocky even at full size.
    return frame && (strained || longSideOf(frame) > toBeat * WORTHWHILE_GAIN)
      ? frame.still()
      : null;
  }

  private async answer(uid: string, id: string, longSide: number) {
    const link = this.call.mesh.linkOf(uid);
    const waiting = [...this.owed].filter(debt => debt.link === link);
    if (!link || waiting.length >= OWED_LIMIT) {
      link?.tell({ kind: 'noSharp', id });
      return;
    }
    const debt = { link, id };
    const strained = isStrained(link.health);
    let sharp: Still | null = null;
    this.owed.add(debt);
    try {
      const own = await this.ownStill(id, longSide, strained);
      sharp =
        own && (await fitStill(own, strained ? WEAK_LINK_BYTES : undefined));
      if (sharp) {
        const { width, height, jpeg: bytes } = sharp;
        await link.ship({ kind: 'sharp', id, width, height, bytes }, () =>
          this.owed.has(debt),
        );
      }
    } finally {
      this.owed.delete(debt);
      if (!sharp) {
        link.tell({ kind: 'noSharp', id });
      }
    }
  }

  private request(id: string, longSide: number) {
    const { mesh, session } = this.call;
    const { presenterId, freeze } = session.get();
    const key = `${presenterId}/${id}`;
    const { delayed } = this;
    return new Promise<Still | null>(resolve => {
      const settle = (still: Still | null) => {
        clearTimeout(timer);
        stopAsking();
        this.awaited.delete(key);
        delayed.set(delayed.get().filter(other => other !== id));
        resolve(still);
      };
      const ask = () => {
        const link = mesh.linkOf(presenterId);
        if (!link?.tell({ kind: 'wantSharp', id, longSide })) {
          return false;
        }
        stopAsking();
        if (isStrained(link.health)) {
          delayed.set([...delayed.get(), id]);
        }
        return true;
      };
      const timer = setTimeout(() => settle(null), WAIT_LIMIT_MS);
      const stopAsking = mesh.peers.subscribe(ask);
      this.awaited.set(key, settle);
      // A newcomer sees a freeze before their channel opens. A snapshot must not wait for one.
      if (!ask() && freeze?.id !== id) {
        settle(null);
      }
    });
  }
}
