import type { ReactElement } from 'react';
import { View } from 'react-native';
import { traceAxis } from '../../charts';
import { HINTS, LEGEND, LIVE } from '../../content';
import { useLiveStore, usePreferencesStore } from '../../stores';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Legend } from '../Legend';
import { PitchChart } from '../PitchChart';
import { Remark } from '../Remark';
import { ScrollingTrace } from '../ScrollingTrace';
import { useStyles } from './LiveChart.styles';

/** The hint takes the legend's place, so that its coming and going moves nothing. */
function Caption(): ReactElement {
  const styles = useStyles();
  const faint = useLiveStore((state) => state.faint);
  return (
    <View style={styles.caption}>
      {faint ? (
        <Remark text={HINTS.faintNow} />
      ) : (
        <View style={styles.key}>
          <AppText variant="chartWord" color="inkSoft">
            {LIVE.traceSpan}
          </AppText>
          <Legend names={{ range: LEGEND.range }} />
        </View>
      )}
    </View>
  );
}

export function LiveChart(): ReactElement {
  const styles = useStyles();
  const range = usePreferencesStore((state) => state.range);
  return (
    <Card style={styles.card}>
      <PitchChart axis={traceAxis(range)} range={range} description={LIVE.describeTrace(range)} style={styles.chart}>
        {(plot) => <ScrollingTrace plot={plot} />}
      </PitchChart>
      <Caption />
    </Card>
  );
}
