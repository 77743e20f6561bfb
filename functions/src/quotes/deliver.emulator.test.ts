import { expect, test } from 'vitest';
import {
  followUpQuote,
  issueQuoteLink,
  issueQuotePdf,
  markQuoteShared,
  sendQuote,
} from '../../../core/api/documents';
import { DAY_MS } from '../../../core/calendar/days';
import { LIMITS } from '../../../core/limits';
import { isFollowUpDue } from '../../../core/quotes/states';
import { SAMPLE_BUSINESS, sampleLine, sampleQuote } from '../../../dev/accounts/samples';
import { quotingAccount } from '../../../dev/harness/quotingAccount';
import { drawnPng, signAs } from '../../../dev/harness/signing';
import { generationRef } from '../drafting/generation';

test('sending numbers the quote, recomputes its totals, and mails the link with the PDF', async () => {
  const { send, stored, edit, post, client } = await quotingAccount();
  await edit({ lines: [sampleLine('Paint', 3, 100)] });
  await send();

  const quote = await stored();
  expect(quote).toMatchObject({
    number: 'Q-2025-0001',
    status: 'sent',
    validUntil: '2025-04-02',
    totals: { ttc: 36000 },
  });
  expect(post.sent).toMatchObject([
    { to: client.email, replyTo: SAMPLE_BUSINESS.email, attachments: [{ name: 'Quote-Q-2025-0001.pdf' }] },
  ]);
  expect(post.sent[0].text).toContain(`https://quotes.example/${quote.publicToken}`);
  expect(post.sent[0].text).toContain('€360.00');
  expect(String(post.sent[0].attachments[0].bytes)).toContain('€360.00');
});

test('50 quotes issued at once, some of them twice, get consecutive numbers', async () => {
  const { call, put, account, client } = await quotingAccount();
  const quotes = Array.from({ length: 50 }, () => sampleQuote({ client }));
  await put('quotes', ...quotes);
  await Promise.all(
    [...quotes, ...quotes.slice(0, 5)].map(({ id }) => call(issueQuoteLink, { quoteId: id })),
  );

  const numbers = (await account.list('issuedQuotes')).map(({ snapshot }) => snapshot.number).sort();
  expect(numbers).toEqual(quotes.map((_, index) => `Q-2025-${String(index + 1).padStart(4, '0')}`));
  expect(await account.get('counters', 'Q-2025')).toMatchObject({ next: 51 });
});

test('with the mail server down the quote keeps its number, and retries send it once', async () => {
  const { send, stored, post } = await quotingAccount();
  post.isDown = true;
  await expect(send('attempt')).rejects.toThrow('emailFailed');
  expect(await stored()).toMatchObject({ number: 'Q-2025-0001', status: 'draft', sentAt: null });

  post.isDown = false;
  await Promise.all([send('attempt'), send('attempt')]);
  await send('attempt');
  const quote = await stored();
  expect(post.sent).toHaveLength(1);
  expect(quote).toMatchObject({ number: 'Q-2025-0001', status: 'sent' });
  expect(quote.history.map(({ event }) => event)).toEqual(['issued', 'emailFailed', 'emailed']);
});

test('a call that fails after its mail has left does not mail again', async () => {
  const { send, stored, post, account, quoteId } = await quotingAccount();
  const document = account.ref('quotes', quoteId);
  post.whileSending = () => document.update({ title: null });
  await expect(send('attempt')).rejects.toThrow('invalidInput');
  await document.update({ title: 'Bedroom repaint' });
  await send('attempt');
  expect([post.sent.length, (await stored()).status]).toEqual([1, 'sent']);
});

test.each([
  ['reviewNeeded', { generationId: 'original' }, {}],
  ['priceNeeded', { lines: [sampleLine('Skylight', 1, 0, { priceOrigin: 'needed' })] }, {}],
  ['profileIncomplete', {}, { registrationNo: '' }],
])('%s stops sending, sharing and signing, and takes no number', async (code, quote, business) => {
  const owner = await quotingAccount(quote, business);
  for (const endpoint of [sendQuote, issueQuoteLink, issueQuotePdf, markQuoteShared]) {
    await expect(owner.call(endpoint, owner.letter)).rejects.toThrow(code);
  }
  await expect(signAs(owner, owner.quoteId)).rejects.toThrow(code);
  expect(await owner.account.list('counters')).toEqual([]);
});

