import { expect, test } from 'vitest';
import { declineQuote, markQuoteShared, sendSignedQuote, signQuote } from '../../../core/api/documents';
import { DAY_MS } from '../../../core/calendar/days';
import { sampleLine } from '../../../dev/accounts/samples';
import { quotingAccount } from '../../../dev/harness/quotingAccount';
import { approvalOf, drawnPng, signAs } from '../../../dev/harness/signing';
import { expireQuotes } from './expire';
import { contentHashOf } from './revision';

test('signing a draft issues and locks it, under the hash that the phone computed', async () => {
  const owner = await quotingAccount({}, { logoKey: 'logo_a' });
  const { call, account, quoteId, stored, media, clock } = owner;
  await media.put('logo_a', await drawnPng(), 'image/png');
  const approval = await approvalOf(owner, quoteId);
  await call(signQuote, { ...approval, earlyStartRequested: true });

  const acceptance = await account.require('acceptances', quoteId);
  expect(acceptance).toMatchObject({
    signerName: 'Claire Fontaine',
    signedAt: clock.now,
    contentHash: approval.contentHash,
    earlyStartRequested: true,
    snapshot: { number: 'Q-2025-0001', business: { logoKey: 'issued_logo_a' } },
  });
  expect(contentHashOf(acceptance.snapshot)).toBe(approval.contentHash);
  expect(await media.get(acceptance.signatureKey)).toMatchObject({ type: 'image/png' });
  expect((await stored()).status).toBe('accepted');
  await expect(owner.send()).rejects.toThrow('quoteLocked');
  await expect(call(declineQuote, { quoteId })).rejects.toThrow('quoteLocked');
  await expect(signAs(owner, quoteId)).rejects.toThrow('quoteLocked');
});

test('a signature over other content is refused, and takes no number', async () => {
  const owner = await quotingAccount();
  const approval = await approvalOf(owner, owner.quoteId);
  await owner.edit({ lines: [sampleLine('Paint the walls', 2, 100.01)] });
  await expect(owner.call(signQuote, approval)).rejects.toThrow('contentChanged');
  expect(await owner.stored()).toMatchObject({ number: null, status: 'draft' });
});

test('nothing, a blank or a dot is no signature, but one straight stroke is', async () => {
  const owner = await quotingAccount();
  const signWith = async (png) =>
    signAs(owner, owner.quoteId, { signatureBase64: (await png).toString('base64') });
  for (const png of [Buffer.alloc(0), drawnPng(''), drawnPng('M50 50h1')]) {
    await expect(signWith(png)).rejects.toThrow('signatureNeeded');
  }
  await signWith(drawnPng('M0 0h600'));
  expect((await owner.stored()).status).toBe('accepted');
});

test('of two people signing at once, one is recorded', async () => {
  const owner = await quotingAccount();
  const names = ['Claire', 'Paul'];
  const outcomes = await Promise.allSettled(
    names.map((signerName) => signAs(owner, owner.quoteId, { signerName })),
  );
  const { signerName } = await owner.account.require('acceptances', owner.quoteId);
  expect(names.filter((_, index) => outcomes[index].status === 'fulfilled')).toEqual([signerName]);
});

test('an edit signed on the phone is what the link and the signed copy show', async () => {
  const owner = await quotingAccount();
  await owner.send();
  await owner.edit({ title: 'Bedroom and hall' });
  await signAs(owner, owner.quoteId);
  await owner.call(sendSignedQuote, owner.letter);

  expect((await owner.visit()).body).toMatch(
    /accepted by Claire Fontaine on 3 March 2025.*Bedroom and hall/s,
  );
  expect(String(owner.post.sent[1].attachments[0].bytes)).toMatch(
    /Bedroom and hall.*Signed on 3 March 2025/s,
  );
  expect((await owner.stored()).status).toBe('accepted');
});

test('a declined or expired quote must be sent again before it is signed', async () => {
  const owner = await quotingAccount();
  const { call, send, quoteId, stored, clock } = owner;
  await expect(call(declineQuote, { quoteId })).rejects.toThrow('wrongStatus');
  await send();
  await call(declineQuote, { quoteId });
  await expect(signAs(owner, quoteId)).rejects.toThrow('wrongStatus');
  clock.now += 31 * DAY_MS;
  await expect(signAs(owner, quoteId)).rejects.toThrow('quoteExpired');
  await send();
  await signAs(owner, quoteId);
  expect(await stored()).toMatchObject({ status: 'accepted', declinedAt: null, validUntil: '2025-05-03' });
});

test('the daily job expires pages of quotes past their last day, whatever one of them holds', async () => {
  const { call, put, stored, account, quoteId, clock, services } = await quotingAccount();
  clock.now = Date.parse('2020-01-01T12:00:00Z');
  await call(markQuoteShared, { quoteId });
  const sent = await stored();
  await put(
    'quotes',
    ...Array.from({ length: 30 }, (_, index) => ({ ...sent, id: `sent-${index}` })),
    { ...sent, id: 'declined', status: 'declined', declinedAt: 1 },
    { ...sent, id: 'signed', status: 'accepted' },
    { ...sent, id: 'last-day', validUntil: '2020-02-01' },
    { ...sent, id: '0-broken', lines: [{}] },
  );

  clock.now = Date.parse('2020-01-31T23:05:00Z');
  await expect(expireQuotes(services)).rejects.toThrow('1 documents failed');
  await account.ref('quotes', '0-broken').delete();
  const quotes = await account.list('quotes');
  expect(quotes.filter(({ status }) => status !== 'expired').map(({ id }) => id)).toEqual([
    'last-day',
    'signed',
  ]);
  expect(await account.get('quotes', 'declined')).toMatchObject({ declinedAt: 1 });
});
