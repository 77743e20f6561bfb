import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BLANK_RECIPIENT, recipientOf, type Recipient } from '../../../core/records/client';
import type { Quote } from '../../../core/records/quote';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useListProps } from '../../components/screenLayout';
import { SearchBox } from '../../components/SearchBox';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { searchClients, useClients } from '../../data/clients';
import { RecipientSheet } from './RecipientSheet';
import { useQuoteEditing } from './useQuoteEditing';

export function ClientPicker({ quote, onClose }: { quote: Quote; onClose: () => void }) {
  const { t } = useTranslation();
  const listProps = useListProps();
  const { clients, ready } = useClients();
  const { change } = useQuoteEditing(quote.id);
  const [query, setQuery] = useState('');
  const [written, setWritten] = useState<Recipient | null>(null);
  const searched = useDeferredValue(query);
  const shown = useMemo(() => searchClients(clients, searched), [clients, searched]);

  function choose(recipient: Recipient | null, clientId: string | null) {
    change({ recipient, clientId });
    onClose();
  }

  if (written)
    return (
      <RecipientSheet
        quoteId={quote.id}
        recipient={written}
        onChoose={choose}
        onClose={() => setWritten(null)}
      />
    );

  const name = query.trim();
  const oneOff = ready && !clients.some(({ id }) => id === quote.clientId) ? quote.recipient : null;
  return (
    <Sheet
      tall
      scroll={false}
      title={t('editor.client.choose')}
      onClose={onClose}
      footer={
        quote.recipient && (
          <Button compact variant="text" label={t('editor.client.none')} onPress={() => choose(null, null)} />
        )
      }
    >
      <FlatList
        {...listProps}
        data={shown}
        renderItem={({ item: client }) => (
          <Card flush>
            <Row
              leading={<Avatar name={client.name} />}
              title={client.name}
              subtitle={client.company || client.phone || client.email}
              chevron={false}
              value={client.id === quote.clientId && <Icon name="check-circle" color="money" />}
              onPress={() => choose(recipientOf(client), client.id)}
            />
          </Card>
        )}
        ListHeaderComponent={
          <>
            <SearchBox label={t('editor.client.search')} value={query} onChange={setQuery} />
            {oneOff && (
              <Button
                variant="tonal"
                icon="account-edit-outline"
                label={t('editor.client.editOneOff', { name: oneOff.name })}
                onPress={() => setWritten(oneOff)}
              />
            )}
            <Button
              variant="dashed"
              icon="account-plus-outline"
              label={name ? t('editor.client.newNamed', { name }) : t('editor.client.new')}
              onPress={() => setWritten({ ...BLANK_RECIPIENT, name })}
            />
          </>
        }
        ListEmptyComponent={
          <Text color="muted" align="center">
            {t(clients.length > 0 ? 'common.noResults.title' : 'editor.client.empty')}
          </Text>
        }
      />
    </Sheet>
  );
}
