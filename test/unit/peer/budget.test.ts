import fc from 'fast-check';
import { parcelBitrate, planVideo, planVoice } from '../../../core/peer/budget';
import { UNMEASURED } from '../../../core/peer/health';
import { askForSturdyVoice, voiceOnWire } from '../../../core/peer/voice';

const CAMERA = { role: 'camera', receivers: 1, longSide: 1280, frozen: false };

const weak = (capacity: number) => ({
  ...UNMEASURED,
  quality: 'weak',
  capacity,
  estimate: capacity,
  carried: capacity,
});

function picture(share: object, health = UNMEASURED) {
  const source = { ...CAMERA, ...share };
  const plan = planVideo(source, health, false);
  return `${Math.round(source.longSide / plan.scaleResolutionDownBy)}@${plan.maxFramerate}`;
}

test('as a link narrows, the large view loses rate first and then size', () => {
  const steps = new Set();
  for (let capacity = 3_000_000; capacity > 0; capacity -= 10_000) {
    steps.add(picture({}, weak(capacity)));
  }
  expect([...steps].join(' ')).toBe('1280@30 1280@8 960@8 640@8 480@8 320@8');
});

test('receivers share one budget', () => {
  const groups = [1, 2, 3, 4, 5];
  expect(groups.map(receivers => picture({ receivers })).join(' ')).toBe(
    '1280@30 896@30 736@30 640@30 576@30',
  );
  for (const receivers of groups) {
    const plan = planVideo({ ...CAMERA, receivers }, UNMEASURED, false);
    expect(plan.maxBitrate * receivers).toBeCloseTo(2_500_000, -1);
  }
});

test('a screen keeps its size, and a thumbnail is small', () => {
  expect(picture({ role: 'screen', longSide: 1920 }, weak(90_000))).toBe(
    '1920@8',
  );
  expect(picture({ role: 'thumbnail' })).toBe('320@10');
});

test('voice, video and a still together fit a weak link', () => {
  const links = fc.integer({ min: 110_000, max: 3_000_000 });
  fc.assert(
    fc.property(links, fc.boolean(), (capacity, frozen) => {
      const share = { ...CAMERA, frozen };
      const health = weak(capacity);
      expect(
        voiceOnWire(planVoice(health).bitrate) +
          planVideo(share, health, true).maxBitrate +
          parcelBitrate('sharp', share, health),
      ).toBeLessThan(capacity);
    }),
    { seed: 1 },
  );
});

const description = (...lines: string[]) => ['v=0', ...lines, ''].join('\r\n');
const OPUS = 'a=rtpmap:111 opus/48000/2';
const RED = 'a=rtpmap:63 red/48000/2';
const VIDEO = ['m=video 9 UDP/TLS/RTP/SAVPF 96 98', 'a=rtpmap:98 red/90000'];

test('a description asks for redundant voice in long packets', () => {
  const audio = 'm=audio 9 UDP/TLS/RTP/SAVPF';
  expect(
    askForSturdyVoice(description(`${audio} 111 63 0`, OPUS, RED, ...VIDEO)),
  ).toBe(description(`${audio} 63 111 0`, OPUS, RED, 'a=ptime:40', ...VIDEO));
});

test('an answer to a recorder, which offers no redundancy, stays as it is', () => {
  const answer = description('m=audio 9 UDP/TLS/RTP/SAVPF 111', OPUS, ...VIDEO);
  expect(askForSturdyVoice(answer)).toBe(answer);
});
