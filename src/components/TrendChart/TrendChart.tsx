import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { edgeArrowPath, trendAxis } from '../../charts';
import { describeTrend, formatDate, LEGEND, PROGRESS, rangeName } from '../../content';
import { usePreferencesStore } from '../../stores';
import { useTheme } from '../../theme';
import { isPartialReading, type PitchRange, type Session } from '../../types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Legend } from '../Legend';
import { PitchChart } from '../PitchChart';
import { type Plot, PlotLayer } from '../PlotLayer';
import { RangeOffer } from '../RangeOffer';
import { useStyles } from './TrendChart.styles';

const MAX_BAR_WIDTH = 6;
const DOT_RADIUS = { min: 1.3, max: 5 };
/** Below this step the bars touch. They then become a wash, through which the band and the dots show. */
const CROWDED_STEP = 4;
const WASH = 0.3;

/** `sessions` is oldest first and not empty. x is their order, so two sessions minutes apart are two marks. */
export function TrendChart({ sessions, range }: { sessions: readonly Session[]; range: PitchRange }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const name = usePreferencesStore((state) => rangeName(state.rangeChosen));
  const dates = new Set([sessions[0], sessions[sessions.length - 1]].map(({ createdAt }) => formatDate(createdAt)));
  // A few words, or a ring, can lie far from the voice, and would flatten the trend.
  const whole = sessions.filter((session) => !isPartialReading(session));

  // One path for each kind of mark, since a thousand SVG nodes would be slow to mount.
  function drawMarks(plot: Plot): ReactNode {
    const step = (plot.width - 2 * DOT_RADIUS.min) / sessions.length;
    const crowded = step < CROWDED_STEP;
    const radius = Math.min(DOT_RADIUS.max, Math.max(DOT_RADIUS.min, step * 0.4));
    const ring = `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
    const yOnPlot = (hz: number): string => Math.min(plot.height, Math.max(0, plot.yOf(hz))).toFixed(2);

    function draw(faint: boolean): ReactNode {
      let bars = '';
      let dots = '';
      sessions.forEach((session, index) => {
        if (isPartialReading(session) !== faint) return;
        const x = Number((DOT_RADIUS.min + (index + 0.5) * step).toFixed(2));
        const arrow = edgeArrowPath(x, plot.yOf(session.medianHz), plot.height, radius);
        bars += `M${x} ${yOnPlot(session.p10Hz)}V${yOnPlot(session.p90Hz)}`;
        dots += arrow ?? `M${x} ${yOnPlot(session.medianHz)}${ring}`;
      });
      if (!dots) return null;
      return (
        <>
          <Path
            testID="trend-bars"
            d={bars}
            stroke={colors.bar}
            strokeWidth={crowded ? step : Math.min(MAX_BAR_WIDTH, step / 2)}
            strokeOpacity={(crowded ? WASH : 1) * (faint ? WASH : 1)}
          />
          <Path
            testID="trend-dots"
            d={dots}
            fill={faint ? colors.card : colors.ink}
            stroke={faint ? colors.outline : undefined}
          />
        </>
      );
    }

    return (
      <PlotLayer plot={plot}>
        {draw(true)}
        {draw(false)}
      </PlotLayer>
    );
  }

  return (
    <>
      <Card>
        <AppText variant="chartFigure" color="inkSoft" style={styles.unit} aria-hidden>
          {PROGRESS.unit}
        </AppText>
        <PitchChart
          axis={trendAxis(range, whole.length > 0 ? whole : sessions)}
          range={range}
          description={describeTrend(sessions, range, name)}
          style={styles.chart}
        >
          {drawMarks}
        </PitchChart>
        <View style={[styles.dates, dates.size === 1 && styles.oneDate]} aria-hidden>
          {[...dates].map((date) => (
            <AppText key={date} variant="chartWord" color="inkSoft">
              {date}
            </AppText>
          ))}
        </View>
        <Legend names={LEGEND} />
        {sessions.some(isPartialReading) && (
          <AppText variant="chartWord" color="inkSoft" centred aria-hidden>
            {PROGRESS.faintMarks}
          </AppText>
        )}
      </Card>
      <RangeOffer />
    </>
  );
}
