import { createPersistentState } from '../../browser/storage';

/** While `damagedFileName` is set, opening that database file fails. Its content is untouched. */
export const databaseFault = createPersistentState<{
  openedFileName: string | null;
  damagedFileName: string | null;
}>('phone:databaseFault', { openedFileName: null, damagedFileName: null });

export function applyDatabaseFault(fileName: string): void {
  if (databaseFault.getState().damagedFileName === fileName) {
    throw new Error('database disk image is malformed');
  }
  databaseFault.setState({ openedFileName: fileName });
}
