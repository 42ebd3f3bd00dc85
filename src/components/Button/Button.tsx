import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable, type TappableProps } from '../Tappable/Tappable';
import { buttonColors, styles, type ButtonKind } from './Button.styles';

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  kind?: ButtonKind;
  icon?: LucideIcon;
  busy?: boolean;
  onPress(): void;
}

export function Button({
  label,
  kind = 'primary',
  icon: Icon,
  busy,
  onPress,
  style,
  ...rest
}: Props) {
  const { fill, ink } = buttonColors(usePalette())[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={20} color={ink} />
      )}
      <AppText variant="button" centered style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Tappable>
  );
}
