import axios from 'axios';
import { currentAddresses } from '../addresses';
import type { InboxBehaviour, InboxMessage } from './mailbox';

const site = () => axios.create({ baseURL: currentAddresses().inboxUrl, proxy: false });

/** The running stack's inbox. Tests share it, so each should write to an address of its own. */
export const inbox = {
  /** Newest first. */
  messagesTo: async (to: string) => (await site().get<InboxMessage[]>('/messages', { params: { to } })).data,

  download: async ({ path }: InboxMessage['attachments'][number]) =>
    (await site().get<Buffer>(path, { responseType: 'arraybuffer' })).data,

  async behave(recipient: string, behaviour: InboxBehaviour, slowMs?: number): Promise<void> {
    await site().put(`/behaviours/${encodeURIComponent(recipient)}`, { behaviour, slowMs });
  },
};
