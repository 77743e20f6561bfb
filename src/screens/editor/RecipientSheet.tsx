import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { recipientSchema, type Recipient } from '../../../core/records/client';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { useUpgradePrompt } from '../../components/useUpgradePrompt';
import { useClientActions } from '../../data/clients';
import { useKeptForm } from '../../data/keptInput';
import { ClientFields } from '../clients/ClientFields';
import { useClientForm } from '../clients/useClientForm';

interface RecipientSheetProps {
  quoteId: string;
  recipient: Recipient;
  /** `clientId` is `null` for a one-off recipient, who stays out of the directory. */
  onChoose: (recipient: Recipient, clientId: string | null) => void;
  onClose: () => void;
}

export function RecipientSheet({ quoteId, recipient, onChoose, onClose }: RecipientSheetProps) {
  const { t } = useTranslation();
  const clients = useClientActions();
  const promptUpgrade = useUpgradePrompt();
  const [failure, setFailure] = useState<unknown>(null);
  const form = useClientForm(recipient);
  const { control, handleSubmit, formState } = form;
  const forget = useKeptForm({ key: `recipient/${quoteId}` }, form);

  function close() {
    forget();
    onClose();
  }

  const save = handleSubmit(async (details) => {
    function choose(clientId: string | null) {
      forget();
      onChoose(recipientSchema.parse(details), clientId);
    }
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
      onClose={close}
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
