import { useMemo, useState } from 'react';
import type { InviteOutcome } from '../../../core/accounts/api';
import {
  isInvitee,
  readInviteList,
  type ListEntry,
} from '../../../core/accounts/inviteList';
import {
  INVITEES_PER_LIST,
  INVITEES_PER_REQUEST,
  LIST_MAX_CHARACTERS,
} from '../../../core/accounts/limits';
import type { Role } from '../../../core/accounts/model';
import { askAccounts } from '../../services/account/access';
import { Problem } from '../../utils/errors';
import { useTask } from '../useTask';

export const INVITE_OUTCOMES: Record<InviteOutcome, string> = {
  invited: 'Invitation sent',
  member: 'Already a member',
  deactivated: 'Deactivated: reactivate them instead',
  tooOften: 'Invited too often: try again in an hour',
  notMailed: 'The mail could not be sent',
};

export type ListLine = ListEntry & { outcome?: InviteOutcome };

const TOO_LONG = `Invite at most ${INVITEES_PER_LIST} people at a time.`;

export const isSettled = ({ outcome }: ListLine) =>
  outcome === 'invited' || outcome === 'member';

const asText = (line: ListLine) =>
  isInvitee(line)
    ? [line.name, line.email, line.role].filter(Boolean).join(', ')
    : line.text;

/** A typed or pasted list of people: how it reads, and then what came of each line. Lines that failed stay in the text. */
export function useInviteList(
  text: string,
  role: Role,
  onChangeText: (text: string) => void,
) {
  const [results, setResults] = useState<ListLine[]>();
  const preview = useMemo(() => {
    const entries =
      text.length <= LIST_MAX_CHARACTERS && readInviteList(text, role);
    return entries && entries.length <= INVITEES_PER_LIST ? entries : null;
  }, [text, role]);
  const invitees = preview?.filter(isInvitee) ?? [];

  const sending = useTask(async () => {
    if (!preview || invitees.length === 0) {
      throw new Problem('Enter at least one email address.');
    }
    let lines: ListLine[] = preview;
    for (let from = 0; from < invitees.length; from += INVITEES_PER_REQUEST) {
      const batch = invitees.slice(from, from + INVITEES_PER_REQUEST);
      const outcomes = await askAccounts('invite', { invitees: batch });
      lines = lines.map(line => {
        const outcome = isInvitee(line) && outcomes[batch.indexOf(line)];
        return outcome ? { ...line, outcome } : line;
      });
      setResults(lines);
      onChangeText(
        lines
          .filter(line => !isSettled(line))
          .map(asText)
          .join('\n'),
      );
    }
  });

  return {
    lines: results ?? preview ?? [],
    count: invitees.length,
    sent: !!results,
    busy: sending.busy,
    error: preview ? sending.error : TOO_LONG,
    clearError: sending.clearError,
    send: sending.run,
    edit: () => setResults(undefined),
  };
}
