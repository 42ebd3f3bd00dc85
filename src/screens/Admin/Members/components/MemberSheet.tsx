import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import type { User } from '../../../../../core/accounts/model';
import type { WithId } from '../../../../../core/fields';
import { Button } from '../../../../components/Button/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { useMemberActions } from '../../../../hooks/accounts/useMembership';
import { useMember } from '../../../../hooks/useAccount';
import { useTask } from '../../../../hooks/useTask';
import { PersonRow } from './PersonRow';
import { RolePicker } from './RolePicker';

export function MemberSheet({
  member,
  onClose,
}: {
  member: WithId<User>;
  onClose(): void;
}) {
  const { id: uid, displayName: name } = member;
  const isMe = useMember().id === uid;
  const [role, setRole] = useState(member.role);
  const [asking, setAsking] = useState<'stepDown' | 'deactivate'>();
  const stopAsking = () => setAsking(undefined);

  const actions = useMemberActions(member, onClose);
  const changeRole = () => actions.changeRole(role);
  const save = useTask(changeRole);
  const reactivate = useTask(() => actions.reactivate(role));

  return (
    <Sheet title="Member" onClose={onClose}>
      <PersonRow person={member} />
      <RolePicker role={role} onChoose={setRole} />
      <ErrorText message={save.error ?? reactivate.error} />
      {member.active ? (
        <>
          <Button
            label="Save role"
            disabled={role === member.role}
            busy={save.busy}
            onPress={isMe ? () => setAsking('stepDown') : save.run}
          />
          <Button
            kind="softDanger"
            icon={UserX}
            label="Deactivate"
            onPress={() => setAsking('deactivate')}
          />
        </>
      ) : (
        <Button
          icon={UserCheck}
          label="Reactivate"
          busy={reactivate.busy}
          onPress={reactivate.run}
        />
      )}
      {asking === 'stepDown' && (
        <ConfirmSheet
          title="Give up your admin role?"
          message="You lose these screens at once. Only another admin can give the role back."
          confirmLabel="Give up the role"
          onConfirm={changeRole}
          onClose={stopAsking}
        />
      )}
      {asking === 'deactivate' && (
        <ConfirmSheet
          title={`Deactivate ${isMe ? 'yourself' : name}?`}
          message={`${isMe ? 'You' : 'They'} are signed out at once, even in a call. Files and messages stay, and an admin can reactivate the account.`}
          confirmLabel="Deactivate now"
          onConfirm={actions.deactivate}
          onClose={stopAsking}
        />
      )}
    </Sheet>
  );
}
