import ChartColumn from 'lucide-react-native/icons/chart-column';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PERIODS, type Period } from '../../../../core/analytics/model';
import { AppText } from '../../../components/AppText/AppText';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { Chip } from '../../../components/Chip/Chip';
import { ListStatus } from '../../../components/ListStatus/ListStatus';
import { Loading } from '../../../components/Loading/Loading';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { useAnalytics } from '../../../hooks/analytics/useAnalytics';
import { styles } from './Analytics.styles';
import { Figures } from './components/Figures';

const DailyChart = lazy(() => import('./components/DailyChart'));

export function AnalyticsSection({ header }: { header: ReactElement }) {
  const [period, setPeriod] = useState<Period>(30);
  const { total, days, activeMembers, status } = useAnalytics(period);

  return (
    <ScrollPage header={header}>
      <View role="radiogroup" aria-label="Period" style={styles.periods}>
        {PERIODS.map(length => (
          <Chip
            key={length}
            label={`${length} days`}
            selected={length === period}
            onPress={() => setPeriod(length)}
          />
        ))}
      </View>
      <ListStatus
        list={status}
        empty={{
          icon: ChartColumn,
          title: `Nothing in the last ${period} days`,
          line: 'A call is counted about a minute after it ends.',
        }}
      />
      {status.items.length > 0 && (
        <>
          <NoNetworkBanner consequence="These figures may be out of date." />
          <Figures total={total} activeMembers={activeMembers} />
          <Suspense fallback={<Loading />}>
            <View style={styles.grid}>
              <DailyChart
                name="Calls"
                days={days}
                figureOf={day => day.calls}
              />
              <DailyChart
                name="Minutes"
                days={days}
                figureOf={day => Math.round(day.callMs / 60_000)}
              />
            </View>
          </Suspense>
          <AppText variant="meta" color="secondary">
            Days follow this device’s time zone. An active member was in a call,
            used self-assistance or ticked a step.
          </AppText>
        </>
      )}
    </ScrollPage>
  );
}
