import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatClock,
  formatDateTime,
  formatHz,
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
import { type GuideTopic, rangeOf, type Session } from '../../types';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { GuideLink } from '../GuideLink';
import { Icon } from '../Icon';
import { Legend } from '../Legend';
import { PitchNumber } from '../PitchNumber';
import { Remark } from '../Remark';
import { SpanPicture } from '../SpanPicture';
import { useStyles } from './SessionFigures.styles';

const STEADY_FROM_VOICED_SEC = 10;

function rowsOf(session: Session): { name: string; value: string; topic: GuideTopic }[] {
  return [
    { name: RESULT.span, value: formatSpan(session), topic: 'percentiles' },
    { name: RESULT.spread, value: formatSemitones(session.spreadSemitones), topic: 'spread' },
    { name: RESULT.inRange, value: formatPercent(session.inRangePct), topic: 'timeInRange' },
    { name: RESULT.range, value: formatRange(rangeOf(session)), topic: 'timeInRange' },
    { name: RESULT.voiced, value: formatSeconds(session.voicedSec), topic: 'voiced' },
    { name: RESULT.duration, value: formatClock(session.durationSec), topic: 'voiced' },
  ];
}

/** A reading's numbers, fresh or saved. Each one leads to its section of the Guide. */
export function SessionFigures({ session }: { session: Session }): ReactElement {
  const styles = useStyles();
  const { medianHz } = session;

  return (
    <>
      <GuideLink topic="median" label={`${RESULT.median}, ${formatHz(medianHz)}, ${noteName(medianHz)}`}>
        <View style={styles.medianName}>
          <AppText variant="eyebrow" color="inkSoft">
            {RESULT.median}
          </AppText>
          <Icon name="info" color="inkSoft" size={SIZE.iconSmall} />
        </View>
        <PitchNumber hz={medianHz} />
      </GuideLink>
      <Card>
        <SpanPicture span={session} range={rangeOf(session)} />
        <Legend names={{ ...LEGEND, range: RESULT.range }} />
      </Card>
      {session.voicedSec < STEADY_FROM_VOICED_SEC && <Remark text={HINTS.shortReading} />}
      <View>
        {rowsOf(session).map(({ name, value, topic }) => (
          <GuideLink key={name} topic={topic} label={`${name}, ${value}`} style={styles.row}>
            <View style={styles.nameAndValue}>
              <AppText color="inkSoft">{name}</AppText>
              <AppText variant="figure">{value}</AppText>
            </View>
            <Icon name="info" color="inkSoft" size={SIZE.iconSmall} />
          </GuideLink>
        ))}
      </View>
      <AppText variant="note" color="inkSoft" style={styles.date}>
        {formatDateTime(session.createdAt)}
      </AppText>
    </>
  );
}
