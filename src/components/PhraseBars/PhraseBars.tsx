import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { phrasePath, type TraceScale } from '../../charts';
import type { Phrase } from '../../pitch';
import { PHRASE_PEN, useTheme } from '../../theme';

type PhraseBarsProps = { phrases: readonly Phrase[]; scale: TraceScale };

/** A level bar at each phrase's median. The last is in ink, as its figure is. */
export const PhraseBars = memo(function PhraseBars({ phrases, scale }: PhraseBarsProps): ReactElement {
  const { colors } = useTheme();
  const [earlier, last] = [phrases.slice(0, -1), phrases.slice(-1)].map((some) => phrasePath(some, scale));
  return (
    <>
      {earlier !== '' && <Path testID="phrase-bars" d={earlier} stroke={colors.phrase} {...PHRASE_PEN} />}
      {last !== '' && <Path testID="phrase-bars" d={last} stroke={colors.ink} {...PHRASE_PEN} />}
    </>
  );
});
