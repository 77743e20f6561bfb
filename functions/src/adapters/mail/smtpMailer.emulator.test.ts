import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { currentAddresses, LOOPBACK } from '../../../../dev/addresses';
import { inbox } from '../../../../dev/inbox/client';
import { createSmtpMailer } from './smtpMailer';

const mailer = createSmtpMailer({
  url: `smtp://${LOOPBACK}:${currentAddresses().ports.smtp}`,
  from: 'Cordeau <documents@cordeau.example>',
});
const mailTo = (fields = {}) => ({
  senderName: 'Maçonnerie Dupré',
  replyTo: 'dupre@example.com',
  to: `${randomUUID()}@example.com`,
  subject: 'Main-d’œuvre 20 m²',
  text: '1 234,50 €',
  html: '<p>1 234,50 €</p>',
  attachments: [{ name: 'Devis.pdf', type: 'application/pdf', bytes: new Uint8Array([37, 80, 0, 255]) }],
  ...fields,
});

test('a mail arrives whole, under the name of the business', async () => {
  const mail = mailTo();
  await mailer.send(mail);
  const [received] = await inbox.messagesTo(mail.to);
  expect(received).toMatchObject({
    from: '"Maçonnerie Dupré" <documents@cordeau.example>',
    replyTo: mail.replyTo,
    subject: mail.subject,
  });
  expect([...(await inbox.download(received.attachments[0]))]).toEqual([37, 80, 0, 255]);
});

test('a line break in a subject or a name stays in its header', async () => {
  const pasted = 'Devis\r\nReply-To: other@example.com';
  const mail = mailTo({ subject: pasted, senderName: pasted });
  await mailer.send(mail);
  expect(await inbox.messagesTo(mail.to)).toMatchObject([
    { subject: 'Devis Reply-To: other@example.com', replyTo: mail.replyTo },
  ]);
});

test.each([
  ['failing', 'emailFailed'],
  ['refusing', 'emailRejected'],
])('a %s server gives %s', async (behaviour, code) => {
  const mail = mailTo();
  await inbox.behave(mail.to, behaviour);
  await expect(mailer.send(mail)).rejects.toThrow(code);
});
