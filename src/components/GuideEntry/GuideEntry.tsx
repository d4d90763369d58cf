import type { ReactElement, Ref } from 'react';
import { type Text, View } from 'react-native';
import { GUIDE_SECTIONS, keepFiguresWhole } from '../../content';
import type { GuideTopic } from '../../types';
import { AppText } from '../AppText';
import { ExampleDrawing, hasDrawing } from '../ExampleDrawing';
import { useStyles } from './GuideEntry.styles';

const asProse = (paragraph: string): ReactElement => <AppText key={paragraph}>{keepFiguresWhole(paragraph)}</AppText>;

export function GuideEntry({ topic, headingRef }: { topic: GuideTopic; headingRef: Ref<Text> }): ReactElement {
  const styles = useStyles();
  const { title, paragraphs, points = [], closing = [] } = GUIDE_SECTIONS[topic];

  return (
    <View testID={`guide-${topic}`} style={styles.entry}>
      <AppText ref={headingRef} variant="heading" heading={3}>
        {title}
      </AppText>
      {paragraphs.map(asProse)}
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <AppText color="accent" aria-hidden>
            •
          </AppText>
          <AppText style={styles.pointText}>{keepFiguresWhole(point)}</AppText>
        </View>
      ))}
      {closing.map(asProse)}
      {hasDrawing(topic) && <ExampleDrawing topic={topic} />}
    </View>
  );
}
