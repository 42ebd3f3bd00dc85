import type { Page, Request } from '@playwright/test';

const LAST_EVENTS = 6;

const brief = (text: string, length = 140) =>
  text.replace(/\s+/g, ' ').slice(0, length);

const nameOf = (request: Request) =>
  `${request.method()} ${new URL(request.url()).pathname.split('/').slice(-2).join('/')}`;

/** Gives the way to describe a page in words, for a log that has no screenshots. */
export function witness(page: Page, who: string) {
  const events: [at: number, text: string][] = [];
  const unanswered = new Map<Request, number>();
  const note = (text: string) => events.push([Date.now(), brief(text)]);

  page.on('console', line => line.type() === 'warning' && note(line.text()));
  page.on('load', () => unanswered.clear());
  page.on('request', request => unanswered.set(request, Date.now()));
  page.on('response', response => {
    unanswered.delete(response.request());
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
