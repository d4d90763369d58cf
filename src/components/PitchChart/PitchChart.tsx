import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { gridPitches, keepApart, logScale } from '../../charts';
import { GAP, useTheme } from '../../theme';
import type { PitchRange } from '../../types';
import { ChartLabel, useLabelMetrics } from '../ChartLabel';
import { Figure, type FigureSize } from '../Figure';
import { across, type Plot, PLOT_BLEED, PlotLayer } from '../PlotLayer';

const MAX_GRID_STEPS = 7;

type PitchChartProps = {
  axis: PitchRange;
  /** Drawn as the green band, with both edges labelled. */
  range?: PitchRange;
  /** The labelled gridlines. Round pitches when left out. */
  gridHz?: readonly number[];
  /** Room for labels to the right of the plot, in characters. */
  asideChars?: number;
  description: string;
  style: StyleProp<ViewStyle>;
  children: (plot: Plot) => ReactNode;
};

/** A log Hz axis with gridlines and the range's band. The marks get the same scale, so they cannot disagree. */
export function PitchChart({
  axis,
  range,
  gridHz,
  asideChars = 0,
  description,
  style,
  children,
}: PitchChartProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, digitWidth } = useLabelMetrics();

  function draw(size: FigureSize): ReactNode {
    const left = 3 * digitWidth + GAP.sm;
    const height = size.height - 2 * PLOT_BLEED;
    const plot: Plot = { width: size.width - left - asideChars * digitWidth, height, yOf: logScale(axis, height, 0) };
    const edges = range ? [range.highHz, range.lowHz] : [];
    const grid = gridHz ?? gridPitches(axis, plot.yOf, edges, Math.max(2 * lineHeight, height / MAX_GRID_STEPS));
    const rules = (pitches: readonly number[]): string => pitches.map((hz) => across(plot, hz)).join('');
    const [top, bottom] = edges.map(plot.yOf);
    const edgeLabelY = keepApart(top, bottom, lineHeight);

    return (
      <View testID="plot" style={{ position: 'absolute', left, top: PLOT_BLEED, width: plot.width, height }}>
        <PlotLayer plot={plot}>
          {range && <Rect testID="band" y={top} width={plot.width} height={bottom - top} fill={colors.band} />}
          <Path d={rules(grid)} stroke={colors.hairline} />
          {range && <Path d={rules(edges)} stroke={colors.bandEdge} />}
        </PlotLayer>
        {grid.map((hz) => (
          <ChartLabel key={hz} x={-GAP.sm} y={plot.yOf(hz)} anchor="end">
            {Math.round(hz)}
          </ChartLabel>
        ))}
        {edges.map((hz, index) => (
          <ChartLabel key={index} x={-GAP.sm} y={edgeLabelY[index]} anchor="end" color="bandInk">
            {hz}
          </ChartLabel>
        ))}
        {children(plot)}
      </View>
    );
  }

  return (
    <Figure description={description} style={style}>
      {draw}
    </Figure>
  );
}
