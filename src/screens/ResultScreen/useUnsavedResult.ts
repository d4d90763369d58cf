import { StackActions, useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DISCARD_QUESTION, NOTICES } from '../../content';
import { confirmPageExit, lightTap, reportSwap } from '../../device';
import { abandonSave, askToConfirm, closeResult, saveResult, useFailureNotice, useOverlayStore } from '../../stores';

type Phase = 'unsaved' | 'saving' | 'saveFailed' | 'retrying' | 'saved' | 'discarded';

type UnsavedResult = { busy: boolean; saveFailed: boolean; save(): void; discard(): void };

/** Holds the screen open until the result is saved or discarded, and then leaves for Progress or Read. */
export function useUnsavedResult(): UnsavedResult {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<Phase>('unsaved');
  const settled = phase === 'saved' || phase === 'discarded';
  const busy = phase !== 'unsaved' && phase !== 'saveFailed';

  const focused = useIsFocused();
  const covered = useOverlayStore((state) => state.rangeSheetOpen || state.pending !== null);
  useFailureNotice(NOTICES.notSaved, phase === 'saveFailed' && focused && !covered);

  async function save(): Promise<void> {
    const isRetry = phase === 'saveFailed';
    setPhase(isRetry ? 'retrying' : 'saving');
    const saved = await saveResult({ isRetry });
    if (saved) lightTap();
    setPhase(saved ? 'saved' : 'saveFailed');
  }

  async function discard(): Promise<void> {
    if (busy || !(await askToConfirm(DISCARD_QUESTION))) return;
    abandonSave();
    setPhase('discarded');
  }

  usePreventRemove(!settled, discard);
  // The screen may come or go unasked: a reading can end by itself, and a save can take its time.
  useEffect(reportSwap, [settled]);
  useEffect(() => {
    if (!settled) return confirmPageExit();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: phase === 'saved' ? 'Progress' : 'Read' }));
    closeResult();
  }, [settled, phase, navigation]);

  return { busy, saveFailed: phase === 'saveFailed' || phase === 'retrying', save, discard };
}
