import { MESSAGE_MAX } from '../../core/chat/limits';
import { messagesPath } from '../../core/chat/queries';
import { addConversation } from '../../dev/sample/conversations';
import { admin } from '../../dev/stack/admin';
import { button, CUT, field, openTab } from '../support/browser/app';
import {
  composer,
  messages,
  sendMessage,
  storedInBrowser,
} from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { stored, storedIn } from '../support/calls';

const COMMIT = /documents:commit/;

test('acceptance 8: offline, the composer is disabled; online again, a message is sent exactly once', async ({
  open,
  team,
}) => {
  const id = await addConversation(team.orgId, [team.worker, team.expert], {
    lines: [{ from: team.expert, text: 'Is the impeller worn?' }],
  });
  const logged = [];
  const worker = await open({
    as: team.worker,
    path: '/chat',
    prepare: async page => page.on('console', line => logged.push(line.text())),
  });

  await test.step('a conversation that was never opened reads offline', async () => {
    await expect(
      button(worker, /Rafael Eze.*impeller.*1 unread/),
    ).toBeVisible();
    await expect.poll(() => storedInBrowser(worker)).toContain(`${id}/thread`);
    await worker.setNetwork(CUT);
    await button(worker, /Rafael Eze/).click();
    await expect(messages(worker, 'Is the impeller worn?')).toBeVisible();
    await worker.setNetwork();
  });

  await test.step('the draft waits for the network', async () => {
    await composer(worker).fill('The impeller is pitted');
    await worker.setNetwork(CUT);
    await expect(
      worker.getByText('You are offline. Sending needs a connection.'),
    ).toBeVisible();
    await expect(composer(worker)).not.toBeEditable();
    await expect(button(worker, 'Send')).toBeDisabled();
    await worker.setNetwork();
    await button(worker, 'Send').click();
    await expect(messages(worker, 'The impeller is pitted')).toContainText(
      'Sent',
    );
  });

  await test.step('a cut that loses only the answer gives one message after Retry', async () => {
    // Firestore reconnects when the network returns. Holding that back hides the arrival too.
    const LISTEN = /Listen\/channel/;
    await worker.setNetwork(CUT);
    await worker.route(LISTEN, route => route.abort());
    await expect(composer(worker)).not.toBeEditable();
    await worker.setNetwork();
    await worker.route(
      COMMIT,
      route => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await sendMessage(worker, 'Order a new impeller');
    await expect(messages(worker, 'Order a new')).toContainText('Not sent');
    expect(await storedIn(messagesPath(id))).toHaveLength(3);
    await button(worker, 'Retry').click();
    await expect(messages(worker, 'Order a new')).toContainText('Sent');
    expect(await storedIn(messagesPath(id))).toHaveLength(3);
    await worker.unroute(LISTEN);
  });

  await test.step('a failed message and a draft outlast a restart, and nothing is stored in plain', async () => {
    await worker.route(COMMIT, route => route.abort(), { times: 1 });
    await sendMessage(worker, 'And an impeller nut');
    await expect(button(worker, 'Retry')).toBeVisible();
    const copyOf = (name: string) =>
      worker.evaluate(
        key => localStorage.getItem(key),
        `copy/${team.worker.id}/chat/${id}/${name}`,
      );
    await expect
      .poll(async () => JSON.parse(await copyOf('thread')))
      .toHaveLength(3);
    const sealedLength = async () => (await copyOf('unsent')).length;
    const before = await sealedLength();
    await composer(worker).fill('Also the impeller key');
    await expect.poll(sealedLength).toBeGreaterThan(before + 20);
    const everywhere = [
      await storedInBrowser(worker),
      await storedIn(messagesPath(id)),
      await stored(`conversations/${id}`),
      logged,
    ];
    expect(JSON.stringify(everywhere)).not.toContain('impeller');

    await worker.reload();
    await expect(composer(worker)).toHaveValue('Also the impeller key');
    await button(worker, 'Retry').click();
    await expect(messages(worker, 'And an impeller nut')).toContainText('Sent');
    await expect(messages(worker)).toHaveCount(4);
    expect(await storedIn(messagesPath(id))).toHaveLength(4);
  });
});

test('chat: a message whose request is lost fails in time, and holds back no other', async ({
  open,
  team,
}) => {
  const id = await addConversation(team.orgId, [team.worker, team.expert], {
    title: 'Pumps',
  });
  const worker = await open({ as: team.worker, path: `/chat/${id}` });
  await worker.route(COMMIT, () => {}, { times: 1 });
  // The next time limit passes thirty times as fast.
  await worker.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout > 0) {
        this.timeout /= 30;
        XMLHttpRequest.prototype.send = send;
      }
      send.call(this, body);
    };
  });

  await sendMessage(worker, 'Stop the pump');
  await expect(messages(worker, 'Stop the pump')).toContainText('Not sent');
  await sendMessage(worker, 'Close the valve');
  await expect.poll(() => storedIn(messagesPath(id))).toHaveLength(1);
  await expect(button(worker, 'Retry')).toBeVisible();
});

