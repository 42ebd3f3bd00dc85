import fc from 'fast-check';
import { Negotiation } from '../../../core/peer/negotiation';

/** Holds to WebRTC's rules: an answer needs an open offer, and a candidate its description. */
class StrictConnection {
  static made = 0;
  candidates = [];

  createOffer = async () => ({
    type: 'offer',
    sdp: `offer ${++StrictConnection.made}`,
  });
  createAnswer = async () => ({
    type: 'answer',
    sdp: `answer to ${this.remote}`,
  });
  close = () => (this.closed = true);

  async setLocalDescription({ sdp }) {
    this.local = sdp;
    this.onicecandidate({ candidate: { candidate: sdp } });
  }

  async setRemoteDescription({ type, sdp }) {
    if (
      this.closed ||
      sdp === this.remote ||
      (type === 'answer' && sdp !== `answer to ${this.local}`)
    ) {
      throw new Error(`Unexpected ${sdp}`);
    }
    this.remote = sdp;
  }

  async addIceCandidate({ candidate }) {
    if (candidate !== this.remote) {
      throw new Error(`A candidate of ${candidate} came during ${this.remote}`);
    }
    this.candidates.push(candidate);
  }
}

const settle = () => new Promise(setImmediate);

test('both sides end on the newest offer, whatever the order of restarts, rebuilds and deliveries', async () => {
  const step = fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom('restart', 'rebuild') },
    { weight: 4, arbitrary: fc.nat() },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30 }), async steps => {
      const posted = [];
      const errors = [];
      const connections = [];
      const sides = [0, 1].map(
        side =>
          new Negotiation({
            open: () => (connections[side] = new StrictConnection()),

            send: async signal => {
              posted.push(() => sides[1 - side].receive(signal));
            },
            onError: error => errors.push(error),
          }),
      );

      for (const each of ['rebuild', ...steps]) {
        await (typeof each === 'string'
          ? sides[0].offer(each)
          : posted[each % posted.length]());
      }
      for (let pass = 0; pass < 2; pass++) {
        [...posted].reverse().forEach(deliver => deliver());
        await settle();
      }

      const [offerer, answerer] = connections;
      expect(errors).toEqual([]);
      expect([offerer.remote, answerer.remote]).toEqual([
        answerer.local,
        offerer.local,
      ]);
      expect(offerer.candidates).toContain(answerer.local);
      expect(answerer.candidates).toContain(offerer.local);
    }),
    { seed: 2, numRuns: 300 },
  );
});
