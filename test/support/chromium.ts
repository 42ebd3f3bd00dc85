import { findProgram, SetupProblem } from '../../dev/stack/prerequisites';

/** This list replaces Playwright's own. */
const FEATURES_OFF = [
  'WebRtcHideLocalIpsWithMdns',
  // These ask the network.
  'MediaRouter',
  'DialMediaRouteProvider',
  'Translate',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
  'AimEnabled',
  // These load the browser's own pages for each window, at a second of CPU each time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'PreloadTopChromeWebUI',
];

/** Launch options for the installed Chromium, with a generated camera and microphone and no outside traffic. */
export function chromiumOptions(...extraArgs: string[]) {
  const executablePath =
    process.env.CHROMIUM ??
    findProgram('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new SetupProblem(
      'Browser tests need Chromium on PATH, or its path in CHROMIUM.',
    );
  }
  return {
    executablePath,
    args: [
      '--use-fake-device-for-media-stream=device-count=2,fps=10',
      '--allow-loopback-in-peer-connection',
      '--autoplay-policy=no-user-gesture-required',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      `--disable-features=${FEATURES_OFF}`,
      '--disable-gpu',
      '--disable-quic',
      ...extraArgs,
    ],
  };
}
