import { randomUUID } from 'node:crypto';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/addresses';
import { assembleRules } from '../../scripts/functionsBundle';

/**
 * Everyone whom a rule must tell apart. Each name is also that person's uid.
 * `owner`, `guest` and `deactivated` are on the roster of `CALL`, under the join ids `seat-NAME`.
 */
export const ORG = 'org';
export const CALL = 'call';
export const OTHER_CALL = 'other-call';
export const ENDED_CALL = 'ended-call';

const CLAIMS = {
  owner: { orgId: ORG, role: 'worker' },
  // Was an admin an hour ago, and still has the token.
  colleague: { orgId: ORG, role: 'admin' },
  admin: { orgId: ORG, role: 'admin' },
  outsider: { orgId: 'other-org', role: 'admin' },
  guest: { sessionId: CALL, guestName: 'Vera' },
  otherGuest: { sessionId: OTHER_CALL, guestName: 'Omar' },
  pastGuest: { sessionId: ENDED_CALL, guestName: 'Pia' },
  deactivated: { orgId: ORG, role: 'admin' },
  stranger: {},
  signedOut: null,
};
export type Actor = keyof typeof CLAIMS;
export const MEMBERS: Actor[] = ['owner', 'colleague', 'admin'];

const user = (role: string, changes = {}) => ({
  orgId: ORG,
  role,
  active: true,
  displayName: 'Someone',
  email: 'someone@plant.test',
  ...changes,
});

export const sessionWith = (presentIds: string[], changes = {}) => ({
  orgId: ORG,
  hostId: 'owner',
  kind: 'call',
  state: 'live',
  freeze: null,
  presentIds,
  attendeeIds: presentIds,
  memberIds: ['owner'],
  roster: Object.fromEntries(presentIds.map(uid => [`seat-${uid}`, { uid }])),
  ...changes,
});

const WORLD = {
  [`organisations/${ORG}`]: { name: 'Northside Plant' },
  'organisations/other-org': { name: 'Other' },
  'users/owner': user('worker'),
  'users/colleague': user('expert'),
  'users/admin': user('admin'),
  'users/outsider': user('admin', { orgId: 'other-org' }),
  'users/deactivated': user('admin', { active: false }),
  [`sessions/${CALL}`]: sessionWith(['owner', 'guest', 'deactivated']),
  [`sessions/${OTHER_CALL}`]: sessionWith(['otherGuest']),
  [`sessions/${ENDED_CALL}`]: sessionWith(['owner', 'pastGuest'], {
    state: 'ended',
  }),
};

/** Call at the top of a test file. The rules run in a project of their own, which no function watches. */
export function rulesWorld() {
  let environment: RulesTestEnvironment;
  const databases = {} as Record<Actor, Firestore>;

  /** Writes documents, by path, past the rules. */
  const seed = (documents: Record<string, object>) =>
    environment.withSecurityRulesDisabled(async context => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(documents).map(([path, data]) => db.doc(path).set(data)),
      );
    });

  async function isAllowed(attempt: Promise<unknown>) {
    try {
      await attempt;
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      return false;
    }
  }

  /** Has every actor try, and lists those who were allowed. `reset` runs after each success. */
  async function whoMay(
    attempt: (db: Firestore, uid: Actor) => Promise<unknown>,
    reset?: () => Promise<unknown>,
  ) {
    const allowed: Actor[] = [];
    for (const actor of Object.keys(CLAIMS) as Actor[]) {
      if (await isAllowed(attempt(databases[actor], actor))) {
        allowed.push(actor);
        await reset?.();
      }
    }
    return allowed;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `${PROJECT_ID}-${randomUUID().slice(0, 8)}`,
      firestore: { rules: assembleRules() },
    });
    for (const [actor, claims] of Object.entries(CLAIMS)) {
      databases[actor] = (
        claims
          ? environment.authenticatedContext(actor, claims)
          : environment.unauthenticatedContext()
      ).firestore();
    }
    await seed(WORLD);
  });
  afterAll(() => environment.cleanup());

  return { seed, whoMay, isAllowed, as: (actor: Actor) => databases[actor] };
}
