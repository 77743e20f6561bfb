import { useSyncExternalStore } from 'react';
import { useEngine } from './context';
import type { SyncStatus } from './sync/unsentWork';

export function useSyncStatus(): SyncStatus {
  const { unsent } = useEngine();
  return useSyncExternalStore(unsent.changed.subscribe, unsent.status);
}

export function useUnsentWork() {
  const { unsent } = useEngine();
  const items = useSyncExternalStore(unsent.changed.subscribe, unsent.items);
  const conflictCopies = useSyncExternalStore(unsent.changed.subscribe, () => unsent.conflictCopies);
  const { retry, discard, keepAsDraft, dismissConflictCopy, reasonFor } = unsent;
  return { items, conflictCopies, retry, discard, keepAsDraft, dismissConflictCopy, reasonFor };
}
