import { screen } from '@testing-library/react-native';
import { textOf, wait } from './app';

export async function toastsAfter(ms: number): Promise<string[]> {
  // In steps, since a toast appears a frame late and fades when its time is up.
  for (const step of [50, ms, 50, 300, 50]) await wait(step);
  const toasts = screen.queryAllByTestId(/-toast$/, { includeHiddenElements: true });
  return toasts.map(textOf);
}
