import { type ReactElement, useMemo } from 'react';
import { axisHolding } from '../../charts';
import { OVER_TIME } from '../../content';
import { extentOf, FRAMES_PER_SECOND, medianHzOf, mediansByThird, traceOf } from '../../pitch';
import type { HeardSound } from '../../stores';
import { SIZE } from '../../theme';
import type { PitchFrame, PitchRange } from '../../types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { GuideLink } from '../GuideLink';
import { Icon } from '../Icon';
import { Legend } from '../Legend';
import { PitchChart } from '../PitchChart';
import { useStyles } from './ReadingChart.styles';
import { ReadingMarks } from './ReadingMarks';

const NOTHING: readonly PitchFrame[] = [];

type ReadingChartProps = { sound: HeardSound; countsAll: boolean; range: PitchRange; durationSec: number };

function describeLeftOut(leftOut: readonly PitchFrame[]): string {
  const [fromSec, toSec] = [leftOut[0], leftOut[leftOut.length - 1]].map(({ tMs }) => tMs / 1000);
  return OVER_TIME.describeLeftOut(leftOut.length / FRAMES_PER_SECOND, medianHzOf(leftOut), fromSec, toSec);
}

/** A reading's pitch from Start to Stop. What its figures leave out is faint. */
export function ReadingChart({ sound, countsAll, range, durationSec }: ReadingChartProps): ReactElement {
  const styles = useStyles();
  // Of all the sound, so that the axis stands still when the rest is counted.
  const extent = useMemo(() => extentOf(sound.voiced), [sound]);
  const [counted, leftOut] = countsAll ? [sound.voiced, NOTHING] : [sound.kept, sound.leftOut];
  const { voice, faint, thirdsHz } = useMemo(
    () => ({ voice: traceOf(counted), faint: traceOf(leftOut).strokes, thirdsHz: mediansByThird(counted) }),
    [counted, leftOut],
  );
  const hasFaint = faint.length > 0;
  const description = OVER_TIME.describe(durationSec, thirdsHz, range);

  return (
    <Card style={styles.card}>
      <GuideLink topic="overTime" label={OVER_TIME.name} style={styles.name}>
        <AppText style={styles.nameText}>{OVER_TIME.name}</AppText>
        <Icon name="info" color="inkSoft" size={SIZE.iconSmall} />
      </GuideLink>
      <PitchChart
        axis={axisHolding([range, extent])}
        range={range}
        description={hasFaint ? `${description} ${describeLeftOut(leftOut)}` : description}
        style={styles.chart}
      >
        {(plot) => <ReadingMarks plot={plot} durationSec={durationSec} voice={voice} faint={faint} />}
      </PitchChart>
      <Legend
        names={{
          voice: OVER_TIME.voice,
          phrase: OVER_TIME.phrase,
          ...(hasFaint && { leftOut: OVER_TIME.leftOut(leftOut.length / FRAMES_PER_SECOND) }),
        }}
      />
    </Card>
  );
}
