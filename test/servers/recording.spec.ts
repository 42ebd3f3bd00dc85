import { button } from '../support/browser/app';
import { expectPicture } from '../support/browser/call';
import { startCoturn } from '../support/coturn';
import {
  longestSilenceMs,
  readCode,
  readFrames,
  readSound,
} from '../support/recording/film';
import { expect, test, VOICES } from '../support/recording/fixtures';
import { withSignals } from '../support/recording/signals';
import {
  finishedVideo,
  openSelfAssistance,
  startRecording,
} from '../support/recording/steps';

/** What the page's newest connection knows of the other end's addresses, and what it sends there. */
async function newestLink() {
  const stats = [...(await window.connections.at(-1).getStats()).values()];
  const all = (type: string, field: string) =>
    stats
      .filter(stat => stat.type === type)
      .map(stat => stat[field])
      .sort();
  return {
    addresses: all('remote-candidate', 'candidateType'),
    codecs: all('codec', 'mimeType'),
  };
}

for (const transport of ['udp', 'tcp'] as const) {
  test.describe(() => {
    let relay: Awaited<ReturnType<typeof startCoturn>>;
    test.beforeAll(async () => {
      relay = await startCoturn(transport);
    });
    test.afterAll(() => relay.stop());

    test(`recording: a relay-only recorder goes through coturn over ${transport}`, async ({
      open,
      team,
      plan,
      folder,
    }) => {
      plan({ limitMs: 2500 }, { iceTransportPolicy: 'relay' });
      const page = await open({
        as: team.worker,
        on: 'small',
        prepare: withSignals({ hertz: VOICES.worker }),
      });
      const sessionId = await openSelfAssistance(page);
      if (transport === 'udp') {
        await expect(page.getByText(/ connection · \d+ ms/)).toBeVisible();
      }
      await button(page, 'Start').click();
      await expectPicture(page);

      const { id } = await startRecording(page, sessionId);
      expect(await page.evaluate(newestLink)).toEqual({
        addresses: ['relay'],
        codecs: ['audio/opus', 'video/H264'],
      });
      const { file } = await finishedVideo(id, folder);
      const codes = await readFrames(file, frame => ({
        code: readCode(frame),
      }));
      expect(new Set(codes.map(({ code }) => code)).size).toBeGreaterThan(8);
      expect(
        longestSilenceMs(await readSound(file), VOICES.worker),
      ).toBeLessThanOrEqual(200);
    });
  });
}
