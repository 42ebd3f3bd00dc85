const LONGEST_WAIT_SECONDS = 30;

/** Has the queue keep a task for about this long, so that it outlasts an outage and runs soon after. */
export const retriedFor = (ms: number) => ({
  maxAttempts: Math.ceil(ms / 1000 / LONGEST_WAIT_SECONDS),
  minBackoffSeconds: 5,
  maxBackoffSeconds: LONGEST_WAIT_SECONDS,
});
