import { View } from 'react-native';
import { MARK_COLORS, MARK_WIDTHS } from '../../../core/marks/model';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/usePalette';
import { useSelect, useSend } from '../../hooks/useStore';
import { colorPicked, widthPicked } from '../../redux/slices/pen';
import { Tappable } from '../Tappable/Tappable';
import { canvasStyles } from './MarkCanvas.styles';

const WIDTHS = Object.entries(MARK_WIDTHS);

/** The active tool's colours, and a button that steps through its widths. */
export function PenOptions() {
  const styles = useStyles(canvasStyles);
  const { wide } = useLayout();
  const send = useSend();
  const pen = useSelect(state => state.pen);
  const widthIndex = WIDTHS.findIndex(([, width]) => width === pen.width);
  if (!pen.optionsOpen) {
    return null;
  }
  return (
    <View style={[styles.options, wide ? styles.centred : styles.atLeft]}>
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {Object.entries(MARK_COLORS).map(([name, color]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === pen.color}
            onPress={() => send(colorPicked(color))}
            style={[styles.option, color === pen.color && styles.chosen]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Tappable>
        ))}
      </View>
      {pen.tool !== 'text' && (
        <Tappable
          aria-label={`Width: ${WIDTHS[widthIndex][0]}`}
          onPress={() =>
            send(widthPicked(WIDTHS[(widthIndex + 1) % WIDTHS.length][1]))
          }
          style={styles.option}
        >
          <View style={[styles.widthSample, { height: pen.width }]} />
        </Tappable>
      )}
    </View>
  );
}
