import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { letterSchema, type Letter } from '../../../core/api/documents';
import type { DocumentModel } from '../../../core/documents/model';
import type { Client } from '../../../core/records/client';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormText } from '../../components/fields/FormFields';
import { EMAIL_INPUT } from '../../components/fields/inputKinds';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useKeptForm } from '../../data/keptInput';
import { useClientActions } from '../../data/clients';
import { useFormat } from '../../i18n/useFormat';

interface LetterScreenProps {
  title: string;
  /** The document that goes with the letter. */
  model: DocumentModel;
  prepared: Letter;
  /** A client who has no email yet keeps the one that the letter goes to. */
  client: Client | null;
  send: (letter: Letter) => Promise<unknown>;
  /** Where to go once it is sent; back, unless given. */
  onSent?: () => void;
  notice?: ReactNode;
}

export function LetterScreen({ title, model, prepared, client, send, onSent, notice }: LetterScreenProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const clients = useClientActions();
  const { business, totals } = model.content;
  const form = useForm({ resolver: zodResolver(letterSchema), defaultValues: prepared });
  const { control, handleSubmit, formState } = form;
  const key = `letter/${JSON.stringify([useRoute().params, title])}`;
  const forget = useKeptForm({ key, about: [prepared.to, totals.ttc] }, form);
  const leave = useDiscardGuard(formState.isDirty, { onLeave: forget });
  const sending = useMutation({ mutationFn: (letter: Letter) => send(letter) });

  const submit = handleSubmit((letter) =>
    sending.mutate(letter, {
      onSuccess() {
        toast.success(t('documents.letter.sent', { email: letter.to }));
        leave(onSent);
        if (client?.email === '') clients.save({ ...client, email: letter.to });
      },
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={sending.error} />
      <Button
        icon="send-outline"
        label={t(sending.isError ? 'common.retry' : 'common.send')}
        loading={sending.isPending}
        onPress={() => submit()}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {notice}
      <RowGroup>
        <Row
          icon="paperclip"
          title={model.content.number ?? model.kind}
          subtitle={t(
            `documents.letter.${business.insuranceCertificateKey ? 'attachedWithCertificate' : 'attached'}`,
          )}
          value={
            <Text variant="figureSmall" color="money">
              {money(totals.ttc)}
            </Text>
          }
        />
      </RowGroup>
      <FormText
        control={control}
        name="to"
        label={t('documents.letter.to')}
        {...EMAIL_INPUT}
        autoFocus={prepared.to === ''}
      />
      <FormText control={control} name="subject" label={t('documents.letter.subject')} />
      <FormText
        control={control}
        name="message"
        label={t('documents.letter.message')}
        hint={t('documents.letter.replies')}
        multiline
        lines={12}
      />
    </Screen>
  );
}
