// Follows a page's Firestore listeners by the WebChannel requests that add and remove them.
import type { Page } from '@playwright/test';
import { originOf, PROJECT_ID } from '../../../dev/addresses';
import { currentStack } from '../../../dev/stack/stack';

interface Stream {
  targets: Set<number>;
  url: URL;
  /** The answer to its first request, which holds its id. */
  opening: Promise<string | undefined>;
  lastPost: { number: number; form: URLSearchParams };
}

/** Gives the way to count the open listeners. `onReplaced` gets each stream that the page has given up. */
export function watchListeners(page: Page, onReplaced?: (old: Stream) => void) {
  let stream: Stream;
  page.on('request', request => {
    const url = new URL(request.url());
    if (!url.pathname.includes('/Listen/') || !request.postData()) {
      return;
    }
    const form = new URLSearchParams(request.postData());
    const lastPost = { number: Number(url.searchParams.get('RID')), form };
    if (url.searchParams.has('SID')) {
      stream.lastPost = lastPost;
    } else {
      if (stream) {
        onReplaced?.(stream);
      }
      // A stream that was cut before it opened has no id, and no listeners.
      const opening = request
        .response()
        .then(response => response?.text())
        .catch(() => undefined);
      stream = { targets: new Set(), url, opening, lastPost };
    }
    for (const text of [...form.values()].filter(value => value[0] === '{')) {
      const { addTarget, removeTarget } = JSON.parse(text);
      stream.targets.delete(removeTarget);
      if (addTarget) {
        stream.targets.add(addTarget.targetId);
      }
    }
  });
  page.on('close', () => stream && onReplaced?.(stream));
  return () => stream.targets.size;
}

async function removeListeners({ targets, url, opening, lastPost }: Stream) {
  const id = (await opening)?.match(/"c",("[^"]+")/)?.[1];
  if (!id) {
    return;
  }
  async function post(number: number, body: URLSearchParams) {
    const query = `?VER=8&AID=0&RID=${number}&SID=${encodeURIComponent(JSON.parse(id))}`;
    const response = await fetch(
      originOf(currentStack(), 'firestore') + url.pathname + query,
      { method: 'POST', body },
    );
    const reply = await response.text();
    if (!response.ok) {
      console.error(
        `Dead listeners stay in the emulator: ${response.status} ${reply}`,
      );
    }
  }
  const { number, form } = lastPost;
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  // Messages are taken in order, and the last may not have arrived.
  await post(number, form);
  await post(
    number + 1,
    new URLSearchParams([
      ['count', `${targets.size}`],
      ['ofs', `${Number(form.get('ofs')) + Number(form.get('count'))}`],
      ...[...targets].map((removeTarget, index) => [
        `req${index}___data__`,
        JSON.stringify({ database, removeTarget }),
      ]),
    ]),
  );
}

/**
 * The emulator keeps the listeners of a stream that has ended, and runs them all again on each write,
 * so every cut would slow it for good. This removes them, in place of the page's own goodbye.
 */
export function removeDeadListeners(page: Page) {
  // The last pages close as the emulator stops.
  watchListeners(page, old => Promise.allSettled([removeListeners(old)]));
  return page.addInitScript('navigator.sendBeacon = () => true');
}
