import type { Frame, Page } from '@playwright/test';
import {
  followListenStream,
  removeListeners,
  type Stream,
} from '../listenStream';

/** Gives the way to count a page's open Firestore listeners. */
export function watchListeners(page: Page, onEnded?: (old: Stream) => void) {
  const streams = new Map<Frame, ReturnType<typeof followListenStream>>();
  const streamOf = (frame: Frame) =>
    streams
      .set(frame, streams.get(frame) ?? followListenStream(onEnded))
      .get(frame);
  page.on(
    'request',
    request =>
      request.method() === 'POST' &&
      streamOf(request.frame()).noteRequest(
        new URL(request.url()),
        request.postData(),
        async () => (await request.response())?.text(),
      ),
  );
  page.on('close', () => streams.forEach(stream => stream.end()));
  return streamOf(page.mainFrame()).countListeners;
}

export function removeDeadListeners(page: Page) {
  // The last pages close as the emulator stops.
  watchListeners(page, old => Promise.allSettled([removeListeners(old)]));
  return page.addInitScript('navigator.sendBeacon = () => true');
}
