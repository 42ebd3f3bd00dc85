import type { LucideIcon } from 'lucide-react-native';
import { TARGET } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { Tappable, type TappableProps } from '../Tappable/Tappable';
import { buttonColors, styles, type ButtonKind } from './Button.styles';

interface Props extends Omit<TappableProps, 'children' | 'onPress'> {
  label: string;
  icon: LucideIcon;
  kind?: ButtonKind;
  size?: number;
  onPress(): void;
}

export function IconButton({
  label,
  icon: Icon,
  kind = 'surface',
  size = TARGET,
  onPress,
  style,
  ...rest
}: Props) {
  const { fill, ink } = buttonColors(usePalette())[kind];
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.round,
        { width: size, height: size, backgroundColor: fill },
        style,
      ]}
      {...rest}
    >
      <Icon size={Math.round(size * 0.45)} color={ink} />
    </Tappable>
  );
}
