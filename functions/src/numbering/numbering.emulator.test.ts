import { expect, test } from 'vitest';
import { chooseFirstNumber } from '../../../core/api/numbering';
import { testAccount } from '../../../dev/harness/testAccount';
import { takeNumber } from './takeNumber';

test('numbering continues from a chosen number, which cannot change afterwards, and restarts each year', async () => {
  const { account, call, clock } = await testAccount();
  clock.now = Date.parse('2027-06-01');
  const take = (day) => account.transact((transaction) => takeNumber(transaction, 'F', day));

  await call(chooseFirstNumber, { series: 'F', next: 43 });
  expect(await take('2027-06-01')).toBe('F-2027-0043');
  await expect(call(chooseFirstNumber, { series: 'F', next: 1 })).rejects.toThrow('numberingStarted');
  expect(await take('2027-12-31')).toBe('F-2027-0044');
  expect(await take('2028-01-01')).toBe('F-2028-0001');
});
