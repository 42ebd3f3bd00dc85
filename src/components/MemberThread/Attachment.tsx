import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Film from 'lucide-react-native/icons/film';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Play from 'lucide-react-native/icons/play';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import {
  FILE_GONE,
  type Item,
  type MediaKind,
} from '../../../core/media/model';
import { CallContext } from '../../hooks/call/useCall';
import { useLinkedSession } from '../../hooks/chat/useLinkedSession';
import { useItem } from '../../hooks/media/useItem';
import { useOpenItem } from '../../hooks/media/useOpenItem';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { useOnline } from '../../hooks/useStore';
import { stopwatch } from '../../utils/format';
import { fileSize, KIND_NAMES, kindName, pictureSize } from '../../utils/media';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { documentLook, Thumbnail } from '../MediaTile/Thumbnail';
import { MediaModal } from '../MediaViewer/MediaModal';
import type { EnclosureProps } from '../MessageRow/MessageRow';
import { NoteBubble } from '../MessageRow/NoteBubble';
import { Pill } from '../Pill/Pill';
import { Tappable } from '../Tappable/Tappable';
import { memberThreadStyles } from './MemberThread.styles';

/** A taller or wider picture is cropped in the thread. */
const SHAPES = { tallest: 3 / 4, widest: 2 };

interface Props extends Pick<EnclosureProps, 'ground'> {
  mediaId: string;
  kind: MediaKind;
}

function Awaited({
  kind,
  ground,
  icon = Paperclip,
  detail,
  onPress,
}: Props & { icon?: LucideIcon; detail?: string; onPress?(): void }) {
  const styles = useStyles(memberThreadStyles);
  const waiting = useOnline() ? 'Loading' : 'Opens when you are back online';
  return (
    <View style={[styles.card, ground]}>
      <ListRow
        bare
        leading={<IconTile icon={icon} tone={detail ? 'amber' : 'grey'} />}
        title={KIND_NAMES[kind]}
        detail={detail ?? waiting}
        onPress={onPress}
      />
    </View>
  );
}

function Picture({ item, onPress }: { item: Item; onPress(): void }) {
  const { onOverlay } = usePalette();
  const styles = useStyles(memberThreadStyles);
  const { width, height } = pictureSize(item);
  const aspectRatio = Math.min(
    SHAPES.widest,
    Math.max(SHAPES.tallest, width / height),
  );
  return (
    <Tappable
      aria-label={`${kindName(item)}: ${item.name}`}
      onPress={onPress}
      style={[styles.picture, { aspectRatio }]}
    >
      <Thumbnail item={item} style={styles.cover} />
      {item.durationMs !== null && (
        <View aria-hidden style={styles.cover}>
          <View style={styles.play}>
            <Play size={24} color={onOverlay} fill={onOverlay} />
          </View>
          <View style={styles.length}>
            <Pill tone="onPicture" label={stopwatch(item.durationMs)} />
          </View>
        </View>
      )}
    </Tappable>
  );
}

export function Attachment(props: Props) {
  const styles = useStyles(memberThreadStyles);
  const { item, error, reload } = useItem(props.mediaId);
  const [viewing, setViewing] = useState(false);
  const inCall = !!useContext(CallContext);
  const openScreen = useOpenItem(item ? [item] : []);

  if (item === null) {
    return <NoteBubble icon={FileX} text={FILE_GONE} style={props.ground} />;
  }
  if (!item) {
    return (
      <Awaited
        {...props}
        {...(!!error && { icon: CircleAlert, detail: error, onPress: reload })}
      />
    );
  }
  const open = () => (inCall ? setViewing(true) : openScreen(item));
  return (
    <>
      {item.kind === 'document' ? (
        <View style={[styles.card, props.ground]}>
          <ListRow
            bare
            leading={<IconTile {...documentLook(item)} />}
            title={item.name}
            detail={fileSize(item.sizeBytes)}
            trailing={null}
            onPress={open}
          />
        </View>
      ) : (
        <Picture item={item} onPress={open} />
      )}
      {viewing && <MediaModal item={item} onClose={() => setViewing(false)} />}
    </>
  );
}

/** A session's file. Its session lists a recording until the video exists. */
export function SessionAttachment({
  sessionId,
  ...props
}: Props & { sessionId: string }) {
  const session = useLinkedSession(sessionId);
  const recording = session?.recordings.find(({ id }) => id === props.mediaId);
  if (session === undefined) {
    return <Awaited {...props} />;
  }
  if (recording?.state === 'failed') {
    return (
      <NoteBubble
        icon={FileX}
        text="This recording failed."
        style={props.ground}
      />
    );
  }
  return recording ? (
    <Awaited {...props} icon={Film} detail="Processing" />
  ) : (
    <Attachment {...props} />
  );
}
