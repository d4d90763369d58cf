import { create } from 'zustand';
import type { Question } from '../content';

type Overlays = {
  rangeSheetOpen: boolean;
  pending: { question: Question; answer(accepted: boolean): void } | null;
};

/** What lies over the screens. It is drawn at the root, so it covers the tab bar and outlives a closing screen. */
export const useOverlayStore = create<Overlays>(() => ({ rangeSheetOpen: false, pending: null }));

export function setRangeSheetOpen(rangeSheetOpen: boolean): void {
  useOverlayStore.setState({ rangeSheetOpen });
}

export function askToConfirm(question: Question): Promise<boolean> {
  useOverlayStore.getState().pending?.answer(false);
  return new Promise((resolve) => {
    const answer = (accepted: boolean): void => {
      useOverlayStore.setState({ pending: null });
      resolve(accepted);
    };
    useOverlayStore.setState({ pending: { question, answer } });
  });
}
