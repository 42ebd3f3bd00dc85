import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PERIODS, type Period } from '../../../../core/analytics/model';
import { AppText } from '../../../components/AppText/AppText';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { Chips } from '../../../components/Chips/Chips';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { ListStatus } from '../../../components/ListStatus/ListStatus';
import { Loading } from '../../../components/Loading/Loading';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { useAnalytics } from '../../../hooks/analytics/useAnalytics';
import { useLoaded } from '../../../hooks/useLoaded';
import { styles } from './Analytics.styles';
import { Figures } from './components/Figures';

const loadChart = () => import('./components/DailyChart');

export function AnalyticsSection({ header }: { header: ReactElement }) {
  const [period, setPeriod] = useState<Period>(30);
  const { total, days, activeMembers, status } = useAnalytics(period);
  const chart = useLoaded(loadChart);
  const DailyChart = chart.value?.default;

  return (
    <ScrollPage header={header}>
      <Chips
        label="Period"
        choices={PERIODS.map(id => ({ id, label: `${id} days` }))}
        chosenId={period}
        onChoose={setPeriod}
      />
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
          <ErrorText message={chart.error} />
          {DailyChart ? (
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
          ) : (
            !chart.error && <Loading />
          )}
          <AppText variant="meta" color="secondary">
            Days follow this device’s time zone. An active member was in a call,
            used self-assistance or ticked a step.
          </AppText>
        </>
      )}
    </ScrollPage>
  );
}
