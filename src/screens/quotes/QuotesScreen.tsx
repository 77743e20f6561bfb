import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useQuoteActions } from '../../data/quotes';
import type { TabParams } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { space } from '../../theme';
import { InvoiceList } from '../invoices/InvoiceList';
import { QuoteList } from './QuoteList';

const LISTS = ['quotes', 'invoices'] as const;

export function QuotesScreen({ route, navigation: tab }: BottomTabScreenProps<TabParams, 'Quotes'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const quotes = useQuoteActions();
  const shown = route.params?.list ?? 'quotes';
  return (
    <Screen
      scroll={false}
      title={
        <Segmented
          label={t('quotes.lists.label')}
          options={LISTS.map((value) => ({ value, label: t(`quotes.lists.${value}`) }))}
          value={shown}
          onChange={(list) => tab.setParams({ list })}
        />
      }
      actions={
        <IconButton
          icon="plus"
          variant="primary"
          label={t('quotes.new')}
          style={styles.add}
          onPress={() => navigation.navigate('Quote', { quoteId: quotes.create().id })}
        />
      }
    >
      {shown === 'quotes' ? <QuoteList /> : <InvoiceList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { marginLeft: space.sm, marginRight: space.xs } });
