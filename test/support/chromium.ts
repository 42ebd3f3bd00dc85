import { findProgram, SetupProblem } from '../../dev/stack/prerequisites';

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
      '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,DialMediaRouteProvider,Translate,OptimizationHints',
      '--disable-gpu',
      '--disable-quic',
      ...extraArgs,
    ],
  };
}
