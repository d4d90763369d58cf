import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState, ScreenFrame, ScrollBody, SessionList, useLeftSaves, WaitingSave } from '../../components';
import { ACTIONS, PROGRESS } from '../../content';
import { loadHistory, useChangesStore, useHistoryStore } from '../../stores';
import { useTheme } from '../../theme';

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { status, sessions } = useHistoryStore();
  const lastSavedId = useChangesStore((state) => state.lastSavedId);
  const leftSaves = useLeftSaves();
  const openSession = useCallback((id: string) => navigation.navigate('Session', { id }), [navigation]);

  function body(): ReactElement {
    // After a save the list starts again at its top. It is out of sight just then, and cannot be scrolled.
    if (sessions.length > 0) return <SessionList key={lastSavedId} sessions={sessions} onOpen={openSession} />;
    if (status === 'unreadable')
      return <EmptyState icon="info" text={PROGRESS.unreadable} action={ACTIONS.retry} onAction={loadHistory} />;
    if (status === 'ready') {
      const goToRead = (): void => navigation.navigate('Tabs', { screen: 'Read' });
      return <EmptyState icon="bars" text={PROGRESS.empty} action={PROGRESS.goToRead} onAction={goToRead} />;
    }
    return (
      <ScrollBody>
        <ActivityIndicator color={colors.accent} aria-label={PROGRESS.loading} />
      </ScrollBody>
    );
  }

  const footer = leftSaves.length > 0 && <WaitingSave saves={leftSaves} />;

  return (
    <ScreenFrame title={PROGRESS.title} withRange footer={footer}>
      {body()}
    </ScreenFrame>
  );
}
