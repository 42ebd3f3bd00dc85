import { createCall, guestInCall, startCall } from '../../support/calls';
import { nextMessage, sentTo } from '../../support/outbox';
import { newEmail, newTeam, signedIn } from '../../support/people';

const mailGuest = (by, sessionId: string, email = newEmail('vendor')) =>
  by.ask('ringing', 'mailGuest', { sessionId, email });

test('only a member in the call has its link sent', async () => {
  const team = await newTeam();
  const host = await signedIn(team.worker);
  const call = await startCall(host);
  const email = newEmail('vendor');
  for (const outsider of [
    await guestInCall(call),
    await signedIn(team.admin),
  ]) {
    await expect(mailGuest(outsider, call.sessionId, email)).rejects.toThrow(
      'Only members',
    );
  }
  await expect(
    mailGuest(host, call.sessionId, `${email},x@y.test`),
  ).rejects.toThrow('Enter an email address');
  expect(await sentTo(email)).toEqual([]);

  const mail = await nextMessage(email, () =>
    mailGuest(host, call.sessionId, email),
  );
  expect(mail.token).toBe(call.token);
  expect(mail.text).toContain('Farah Wilson of Northside Plant');
});

test('a guest is sent five invitations an hour, and a member sends twenty by any means', async () => {
  const host = await signedIn((await newTeam()).worker);
  const { sessionId } = await createCall(host);
  const email = newEmail('vendor');
  for (let sent = 0; sent < 5; sent++) {
    await mailGuest(host, sessionId, email);
  }
  await expect(mailGuest(host, sessionId, email)).rejects.toThrow('Too many');
  expect(await sentTo(email)).toHaveLength(5);

  for (let sent = 5; sent < 20; sent++) {
    await mailGuest(host, sessionId);
  }
  await expect(
    host.ask('ringing', 'textGuest', { sessionId, phone: '+447700900124' }),
  ).rejects.toThrow('Too many');
});
