import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A refusal, as in battery saving, stops nothing. */
export function holdScreenAwake(): () => void {
  // A tag of its own, so that a late release cannot undo the next hold.
  const tag = `microphone-${holds++}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
