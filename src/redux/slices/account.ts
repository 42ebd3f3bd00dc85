import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../types/account';

export const accountSlice = createSlice({
  name: 'account',
  initialState: { status: 'starting' } as Account,
  reducers: {
    accountChanged: (_, { payload }: PayloadAction<Account>) => payload,
  },
});

export const { accountChanged } = accountSlice.actions;

/** Matches a sign-out, also one that follows a deactivation. */
export const isSignOut = (
  action: unknown,
): action is ReturnType<typeof accountChanged> =>
  accountChanged.match(action) && action.payload.status === 'signedOut';
