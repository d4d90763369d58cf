import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { PASSAGE, READ } from '../../content';
import { GAP, SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ScrollBody } from '../ScrollBody';
import { useStyles } from './PassagePage.styles';

const PARAGRAPHS = PASSAGE.text.split('\n\n');

/** `children` stand above the passage. */
export function PassagePage({ ref, children }: { ref: Ref<ScrollView>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrolled, setScrolled] = useState(false);
  // Where the fold falls between two paragraphs, the passage would seem to end there.
  const hidesText = !scrolled && contentHeight > viewHeight + GAP.lg;

  return (
    <View style={styles.page}>
      <ScrollBody
        ref={ref}
        onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        scrollEventThrottle={100}
      >
        {children}
        <AppText variant="eyebrow" color="inkSoft" heading={2}>
          {READ.instruction}
        </AppText>
        {PARAGRAPHS.map((paragraph) => (
          <AppText key={paragraph} variant="passage">
            {paragraph}
          </AppText>
        ))}
      </ScrollBody>
      {hidesText && (
        <View style={styles.cue} aria-hidden>
          <AppText variant="chartWord" color="inkSoft">
            {READ.moreBelow}
          </AppText>
          <Icon name="down" color="inkSoft" size={SIZE.iconSmall} />
        </View>
      )}
    </View>
  );
}
