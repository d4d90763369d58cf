import type { ReactElement } from 'react';
import { keepFiguresWhole, LEFT_OUT } from '../../content';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';
import { useStyles } from './LeftOutOffer.styles';

type LeftOutOfferProps = { seconds: number; counted: boolean; onPress: () => void };

/** No rule can always tell a user's second voice from someone else's, so the user has the last word. */
export function LeftOutOffer({ seconds, counted, onPress }: LeftOutOfferProps): ReactElement {
  const styles = useStyles();
  const { fact, action } = counted ? LEFT_OUT.counted : LEFT_OUT.notCounted;
  return (
    <Touchable label={`${fact(seconds)} ${action}`} onPress={onPress} style={styles.offer}>
      <AppText variant="note" style={styles.fact}>
        {keepFiguresWhole(fact(seconds))}
      </AppText>
      <Chip style={styles.action}>
        <AppText variant="tab" color="accent">
          {action}
        </AppText>
      </Chip>
    </Touchable>
  );
}
