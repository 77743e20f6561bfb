import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useClient } from '../../data/clients';
import { useJobInput } from '../../data/jobInput';
import { space } from '../../theme';

/** Whom the job is for, when it was started from their page. */
export function JobClient({ locked }: { locked: boolean }) {
  const { t } = useTranslation();
  const { clientId, change } = useJobInput();
  const { client } = useClient(clientId);
  if (!client) return null;
  return (
    <Stack row gap="sm" style={styles.row}>
      <Avatar name={client.name} size={32} />
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {t('home.forClient', { name: client.name })}
      </Text>
      <IconButton
        icon="close"
        color="muted"
        disabled={locked}
        label={t('editor.client.none')}
        onPress={() => change(() => ({ clientId: null }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.xs, paddingLeft: space.md, paddingRight: space.xs },
  name: { flex: 1 },
});
