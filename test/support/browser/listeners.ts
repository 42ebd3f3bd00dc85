import type { Page } from '@playwright/test';
import {
  followListenStream,
  removeListeners,
  type Stream,
} from '../listenStream';

/** Gives the way to count a page's open Firestore listeners. */
export function watchListeners(page: Page, onEnded?: (old: Stream) => void) {
  const stream = followListenStream(onEnded);
  page.on('request', request =>
    stream.noteRequest(new URL(request.url()), request.postData(), async () =>
      (await request.response())?.text(),
    ),
  );
  page.on('close', stream.end);
  return stream.countListeners;
}

export function removeDeadListeners(page: Page) {
  // The last pages close as the emulator stops.
  watchListeners(page, old => Promise.allSettled([removeListeners(old)]));
  return page.addInitScript('navigator.sendBeacon = () => true');
}
