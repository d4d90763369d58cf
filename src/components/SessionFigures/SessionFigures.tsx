import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  CUT_OFFS,
  formatClock,
  formatPercent,
  formatRange,
  formatSeconds,
  formatSemitones,
  formatSpan,
  HINTS,
  LEGEND,
  RESULT,
} from '../../content';
import { noteName } from '../../pitch';
import { SIZE } from '../../theme';
import { type GuideTopic, isShortReading, rangeOf, type Session } from '../../types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Finding } from '../Finding';
import { GuideLink } from '../GuideLink';
import { Icon } from '../Icon';
import { Legend } from '../Legend';
import { PitchNumber } from '../PitchNumber';
import { Remark } from '../Remark';
import { SpanPicture } from '../SpanPicture';
import { useStyles } from './SessionFigures.styles';

function Detail({ name, value, topic }: { name: string; value: string; topic: GuideTopic }): ReactElement {
  return (
    <GuideLink topic={topic} label={`${name}, ${value}`}>
      <AppText variant="note" color="inkSoft">
        {name}
      </AppText>
      <AppText variant="figureSmall" color="inkSoft">
        {value}
      </AppText>
    </GuideLink>
  );
}

type SessionFiguresProps = {
  session: Session;
  /** What only an unsaved result has. It follows the findings. */
  children?: ReactNode;
};

/** A result or a saved session, in order of importance. Each figure leads to its section of the Guide. */
export function SessionFigures({ session, children }: SessionFiguresProps): ReactElement {
  const styles = useStyles();
  const { medianHz, endedBy } = session;
  const range = rangeOf(session);

  return (
    <>
      {endedBy && <Remark boxed text={CUT_OFFS[endedBy]} />}
      <GuideLink topic="median" label={RESULT.describeMedian(medianHz, noteName(medianHz))}>
        <View style={styles.medianName}>
          <AppText variant="eyebrow" color="inkSoft">
            {RESULT.median}
          </AppText>
          <Icon name="info" color="inkSoft" size={SIZE.iconSmall} />
        </View>
        <PitchNumber hz={medianHz} />
      </GuideLink>
      <Card style={styles.picture}>
        <SpanPicture span={session} range={range} />
        <Legend names={{ median: LEGEND.median, flatSpan: LEGEND.span, range: LEGEND.range }} />
      </Card>
      <View style={styles.findings}>
        <Finding name={RESULT.span} value={formatSpan(session)} gloss={RESULT.spanGloss} topic="percentiles" />
        <Finding
          name={RESULT.spread}
          value={formatSemitones(session.spreadSemitones)}
          gloss={RESULT.spreadGloss}
          topic="spread"
        />
        <Finding
          name={RESULT.inRange}
          value={formatPercent(session.inRangePct)}
          gloss={RESULT.inRangeGloss(range)}
          topic="timeInRange"
        />
      </View>
      {children}
      <View style={styles.details}>
        <Detail name={RESULT.voiced} value={formatSeconds(session.voicedSec)} topic="voiced" />
        <Detail name={RESULT.duration} value={formatClock(session.durationSec)} topic="voiced" />
        <Detail name={RESULT.range} value={formatRange(range)} topic="timeInRange" />
      </View>
      {isShortReading(session) && <Remark text={HINTS.shortReading} />}
    </>
  );
}
