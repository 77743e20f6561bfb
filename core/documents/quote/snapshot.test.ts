import { expect, test } from 'vitest';
import { SAMPLE_BUSINESS, sampleClient, sampleLine, sampleQuote } from '../../../dev/accounts/samples';
import { LIMITS } from '../../limits';
import { BLANK_BUSINESS } from '../../records/business';
import { quoteSnapshotSchema } from '../../records/issuedQuote';
import { withFrozenKeys } from '../frozenMedia';
import { milestones, nextMove } from './progress';
import { obstaclesTo } from './readiness';
import { freshSnapshot, outgoingSnapshot, shownSnapshot, signedContent } from './snapshot';

const [ISSUED_ON, LATER] = ['2027-01-07', '2027-01-10'];
const client = sampleClient();
const business = { ...SAMPLE_BUSINESS, logoKey: 'logo_a' };
const draft = sampleQuote({ client });
const number = 'Q-2027-0001';

const first = freshSnapshot({ quote: draft, business, client }, ISSUED_ON);
const snapshot = quoteSnapshotSchema.parse({ ...first, number, business: withFrozenKeys(first.business) });
const quote = {
  ...draft,
  number,
  status: 'sent',
  sentAt: Date.parse(ISSUED_ON),
  validUntil: first.validUntil,
};
const sent = { quote, business, client, issued: { snapshot, clientId: client.id } };
const withQuote = (change) => ({ ...sent, quote: { ...quote, ...change } });

test('the signed content is the same before and after issuing', () => {
  expect(signedContent(first)).toBe(signedContent(snapshot));
  expect(signedContent({ ...first, recipient: { ...first.recipient, name: ` ${client.name} ` } })).toBe(
    signedContent(snapshot),
  );
});

test.each([
  { note: 'Scaffolding not included' },
  { validUntil: '2027-03-01' },
  { lines: [{ ...first.lines[0], description: 'Paint one wall' }] },
  { business: { ...first.business, logoKey: 'logo_b' } },
])('the signed content follows what is printed (%#)', (change) => {
  expect(signedContent({ ...first, ...change })).not.toBe(signedContent(first));
});

test('a sent quote keeps its frozen copy when the profile or client changes, until it is sent again', () => {
  const moved = {
    ...sent,
    business: { ...business, vatMode: 'exempt' },
    client: { ...client, address: 'Brest' },
  };
  expect(shownSnapshot(moved, LATER)).toBe(snapshot);
  expect(nextMove(moved, LATER)).toBeNull();
  expect(outgoingSnapshot(moved, LATER)).toMatchObject({ issueDate: LATER, recipient: { address: 'Brest' } });
});

test('an edit, or another client, makes a new revision dated today', () => {
  for (const edited of [withQuote({ title: 'Hall' }), withQuote({ clientId: 'other' })]) {
    expect(shownSnapshot(edited, LATER).issueDate).toBe(LATER);
    expect(nextMove(edited, LATER)).toBe('edited');
  }
});

test('sending again renews only a quote that is closed, and never a signed one', () => {
  expect(outgoingSnapshot(sent, LATER)).toBe(snapshot);
  expect(outgoingSnapshot(sent, '2027-03-01').validUntil).toBe('2027-03-31');
  expect(outgoingSnapshot({ ...withQuote({ status: 'accepted' }), business: BLANK_BUSINESS }, LATER)).toBe(
    snapshot,
  );
});

test('progress shows no step that did not happen', () => {
  const steps = (change, day = LATER) => milestones({ ...quote, ...change }, day).map(({ status }) => status);
  expect(steps({})).toEqual(['draft', 'sent', 'viewed', 'accepted']);
  expect(steps({ status: 'accepted', sentAt: null, acceptedAt: 1 })).toEqual(['draft', 'accepted']);
  expect(steps({ status: 'declined', declinedAt: 1 }, '2027-03-01')).toEqual([
    'draft',
    'sent',
    'declined',
    'expired',
  ]);
});

const lines = (count, euros = 1, fields = {}) =>
  Array.from({ length: count }, () => sampleLine('Work', 1, euros, { vatRate: 0, ...fields }));

test.each([
  [[], { lines: lines(LIMITS.quoteLines) }],
  [['tooManyLines'], { lines: lines(LIMITS.quoteLines + 1) }],
  [[], { lines: lines(2, 5_000_000) }],
  [['amountTooLarge'], { lines: lines(2, 5_000_000.01) }],
  [['linesNeeded'], { lines: [] }],
  [['descriptionNeeded'], { lines: lines(1, 1, { description: ' ' }) }],
  [['priceNeeded', 'reviewNeeded'], { lines: lines(1, 0, { priceOrigin: 'needed', aiGenerated: true }) }],
  [[], { generationId: 'a', reviewed: true }],
  [['recipientNeeded'], { recipient: null }],
])('the obstacles to sending are %j (%#)', (obstacles, change) => {
  const changed = { ...draft, ...change };
  expect(obstaclesTo(changed, freshSnapshot({ quote: changed, business, client: null }, LATER))).toEqual(
    obstacles,
  );
});

test('learning the client’s email by sending makes no new version', () => {
  const issued = {
    ...sent.issued,
    snapshot: { ...snapshot, recipient: { ...snapshot.recipient, email: '' } },
  };
  expect(outgoingSnapshot({ ...sent, issued }, LATER)).toBe(issued.snapshot);
});
