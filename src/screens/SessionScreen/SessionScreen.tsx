import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useState } from 'react';
import { Button, ScreenFrame, ScrollBody, SessionFigures } from '../../components';
import { ACTIONS, formatDateTime, RESULT } from '../../content';
import { reportSwap } from '../../device';
import { confirmAndDelete, useChangesStore, useHistoryStore } from '../../stores';
import type { RootStackParamList } from '../../types';

/** A saved session, read-only. It closes when the session is deleted, here or in another browser tab. */
export function SessionScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Session'>): ReactElement | null {
  const stored = useHistoryStore((state) => state.sessions.find(({ id }) => id === route.params.id));
  // A copy, so that the figures stay while the screen slides away.
  const [session] = useState(stored);
  const deleting = useChangesStore((state) => state.deletingIds.includes(route.params.id));
  const focused = useIsFocused();

  useEffect(() => {
    if (stored || !focused) return;
    reportSwap();
    navigation.popToTop();
  }, [stored, focused, navigation]);

  if (!session) return null;
  const button = (
    <Button
      label={ACTIONS.delete}
      icon="bin"
      look="outlined"
      busy={deleting}
      onPress={() => confirmAndDelete(session)}
    />
  );
  return (
    <ScreenFrame title={RESULT.savedTitle} pushed dateline={formatDateTime(session.createdAt)} footer={button}>
      <ScrollBody>
        <SessionFigures session={session} />
      </ScrollBody>
    </ScreenFrame>
  );
}
