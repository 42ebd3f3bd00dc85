import { button, field } from '../support/browser/app';
import { joinAsGuest, largeVideo } from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import {
  aimCamera,
  drag,
  marks,
  onScreen,
  pickColor,
  press,
} from '../support/browser/marks';
import { findLamp, ringAround, sightLamp } from '../support/browser/pixels';

/** As a share of the picture's diagonal. */
const ON_TARGET = 0.01;
/** While the camera moves, a mark is drawn a frame or two after its picture. */
const WRONG_PLACE = 0.03;

async function expectOnLamp(...pages) {
  for (const page of pages) {
    await expect
      .poll(async () => (await sightLamp(page)).miss)
      .toBeLessThan(ON_TARGET);
  }
}

test('anchored marks: a ring stays on its object for the author, the worker and a late joiner', async ({
  call: { worker, expert, code },
  open,
}) => {
  await pickColor(expert, 'Cyan');
  const lamp = await findLamp(expert);
  const [first, ...rest] = await ringAround(expert, lamp);

  await test.step('the picture holds still for the person drawing, and only for them', async () => {
    await press(expert, first);
    await aimCamera(worker, { x: 890, y: 700 }, 800);
    await expect
      .poll(async () => lamp[0] - (await findLamp(worker))[0])
      .toBeGreaterThan(0.1);
    expect(await findLamp(expert)).toEqual(
      lamp.map(share => expect.closeTo(share, 2)),
    );
    for (const spot of await onScreen(expert, ...rest)) {
      await expert.mouse.move(...spot);
    }
    await expert.mouse.up();
    await expect
      .poll(async () => lamp[0] - (await findLamp(expert))[0])
      .toBeGreaterThan(0.1);
    await expectOnLamp(expert, worker);
  });

  await test.step('it follows while the worker steps closer and turns', async () => {
    const before = await marks(expert).boundingBox();
    let moving = true;
    const moved = aimCamera(
      worker,
      { x: 780, y: 720, span: 650, roll: 0.4 },
      4000,
    ).then(() => (moving = false));
    const misses = [];
    while (moving) {
      misses.push((await sightLamp(misses.length % 2 ? worker : expert)).miss);
    }
    await moved;
    expect(Math.max(...misses)).toBeLessThan(WRONG_PLACE);
    await expectOnLamp(expert, worker);
    expect((await marks(expert).boundingBox()).width).toBeGreaterThan(
      before.width * 1.2,
    );
  });

  const guest = await open({ on: 'landscape', scene: '320x180@5' });
  await test.step('it points the way when out of view, and comes back for a late joiner too', async () => {
    await aimCamera(worker, { x: 1250, y: 760, span: 900, roll: 0 }, 2000);
    await expect(
      worker.getByRole('img', { name: 'Turn left for 1 mark' }),
    ).toBeVisible();
    await expect(marks(expert)).toHaveCount(0);
    await joinAsGuest(guest, code);
    await expect(marks(guest)).toHaveCount(0);
    await aimCamera(worker, { x: 840, y: 720, roll: -0.15 }, 1500);
    await expectOnLamp(expert, worker, guest);
  });

  await test.step('a freeze does not displace it', async () => {
    await button(guest, 'Freeze').click();
    await expect(expert.getByText('Frozen')).toBeVisible();
    await aimCamera(worker, { x: 780, y: 680 }, 800);
    await expectOnLamp(expert, worker, guest);
    await button(guest, 'Unfreeze').click();
    await expect(expert.getByText('Frozen')).toBeHidden();
    await expectOnLamp(expert, worker, guest);
  });

  await test.step('nor does a new resolution, or turning the phone', async () => {
    for (const [width, height] of [
      [270, 480],
      [640, 360],
    ]) {
      await worker.evaluate(size => (window.sceneSize = size), {
        width,
        height,
      });
      await expect(largeVideo(expert)).toHaveJSProperty('videoHeight', height);
      await expectOnLamp(expert, worker, guest);
    }
  });
});

test('anchored marks: lost marks are counted, and pinned text and marks in the dark stay with the picture', async ({
  call: { worker, expert },
}) => {
  await drag(expert, [0.4, 0.5], [0.6, 0.55]);

  await button(expert, 'Text').click();
  await drag(expert, [0.5, 0.3]);
  await expect(field(expert, 'Text of the mark')).toBeFocused();
  await expert.keyboard.type('Power off first');
  await expert.getByRole('checkbox', { name: 'Pin to the screen' }).click();
  await button(expert, 'Add the text').click();
  await button(expert, 'Pen').click();
  await drag(expert, [0.4, 0.6], [0.6, 0.65]);
  await expect(marks(worker)).toHaveCount(3);
  const pinned = await marks(expert, 'text').boundingBox();

  // Beyond the machine, the scene is black.
  await aimCamera(worker, { x: 9000 });
  await expect(button(expert, /2 marks not in sight/)).toBeVisible();
  await expect(marks(worker)).toHaveCount(1);
  expect(await marks(expert).boundingBox()).toEqual(pinned);
  await button(expert, 'Undo').click();
  await button(worker, /1 mark not in sight/).click();
  await button(worker, 'Clear').click();
  await expect(button(expert, /not in sight/)).toBeHidden();

  await drag(worker, [0.3, 0.6], [0.6, 0.6]);
  await expect(worker.getByText('Too dark to hold a mark')).toBeVisible();
  await expect(marks(expert, 'stroke')).toHaveCount(1);
});
