import { createDiskStore } from '../../dev/blobs/diskStore';
import { currentStack } from '../../dev/stack/stack';
import { button, glimpse } from '../support/browser/app';
import { expectPicture, pressControl } from '../support/browser/call';
import { addText } from '../support/browser/marks';
import { join, stored } from '../support/calls';
import { signedIn } from '../support/people';
import { probe } from '../support/recording/film';
import { expect, test } from '../support/recording/fixtures';
import { withSignals } from '../support/recording/signals';
import {
  finishedVideo,
  openSelfAssistance,
  PATIENCE,
  recBadge,
  startRecording,
} from '../support/recording/steps';

test('recording: self-assistance stops at the time limit, and Finish shares and discards what was saved', async ({
  open,
  team,
  plan,
  folder,
}) => {
  const page = await open({
    as: team.worker,
    prepare: withSignals({ hertz: 400 }),
  });
  const sessionId = await openSelfAssistance(page);
  const level = page.getByRole('meter', { name: 'Microphone level' });
  await expect(page.getByText('Server reached')).toBeVisible();
  await expect(level).toHaveAttribute('aria-valuenow', /[4-8]/);
  await button(page, 'Start').click();
  await expectPicture(page);
  await expect(button(page, 'Invite')).toBeHidden();
  await expect(join(await signedIn(team.admin), sessionId)).rejects.toThrow(
    'Code not valid',
  );
  await addText(page, [0.5, 0.45], 'Close this');

  plan({ limitMs: 3000 });
  const [{ id }] = await Promise.all([
    startRecording(page, sessionId),
    glimpse(page, 'Recording stops in 1 min', PATIENCE),
    glimpse(page, 'reached its time limit', PATIENCE),
  ]);
  await expect(recBadge(page)).toBeHidden();
  const { file } = await finishedVideo(id, folder);
  expect(Number((await probe(file)).video.duration)).toBe(3);

  plan({});
  await startRecording(page, sessionId);
  await button(page, 'Snapshot').click();
  await pressControl(page, 'Mute');
  await expect(level).toHaveAttribute('aria-valuenow', '0');
  await button(page, 'Finish').click();
  await button(page, 'Finish now').click();
  await expect(page.getByText('2 videos and 1 snapshot')).toBeVisible();
  await button(page, 'Share to chat').click();
  await button(page, 'New conversation').click();
  await button(page, /Rafael Eze/).click();
  const colleague = await open({ as: team.expert, path: '/chat' });
  await button(colleague, /Farah Wilson/).click();
  await expect(button(colleague, /^Recording: /)).toHaveCount(2);
  await button(colleague, /^Recording: /)
    .first()
    .click();
  await expect
    .poll(() => colleague.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0.2);
  const session = () => stored(`sessions/${sessionId}`);
  await expect
    .poll(session)
    .toMatchObject({ state: 'ended', recordingCount: 2, snapshotCount: 1 });

  await button(page, 'Discard').click();
  await button(page, 'Discard all').click();
  await expect(button(page, 'New call')).toBeVisible();
  expect(await session()).toMatchObject({
    recordingCount: 0,
    snapshotCount: 0,
    recordings: [],
  });
  expect(await createDiskStore(currentStack()).list(`media/${id}/`)).toEqual(
    [],
  );
});
