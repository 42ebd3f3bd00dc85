import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { announceArrivals } from './listeners/announcements';
import { tendMedia } from './listeners/media';
import { announceRecordings } from './listeners/recordingNews';
import { clearOnSignOut } from './listeners/signOut';
import { accountSlice, isSignOut } from './slices/account';
import { boardSlice } from './slices/board';
import { callSlice } from './slices/call';
import { connectivitySlice } from './slices/connectivity';
import { penSlice } from './slices/pen';

const reducer = combineSlices(
  accountSlice,
  connectivitySlice,
  callSlice,
  boardSlice,
  penSlice,
);

const LISTENERS = [
  clearOnSignOut,
  announceArrivals,
  announceRecordings,
  tendMedia,
];

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, unknown, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Result,
  State,
  unknown,
  UnknownAction
>;
export type StartListening = TypedStartListening<State, Dispatch>;

export function createStore() {
  const listener = createListenerMiddleware();
  LISTENERS.forEach(add => add(listener.startListening as StartListening));
  return configureStore({
    // Nothing of one person's is left for the next.
    reducer: (state: State | undefined, action: UnknownAction) =>
      reducer(
        state && isSignOut(action) ? { online: state.online } : state,
        action,
      ),
    // The development checks walk the whole state, which is too slow for every pen movement.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(
        listener.middleware,
      ),
  });
}

export type Store = ReturnType<typeof createStore>;
