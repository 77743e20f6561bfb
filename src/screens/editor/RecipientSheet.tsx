import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { recipientSchema, type Recipient } from '../../../core/records/client';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { useUpgradePrompt } from '../../components/useUpgradePrompt';
import { useClientActions } from '../../data/clients';
import { ClientFields, useClientForm } from '../clients/ClientFields';

interface RecipientSheetProps {
  recipient: Recipient;
  /** `clientId` is `null` for a one-off recipient, who stays out of the directory. */
  onChoose: (recipient: Recipient, clientId: string | null) => void;
  onClose: () => void;
}

export function RecipientSheet({ recipient, onChoose, onClose }: RecipientSheetProps) {
  const { t } = useTranslation();
  const clients = useClientActions();
  const promptUpgrade = useUpgradePrompt();
  const [failure, setFailure] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useClientForm(recipient);

  const save = handleSubmit(async (details) => {
    const choose = (clientId: string | null) => onChoose(recipientSchema.parse(details), clientId);
    try {
      choose((await clients.create(details)).id);
    } catch (error) {
      const oneOff = { label: t('editor.client.oneOff'), onPress: () => choose(null) };
      if (!promptUpgrade(error, oneOff)) setFailure(error);
    }
  });

  return (
    <Sheet
      tall
      title={t('editor.client.new')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={failure} />
          <Button label={t('editor.client.create')} loading={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <ClientFields control={control} />
    </Sheet>
  );
}
