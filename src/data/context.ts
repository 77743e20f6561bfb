import { createContext, useContext } from 'react';
import type { Device, Session } from './sync/device';
import type { SyncEngine } from './sync/engine';

interface Data {
  device: Device;
  session: Session;
  /** `null` unless someone is signed in. */
  engine: SyncEngine | null;
}

export const DataContext = createContext<Data | null>(null);

export function useData(): Data {
  const data = useContext(DataContext);
  if (!data) throw new Error('Data hooks need a DataProvider.');
  return data;
}

export function useEngine(): SyncEngine {
  const { engine } = useData();
  if (!engine) throw new Error('This hook needs a signed-in account.');
  return engine;
}
