import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { UploadList } from '../../../../components/UploadList/UploadList';
import { useAllUploads } from '../../../../hooks/media/useUploader';
import { useTask } from '../../../../hooks/useTask';
import { endSignIn } from '../../../../services/account/session';
import type { Upload } from '../../../../services/media/upload';
import { counted } from '../../../../utils/format';

function WaitingUploadsSheet({
  uploads,
  onClose,
}: {
  uploads: Upload[];
  onClose(): void;
}) {
  const signOut = useTask(endSignIn);
  const kept = uploads.filter(({ options }) => options.keptFor).length;
  const consequences = [
    kept > 0 &&
      `${counted(kept, 'picture')} will stay on this device, and upload when you sign in here again.`,
    kept < uploads.length &&
      `You will have to choose ${counted(uploads.length - kept, 'file')} again.`,
  ];
  return (
    <Sheet title="Uploads are not finished" onClose={onClose}>
      <AppText color="secondary">
        {consequences.filter(Boolean).join(' ')}
      </AppText>
      <UploadList uploads={uploads} />
      <ErrorText message={signOut.error} />
      <Button label="Stay signed in" onPress={onClose} />
      <Button
        kind="softDanger"
        label="Sign out anyway"
        busy={signOut.busy}
        onPress={signOut.run}
      />
    </Sheet>
  );
}

export function SignOutButton() {
  const uploads = useAllUploads();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button
        kind="softDanger"
        icon={LogOut}
        label="Sign out"
        onPress={() => setAsking(true)}
      />
      {asking &&
        (uploads.length > 0 ? (
          <WaitingUploadsSheet uploads={uploads} onClose={close} />
        ) : (
          <ConfirmSheet
            title="Sign out?"
            message="What this device keeps for offline use will be removed."
            confirmLabel="Sign out"
            onConfirm={endSignIn}
            onClose={close}
          />
        ))}
    </>
  );
}
