import { create } from 'zustand';
import type { Question } from '../content';

type Overlays = {
  rangeSheetOpen: boolean;
  /** Tells one opening of the sheet from the next. It stays while the sheet slides away, and is null after that. */
  rangeSheetKey: number | null;
  pending: { question: Question; answer(accepted: boolean): void } | null;
};

/** What lies over the screens. It is drawn at the root, so it covers the tab bar and outlives a closing screen. */
export const useOverlayStore = create<Overlays>(() => ({ rangeSheetOpen: false, rangeSheetKey: null, pending: null }));

export function setRangeSheetOpen(rangeSheetOpen: boolean): void {
  useOverlayStore.setState(({ rangeSheetKey: key }) => ({
    rangeSheetOpen,
    rangeSheetKey: rangeSheetOpen ? (key ?? 0) + 1 : key,
  }));
}

export function removeRangeSheet(): void {
  useOverlayStore.setState({ rangeSheetKey: null });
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
