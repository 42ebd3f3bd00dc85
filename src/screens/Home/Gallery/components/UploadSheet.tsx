import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { sizeLimit } from '../../../../../core/media/formats';
import { AppText } from '../../../../components/AppText/AppText';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Sheet } from '../../../../components/Sheet/Sheet';
import type { PickSource } from '../../../../types/files';

interface Props {
  pick(source: PickSource): Promise<void>;
  onClose(): void;
}

export function UploadSheet({ pick, onClose }: Props) {
  // The sheet stays until the choice is made: on iOS, closing it would close the picker too.
  const pickFrom = (source: PickSource) => () => pick(source).then(onClose);
  return (
    <Sheet title="Upload" onClose={onClose}>
      <ListRow
        bare
        leading={<IconTile icon={Images} />}
        title="Photos and videos"
        detail={`Photos up to ${sizeLimit('photo')}, videos up to ${sizeLimit('video')}`}
        onPress={pickFrom('library')}
      />
      <ListRow
        bare
        leading={<IconTile icon={FileText} tone="amber" />}
        title="Documents"
        detail={`PDF, DOCX, XLSX or TXT, up to ${sizeLimit('document')}`}
        onPress={pickFrom('documents')}
      />
      <AppText variant="meta" color="secondary">
        Every member can see what you upload here. Photos and videos lose their
        location data.
      </AppText>
    </Sheet>
  );
}
