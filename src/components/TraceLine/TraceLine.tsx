import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { strokePaths, type TraceScale } from '../../charts';
import { type TraceStroke } from '../../pitch';
import { ROUND_PEN, useTheme } from '../../theme';

type TraceLineProps = { stroke: TraceStroke; scale: TraceScale };

/** One stroke of a trace. Pitch beyond the axis is dotted along the edge, so it cannot pass for a value there. */
export const TraceLine = memo(function TraceLine({ stroke, scale }: TraceLineProps): ReactElement {
  const { colors } = useTheme();
  const { line, edge } = strokePaths(stroke, scale);
  return (
    <>
      {line !== '' && <Path testID="trace-line" d={line} stroke={colors.accent} strokeWidth={2.5} {...ROUND_PEN} />}
      {edge !== '' && (
        <Path
          testID="trace-edge"
          d={edge}
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray="0.1 6.5"
          {...ROUND_PEN}
        />
      )}
    </>
  );
});
