import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import { expect, test } from 'vitest';
import { currentAddresses } from '../addresses';
import { inbox } from './client';

const { host, ports, inboxUrl } = currentAddresses();
const send = (mail) =>
  createTransport({ host, port: ports.smtp }).sendMail({
    from: 'artisan@example.com',
    text: 'Bonjour',
    ...mail,
  });
const newAddress = () => `${randomUUID()}@example.com`;

test('lists a message with its accents and attachment, and shows its subject as text', async () => {
  const to = newAddress();
  await send({
    to,
    subject: 'Façade <b>1 234,50 €',
    attachments: [{ filename: 'devis.pdf', content: '%PDF-1.7' }],
  });

  const [message] = await inbox.messagesTo(to);
  expect(message.subject).toBe('Façade <b>1 234,50 €');
  expect(String(await inbox.download(message.attachments[0]))).toBe('%PDF-1.7');
  expect(await (await fetch(inboxUrl)).text()).toContain('Façade &lt;b&gt;1 234,50 €');
});

test.each([
  ['failing', 451],
  ['refusing', 550],
])('a %s recipient gets %i, and others are served', async (behaviour, responseCode) => {
  const [to, other] = [newAddress(), newAddress()];
  await inbox.behave(to, behaviour);
  await expect(send({ to })).rejects.toMatchObject({ responseCode });
  await send({ to: other });
  expect(await inbox.messagesTo(to)).toEqual([]);
  expect(await inbox.messagesTo(other)).toHaveLength(1);
});
