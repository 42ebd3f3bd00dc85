import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText/AppText';
import { IconButton } from '../../../components/Button/IconButton';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/usePalette';
import { panelStyles } from './CallPanel.styles';

interface Props {
  title: string;
  onClose(): void;
  /** It is open only for a while, so it gets most of the column and a close button. */
  visiting?: boolean;
  /** Left out while they load. */
  children?: ReactNode;
}

/** A panel for the side column of a wide window, where the picture stays in reach, or else a sheet. */
export function CallPanel({ title, onClose, visiting, children }: Props) {
  const styles = useStyles(panelStyles);
  if (!useLayout().wide) {
    return (
      <Sheet tall title={title} onClose={onClose}>
        {children}
      </Sheet>
    );
  }
  return (
    <View
      role="region"
      aria-label={title}
      aria-busy={!children}
      style={[styles.panel, visiting && styles.visiting]}
    >
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="section"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {visiting && <IconButton icon={X} label="Close" onPress={onClose} />}
      </View>
      {children}
    </View>
  );
}
