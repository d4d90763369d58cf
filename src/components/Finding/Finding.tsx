import type { ReactElement } from 'react';
import { View } from 'react-native';
import { keepFiguresWhole } from '../../content';
import { SIZE } from '../../theme';
import type { GuideTopic } from '../../types';
import { AppText } from '../AppText';
import { GuideLink } from '../GuideLink';
import { Icon } from '../Icon';
import { useStyles } from './Finding.styles';

type FindingProps = { name: string; value: string; gloss: string; topic: GuideTopic };

/** One of a result's main figures, with what it means in plain words. */
export function Finding({ name, value, gloss, topic }: FindingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.finding}>
      <GuideLink topic={topic} label={`${name}, ${value}`} style={styles.line}>
        <View style={styles.name}>
          <AppText style={styles.nameText}>{name}</AppText>
          <Icon name="info" color="inkSoft" size={SIZE.iconSmall} />
        </View>
        <AppText variant="finding">{value}</AppText>
      </GuideLink>
      <AppText variant="note" color="inkSoft">
        {keepFiguresWhole(gloss)}
      </AppText>
    </View>
  );
}
