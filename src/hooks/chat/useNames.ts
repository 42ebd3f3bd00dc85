import { useEffect } from 'react';
import { myNames, watchName } from '../../services/chat/names';
import type { Chat, Names } from '../../types/chat';
import { senderName } from '../../utils/chat';
import { useMember } from '../useAccount';
import { useWatched } from '../useWatched';

const NONE: Names = {};

/** Colleagues' names: from the app's own copy at first, and live while online. */
export function useNames(uids: (string | null | undefined)[]) {
  const wanted = [...new Set(uids)].filter(Boolean).sort().join();
  useEffect(() => {
    const stops = wanted.split(',').filter(Boolean).map(watchName);
    return () => stops.forEach(stop => stop());
  }, [wanted]);
  return useWatched(myNames().table) ?? NONE;
}

/** A group's name, or that of the other person. */
export function useChatTitle({ kind, title, memberIds }: Chat) {
  const me = useMember();
  const otherId = memberIds.find(uid => uid !== me.id) ?? null;
  const names = useNames(kind === 'direct' ? [otherId] : []);
  return kind === 'direct' ? senderName(otherId, names) : title;
}
