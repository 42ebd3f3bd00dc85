import { RING_MS } from '../../core/ringing/limits';
import { ringPath } from '../../core/ringing/model';
import { admin } from '../../dev/stack/admin';

export const ringRef = (to: { orgId: string; id: string }, sessionId: string) =>
  admin().db.doc(ringPath(to.orgId, sessionId, to.id));

/** Moves a ring back to when it has just run its time. */
export const ageRing = (to: { orgId: string; id: string }, sessionId: string) =>
  ringRef(to, sessionId).update({ rungAt: new Date(Date.now() - RING_MS) });
