import { MAX_PEOPLE } from '../../../core/calls/limits';
import { addConversation } from '../../../dev/sample/conversations';
import { addPhoto } from '../../../dev/sample/items';
import { addManual } from '../../../dev/sample/manuals';
import { addPastCall } from '../../../dev/sample/pastCalls';
import { addMember, addOrganisation } from '../../../dev/sample/people';
import { PARTS } from '../../../dev/scene/photos';
import { button } from '../browser/app';
import { expectPicture, joinFromLobby } from '../browser/call';
import { guestInCall, startCall } from '../calls';
import { newEmail, signedIn } from '../people';
import { tap, visit, type Guide } from './guide';
import { addRing, listRecordings } from './states';

const PLANT = 'Norddeutsche Präzisionsgetriebe und Fördertechnik GmbH';
const NAMES = [
  'María de los Ángeles Fernández-Villaverde y Castellanos',
  'Venkatanarasimharajuvaripeta Subrahmanyam Krishnamurthy',
];
const TITLE = 'Hochdruckkreiselpumpenlagergehäuse on the second line';

/** Every name and title near the most that it may hold. */
export async function longNames({ open, stop, sheet }: Guide) {
  const orgId = await addOrganisation(PLANT);
  const members = await Promise.all(
    NAMES.map(displayName =>
      addMember(orgId, {
        displayName,
        role: 'admin',
        email: newEmail('instandhaltung.und.zuverlaessigkeitstechnik'),
      }),
    ),
  );
  const [me, colleague] = members;
  const past = await addPastCall({
    title: TITLE,
    hoursAgo: 30,
    minutes: 125,
    members,
    guestName: PLANT,
  });
  const [page, photo, call, manualId, groupId] = await Promise.all([
    open({ as: me, scene: '360x640@2' }),
    addPhoto(colleague, PARTS.motor, {
      name: `${TITLE}.jpg`,
      origin: 'snapshot',
      tags: ['hochdruckkreiselpumpenlager', 'second bottling line, hall 12'],
      measurementMm: 12345,
      ...past.during(3),
    }),
    startCall(await signedIn(colleague), { title: TITLE, hasCamera: false }),
    addManual(me, TITLE, Array(12).fill([`${TITLE}. `.repeat(6)])),
    addConversation(orgId, members, {
      title: TITLE,
      lines: [
        {
          from: colleague,
          text: `See https://parts.plant.test/${'0123456789'.repeat(9)}`,
        },
      ],
    }),
    addConversation(orgId, members, {
      lines: [{ from: colleague, text: TITLE }],
    }),
    listRecordings(past.sessionId, me, { state: 'processing' }),
    addRing(past.sessionId, colleague, me, 'missed'),
  ]);
  await stop(page, 'long-calls', ['Call back', 'Processing']);
  for (const [name, address, sign] of [
    ['session', `/history/${past.sessionId}`, 'joined from'],
    ['gallery', '/gallery', 'Members of'],
    ['file', `/file/${photo.id}`, NAMES[1]],
    ['chat', '/chat', 'See https'],
    ['conversation', `/chat?open=${groupId}`, '2 people'],
    ['manual', `/manuals/${manualId}`, 'Step 1 of 12'],
    ['profile', '/profile', 'Organisation'],
    ['members', '/admin', NAMES[1]],
  ]) {
    await visit(page, address);
    await stop(page, `long-${name}`, sign);
  }

  await addRing(call.sessionId, colleague, me);
  await stop(page, 'long-incoming-call', 'Accept');
  await tap(page, 'Decline');
  await visit(page, `/join/${call.token}`);
  await stop(page, 'long-lobby', button(page, 'Mute'));
  for (let count = 2; count < MAX_PEOPLE; count++) {
    await guestInCall(call);
  }
  await joinFromLobby(page);
  await expectPicture(page);
  await stop(page, 'long-full-call', button(page, /^Vera Gomez/));
  await sheet(page, /^Vera Gomez/, 'long-people', NAMES[1]);
}
