import { expect, test } from 'vitest';
import { sampleClient, sampleQuote } from '../../../dev/accounts/samples';
import { groupByStatus, searchQuotes } from './quoteFilters';

const client = sampleClient({ name: 'Hélène Lefèvre' });
const kitchen = sampleQuote({
  client,
  title: 'Cuisine',
  number: 'Q-2027-0042',
  status: 'sent',
  validUntil: '2027-02-06',
});
const roof = sampleQuote({ title: 'Toiture' });

test.each(['helene', 'CUISINE lefevre', 'q-2027-0042', '42', 'moreau'])('"%s" finds the quote', (query) => {
  const renamed = { ...client, name: 'Hélène Moreau' };
  expect(searchQuotes([kitchen, roof], [renamed], query)).toEqual([kitchen]);
});

test('a quote past its validity counts as expired before the daily job runs', () => {
  expect(groupByStatus([kitchen, roof], '2027-02-06')).toMatchObject({ sent: [kitchen], expired: [] });
  expect(groupByStatus([kitchen, roof], '2027-02-07')).toMatchObject({
    draft: [roof],
    sent: [],
    expired: [kitchen],
  });
});
