import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { addConversation } from '../../dev/sample/conversations';
import { addPhoto } from '../../dev/sample/items';
import { addManual } from '../../dev/sample/manuals';
import { addPastCall } from '../../dev/sample/pastCalls';
import { PARTS } from '../../dev/scene/photos';
import { openTab } from '../support/browser/app';
import {
  enterCode,
  giveGuestName,
  joinFromLobby,
  leaveCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { createCall } from '../support/calls';
import { nextMessage } from '../support/outbox';
import { anonymous, signedIn } from '../support/people';
import { TOURS } from '../support/tour';
import { createGuide, tap, waitFor, type Look } from '../support/tour/guide';

const LOOKS: Look[] = [
  ['phone', 'light'],
  ['pc', 'dark'],
  ['phone', 'dark'],
  ['pc', 'light'],
];

async function seriousViolations(page: Page) {
  // Loading axe into a page takes longer than running it, so that is done once.
  const axeSource = (await page.evaluate(() => 'axe' in window))
    ? ';'
    : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ reporter: 'no-passes', iframes: false, preload: false })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(
      ({ id, nodes: [{ html, failureSummary }] }) =>
        `${id}: ${html.slice(0, 200)} ${failureSummary}`,
    );
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`release: no serious axe violation or console error on the ${name} tour`, async ({
    open,
    team,
  }) => {
    test.slow();
    let stops = 0;
    await tour(
      createGuide({
        open,
        team,
        // The stops take the sizes and themes in turn.
        looks: () => [LOOKS[stops++ % LOOKS.length]],
        inspect: async (page, title) =>
          expect.soft(await seriousViolations(page), title).toEqual([]),
      }),
    );
  });
}

/** A screen: a text that only it shows, the way in, and the screens that it leads to. */
type Route = [sign: string, enter: () => Promise<unknown>, ...further: Route[]];

/** Enters each screen and reloads it, goes on from there, and then returns by the browser's Back. */
async function retrace(page: Page, here: string, ...routes: Route[]) {
  for (const [sign, enter, ...further] of routes) {
    await test.step(sign, async () => {
      await waitFor(page, here);
      const before = page.url();
      await enter();
      await waitFor(page, sign);
      await expect(page).not.toHaveURL(before);
      const address = page.url();
      await page.reload();
      await waitFor(page, sign);
      await expect(page).toHaveURL(address);
      await retrace(page, sign, ...further);
      await page.goBack();
      await waitFor(page, here);
      await expect(page).toHaveURL(before);
    });
  }
}

test('release: reload and Back work on every screen of a member', async ({
  open,
  team,
}) => {
  test.slow();
  const { orgId, admin, worker } = team;
  const [page] = await Promise.all([
    open({ as: admin, scene: '180x320@2' }),
    addPastCall({
      title: 'Crusher belt',
      hoursAgo: 1,
      minutes: 5,
      members: [admin],
    }),
    addPhoto(admin, PARTS.valve, { name: 'Valve.jpg' }),
    addManual(admin, 'Lock out', [['Fit your lock.']]),
    addConversation(orgId, [admin, worker], { title: 'Night shift' }),
  ]);
  const by = (name: string | RegExp) => () => tap(page, name);
  const tab = (name: string) => () => openTab(page, name);
  await retrace(
    page,
    'Recent calls',
    ['Action log', by(/^Crusher belt/)],
    [
      'No messages yet',
      tab('Chat'),
      ['2 people · Encrypted', by(/^Night shift/)],
    ],
    [
      'Documents',
      tab('Gallery'),
      ['1280 × 960', by(/Valve/), ['Save copy', by('Annotate image')]],
    ],
    [
      '1 step',
      tab('Manuals'),
      ['Mark done', by(/^Lock out/), ['Add step', by('Edit manual')]],
    ],
    ['Your account', tab('Profile'), ['Deactivated', by(/^Admin dashboard/)]],
    ['Title (optional)', by('New call')],
  );

  await test.step('a sheet stays with its screen', async () => {
    await openTab(page, 'Gallery');
    await tap(page, 'Upload');
    await page.goBack();
    await expect(
      page.getByText('Photos and videos', { exact: true }),
    ).toBeHidden();
  });

  await retrace(page, 'Recent calls', [
    'Nothing was saved',
    () => tap(page, /^Self-assistance Try/, 'Start', 'Finish', 'Finish now'),
  ]);
});

test('release: reload and Back work from an invite link into a live call', async ({
  open,
  team,
}) => {
  const { sessionId, token } = await createCall(await signedIn(team.expert));
  const page = await open({ as: team.worker, scene: '180x320@2' });
  await waitFor(page, 'Recent calls');
  await page.goto(`/join/${token}`);
  await expect(page).toHaveURL(new RegExp(`/call/${sessionId}`));
  await page.reload();
  await expect(page.getByTestId('preview')).toBeVisible();
  await page.goBack();
  await waitFor(page, 'Recent calls');

  await page.goForward();
  await joinFromLobby(page);
  await page.reload();
  await joinFromLobby(page);
  await leaveCall(page);
  await waitFor(page, 'Recent calls');
  await expect(page).toHaveURL('/');
});

test('release: reload and Back work on every screen before sign-in', async ({
  open,
  team: { worker },
}) => {
  const [page, { code }, link] = await Promise.all([
    open({ scene: '180x320@2' }),
    createCall(await signedIn(worker)),
    nextMessage(worker.email, () =>
      anonymous().ask('accounts', 'requestLink', {
        email: worker.email,
        purpose: 'signIn',
      }),
    ),
  ]);
  await retrace(
    page,
    'Invited as a guest?',
    ['Sign in with a link', () => tap(page, 'Email me a link')],
    ['Forgot your password?', () => tap(page, 'Forgot password?')],
    ['Welcome back', () => page.goto(link.path)],
    ['Join as a guest', () => enterCode(page, code)],
  );

  await test.step('a guest has one screen, and a reload returns to it', async () => {
    await page.goForward();
    await giveGuestName(page);
    await expect(page.getByTestId('preview')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('preview')).toBeVisible();
  });
});
