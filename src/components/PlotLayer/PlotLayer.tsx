import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { FigureSize } from '../Figure';

/** Room above and below a plot, so that a mark on its edge is drawn whole. */
export const PLOT_BLEED = 8;

export type Plot = FigureSize & { yOf: (hz: number) => number };

/** The SVG path of a level line across the plot, at this pitch. */
export const across = (plot: Plot, hz: number): string => `M0 ${plot.yOf(hz)}H${plot.width}`;

/** An SVG canvas in the plot's coordinates. It clips at the plot's sides. */
export function PlotLayer({ plot, children }: { plot: FigureSize; children: ReactNode }): ReactElement {
  const height = plot.height + 2 * PLOT_BLEED;
  return (
    <Svg
      width={plot.width}
      height={height}
      viewBox={`0 ${-PLOT_BLEED} ${plot.width} ${height}`}
      style={{ position: 'absolute', top: -PLOT_BLEED }}
    >
      {children}
    </Svg>
  );
}
