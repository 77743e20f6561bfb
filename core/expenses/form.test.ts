import { expect, test } from 'vitest';
import { expenseForm, expenseFormSchema } from './form';

const fields = { merchant: 'Cedeo', date: '2026-03-04', totalTtc: 1200, vat: 200, category: 'tools' };
const submit = (change) => expenseFormSchema.safeParse({ ...expenseForm(fields), ...change });

test.each([{ refund: true }, { totalTtc: -1200 }, { refund: true, totalTtc: -1200, vat: -200 }])(
  'a refund given as %o is a negative expense, with negative VAT',
  (change) => expect(submit(change).data).toEqual({ ...fields, totalTtc: -1200, vat: -200 }),
);

test.each([{}, { vat: null }, { totalTtc: -1200, vat: 0 }])(
  'opening and saving %o changes nothing',
  (change) => {
    const expense = { ...fields, ...change };
    expect(expenseFormSchema.parse(expenseForm(expense))).toEqual(expense);
  },
);

test.each([
  ['totalTtc', null, 'notPositive'],
  ['totalTtc', 0, 'notPositive'],
  ['vat', 1201, 'expenses.form.vatAboveTotal'],
  ['merchant', '  ', 'required'],
  ['date', '31/02', 'invalidDate'],
])('%s set to %o is refused', (field, value, message) => {
  expect(submit({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});
