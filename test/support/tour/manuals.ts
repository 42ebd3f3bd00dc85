import { seedManuals } from '../../../dev/sample/manuals';
import { field } from '../browser/app';
import { pictures } from '../browser/gallery';
import { stored } from '../calls';
import { signedIn } from '../people';
import { tap, waitFor, type Guide } from './guide';

export async function manuals({ open, team, stop, sheet }: Guide) {
  const page = await open({ as: team.admin, path: '/manuals/gone' });
  await stop(page, 'manual-not-available', 'Not available');
  await tap(page, 'Back');
  await stop(page, 'manuals-empty', 'Create first manual');
  await tap(page, 'Create first manual', /to step 1$/, 'Publish');
  await stop(page, 'new-manual-errors', 'Give the manual a title');
  await tap(page, 'Back');

  await seedManuals(team);
  await waitFor(page, 'Lock out the feed pump');
  await tap(page, /^Replace the line 2 drive gear/, 'Mark done');
  await stop(page, 'manual', pictures(page, 'photo'));
  await tap(page, 'Full screen');
  await stop(page, 'manual-full-screen', 'Gears.jpg');
  await tap(page, 'Back');
  await sheet(page, 'Start again', 'manual-start-again', 'Clear my ticks');
  for (const step of [2, 3, 4]) {
    await waitFor(page, `Step ${step} of 4`);
    await tap(page, 'Mark done');
  }
  await stop(page, 'manual-done', 'All steps done');

  await tap(page, 'Edit manual');
  await stop(page, 'edit-manual', 'Add step');
  await sheet(page, 'Remove step 1', 'remove-step', 'when you save');
  await sheet(page, 'Delete manual', 'delete-manual', 'Delete for everyone');
  await page.getByRole('textbox').nth(1).fill('Stop the line first.');
  const id = page.url().split('/').at(-2);
  const theirs = await stored(`manuals/${id}`);
  theirs.steps[0].text = 'Lock out the line first.';
  await (await signedIn(team.admin)).ask('manuals', 'save', { ...theirs, id });
  await tap(page, /^(Save|Publish)/);
  await stop(page, 'edit-manual-clash', 'You both changed this step');
  await tap(page, 'Move step 1 down', 'Back');
  await stop(page, 'discard-changes', 'Discard your changes?');
  await tap(page, 'Discard changes');
  await waitFor(page, 'All steps done');
  await tap(page, 'Back');
  await stop(page, 'manuals', ['Done', 'Draft']);
  await field(page, 'Search manuals').fill('boiler');
  await stop(page, 'manuals-no-match', 'No manual matches');
}
