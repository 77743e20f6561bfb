import { expect, test } from 'vitest';
import { searchMatcher, searchText } from './search';

const client = searchText('Éloïse Lecœur', null, '06 39 98 12 34', 'Q-2027-0033');

test.each([
  'eloise',
  'LECOEUR élo',
  '0639981234',
  '06.39.98',
  '+33 6 39 98 12 34',
  'q-2027-0033',
  '0033',
  '',
])('finds a record by "%s"', (query) => expect(searchMatcher(query)(client)).toBe(true));

test('needs every word of the query', () => expect(searchMatcher('eloise martin')(client)).toBe(false));
