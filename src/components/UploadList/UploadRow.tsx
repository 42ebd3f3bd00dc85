import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { useWatched } from '../../hooks/useWatched';
import type { Upload, UploadProgress } from '../../services/media/upload';
import { fileSize } from '../../utils/media';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { ErrorText } from '../ErrorText/ErrorText';
import { IconTile } from '../IconTile/IconTile';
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
  const palette = usePalette();
  const { name, sizeBytes } = upload.request.file;
  if (progress.stage === 'failed') {
    return <ErrorText message={progress.problem} />;
  }
  const sending = progress.stage === 'sending';
  const percent = sending ? Math.floor(progress.fraction * 100) : 100;
  return (
    <>
      <AppText variant="meta" color="secondary">
        {sending
          ? `${percent}% of ${fileSize(sizeBytes)}`
          : WORDS[progress.stage]}
      </AppText>
      {(sending || progress.stage === 'checking') && (
        <View
          role="progressbar"
          aria-label={`Uploading ${name}`}
          aria-valuenow={percent}
        >
          <Bar
            progress={percent / 100}
            indeterminate={!sending}
            width={null}
            height={4}
            borderWidth={0}
            color={palette.link}
            unfilledColor={palette.divider}
          />
        </View>
      )}
    </>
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
