import type { Page } from '@playwright/test';
import { largeVideo } from './call';
import { marks, tipOf } from './marks';

/** Chromium delays a packet by `latency` each way, and counts throughput in bytes. */
export const shapedLink = (kbps: number, roundTripMs = 2, lossPercent = 0) => ({
  uploadThroughput: (kbps * 1000) / 8,
  downloadThroughput: (kbps * 1000) / 8,
  latency: roundTripMs / 2,
  packetLoss: lossPercent,
  packetQueueLength: 50,
});

/** WebRTC's own statistics, for each of a page's open connections. */
export const linkStats = (page: Page) =>
  page.evaluate(() =>
    Promise.all(
      window.connections
        .filter(connection => connection.connectionState !== 'closed')
        .map(async connection => {
          const report = await connection.getStats();
          const find = (type: string, kind?: string) =>
            [...report.values()].find(
              stat => stat.type === type && stat.kind === kind,
            ) ?? {};
          const path = report.get(find('transport').selectedCandidatePairId);
          return {
            at: Date.now(),
            transport: find('transport'),
            path: path ?? {},
            local: report.get(path?.localCandidateId) ?? {},
            voiceIn: find('inbound-rtp', 'audio'),
            voiceOut: find('outbound-rtp', 'audio'),
            videoIn: find('inbound-rtp', 'video'),
            videoOut: find('outbound-rtp', 'video'),
          };
        }),
    ),
  );

export type LinkStats = Awaited<ReturnType<typeof linkStats>>[number];

/** The long side of the frozen still that a page shows, or 0. */
export const stillSide = (page: Page) =>
  page.evaluate(() => {
    const still = document.querySelector('[data-testid=still] img');
    return still ? Math.max(still.naturalWidth, still.naturalHeight) : 0;
  });

export const videoSize = (page: Page) =>
  largeVideo(page).evaluate((video: HTMLVideoElement) => ({
    width: video.videoWidth,
    height: video.videoHeight,
  }));

/** Where the only mark of a type ends, in shares of the picture. */
export async function tipIn(page: Page, type: string) {
  const [x, y] = await tipOf(marks(page, type));
  const box = await page.getByTestId('picture').boundingBox();
  return [(x - box.x) / box.width, (y - box.y) / box.height];
}
