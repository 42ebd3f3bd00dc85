import { useEffect } from 'react';
import {
  EMPTY_LEDGER,
  ledger,
  restoreLedger,
  sendMoves,
} from '../../services/manuals/progress';
import {
  keepCurrent,
  keepMediaOf,
  NOT_RESTORED,
  recentManuals,
  restoreRecent,
} from '../../services/manuals/recent';
import { useMember } from '../useAccount';
import { useOnline } from '../useStore';
import { useWatched } from '../useWatched';

const RETRY_MS = 10_000;

/** Keeps recent manuals ready for offline use and sends waiting ticks, whichever screen is open. */
export function useOfflineManuals() {
  const member = useMember();
  const online = useOnline();
  const recent = useWatched(recentManuals);
  const { unsent } = useWatched(ledger);
  const recentIds = recent
    .map(manual => manual.id)
    .sort()
    .join();

  useEffect(() => {
    void restoreRecent();
    void restoreLedger();
    return () => {
      recentManuals.set(NOT_RESTORED);
      ledger.set(EMPTY_LEDGER);
    };
  }, []);

  useEffect(() => {
    const stops = recentIds.split(',').filter(Boolean).map(keepCurrent);
    return () => stops.forEach(stop => stop());
  }, [recentIds]);

  useEffect(() => {
    if (online && recent !== NOT_RESTORED) {
      void keepMediaOf(recent);
    }
  }, [online, recent]);

  useEffect(() => {
    if (!online || Object.keys(unsent).length === 0) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    let wanted = true;
    const send = () =>
      sendMoves(member).catch(error => {
        console.warn('Ticks were not sent, and will be tried again.', error);
        if (wanted) {
          timer = setTimeout(send, RETRY_MS);
        }
      });
    void send();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [online, unsent, member]);
}
