import { once } from 'node:events';
import { LOOPBACK } from '../addresses';
import { serveHttp } from '../launcher/ports';
import { onExit } from '../launcher/script';
import { openMailbox } from './mailbox';
import { createInboxSite } from './site';
import { createSmtpServer } from './smtp';

export async function startInbox(ports: { smtp: number; inbox: number }, host: string, folder: string) {
  const mailbox = await openMailbox(folder);
  const smtp = createSmtpServer(mailbox);
  await once(smtp.listen(ports.smtp, LOOPBACK), 'listening');
  onExit(() => smtp.close());
  await serveHttp(createInboxSite(mailbox), ports.inbox, host);
}
