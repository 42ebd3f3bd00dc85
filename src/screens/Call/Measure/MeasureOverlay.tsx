import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { View, type GestureResponderEvent } from 'react-native';
import { toPicture, viewPoint } from '../../../../core/marks/space';
import { formatLength, UNITS } from '../../../../core/measure/length';
import { AppText } from '../../../components/AppText/AppText';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Chips } from '../../../components/Chips/Chips';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { useCall } from '../../../hooks/call/useCall';
import { useViewport } from '../../../hooks/marks/useViewport';
import { useMeasurement } from '../../../hooks/measure/useMeasurement';
import type { Shutter } from '../../../hooks/media/useSnapshot';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/usePalette';
import type { Measurer } from '../../../services/measure/measurer';
import { measureStyles } from './Measure.styles';

interface Props {
  measurer: Measurer;
  shutter: Shutter;
  onClose(): void;
}

/** Lies on the large tile. It takes the two taps, and then leaves the picture to the drawing tools. */
export function MeasureOverlay({ measurer, shutter, onClose }: Props) {
  const styles = useStyles(measureStyles);
  const { short } = useLayout();
  const viewport = useViewport();
  const { report } = useCall();
  const { mm, guidance, picking, canRedo, unit, chooseUnit, saving } =
    useMeasurement(measurer, shutter);
  const row = [styles.row, short && styles.stretch];

  function pick({ nativeEvent }: GestureResponderEvent) {
    const at = viewPoint(nativeEvent.locationX, nativeEvent.locationY);
    measurer.pick(toPicture(at, viewport)).catch(report);
  }

  return (
    <>
      {picking && (
        <View
          testID="measure-taps"
          style={styles.taps}
          onStartShouldSetResponder={() => true}
          onResponderRelease={pick}
        />
      )}
      <View style={[styles.panel, short && styles.oneRow]}>
        {mm !== null && (
          <View style={row}>
            <AppText
              testID="measure-reading"
              variant="hero"
              maxFontSizeMultiplier={1.3}
              style={styles.length}
            >
              {formatLength(mm, unit)}
            </AppText>
            <Chips
              label="Unit"
              choices={UNITS.map(id => ({ id, label: id }))}
              chosenId={unit}
              onChoose={chooseUnit}
            />
          </View>
        )}
        <View style={row}>
          <IconButton icon={X} label="Stop measuring" onPress={onClose} />
          {mm === null ? (
            <AppText
              testID="measure-reading"
              aria-live="polite"
              variant="row"
              style={styles.stretch}
            >
              {guidance}
            </AppText>
          ) : (
            <Button
              label="Save"
              busy={saving.busy}
              onPress={() => saving.run(mm)}
              style={styles.stretch}
            />
          )}
          {canRedo && (
            <IconButton
              icon={RotateCcw}
              label="Redo"
              onPress={() => measurer.redo()}
            />
          )}
        </View>
        <ErrorText message={saving.error} />
      </View>
    </>
  );
}
