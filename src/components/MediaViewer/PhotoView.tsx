import { Image } from 'react-native';
import type { Drawing } from '../../../core/marks/model';
import type { Item } from '../../../core/media/model';
import { FILL } from '../../constants/theme';
import { useAddress } from '../../hooks/media/useAddress';
import type { MarkEditor } from '../../types/markEditor';
import { pictureSize } from '../../utils/media';
import { MarkCanvas } from '../MarkCanvas/MarkCanvas';
import { ViewerStatus } from './ViewerStatus';

interface Props {
  item: Item;
  marks?: Drawing[];
  editor?: MarkEditor;
}

/** A photo that zooms. Its thumbnail stands in while it loads. */
export function PhotoView({ item, marks = [], editor }: Props) {
  const thumbnail = useAddress(item, 'thumbnail').value;
  const original = useAddress(item);
  return (
    <MarkCanvas
      zoomable
      picture={pictureSize(item)}
      marks={marks}
      editor={original.value ? editor : undefined}
      overlay={!original.value && <ViewerStatus {...original} />}
    >
      {!!thumbnail && (
        <Image
          source={{ uri: thumbnail }}
          resizeMode="contain"
          fadeDuration={0}
          style={FILL}
        />
      )}
      {!!original.value && (
        <Image
          testID="photo"
          aria-label={item.name}
          source={{ uri: original.value }}
          resizeMode="stretch"
          resizeMethod="none"
          fadeDuration={0}
          style={FILL}
        />
      )}
    </MarkCanvas>
  );
}