test('the server knows an AI draft by its own record', async () => {
  const { send, edit, account, quoteId, post } = await quotingAccount();
  await generationRef(account, quoteId).set({ reruns: 0 });
  await expect(send()).rejects.toThrow('reviewNeeded');
  await edit({ reviewed: true });
  await send();
  expect(post.sent).toHaveLength(1);
});

test('the link shows the last revision that was really sent', async () => {
  const { send, edit, visit, stored, post, clock } = await quotingAccount();
  await send();
  await visit('/seen');
  clock.now += 2 * DAY_MS;
  await edit({ title: 'Bedroom and hall' });
  post.isDown = true;
  await expect(send()).rejects.toThrow('emailFailed');
  expect((await visit()).body).not.toContain('Bedroom and hall');

  post.isDown = false;
  await send();
  expect((await visit()).body).toContain('Bedroom and hall');
  expect(await stored()).toMatchObject({
    number: 'Q-2025-0001',
    status: 'sent',
    issueDate: '2025-03-03',
    validUntil: '2025-04-04',
  });
});

test('a client who opens the link before the call ends stays "viewed"', async () => {
  const { send, visit, stored, post } = await quotingAccount();
  post.whileSending = () => visit('/seen');
  await send();
  expect((await stored()).status).toBe('viewed');
});

test('an issued quote outlives changes to the profile, the client and their files', async () => {
  const files = { logoKey: 'logo_a', insuranceCertificateKey: 'certificate_a' };
  const { send, visit, media, put, client, call, letter, post } = await quotingAccount({}, files);
  const logo = await drawnPng();
  await media.put('logo_a', logo, 'image/png');
  await media.put('certificate_a', Buffer.from('%PDF-1.4'), 'application/pdf');
  await send();
  const { body } = await visit();
  expect(body).toContain(logo.toString('base64'));

  await Promise.all(Object.values(files).map((key) => media.delete(key)));
  await put('business', { ...SAMPLE_BUSINESS, name: 'Renamed', email: 'new@example.com' });
  await put('clients', { ...client, name: 'Someone else' });
  await call(followUpQuote, letter);
  await call(markQuoteShared, letter);
  expect((await visit()).body).toBe(body);
  expect(post.sent[1].replyTo).toBe('new@example.com');
  expect(post.sent[1].attachments.map(({ name }) => name)).toEqual([
    'Quote-Q-2025-0001.pdf',
    'Insurance-certificate.pdf',
  ]);
});

test('a quote is sent by sharing only once the share went through', async () => {
  const { call, stored, quoteId } = await quotingAccount();
  await call(issueQuoteLink, { quoteId });
  expect((await stored()).status).toBe('draft');
  await call(markQuoteShared, { quoteId });
  expect(await stored()).toMatchObject({ status: 'sent', number: 'Q-2025-0001' });
});

test('a follow-up needs a sent quote, and puts off the next for seven days', async () => {
  const { call, send, stored, letter, clock } = await quotingAccount();
  await expect(call(followUpQuote, letter)).rejects.toThrow('wrongStatus');
  await send();
  clock.now += 8 * DAY_MS;
  await call(followUpQuote, letter);
  const quote = await stored();
  expect(['2025-03-17', '2025-03-18'].map((day) => isFollowUpDue(quote, day))).toEqual([false, true]);
});

test('the last email of the day leaves, and the next does not', async () => {
  const { send, account, post } = await quotingAccount();
  await account.ref('server', 'emails').set({ window: '2025-03-03', count: LIMITS.emailsPerDay - 1 });
  await send();
  await expect(send()).rejects.toThrow('emailLimitReached');
  expect(post.sent).toHaveLength(1);
});
