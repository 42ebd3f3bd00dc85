import { View } from 'react-native';
import { sessionTitle } from '../../../../../core/calls/model';
import { AppText } from '../../../../components/AppText/AppText';
import { ControlButton } from '../../../../components/Button/ControlButton';
import { useSession } from '../../../../hooks/call/useCall';
import { useStyles } from '../../../../hooks/usePalette';
import type { Control } from '../../../../types/control';
import { peopleCount } from '../../../../utils/format';
import { callStyles } from '../Call.styles';
import { CallClock } from './CallClock';

/** A phone's header: the first control, the title, and the other controls. In landscape, a column. */
export function CallHeader({
  controls: [first, ...others],
  upright,
}: {
  controls: Control[];
  upright: boolean;
}) {
  const styles = useStyles(callStyles);
  const session = useSession();
  return (
    <View style={[styles.header, upright && styles.uprightHeader]}>
      <ControlButton control={first} />
      <View style={!upright && styles.words}>
        {!upright && (
          <AppText
            role="heading"
            variant="button"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {sessionTitle(session)}
          </AppText>
        )}
        <AppText
          variant="meta"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          <CallClock />
          {!upright &&
            session.kind === 'call' &&
            ` · ${peopleCount(session.presentIds.length)}`}
        </AppText>
      </View>
      {others.map(control => (
        <ControlButton key={control.id} control={control} />
      ))}
    </View>
  );
}
