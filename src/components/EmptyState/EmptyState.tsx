import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { IconTile } from '../IconTile/IconTile';
import { styles } from './EmptyState.styles';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  line?: string;
  action?: { label: string; onPress(): void };
  /** Without a card of its own, for a sheet or an empty pane. */
  bare?: boolean;
}

/** The props for something that failed and can be tried again. */
export const failure = (
  title: string,
  line: string,
  retry: () => void,
): EmptyStateProps => ({
  icon: CircleAlert,
  tone: 'red',
  title,
  line,
  action: { label: 'Try again', onPress: retry },
});

export function EmptyState({
  icon,
  tone,
  title,
  line,
  action,
  bare,
}: EmptyStateProps) {
  const Frame = bare ? View : Card;
  return (
    <Frame style={styles.card}>
      <IconTile icon={icon} tone={tone} size={52} />
      <AppText variant="button" centered>
        {title}
      </AppText>
      {!!line && (
        <AppText color="secondary" centered>
          {line}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Frame>
  );
}
