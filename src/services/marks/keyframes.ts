import {
  Bytes,
  limit,
  onSnapshot,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { v4 as uuid } from 'uuid';
import { queries } from '../../../core/calls/queries';
import type { Unsubscribe } from '../../../core/fields';
import type { Size } from '../../../core/marks/space';
import type { Parcel } from '../../../core/peer/parcels';
import {
  decodeKeyframe,
  encodeKeyframe,
} from '../../../core/tracking/keyframe';
import { sameView } from '../../../core/tracking/quality';
import type { GreyFrame } from '../../../core/tracking/types';
import type { AnchorControls } from '../../types/frames';
import type { Connection } from '../call/connection';
import { buildQuery, docAt, watchDocument } from '../documents';

/** Keyframes that no mark uses, kept because their marks may be on the way. */
const SPARE_LIMIT = 12;
/** Every link starts with its channels closed, which is no reason to fall back. */
const CHANNEL_GRACE_MS = 2000;

/** Gets the tracker the keyframes that marks need: from peers if possible, else from Firestore. */
export class Keyframes {
  private readonly sizes = new Map<string, Size>();
  private readonly fetches = new Map<string, Unsubscribe>();
  private used = new Set<string>();
  private latestOwn?: { parcel: Parcel; grey: GreyFrame };
  private stopFallback?: Unsubscribe;

  constructor(
    private readonly call: Connection,
    private readonly tracker: AnchorControls,
    private readonly onArrival: () => void,
  ) {
    const { mesh } = call;
    mesh.parcels.subscribe(
      (_, { kind, id, bytes }) => kind === 'keyframe' && this.add(id, bytes),
    );
    let reached: string[] = [];
    const stopPeers = mesh.peers.subscribe(peers => {
      const before = reached;
      reached = peers.filter(peer => peer.channelsOpen).map(({ uid }) => uid);
      // The pen may have come down before their channel opened.
      for (const uid of reached) {
        if (this.latestOwn && !before.includes(uid)) {
          void mesh.linkOf(uid)?.ship(this.latestOwn.parcel);
        }
      }
      this.setFallback(reached.length < peers.length);
    });
    call.onOver(() => {
      stopPeers();
      this.setFallback(false);
      this.fetches.forEach(stop => stop());
    });
  }

  sizeOf(id: string) {
    return this.sizes.get(id);
  }

  /** Sends the frame that a mark is being drawn on, unless the last one will do. Gives its id. */
  share(grey: GreyFrame) {
    if (
      this.latestOwn &&
      this.sizes.has(this.latestOwn.parcel.id) &&
      sameView(this.latestOwn.grey, grey)
    ) {
      return this.latestOwn.parcel.id;
    }
    const id = uuid();
    const bytes = encodeKeyframe(grey);
    const { width, height } = grey;
    const parcel: Parcel = { kind: 'keyframe', id, width, height, bytes };
    this.latestOwn = { parcel, grey };
    this.call.mesh.shipAll(parcel);
    this.add(id, bytes);
    const stored = {
      authorId: this.call.seat.uid,
      bytes: Bytes.fromUint8Array(bytes),
      createdAt: serverTimestamp(),
    };
    setDoc(docAt(this.pathOf(id)), stored).catch(this.call.report);
    return id;
  }

  /** Lets go of what is not in `used`, and fetches those of `stored` that have not arrived. */
  keep(used: Set<string>, stored: Set<string>) {
    this.used = used;
    this.dropSpares();
    for (const id of [...stored].filter(
      needed => !this.sizes.has(needed) && !this.fetches.has(needed),
    )) {
      const onFound = (found: { bytes: Bytes } | null) =>
        found && this.add(id, found.bytes.toUint8Array());
      this.fetches.set(
        id,
        watchDocument(this.pathOf(id), onFound, this.call.report),
      );
    }
  }

  private dropSpares() {
    for (const id of [...this.sizes.keys()]
      .filter(known => !this.used.has(known))
      .slice(0, -SPARE_LIMIT)) {
      this.sizes.delete(id);
      this.fetches.delete(id);
      this.tracker.removeKeyframe(id);
    }
  }

  private pathOf(id: string) {
    return `sessions/${this.call.seat.sessionId}/keyframes/${id}`;
  }

  private add(id: string, bytes: Uint8Array) {
    this.fetches.get(id)?.();
    if (this.sizes.has(id)) {
      return;
    }
    try {
      const frame = decodeKeyframe(bytes);
      this.sizes.set(id, { width: frame.width, height: frame.height });
      this.tracker.addKeyframe(id, frame);
      this.dropSpares();
      this.onArrival();
    } catch (error) {
      console.warn(
        'A keyframe could not be read, so its marks stay hidden.',
        error,
      );
    }
  }

  /** While a channel is down, keyframes come through Firestore as they are written, ahead of their marks. */
  private setFallback(needed: boolean) {
    if (!needed) {
      this.stopFallback?.();
      this.stopFallback = undefined;
    } else if (!this.stopFallback) {
      const timer = setTimeout(() => {
        this.stopFallback = onSnapshot(
          buildQuery(
            queries.newestKeyframes(this.call.seat.sessionId),
            limit(1),
          ),
          snapshot =>
            snapshot.forEach(doc =>
              this.add(doc.id, doc.get('bytes').toUint8Array()),
            ),
          this.call.report,
        );
      }, CHANNEL_GRACE_MS);
      this.stopFallback = () => clearTimeout(timer);
    }
  }
}
