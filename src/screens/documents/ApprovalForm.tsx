import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useRef, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import * as z from 'zod';
import { approvalSchema, signQuote } from '../../../core/api/documents';
import { documentName } from '../../../core/documents/model';
import { choicesOffered, isForConsumer } from '../../../core/documents/quote/approval';
import { certifications, quoteDocument } from '../../../core/documents/quote/document';
import { signedContent, type QuoteSources } from '../../../core/documents/quote/snapshot';
import { QUOTE_WORDING } from '../../../core/documents/quote/wording';
import type { QuoteSnapshot } from '../../../core/records/issuedQuote';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormText } from '../../components/fields/FormFields';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useDocumentImages } from '../../data/documentImages';
import { useQuoteCall } from '../../data/issuedQuotes';
import { useKeptForm } from '../../data/keptInput';
import { useServices } from '../../services';
import { DocumentView } from './DocumentView';
import { QuoteSummary } from './QuoteSummary';
import { SignatureField } from './SignatureField';

const formSchema = approvalSchema.extend({ signatureBase64: z.string().min(1, 'errors.signatureNeeded') });

interface ApprovalFormProps {
  sources: QuoteSources;
  snapshot: QuoteSnapshot;
  hasChanged: boolean;
}

export function ApprovalForm({ sources, snapshot, hasChanged }: ApprovalFormProps) {
  const { t } = useTranslation();
  const { sha256 } = useServices();
  const sign = useQuoteCall(signQuote, sources);
  const page = useRef<KeyboardAwareScrollViewRef>(null);
  const [isDrawing, setDrawing] = useState(false);
  const [isReading, setReading] = useState(false);
  const words = QUOTE_WORDING[snapshot.locale];

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      signerName: snapshot.recipient?.name ?? '',
      signatureBase64: '',
      earlyStartRequested: false,
      emergencyRepair: false,
      keepsReplacedParts: false,
    },
  });
  const { control, handleSubmit, formState } = form;
  const content = signedContent(snapshot);
  const forget = useKeptForm({ key: `approval/${sources.quote.id}`, about: content }, form);
  useDiscardGuard(formState.isDirty, { onLeave: forget });
  const signing = useMutation({
    mutationFn: async (approval: z.output<typeof formSchema>) =>
      sign({ ...approval, contentHash: await sha256(content) }),
    onSuccess: forget,
  });
  const submit = () =>
    handleSubmit(
      (approval) => signing.mutate(approval),
      () => page.current?.scrollToEnd(),
    )();

  const footer = (
    <>
      {hasChanged && !formState.isDirty && (
        <Banner alert tone="warning" message={t('errors.contentChanged')} />
      )}
      <ErrorNotice error={signing.error} />
      <Button icon="check" label={t('common.confirm')} loading={signing.isPending} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('documents.sign.title')} scrollRef={page} scrollEnabled={!isDrawing} footer={footer}>
      <QuoteSummary snapshot={snapshot} />
      <Button
        variant="secondary"
        icon="text-box-outline"
        label={t('documents.sign.read')}
        onPress={() => setReading(true)}
      />
      {isReading && <WholeQuote snapshot={snapshot} onClose={() => setReading(false)} />}

      {isForConsumer(snapshot) && (
        <Card>
          <Text variant="small">{t('documents.sign.withdrawal')}</Text>
          {choicesOffered(snapshot).map(({ name, text }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <ToggleRow
                  kind="checkbox"
                  label={t(`documents.sign.${name}`)}
                  hint={text}
                  value={!!field.value}
                  onChange={field.onChange}
                />
              )}
            />
          ))}
        </Card>
      )}

      <Card>
        <Text role="heading" aria-level={2} variant="title">
          {words.approval}
        </Text>
        {[`${words.approvalText} ${t('documents.sign.electronicCopy')}`, ...certifications(snapshot)].map(
          (statement) => (
            <Text key={statement} variant="small" color="muted">
              {statement}
            </Text>
          ),
        )}
        <FormText
          control={control}
          name="signerName"
          label={t('documents.sign.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="signatureBase64"
          render={({ field, fieldState }) => (
            <SignatureField
              error={fieldState.error?.message}
              pngBase64={field.value}
              onDrawingChange={setDrawing}
              onChange={(signature) => field.onChange(signature ? fromByteArray(signature.bytes) : '')}
            />
          )}
        />
      </Card>
    </Screen>
  );
}

function WholeQuote({ snapshot, onClose }: { snapshot: QuoteSnapshot; onClose: () => void }) {
  const images = useDocumentImages(snapshot.business);
  const model = quoteDocument(snapshot, images);
  return (
    <Sheet tall scroll={false} title={documentName(model)} onClose={onClose}>
      <DocumentView model={model} images={images} initialLayout="reading" />
    </Sheet>
  );
}
