import type { Page, Request } from '@playwright/test';

const LAST_EVENTS = 6;

const brief = (text: string, length = 140) =>
  text.replace(/\s+/g, ' ').slice(0, length);

const nameOf = (request: Request) =>
  `${request.method()} ${new URL(request.url()).pathname.split('/').slice(-2).join('/')}`;

/** Playwright reports success for a click whose button moved away between down and up. */
function warnOfLostClicks() {
  const buttonOf = ({ target }) =>
    target.closest?.('[role="button"], [role="tab"], [role="radio"]');
  let pressed: HTMLElement | null;
  window.addEventListener(
    'mousedown',
    event => (pressed = buttonOf(event)),
    true,
  );
  window.addEventListener(
    'mouseup',
    event => {
      if (pressed && pressed !== buttonOf(event)) {
        console.warn(
          `A click missed ${pressed.ariaLabel ?? pressed.textContent}`,
        );
      }
    },
    true,
  );
}

/** Gives the way to describe a page in words, for a log that has no screenshots. */
export async function witness(page: Page, who: string) {
  const events: [at: number, text: string][] = [];
  const unanswered = new Map<Request, number>();
  const note = (text: string) => events.push([Date.now(), brief(text)]);

  await page.addInitScript(warnOfLostClicks);
  page.on(
    'console',
    line => line.type() === 'warning' && note(line.text().split('\n')[0]),
  );
  page.on('load', () => unanswered.clear());
  // A GET may be a stream that stays open.
  page.on(
    'request',
    request =>
      request.method() !== 'GET' && unanswered.set(request, Date.now()),
  );
  page.on('requestfinished', request => unanswered.delete(request));
  page.on('response', response => {
    if (response.status() >= 400) {
      note(`${response.status()} for ${nameOf(response.request())}`);
    }
  });
  page.on('requestfailed', request => {
    unanswered.delete(request);
    note(`${request.failure().errorText} for ${nameOf(request)}`);
  });

  return async () => {
    const shown = await page
      .locator('body')
      .innerText({ timeout: 2000 })
      .catch(error => error.message);
    const lines = [
      ...events.slice(-LAST_EVENTS),
      ...[...unanswered].map(([request, at]) => [
        at,
        `no answer to ${nameOf(request)}`,
      ]),
    ].map(([at, text]) => `  ${Date.now() - at} ms ago: ${text}`);
    return [`${who}: ${brief(shown, 400)}`, ...lines].join('\n');
  };
}
