import FileText from 'lucide-react-native/icons/file-text';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import {
  NOT_FOR_A_STEP,
  suitsAStep,
  type Step,
} from '../../../../../core/manuals/model';
import type { Item } from '../../../../../core/media/model';
import { Button } from '../../../../components/Button/Button';
import { IconButton } from '../../../../components/Button/IconButton';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { GalleryPicker } from '../../../../components/GalleryPicker/GalleryPicker';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Thumbnail } from '../../../../components/MediaTile/Thumbnail';
import { UploadList } from '../../../../components/UploadList/UploadList';
import { useUploader } from '../../../../hooks/media/useUploader';
import { fileSize, kindName } from '../../../../utils/media';
import { styles } from '../EditManual.styles';

interface Props {
  step: Step;
  number: number;
  onChange(item: Item | null): void;
}

export function StepAttachment({ step, number, onChange }: Props) {
  const [choosing, setChoosing] = useState<'source' | 'gallery'>();
  const [refused, setRefused] = useState(false);

  function attach(item: Item) {
    setRefused(!suitsAStep(item));
    if (suitsAStep(item)) {
      onChange(item);
    }
  }
  const { uploads, pick } = useUploader({
    source: { origin: 'upload', private: true },
    group: step.id,
    onDone: attach,
  });

  if (step.media) {
    return (
      <ListRow
        bare
        leading={<Thumbnail bare item={step.media} style={styles.thumbnail} />}
        title={step.media.name}
        detail={`${kindName(step.media)} · ${fileSize(step.media.sizeBytes)}`}
        trailing={
          <IconButton
            kind="neutral"
            icon={X}
            label={`Remove the file of step ${number}`}
            onPress={() => onChange(null)}
          />
        }
      />
    );
  }
  if (uploads.length > 0) {
    return <UploadList uploads={uploads} />;
  }
  if (!choosing) {
    return (
      <Button
        kind="link"
        icon={Paperclip}
        label="Add a photo, video or PDF"
        aria-label={`Add a photo, video or PDF to step ${number}`}
        onPress={() => setChoosing('source')}
      />
    );
  }

  const sources = [
    {
      icon: Images,
      label: 'From the gallery',
      onPress: () => setChoosing('gallery'),
    },
    {
      icon: ImagePlus,
      label: 'Upload photo or video',
      onPress: () => pick('library'),
    },
    { icon: FileText, label: 'Upload PDF', onPress: () => pick('documents') },
  ];
  return (
    <>
      <View style={styles.choices}>
        {sources.map(source => (
          <Button
            key={source.label}
            kind="soft"
            style={styles.choice}
            {...source}
          />
        ))}
      </View>
      <ErrorText message={refused ? NOT_FOR_A_STEP : undefined} />
      {choosing === 'gallery' && (
        <GalleryPicker onPick={attach} onClose={() => setChoosing('source')} />
      )}
    </>
  );
}
