import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DISCARD_QUESTION } from '../../content';
import { confirmPageExit, lightTap, reportSwap } from '../../device';
import { askToConfirm, closeResult, saveResult, withdrawFailure } from '../../stores';

type Phase = 'unsaved' | 'saving' | 'saveFailed' | 'saved' | 'discarded';

type UnsavedResult = { busy: boolean; saveFailed: boolean; save(): void; discard(): void };

/** Holds the screen open until the result is saved or discarded, and then leaves for Progress or Read. */
export function useUnsavedResult(): UnsavedResult {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<Phase>('unsaved');
  const settled = phase === 'saved' || phase === 'discarded';
  const busy = settled || phase === 'saving';

  async function save(): Promise<void> {
    setPhase('saving');
    const saved = await saveResult();
    if (saved) lightTap();
    setPhase(saved ? 'saved' : 'saveFailed');
  }

  async function discard(): Promise<void> {
    if (!busy && (await askToConfirm(DISCARD_QUESTION))) setPhase('discarded');
  }

  usePreventRemove(!settled, discard);
  // The screen may come or go unasked: a reading can end by itself, and a save can take its time.
  useEffect(reportSwap, [settled]);
  useEffect(() => {
    if (!settled) return confirmPageExit();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: phase === 'saved' ? 'Progress' : 'Read' }));
    withdrawFailure('save');
    closeResult();
  }, [settled, phase, navigation]);

  return { busy, saveFailed: phase === 'saveFailed', save, discard };
}
