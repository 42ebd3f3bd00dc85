import type { Page } from '@playwright/test';
import { iceServersFor } from '../../backend/calls/relay';
import {
  expectFramesToAdvance,
  expectSound,
  joinByCode,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { linkStats } from '../support/browser/links';
import { marks, press } from '../support/browser/marks';
import { startCoturn } from '../support/coturn';

/** As behind a firewall that lets nothing through but the relay. */
const relayOnly = (page: Page) =>
  page.addInitScript(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super({ ...configuration, iceTransportPolicy: 'relay' });
      }
    };
  });

/** The STUN error with which the relay turns these credentials away. */
const refusalOf = (page: Page, iceServers: RTCIceServer[]) =>
  page.evaluate(
    servers =>
      new Promise(resolve => {
        const connection = new RTCPeerConnection({ iceServers: servers });
        // Codes from 600 on are the browser's own, for an interface with no route there.
        connection.onicecandidateerror = ({ errorCode }) =>
          errorCode < 600 && resolve(errorCode);
        connection.onicecandidate = () => resolve(null);
        connection.createDataChannel('probe');
        connection.setLocalDescription();
      }),
    iceServers,
  );

for (const transport of ['udp', 'tcp'] as const) {
  test.describe(() => {
    let relay: Awaited<ReturnType<typeof startCoturn>>;
    test.beforeAll(async () => {
      relay = await startCoturn(transport);
    });
    test.afterAll(() => relay.stop());

    test(`field: a relay-only call goes through coturn over ${transport}`, async ({
      open,
      team,
    }) => {
      const pages = await Promise.all([
        open({ as: team.worker, prepare: relayOnly }),
        open({ as: team.expert, on: 'pc', prepare: relayOnly }),
      ]);
      const [worker, expert] = pages;
      await joinByCode(expert, (await startCall(worker)).code);
      await Promise.all(
        pages.flatMap(page => [expectFramesToAdvance(page), expectSound(page)]),
      );
      for (const page of pages) {
        expect(await linkStats(page)).toMatchObject([
          { local: { candidateType: 'relay', relayProtocol: transport } },
        ]);
      }

      // Ink under a pen that is still down travels only over the data channel.
      await press(expert, [0.3, 0.4], [0.6, 0.5]);
      await expect(marks(worker)).toHaveCount(1);

      const wrongSecret = { urls: relay.urls, secret: 'another secret' };
      expect(
        await refusalOf(worker, iceServersFor('someone', wrongSecret)),
      ).toBe(401);
    });
  });
}
