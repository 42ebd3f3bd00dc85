import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { StillView } from '../../../components/StillView/StillView';
import { TagSheet } from '../../../components/TagEditor/TagSheet';
import { Tappable } from '../../../components/Tappable/Tappable';
import type { Shutter } from '../../../hooks/media/useSnapshot';
import { useStyles } from '../../../hooks/usePalette';
import { useWatched } from '../../../hooks/useWatched';
import type { Snapshot } from '../../../redux/call/snapshot';
import type { Upload } from '../../../services/media/upload';
import { snapshotStyles } from './Snapshot.styles';

const FLASH_MS = 280;
const OFFERED_FOR_MS = 10_000;

function Flash() {
  const styles = useStyles(snapshotStyles);
  const [opacity] = useState(() => new Animated.Value(0.8));
  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 0,
      duration: FLASH_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [opacity]);
  return <Animated.View testID="flash" style={[styles.flash, { opacity }]} />;
}

function Saved({ still, upload, onPress }: Snapshot & { onPress(): void }) {
  const styles = useStyles(snapshotStyles);
  const { stage } = useWatched(upload.progress);
  const [offered, setOffered] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOffered(false), OFFERED_FOR_MS);
    return () => clearTimeout(timer);
  }, []);

  return offered ? (
    <Tappable onPress={onPress} style={styles.saved}>
      <View
        aria-hidden
        style={[styles.preview, { aspectRatio: still.width / still.height }]}
      >
        <StillView still={still} label="" testID="snapshot" />
      </View>
      <View>
        <AppText variant="meta" color="onOverlay">
          {stage === 'over' ? 'Saved to the gallery' : 'Saved on this device'}
        </AppText>
        <AppText variant="row" color="link">
          Add tags
        </AppText>
      </View>
    </Tappable>
  ) : null;
}

/** The flash, and for a few seconds a small offer to tag the snapshot. Neither stops anyone drawing. */
export function SnapshotFeedback({
  shutter: { presses, latest },
  raised,
}: {
  shutter: Shutter;
  /** Clear of the measuring panel. */
  raised: boolean;
}) {
  const styles = useStyles(snapshotStyles);
  const [tagging, setTagging] = useState<Upload>();
  return (
    <>
      {presses > 0 && <Flash key={presses} />}
      <View aria-live="polite" style={[styles.corner, raised && styles.raised]}>
        {latest && (
          <Saved
            key={latest.upload.request.key}
            {...latest}
            onPress={() => setTagging(latest.upload)}
          />
        )}
      </View>
      {tagging && (
        <TagSheet
          tags={tagging.request.tags}
          onSave={tags => tagging.setTags(tags)}
          onClose={() => setTagging(undefined)}
        />
      )}
    </>
  );
}
