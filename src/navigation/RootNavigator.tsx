import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { SubscriptionScreen } from '../screens/account/SubscriptionScreen';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { ActivityRecordsScreen } from '../screens/activity/ActivityRecordsScreen';
import { BrandingScreen } from '../screens/business/BrandingScreen';
import { BusinessProfileScreen } from '../screens/business/BusinessProfileScreen';
import { NumberingScreen } from '../screens/business/NumberingScreen';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { CatalogueStarterScreen } from '../screens/catalogue/CatalogueStarterScreen';
import { ClientScreen } from '../screens/clients/ClientScreen';
import { ClientFormScreen } from '../screens/clients/ClientFormScreen';
import { FollowUpsScreen } from '../screens/documents/FollowUpsScreen';
import { QuotePreviewScreen } from '../screens/documents/QuotePreviewScreen';
import { SendQuoteScreen } from '../screens/documents/SendQuoteScreen';
import { SignQuoteScreen } from '../screens/documents/SignQuoteScreen';
import { QuoteScreen } from '../screens/editor/QuoteScreen';
import { ExpenseScreen } from '../screens/expenses/ExpenseScreen';
import { ExpenseExportScreen } from '../screens/expenses/ExpenseExportScreen';
import { InvoiceScreen } from '../screens/invoices/InvoiceScreen';
import { InvoicePreviewScreen } from '../screens/invoices/InvoicePreviewScreen';
import { SendInvoiceScreen } from '../screens/invoices/SendInvoiceScreen';
import { UnsentWorkScreen } from '../screens/sync/UnsentWorkScreen';
import { Root, RootStack } from './RootStack';
import { Tabs } from './Tabs';

/** With Metro's inline requires, `getComponent` loads a screen's code when it is first opened. */
export function RootNavigator() {
  return (
    <RootStack>
      <Root.Screen name="Tabs" component={Tabs} />
      <Root.Screen name="Quote" getComponent={() => QuoteScreen} />
      <Root.Screen name="QuotePreview" getComponent={() => QuotePreviewScreen} />
      <Root.Screen name="SendQuote" getComponent={() => SendQuoteScreen} />
      <Root.Screen
        name="SignQuote"
        getComponent={() => SignQuoteScreen}
        options={{ gestureEnabled: false }}
      />
      <Root.Screen name="FollowUps" getComponent={() => FollowUpsScreen} />
      <Root.Screen name="Invoice" getComponent={() => InvoiceScreen} />
      <Root.Screen name="InvoicePreview" getComponent={() => InvoicePreviewScreen} />
      <Root.Screen name="SendInvoice" getComponent={() => SendInvoiceScreen} />
      <Root.Screen name="Activity" getComponent={() => ActivityScreen} />
      <Root.Screen name="ActivityRecords" getComponent={() => ActivityRecordsScreen} />
      <Root.Screen name="Client" getComponent={() => ClientScreen} />
      <Root.Screen name="ClientForm" getComponent={() => ClientFormScreen} />
      <Root.Screen name="Expense" getComponent={() => ExpenseScreen} />
      <Root.Screen name="ExpenseExport" getComponent={() => ExpenseExportScreen} />
      <Root.Screen name="Catalogue" getComponent={() => CatalogueScreen} />
      <Root.Screen name="CatalogueStarter" getComponent={() => CatalogueStarterScreen} />
      <Root.Screen name="BusinessProfile" getComponent={() => BusinessProfileScreen} />
      <Root.Screen name="Branding" getComponent={() => BrandingScreen} />
      <Root.Screen name="Numbering" getComponent={() => NumberingScreen} />
      <Root.Screen name="Subscription" getComponent={() => SubscriptionScreen} />
      <Root.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Root.Screen name="UnsentWork" getComponent={() => UnsentWorkScreen} />
    </RootStack>
  );
}
