import { addConversation } from '../../../dev/sample/conversations';
import { addFile } from '../../../dev/sample/items';
import { seedUsage } from '../../../dev/sample/usage';
import { field, openTab, SCREENS, type App } from '../browser/app';
import { newEmail } from '../people';
import { choose, tap, visit, type Guide } from './guide';

async function members({ team, stop, sheet }: Guide, page: App) {
  await stop(page, 'members', 'Rafael Eze');
  await tap(page, 'Invite');
  await stop(page, 'invite-members', 'Email addresses');
  await field(page, 'Email addresses').fill(
    `Ines Moreau <${newEmail('ines')}>\n${team.worker.email}\nomar@plant`,
  );
  await stop(page, 'invite-members-list', 'Send 2 invitations');
  await tap(page, 'Send 2 invitations');
  await stop(page, 'invite-members-sent', 'Fix the rest');
  await tap(page, 'Done');
  await choose(page, 'Invited');
  await tap(page, /^Ines Moreau/);
  await stop(page, 'invitation', 'Valid until');
  await sheet(page, 'Withdraw', 'invitation-withdraw', 'Withdraw now');
  await tap(page, 'Close');

  await choose(page, 'Active');
  await tap(page, /^Anna Dahl/);
  await page.getByRole('radio', { name: /^Expert/ }).click();
  await sheet(page, 'Save role', 'member-step-down', 'Give up the role');
  await tap(page, 'Close');
  await tap(page, /^Rafael Eze/);
  await stop(page, 'member', 'Save role');
  await tap(page, 'Deactivate');
  await stop(page, 'member-deactivate', 'Deactivate now');
  await tap(page, 'Deactivate now');
  await choose(page, 'Deactivated');
  await sheet(page, /^Rafael Eze/, 'member-deactivated', 'Reactivate');
}

async function analytics({ team, stop }: Guide, page: App) {
  await openTab(page, 'Analytics');
  await stop(page, 'analytics-empty', 'Nothing in the last');
  await seedUsage(team);
  await stop(page, 'analytics', [
    page.getByLabel(/^Minutes by day/),
    page.getByLabel(/^Active members: \d/),
  ]);
  await page.route(/runAggregationQuery/, route =>
    route.fulfill({
      status: 503,
      json: { error: { status: 'UNAVAILABLE', message: 'Down' } },
    }),
  );
  await choose(page, '7 days');
  await stop(page, 'list-failed', 'This did not load');
}

async function deletion({ team, stop }: Guide, page: App) {
  await openTab(page, 'Deletion requests');
  await stop(page, 'deletion-requests-empty', 'No open requests');
  await addFile(team.expert, Buffer.from('6 bar'), { name: 'Handover.txt' });
  await tap(page, 'For a leaver');
  await stop(page, 'deletion-leaver', team.expert.email);
  await tap(page, /^Rafael Eze/);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await stop(page, 'deletion-requests', 'Opened:');
  await tap(page, /Review$/);
  await stop(page, 'deletion-review', 'What will go');
  const chatId = await addConversation(team.orgId, [team.admin, team.expert], {
    lines: [
      { from: team.admin, text: 'Is the pump running again?' },
      { from: team.expert, text: 'Yes.' },
    ],
  });
  await tap(page, 'Delete their data');
  await choose(page, 'Done');
  await stop(page, 'deletion-done', 'Deleted user');
  await visit(page, `/chat/${chatId}`);
  await stop(page, 'conversation-deleted-user', 'This message was deleted');
}

export async function administration(guide: Guide) {
  const page = await guide.open({
    as: guide.team.admin,
    on: 'pc',
    viewport: SCREENS.phone.viewport,
    path: '/profile',
  });
  await guide.stop(page, 'profile-admin', 'Call notifications');
  await tap(page, /^Admin dashboard/);
  for (const section of [members, analytics, deletion]) {
    await section(guide, page);
  }
}
