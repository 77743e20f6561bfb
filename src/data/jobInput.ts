import { createStore, useStore } from 'zustand';
import { useEngine } from './context';
import { newId } from './ids';
import type { Storage } from './sync/storage';

const KEY = 'jobInput';

/** The job being described on Home. It stays on this phone until it becomes a quote. */
export interface JobInput {
  text: string;
  photoKeys: string[];
  /** Set when the job was started from a client's page. */
  clientId: string | null;
}

export const NO_JOB_INPUT: JobInput = { text: '', photoKeys: [], clientId: null };

/** `requestId` changes with the input, so a retry after a restart finds the first attempt's draft. */
type Stored = JobInput & { requestId: string };

function openJobInput(storage: Storage) {
  const store = createStore<Stored>(() => ({ ...NO_JOB_INPUT, requestId: '' }));
  void storage.get<Stored>([KEY]).then(([saved]) => {
    if (saved && store.getState() === store.getInitialState()) store.setState(saved);
  });
  function change(edit: (current: JobInput) => Partial<JobInput>) {
    store.setState((current) => ({ ...edit(current), requestId: newId() }));
    storage.put(KEY, store.getState());
  }
  return { store, change };
}

const byAccount = new WeakMap<Storage, ReturnType<typeof openJobInput>>();

function jobInputIn(storage: Storage) {
  const opened = byAccount.get(storage) ?? openJobInput(storage);
  byAccount.set(storage, opened);
  return opened;
}

export function useJobInput() {
  const { store, change } = jobInputIn(useEngine().storage);
  return { ...useStore(store), change };
}
