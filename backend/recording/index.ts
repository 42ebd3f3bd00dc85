import { onTaskDispatched } from 'firebase-functions/tasks';
import { recordingApi } from '../../core/recording/api';
import type { Ports } from '../ports';
import { serve, type Domain } from '../shared/domain';
import { recordingHandlers } from './actions';
import { queuedCrew, TASK_SECONDS, type Job } from './jobs';
import { sweepRecordings } from './sweep';
import { videoMarkHandlers } from './videoMarks';

/** Each task has an instance to itself, and one that dies is run again at once. */
const TASK = {
  timeoutSeconds: TASK_SECONDS,
  concurrency: 1,
  retryConfig: { maxAttempts: 5, minBackoffSeconds: 1 },
  rateLimits: { maxConcurrentDispatches: 100 },
};

export function recordingDomain(ports: Ports): Domain {
  const crew = queuedCrew(ports);
  return {
    functions: {
      recording: serve(
        recordingApi,
        { ...recordingHandlers, ...videoMarkHandlers },
        ports,
      ),
      recordLeg: onTaskDispatched<Job>(
        { ...TASK, cpu: 1, memory: '1GiB' },
        async ({ data }) => (await import('./capture/leg')).runLeg(data, crew),
      ),
      finishRecording: onTaskDispatched<Job>(
        { ...TASK, cpu: 2, memory: '2GiB' },
        async ({ data, retryCount }) =>
          (await import('./finish/finisher')).runFinisher(
            data,
            crew,
            retryCount,
          ),
      ),
    },
    sweep: () => sweepRecordings(crew),
  };
}
