import { useIsFocused } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { useStyles } from '../../../../hooks/usePalette';
import { device } from '../../../../services/environment';
import type { DropListener } from '../../../../types/files';
import { galleryStyles } from '../Gallery.styles';

/** Takes the files that are dropped anywhere on the window while its screen is in front. */
export function DropZone({ onDrop }: Pick<DropListener, 'onDrop'>) {
  const styles = useStyles(galleryStyles);
  const focused = useIsFocused();
  const [hovering, setHovering] = useState(false);
  const drop = useEffectEvent(onDrop);
  useEffect(
    () =>
      focused
        ? device().files.watchDrops?.({
            onHover: setHovering,
            onDrop: files => drop(files),
          })
        : undefined,
    [focused],
  );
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
