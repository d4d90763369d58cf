import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { SIZE } from '../../theme';
import { type CueTouch, CueTarget, MoreBelowCue } from '../MoreBelowCue';
import { ScopeLine } from '../ScopeLine';
import { BODY_PADDING, useStyles } from './ScrollBody.styles';

/** What is in view, in points from the top of the content. */
export type Viewport = { top: number; height: number };

/** Says where the content is cut off, and what the cue under it does. */
export type Pager = {
  /** The cue shows until this place is in view. */
  end: number;
  /** Room that the content needs for the present page to stand at the top. */
  minHeight?: number;
  /** Where the cue's blank paper begins. */
  foldIn(viewport: Viewport): number;
  turn(viewport: Viewport): void;
};

export const cueTopIn = ({ top, height }: Viewport): number => top + height - SIZE.cue;

type ScrollBodyProps = { ref?: RefObject<ScrollView | null>; testID?: string; pager?: Pager; children: ReactNode };

/** A screen's body. It fills the screen, scrolls when it must, and shows a cue while more lies below. */
export function ScrollBody({ ref, testID = 'body', pager, children }: ScrollBodyProps): ReactElement {
  const styles = useStyles();
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
  const [top, setTop] = useState(0);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [touch, setTouch] = useState<CueTouch>(null);

  const viewport = { top, height };
  const bottom = top + height;
  const end = pager?.end ?? contentHeight - BODY_PADDING;
  const foldY = (pager?.foldIn ?? cueTopIn)(viewport);
  // Offsets come rounded, hence the one point.
  const moreBelow = height > 0 && bottom < end - 1;

  function moveOn(): void {
    if (pager) return pager.turn(viewport);
    // What the fold cut comes back whole.
    scroller.current?.scrollTo({ y: foldY - SIZE.touch });
  }

  return (
    <View style={styles.body}>
      <ScrollView
        ref={scroller}
        testID={testID}
        tabIndex={0}
        contentContainerStyle={[styles.content, { minHeight: pager?.minHeight }]}
        // A browser reports a hidden tab as empty.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
        onContentSizeChange={(_width, newHeight) => newHeight > 0 && setContentHeight(newHeight)}
        // On iOS, a pull past the top makes the offset negative.
        onScroll={({ nativeEvent }) => setTop(Math.max(0, nativeEvent.contentOffset.y))}
        scrollEventThrottle={16}
      >
        {children}
        <ScopeLine place="body" />
        {moreBelow && <CueTarget top={foldY} bottom={bottom} onTouch={setTouch} onPress={moveOn} />}
      </ScrollView>
      {moreBelow && <MoreBelowCue height={bottom - foldY} touch={touch} fading={!pager} />}
    </View>
  );
}
