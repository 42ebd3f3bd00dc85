import type { Session } from '../../../core/calls/model';
import { tookPart } from '../../../core/chat/model';
import { mayManage, type Item } from '../../../core/media/model';
import {
  changeTags,
  deleteItem,
  shareWithOrganisation,
} from '../../services/media/items';
import { notify } from '../../services/notices';
import { useNames } from '../chat/useNames';
import { useMember } from '../useAccount';
import { useDocument } from '../useDocument';

/** Whose an item is, which call it is from, and what this member may do to it. */
export function useItemDetails(item: Item) {
  const member = useMember();
  const { id, ownerId, sessionId } = item;
  const names = useNames([ownerId]);
  const session = useDocument<Session>(
    sessionId && `sessions/${sessionId}`,
  ).value;
  const manages = mayManage(member, item);
  return {
    ownerName: names[ownerId],
    session,
    manages,
    mayTag: manages || (!!session && tookPart(session, member.id)),
    retag: (tags: string[], before: string[]) => changeTags(id, before, tags),
    shareWithEveryone: () => shareWithOrganisation(id),
    async remove() {
      await deleteItem(id);
      notify('The file is deleted.');
    },
  };
}

export type ItemFacts = ReturnType<typeof useItemDetails>;
