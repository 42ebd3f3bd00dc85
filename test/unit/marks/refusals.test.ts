import { configureStore } from '@reduxjs/toolkit';
import {
  boardSlice,
  markFinished,
  standingMarks,
} from '../../../src/redux/slices/board';

const refuse = () => Promise.reject(new Error('Refused'));
const readMark = jest.fn();
jest.doMock('../../../src/services/call/entry', () => ({}));
jest.doMock('../../../src/services/marks/annotations', () => ({
  saveMark: refuse,
  deleteOwnMark: refuse,
  readMark,
}));
const { eraseMarks, storeMark } = require('../../../src/redux/call/marks');

const mark = { id: 'a', authorId: 'me', freezeId: null };
const ON_SERVER = {
  missing: null,
  standing: { ...mark, deleted: false },
  deleted: { ...mark, deleted: true },
};

test.each([
  ['mark', 'missing', { shown: 0, notices: 1 }],
  ['mark', 'standing', { shown: 1, notices: 0 }],
  ['mark', 'deleted', { shown: 0, notices: 0 }],
  ['erasure', 'standing', { shown: 1, notices: 1 }],
  ['erasure', 'deleted', { shown: 0, notices: 0 }],
])(
  'after a refused %s, the board follows the server, where the mark is %s',
  async (write, state, outcome) => {
    readMark.mockResolvedValue(ON_SERVER[state]);
    const store = configureStore({ reducer: { board: boardSlice.reducer } });
    const call = {
      seat: { uid: 'me' },
      mesh: { tellAll: jest.fn() },
      report: jest.fn(),
    };
    store.dispatch(markFinished(mark));
    await store.dispatch(
      write === 'mark' ? storeMark(call, mark) : eraseMarks(call, [mark.id]),
    );
    expect({
      shown: standingMarks(store.getState()).length,
      notices: call.report.mock.calls.length,
    }).toEqual(outcome);
  },
);
