import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { listRowStyles } from './ListRow.styles';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A row that can be pressed shows a chevron, unless this is given or null. */
  trailing?: ReactNode;
  stripe?: ColorName;
  /** It is the one that is open beside the list. */
  current?: boolean;
  /** Without a card of its own, for use inside a card or a sheet. */
  bare?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  stripe,
  current,
  bare,
  onPress,
}: Props) {
  const palette = usePalette();
  const styles = useStyles(listRowStyles);
  const style = [
    styles.row,
    bare ? onPress && styles.target : styles.card,
    current && styles.current,
    stripe && [styles.striped, { borderLeftColor: palette[stripe] }],
  ];
  // Only a row that opens to show the rest is cut short, and large text gets more lines.
  const lines = onPress && Math.ceil(2 * PixelRatio.getFontScale());
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <AppText variant="row" numberOfLines={lines}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="meta" color="secondary" numberOfLines={lines}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <ChevronRight size={20} color={palette.secondary} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}
