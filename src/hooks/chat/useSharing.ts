import { shareFiles } from '../../services/chat/conversations';
import { notify } from '../../services/notices';
import type { SharedFile } from '../../types/chat';
import { useTask } from '../useTask';
import { useInbox } from './useInbox';

/** The conversations that files can be sent to, and the sending. */
export function useSharing(files: SharedFile[], onShared: () => void) {
  const inbox = useInbox();
  return {
    recipients: {
      ...inbox,
      items: inbox.items.filter(({ memberIds }) => memberIds.length > 1),
    },
    share: useTask(async (conversationId: string) => {
      await shareFiles(conversationId, files);
      notify('Shared to chat');
      onShared();
    }),
  };
}
