import * as stores from '../../../src/stores';

/** What closing the app does to its memory. Storage stays. */
export function forgetState(): void {
  for (const store of Object.values(stores)) {
    if ('getInitialState' in store) store.setState(store.getInitialState() as never, true);
  }
}
