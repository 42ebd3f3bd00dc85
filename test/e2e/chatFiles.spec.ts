import sharp from 'sharp';
import { messagesPath } from '../../core/chat/queries';
import { addConversation } from '../../dev/sample/conversations';
import { button } from '../support/browser/app';
import { pressControl } from '../support/browser/call';
import { attachFile, messages } from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { storedIn } from '../support/calls';
import { signedIn } from '../support/people';

test('chat: attachments open for the conversation alone, until their owner shares them', async ({
  open,
  team,
}) => {
  const conversationId = await addConversation(
    team.orgId,
    [team.worker, team.expert],
    { title: 'Pumps' },
  );
  const path = `/chat/${conversationId}`;
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, path }),
    open({ as: team.expert, on: 'pc', path }),
  ]);
  const [owner, member, outsider] = await Promise.all(
    [team.worker, team.expert, team.admin].map(each => signedIn(each)),
  );
  const photo = sharp({
    create: { width: 400, height: 300, channels: 3, background: 'teal' },
  });

  await attachFile(
    worker,
    'Document',
    'torque.txt',
    Buffer.from('Cover bolts: 24 Nm'),
  );
  await button(expert, /torque\.txt/).click();
  await expect(expert.getByText('Cover bolts: 24 Nm')).toBeVisible();
  await button(expert, 'Back').click();
  const [{ mediaId: id }] = await storedIn(messagesPath(conversationId));

  await attachFile(
    worker,
    'Photo or video',
    'seal.jpg',
    await photo.jpeg().toBuffer(),
  );
  await expect(messages(expert).locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await expect(button(expert, /Pumps Farah Wilson: Photo/)).toBeVisible();

  await button(worker, 'Attach').click();
  await button(worker, 'Gallery').click();
  await button(worker, 'Document: torque.txt, private').click();
  await expect(messages(expert, 'torque.txt')).toHaveCount(2);

  const access = async client => [
    ...(await client.ask('media', 'describe', { ids: [id] })),
    ...(await client.ask('media', 'grant', {
      wanted: [{ id, part: 'original' }],
    })),
  ];
  // Naming the file in another conversation opens nothing.
  const elsewhere = await addConversation(
    team.orgId,
    [team.expert, team.admin],
    {
      lines: [
        {
          from: team.expert,
          text: '',
          file: { kind: 'document' },
          mediaId: id,
        },
      ],
    },
  );
  await expect(
    member.ask('chat', 'attach', { conversationId: elsewhere, mediaId: id }),
  ).rejects.toThrow('Only its owner');
  expect(await access(outsider)).toEqual([null, null]);

  await member.ask('chat', 'leave', { conversationId });
  expect(await access(member)).toEqual([null, null]);
  await expect(
    expert.getByText('You are not in this conversation.'),
  ).toBeVisible();

  await owner.ask('media', 'share', { id });
  expect(await access(outsider)).not.toContain(null);
});

test('acceptance 9: a self-assistance recording is shared to chat, and plays for the recipient', async ({
  open,
  team,
}) => {
  const id = await addConversation(team.orgId, [team.worker, team.expert], {
    title: 'Training',
  });
  const [worker, expert] = await Promise.all([
    open({ as: team.worker }),
    open({ as: team.expert, on: 'pc', path: `/chat/${id}` }),
  ]);
  await button(worker, /^Self-assistance/).click();
  await expect(worker.getByTestId('preview')).toBeVisible();
  await button(worker, 'Start').click();
  await pressControl(worker, 'Record');
  await expect(worker.getByText(/REC 00:(?!0[01])/)).toBeVisible({
    timeout: 60_000,
  });
  await button(worker, 'Finish').click();
  await button(worker, 'Finish now').click();
  await button(worker, 'Share to chat').click();
  await button(worker, /^Training/).click();
  await expect(messages(expert)).toHaveCount(1);

  await button(expert, /^Recording: /).click({ timeout: 60_000 });
  const video = expert.locator('video').filter({ visible: true });
  await expect
    .poll(() => video.evaluate(({ currentTime }) => currentTime))
    .toBeGreaterThan(1);
  expect(
    await video.evaluate(
      player => player.getVideoPlaybackQuality().totalVideoFrames,
    ),
  ).toBeGreaterThan(3);
});
