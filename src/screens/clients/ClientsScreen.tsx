import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { Client } from '../../../core/records/client';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyList } from '../../components/EmptyList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useListProps } from '../../components/screenLayout';
import { SearchBox } from '../../components/SearchBox';
import { searchClients, useClients } from '../../data/clients';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useContact } from './useContact';

const ClientCard = memo(function ClientCard({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { call } = useContact();
  const { id, name, company, phone, email } = client;
  return (
    <Card flush>
      <Row
        title={name}
        subtitle={company || phone || email}
        leading={<Avatar name={name} />}
        onPress={() => navigation.navigate('Client', { clientId: id })}
        trailing={
          phone !== '' && (
            <IconButton
              icon="phone"
              variant="tonal"
              label={t('clients.callName', { name })}
              onPress={() => call(phone)}
            />
          )
        }
      />
    </Card>
  );
});

export function ClientsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listProps = useListProps();
  const { clients, ready } = useClients();
  const [query, setQuery] = useState('');
  const shown = useMemo(() => searchClients(clients, query), [clients, query]);
  const add = {
    icon: 'plus',
    label: t('clients.new'),
    onPress: () => navigation.navigate('ClientForm'),
  } as const;
  const hasClients = clients.length > 0;

  const empty = (
    <EmptyList ready={ready} isFiltered={hasClients}>
      <EmptyState
        icon="account-group-outline"
        title={t('clients.empty.title')}
        message={t('clients.empty.message')}
        action={{ ...add, label: t('clients.empty.action') }}
      />
    </EmptyList>
  );

  return (
    <Screen
      title={t('common.tabs.Clients')}
      actions={<IconButton {...add} variant="primary" />}
      scroll={false}
    >
      <FlatList
        {...listProps}
        data={shown}
        renderItem={({ item }) => <ClientCard client={item} />}
        ListHeaderComponent={
          hasClients ? (
            <SearchBox value={query} onChange={setQuery} placeholder={t('clients.search')} />
          ) : null
        }
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}
