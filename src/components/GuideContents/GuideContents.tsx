import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GUIDE, GUIDE_PARTS, GUIDE_SECTIONS } from '../../content';
import type { GuideTopic } from '../../types';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';
import { useStyles } from './GuideContents.styles';

const TOPICS = GUIDE_PARTS.flatMap(({ topics }) => topics);

export function GuideContents({ onChoose }: { onChoose: (topic: GuideTopic) => void }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="guide-contents" style={styles.contents}>
      <AppText variant="eyebrow" color="accent" heading={2}>
        {GUIDE.contents}
      </AppText>
      <View style={styles.topics}>
        {TOPICS.map((topic) => (
          <Touchable
            key={topic}
            role="link"
            label={GUIDE_SECTIONS[topic].short}
            onPress={() => onChoose(topic)}
            style={styles.target}
          >
            <Chip>
              <AppText variant="note" style={styles.name}>
                {GUIDE_SECTIONS[topic].short}
              </AppText>
            </Chip>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
