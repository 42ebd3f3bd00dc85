import { button } from '../support/browser/app';
import {
  expectFramesToAdvance,
  joinAsGuest,
  leaveCall,
  pressControl,
  startCall,
} from '../support/browser/call';
import {
  attachFile,
  composer,
  messages,
  sendMessage,
} from '../support/browser/chat';
import { expect, test } from '../support/browser/fixtures';
import { drag, marks } from '../support/browser/marks';

test('chat: in a call a guest has the words but not the files, and the video carries on', async ({
  open,
  team,
}) => {
  const [expert, guest] = await Promise.all([
    open({ as: team.expert, on: 'pc' }),
    open(),
  ]);
  const { code } = await startCall(expert);
  await joinAsGuest(guest, code);

  await sendMessage(expert, 'Which spare do you have?');
  await attachFile(
    expert,
    'Document',
    'prices.txt',
    Buffer.from('Gear set: 240'),
  );
  await expect(button(guest, 'More, 2 new')).toBeVisible();
  await pressControl(guest, /^Chat/);
  await expect(messages(guest, 'Which spare')).toContainText('Rafael Eze');
  await expect(messages(guest, 'Members only')).toBeVisible();
  await expect(guest.getByText('prices.txt')).toHaveCount(0);
  await expect(button(guest, 'Attach')).toHaveCount(0);

  await sendMessage(guest, 'Part 2000-0025');
  await expect(messages(expert, 'Part 2000-0025')).toContainText(
    'Vera Gomez (guest)',
  );
  await expectFramesToAdvance(expert);
  await drag(expert, [0.3, 0.3], [0.6, 0.4]);
  await expect(marks(guest, 'stroke')).toHaveCount(1);
  await expect(composer(expert)).not.toBeFocused();
  await button(guest, 'Close').click();
  await expect(button(guest, 'More')).toBeVisible();

  await leaveCall(expert, 'End for all');
  await expect(button(guest, 'Done')).toBeVisible();
  await button(expert, /Line 2 gearbox Today/).click();
  await expect(messages(expert)).toHaveText([
    /Which spare/,
    /prices\.txt/,
    /Vera Gomez.*Part 2000-0025/,
  ]);
});
