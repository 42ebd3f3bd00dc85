import { act, createElement } from 'react';
import { create } from 'react-test-renderer';

let hear: (marks: object[]) => void;
const eraseVideoMarks = jest.fn(async () => {});
jest.doMock('../../../src/services/notices', () => ({}));
jest.doMock('../../../src/hooks/useAccount', () => ({
  useMember: () => ({ id: 'me', orgId: 'plant' }),
}));
jest.doMock('../../../src/services/recording/videoMarks', () => ({
  eraseVideoMarks,
  saveVideoMark: async () => {},
  watchCallMoments: () => jest.fn(),
  watchVideoMarks(_, onChange) {
    hear = onChange;
    return jest.fn();
  },
}));
const { useVideoMarks } = require('../../../src/hooks/recording/useVideoMarks');

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

test('Undo goes by the order of drawing, whatever order the listener gives', () => {
  let video;
  function Player() {
    video = useVideoMarks({ id: 'film', audience: 'user:me' }, 0);
  }
  act(() => {
    create(createElement(Player));
  });
  for (const id of ['first', 'second']) {
    act(() => video.editor.finish({ id }));
  }
  act(() =>
    hear(
      ['yesterday', 'second', 'first'].map(id => ({
        id,
        authorId: 'me',
        atMs: 0,
      })),
    ),
  );

  while (video.canUndo) {
    act(() => video.undo());
  }
  expect(eraseVideoMarks.mock.calls.map(([, [{ id }]]) => id)).toEqual([
    'second',
    'first',
    'yesterday',
  ]);
});
