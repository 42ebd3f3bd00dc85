import { View } from 'react-native';
import { toView } from '../../../../../core/marks/space';
import { AppText } from '../../../../components/AppText/AppText';
import { personColor } from '../../../../components/Avatar/Avatar';
import { useCall } from '../../../../hooks/call/useCall';
import { useViewport } from '../../../../hooks/marks/useViewport';
import { useStyles } from '../../../../hooks/usePalette';
import { useSelect } from '../../../../hooks/useStore';
import { useWatched } from '../../../../hooks/useWatched';
import { stageStyles } from './Stage.styles';

export function NamedPointers() {
  const viewport = useViewport();
  const styles = useStyles(stageStyles);
  const positions = useWatched(useCall().pointers.positions);
  const participants = useSelect(state => state.call.participants);

  return Object.entries(positions).map(([uid, at]) => {
    const name = participants[uid]?.name;
    if (!at || !name) {
      return null;
    }
    const { x, y } = toView(at, viewport);
    const fill = { backgroundColor: personColor(name) };
    return (
      <View
        key={uid}
        testID="pointer"
        style={[styles.pointer, { left: x, top: y }]}
      >
        <View style={[styles.pointerDot, fill]} />
        <AppText
          variant="tag"
          color="onPrimary"
          numberOfLines={1}
          style={[styles.pointerName, fill]}
        >
          {name}
        </AppText>
      </View>
    );
  });
}
