import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { PROGRESS } from '../../content';
import { usePreferencesStore } from '../../stores';
import type { Session } from '../../types';
import { AppText } from '../AppText';
import { ScopeLine } from '../ScopeLine';
import { SessionRow } from '../SessionRow';
import { TrendChart } from '../TrendChart';
import { useStyles } from './SessionList.styles';

type SessionListProps = { sessions: readonly Session[]; onOpen: (id: string) => void };

/** The chart, then the sessions with the newest first. */
export function SessionList({ sessions, onOpen }: SessionListProps): ReactElement {
  const styles = useStyles();
  const range = usePreferencesStore((state) => state.range);
  const newestFirst = useMemo(() => [...sessions].reverse(), [sessions]);
  // The rows and their gesture handlers are slow to mount, so they follow the chart.
  const rows = useDeferredValue(newestFirst, []);
  const list = useRef<FlatList<Session>>(null);
  useScrollToTop(list);

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={({ item }) => <SessionRow session={item} onOpen={onOpen} />}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={
        <View style={styles.header}>
          <TrendChart sessions={sessions} range={range} />
          <ScopeLine place="body" />
          <AppText variant="eyebrow" color="inkSoft" heading={2}>
            {PROGRESS.count(sessions.length)}
          </AppText>
        </View>
      }
    />
  );
}
