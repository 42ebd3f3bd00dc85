import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import type { EnclosureProps } from '../MessageRow/MessageRow';
import { Attachment, SessionAttachment } from './Attachment';
import { CallInvitation } from './CallInvitation';
import { memberThreadStyles } from './MemberThread.styles';

/** What a message carries besides words. */
export function Enclosure({
  content: { call, file },
  mediaId,
  ground,
}: EnclosureProps) {
  const styles = useStyles(memberThreadStyles);
  if (file && mediaId) {
    const props = { mediaId, kind: file.kind, ground };
    return file.sessionId ? (
      <SessionAttachment {...props} sessionId={file.sessionId} />
    ) : (
      <Attachment {...props} />
    );
  }
  return (
    call && (
      <View style={[styles.card, ground]}>
        <CallInvitation room={call} />
      </View>
    )
  );
}
