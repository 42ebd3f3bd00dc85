import { PLATE_ENDS } from '../../dev/scene/surfaces';
import { admin } from '../../dev/stack/admin';
import { button } from '../support/browser/app';
import { joinAsGuest, pressControl, startCall } from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { aimCamera, drag, marks, onScreen } from '../support/browser/marks';
import { spotOf } from '../support/scene';

const PICTURE = { width: 640, height: 360 };
const AIMS = [
  { x: 1150, y: 230, span: 800, roll: 0.15 },
  { x: 1380, y: 200, span: 700, roll: -0.1 },
  { x: 1270, y: 220, span: 760, roll: 0 },
];

test('acceptance 11 (simulated surfaces): a guest sees the 30 cm line, and Save adds it to the session', async ({
  open,
  team,
}) => {
  const [worker, guest] = await Promise.all([
    open({ as: team.worker, on: 'landscape' }),
    open({ on: 'pc' }),
  ]);
  const { code, sessionId } = await startCall(worker);
  await joinAsGuest(guest, code);
  const reading = worker.getByTestId('measure-reading');

  await pressControl(worker, 'Measure');
  for (const [index, prompt] of [
    'Tap one end',
    'Tap the other end',
  ].entries()) {
    await expect(reading).toContainText(prompt);
    await aimCamera(worker, AIMS[index]);
    await drag(worker, spotOf(PLATE_ENDS[index], AIMS[index], PICTURE));
  }
  await expect(reading).toHaveText('30.0 cm');
  await expect(marks(guest, 'text')).toHaveText('30.0 cm');

  await aimCamera(worker, AIMS[2]);
  const [[left, top], [right]] = await onScreen(
    guest,
    ...PLATE_ENDS.map(end => spotOf(end, AIMS[2], PICTURE)),
  );
  await expect(async () => {
    const line = await marks(guest, 'stroke').boundingBox();
    expect(Math.abs(line.x + line.width / 2 - (left + right) / 2)).toBeLessThan(
      4,
    );
    expect(Math.abs(line.y + line.height / 2 - top)).toBeLessThan(4);
  }).toPass();

  await button(worker, 'Save').click();
  const saved = admin()
    .db.collection('media')
    .where('sessionId', '==', sessionId);
  await expect
    .poll(async () => (await saved.get()).docs.map(item => item.data()))
    .toMatchObject([{ kind: 'photo', measurementMm: 300 }]);

  await expect(marks(guest)).toHaveCount(0);
  await drag(worker, [0.5, 0.5]);
  await expect(marks(guest)).toHaveCount(1);
  await button(worker, 'Stop measuring').click();
  await expect(marks(guest)).toHaveCount(0);
});
