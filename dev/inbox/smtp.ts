import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { Mailbox } from './mailbox';

const refusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** Takes mail for any address and passes none on. */
export const createSmtpServer = (mailbox: Mailbox): SMTPServer =>
  new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, answer) {
      const { behaviour, slowMs } = mailbox.behaviours.get(address.toLowerCase()) ?? {};
      if (behaviour === 'failing') answer(refusal(451, 'Try again later'));
      else if (behaviour === 'refusing') answer(refusal(550, 'No such mailbox'));
      else setTimeout(answer, behaviour === 'slow' ? slowMs : 0);
    },
    onData(stream, _session, answer) {
      buffer(stream)
        .then(mailbox.add)
        .then(() => answer(), answer);
    },
  }).on('error', (error) => console.warn(`Inbox: ${error.message}`));
