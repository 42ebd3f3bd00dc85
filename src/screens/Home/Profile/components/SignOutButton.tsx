import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '../../../../components/Button/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { endSignIn } from '../../../../services/account/session';

export function SignOutButton() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="softDanger"
        icon={LogOut}
        label="Sign out"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Sign out?"
          message="What this device keeps for offline use will be removed."
          confirmLabel="Sign out"
          onConfirm={endSignIn}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
