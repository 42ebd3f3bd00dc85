import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { SERVED_TYPES } from '../../../core/media/formats';
import type { Item } from '../../../core/media/model';
import { useAddress } from '../../hooks/media/useAddress';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { IconTile } from '../IconTile/IconTile';
import { mediaTileStyles } from './MediaTile.styles';

const DOCUMENT_LOOKS = {
  [SERVED_TYPES.pdf]: { icon: FileText, tone: 'red' },
  [SERVED_TYPES.docx]: { icon: FileText, tone: 'blue' },
  [SERVED_TYPES.xlsx]: { icon: FileSpreadsheet, tone: 'green' },
  [SERVED_TYPES.txt]: { icon: FileText, tone: 'amber' },
} as const;

export const documentLook = ({ mime }: Item) =>
  DOCUMENT_LOOKS[mime] ?? DOCUMENT_LOOKS[SERVED_TYPES.txt];

function Picture({ item }: { item: Item }) {
  const palette = usePalette();
  const styles = useStyles(mediaTileStyles);
  const { value: uri, error } = useAddress(item, 'thumbnail');
  if (error) {
    return <ImageOff size={24} color={palette.secondary} />;
  }
  return uri ? (
    <Image
      testID="thumbnail"
      source={{ uri }}
      fadeDuration={100}
      style={styles.whole}
    />
  ) : (
    <View aria-busy style={styles.whole} />
  );
}

interface Props {
  item: Item;
  /** Leaves a document's name out, where there is no room for it. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An item's small picture, or a document's icon and name. */
export function Thumbnail({ item, bare, style }: Props) {
  const styles = useStyles(mediaTileStyles);
  return item.thumbnailKey ? (
    <View aria-hidden style={[styles.thumbnail, style]}>
      <Picture item={item} />
    </View>
  ) : (
    <View aria-hidden style={[styles.thumbnail, styles.document, style]}>
      <IconTile {...documentLook(item)} size={40} />
      {!bare && (
        <AppText
          variant="meta"
          color="secondary"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {item.name}
        </AppText>
      )}
    </View>
  );
}
