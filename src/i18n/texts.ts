import type { Locale } from '../../core/text/locale';
import * as account from './account';
import * as activity from './activity';
import * as business from './business';
import * as catalogue from './catalogue';
import * as clients from './clients';
import * as common from './common';
import * as documents from './documents';
import * as editor from './editor';
import * as errors from './errors';
import * as expenses from './expenses';
import * as home from './home';
import * as invoices from './invoices';
import * as quotes from './quotes';
import * as sync from './sync';
import * as validation from './validation';

/** French puts a space inside « » and before ? ! : ; and a line must not break there. */
const withFirmSpaces = <Texts>(texts: Texts): Texts =>
  JSON.parse(
    JSON.stringify(texts)
      .replace(/ ([?!:;»])/g, '\u00a0$1')
      .replace(/« /g, '«\u00a0'),
  );

export const textsIn = (locale: Locale) =>
  withFirmSpaces({
    account: account[locale],
    activity: activity[locale],
    business: business[locale],
    catalogue: catalogue[locale],
    clients: clients[locale],
    common: common[locale],
    documents: documents[locale],
    editor: editor[locale],
    errors: errors[locale],
    expenses: expenses[locale],
    home: home[locale],
    invoices: invoices[locale],
    quotes: quotes[locale],
    sync: sync[locale],
    validation: validation[locale],
  });
