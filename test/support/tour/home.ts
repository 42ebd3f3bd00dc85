import { addConversation } from '../../../dev/sample/conversations';
import { addPhoto } from '../../../dev/sample/items';
import { addPastCall } from '../../../dev/sample/pastCalls';
import { PARTS } from '../../../dev/scene/photos';
import { CUT, openTab, type App } from '../browser/app';
import { pictures } from '../browser/gallery';
import { startCall } from '../calls';
import { signedIn } from '../people';
import { tap, visit, type Guide } from './guide';
import { addRing, listRecordings } from './states';

async function callHistory({ team, stop, sheet }: Guide, page: App) {
  const { orgId, worker, expert } = team;
  const members = [worker, expert];
  const [past, failed] = await Promise.all([
    addPastCall({
      title: 'Pump 4 loses pressure',
      hoursAgo: 2,
      minutes: 23,
      members,
      guestName: 'Vera Gomez',
    }),
    addPastCall({
      title: 'Control board swap',
      hoursAgo: 26,
      minutes: 8,
      members,
    }),
    startCall(await signedIn(worker), { title: 'Line 2 gearbox' }),
  ]);
  const lines = [
    'It drops to 4 bar under load.',
    'Is the inlet valve fully open?',
    'It looks open.',
    'Try another half turn.',
    'It moved.',
    'Good. Show me the gauge.',
  ];
  await Promise.all([
    ...['gauge', 'valve'].map((part, index) =>
      addPhoto(worker, PARTS[part], {
        name: `${part}.jpg`,
        origin: 'snapshot',
        ...past.during(5 + index),
      }),
    ),
    addConversation(orgId, [], {
      sessionId: past.sessionId,
      lines: lines.map((text, index) => ({
        text,
        from: members[index % 2],
        minutesAgo: 115 - index,
      })),
    }),
    listRecordings(past.sessionId, worker, { state: 'processing' }),
    listRecordings(failed.sessionId, worker, { state: 'failed' }),
  ]);
  await stop(page, 'calls', ['Rejoin', 'Processing', 'Not recorded']);
  await addRing(failed.sessionId, expert, worker, 'missed');
  await stop(page, 'calls-missed', 'Call back');

  await tap(page, /^Pump 4/);
  await stop(page, 'session', [
    'Show me the gauge',
    pictures(page, 'thumbnail'),
  ]);
  await sheet(page, 'Read the whole chat', 'session-chat', lines[0]);
  await visit(page, `/history/${failed.sessionId}`);
  await stop(page, 'session-recording-failed', 'The recording failed.');
  await visit(page, '/history/gone');
  await stop(page, 'session-not-available', 'Not available');
}

export async function home(guide: Guide) {
  const { open, team, stop, sheet } = guide;
  const page = await open({ as: team.worker });
  await stop(page, 'calls-empty', 'No calls yet');
  const { sessionId } = await startCall(await signedIn(team.expert), {
    title: 'Crusher belt',
  });
  await addRing(sessionId, team.expert, team.worker);
  await stop(page, 'incoming-call', 'Accept');
  await tap(page, 'Decline');
  await callHistory(guide, page);

  await visit(page, '/admin');
  await stop(page, 'admin-refused', 'Only admins');
  await visit(page, '/profile');
  await stop(page, 'profile', 'Request data deletion');
  await sheet(page, 'Edit name', 'edit-name', 'Past calls keep');
  await sheet(page, 'Sign out', 'sign-out', 'Sign out?');
  await tap(page, 'Request data deletion');
  await stop(page, 'request-deletion', 'Send request');
  await tap(page, 'Send request');
  await stop(page, 'profile-deletion-requested', 'Waiting for an admin');

  await page.route(/Listen/, () => undefined);
  await openTab(page, 'Manuals');
  await stop(page, 'list-loading', page.getByRole('progressbar'));
  await page.setNetwork(CUT);
  await stop(page, 'list-offline', 'No connection');
  await openTab(page, 'Calls');
  await stop(page, 'calls-offline', 'You are offline');
}
