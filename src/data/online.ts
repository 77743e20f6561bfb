import { useSyncExternalStore } from 'react';
import { useServices } from '../services';

export function useOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
