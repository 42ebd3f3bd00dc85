import { getFunctions } from 'firebase-admin/functions';
import type { RecordingKey } from '../../core/recording/api';
import type { Ports } from '../ports';
import { logFailure } from '../shared/errors';
import { RENEW_EVERY_MS } from './state';

/** The longest that a task may run. */
export const TASK_SECONDS = 30 * 60;
/** A task winds up after this long, whatever else happens. */
export const WORK_LIMIT_MS = 28 * 60_000;

/** A job holds its lease by the token that it was summoned with. */
export interface Job extends RecordingKey {
  token: string;
}

/** Keeps a job's lease for as long as `work` takes. */
export function whileRenewing<T>(
  job: Job,
  renew: () => Promise<unknown>,
  work: Promise<T>,
) {
  const renewing = setInterval(
    () => renew().catch(logFailure('A lease was not renewed', { ...job })),
    RENEW_EVERY_MS,
  );
  return work.finally(() => clearInterval(renewing));
}

export type JobKind = 'recordLeg' | 'finishRecording';

/** What recording work needs: the ports, and a way to call in more work. */
export interface Crew {
  ports: Pick<Ports, 'blobs' | 'recorder' | 'relay'>;
  dispatch(kind: JobKind, job: Job): Promise<void>;
}

export const queuedCrew = (ports: Ports): Crew => ({
  ports,
  dispatch: (kind, job) =>
    getFunctions()
      .taskQueue<Job>(kind)
      .enqueue(job, { dispatchDeadlineSeconds: TASK_SECONDS }),
});
