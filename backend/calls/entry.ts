import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import type { Timestamp } from 'firebase-admin/firestore';
import type { GuestClaims } from '../../core/accounts/model';
import type { CallsApi } from '../../core/calls/api';
import type { Participant } from '../../core/calls/model';
import type { SignalDocument } from '../../core/peer/signal';
import { runningRecording } from '../../core/recording/model';
import type { Handlers } from '../shared/domain';
import { invalid } from '../shared/errors';
import { db } from '../shared/firestore';
import { changeSession } from './change';
import { drawInvite, issueInvite, openInvite } from './invites';
import { iceServersFor } from './relay';
import {
  newSession,
  plainSession,
  presentParticipants,
  readSession,
  sessionPart,
  sessionRef,
} from './sessions';
import { checkEntry, identify } from './visitor';

/** The ways into and out of a call. */
export const entryHandlers = {
  async create({ kind }, caller) {
    const host = await caller.member();
    const sessionId = randomUUID();
    await db().runTransaction(async transaction => {
      if (kind === 'call') {
        issueInvite(transaction, sessionId, await drawInvite(transaction));
      }
      transaction.create(
        sessionRef(sessionId),
        newSession(sessionId, kind, host),
      );
    });
    return { sessionId };
  },

  async find(key, caller) {
    const { sessionId, session, invite } = await openInvite(
      key,
      caller.network,
    );
    return { sessionId, token: invite.token, title: session.title };
  },

  async admitGuest({ token, name }, caller) {
    const { sessionId, session } = await openInvite({ token }, caller.network);
    const { inviteVersion } = session;
    const uid = `guest-${randomUUID()}`;
    checkEntry(session, { uid, name, orgId: null, inviteVersion });
    // Listed so that the account can be deleted after the call.
    await sessionPart(sessionId, 'guests', uid).create({});
    const claims: GuestClaims = { sessionId, guestName: name, inviteVersion };
    return { customToken: await getAuth().createCustomToken(uid, claims) };
  },

  async preview({ sessionId, token }, caller, ports) {
    const visitor = await identify(caller, sessionId, token);
    const [session, present] = await Promise.all([
      readSession(sessionId),
      presentParticipants(sessionId),
    ]);
    checkEntry(session, visitor);
    return {
      sessionId,
      kind: session.kind,
      title: session.title,
      people: present.filter(({ id }) => id !== visitor.uid),
      isHost: session.hostId === visitor.uid,
      roster: session.roster,
      iceServers: iceServersFor(visitor.uid, ports.relay()),
      isRecorded: !!runningRecording(session),
    };
  },

  async join(
    { sessionId, token, joinId, platform, hasCamera, status, title, signals },
    caller,
    ports,
  ) {
    const uid = caller.uid();
    const iceServers = iceServersFor(uid, ports.relay());
    // The visitor and the session are read side by side.
    const identified = identify(caller, sessionId, token);
    const seated = changeSession(sessionId, async change => {
      const visitor = await identified;
      const { name } = visitor;
      const { session } = change;
      checkEntry(session, visitor);
      if (session.roster[joinId]) {
        if (session.roster[joinId].uid !== uid) {
          throw invalid('That connection id is taken.');
        }
        return;
      }
      const isGuest = visitor.orgId !== session.orgId;
      change.seat(joinId, {
        uid,
        standing: isGuest ? 'guest' : 'member',
        platform,
        hasCamera,
      });
      const participant: Partial<Participant<Timestamp>> = {
        sessionId,
        userId: visitor.orgId ? uid : null,
        guestName: visitor.orgId ? null : name,
        name,
        isGuest,
        platform,
        status,
        leftAt: null,
        ...(!session.attendeeIds.includes(uid) && { joinedAt: change.now }),
      };
      change.transaction.set(
        sessionPart(sessionId, 'participants', uid),
        participant,
        { merge: true },
      );
      if (!session.presentIds.includes(uid)) {
        change.log('join', uid, { platform });
      }
      for (const { to, body } of signals.filter(
        signal => session.roster[signal.to],
      )) {
        const signal: SignalDocument = {
          from: joinId,
          to,
          toUid: session.roster[to].uid,
          body,
        };
        change.transaction.create(sessionPart(sessionId, 'signals'), signal);
      }
      if (title !== undefined && session.hostId === uid) {
        session.title = title;
      }
    });
    const [, joined] = await Promise.all([identified, seated]);
    return {
      session: plainSession(joined),
      iceServers,
      serverTime: Date.now(),
    };
  },

  async leave({ sessionId, joinId }, caller) {
    const uid = caller.uid();
    await changeSession(sessionId, change => {
      if (change.session.roster[joinId]?.uid === uid) {
        change.unseat(joinId, 'left');
      }
    });
  },
} satisfies Partial<Handlers<CallsApi>>;
