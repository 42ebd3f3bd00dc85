const LONGEST_WAIT_MS = 100;

/** react-native-web fills lists in idle moments, and Chromium can stop giving any, which leaves a list blank. */
export function limitIdleWaits() {
  const request = window.requestIdleCallback;
  // Safari has none, and the library then uses a timer.
  if (request) {
    window.requestIdleCallback = (work, options) =>
      request(work, { timeout: LONGEST_WAIT_MS, ...options });
  }
}
