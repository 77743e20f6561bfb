import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { addressedTo } from '../../../core/quotes/recipient';
import { type Client } from '../../../core/records/client';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { QuoteCard } from '../../components/QuoteCard';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { useListProps } from '../../components/screenLayout';
import { SectionLabel } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useClient, useClientActions } from '../../data/clients';
import { useJobInput } from '../../data/jobInput';
import { useQuoteActions, useQuotes } from '../../data/quotes';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ClientInvoices } from './ClientInvoices';
import { ContactCard } from './ContactCard';

function ClientDetail({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listProps = useListProps();
  const actions = useClientActions();
  const job = useJobInput();
  const { create } = useQuoteActions();
  const { quotes: allQuotes } = useQuotes();
  const quotes = useMemo(
    () => allQuotes.filter(({ clientId }) => clientId === client.id),
    [allQuotes, client.id],
  );

  function startQuote() {
    const quote = create(addressedTo(client));
    navigation.push('Quote', { quoteId: quote.id });
  }

  function describeJob() {
    job.change(() => ({ clientId: client.id }));
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  async function remove() {
    await actions.remove(client.id);
    navigation.goBack();
    toast.undo(t('clients.deleted'), () => actions.save(client));
  }

  return (
    <Screen
      title={t('clients.one')}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label={t('clients.edit')}
            onPress={() => navigation.navigate('ClientForm', { clientId: client.id })}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('clients.delete')}
            onPress={() => void remove().catch(toast.error)}
          />
        </>
      }
      footer={
        <Stack row gap="sm">
          <Button variant="secondary" label={t('home.manualQuote')} onPress={startQuote} />
          <Button grow icon="microphone" label={t('clients.dictateQuote')} onPress={describeJob} />
        </Stack>
      }
    >
      <FlatList
        {...listProps}
        data={quotes}
        renderItem={({ item }) => <QuoteCard quote={item} />}
        ListHeaderComponent={
          <>
            <ContactCard client={client} />
            <ClientInvoices clientId={client.id} />
            <SectionLabel title={t('common.tabs.Quotes')} detail={String(quotes.length)} />
          </>
        }
        ListEmptyComponent={
          <Text color="muted" align="center">
            {t('clients.noQuotes')}
          </Text>
        }
      />
    </Screen>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>) {
  const { t } = useTranslation();
  const { client, ready } = useClient(route.params.clientId);
  return client ? <ClientDetail client={client} /> : <MissingRecord title={t('clients.one')} gone={ready} />;
}
