import { Timestamp } from 'firebase-admin/firestore';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { queries } from '../../core/deletion/queries';
import type { Ports } from '../ports';
import { pagesOf } from '../shared/firestore';
import { retriedFor } from '../shared/retries';
import { eraseUser } from './erase';

const TASK_SECONDS = 9 * 60;
const STALLED_MS = (TASK_SECONDS + 60) * 1000;

interface Erasure {
  userId: string;
}

export const eraseUserTask = (ports: Ports) =>
  onTaskDispatched<Erasure>(
    {
      timeoutSeconds: TASK_SECONDS,
      retryConfig: retriedFor(STALLED_MS),
    },
    ({ data }) => eraseUser(ports, data.userId),
  );

export async function queueErasure(userId: string) {
  const { getFunctions } = await import('firebase-admin/functions');
  await getFunctions()
    .taskQueue<Erasure>('eraseUser')
    .enqueue({ userId }, { dispatchDeadlineSeconds: TASK_SECONDS });
}

/** Queues again what was never queued, or what the queue gave up on. */
export async function resumeStalled() {
  const before = new Date(Date.now() - STALLED_MS);
  for await (const requests of pagesOf(queries.stalled(before))) {
    for (const { id, ref } of requests) {
      await queueErasure(id);
      await ref.update({ startedAt: Timestamp.now() });
    }
  }
}
