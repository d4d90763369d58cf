import { AppState, type AppStateStatus, Platform } from 'react-native';

type Permission = 'askable' | 'granted' | 'blocked';

const listeners = new Set<(state: AppStateStatus) => void>();
const report = () => ({ granted: system.permission === 'granted', canAskAgain: system.permission !== 'blocked' });

/** The phone around the app: its permission, the app's state and the wake lock. */
export const system = {
  permission: 'granted' as Permission,
  /** What the user answers to the prompt. */
  answer: 'granted' as Permission,
  wakeLocks: new Set<string>(),

  moveTo(state: AppStateStatus) {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  },

  getPermission: async () => report(),

  /** The answer arrives before the app is reported back in front. */
  async requestPermission() {
    system.moveTo(Platform.OS === 'android' ? 'background' : 'inactive');
    await new Promise((answered) => setTimeout(answered, 100));
    system.permission = system.answer;
    setTimeout(() => system.moveTo('active'), 50);
    return report();
  },

  reset() {
    system.permission = system.answer = 'granted';
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  },
};
