import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { simpleParser, type ParsedMail } from 'mailparser';
import type { Behaviour } from '../menu/faults';

/** `failing` is a passing outage (451); `refusing` is an address that does not exist (550). */
export type InboxBehaviour = Behaviour | 'refusing';

export interface InboxMessage {
  id: string;
  date: string;
  from: string;
  replyTo: string;
  to: string[];
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; size: number; path: string }[];
}

const describe = (id: string, mail: ParsedMail): InboxMessage => ({
  id,
  date: mail.date?.toISOString() ?? '',
  from: mail.from?.text ?? '',
  replyTo: mail.replyTo?.text ?? '',
  to: [mail.to ?? []].flat().flatMap(({ value }) => value.map(({ address = '' }) => address.toLowerCase())),
  subject: mail.subject ?? '',
  text: mail.text ?? '',
  html: mail.html || '',
  attachments: mail.attachments.map(({ filename = 'attachment', contentType, size }, index) => ({
    filename,
    contentType,
    size,
    path: `/messages/${id}/attachments/${index}`,
  })),
});

/** The received mail, kept as one .eml file each. */
export async function openMailbox(folder: string) {
  await mkdir(folder, { recursive: true });
  const mails = new Map<string, ParsedMail>();
  for (const file of (await readdir(folder)).sort()) {
    mails.set(path.basename(file, '.eml'), await simpleParser(await readFile(path.join(folder, file))));
  }
  return {
    /** By recipient, so that tests which share an inbox do not disturb each other. */
    behaviours: new Map<string, { behaviour: InboxBehaviour; slowMs: number }>(),
    get: (id: string) => mails.get(id),
    newestFirst: () => [...mails].reverse().map(([id, mail]) => describe(id, mail)),
    async add(source: Buffer): Promise<void> {
      const id = `${Date.now()}-${randomUUID()}`;
      await writeFile(path.join(folder, `${id}.eml`), source);
      mails.set(id, await simpleParser(source));
    },
  };
}
export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
