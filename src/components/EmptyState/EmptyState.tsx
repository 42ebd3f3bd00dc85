import type { LucideIcon } from 'lucide-react-native';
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
}

export function EmptyState({
  icon,
  tone,
  title,
  line,
  action,
}: EmptyStateProps) {
  return (
    <Card style={styles.card}>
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
    </Card>
  );
}
