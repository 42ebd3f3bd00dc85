import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import type { Invitation } from '../../../../../core/accounts/model';
import type { WithId } from '../../../../../core/fields';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { useInvitationActions } from '../../../../hooks/accounts/useMembership';
import { dayAndTime } from '../../../../utils/format';
import { PersonRow } from './PersonRow';
import { RolePicker } from './RolePicker';

export function InvitationSheet({
  invitation,
  onClose,
}: {
  invitation: WithId<Invitation>;
  onClose(): void;
}) {
  const { email, invitedAt, expiresAt } = invitation;
  const [role, setRole] = useState(invitation.role);
  const [asking, setAsking] = useState(false);
  const { resend, withdraw } = useInvitationActions(invitation);

  return (
    <Sheet title="Invitation" onClose={onClose}>
      <PersonRow person={invitation} />
      <AppText color="secondary">
        {`Sent: ${dayAndTime(invitedAt)}\nValid until: ${dayAndTime(expiresAt)}`}
      </AppText>
      <RolePicker role={role} onChoose={setRole} />
      <ErrorText message={resend.error} />
      <Button
        icon={Send}
        label={role === invitation.role ? 'Resend' : 'Resend with this role'}
        busy={resend.busy}
        onPress={() => resend.run(role)}
      />
      <Button
        kind="softDanger"
        label="Withdraw"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Withdraw the invitation?"
          message={`The link that was mailed to ${email} stops working.`}
          confirmLabel="Withdraw now"
          onConfirm={() => withdraw().then(onClose)}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
