import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatHz, RANGE_SHEET } from '../../content';
import { announce, lightTap } from '../../device';
import { stepRange } from '../../pitch';
import type { PitchRange } from '../../types';
import { AppText } from '../AppText';
import { useStyles } from './EdgeStepper.styles';
import { StepButton } from './StepButton';

type EdgeStepperProps = { edge: keyof PitchRange; range: PitchRange; onChange: (range: PitchRange) => void };

export function EdgeStepper({ edge, range, onChange }: EdgeStepperProps): ReactElement {
  const styles = useStyles();
  const name = RANGE_SHEET.edges[edge];

  function stepButton(direction: 1 | -1): ReactElement {
    const stepped = stepRange(range, edge, direction);
    const stepTo = (next: PitchRange): void => {
      lightTap();
      announce(formatHz(next[edge]));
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
        <AppText testID={`range-${edge}`} variant="figureLarge" style={styles.value}>
          {formatHz(range[edge])}
        </AppText>
        {stepButton(1)}
      </View>
    </View>
  );
}
