import { expect, test } from 'vitest';
import { quoteSchema } from '../records/quote';
import { blankLine, blankQuote, copyAsDraft, isPreparedByAi } from './drafts';
import { isDeletable, isFollowUpDue, statusOn } from './states';

const sent = {
  ...blankQuote('q1', 'fr', 0),
  number: 'Q-2027-0001',
  status: 'sent',
  sentAt: Date.parse('2027-01-04T16:00:00Z'),
  validUntil: '2027-02-03',
};

test('a blank quote with a blank line is a valid record', () => {
  const quote = { ...blankQuote('q1', 'fr', 0), lines: [blankLine('l1', 20)] };
  expect(quoteSchema.parse(quote)).toEqual(quote);
});

test('a quote expires the day after its last valid day, unless accepted', () => {
  expect(statusOn(sent, '2027-02-03')).toBe('sent');
  expect(statusOn(sent, '2027-02-04')).toBe('expired');
  expect(statusOn({ ...sent, status: 'declined' }, '2027-02-04')).toBe('expired');
  expect(statusOn({ ...sent, status: 'accepted' }, '2027-02-04')).toBe('accepted');
});

test('a follow-up is due seven days after the last contact', () => {
  expect(isFollowUpDue(sent, '2027-01-10')).toBe(false);
  expect(isFollowUpDue(sent, '2027-01-11')).toBe(true);
  const followedUp = { ...sent, lastFollowUpAt: Date.parse('2027-01-15T09:00:00Z') };
  expect(isFollowUpDue(followedUp, '2027-01-21')).toBe(false);
  expect(isFollowUpDue(followedUp, '2027-01-22')).toBe(true);
  expect(isFollowUpDue(sent, '2027-02-04')).toBe(false);
});

test('a copy is a deletable draft that still needs review', () => {
  const copy = copyAsDraft({ ...sent, generationId: 'q1', reviewed: true }, 'q2', 5);
  expect(copy).toMatchObject({ id: 'q2', status: 'draft', sentAt: null, reviewed: false });
  expect([isPreparedByAi(copy), isDeletable(copy), isDeletable(sent)]).toEqual([true, true, false]);
});
