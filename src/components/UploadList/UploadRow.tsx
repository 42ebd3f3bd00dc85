import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { useWatched } from '../../hooks/useWatched';
import type { Upload, UploadProgress } from '../../services/media/upload';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../ErrorText/ErrorText';
import { IconTile } from '../IconTile/IconTile';
import { TransferBar } from '../TransferBar/TransferBar';
import { uploadListStyles } from './UploadList.styles';

const WORDS = {
  held: 'Saved on this device',
  queued: 'Waiting for its turn',
  checking: 'Processing',
  stalled: 'Waiting for a connection',
  over: 'Done',
};

function Status({
  progress,
  upload,
}: {
  progress: UploadProgress;
  upload: Upload;
}) {
  const { name, sizeBytes } = upload.request.file;
  if (progress.stage === 'failed') {
    return <ErrorText message={progress.problem} />;
  }
  const bar = { label: `Uploading ${name}`, sizeBytes };
  if (progress.stage === 'sending') {
    return <TransferBar {...bar} fraction={progress.fraction} />;
  }
  return progress.stage === 'checking' ? (
    <TransferBar {...bar} fraction={1} waitingFor={WORDS.checking} />
  ) : (
    <AppText variant="meta" color="secondary">
      {WORDS[progress.stage]}
    </AppText>
  );
}

export function UploadRow({ upload }: { upload: Upload }) {
  const styles = useStyles(uploadListStyles);
  const progress = useWatched(upload.progress);
  const [asking, setAsking] = useState(false);
  const { name } = upload.request.file;
  const discard = () => upload.discard();

  return (
    <View style={styles.row}>
      {progress.stage === 'failed' ? (
        <IconTile icon={CircleAlert} tone="red" />
      ) : progress.stage === 'stalled' ? (
        <IconTile icon={CloudOff} tone="amber" />
      ) : (
        <IconTile icon={CloudUpload} />
      )}
      <View style={styles.words}>
        <AppText variant="row" numberOfLines={1}>
          {name}
        </AppText>
        <Status progress={progress} upload={upload} />
      </View>
      {progress.stage === 'failed' && progress.canRetry && (
        <IconButton
          kind="soft"
          icon={RotateCw}
          label={`Retry ${name}`}
          onPress={() => upload.queue()}
        />
      )}
      <IconButton
        kind="neutral"
        icon={X}
        label={`${progress.stage === 'failed' ? 'Dismiss' : 'Cancel'} ${name}`}
        onPress={upload.options.keptFor ? () => setAsking(true) : discard}
      />
      {asking && (
        <ConfirmSheet
          title="Discard this picture?"
          message="It has not been uploaded, and there is no other copy of it."
          confirmLabel="Discard"
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
