import Clipboard from '@react-native-clipboard/clipboard';
import { useEffect, useState } from 'react';
import {
  formatCode,
  inviteLink,
  inviteMessage,
  type Invite,
} from '../../../core/calls/invite';
import { watchInvite } from '../../services/call/sessionDocuments';
import { environment } from '../../services/environment';
import { notify, notifyError } from '../../services/notices';
import { describeError } from '../../utils/errors';

export function copyCode({ code }: Invite) {
  Clipboard.setString(formatCode(code));
  notify('Code copied');
}

/** Opens the share sheet, or copies the link where there is none. */
export function shareLink(invite: Invite) {
  const { appUrl, device } = environment();
  if (device.shareText) {
    device.shareText(inviteMessage(appUrl, invite)).catch(notifyError);
  } else {
    Clipboard.setString(inviteLink(appUrl, invite.token));
    notify('Link copied');
  }
}

/** A call's code and link, which change when the host removes someone. */
export function useInvite(sessionId: string) {
  const [invite, setInvite] = useState<Invite | null>(null);
  const [error, setError] = useState<string>();
  useEffect(
    () =>
      watchInvite(sessionId, setInvite, failure =>
        setError(describeError(failure)),
      ),
    [sessionId],
  );
  return { invite, error };
}
