import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useAttaching } from '../../hooks/chat/useAttaching';
import { useStyles } from '../../hooks/usePalette';
import { useOnline } from '../../hooks/useStore';
import type { Control } from '../../types/control';
import { Banner } from '../Banner/Banner';
import { IconButton } from '../Button/IconButton';
import { GalleryPicker } from '../GalleryPicker/GalleryPicker';
import { Thread, type ThreadProps } from '../Thread/Thread';
import { ToolButton } from '../Toolbar/ToolButton';
import { UploadList } from '../UploadList/UploadList';
import { Enclosure } from './Enclosure';
import { memberThreadStyles } from './MemberThread.styles';

/** A thread with what only members have: files, and invitations to calls. */
export function MemberThread(props: ThreadProps) {
  const styles = useStyles(memberThreadStyles);
  const canSend = useOnline() && !props.closedBecause;
  const { uploads, hovering, pick, attach } = useAttaching(
    props.thread,
    canSend,
  );
  const [choosing, setChoosing] = useState<'source' | 'item'>();
  const showsSources = canSend && choosing === 'source';

  const fromDevice = (source: Parameters<typeof pick>[0]) => () => {
    setChoosing(undefined);
    void pick(source);
  };
  const sources: Control[] = [
    {
      id: 'library',
      label: 'Photo or video',
      icon: Image,
      onPress: fromDevice('library'),
    },
    {
      id: 'documents',
      label: 'Document',
      icon: FileText,
      onPress: fromDevice('documents'),
    },
    {
      id: 'gallery',
      label: 'Gallery',
      icon: Images,
      onPress: () => setChoosing('item'),
    },
  ];

  const attachButton = useMemo(
    () => (
      <IconButton
        kind="link"
        icon={showsSources ? X : Paperclip}
        label="Attach"
        aria-expanded={showsSources}
        disabled={!canSend}
        onPress={() => setChoosing(showsSources ? undefined : 'source')}
      />
    ),
    [showsSources, canSend],
  );

  return (
    <Thread {...props} Enclosure={Enclosure} attachButton={attachButton}>
      {hovering && (
        <Banner icon={Paperclip} tone="blue" text="Drop to send to this chat" />
      )}
      {uploads.length > 0 && (
        <ScrollView style={styles.uploads}>
          <UploadList uploads={uploads} />
        </ScrollView>
      )}
      {showsSources && (
        <View style={styles.sources}>
          {sources.map(source => (
            <ToolButton
              key={source.id}
              inSheet
              control={source}
              style={styles.source}
            />
          ))}
        </View>
      )}
      {choosing === 'item' && (
        <GalleryPicker onPick={attach} onClose={() => setChoosing(undefined)} />
      )}
    </Thread>
  );
}
