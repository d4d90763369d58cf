import { useEffect, useRef, useState } from 'react';
import { NOTICES } from '../../content';
import { lightTap } from '../../device';
import { abandonRange, postNotice, saveRange, useFailureNotice } from '../../stores';
import type { PitchRange } from '../../types';

/** What Done does, for one opening of the sheet. Storage may answer after that opening is over. */
export function useDone(open: boolean, close: () => void): (range: PitchRange | null) => Promise<void> {
  const [failed, setFailed] = useState(false);
  useFailureNotice(NOTICES.rangeNotSaved, failed && open);

  const isOpen = useRef(open);
  useEffect(() => {
    if (!open) return;
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      abandonRange();
    };
  }, [open]);

  return async (range) => {
    setFailed(false);
    const saved = await saveRange(range);
    if (!isOpen.current) return saved ? undefined : postNotice(NOTICES.rangeUnchanged);
    if (!saved) return setFailed(true);
    lightTap();
    close();
  };
}
