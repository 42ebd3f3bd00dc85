import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { useStyles } from '../../hooks/usePalette';
import { VideoReview } from '../VideoReview/VideoReview';
import { DocumentView } from './DocumentView';
import { viewerStyles } from './MediaViewer.styles';
import { PhotoView } from './PhotoView';

const VIEWS = { photo: PhotoView, video: VideoReview, document: DocumentView };

/** Shows any item, and fills its parent. */
export function MediaViewer({ item }: { item: Item }) {
  const Shown = VIEWS[item.kind];
  return (
    <View style={useStyles(viewerStyles).viewer}>
      <Shown key={item.id} item={item} />
    </View>
  );
}
