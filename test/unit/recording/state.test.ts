import fc from 'fast-check';
import { STANDARD_PLAN } from '../../../backend/recording/settings';
import {
  newLeg,
  newRecording,
  nextStep,
} from '../../../backend/recording/state';
import { recordingNews } from '../../../core/recording/news';
import { marksAt, timelinePoints } from '../../../core/recording/timeline';

const recordingWith = changes => ({
  ...newRecording({
    sessionId: 's',
    orgId: 'o',
    ownerId: 'u',
    plan: STANDARD_PLAN,
  }),
  startedAt: 0,
  endsAt: STANDARD_PLAN.limitMs,
  ...changes,
});

test('segments that overlap, leave holes or pass the end make one unbroken video', () => {
  const spans = fc
    .tuple(fc.nat(100_000), fc.integer({ min: 1, max: 12_000 }))
    .map(([from, length]) => ({
      from,
      to: from + length,
      key: `${from}+${length}`,
    }));
  fc.assert(
    fc.property(fc.array(spans), fc.nat(110_000), (waiting, endsAt) => {
      const recording = recordingWith({
        waiting,
        endsAt,
        stopped: true,
        doneUntil: 0,
      });
      let step = nextStep(recording);
      for (; step.kind === 'render'; step = nextStep(recording)) {
        const { span, key } = step;
        const touching = waiting.filter(
          ({ from, to }) => from < span.to && to > span.from,
        );
        expect(span.from).toBe(recording.doneUntil);
        expect(span.to).toBeGreaterThan(span.from);
        // Nothing that was captured is shown as a gap.
        expect(touching.length > 0).toBe(!!key);
        recording.doneUntil = span.to;
      }
      const ends = waiting
        .filter(({ from }) => from < endsAt)
        .map(({ to }) => to);
      expect(step.kind).toBe('publish');
      expect(recording.doneUntil).toBe(Math.min(endsAt, Math.max(0, ...ends)));
    }),
    { seed: 6 },
  );
});

test('a hole waits for the older leg of a hand-over', () => {
  const waiting = [{ from: 3000, to: 9000, key: 'newer' }];
  expect(
    nextStep(recordingWith({ waiting, legs: [newLeg(), newLeg()] })),
  ).toBeNull();
  expect(nextStep(recordingWith({ waiting, legs: [newLeg()] }))).toEqual({
    kind: 'render',
    span: { from: 0, to: 3000 },
  });
});

test('nothing is published or cleared while a leg may still store a segment', () => {
  const stopping = { stopped: true, legs: [newLeg()] };
  expect(nextStep(recordingWith(stopping))).toBeNull();
  expect(
    nextStep(recordingWith({ ...stopping, outcome: 'discarded' })),
  ).toBeNull();
});

const STARTING = { state: 'starting', startedAt: null, endsAt: null };
const ON = { state: 'on', startedAt: 1, endsAt: 9 };

test.each([
  [STARTING, ON, 'Recording started'],
  [
    STARTING,
    { ...STARTING, state: 'failed' },
    'The recording could not start.',
  ],
  [STARTING, null, 'Nothing was recorded'],
  [
    ON,
    { ...ON, state: 'interrupted' },
    'The recording is missing part of the call.',
  ],
  [ON, { ...ON, state: 'processing', endsAt: 5 }, 'Recording stopped'],
  [
    ON,
    { ...ON, state: 'processing' },
    'The recording reached its time limit and stopped.',
  ],
  [ON, { ...ON, state: 'failed' }, 'The recording could not be saved.'],
  [ON, ON, undefined],
])('from %j to %j, people are told: %s', (before, after, text) => {
  const listed = status => (status ? [{ id: 'r', ...status }] : []);
  expect(recordingNews(listed(before), listed(after))[0]?.text).toBe(text);
});

test('marks on a video show from their moment for two seconds, and each pause is one point', () => {
  const marks = [
    { atMs: 5000, text: null },
    { atMs: 5000, text: 'Worn' },
    { atMs: 0, text: null },
  ];
  expect(
    [0, 2500, 4950, 6900, 7000].map(at => marksAt(marks, at).length),
  ).toEqual([1, 0, 2, 2, 0]);
  expect(
    timelinePoints([{ kind: 'freeze', atMs: 3000, text: null }], marks),
  ).toEqual([
    { kind: 'marks', atMs: 0, text: null },
    { kind: 'freeze', atMs: 3000, text: null },
    { kind: 'marks', atMs: 5000, text: 'Worn' },
  ]);
});
