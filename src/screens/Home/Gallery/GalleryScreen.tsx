import type { NavigationProp, RouteProp } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import UploadIcon from 'lucide-react-native/icons/upload';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { HeroAction } from '../../../components/HeroHeader/HeroAction';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import {
  GalleryFilters,
  TagSearch,
} from '../../../components/MediaGrid/GalleryFilters';
import { MediaGrid } from '../../../components/MediaGrid/MediaGrid';
import { Page } from '../../../components/Page/Page';
import { UploadList } from '../../../components/UploadList/UploadList';
import { useGallery } from '../../../hooks/media/useGallery';
import { useOpenItem } from '../../../hooks/media/useOpenItem';
import { useAllUploads, useUploader } from '../../../hooks/media/useUploader';
import { useMember } from '../../../hooks/useAccount';
import { useStyles } from '../../../hooks/usePalette';
import type { TabParams } from '../../../types/navigation';
import { DropZone } from './components/DropZone';
import { UploadSheet } from './components/UploadSheet';
import { galleryStyles } from './Gallery.styles';

interface Props {
  navigation: NavigationProp<TabParams, 'Gallery'>;
  route: RouteProp<TabParams, 'Gallery'>;
}

export default function GalleryScreen({ navigation, route }: Props) {
  const styles = useStyles(galleryStyles);
  const { orgName } = useMember();
  const gallery = useGallery();
  const open = useOpenItem(gallery.list.items);
  const uploads = useAllUploads();
  const uploader = useUploader({
    source: { origin: 'upload' },
    multiple: true,
  });
  const [choosing, setChoosing] = useState(false);
  const choose = () => setChoosing(true);

  // Pressing a file's tag leads here.
  const { setSearch, setKind } = gallery;
  const tag = route.params?.tag;
  useEffect(() => {
    if (tag) {
      setSearch(tag);
      setKind(undefined);
      navigation.setParams({ tag: undefined });
    }
  }, [navigation, tag, setSearch, setKind]);

  return (
    <Page>
      <MediaGrid
        gallery={gallery}
        header={
          <>
            <HeroHeader
              eyebrow={`Members of ${orgName} only`}
              eyebrowIcon={Lock}
              title="Gallery"
              trailing={
                <HeroAction icon={UploadIcon} label="Upload" onPress={choose} />
              }
            >
              <TagSearch gallery={gallery} />
            </HeroHeader>
            <View style={styles.lead}>
              <GalleryFilters gallery={gallery} />
              <NoNetworkBanner consequence="Only recent files are listed." />
              <UploadList uploads={uploads} />
            </View>
          </>
        }
        firstAction={{ label: 'Upload a file', onPress: choose }}
        onPress={open}
      />
      <DropZone onDrop={uploader.upload} />
      {choosing && (
        <UploadSheet pick={uploader.pick} onClose={() => setChoosing(false)} />
      )}
    </Page>
  );
}
