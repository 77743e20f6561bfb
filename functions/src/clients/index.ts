import { createClient, deleteClient } from '../../../core/api/clients';
import { AppError } from '../../../core/api/errors';
import { handle } from '../http/handler';
import { checkStamp } from '../revisions/stamp';
import { requireRoom } from '../usage/allowance';

export const clientHandlers = [
  handle(createClient, ({ client, stamp }, call) =>
    call.account.transact(async (transaction) => {
      const lastWrites = await checkStamp(transaction, 'clients', client.id, stamp);
      // A client that exists takes no new place.
      if (!(await transaction.get('clients', client.id))) {
        requireRoom(call, 'clients', await transaction.count('clients'));
      }
      transaction.put('clients', client, lastWrites);
    }),
  ),

  handle(deleteClient, ({ clientId, stamp }, { account }) =>
    account.transact(async (transaction) => {
      const lastWrites = await checkStamp(transaction, 'clients', clientId, stamp);
      if ((await transaction.count('invoices', { clientId })) > 0) throw new AppError('clientHasInvoices');
      transaction.remove('clients', clientId, lastWrites);
    }),
  ),
];
