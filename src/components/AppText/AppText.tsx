import { Text, type TextProps } from 'react-native';
import { TYPE, type ColorName } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  centered?: boolean;
}

const CENTERED = { textAlign: 'center' } as const;

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPE[variant],
        { color: palette[color] },
        centered && CENTERED,
        style,
      ]}
      {...rest}
    />
  );
}