test('chat: a group is started, read, called, added to and left', async ({
  open,
  team,
}) => {
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, path: '/chat' }),
    open({ as: team.expert, on: 'pc' }),
  ]);
  await button(worker, 'Start a conversation').click();
  await button(worker, 'New group').click();
  await field(worker, 'Group name').fill('Night shift');
  await worker.getByRole('checkbox', { name: 'Rafael Eze' }).click();
  await button(worker, 'Start group with 1 person').click();
  await sendMessage(worker, 'Belt 4 slips');
  await sendMessage(worker, 'Only when wet');

  const tab = expert.getByRole('tab', { name: 'Chat' });
  await expect(tab).toHaveText('2Chat');
  await openTab(expert, 'Chat');
  await button(
    expert,
    /Night shift Farah Wilson: Only when wet.*2 unread/,
  ).click();
  await expect(messages(expert, 'Belt 4 slips')).toContainText(
    'TodayFarah Wilson',
  );
  await expect(tab).toHaveText('Chat');
  await expert.keyboard.type('Tension it');
  await expert.keyboard.press('Shift+Enter');
  await expert.keyboard.type('by 5 mm\n');
  await expect(messages(worker, /Tension it\nby 5 mm/)).toBeVisible();

  await button(expert, 'Group details').click();
  await button(expert, 'Add people').click();
  await expert.getByRole('checkbox', { name: 'Anna Dahl' }).click();
  await button(expert, 'Add 1 person').click();
  await expect(worker.getByText('3 people')).toBeVisible();
  await expect(button(expert, 'Leave group')).toBeVisible();
  await button(expert, 'Close').click();

  await button(expert, 'Start a call').click();
  await button(worker, 'Decline').click();
  await button(worker, /Video call.*Join/).click();
  await expect(worker.getByTestId('preview')).toBeVisible();
  await expect(expert).toHaveURL(worker.url().split('?')[0]);

  await expert.goBack();
  await button(expert, 'Group details').click();
  await button(expert, 'Leave group').click();
  await button(expert, 'Leave').click();
  await expect(expert.getByText('No conversations yet')).toBeVisible();
  await expect(messages(expert)).toHaveCount(0);
});

test('chat: no message is missed in a burst, out of order or while offline', async ({
  open,
  team,
}) => {
  const texts = [...'abcdefghij'].map(letter => `Valve ${letter}.`);
  const id = await addConversation(team.orgId, [team.worker, team.expert], {
    lines: texts.map(text => ({ from: team.expert, text })),
  });
  const { db } = admin();
  const { docs } = await db
    .collection(messagesPath(id))
    .orderBy('sentAt')
    .get();
  await Promise.all(docs.slice(1).map(({ ref }) => ref.delete()));
  const deliver = (...places: number[]) =>
    places
      .reduce(
        (batch, at) => batch.set(docs[at].ref, docs[at].data()),
        db.batch(),
      )
      .commit();

  const worker = await open({ as: team.worker, path: `/chat/${id}` });
  await expect(messages(worker)).toHaveCount(1);
  await worker.setNetwork(CUT);
  await expect(composer(worker)).not.toBeEditable();
  await deliver(1, 2, 3, 4);
  await worker.setNetwork();
  await expect(messages(worker)).toHaveCount(5);
  await deliver(7, 8, 9);
  await deliver(6);
  await deliver(5);
  await expect(messages(worker)).toContainText(texts.reverse());
});

test('chat: a long thread pages back, past a moved ciphertext, and text stays text', async ({
  open,
  team,
}) => {
  const lines = Array.from({ length: 70 }, (_, index) => ({
    from: team.worker,
    text: `Reading ${index + 1}.`,
  }));
  const marked = '<b>See</b> https://parts.test/seal.';
  const id = await addConversation(team.orgId, [team.worker, team.expert], {
    lines: [...lines, { from: team.worker, text: marked }],
  });
  const [{ id: original, ...message }] = await storedIn(messagesPath(id));
  await admin()
    .db.doc(`${messagesPath(id)}/copy-${original}`)
    .set({ ...message, sentAt: new Date() });

  const expert = await open({ as: team.expert, on: 'pc', path: '/chat' });
  await button(expert, /72 unread/).click();
  await expect(messages(expert, 'This message cannot be read')).toHaveCount(1);
  await expect(messages(expert, marked).getByRole('link')).toHaveText(
    'https://parts.test/seal',
  );
  await messages(expert, marked)
    .getByRole('button', { name: 'Copy message' })
    .click();
  expect(await expert.evaluate(() => navigator.clipboard.readText())).toBe(
    marked,
  );

  await composer(expert).fill('x'.repeat(MESSAGE_MAX + 12));
  await expect(
    expert.getByText('up to 4,000 characters. Remove 12'),
  ).toBeVisible();
  await expect(button(expert, 'Send')).toBeDisabled();

  await expect(messages(expert, 'Reading 1.')).toHaveCount(0);
  await expect
    .poll(
      async () => {
        await expert.mouse.wheel(0, -1500);
        return messages(expert, 'Reading 1.').count();
      },
      { intervals: [100] },
    )
    .toBe(1);
  await button(expert, 'Go to the newest message').click();
  await expect(messages(expert, marked)).toBeInViewport();
});
