import { SECRETS } from '../../backend/production';
import { button, field, openTab, signIn } from '../support/browser/app';
import {
  expectFramesToAdvance,
  expectSound,
  joinAsGuest,
  leaveCall,
  pressControl,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { pictures, tile } from '../support/browser/gallery';
import {
  APP_URL,
  deploy,
  deployedChromium,
  npmRun,
} from '../support/deployment';

test.use({ launchOptions: deployedChromium() });

let release;
let stop;
test.beforeAll(async () => {
  release = await deploy(step => (stop = step));
});
test.afterAll(() => stop?.());

test('release: the production builds carry a call, a snapshot, a recording, a chat and a mail', async ({
  open,
  team,
}) => {
  const options = { baseURL: APP_URL, scene: null };
  const [worker, guest] = await Promise.all([open(options), open(options)]);
  await signIn(worker, team.worker.email);
  await joinAsGuest(guest, (await startCall(worker)).code);
  await Promise.all(
    [worker, guest].flatMap(page => [
      expectFramesToAdvance(page),
      expectSound(page),
    ]),
  );

  await pressControl(worker, 'Record');
  await expect(guest.getByText(/^REC /)).toBeVisible({ timeout: 60_000 });
  await button(worker, 'Snapshot').click();
  await pressControl(guest, 'Chat');
  await field(guest, 'Message').fill('The spare is in bay nine');
  await button(guest, 'Send').click();
  await expect(button(worker, 'More, 1 new')).toBeVisible();
  await button(worker, 'Invite').click();
  await openTab(worker, 'Send to a guest');
  await field(worker, 'Guest’s email').fill('vendor@plant.test');
  await button(worker, 'Send email').click();
  await expect
    .poll(() => release.mails)
    .toMatchObject([{ to: ['vendor@plant.test'] }]);
  await button(worker, 'Close').click();
  await leaveCall(worker, 'End for all');

  await openTab(worker, 'Gallery');
  await expect(pictures(worker, 'thumbnail')).toHaveCount(2, {
    timeout: 90_000,
  });
  await tile(worker, 'Recording').click();
  const player = worker.locator('video').filter({ visible: true });
  await player.evaluate(video => video.play());
  await expect
    .poll(() => player.evaluate(video => video.currentTime))
    .toBeGreaterThan(0.5);

  for (const hidden of [
    ...SECRETS.filter(name => name !== 'SMS_TOKEN').map(
      name => release.settings[name],
    ),
    'bay nine',
  ]) {
    expect(release.log()).not.toContain(hidden);
  }
});

test('release: the operator’s check passes, and names each thing that is wrong', async () => {
  const { stdout } = await npmRun('check:setup', release.settings).catch(
    failure => failure,
  );
  expect(stdout.trim().split('\n')).toEqual(
    ['Settings', 'Store', 'Mail', 'Relay'].map(name =>
      expect.stringMatching(`^ok +${name}`),
    ),
  );

  const wrong = {
    CHAT_SECRET: '',
    S3_SECRET_KEY: 'old',
    SMTP_PASSWORD: 'old',
    TURN_SECRET: 'old',
  };
  await expect(
    npmRun('check:setup', { ...release.settings, ...wrong }),
  ).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(
      /FAILED.*CHAT_SECRET is missing.*\nFAILED.*status 403.*\nFAILED.*Wrong password.*\nFAILED.*Check TURN_SECRET/,
    ),
  });
});
