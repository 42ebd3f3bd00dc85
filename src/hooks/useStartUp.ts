import { useEffect } from 'react';
import { accountChanged } from '../redux/slices/account';
import { onlineChanged } from '../redux/slices/connectivity';
import { watchAccount } from '../services/account/session';
import { watchNetwork } from '../services/network';
import { useSend } from './useStore';

/** Keeps the store told who is signed in and whether there is a network. */
export function useStartUp() {
  const send = useSend();
  useEffect(
    () => watchAccount(account => send(accountChanged(account))),
    [send],
  );
  useEffect(() => watchNetwork(online => send(onlineChanged(online))), [send]);
}
