import { Negotiation } from '../../../core/peer/negotiation';
import { nextRetry } from '../../../core/peer/retryPolicy';
import type { Signal } from '../../../core/peer/signal';
import { logFailure } from '../../shared/errors';
import { Intake } from './intake';
import { createPeer, negotiable, type PeerSettings } from './peer';
import type { Tape } from './tape';

/** A live sender is heard many times a second. werift itself notices a cut only after 30 s. */
const SILENCE_MS = 3000;

/** What a person's devices should be sending. */
export interface Expected {
  voice: boolean;
  picture: boolean;
}

export interface SourceHost {
  settings: PeerSettings;
  /** Each connection has its own clocks, so it gets its own tape. */
  newTape(): Tape;
  send(signal: Signal): Promise<void>;
}

/** The recorder's link to one person, which it builds anew when it falls silent. */
export class Source {
  intake?: Intake;
  /** When everything expected of this person was last arriving. */
  completeAt = Date.now();

  private readonly negotiation: Negotiation;
  private attempts = 0;
  private everHeard = false;
  private quietSince = Date.now();

  constructor(host: SourceHost) {
    this.negotiation = new Negotiation({
      open: () => {
        const peer = createPeer(host.settings);
        this.intake = new Intake(peer, host.newTape());
        return negotiable(peer);
      },
      send: host.send,
      onError: logFailure('A step of a recorder link failed'),
    });
    void this.negotiation.offer('rebuild');
  }

  receive(signal: Signal) {
    if (signal.kind !== 'offer') {
      this.negotiation.receive(signal);
    }
  }

  isHeard(now: number) {
    return now - (this.intake?.heardAt ?? 0) < SILENCE_MS;
  }

  /** Call this several times a second. */
  tend(now: number, { voice, picture }: Expected) {
    const { intake } = this;
    if (intake && this.isHeard(now)) {
      this.attempts = 0;
      this.everHeard = true;
      this.quietSince = now;
      intake.giveFeedback(now);
      if (picture && !intake.hasPicture) {
        intake.askForKeyframe(now);
      } else {
        this.completeAt = now;
      }
    } else if (!voice && !picture) {
      this.quietSince = now;
      this.completeAt = now;
    } else if (
      now - this.quietSince >
      nextRetry(this.attempts, this.everHeard).afterMs
    ) {
      this.attempts += 1;
      this.quietSince = now;
      void this.negotiation.offer('rebuild');
    }
  }

  close() {
    this.negotiation.close();
  }
}
