import { useMemo } from 'react';
import { AppError } from '../../core/api/errors';
import { hasRoom } from '../../core/plans/plans';
import { SINGLETON_ID } from '../../core/records/business';
import type { Client, ClientDetails, Recipient } from '../../core/records/client';
import { alphabetical, fold, searchIn, searchTextOnce } from '../../core/text/search';
import { useEngine } from './context';
import { newId } from './ids';
import { useRecord, useRecords } from './records';

/** In alphabetical order. */
export function useClients() {
  const { records, ready } = useRecords('clients');
  const clients = useMemo(() => alphabetical(records, ({ name }) => fold(name)), [records]);
  return { clients, ready };
}

export function useClient(id: string | null | undefined) {
  const { record: client, ready, pending } = useRecord('clients', id);
  return { client, ready, pending };
}

/** The server checks the plan's limit and the invoices too; checking here answers at once, also offline. */
export function useClientActions() {
  const { read, readAll, save, remove } = useEngine();

  /** Rejects with `limitReached`. */
  async function create(details: ClientDetails): Promise<Client> {
    const [subscription, clients] = await Promise.all([
      read('subscription', SINGLETON_ID),
      readAll('clients'),
    ]);
    if (subscription && !hasRoom(subscription.plan, 'clients', clients.length)) {
      throw new AppError('limitReached', { allowance: 'clients', plan: subscription.plan });
    }
    const client = { ...details, id: newId(), createdAt: Date.now() };
    save('clients', client);
    return client;
  }

  return {
    create,

    /** Resolves to `null` when the directory is full, or holds several people of that name. */
    async findOrCreate(recipient: Recipient): Promise<Client | null> {
      const clients = await readAll('clients');
      const [found, namesake] = clients.filter(({ name }) => fold(name) === fold(recipient.name));
      if (found) return namesake ? null : found;
      return create({ ...recipient, notes: '' }).catch(() => null);
    },

    save: (client: Client) => save('clients', client),

    /** Rejects with `clientHasInvoices`. */
    async remove(id: string): Promise<void> {
      const invoices = await readAll('invoices');
      if (invoices.some(({ clientId }) => clientId === id)) throw new AppError('clientHasInvoices');
      remove('clients', id);
    },
  };
}

const searchTextOf = searchTextOnce(({ name, company, phone, email, address }: Client) => [
  name,
  company,
  phone,
  email,
  address,
]);

export const searchClients = (clients: Client[], query: string) => searchIn(clients, query, searchTextOf);
