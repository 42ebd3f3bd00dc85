import { getDoc } from 'firebase/firestore';
import type { User } from '../../../core/accounts/model';
import type { Sent } from '../../../core/api';
import type { WithId } from '../../../core/fields';
import type { RingingApi } from '../../../core/ringing/api';
import { RING_MS } from '../../../core/ringing/limits';
import type { Ring } from '../../../core/ringing/model';
import { queries } from '../../../core/ringing/queries';
import { dataOf, docAt } from '../documents';
import { notify } from '../notices';
import { watchPages } from '../pages';
import { serverDomain } from '../server';
import { clockOffset, serverNow, warnOfRinging } from './presence';

export type RingAnswer = Sent<RingingApi['answer']>['answer'];

/** More than one person can be party to within the length of a ring. */
const RECENT_RINGS = 20;

export const askRinging = serverDomain<RingingApi>('ringing');

export const ringMember = (sessionId: string, uid: string) =>
  askRinging('ring', { sessionId, uid });

export const hangUp = ({ sessionId, toId }: Ring) =>
  askRinging('hangUp', { sessionId, uid: toId });

export const answerRing = (sessionId: string, answer: RingAnswer) =>
  askRinging('answer', { sessionId, answer });

/** Tells one ringing of a member from the next. */
export const ringKey = ({ id, rungAt }: WithId<Ring>) => `${id}@${rungAt}`;

const timeLeft = ({ rungAt }: Ring) => rungAt + RING_MS - serverNow();

const tellCaller = ({ toId }: Ring, outcome: string) =>
  getDoc(docAt(`users/${toId}`)).then(
    user => notify(`${dataOf<User>(user).displayName} ${outcome}`),
    warnOfRinging,
  );

/** Gives the rings that wait for this member's answer. Also hangs up their own when the time is over. */
export function watchRings(
  orgId: string,
  uid: string,
  onIncoming: (rings: WithId<Ring>[]) => void,
) {
  let rings: WithId<Ring>[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  const awaited = new Set<string>();

  function followOwn(ring: WithId<Ring>) {
    if (ring.state === 'ringing' && timeLeft(ring) > 0) {
      awaited.add(ring.id);
    } else if (awaited.delete(ring.id)) {
      if (ring.state === 'declined') {
        void tellCaller(ring, 'declined');
      } else if (ring.state === 'ringing') {
        hangUp(ring).then(
          ({ missed }) =>
            missed ? tellCaller(ring, 'did not answer') : undefined,
          warnOfRinging,
        );
      }
    }
  }

  function review() {
    clearTimeout(timer);
    rings.filter(ring => ring.fromId === uid).forEach(followOwn);
    const live = rings.filter(
      ring => ring.state === 'ringing' && timeLeft(ring) > 0,
    );
    onIncoming(live.filter(ring => ring.toId === uid).reverse());
    if (live.length > 0) {
      timer = setTimeout(review, Math.min(RING_MS, ...live.map(timeLeft)));
    }
  }

  const stopClock = clockOffset.subscribe(review);
  const pages = watchPages<Ring>(
    queries.recent(orgId, uid),
    RECENT_RINGS,
    ({ items }) => {
      rings = items;
      review();
    },
    warnOfRinging,
  );
  return () => {
    pages.stop();
    stopClock();
    clearTimeout(timer);
  };
}
