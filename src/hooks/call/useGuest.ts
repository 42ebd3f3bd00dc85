import { useState } from 'react';
import * as z from 'zod';
import { nameField } from '../../../core/accounts/model';
import { endSignIn } from '../../services/account/session';
import { enterAsGuest } from '../../services/call/entry';
import { openAfterSignIn } from '../../services/destination';
import type { CallEnding } from '../../types/call';
import { useAccount } from '../useAccount';
import { useForm } from '../useForm';
import { useLinkedCall } from './useEntry';

const guestForm = z.object({ name: nameField });

/** Admits the holder of an invite link as a guest, under a name that they give. */
export function useGuestEntry(token: string) {
  const account = useAccount();
  const guest = account.status === 'guest' ? account.guest : null;
  const call = useLinkedCall(token);
  return {
    call,
    form: useForm(guestForm, { name: guest?.name ?? '' }, ({ name }) =>
      enterAsGuest(token, name),
    ),
    isGuest: !!guest,
    alreadyAdmitted: !!guest && guest.sessionId === call.value?.sessionId,
    keepForSignIn: () => openAfterSignIn(`/join/${token}`),
  };
}

/** A guest's one call: how it ended, if it has, and the ways on from there. */
export function useGuestVisit() {
  const [ending, setEnding] = useState<CallEnding>();
  return {
    ending,
    end: setEnding,
    rejoin: () => setEnding(undefined),
    signOut: endSignIn,
  };
}
