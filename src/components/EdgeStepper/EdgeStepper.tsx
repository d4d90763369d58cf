import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { formatHz, forSpeech, RANGE_SHEET } from '../../content';
import { announce, lightTap } from '../../device';
import { noteName, stepRange } from '../../pitch';
import type { PitchRange } from '../../types';
import { AppText } from '../AppText';
import { useStyles } from './EdgeStepper.styles';
import { StepButton } from './StepButton';

/** TalkBack queues all that it is told, so only a step that no other follows within this time is said. */
const SETTLED_MS = 300;

const inWords = (hz: number): string => forSpeech(`${formatHz(hz)}, ${noteName(hz)}`);

type EdgeStepperProps = { edge: keyof PitchRange; range: PitchRange; onChange: (range: PitchRange) => void };

export function EdgeStepper({ edge, range, onChange }: EdgeStepperProps): ReactElement {
  const styles = useStyles();
  const name = RANGE_SHEET.edges[edge];
  const unsaid = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(unsaid.current), []);

  function stepButton(direction: 1 | -1): ReactElement {
    const stepped = stepRange(range, edge, direction);
    const stepTo = (next: PitchRange): void => {
      lightTap();
      clearTimeout(unsaid.current);
      unsaid.current = setTimeout(() => announce(inWords(next[edge])), SETTLED_MS);
      onChange(next);
    };
    return (
      <StepButton
        label={direction > 0 ? RANGE_SHEET.raise(name) : RANGE_SHEET.lower(name)}
        icon={direction > 0 ? 'plus' : 'minus'}
        onStep={stepped && (() => stepTo(stepped))}
      />
    );
  }

  return (
    <View style={styles.row}>
      <AppText variant="control">{name}</AppText>
      <View style={styles.stepper}>
        {stepButton(-1)}
        <View accessible role="group" aria-label={inWords(range[edge])} style={styles.value}>
          <AppText testID={`range-${edge}`} variant="figureLarge">
            {formatHz(range[edge])}
          </AppText>
          <AppText variant="chip" color="inkSoft">
            {noteName(range[edge])}
          </AppText>
        </View>
        {stepButton(1)}
      </View>
    </View>
  );
}
