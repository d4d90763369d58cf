import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { axisAround, gridPitches, keepApart, logScale } from '../../charts';
import { RESULT } from '../../content';
import { GAP, useTheme } from '../../theme';
import type { PitchRange, PitchSpan } from '../../types';
import { ChartLabel, useLabelMetrics } from '../ChartLabel';
import { Figure, type FigureSize } from '../Figure';

const PLOT_HEIGHT = 32;
const DOT_RADIUS = 8;

type SpanPictureProps = { span: PitchSpan; range: PitchRange };

/** The P10–P90 bar and the median dot, along a log scale, over the range's band. */
export function SpanPicture({ span, range }: SpanPictureProps): ReactElement {
  const { colors } = useTheme();
  const { lineHeight, digitWidth } = useLabelMetrics();
  const labelWidth = 3 * digitWidth;
  const top = lineHeight + GAP.xs;
  const middle = top + PLOT_HEIGHT / 2;
  const bottom = top + PLOT_HEIGHT;
  const axisLabelY = bottom + GAP.xs + lineHeight / 2;

  function draw({ width }: FigureSize): ReactNode {
    const axis = axisAround(range, [span]);
    const xOf = logScale(axis, labelWidth, width - labelWidth);
    const [low, high, p10, median, p90] = [range.lowHz, range.highHz, span.p10Hz, span.medianHz, span.p90Hz].map(xOf);
    const grid = gridPitches(axis, xOf, [range.lowHz, range.highHz], 2 * labelWidth);
    const ticks = grid.map((hz) => `M${xOf(hz)} ${bottom}v${-GAP.sm}`).join('');

    function labelEnds(ends: [number, number], y: number, color: 'ink' | 'bandInk'): ReactNode {
      const [from, to] = ends.map(xOf);
      const onePitch = Math.round(ends[0]) === Math.round(ends[1]);
      const places = onePitch ? [(from + to) / 2] : keepApart(from, to, labelWidth + GAP.sm);
      return places.map((x, index) => (
        <ChartLabel key={index} x={x} y={y} anchor="middle" color={color}>
          {Math.round(ends[index])}
        </ChartLabel>
      ));
    }

    return (
      <>
        <Svg width={width} height={bottom}>
          <Rect testID="band" x={low} y={top} width={high - low} height={PLOT_HEIGHT} fill={colors.band} />
          <Path d={`${ticks}M0 ${bottom - 0.5}H${width}`} stroke={colors.hairline} />
          <Path d={`M${low} ${top}V${bottom}M${high} ${top}V${bottom}`} stroke={colors.bandEdge} />
          <Path
            d={`M${p10} ${lineHeight}V${middle}M${p90} ${lineHeight}V${middle}`}
            stroke={colors.bar}
            strokeDasharray="2 3"
          />
          <Line x1={p10} x2={p90} y1={middle} y2={middle} stroke={colors.bar} strokeWidth={10} />
          <Circle cx={median} cy={middle} r={DOT_RADIUS} fill={colors.ink} stroke={colors.card} strokeWidth={2} />
        </Svg>
        {labelEnds([span.p10Hz, span.p90Hz], lineHeight / 2, 'ink')}
        {labelEnds([range.lowHz, range.highHz], axisLabelY, 'bandInk')}
        {grid.map((hz) => (
          <ChartLabel key={hz} x={xOf(hz)} y={axisLabelY} anchor="middle">
            {hz}
          </ChartLabel>
        ))}
      </>
    );
  }

  return (
    <Figure description={RESULT.describePicture(span, range)} style={{ height: axisLabelY + lineHeight / 2 }}>
      {draw}
    </Figure>
  );
}
