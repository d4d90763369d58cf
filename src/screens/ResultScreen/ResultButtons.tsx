import { StackActions, useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { SaveButtons } from '../../components';
import { NOTICES } from '../../content';
import { lightTap, reportSwap } from '../../device';
import { closeResult, confirmDiscard, useChangesStore, useFailureNotice, useOverlayStore } from '../../stores';
import type { Session, TabParamList } from '../../types';

/** Holds the screen open until the result is saved or discarded, or the user leaves a slow save to go on by itself. */
export function ResultButtons({ session }: { session: Session }): ReactElement {
  const navigation = useNavigation();
  const [nextTab, leaveFor] = useState<keyof TabParamList | null>(null);
  const save = useChangesStore((state) => state.saves.get(session.id));

  const focused = useIsFocused();
  const covered = useOverlayStore((state) => state.rangeSheetOpen || state.pending !== null);
  useFailureNotice(NOTICES.notSaved, save?.busy === false && focused && !covered);

  async function goBack(): Promise<void> {
    if (save?.busy || (await confirmDiscard(session))) leaveFor('Read');
  }

  function onSaved(): void {
    // By now the user may be in another reading, whose microphone would hear it.
    if (navigation.isFocused()) lightTap();
    leaveFor('Progress');
  }

  usePreventRemove(nextTab === null, goBack);
  // The screen may come or go unasked: a reading can end by itself, and a save can take its time.
  useEffect(reportSwap, [nextTab]);
  useEffect(() => {
    if (!nextTab || !focused) return;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: nextTab }));
    closeResult();
  }, [nextTab, focused, navigation]);

  return (
    <SaveButtons
      session={session}
      settled={nextTab !== null}
      onDiscard={goBack}
      onSaved={onSaved}
      onContinue={() => leaveFor('Progress')}
    />
  );
}
