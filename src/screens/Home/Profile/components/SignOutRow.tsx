import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { AppText } from '../../../../components/AppText/AppText';
import { Button } from '../../../../components/Button/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { UploadList } from '../../../../components/UploadList/UploadList';
import { useAllUploads } from '../../../../hooks/media/useUploader';
import { useTask } from '../../../../hooks/useTask';
import { useUnsent } from '../../../../hooks/useUnsent';
import type { Upload } from '../../../../services/media/upload';
import { counted } from '../../../../utils/format';

function useWhatGoes() {
  const { messages, manuals } = useUnsent();
  const unsent = [
    messages > 0 && counted(messages, 'message'),
    manuals > 0 && `your progress in ${counted(manuals, 'manual')}`,
  ].filter(Boolean);
  return unsent.length > 0
    ? `Not sent yet: ${unsent.join(' and ')}. Whatever is unsent will be lost, and so will the offline copies.`
    : 'What this device keeps for offline use will be removed, with any messages and edits that it has not sent.';
}

interface Props {
  onSignOut(): Promise<void>;
}

function WaitingUploadsSheet({
  uploads,
  whatGoes,
  onSignOut,
  onClose,
}: Props & {
  uploads: Upload[];
  whatGoes: string;
  onClose(): void;
}) {
  const signOut = useTask(onSignOut);
  const kept = uploads.filter(({ options }) => options.keptFor).length;
  const consequences = [
    kept > 0 &&
      `${counted(kept, 'picture')} will stay on this device, and upload when you sign in here again.`,
    kept < uploads.length &&
      `You will have to choose ${counted(uploads.length - kept, 'file')} again.`,
    whatGoes,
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

export function SignOutRow({ onSignOut }: Props) {
  const uploads = useAllUploads();
  const whatGoes = useWhatGoes();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={LogOut} tone="grey" />}
        title="Sign out"
        onPress={() => setAsking(true)}
      />
      {asking &&
        (uploads.length > 0 ? (
          <WaitingUploadsSheet
            uploads={uploads}
            whatGoes={whatGoes}
            onSignOut={onSignOut}
            onClose={close}
          />
        ) : (
          <ConfirmSheet
            title="Sign out?"
            message={whatGoes}
            confirmLabel="Sign out"
            onConfirm={onSignOut}
            onClose={close}
          />
        ))}
    </>
  );
}
