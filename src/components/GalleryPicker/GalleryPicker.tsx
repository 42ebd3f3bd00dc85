import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { useGallery } from '../../hooks/media/useGallery';
import { GalleryFilters, TagSearch } from '../MediaGrid/GalleryFilters';
import { MediaGrid } from '../MediaGrid/MediaGrid';
import { Sheet } from '../Sheet/Sheet';
import { styles } from './GalleryPicker.styles';

interface Props {
  onPick(item: Item): void;
  /** Also called when a file is picked. */
  onClose(): void;
}

export function GalleryPicker({ onPick, onClose }: Props) {
  const gallery = useGallery();
  return (
    <Sheet tall title="Choose from the gallery" onClose={onClose}>
      <MediaGrid
        gallery={gallery}
        header={
          <View style={styles.header}>
            <TagSearch gallery={gallery} />
            <GalleryFilters gallery={gallery} />
          </View>
        }
        onPress={item => {
          onClose();
          onPick(item);
        }}
      />
    </Sheet>
  );
}
