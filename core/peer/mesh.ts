import type { Roster, Seat } from '../calls/model';
import { seatsOf, type SeatEntry } from '../calls/roster';
import { createEmitter, createWatchable } from '../emitter';
import type { LinkHealth } from './health';
import { Link, type LinkState, type Outgoing } from './link';
import type { PeerMessage } from './messages';
import type { Parcel } from './parcels';
import type { PeerConnection, Track } from './rtc';
import type { Signal } from './signal';

const MAX_EARLY_SIGNALS = 500;

export interface MeshHost {
  connect(): PeerConnection;
  signal(to: SeatEntry, signal: Signal): Promise<void>;
  outgoing(to: SeatEntry): Outgoing;
  onError(error: unknown): void;
}

export interface Peer extends Pick<
  LinkHealth,
  'quality' | 'theySpeak' | 'iSpeak'
> {
  uid: string;
  state: LinkState;
  channelsOpen: boolean;
  audio?: Track;
  video?: Track;
}

/** A recorder always offers, since it chooses the codecs. Between people, the newcomer does. */
const offersTo = (from: Seat, to: Seat) =>
  to.standing !== 'recorder' &&
  (from.standing === 'recorder' || from.order > to.order);

const samePeer = (a: Peer, b?: Peer) =>
  (Object.keys(a) as (keyof Peer)[]).every(field => a[field] === b?.[field]);

/** A link to every other seat on the roster, and to no one else. */
export class Mesh {
  /** The other people. Recorders are sent media, and nothing more. */
  readonly peers = createWatchable<Peer[]>([]);
  /** The link to the recorder has dropped. This device knows that long before the server does. */
  readonly recorderLost = createWatchable(false);
  readonly messages = createEmitter<[uid: string, message: PeerMessage]>();
  readonly parcels = createEmitter<[uid: string, parcel: Parcel]>();

  private readonly links = new Map<string, { seat: SeatEntry; link: Link }>();
  /** A newcomer's offer can overtake the roster that lists them. */
  private early: [from: string, signal: Signal][] = [];

  constructor(
    private readonly joinId: string,
    private readonly host: MeshHost,
  ) {}

  setRoster(roster: Roster) {
    const me = roster[this.joinId];
    this.links.forEach(({ link }, joinId) => {
      if (!me || !roster[joinId]) {
        link.close();
        this.links.delete(joinId);
      }
    });
    for (const seat of me ? seatsOf(roster) : []) {
      if (seat.joinId !== this.joinId && !this.links.has(seat.joinId)) {
        this.links.set(seat.joinId, {
          seat,
          link: this.linkTo(seat, offersTo(me, seat)),
        });
      }
    }
    this.early
      .splice(0)
      .forEach(([from, signal]) => this.receive(from, signal));
    this.publish();
  }

  receive(from: string, signal: Signal) {
    const known = this.links.get(from);
    if (known) {
      known.link.receive(signal);
    } else {
      this.early = [...this.early.slice(1 - MAX_EARLY_SIGNALS), [from, signal]];
    }
  }

  linkOf(uid: string | null) {
    return this.people().find(({ seat }) => seat.uid === uid)?.link;
  }

  tellAll(message: PeerMessage) {
    this.people().forEach(({ link }) => link.tell(message));
  }

  shipAll(parcel: Parcel) {
    this.people().forEach(({ link }) => link.ship(parcel));
  }

  forEachLink(visit: (link: Link) => unknown) {
    this.links.forEach(({ link }) => visit(link));
  }

  close() {
    this.setRoster({});
  }

  private people() {
    return [...this.links.values()].filter(
      ({ seat }) => seat.standing !== 'recorder',
    );
  }

  private linkTo(seat: SeatEntry, offers: boolean) {
    return new Link(offers, {
      connect: this.host.connect,
      signal: signal => this.host.signal(seat, signal),
      outgoing: () => this.host.outgoing(seat),
      onChange: () => this.publish(),
      onMessage: message => this.messages.emit(seat.uid, message),
      onParcel: parcel => this.parcels.emit(seat.uid, parcel),
      onError: this.host.onError,
    });
  }

  private publish() {
    const recorders = [...this.links.values()]
      .filter(({ seat }) => seat.standing === 'recorder')
      .map(({ link }) => link.state);
    this.recorderLost.set(
      recorders.includes('interrupted') && !recorders.includes('connected'),
    );
    const before = this.peers.get();
    const now = this.people().map(({ seat, link }): Peer => {
      const { quality, theySpeak, iSpeak } = link.health;
      const { audio, video } = link.incoming;
      return {
        uid: seat.uid,
        state: link.state,
        channelsOpen: link.channelsOpen,
        audio,
        video,
        quality,
        theySpeak,
        iSpeak,
      };
    });
    if (
      now.length !== before.length ||
      !now.every((peer, index) => samePeer(peer, before[index]))
    ) {
      this.peers.set(now);
    }
  }
}
