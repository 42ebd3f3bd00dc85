import Check from 'lucide-react-native/icons/check';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { usePenControls } from '../../hooks/marks/usePenControls';
import {
  SKIP_SECONDS,
  usePlayback,
  type Playback,
} from '../../hooks/recording/usePlayback';
import { useVideoMarks } from '../../hooks/recording/useVideoMarks';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/usePalette';
import { useShortcuts } from '../../hooks/useShortcuts';
import { pictureSize } from '../../utils/media';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { MarkCanvas } from '../MarkCanvas/MarkCanvas';
import { Toolbar } from '../Toolbar/Toolbar';
import { VideoSurface } from '../VideoSurface/VideoSurface';
import { PointList } from './PointList';
import { Scrubber } from './Scrubber';
import { reviewStyles } from './VideoReview.styles';

function Transport({
  playing,
  muted,
  play,
  pause,
  skip,
  toggleSound,
}: Playback) {
  return (
    <>
      <IconButton
        kind="primary"
        icon={playing ? Pause : Play}
        label={playing ? 'Pause' : 'Play'}
        onPress={playing ? pause : play}
      />
      <IconButton
        icon={Rewind}
        label={`Back ${SKIP_SECONDS} seconds`}
        onPress={() => skip(-1)}
      />
      <IconButton
        icon={FastForward}
        label={`Forward ${SKIP_SECONDS} seconds`}
        onPress={() => skip(1)}
      />
      <IconButton
        icon={muted ? VolumeOff : Volume}
        label={muted ? 'Sound on' : 'Sound off'}
        onPress={toggleSound}
      />
    </>
  );
}

/** Plays a video with its timeline and marks, and lets a member pause it and draw. */
export function VideoReview({ item }: { item: Item }) {
  const styles = useStyles(reviewStyles);
  const { across, short } = useLayout();
  const playback = usePlayback(item);
  const { points, marks, editor, undo, canUndo } = useVideoMarks(
    item,
    playback.positionMs,
  );
  const [drawing, setDrawing] = useState(false);
  const tools = usePenControls(undo, canUndo);
  useShortcuts(drawing ? tools : []);

  function holdAt(atMs: number) {
    playback.pause();
    playback.seek(atMs);
  }

  // The picture runs ahead of the last position that the player told, so it is put back there.
  function startDrawing() {
    holdAt(playback.positionMs);
    setDrawing(true);
  }

  return (
    <View style={styles.review}>
      <View style={[styles.grow, short && styles.across]}>
        <VideoSurface {...playback.surface}>
          {(video, status) => (
            <MarkCanvas
              overlay={status}
              zoomable
              picture={pictureSize(item)}
              marks={marks}
              editor={drawing ? editor : undefined}
            >
              {video}
            </MarkCanvas>
          )}
        </VideoSurface>
        {drawing && (
          <Toolbar controls={tools} slots={tools.length} upright={short} />
        )}
      </View>
      <View style={styles.controls}>
        <View style={styles.line}>
          <Scrubber playback={playback} points={points} />
          {drawing && (
            <Button
              icon={Check}
              label="Done"
              onPress={() => setDrawing(false)}
            />
          )}
        </View>
        {!drawing && !across && <PointList points={points} onJump={holdAt} />}
        {!drawing && (
          <View style={styles.line}>
            <Transport {...playback} />
            {across ? (
              <PointList points={points} onJump={holdAt} style={styles.grow} />
            ) : (
              <View style={styles.grow} />
            )}
            {editor && (
              <Button
                kind="surface"
                icon={PenLine}
                label="Draw"
                onPress={startDrawing}
                style={styles.draw}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
