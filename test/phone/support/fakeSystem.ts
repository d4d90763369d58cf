import { AppState, type AppStateStatus, Platform } from 'react-native';

/** Android alone lets the prompt be dismissed. Expo then reports a block, until the next request shows the prompt again. */
type Permission = 'askable' | 'granted' | 'blocked' | 'dismissed';

const listeners = new Set<(state: AppStateStatus) => void>();
const pause = (ms: number) => new Promise((done) => ms < Infinity && setTimeout(done, ms));
const report = () => ({
  granted: system.permission === 'granted',
  canAskAgain: ['askable', 'granted'].includes(system.permission),
});

/** The phone around the app: its permission, the app's state and the wake lock. */
export const system = {
  permission: 'granted' as Permission,
  /** What the user answers to the prompt. */
  answer: 'granted' as Permission,
  /** How long a check of the permission takes, and how long the prompt does. Infinity is a hang. */
  checkMs: 0,
  promptMs: 100,
  wakeLocks: new Set<string>(),

  moveTo(state: AppStateStatus) {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  },

  async getPermission() {
    if (system.checkMs > 0) await pause(system.checkMs);
    return report();
  },

  /** The answer arrives before the app is reported back in front. A real block is answered at once, with no prompt. */
  async requestPermission() {
    if (system.permission === 'blocked') return report();
    system.moveTo(Platform.OS === 'android' ? 'background' : 'inactive');
    await pause(system.promptMs);
    system.permission = system.answer;
    setTimeout(() => system.moveTo('active'), 50);
    return report();
  },

  reset() {
    Object.assign(system, { permission: 'granted', answer: 'granted', checkMs: 0, promptMs: 100 });
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
};
