import fc from 'fast-check';
import { FrameAssembler } from '../../../backend/recording/capture/assembler';
import { Bandwidth } from '../../../backend/recording/capture/bandwidth';
import { isUsableCandidate } from '../../../backend/recording/capture/peer';
import { Tape } from '../../../backend/recording/capture/tape';

const PAYLOADS = {
  // Parameter sets in one packet, or an access unit delimiter; then a slice in two fragments.
  h264: (key: boolean, number: number) => [
    key ? [24, 0, 2, 0x67, 9, 0, 2, 0x68, 9] : [9, 16],
    [28, 0x80 | (key ? 5 : 1), 7],
    [28, 0x40 | (key ? 5 : 1), number],
  ],
  vp8: (key: boolean, number: number) => [
    [0x10, key ? 0 : 1, 0, 0],
    [0, 7],
    [0, number],
  ],
};

/** Twelve numbered frames of three packets each. The first and the seventh are keyframes. */
const packetsOf = (codec: 'h264' | 'vp8', firstSequence = 0) =>
  Array.from({ length: 12 }, (_, frame) =>
    PAYLOADS[codec](frame % 6 === 0, frame + 1).map((bytes, part) => ({
      codec,
      arrival: 0,
      rtp: {
        payload: Buffer.from(bytes),
        header: {
          sequenceNumber: (firstSequence + 3 * frame + part) & 0xffff,
          timestamp: 3000 * frame,
          marker: part === 2,
        },
      },
    })),
  ).flat();

function assemble(packets) {
  const frames = [];
  const assembler = new FrameAssembler(frame => frames.push(frame));
  packets.forEach(packet => assembler.push(packet));
  return {
    assembler,
    frames,
    numbers: () => frames.map(({ data }) => data.at(-1)),
  };
}

describe.each(['h264', 'vp8'] as const)('%s frames', codec => {
  test('come out whole and in order, however packets are reordered, repeated or wrapped', () => {
    const [first, ...rest] = packetsOf(codec, 65_520);
    fc.assert(
      fc.property(
        fc.shuffledSubarray([...rest, ...rest], { minLength: 70 }),
        shuffled => {
          expect(assemble([first, ...shuffled]).frames).toEqual(
            assemble(packetsOf(codec)).frames,
          );
        },
      ),
      { seed: 6, numRuns: 30 },
    );
    expect(assemble([first, ...rest]).numbers()).toHaveLength(12);
  });

  test('wait for a lost packet, then skip to the next keyframe', () => {
    const { assembler, numbers } = assemble(
      packetsOf(codec).filter((_, at) => at !== 7),
    );
    expect(assembler.missing()).toEqual([7]);
    assembler.release(900);
    expect(numbers()).toEqual([1, 2]);
    assembler.release(1100);
    expect(numbers()).toEqual([1, 2, 7, 8, 9, 10, 11, 12]);
  });

  test('do not start from a keyframe that lost its first packet', () => {
    expect(assemble(packetsOf(codec).slice(1)).numbers()[0]).toBe(7);
  });

  test('keep their rotation until another is given', () => {
    const packets = packetsOf(codec).slice(0, 12);
    Object.assign(packets[2], { turns: 1 });
    Object.assign(packets[11], { turns: 0 });
    expect(assemble(packets).frames.map(({ turns }) => turns)).toEqual([
      1, 1, 1, 0,
    ]);
  });

  test('carry on after any garbage', () => {
    fc.assert(
      fc.property(fc.uint8Array(), fc.nat(17), (garbage, at) => {
        const packets = packetsOf(codec);
        packets[at].rtp.payload = Buffer.from([24, ...garbage]);
        expect(assemble(packets).numbers().slice(-6)).toEqual([
          7, 8, 9, 10, 11, 12,
        ]);
      }),
      { seed: 6, numRuns: 50 },
    );
  });
});

describe('a tape', () => {
  const frameAt = (at: number, key: boolean, data = Buffer.alloc(1)) => ({
    codec: 'vp8' as const,
    timestamp: 90 * at,
    arrival: at,
    turns: 0,
    key,
    data,
  });
  const timesOf = ({ clips }) =>
    clips.map(({ frames }) => frames.map(({ at }) => at));

  test('repeats a keyframe only if the cut does not fall on one', () => {
    const tape = new Tape('worker');
    [0, 100, 200, 300, 400].forEach(at =>
      tape.addFrame(frameAt(at, at % 300 === 0)),
    );
    expect(timesOf(tape.cut(150, true))).toEqual([[0, 100]]);
    expect(timesOf(tape.cut(300, true))).toEqual([[0, 100, 200]]);
    expect(timesOf(tape.cut(500, false))).toEqual([[300, 400]]);
    expect(tape.isEmpty).toBe(true);
  });

  test('refuses a flood, and has room again after a cut', () => {
    const tape = new Tape('worker');
    const megabyte = Buffer.alloc(1e6);
    const taken = Array.from({ length: 100 }, (_, at) =>
      tape.addFrame(frameAt(at, at === 0, megabyte)),
    );
    expect(taken.filter(Boolean).length).toBeLessThan(25);
    tape.cut(200, true);
    expect(tape.hasPicture).toBe(false);
    expect(tape.addFrame(frameAt(300, true, megabyte))).toBe(true);
  });
});

test('the recorder asks for less while packets queue, and for more again after', () => {
  const bandwidth = new Bandwidth();
  const second = (voiceDelay: number, pictureDelay: number) => {
    bandwidth.count('audio', { mediaMs: 0, arrival: voiceDelay }, 5000);
    bandwidth.count('video', { mediaMs: 0, arrival: pictureDelay }, 95_000);
    return bandwidth.review(1000);
  };
  const generous = second(30, 60);
  expect(second(30, 700)).toBe(generous);
  const lowered = second(500, 700);
  expect(lowered).toBeLessThan(800_000);
  expect(second(30, 60)).toBeGreaterThan(lowered);
});

test.each([
  ['203.0.113.7', true],
  ['2001:db8::7', true],
  ['9b36eaac.local', false],
  ['plant.test', false],
  ['169.254.0.7', false],
  ['FE80::7', false],
])('a candidate at %s is usable: %s', (address, usable) => {
  expect(
    isUsableCandidate(`candidate:1 1 udp 2113937151 ${address} 5000 typ host`),
  ).toBe(usable);
});
