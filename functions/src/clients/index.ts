import { createClient, deleteClient } from '../../../core/api/clients';
import { AppError } from '../../../core/api/errors';
import { handle } from '../http/handler';
import { requireRoom } from '../usage/allowance';

export const clientHandlers = [
  handle(createClient, ({ client }, call) =>
    call.account.transact(async (transaction) => {
      // A client that exists is a retry after a lost reply, perhaps edited since: it takes no new place.
      if (!(await transaction.get('clients', client.id))) {
        requireRoom(call, 'clients', await transaction.count('clients'));
      }
      transaction.put('clients', client);
    }),
  ),

  handle(deleteClient, ({ clientId }, { account }) =>
    account.transact(async (transaction) => {
      if ((await transaction.count('invoices', { clientId })) > 0) throw new AppError('clientHasInvoices');
      transaction.remove('clients', clientId);
    }),
  ),
];
