import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import type { Control } from '../../types/control';
import { pickControls } from '../../utils/controls';
import { Sheet } from '../Sheet/Sheet';
import { toolbarStyles } from './Toolbar.styles';
import { ToolButton } from './ToolButton';

interface Props {
  controls: Control[];
  /** How many buttons there is room for. */
  slots: number;
  /** The ids that may be on the bar, most needed first. By default all, in their order. */
  priority?: string[];
  /** The order on the bar, in groups with space between them. It may name `more`. */
  groups?: string[][];
  /** Two columns at the side, for a phone in landscape. */
  upright?: boolean;
}

/** Shows the most needed controls, and the rest under More. */
export function Toolbar({
  controls,
  slots,
  priority = controls.map(({ id }) => id),
  groups,
  upright,
}: Props) {
  const styles = useStyles(toolbarStyles);
  const [moreOpen, setMoreOpen] = useState(false);
  const candidates = priority.filter(id =>
    controls.some(control => control.id === id),
  );
  const allFit =
    candidates.length === controls.length && controls.length <= slots;
  const onBar = allFit ? candidates : candidates.slice(0, slots - 1);
  const rest = controls.filter(({ id }) => !onBar.includes(id));
  const more: Control = {
    id: 'more',
    label: 'More',
    icon: Ellipsis,
    count: rest.reduce((sum, { count = 0 }) => sum + count, 0),
    onPress: () => setMoreOpen(true),
  };

  const shown = [
    ...controls.filter(({ id }) => onBar.includes(id)),
    ...(allFit ? [] : [more]),
  ];
  const runs = groups?.map(ids => pickControls(shown, ids)) ?? [shown];

  return (
    <View role="toolbar" style={[styles.bar, upright && styles.upright]}>
      {runs.flatMap((run, runIndex) =>
        run.map((control, index) => (
          <ToolButton
            key={control.id}
            control={control}
            style={[
              upright ? styles.inColumn : styles.inRow,
              runIndex > 0 && index === 0 && styles.apart,
            ]}
          />
        )),
      )}
      {moreOpen && (
        <Sheet title="More" onClose={() => setMoreOpen(false)}>
          <View style={styles.grid}>
            {rest.map(control => (
              <ToolButton
                key={control.id}
                inSheet
                style={styles.inGrid}
                control={{
                  ...control,
                  onPress() {
                    setMoreOpen(false);
                    control.onPress();
                  },
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
