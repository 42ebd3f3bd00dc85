import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Participant, Session } from '../../../core/calls/model';
import type { WithId } from '../../../core/fields';

interface CallState {
  sessionId: string | null;
  session: Session | null;
  /** By uid. */
  participants: Record<string, Participant | undefined>;
  reconnecting: boolean;
  /** The server's clock minus this device's. */
  clockOffset: number;
}

const initialState: CallState = {
  sessionId: null,
  session: null,
  participants: {},
  reconnecting: false,
  clockOffset: 0,
};

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callJoined: (
      _,
      {
        payload,
      }: PayloadAction<{
        uid: string;
        sessionId: string;
        session: Session;
        clockOffset: number;
      }>,
    ) => ({
      ...initialState,
      sessionId: payload.sessionId,
      session: payload.session,
      clockOffset: payload.clockOffset,
    }),
    sessionChanged(state, { payload }: PayloadAction<Session>) {
      state.session = payload;
    },
    participantsChanged(
      state,
      { payload }: PayloadAction<WithId<Participant>[]>,
    ) {
      state.participants = Object.fromEntries(
        payload.map(participant => [participant.id, participant]),
      );
    },
    reconnectingChanged(state, { payload }: PayloadAction<boolean>) {
      state.reconnecting = payload;
    },
    callLeft: () => initialState,
  },
});

export const {
  callJoined,
  sessionChanged,
  participantsChanged,
  reconnectingChanged,
  callLeft,
} = callSlice.actions;
