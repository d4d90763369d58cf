import type { ReactElement } from 'react';
import { View } from 'react-native';
import { traceAxis } from '../../charts';
import { LIVE, rangeName } from '../../content';
import { usePreferencesStore } from '../../stores';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LastPhrase } from '../LastPhrase';
import { PitchChart } from '../PitchChart';
import { ScrollingTrace } from '../ScrollingTrace';
import { useStyles } from './LiveChart.styles';

export function LiveChart(): ReactElement {
  const styles = useStyles();
  const { largeText } = useTheme();
  const range = usePreferencesStore((state) => state.range);
  const name = usePreferencesStore((state) => rangeName(state.rangeChosen));
  return (
    <Card style={styles.card}>
      <View style={styles.caption}>
        {!largeText && (
          <AppText variant="chartWord" color="inkSoft" style={styles.span}>
            {LIVE.traceSpan}
          </AppText>
        )}
        <LastPhrase />
      </View>
      <PitchChart
        axis={traceAxis(range)}
        range={range}
        description={LIVE.describeTrace(range, name)}
        style={styles.chart}
      >
        {(plot) => <ScrollingTrace plot={plot} />}
      </PitchChart>
    </Card>
  );
}
