import { useEffect, useRef, useState } from 'react';
import { NOTICES } from '../../content';
import { lightTap } from '../../device';
import { measureAgainst, postNotice, saveRange, useFailureNotice, usePreferencesStore } from '../../stores';
import type { PitchRange } from '../../types';

type Draft = { draft: PitchRange; saving: boolean; edit(range: PitchRange): void; done(): void };

/** The range being edited in one opening of the sheet. A slow Done goes on if the user closes it, or edits again. */
export function useDraft(open: boolean, close: () => void): Draft {
  // Until it is edited, the draft follows the stored range, which may be read late.
  const stored = usePreferencesStore((state) => state.range);
  const [edited, setEdited] = useState<PitchRange | null>(null);
  const [phase, setPhase] = useState<'editing' | 'saving' | 'failed'>('editing');
  useFailureNotice(NOTICES.rangeNotSaved, phase === 'failed' && open);

  const awaited = useRef<Promise<boolean> | null>(null);
  useEffect(() => () => void (awaited.current = null), [open]);

  function edit(range: PitchRange): void {
    awaited.current = null;
    if (phase === 'saving') setPhase('editing');
    setEdited(range);
  }

  async function done(): Promise<void> {
    setPhase('saving');
    const outcome = (awaited.current = saveRange(edited));
    const saved = await outcome;
    // A reading that has begun in the meantime was meant to have this range.
    if (saved) measureAgainst(usePreferencesStore.getState().range);
    if (awaited.current !== outcome) return saved ? undefined : postNotice(NOTICES.rangeUnchanged);
    if (!saved) return setPhase('failed');
    lightTap();
    close();
  }

  return { draft: edited ?? stored, saving: phase === 'saving', edit, done };
}
