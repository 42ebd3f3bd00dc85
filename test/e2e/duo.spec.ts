import { LOGINS } from '../../dev/logins';
import { joinByCode, startCall } from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { marks, onScreen } from '../support/browser/marks';
import { storedIn } from '../support/calls';

test('the side-by-side page carries a call, and a stroke there follows the mouse', async ({
  open,
  team,
}) => {
  const page = await open({
    on: 'pc',
    path: '/duo.html',
    // The page gets this test's people, and cameras that cost less.
    prepare: blank =>
      blank.route('**/duo.html', async route => {
        const response = await route.fetch();
        const body = (await response.text())
          .replace(LOGINS.worker.email, team.worker.email)
          .replace(LOGINS.expert.email, team.expert.email)
          .replace(/scene=[^&]+/g, 'scene=180x320@5');
        await route.fulfill({ response, body });
      }),
  });
  const [worker, expert] = page.mainFrame().childFrames();
  const { code, sessionId } = await startCall(worker);
  await joinByCode(expert, code);

  const [from, to] = await onScreen(expert, [0.2, 0.5], [0.6, 0.5]);
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 8 });
  await page.mouse.up();
  await expect(marks(worker)).toHaveCount(1);
  await expect
    .poll(() => storedIn(`sessions/${sessionId}/annotations`))
    .toMatchObject([
      { points: [0.2, 0.5, 0.6, 0.5].map(share => expect.closeTo(share, 2)) },
    ]);
});
