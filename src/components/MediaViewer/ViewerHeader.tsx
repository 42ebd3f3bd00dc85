import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { viewerStyles } from './MediaViewer.styles';

interface Props {
  title: string;
  detail?: string;
  onBack(): void;
  /** Buttons. */
  children?: ReactNode;
}

export function ViewerHeader({ title, detail, onBack, children }: Props) {
  const styles = useStyles(viewerStyles);
  return (
    <View style={styles.header}>
      <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />
      <View style={styles.words}>
        <AppText role="heading" variant="button" numberOfLines={1}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="meta" color="secondary" numberOfLines={1}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
