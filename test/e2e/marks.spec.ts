import { button, field, SCREENS } from '../support/browser/app';
import {
  expectPicture,
  joinByCode,
  joinFromLobby,
  pressControl,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import {
  addText,
  aimCamera,
  drag,
  marks,
  onScreen,
  pickColor,
  press,
  tipOf,
} from '../support/browser/marks';
import { findLamp, ringAround, sightLamp } from '../support/browser/pixels';
import { storedIn } from '../support/calls';

const standing = async (sessionId: string) =>
  (await storedIn(`sessions/${sessionId}/annotations`)).filter(
    mark => !mark.deleted,
  );
const expectMarks = (pages, count: number) =>
  Promise.all(pages.map(page => expect(marks(page)).toHaveCount(count)));

test('acceptance 4: of three strokes, one remains after two undos', async ({
  call: { worker, expert, sessionId },
}) => {
  await press(expert, [0.3, 0.4], [0.6, 0.4]);
  await expect(marks(worker), 'ink shows while it is drawn').toHaveCount(1);
  expect(await standing(sessionId)).toEqual([]);
  await expert.mouse.up();
  await pickColor(expert, 'Cyan');
  await drag(expert, [0.3, 0.5], [0.6, 0.5]);
  await drag(expert, [0.3, 0.6], [0.6, 0.6]);
  await expectMarks([worker, expert], 3);
  await expect(button(worker, 'Undo')).toBeDisabled();

  await button(expert, 'Undo').click();
  await button(expert, 'Undo').click();
  await expectMarks([worker, expert], 1);
  await expect
    .poll(() => standing(sessionId))
    .toMatchObject([{ type: 'stroke', color: '#FACC15' }]);
});

test('acceptance 5: unfreezing erases the frozen marks and keeps the live ones', async ({
  call: { worker, expert, sessionId },
}) => {
  await drag(expert, [0.4, 0.45], [0.6, 0.45]);
  await expectMarks([worker, expert], 1);
  await button(worker, 'Freeze').click();
  for (const page of [worker, expert]) {
    await expect(page.getByText('Frozen')).toBeVisible();
    await expect(page.getByTestId('frozen-border')).toHaveCSS(
      'border-top-color',
      'rgb(220, 38, 38)',
    );
  }

  const [spot] = await onScreen(expert, [0.3, 0.6]);
  await expert.mouse.move(...spot);
  await expert.mouse.wheel(0, -700);
  await expect(button(expert, 'Show the whole picture')).toBeVisible();
  await button(expert, 'Arrow').click();
  await drag(expert, [0.3, 0.6]);
  await drag(worker, [0.4, 0.7], [0.6, 0.7]);
  await expectMarks([worker, expert], 3);
  const [[x, y]] = await onScreen(worker, [0.3, 0.6]);
  expect(
    await tipOf(marks(worker, 'arrow')),
    'zoom does not displace a mark',
  ).toEqual([expect.closeTo(x, 0), expect.closeTo(y, 0)]);
  await expect.poll(() => standing(sessionId)).toHaveLength(3);

  await button(expert, 'Unfreeze').click();
  await expect(
    expert.getByText('Only Farah Wilson or the host can unfreeze.'),
  ).toBeVisible();
  await button(worker, 'Unfreeze').click();
  await expect(expert.getByText('Frozen')).toBeHidden();
  await expectMarks([worker, expert], 1);
  await expect
    .poll(() => standing(sessionId))
    .toMatchObject([{ layer: 'live' }]);

  await Promise.all(
    [worker, expert].map(page => button(page, 'Freeze').dispatchEvent('click')),
  );
  const stillOf = page =>
    page.getByTestId('still').locator('img').getAttribute('src');
  await expect
    .poll(
      async () => (await stillOf(worker)) === (await stillOf(expert)),
      'two freezes at once give one still',
    )
    .toBe(true);
  await expect(button(expert, 'Undo')).toBeDisabled();
});

test('text, the pointer and the eraser work, and marks outlast sheets, cameras and reloads', async ({
  call: { worker, expert, sessionId },
}) => {
  const words = 'Klappe öffnen 弁 <b>صمام</b>';
  await addText(expert, [0.5, 0.4], 'x'.repeat(201));
  await expect(expert.getByRole('alert')).toHaveText(
    'Use at most 200 characters',
  );
  await field(expert, 'Text of the mark').fill(words);
  await expert.keyboard.press('Enter');
  await drag(worker, [0.3, 0.6], [0.7, 0.6]);
  await expect(marks(worker, 'text').locator('text')).toHaveText([
    'Klappe öffnen 弁',
    '<b>صمام</b>',
  ]);

  await button(expert, 'Point').click();
  await expert.mouse.move(...(await onScreen(expert, [0.5, 0.5]))[0], {
    steps: 3,
  });
  await expect(worker.getByTestId('pointer')).toHaveText('Rafael Eze');

  await pressControl(worker, 'Turn camera off');
  await expect(expert.getByText('Farah Wilson’s camera is off')).toBeVisible();
  await pressControl(worker, 'Turn camera on');
  await expectMarks([worker, expert], 2);
  await button(worker, 'Switch camera').click();
  await expectMarks([worker, expert], 0);
  await button(worker, 'Switch camera').click();
  await expectMarks([worker, expert], 2);

  await worker.reload();
  await aimCamera(worker, {});
  await joinFromLobby(worker);
  await expectMarks([worker, expert], 2);
  await button(worker, 'Eraser').click();
  await drag(worker, [0.5, 0.4]);
  await expect
    .poll(() => standing(sessionId))
    .toMatchObject([{ type: 'stroke' }]);
  await button(worker, 'Undo').click();
  await expectMarks([worker, expert], 0);
  const events = await storedIn(`sessions/${sessionId}/events`);
  expect(events.filter(event => event.type === 'camera_switch')).toHaveLength(
    2,
  );
});

test('a mark in a corner is on the same picture pixel in portrait, landscape, letterboxed and mirrored views', async ({
  call: { worker, expert },
}) => {
  await aimCamera(worker, { x: 590, y: 340 });
  await button(worker, 'Switch camera').click();
  await expect
    .poll(
      async () => (await sightLamp(worker)).lamp,
      'the front camera is mirrored',
    )
    .toEqual([expect.closeTo(0.127, 1), expect.closeTo(0.92, 1)]);
  await expect
    .poll(async () => (await sightLamp(expert)).lamp)
    .toEqual([expect.closeTo(0.873, 1), expect.closeTo(0.92, 1)]);

  await pickColor(worker, 'Cyan');
  await button(worker, 'Pen').click();
  await drag(worker, ...(await ringAround(worker, await findLamp(worker))));
  for (const { viewport } of [SCREENS.phone, SCREENS.landscape, SCREENS.pc]) {
    for (const page of [worker, expert]) {
      await page.setViewportSize(viewport);
      await expectPicture(page);
      // A thousandth of the diagonal is 0.7 of the picture's pixels; a screenshot adds its own rounding.
      await expect
        .poll(async () => (await sightLamp(page)).miss)
        .toBeLessThan(0.003);
    }
  }
});

test('marks work with the data channel down', async ({ open, team }) => {
  const prepare = page =>
    page.addInitScript(() =>
      Object.defineProperty(RTCDataChannel.prototype, 'readyState', {
        value: 'closed',
      }),
    );
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, prepare }),
    open({ as: team.expert, on: 'pc', prepare }),
  ]);
  await joinByCode(expert, (await startCall(worker)).code);
  await drag(expert, [0.4, 0.5], [0.6, 0.5]);
  await expectMarks([worker, expert], 1);
  await button(expert, 'Undo').click();
  await expectMarks([worker, expert], 0);
});
