import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../../components/Pill/Pill';
import { useCall } from '../../../../hooks/call/useCall';
import { usePeople } from '../../../../hooks/call/usePeople';
import { useLayout } from '../../../../hooks/useLayout';
import { useStyles } from '../../../../hooks/usePalette';
import { useWatched } from '../../../../hooks/useWatched';
import { MarkedView } from './MarkedView';
import { PresenterPill } from './PresenterPill';
import { QualityPill } from './QualityPill';
import { Reconnecting } from './Reconnecting';
import { RecordingBadge } from './RecordingBadge';
import { SharpeningPill } from './SharpeningPill';
import { stageStyles } from './Stage.styles';

/** The large tile: its frame, its labels, and whatever floats on it. */
export function Stage({
  badges,
  children,
}: {
  badges: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles(stageStyles);
  const { wide, short } = useLayout();
  const presenter = usePeople().find(person => person.presenting);
  const frozen = !!useWatched(useCall().freezer.shown);

  return (
    <View testID="stage" style={[styles.stage, short && styles.inset]}>
      <MarkedView presenter={presenter}>
        {frozen && <View testID="frozen-border" style={styles.frozenBorder} />}
        <View aria-live="polite" style={styles.badges}>
          {frozen ? (
            <Pill tone="danger" icon={Snowflake} label="Frozen" />
          ) : (
            presenter && <PresenterPill presenter={presenter} />
          )}
          <SharpeningPill />
          <RecordingBadge />
          {badges}
          {!wide && <QualityPill />}
        </View>
        {children}
        <Reconnecting />
      </MarkedView>
    </View>
  );
}
