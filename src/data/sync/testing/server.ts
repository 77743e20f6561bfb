import { createClient, deleteClient } from '../../../../core/api/clients';
import type { Endpoint, InputOf, Reply } from '../../../../core/api/endpoint';
import { AppError, errorCodeOf } from '../../../../core/api/errors';
import type { reviseQuote } from '../../../../core/api/reviseQuote';
import { isLocked } from '../../../../core/quotes/states';
import type { CollectionName, RecordChange, RecordOf } from '../../../../core/records/collections';
import { memoryMediaStore } from '../../../../dev/standIns/memoryMedia';
import type { AnyRecord, Preferences, Version, WriteStamp } from '../../../services/platform/types';
import { Signal } from '../signal';

export interface Stored extends Version {
  collection: CollectionName;
  updatedAt: number;
  lastWrites: Record<string, string>;
}

type OutboxInput = InputOf<typeof createClient> & InputOf<typeof deleteClient> & InputOf<typeof reviseQuote>;

/** One account on a server in memory, which refuses what firestore.rules and the functions refuse. */
export class MemoryServer {
  readonly changed = new Signal();
  readonly media = memoryMediaStore();
  readonly documents = new Map<string, Stored>();
  /** Every write that a phone made, oldest first. */
  readonly log: (Stored & WriteStamp)[] = [];
  preferences: Preferences | null = null;
  hasPlan = true;
  isDeleted = false;
  clientLimit = Infinity;
  reads = 0;
  /** How long before its commit a write is stamped. */
  stampLead = () => 0;

  read(collection: CollectionName, id: string): Stored {
    const absent = { collection, id, rev: 0, record: null, updatedAt: 0, lastWrites: {} };
    return this.documents.get(`${collection}/${id}`) ?? absent;
  }

  get<Name extends CollectionName>(collection: Name, id: string) {
    return this.read(collection, id).record as RecordOf<Name> | null;
  }

  list<Name extends CollectionName>(collection: Name) {
    const live = [...this.documents.values()].filter(
      (stored) => stored.collection === collection && stored.record,
    );
    return live.map(({ record }) => record as RecordOf<Name>);
  }

  put(collection: CollectionName, id: string, record: AnyRecord | null, stamp?: WriteStamp): Stored {
    const { rev, lastWrites } = this.read(collection, id);
    const stored = {
      collection,
      id,
      record,
      rev: rev + 1,
      updatedAt: Date.now() - this.stampLead(),
      lastWrites: stamp ? { ...lastWrites, [stamp.deviceId]: stamp.writeId } : lastWrites,
    };
    this.documents.set(`${collection}/${id}`, stored);
    if (stamp) this.log.push({ ...stored, ...stamp });
    this.changed.emit();
    return stored;
  }

  setPreferences(choice: Partial<Preferences>): void {
    this.preferences = { locale: 'fr', theme: 'system', ...this.preferences, ...choice };
    this.changed.emit();
  }

  writeAsOwner(collection: CollectionName, { id, rev, record }: Version, stamp: WriteStamp): void {
    const stored = this.read(collection, id);
    const isIssued = collection === 'quotes' && this.get('quotes', id)?.number;
    const needsFunction = collection === 'clients' && !(stored.record && record);
    if (!this.hasPlan || rev !== stored.rev + 1 || isIssued || needsFunction) throw new AppError('forbidden');
    this.put(collection, id, record, stamp);
  }

  call(endpoint: Endpoint, input: unknown): Reply {
    try {
      return { result: null, changes: [this.run(endpoint, input as OutboxInput) as RecordChange] };
    } catch (error) {
      return { error: { code: errorCodeOf(error), details: {} }, changes: [] };
    }
  }

  private run(endpoint: Endpoint, { stamp, client, clientId, quoteId, content }: OutboxInput): unknown {
    const id = quoteId ?? clientId ?? client.id;
    if (!this.hasPlan) throw new AppError('planRequired');
    if (this.read(quoteId ? 'quotes' : 'clients', id).rev !== stamp.baseRev) throw new AppError('conflict');
    if (endpoint === deleteClient) return this.put('clients', id, null, stamp);
    if (endpoint === createClient) {
      if (this.list('clients').length >= this.clientLimit) throw new AppError('limitReached');
      return this.put('clients', id, client, stamp);
    }
    const quote = this.get('quotes', id);
    if (!quote || isLocked(quote)) throw new AppError('quoteLocked');
    return this.put('quotes', id, { ...quote, ...content } as AnyRecord, stamp);
  }
}
