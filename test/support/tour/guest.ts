import { addConversation } from '../../../dev/sample/conversations';
import { SCREENS } from '../browser/app';
import { giveGuestName, joinFromLobby, leaveCall } from '../browser/call';
import { startCall } from '../calls';
import { signedIn } from '../people';
import { tap, visit, type Guide } from './guide';
import { listRecordings } from './states';

export async function guest({ open, team, stop, sheet }: Guide) {
  const { orgId, expert } = team;
  const host = await signedIn(expert);
  const [page, { sessionId, token }] = await Promise.all([
    open({
      on: 'pc',
      viewport: SCREENS.phone.viewport,
      scene: null,
      permissions: ['microphone'],
      path: `/join/${'0'.repeat(32)}`,
    }),
    startCall(host, {
      title: 'Line 2 gearbox',
      status: { micOn: true, cameraOn: false, camera: 'none', paused: false },
    }),
  ]);
  await stop(page, 'code-not-valid', 'Code not valid');
  await visit(page, `/join/${token}`);
  await stop(page, 'guest-name', 'Join as a guest');

  await listRecordings(sessionId, expert, {});
  await addConversation(orgId, [], {
    sessionId,
    lines: [
      { from: expert, text: '', file: { kind: 'photo' }, mediaId: 'plate' },
      { from: expert, text: 'Do you stock part 2000-0025?' },
    ],
  });
  await giveGuestName(page);
  await stop(page, 'lobby-camera-refused', [
    'may not use your camera',
    'being recorded',
  ]);
  await joinFromLobby(page);
  await stop(page, 'guest-call-audio-only', 'Rafael Eze’s camera is off');
  await sheet(page, /^More/, 'guest-more', 'Clear marks');
  await sheet(page, [/^More/, /^Chat/], 'guest-chat', 'Members only');
  await sheet(page, [/^More/, 'Devices'], 'call-devices', 'Microphone');
  await sheet(
    page,
    [/^More/, 'Shortcuts'],
    'call-shortcuts',
    'Keyboard shortcuts',
  );
  await leaveCall(page);
  await stop(page, 'guest-left', 'You left the call.');
  await page.route(/\/calls$/, route => route.abort());
  await tap(page, 'Rejoin');
  await stop(page, 'call-unreachable', 'You cannot join right now');
}
