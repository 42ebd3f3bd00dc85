// Follows a client's Firestore listeners by the WebChannel requests that add and remove them.
import { originOf, PROJECT_ID } from '../../dev/addresses';
import { currentStack } from '../../dev/stack/stack';

export interface Stream {
  targets: Set<number>;
  url: URL;
  /** The answer to its first request, which holds its id. */
  opening: Promise<string | undefined>;
  lastPost: { number: number; form: URLSearchParams };
}

/** `onEnded` gets each stream that the client has given up. */
export function followListenStream(onEnded?: (old: Stream) => void) {
  let stream: Stream | undefined;

  function end() {
    if (stream) {
      onEnded?.(stream);
    }
    stream = undefined;
  }

  function noteRequest(
    url: URL,
    body: string | null | undefined,
    answer: () => Promise<string | undefined>,
  ) {
    if (!url.pathname.includes('/Listen/') || !body) {
      return;
    }
    const form = new URLSearchParams(body);
    const lastPost = { number: Number(url.searchParams.get('RID')), form };
    if (url.searchParams.has('SID')) {
      stream.lastPost = lastPost;
    } else {
      end();
      // A stream that was cut before it opened has no id, and no listeners.
      const opening = answer().catch(() => undefined);
      stream = { targets: new Set(), url, opening, lastPost };
    }
    for (const text of [...form.values()].filter(value => value[0] === '{')) {
      const { addTarget, removeTarget } = JSON.parse(text);
      stream.targets.delete(removeTarget);
      if (addTarget) {
        stream.targets.add(addTarget.targetId);
      }
    }
  }

  return { noteRequest, end, countListeners: () => stream.targets.size };
}

/**
 * The emulator keeps the listeners of a stream that has ended, and runs them all again on each write,
 * so every cut would slow it for good. This removes them, in place of the client's own goodbye.
 */
export async function removeListeners({
  targets,
  url,
  opening,
  lastPost,
}: Stream) {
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
      console.warn(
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
