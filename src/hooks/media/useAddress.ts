import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import type { Item, MediaPart } from '../../../core/media/model';
import { addressOf, grantsFor } from '../../services/media/downloads';
import { useLoaded } from '../useLoaded';
import { useOnline } from '../useStore';

/** An item as it was first seen. Its bytes never change, so a new tag need not load them again. */
export function useSameFile(item: Item) {
  const [first, setFirst] = useState(item);
  if (first.id !== item.id) {
    setFirst(item);
  }
  return first.id === item.id ? first : item;
}

/** Supplies a player with a current grant for an item. */
export function useGrants(item: Item) {
  const file = useSameFile(item);
  return useMemo(() => grantsFor(file), [file]);
}

/** Downloads an item's file and gives its local address. A failure is tried again when the network returns. */
export function useAddress(item: Item, part: MediaPart = 'original') {
  const file = useSameFile(item);
  const address = useLoaded(
    useCallback(() => addressOf(file, part), [file, part]),
  );
  const online = useOnline();
  const retry = useEffectEvent(address.retry);
  // A request from before the network's return may fail only after it.
  const wasOffline = useRef(false);
  useEffect(() => {
    if (!online) {
      wasOffline.current = true;
    } else if (address.error && wasOffline.current) {
      wasOffline.current = false;
      retry();
    }
  }, [online, address.error]);
  return address;
}
