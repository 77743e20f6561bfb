import { useTranslation } from 'react-i18next';
import type { Client } from '../../../core/records/client';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useContact } from './useContact';

const DETAILS = [
  ['phone', 'phone-outline'],
  ['email', 'email-outline'],
  ['address', 'map-marker-outline'],
  ['registrationNo', 'domain'],
  ['notes', 'note-text-outline'],
] as const;

export function ContactCard({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { call, write } = useContact();
  const { name, company, kind, phone, email } = client;
  return (
    <Card>
      <Stack row>
        <Avatar name={name} size={56} />
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          <Text color="muted">{company || t(`clients.kind.${kind}`)}</Text>
        </Stack>
      </Stack>
      {DETAILS.filter(([field]) => client[field] !== '').map(([field, icon]) => (
        <Stack key={field} row align="flex-start">
          <Icon name={icon} size={20} color="muted" />
          <Stack grow>
            <Text selectable>{client[field]}</Text>
          </Stack>
        </Stack>
      ))}
      {!!(phone || email) && (
        <Stack row>
          {!!phone && (
            <Button grow icon="phone" label={t('clients.call')} variant="tonal" onPress={() => call(phone)} />
          )}
          {!!email && (
            <Button
              grow
              icon="email"
              label={t('clients.write')}
              variant="tonal"
              onPress={() => write(email)}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}
