import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { CollectionName, RecordOf } from '../../core/records/collections';
import { useEngine } from './context';
import type { SyncEngine } from './sync/engine';

const NONE: never[] = [];

/** In no particular order. The array, and each record in it, keeps its identity until it changes. */
export function useRecords<Name extends CollectionName>(collection: Name) {
  const engine = useEngine();
  const view = engine.view(collection);
  const { subscribe } = view.listChanged;
  useEffect(() => void view.cache.loadAll(), [view]);
  const isLoaded = () => engine.isOpen && view.cache.loaded;
  const records = useSyncExternalStore(subscribe, () => (isLoaded() ? view.list() : NONE));
  const ready = useSyncExternalStore(subscribe, () => isLoaded() && !view.pull.isFirstUnderWay);
  return { records: records as RecordOf<Name>[], ready };
}

/**
 * The few records that `pick` keeps. At the next launch they are read first, and show while thousands of
 * others load. A collection has one shortlist.
 */
export function useShortlist<Name extends CollectionName>(
  collection: Name,
  pick: (records: RecordOf<Name>[]) => RecordOf<Name>[],
) {
  const engine = useEngine();
  const view = engine.view(collection);
  const { ready } = useRecords(collection);
  const known = useSyncExternalStore(view.listChanged.subscribe, () =>
    engine.isOpen && (view.cache.loaded || view.cache.shortlist) ? view.list() : NONE,
  );
  const records = useMemo(() => pick(known as RecordOf<Name>[]), [pick, known]);
  useEffect(() => {
    if (ready) view.cache.setShortlist(records.map(({ id }) => id));
  }, [ready, records, view]);
  return { records, ready };
}

/** Once `ready`, a `null` record is gone. `pending` says that the server lacks its latest change. */
export function useRecord<Name extends CollectionName>(collection: Name, id: string | null | undefined) {
  const engine = useEngine();
  const view = engine.view(collection);
  const { subscribe } = view.recordChanged;
  useEffect(() => void (id && view.cache.load([id])), [view, id]);
  const isLoaded = (wanted: string) => engine.isOpen && view.cache.peek(wanted) !== undefined;
  const record = useSyncExternalStore(subscribe, () => (id && isLoaded(id) ? view.get(id) : null));
  const isSettled = useSyncExternalStore(
    subscribe,
    () => !id || (isLoaded(id) && !view.pull.isFirstUnderWay && !view.awaitedEdits.has(id)),
  );
  const pending = useSyncExternalStore(subscribe, () => !!id && view.isPending(id));
  return { record: record as RecordOf<Name> | null, ready: record !== null || isSettled, pending };
}

/**
 * `pulled`: this phone has had the whole collection from the server, so a missing record is really missing.
 * `fresh`: it has caught up since the app opened.
 */
export function usePulled(collection: CollectionName) {
  const view = useEngine().view(collection);
  const pulled = useSyncExternalStore(view.recordChanged.subscribe, () => view.pull.pulled);
  const fresh = useSyncExternalStore(view.recordChanged.subscribe, () => view.pull.fresh);
  return { pulled, fresh };
}

export const useWriter = (): Pick<SyncEngine, 'save' | 'remove' | 'whenSynced'> => useEngine();

/** For handlers that need records once, without drawing again when they change. */
export const useReader = (): Pick<SyncEngine, 'read' | 'readAll' | 'refresh'> => useEngine();
