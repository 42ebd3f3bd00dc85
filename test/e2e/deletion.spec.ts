import { randomUUID } from 'node:crypto';
import { addConversation } from '../../dev/sample/conversations';
import { addFile, addPhoto } from '../../dev/sample/items';
import { addManual } from '../../dev/sample/manuals';
import { addPastCall } from '../../dev/sample/pastCalls';
import { PARTS } from '../../dev/scene/photos';
import { admin as server } from '../../dev/stack/admin';
import { button, openTab } from '../support/browser/app';
import { messages, storedInBrowser } from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { stored } from '../support/calls';
import { storedBytesOf } from '../support/media';
import { newMember } from '../support/people';
import { everyDocument, placesHolding } from '../support/scan';

test('acceptance 12: a deleted user’s media is gone, their messages read “Deleted user”, and no trace is left', async ({
  open,
  team,
}) => {
  const surname = `Q${randomUUID().slice(0, 6)}`;
  const words = `note-${randomUUID()}`;
  const leaver = await newMember(team.orgId, `Lena ${surname}`);
  const call = await addPastCall({
    title: 'Pump seal',
    hoursAgo: 2,
    minutes: 12,
    members: [leaver, team.admin],
  });
  const snapshot = { origin: 'snapshot', ...call.during(1) };
  const [photo, notes, shared, kept] = await Promise.all([
    addPhoto(leaver, PARTS.valve, { name: 'Seal.jpg', ...snapshot }),
    addFile(leaver, Buffer.from(words), { name: `${surname}.txt` }),
    addPhoto(leaver, PARTS.gauge, { name: 'Gauge.jpg' }),
    addPhoto(team.admin, PARTS.motor, { name: 'Motor.jpg', ...snapshot }),
  ]);
  const manualId = await addManual(team.admin, 'Read the gauge', [
    ['Look.', shared],
  ]);
  const chatId = await addConversation(team.orgId, [leaver, team.admin], {
    title: 'Pumps',
    lines: [
      { from: team.admin, text: 'How is the seal?' },
      { from: leaver, text: 'It leaks' },
    ],
  });
  const mark = (author, text) => ({
    authorId: author.id,
    type: 'text',
    text,
    deleted: false,
  });
  await Promise.all(
    Object.entries({
      [`sessions/${call.sessionId}/annotations/hers`]: mark(leaver, words),
      [`sessions/${call.sessionId}/annotations/other`]: mark(
        team.admin,
        'Here',
      ),
      [`media/${kept.id}/marks/hers`]: mark(leaver, words),
    }).map(([path, data]) => server().db.doc(path).set(data)),
  );

  const [own, admin] = await Promise.all([
    open({ as: leaver, path: `/manuals/${manualId}` }),
    open({ as: team.admin, path: `/history/${call.sessionId}` }),
  ]);
  await button(own, 'Mark done').click();
  await button(own, 'Back').click();
  await openTab(own, 'Profile');
  await button(own, 'Request data deletion').click();
  await button(own, 'Send request').click();
  await expect(own.getByText('Waiting for an admin')).toBeVisible();

  const progress = `users/${leaver.id}/progress/`;
  const traces = [
    surname,
    surname.toLowerCase(),
    leaver.email,
    words,
    progress,
    `media/${photo.id}`,
    `media/${notes.id}`,
    `media/${shared.id}`,
  ];
  const kinds = (await placesHolding(traces)).map(place => place.split(':')[0]);
  expect(new Set(kinds)).toEqual(new Set(['firestore', 'auth', 'store']));
  await expect.poll(() => storedInBrowser(admin)).toContain(surname);
  const before = await everyDocument();

  await admin.goto('/admin/deletion');
  await button(admin, new RegExp(`^Lena ${surname}`)).click();
  await expect(admin.getByLabel('What will go')).toContainText(
    /3 files.*1 message.*2 marks.*1 manual/,
  );
  await expect(admin.getByLabel('What remains')).toContainText(
    /“Read the gauge”.*1 snapshot and 0 recordings/,
  );
  await button(admin, 'Delete their data').click();
  await expect(button(own, 'Sign in')).toBeVisible();
  await expect(admin.getByText('No open requests')).toBeVisible({
    timeout: 60_000,
  });

  expect(await placesHolding(traces)).toEqual([]);
  await expect.poll(() => storedInBrowser(admin)).not.toContain(surname);

  // Whatever in the organisation did not mention her is as it was.
  const after = await everyDocument();
  const others = [...before].filter(entry => {
    const whole = entry.join();
    return (
      [team.orgId, call.sessionId, chatId].some(id => whole.includes(id)) &&
      ![leaver.id, '/presence/'].some(text => whole.includes(text))
    );
  });
  expect(others.length).toBeGreaterThan(10);
  expect(others.filter(([path, text]) => after.get(path) !== text)).toEqual([]);
  const { steps } = await stored(`manuals/${manualId}`);
  expect(await storedBytesOf(steps[0].media.id)).toHaveLength(2);
  expect(await storedBytesOf(kept.id)).toHaveLength(2);

  await admin.goto(`/chat/${chatId}`);
  await expect(messages(admin, 'How is the seal?')).toBeVisible();
  await expect(messages(admin, 'Deleted user')).toBeVisible();
  await expect(admin.getByText('It leaks')).toHaveCount(0);
});
