import dayjs from 'dayjs';
import { View } from 'react-native';
import type { Session } from '../../../../../core/calls/model';
import { AppText } from '../../../../components/AppText/AppText';
import { useStyles } from '../../../../hooks/usePalette';
import { clockTime, lengthOfTime } from '../../../../utils/format';
import { sessionStyles } from '../Session.styles';

export function SessionFacts({
  session: { startedAt, endedAt },
}: {
  session: Session;
}) {
  const styles = useStyles(sessionStyles);
  const facts = {
    Date: dayjs(startedAt).format('D MMM YYYY'),
    Time: clockTime(startedAt) + (endedAt ? `–${clockTime(endedAt)}` : ''),
    Duration: endedAt ? lengthOfTime(endedAt - startedAt) : 'Still on',
  };
  return (
    <View style={styles.facts}>
      {Object.entries(facts).map(([name, value], index) => (
        <View
          key={name}
          accessible
          style={[styles.fact, index > 0 && styles.divided]}
        >
          <AppText variant="meta" color="secondary" centered>
            {name}
          </AppText>
          <AppText variant="row" centered>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
