import type { ReactElement, ReactNode, RefObject } from 'react';
import { type ScrollView, View } from 'react-native';
import { PASSAGE, READ } from '../../content';
import { SIZE, TEXT, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { MoreBelowCue } from '../MoreBelowCue';
import { ScrollBody } from '../ScrollBody';
import { useStyles } from './PassagePage.styles';
import { useFold } from './useFold';

const PARAGRAPHS = PASSAGE.text.split('\n\n');

type PassagePageProps = {
  ref: RefObject<ScrollView | null>;
  /** They stand above the passage. */
  children: ReactNode;
};

export function PassagePage({ ref, children }: PassagePageProps): ReactElement {
  const styles = useStyles();
  const fold = useFold(TEXT.passage.lineHeight * useTheme().scaleOf('passage'), SIZE.cue);

  return (
    <View style={styles.page}>
      <ScrollBody
        ref={ref}
        testID="passage"
        onLayout={({ nativeEvent }) => fold.note({ viewHeight: nativeEvent.layout.height })}
        onScroll={({ nativeEvent }) => fold.note({ top: nativeEvent.contentOffset.y })}
        scrollEventThrottle={16}
      >
        {/* A browser reports a change of size but not a move, so the text is placed from this block's end. */}
        <View
          style={styles.block}
          onLayout={({ nativeEvent: { layout } }) => fold.note({ end: layout.y + layout.height })}
        >
          {children}
          <AppText variant="pageMark" color="inkSoft" heading={2}>
            {READ.instruction}
          </AppText>
          <View
            style={styles.block}
            onLayout={({ nativeEvent }) => fold.note({ textHeight: nativeEvent.layout.height })}
          >
            {PARAGRAPHS.map((paragraph, index) => (
              <AppText
                key={paragraph}
                testID="paragraph"
                variant="passage"
                onLayout={({ nativeEvent }) => fold.noteParagraph(index, nativeEvent.layout)}
              >
                {paragraph}
              </AppText>
            ))}
            <View style={styles.end}>
              <View style={styles.rule} />
              <AppText variant="pageMark" color="inkSoft">
                {READ.end}
              </AppText>
              <View style={styles.rule} />
            </View>
          </View>
        </View>
      </ScrollBody>
      {fold.coverHeight !== null && (
        <MoreBelowCue height={fold.coverHeight} onPress={() => ref.current?.scrollTo({ y: fold.nextTop() })} />
      )}
    </View>
  );
}
