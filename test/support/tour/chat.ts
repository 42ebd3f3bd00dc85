import { seedChat } from '../../../dev/sample/chat';
import { addConversation } from '../../../dev/sample/conversations';
import { pdfOf } from '../../../dev/sample/documents';
import { addFile, addPhoto } from '../../../dev/sample/items';
import { PARTS } from '../../../dev/scene/photos';
import { CUT } from '../browser/app';
import { sendMessage } from '../browser/chat';
import { pictures, tile } from '../browser/gallery';
import { createCall } from '../calls';
import { newMember, signedIn } from '../people';
import { tap, visit, type Guide } from './guide';
import { listRecordings } from './states';

/** A group with every kind of message. */
async function addShiftGroup({ orgId, worker, expert, admin }: Guide['team']) {
  const [photo, document, { sessionId, token }] = await Promise.all([
    addPhoto(worker, PARTS.gauge, {
      name: 'Gauge.jpg',
      audience: `user:${worker.id}`,
      measurementMm: 125,
    }),
    addFile(expert, pdfOf(['Torques']), { name: 'Torques.pdf' }),
    createCall(await signedIn(expert)),
  ]);
  await listRecordings(sessionId, expert, { state: 'processing' });
  const id = await addConversation(orgId, [worker, expert, admin], {
    title: 'Night shift',
    lines: [
      {
        from: worker,
        text: 'Is this too low?',
        file: { kind: 'photo' },
        mediaId: photo.id,
      },
      {
        from: admin,
        text: '',
        file: { kind: 'document' },
        mediaId: document.id,
      },
      {
        from: expert,
        text: '',
        file: { kind: 'video', sessionId },
        mediaId: `${sessionId}-0`,
      },
      { from: expert, text: '', call: { sessionId, token } },
    ],
  });
  return { id, photoId: photo.id };
}

export async function chat({ open, team, stop, sheet }: Guide) {
  const page = await open({ as: team.worker, path: '/chat' });
  await stop(page, 'chat-empty', 'No conversations yet');
  const [group] = await Promise.all([
    addShiftGroup(team),
    seedChat(team),
    newMember(team.orgId, 'Ines Moreau'),
  ]);
  await stop(page, 'chat', [
    'Call me once',
    'Video call',
    'at the next stop',
    '24 Nm',
  ]);
  await tap(page, 'New conversation');
  await stop(page, 'new-conversation', 'Ines Moreau');
  await tap(page, 'New group');
  await page.getByRole('checkbox', { name: 'Ines Moreau' }).click();
  await stop(page, 'new-group', 'Start group');
  await tap(page, 'Close');

  await visit(page, `/file/${group.photoId}`);
  await stop(page, 'file-private', [pictures(page, 'photo'), 'Farah Wilson']);
  await sheet(
    page,
    /^Share with everyone/,
    'share-with-everyone',
    'cannot be undone',
  );
  await sheet(page, 'Share to chat', 'share-to-chat', 'Rafael Eze');

  // A phone opens a conversation as a screen, and a wide window beside the list.
  await stop(page, 'conversation-not-available', 'did not open', () =>
    visit(page, '/chat/gone'),
  );
  await stop(
    page,
    'conversation',
    ['Torques.pdf', 'Processing', 'Nobody has joined'],
    () => visit(page, `/chat/${group.id}`),
  );
  await visit(page, `/chat?open=${group.id}`);
  await tap(page, 'Group details');
  await stop(page, 'group', 'Farah Wilson (you)');
  await sheet(page, 'Add people', 'group-add', 'Ines Moreau');
  await sheet(page, 'Rename group', 'group-rename', 'Group name');
  await sheet(page, 'Leave group', 'group-leave', 'Leave Night shift?');
  await tap(page, 'Close', 'Attach');
  await stop(page, 'conversation-attach', 'Photo or video');
  await sheet(page, 'Gallery', 'gallery-picker', tile(page, 'Gauge'));

  await page.route(/documents:commit/, route => route.abort());
  await sendMessage(page, 'I will check it at the next stop.');
  await stop(page, 'message-failed', 'Not sent');
  await page.setNetwork(CUT);
  await stop(page, 'conversation-offline', 'Sending needs a connection');
  await visit(page, '/profile');
  await sheet(page, 'Sign out', 'sign-out-unsent', 'Not sent yet: 1 message.');
}
