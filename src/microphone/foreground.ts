import { AppState } from 'react-native';

function onAppState(wanted: 'active' | 'background', listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === wanted && listener());
  return () => subscription.remove();
}

/** iOS's "inactive", as under Control Centre, does not count: the microphone keeps running there. */
export const onBackground = (listener: () => void): (() => void) => onAppState('background', listener);

export const onForeground = (listener: () => void): (() => void) => onAppState('active', listener);

/** Android reports "background" while its permission dialog is up, and may answer before it reports the return. */
export function untilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const unsubscribe = onForeground(() => {
      unsubscribe();
      resolve();
    });
  });
}
