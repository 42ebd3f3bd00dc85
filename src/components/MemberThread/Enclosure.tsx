import { View } from 'react-native';
import type { EnclosureProps } from '../MessageRow/MessageRow';
import { CallInvitation } from './CallInvitation';
import { styles } from './MemberThread.styles';

/** What a message carries besides words. */
export function Enclosure({ content: { call }, ground }: EnclosureProps) {
  return (
    call && (
      <View style={[styles.card, ground]}>
        <CallInvitation room={call} />
      </View>
    )
  );
}
