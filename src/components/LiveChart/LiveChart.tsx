import type { ReactElement } from 'react';
import { View } from 'react-native';
import { traceAxis } from '../../charts';
import { LEGEND, LIVE } from '../../content';
import { usePreferencesStore } from '../../stores';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Legend } from '../Legend';
import { PitchChart } from '../PitchChart';
import { ScrollingTrace } from '../ScrollingTrace';
import { useStyles } from './LiveChart.styles';

export function LiveChart(): ReactElement {
  const styles = useStyles();
  const range = usePreferencesStore((state) => state.range);
  return (
    <Card style={styles.card}>
      <PitchChart axis={traceAxis(range)} range={range} description={LIVE.describeTrace(range)} style={styles.chart}>
        {(plot) => <ScrollingTrace plot={plot} />}
      </PitchChart>
      <View style={styles.key}>
        <AppText variant="chartWord" color="inkSoft">
          {LIVE.traceSpan}
        </AppText>
        <Legend names={{ range: LEGEND.range }} />
      </View>
    </Card>
  );
}
