import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { useDrops } from '../../../../hooks/media/useDrops';
import { useStyles } from '../../../../hooks/usePalette';
import type { DropListener } from '../../../../types/files';
import { galleryStyles } from '../Gallery.styles';

/** Covers the screen while files are dragged over the window. */
export function DropZone({ onDrop }: Pick<DropListener, 'onDrop'>) {
  const styles = useStyles(galleryStyles);
  const hovering = useDrops(onDrop);
  return hovering ? (
    <View style={styles.dropArea}>
      <View style={styles.dropFrame}>
        <IconTile icon={CloudUpload} size={72} />
        <AppText variant="title" color="onOverlay">
          Drop to upload
        </AppText>
      </View>
    </View>
  ) : null;
}
