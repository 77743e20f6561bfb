import { recipientOf, type Client, type Recipient } from '../records/client';
import type { Quote } from '../records/quote';

export const addressedTo = (client: Client) => ({ clientId: client.id, recipient: recipientOf(client) });

/** The client whom a description named, of whom nothing else is known yet. */
export function newlyNamedClient({ number, clientId, recipient }: Quote): Recipient | null {
  const isReachable = recipient?.email || recipient?.phone || recipient?.address;
  return number === null && clientId === null && !isReachable ? recipient : null;
}

export const lastEmailedTo = ({ history }: Quote): string | undefined =>
  history.filter(({ event }) => event === 'emailed').pop()?.detail;
