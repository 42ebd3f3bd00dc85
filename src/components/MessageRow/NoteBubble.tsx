import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { messageStyles } from './MessageRow.styles';

interface Props {
  icon: LucideIcon;
  text: string;
  style: StyleProp<ViewStyle>;
}

/** Stands where a message or a file cannot be shown, and says why. */
export function NoteBubble({ icon: Icon, text, style }: Props) {
  const styles = useStyles(messageStyles);
  return (
    <View style={[styles.holder, styles.bubble, styles.note, style]}>
      <Icon size={16} color={usePalette().secondary} />
      <AppText color="secondary" style={styles.shrink}>
        {text}
      </AppText>
    </View>
  );
}
