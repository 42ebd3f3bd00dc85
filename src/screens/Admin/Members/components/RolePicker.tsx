import { View } from 'react-native';
import { ROLES, type Role } from '../../../../../core/accounts/model';
import { AppText } from '../../../../components/AppText/AppText';
import { Chips } from '../../../../components/Chips/Chips';

export const ROLE_LOOKS = {
  worker: {
    label: 'Worker',
    tone: 'blue',
    meaning: 'Calls for help from the machine, and follows manuals.',
  },
  expert: {
    label: 'Expert',
    tone: 'green',
    meaning: 'Has a worker’s rights, and is shown as the one to ring.',
  },
  admin: {
    label: 'Admin',
    tone: 'purple',
    meaning: 'Also manages members, manuals and data deletion.',
  },
} as const;

export function RolePicker({
  role,
  onChoose,
}: {
  role: Role;
  onChoose(role: Role): void;
}) {
  return (
    <View>
      <AppText variant="label">Role</AppText>
      <Chips
        label="Role"
        choices={ROLES.map(id => ({ id, label: ROLE_LOOKS[id].label }))}
        chosenId={role}
        onChoose={onChoose}
      />
      <AppText variant="meta" color="secondary">
        {ROLE_LOOKS[role].meaning}
      </AppText>
    </View>
  );
}
