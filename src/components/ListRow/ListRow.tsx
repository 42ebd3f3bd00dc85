import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  bare,
  onPress,
}: Props) {
  const palette = usePalette();
  const styles = useStyles(listRowStyles);
  const style = [
    styles.row,
    !bare && styles.card,
    stripe && [styles.striped, { borderLeftColor: palette[stripe] }],
  ];
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="meta" color="secondary" numberOfLines={2}>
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
