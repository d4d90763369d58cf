import { useScrollToTop } from '@react-navigation/native';
import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, type Text, View } from 'react-native';
import { GUIDE, GUIDE_PARTS } from '../../content';
import { moveFocusTo, SCREEN_CHANGE_MS } from '../../device';
import type { GuideTopic } from '../../types';
import { AppText } from '../AppText';
import { GuideContents } from '../GuideContents';
import { GuideEntry } from '../GuideEntry';
import { GuideOpening } from '../GuideOpening';
import { ScopeLine } from '../ScopeLine';
import { ScreenFrame } from '../ScreenFrame';
import { ABOVE_HEADING, useStyles } from './GuidePage.styles';

/** The whole Guide. With `openAt` it stands over another screen, scrolled to that topic. */
export function GuidePage({ openAt }: { openAt?: GuideTopic }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const headings = useRef<Partial<Record<GuideTopic, Text | null>>>({});
  const opened = useRef(false);
  useScrollToTop(scroller);

  function goTo(topic: GuideTopic, focusAfterMs = 0): void {
    const heading = headings.current[topic];
    if (!heading || !page.current) return;
    heading.measureLayout(page.current, (_x, y) => {
      scroller.current?.scrollTo({ y: y - ABOVE_HEADING, animated: false });
      setTimeout(() => page.current && moveFocusTo(heading), focusAfterMs);
    });
  }

  function openOnce(): void {
    if (openAt && !opened.current) goTo(openAt, SCREEN_CHANGE_MS);
    opened.current = true;
  }

  const goToScope = (): void => goTo('scope');

  return (
    <ScreenFrame
      title={GUIDE.title}
      pushed={openAt !== undefined}
      ownFocus={openAt !== undefined}
      onScopePress={goToScope}
    >
      <ScrollView ref={scroller} tabIndex={0} onContentSizeChange={openOnce}>
        <View ref={page} collapsable={false} style={styles.page}>
          <ScopeLine place="body" onPress={goToScope} />
          <AppText variant="lead">{GUIDE.intro}</AppText>
          <GuideOpening />
          <GuideContents onChoose={goTo} />
          {GUIDE_PARTS.map(({ heading, topics }) => (
            <Fragment key={heading}>
              <AppText variant="eyebrow" color="accent" heading={2} style={styles.part}>
                {heading}
              </AppText>
              {topics.map((topic) => (
                <GuideEntry key={topic} topic={topic} headingRef={(text) => void (headings.current[topic] = text)} />
              ))}
            </Fragment>
          ))}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
