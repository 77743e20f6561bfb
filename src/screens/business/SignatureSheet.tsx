import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaFile } from '../../../core/records/media';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useBusinessActions } from '../../data/business';
import { space } from '../../theme';
import { SignatureField } from '../documents/SignatureField';

export function SignatureSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { setFile } = useBusinessActions();
  const [signature, setSignature] = useState<MediaFile | null>(null);
  const [error, setError] = useState<unknown>(null);
  return (
    <Sheet
      title={t('business.files.signature.name')}
      subtitle={t('business.branding.signatureHint')}
      scroll={false}
      dirty={!!signature}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={!signature}
          onPress={() => void setFile('signature', signature).then(onClose, setError)}
        />
      }
    >
      <Stack style={{ padding: space.lg }}>
        <SignatureField onChange={setSignature} />
        <ErrorNotice error={error} />
      </Stack>
    </Sheet>
  );
}
