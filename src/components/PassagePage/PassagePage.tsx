import { type ReactElement, type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { PASSAGE, READ } from '../../content';
import { SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { type Pager, ScrollBody } from '../ScrollBody';
import { foldOf, type Page, pageAfter } from './pages';
import { useStyles } from './PassagePage.styles';
import { usePassageLines } from './usePassageLines';

const PARAGRAPHS = PASSAGE.text.split('\n\n');

export type PassageHandle = { rewind(): void };

type PassagePageProps = {
  ref: Ref<PassageHandle>;
  /** They stand above the passage. */
  children: ReactNode;
};

/** The passage. Its cue turns the page, and a bookmark then shows the line to go on with. */
export function PassagePage({ ref, children }: PassagePageProps): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const { lines, start, end, onPageLayout, onTextLayout, onParagraphLayout } = usePassageLines();
  const [page, setPage] = useState<Page | null>(null);

  // After the render, which makes room for the last page to stand like the others.
  useEffect(() => void (page && scroller.current?.scrollTo({ y: page.viewport.top })), [page]);
  useImperativeHandle(ref, () => ({
    rewind() {
      setPage(null);
      scroller.current?.scrollTo({ y: 0, animated: false });
    },
  }));

  const pager: Pager = {
    end,
    minHeight: page ? page.viewport.top + page.viewport.height : undefined,
    foldIn: (viewport) => foldOf(lines, viewport),
    turn: (viewport) => setPage(pageAfter(lines, pager.foldIn(viewport), viewport.height)),
  };
  const marked = page && lines[page.line];

  return (
    <ScrollBody ref={scroller} testID="passage" pager={pager}>
      <View style={styles.block} onLayout={onPageLayout}>
        {children}
        <AppText variant="instruction" color="inkSoft">
          {READ.instruction}
        </AppText>
        <View style={styles.block} onLayout={onTextLayout}>
          {marked && (
            <View
              testID="bookmark"
              style={[styles.bookmark, { top: marked.top - start, height: marked.bottom - marked.top }]}
            >
              <Icon name="right" color="accent" size={SIZE.iconSmall} />
            </View>
          )}
          {PARAGRAPHS.map((paragraph, index) => (
            <AppText key={paragraph} testID="paragraph" variant="passage" onLayout={onParagraphLayout(index)}>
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
  );
}
