import { useState } from 'react';
import { FlatList } from 'react-native';
import { SERVED_TYPES } from '../../../core/media/formats';
import type { Item } from '../../../core/media/model';
import { useAddress } from '../../hooks/media/useAddress';
import { useHandOver, useTextBlocks } from '../../hooks/media/useFile';
import { useStyles } from '../../hooks/usePalette';
import { device } from '../../services/environment';
import { fileSize } from '../../utils/media';
import { AppText } from '../AppText/AppText';
import { documentLook } from '../MediaTile/Thumbnail';
import { viewerStyles } from './MediaViewer.styles';
import { ViewerCard, ViewerStatus } from './ViewerStatus';

/** For a document that the app does not show itself. */
function OutsideView({ item, reason }: { item: Item; reason?: string }) {
  const task = useHandOver(item);
  return task.busy ? (
    <ViewerStatus retry={task.run} />
  ) : (
    <ViewerCard
      {...documentLook(item)}
      title={item.name}
      line={
        task.error ??
        reason ??
        `${fileSize(item.sizeBytes)}. It opens in another app.`
      }
      action={{ label: task.opens ? 'Open' : 'Download', onPress: task.run }}
    />
  );
}

function PagedView({ item }: { item: Item }) {
  const { PdfView } = device().viewers;
  const address = useAddress(item);
  const [failed, setFailed] = useState(false);
  if (!PdfView || failed) {
    return (
      <OutsideView
        item={item}
        reason={
          failed
            ? 'This PDF cannot be shown here. It may have a password.'
            : undefined
        }
      />
    );
  }
  return address.value ? (
    <PdfView
      address={address.value}
      title={item.name}
      onError={() => setFailed(true)}
    />
  ) : (
    <ViewerStatus {...address} />
  );
}

function TextView({ item }: { item: Item }) {
  const styles = useStyles(viewerStyles);
  const blocks = useTextBlocks(item);
  return blocks.value ? (
    <FlatList
      data={blocks.value}
      renderItem={({ item: block }) => <AppText selectable>{block}</AppText>}
      initialNumToRender={2}
      tabIndex={0}
      style={styles.paper}
      contentContainerStyle={styles.text}
    />
  ) : (
    <ViewerStatus {...blocks} />
  );
}

const VIEWS = { [SERVED_TYPES.pdf]: PagedView, [SERVED_TYPES.txt]: TextView };

export function DocumentView({ item }: { item: Item }) {
  const Shown = VIEWS[item.mime] ?? OutsideView;
  return <Shown item={item} />;
}
