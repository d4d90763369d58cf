import * as stores from '../../../src/stores';
import { openRecords } from '../../../src/stores/storage/records';

/** What closing the app does to its memory. Storage stays. */
export function forgetState(): void {
  openRecords();
  for (const store of Object.values(stores)) {
    if ('getInitialState' in store) store.setState(store.getInitialState() as never, true);
  }
}
