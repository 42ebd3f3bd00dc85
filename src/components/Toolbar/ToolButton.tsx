import { memo } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette, useStyles } from '../../hooks/usePalette';
import type { Control } from '../../types/control';
import { AppText } from '../AppText/AppText';
import { CountBadge } from '../CountBadge/CountBadge';
import { Tappable } from '../Tappable/Tappable';
import { toolbarStyles } from './Toolbar.styles';

// A browser knows a pressed button, and a phone a selected one.
const CHOSEN = {
  [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: true,
};

interface Props {
  control: Control;
  inSheet?: boolean;
  style: StyleProp<ViewStyle>;
}

// Controls are made anew whenever any of them changes, and most still look the same.
const Face = memo(
  ({
    label,
    caption = label,
    icon: Icon,
    state,
    swatch,
    count,
    inSheet,
  }: Omit<Control, 'onPress'> & Pick<Props, 'inSheet'>) => {
    const palette = usePalette();
    const styles = useStyles(toolbarStyles);
    return (
      <>
        <View
          style={[
            styles.tile,
            inSheet && styles.tileInSheet,
            state && styles[state],
          ]}
        >
          <Icon size={22} color={state ? palette.onPrimary : palette.text} />
          {!!swatch && (
            <View style={[styles.swatch, { backgroundColor: swatch }]} />
          )}
          <CountBadge count={count} style={styles.count} />
        </View>
        <AppText
          variant="tag"
          centered
          numberOfLines={inSheet ? 2 : 1}
          maxFontSizeMultiplier={1.2}
          style={!inSheet && styles.caption}
        >
          {inSheet ? label : caption}
        </AppText>
      </>
    );
  },
);

export function ToolButton({
  control: { onPress, ...face },
  inSheet,
  style,
}: Props) {
  const styles = useStyles(toolbarStyles);
  const { label, count, state, disabled } = face;
  return (
    <Tappable
      aria-label={count ? `${label}, ${count} new` : label}
      {...(state === 'on' && CHOSEN)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Face {...face} inSheet={inSheet} />
    </Tappable>
  );
}
