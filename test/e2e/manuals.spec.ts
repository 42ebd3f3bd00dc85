import type { Page } from '@playwright/test';
import { functionUrl, originOf } from '../../dev/addresses';
import { pdfOf } from '../../dev/sample/documents';
import { addPhoto } from '../../dev/sample/items';
import { addManual } from '../../dev/sample/manuals';
import { addPastCall } from '../../dev/sample/pastCalls';
import { PARTS, ringMark } from '../../dev/scene/photos';
import { currentStack } from '../../dev/stack/stack';
import { button, field, openTab, SCREENS } from '../support/browser/app';
import {
  expectPicture,
  pressControl,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { pictures, tile } from '../support/browser/gallery';
import { drag, marks } from '../support/browser/marks';
import { stored, storedIn } from '../support/calls';
import { signedIn } from '../support/people';

const stepText = (page: Page, number: number) =>
  field(page, `What to do in step ${number}`);
const shown = (page: Page, text: string) =>
  page.getByText(text).filter({ visible: true });
const filesKept = (page: Page) =>
  page.evaluate(
    async () => (await (await caches.open('offline')).keys()).length,
  );

test('organisation: an admin writes a manual, and a worker follows it, offline and in a call too', async ({
  open,
  team,
}) => {
  const valve = await addPhoto(
    team.expert,
    PARTS.valve,
    { name: 'Valve.jpg' },
    [ringMark(0.3)],
  );
  const [admin, worker] = await Promise.all([
    open({ as: team.admin, on: 'pc', path: '/manuals' }),
    open({ as: team.worker, path: '/manuals' }),
  ]);

  await test.step('a draft is written, reordered and published', async () => {
    await button(admin, 'Create first manual').click();
    await button(admin, 'Publish').click();
    await expect(admin.getByRole('alert').first()).toHaveText(
      'Give the manual a title',
    );
    await field(admin, 'Title').fill('Bleed the feed pump');
    await stepText(admin, 1).fill('Close the inlet valve.');
    await button(admin, /to step 1$/).click();
    await button(admin, 'From the gallery').click();
    await tile(admin, 'Valve').click();
    await button(admin, 'Add step').click();
    await stepText(admin, 2).fill('Stop the pump.');
    await button(admin, 'Move step 2 up').click();
    await button(admin, 'Add step').click();
    await stepText(admin, 3).fill('Tighten to the table.');
    await button(admin, /to step 3$/).click();
    const chooser = admin.waitForEvent('filechooser');
    await button(admin, 'Upload PDF').click();
    await (
      await chooser
    ).setFiles({
      name: 'Torques.pdf',
      mimeType: 'application/pdf',
      buffer: pdfOf(['Torques']),
    });
    await expect(button(admin, 'Remove the file of step 3')).toBeVisible({
      timeout: 60_000,
    });
    await button(admin, 'Save draft').click();
    await button(admin, /^Bleed the feed pump.*Draft/).click();
    await expect(shown(worker, 'None published')).toBeVisible();
    await button(admin, 'Edit manual').click();
    await button(admin, 'Publish').click();
  });

  await test.step('the worker finds it, and its photo outlasts the gallery’s', async () => {
    await (
      await signedIn(team.expert)
    ).ask('media', 'remove', { id: valve.id });
    await field(worker, 'Search manuals').fill('gearbox');
    await expect(shown(worker, 'No manual matches')).toBeVisible();
    await field(worker, 'Search manuals').fill('PUMP ble');
    await button(worker, /^Bleed the feed pump/).click();
    await expect(shown(worker, 'Stop the pump.')).toBeVisible();
    await expect(button(worker, 'Edit manual')).toHaveCount(0);
    await button(worker, 'Mark done').click();
    await expect(pictures(worker, 'photo')).toHaveCount(1);
    await expect.poll(() => filesKept(worker)).toBe(2);
  });

  await test.step('with no server in reach, the photo shows and ticks outlast a restart', async () => {
    const servers = (url: URL) =>
      url.origin !== originOf(currentStack(), 'app');
    const ticksSaved = async () =>
      (await storedIn(`users/${team.worker.id}/progress`))[0]?.doneIds.length;
    await expect.poll(ticksSaved).toBe(1);
    await worker.context().route(servers, route => route.abort());
    await worker.reload();
    await expect(shown(worker, 'Step 2 of 3')).toBeVisible();
    await expect(pictures(worker, 'photo')).toHaveCount(1);
    await button(worker, 'Mark done').click();
    await expect(shown(worker, 'Step 3 of 3')).toBeVisible();
    await worker.goto('about:blank');
    expect(await ticksSaved()).toBe(1);
    await worker.context().unroute(servers);
    await worker.goto('/manuals');
    await expect.poll(ticksSaved).toBe(2);
    await openTab(worker, 'Calls');
  });

  await test.step('it is finished and restarted inside a call', async () => {
    const { sessionId } = await startCall(worker);
    await pressControl(worker, 'Manuals');
    await button(worker, /^Bleed the feed pump.*2 of 3/).click();
    await expect(shown(worker, 'Tighten to the table.')).toBeVisible();
    await button(worker, 'Mark done').click();
    await expect(shown(worker, 'All steps done')).toBeVisible();
    await button(worker, 'Start again').click();
    await expect(shown(worker, 'Step 1 of 3')).toBeVisible();
    await expect
      .poll(() => storedIn(`users/${team.worker.id}/progress`))
      .toMatchObject([{ run: 2, doneIds: [], finishes: 1 }]);
    expect(await stored(`sessions/${sessionId}`)).toMatchObject({
      state: 'live',
      joinCount: 1,
    });
  });

  await test.step('on a wide window, the picture beside it takes a mark', async () => {
    await worker.setViewportSize(SCREENS.pc.viewport);
    const panel = worker.getByRole('region', { name: 'Bleed the feed pump' });
    await expect(panel).toContainText('Step 1 of 3');
    await expectPicture(worker);
    await drag(worker, [0.3, 0.4], [0.6, 0.5]);
    await expect(marks(worker)).toHaveCount(1);
    await button(panel, 'Mark done').click();
    await expect(panel).toContainText('Step 2 of 3');
  });
});

test('a call becomes a draft, and two admins’ edits are joined', async ({
  open,
  team,
}) => {
  const call = await addPastCall({
    title: 'Gear change',
    hoursAgo: 1,
    minutes: 9,
    members: [team.worker],
  });
  for (const [minute, part] of ['gearbox', 'motor'].entries()) {
    await addPhoto(team.worker, PARTS[part], {
      name: `${part}.jpg`,
      origin: 'snapshot',
      ...call.during(minute),
    });
  }
  await addManual(team.admin, 'Lock out the line', [['Fit your lock.']]);
  const admin = await open({
    as: team.admin,
    path: `/history/${call.sessionId}`,
  });
  await button(admin, 'Make a manual').click();
  await expect(field(admin, 'Title')).toHaveValue('Gear change');
  await stepText(admin, 1).fill('Lift the big gear.');
  await admin.reload();
  await expect(stepText(admin, 1)).toHaveValue('Lift the big gear.');

  const id = admin.url().split('/').at(-2);
  const theirs = await stored(`manuals/${id}`);
  expect(theirs.steps.map(step => step.media.name)).toEqual([
    'gearbox.jpg',
    'motor.jpg',
  ]);
  theirs.steps[0].text = 'Lift the small gear.';
  theirs.steps[1].text = 'Check the motor.';
  await (await signedIn(team.admin)).ask('manuals', 'save', { ...theirs, id });

  await button(admin, 'Save draft').click();
  await expect(shown(admin, 'You both changed this step')).toBeVisible();
  // A save whose answer is lost is no clash when it is tried again.
  await admin.route(
    functionUrl(currentStack(), 'manuals'),
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(admin, 'Publish').click();
  await expect(shown(admin, 'Could not reach the server')).toBeVisible();
  await button(admin, 'Publish').click();
  await openTab(admin, 'Manuals');
  expect((await stored(`manuals/${id}`)).steps.map(step => step.text)).toEqual([
    'Lift the small gear.',
    'Lift the big gear.',
    'Check the motor.',
  ]);

  await button(admin, /^Gear change/).click();
  await button(admin, 'Edit manual').click();
  await button(admin, 'Delete manual').click();
  await button(admin, 'Delete for everyone').click();
  await expect(button(admin, /^Lock out the line/)).toBeVisible();
  await expect(button(admin, /^Gear change/)).toHaveCount(0);
});
