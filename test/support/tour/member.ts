import type { Guide } from '.';
import { seedContent } from '../../../dev/sample';
import { seedManuals } from '../../../dev/sample/manuals';
import { seedUsage } from '../../../dev/sample/usage';
import { button, CUT, openTab } from '../browser/app';
import { pictures, tile } from '../browser/gallery';

const MANUAL = /^Replace the line 2 drive gear/;

export async function library({ open, team, stop }: Guide) {
  const page = await open({ as: team.worker });
  const back = () => button(page, 'Back').click();
  for (const [tab, shows] of Object.entries({
    Chat: 'No conversations',
    Gallery: 'No files yet',
    Manuals: 'None published',
    Calls: 'No calls yet',
  })) {
    await openTab(page, tab);
    await stop(page, `${tab.toLowerCase()}-empty`, shows);
  }

  await seedContent(team);
  await stop(page, 'calls', 'Control board swap');
  await button(page, /^Line 2 gearbox/).click();
  await pictures(page, 'thumbnail').nth(2).waitFor({ state: 'attached' });
  await stop(page, 'session', 'Action log');
  await back();

  await openTab(page, 'Gallery');
  await pictures(page, 'thumbnail').nth(5).waitFor({ state: 'attached' });
  await stop(page, 'gallery', 'Documents');
  await tile(page, 'Inlet valve').click();
  await pictures(page, 'photo').waitFor({ state: 'attached' });
  await stop(page, 'photo', 'Annotate image');
  await button(page, 'Edit tags').click();
  await stop(page, 'tags', 'Save tags');
  await button(page, 'Close').click();
  await button(page, 'Annotate image').click();
  await stop(page, 'annotate-image', 'Save copy');
  await back();
  await back();
  for (const [name, file] of Object.entries({
    recording: 'gearbox.mp4',
    pdf: 'torque.pdf',
    text: 'handover.txt',
    spreadsheet: 'parts.xlsx',
  })) {
    await tile(page, file).click();
    await page
      .getByRole('progressbar', { name: 'Loading' })
      .waitFor({ state: 'hidden' });
    await stop(page, name, file);
    await back();
  }

  await openTab(page, 'Chat');
  await stop(page, 'chat', 'Call me once');
  await button(page, /Line 2 m/).click();
  await stop(page, 'conversation', /^(Today|Yesterday)$/);
  await page.goto('/manuals');
  await stop(page, 'manuals', MANUAL);
  await button(page, MANUAL).click();
  await button(page, 'Mark done').click();
  await stop(page, 'manual', 'lift out the marked gear');
  await back();
  await openTab(page, 'Profile');
  await stop(page, 'profile', 'Request data deletion');
  await openTab(page, 'Calls');
  await page.setNetwork(CUT);
  await stop(page, 'calls-offline', 'You are offline');
}

export async function administration({ open, team, stop }: Guide) {
  await Promise.all([seedManuals(team), seedUsage(team)]);
  const page = await open({ as: team.admin, path: '/admin' });
  await stop(page, 'members', 'Rafael Eze');
  await button(page, /^Rafael Eze/).click();
  await stop(page, 'member', 'Deactivate');
  await button(page, 'Close').click();
  await button(page, 'Invite').click();
  await stop(page, 'invite-members', 'Email addresses');
  await button(page, 'Close').click();
  await openTab(page, 'Analytics');
  await stop(page, 'analytics', /Average/);
  await openTab(page, 'Deletion requests');
  await stop(page, 'deletion-requests', 'No open requests');
  await page.goto('/manuals');
  await button(page, MANUAL).click();
  await button(page, 'Edit manual').click();
  await stop(page, 'edit-manual', 'Add step');
}
