import { AppError } from '../../../../core/api/errors';
import type {
  Backend,
  CallFunction,
  Database,
  DeviceFiles,
  DeviceStore,
} from '../../../services/platform/types';
import { SyncEngine } from '../engine';
import { Signal } from '../signal';
import type { MemoryServer } from './server';

export type Fate = 'delivered' | 'dropped' | 'replyLost' | 'arrivesLate';

const LATE_MS = 25_000;
const pause = (milliseconds: number) => new Promise((resume) => setTimeout(resume, milliseconds));
const forever = () => new Promise<never>(() => undefined);

let lastId = 0;
export const nextId = () => `id${++lastId}`;

/** A phone whose network and storage a test controls. Run it under fake timers. */
export class TestPhone {
  readonly rows = new Map<string, string>();
  readonly files = new Map<string, Uint8Array>();
  readonly requestIds: string[] = [];
  engine: SyncEngine;
  isFull = false;
  fate = (): Fate => 'delivered';
  latency = () => 20;

  private readonly network = new Signal();
  private online = true;
  private process = { alive: true };

  constructor(private readonly server: MemoryServer) {
    this.engine = this.restart();
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.network.emit();
  }

  /** Kills the app wherever it is, and opens it again. */
  restart(uid = 'owner'): SyncEngine {
    const services = this.newProcess();
    return (this.engine = new SyncEngine({
      ...services,
      uid,
      backend: services.backendFor(),
      newId: nextId,
    }));
  }

  newProcess() {
    this.process.alive = false;
    const process = (this.process = { alive: true });
    const deviceFiles: DeviceFiles = {
      read: async (folder, name) => this.files.get(`${folder}/${name}`) ?? null,
      write: async (folder, name, bytes) => void this.withRoom(this.files).set(`${folder}/${name}`, bytes),
      remove: async (folder, name) => void this.files.delete(`${folder}/${name}`),
      clear: async (folder) => keysUnder(this.files, `${folder}/`).forEach((key) => this.files.delete(key)),
    };
    const connectivity = { isOnline: () => this.online && process.alive, subscribe: this.network.subscribe };
    return {
      connectivity,
      deviceFiles,
      deviceStore: this.storeOf(process),
      backendFor: () => this.backendOf(process),
    };
  }

  private withRoom<Disk>(disk: Disk): Disk {
    if (this.isFull) throw new Error('database or disk is full');
    return disk;
  }

  private storeOf(process: { alive: boolean }): DeviceStore {
    const { rows } = this;
    return {
      get: async (keys) => keys.map((key) => rows.get(key) ?? null),
      rowsUnder: async (prefix, after, count) =>
        [...rows]
          .filter(([key]) => key.startsWith(prefix) && key > after)
          .sort(([a], [b]) => (a < b ? -1 : 1))
          .slice(0, count),
      clear: async (prefix) => keysUnder(rows, prefix).forEach((key) => rows.delete(key)),
      write: async (entries) => {
        await pause(2);
        if (!process.alive) return forever();
        this.withRoom(rows);
        entries.forEach(([key, value]) => (value === null ? rows.delete(key) : rows.set(key, value)));
      },
    };
  }

  private backendOf(process: { alive: boolean }): Backend {
    const { server } = this;
    const request = async <Result>(serve: () => Result): Promise<Result> => {
      if (!process.alive) return forever();
      const fate = this.online ? this.fate() : 'dropped';
      if (fate === 'arrivesLate') void Promise.allSettled([pause(LATE_MS).then(serve)]);
      await pause(this.latency());
      if (fate === 'dropped' || fate === 'arrivesLate') throw new AppError('timeout');
      const answer = Promise.resolve().then(serve);
      await Promise.allSettled([answer, pause(this.latency())]);
      if (fate === 'replyLost' || !this.online) throw new AppError('timeout');
      return answer;
    };

    const watch: Database['watch'] = (collection, since, watcher) => {
      const reported = new Set<object>();
      let newest = since;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unreported = () =>
        [...server.documents.values()].filter(
          (stored) => stored.collection === collection && stored.updatedAt > since && !reported.has(stored),
        );
      const report = () => {
        timer = undefined;
        if (!process.alive) return unsubscribe();
        const versions = unreported();
        versions.forEach((stored) => reported.add(stored));
        server.reads += Math.max(1, versions.length);
        newest = Math.max(newest, ...versions.map(({ updatedAt }) => updatedAt));
        watcher.next({ versions, newest, caughtUp: true });
      };
      const unsubscribe = server.changed.subscribe(() => {
        if (unreported().length > 0) timer ??= setTimeout(report, this.latency());
      });
      queueMicrotask(report);
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    };

    return {
      database: {
        watch,
        read: (collection, id) => request(() => server.read(collection, id)),
        write: (collection, version, stamp) => request(() => server.writeAsOwner(collection, version, stamp)),
        watchPreferences: ({ next }) =>
          server.changed.subscribe(() => server.preferences && next(server.preferences)),
        writePreferences: (choice) => request(() => server.setPreferences(choice)),
        watchDeletion: (onDeleted) =>
          server.changed.subscribe(() => server.isDeleted && process.alive && onDeleted()),
      },
      call: ((endpoint, input, { requestId }) => {
        this.requestIds.push(requestId);
        return request(() => server.call(endpoint, input));
      }) as CallFunction,
      mediaStore: server.media,
    };
  }
}

const keysUnder = (disk: Map<string, unknown>, prefix: string) =>
  [...disk.keys()].filter((key) => key.startsWith(prefix));
