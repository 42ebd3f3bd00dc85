import type { Invitation, User } from '../../../../../core/accounts/model';
import type { WithId } from '../../../../../core/fields';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Pill } from '../../../../components/Pill/Pill';
import { useMember } from '../../../../hooks/useAccount';
import { ROLE_LOOKS } from './RolePicker';

/** A member or an invited person. Without `onPress` it heads a sheet. */
export function PersonRow({
  person,
  onPress,
}: {
  person: WithId<User | Invitation>;
  onPress?(): void;
}) {
  const me = useMember();
  const { id, email, role } = person;
  const name = 'displayName' in person ? person.displayName : person.name;
  const expired = 'expiresAt' in person && person.expiresAt < Date.now();
  const { label, tone } = ROLE_LOOKS[role];
  return (
    <ListRow
      bare={!onPress}
      leading={<Avatar name={name || email.charAt(0)} />}
      title={id === me.id ? `${name} (you)` : name || email}
      detail={name && email}
      trailing={
        expired ? (
          <Pill tone="red" label="Expired" />
        ) : (
          <Pill tone={tone} label={label} />
        )
      }
      onPress={onPress}
    />
  );
}
