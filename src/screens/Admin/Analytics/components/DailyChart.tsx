import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import type { Counts } from '../../../../../core/analytics/model';
import type { Summary } from '../../../../../core/analytics/summary';
import { AppText } from '../../../../components/AppText/AppText';
import { Card } from '../../../../components/Card/Card';
import { useStyles } from '../../../../hooks/usePalette';
import { CHART_HEIGHT, chartTheme, styles } from '../Analytics.styles';

interface Props {
  name: string;
  days: Summary['days'];
  figureOf(day: Counts): number;
}

const wholeOnly = (value: number) =>
  Number.isInteger(value) ? value.toLocaleString() : '';

export default function DailyChart({ name, days, figureOf }: Props) {
  const theme = useStyles(chartTheme);
  const [width, setWidth] = useState(0);
  const data = days.map(day => ({
    day: dayjs(day.start).format('D MMM'),
    value: figureOf(day),
  }));
  const busiest = data.reduce((most, day) =>
    day.value > most.value ? day : most,
  );

  return (
    <Card style={styles.chartCard}>
      <AppText role="heading" variant="section">
        {name} by day
      </AppText>
      <View
        testID="plot"
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            // Another period drops the chosen bar.
            key={days.length}
            data={data}
            xKey="day"
            series={[{ yKey: 'value', label: name }]}
            width={width}
            height={CHART_HEIGHT}
            theme={theme}
            barRadius={3}
            formatYLabel={wholeOnly}
            interaction="tap"
            tooltip
            accessibilityLabel={`${name} by day. The most was ${busiest.value}, on ${busiest.day}.`}
          />
        )}
      </View>
    </Card>
  );
}
