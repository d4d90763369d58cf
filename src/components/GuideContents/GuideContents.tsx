import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GUIDE, GUIDE_PARTS, GUIDE_SECTIONS } from '../../content';
import { SIZE } from '../../theme';
import type { GuideTopic } from '../../types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './GuideContents.styles';

export function GuideContents({ onChoose }: { onChoose: (topic: GuideTopic) => void }): ReactElement {
  const styles = useStyles();

  function row(topic: GuideTopic): ReactElement {
    const { short } = GUIDE_SECTIONS[topic];
    return (
      <Touchable key={topic} role="link" label={short} onPress={() => onChoose(topic)} style={styles.topic}>
        <AppText style={styles.name}>{short}</AppText>
        <Icon name="right" color="inkSoft" size={SIZE.iconSmall} />
      </Touchable>
    );
  }

  return (
    <View testID="guide-contents" style={styles.contents}>
      <AppText variant="heading" heading={2}>
        {GUIDE.contents}
      </AppText>
      {GUIDE_PARTS.map(({ heading, topics }) => (
        <View key={heading}>
          <AppText variant="eyebrow" color="inkSoft" heading={3} style={styles.part}>
            {heading}
          </AppText>
          {topics.map(row)}
        </View>
      ))}
    </View>
  );
}
