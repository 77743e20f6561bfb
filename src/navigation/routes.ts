import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Period } from '../../core/calendar/periods';
import type { Plan } from '../../core/records/subscription';

export type TabParams = {
  Home: undefined;
  Quotes: { list?: 'quotes' | 'invoices' } | undefined;
  Clients: undefined;
  Expenses: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Quote: { quoteId: string };
  QuotePreview: { quoteId: string };
  SendQuote: { quoteId: string; followUp?: boolean };
  SignQuote: { quoteId: string };
  FollowUps: undefined;

  Invoice: { invoiceId: string };
  InvoicePreview: { invoiceId: string };
  SendInvoice: { invoiceId: string; reminder?: boolean };
  Activity: undefined;
  ActivityRecords:
    | { figure: 'quoted' | 'accepted'; period: Period }
    | { figure: 'outstanding' | 'toInvoice'; period?: undefined };

  Client: { clientId: string };
  ClientForm: { clientId?: string } | undefined;

  Expense: { expenseId?: string; receiptKey?: string } | undefined;
  ExpenseExport: undefined;

  Catalogue: undefined;
  CatalogueStarter: undefined;

  /** `then` is where the user was going when the profile turned out to be incomplete. */
  BusinessProfile:
    | {
        atNotices?: boolean;
        then?: { screen: 'QuotePreview' | 'SendQuote' | 'SignQuote'; quoteId: string };
        focus?: 'vatNo' | 'iban';
      }
    | undefined;
  Branding: undefined;
  Numbering: undefined;
  Subscription: { suggested?: Plan } | undefined;
  DeleteAccount: undefined;
  UnsentWork: undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;
