import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changedFields } from '../../../core/records/changes';
import type { Client } from '../../../core/records/client';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormText } from '../../components/fields/FormFields';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useUpgradePrompt } from '../../components/useUpgradePrompt';
import { useClient, useClientActions } from '../../data/clients';
import { useKeptForm } from '../../data/keptInput';
import type { ScreenProps } from '../../navigation/routes';
import { ClientFields } from './ClientFields';
import { useClientForm } from './useClientForm';

function ClientForm({ client }: { client: Client | null }) {
  const { t } = useTranslation();
  const actions = useClientActions();
  const promptUpgrade = useUpgradePrompt();
  const [opened] = useState(client ?? {});
  const form = useClientForm(client);
  const { control, handleSubmit, formState } = form;
  const forget = useKeptForm({ key: `client/${client?.id ?? 'new'}` }, form);
  const leave = useDiscardGuard(formState.isDirty, { onLeave: forget });

  const save = handleSubmit(async (details) => {
    try {
      if (client) actions.save({ ...client, ...changedFields(opened, details) });
      else await actions.create(details);
      toast.success(t('clients.saved'));
      leave();
    } catch (error) {
      if (!promptUpgrade(error)) toast.error(error);
    }
  });

  return (
    <Screen
      title={t(client ? 'clients.edit' : 'clients.new')}
      footer={
        <Button label={t('common.save')} loading={formState.isSubmitting} onPress={() => void save()} />
      }
    >
      <Card>
        <ClientFields control={control} />
      </Card>
      <Card>
        <FormText
          control={control}
          name="notes"
          label={t('clients.fields.notes')}
          hint={t('clients.notesHint')}
          multiline
          optional
        />
      </Card>
    </Screen>
  );
}

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>) {
  const { t } = useTranslation();
  const clientId = route.params?.clientId;
  const { client, ready } = useClient(clientId);
  return clientId && !client ? (
    <MissingRecord title={t('clients.one')} gone={ready} />
  ) : (
    <ClientForm client={client} />
  );
}
