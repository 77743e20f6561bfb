import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Stack } from '../../components/Stack';
import { useMedia } from '../../data/media';
import { useServices } from '../../services';
import { makeStyles, space } from '../../theme';

/** By area, not by the longer side, so that a long till roll stays legible. */
const RECEIPT_SIZE = { maxPixels: 4_000_000 };

const ICONS = { camera: 'camera-outline', library: 'image-outline', file: 'file-outline' } as const;
type Source = keyof typeof ICONS;

interface ReceiptCaptureProps {
  /** The file is safe on the phone, and not on the server. */
  onCaptured: (receiptKey: string) => void;
  /** With it, the camera is the screen's main action and typing is offered beside the other sources. */
  onManual?: () => void;
}

export function ReceiptCapture({ onCaptured, onManual }: ReceiptCaptureProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filePicker, links } = useServices();
  const media = useMedia();

  const pickers = {
    camera: () => filePicker.takePhoto(RECEIPT_SIZE),
    library: () => filePicker.chooseImages({ ...RECEIPT_SIZE, limit: 1 }),
    file: () => filePicker.chooseDocument(RECEIPT_SIZE),
  };
  const capture = useMutation({
    async mutationFn(source: Source) {
      const picked = await pickers[source]();
      const file = picked.status === 'picked' && picked.files[0];
      if (file) onCaptured(await media.add('receipt', file, { hold: true }));
      return picked.status;
    },
  });

  const from = (source: Source) => ({
    label: t(`expenses.capture.${source}`),
    icon: ICONS[source],
    loading: capture.isPending && capture.variables === source,
    onPress: () => capture.mutate(source),
  });
  const minor = { compact: true, grow: true, variant: 'secondary', style: styles.minor } as const;

  return (
    <Stack gap="sm">
      {onManual && <Button {...from('camera')} label={t('expenses.capture.scan')} />}
      <Stack row gap="sm">
        {!onManual && <Button {...minor} {...from('camera')} />}
        <Button {...minor} {...from('library')} />
        <Button {...minor} {...from('file')} />
        {onManual && (
          <Button {...minor} icon="pencil-outline" label={t('expenses.capture.manual')} onPress={onManual} />
        )}
      </Stack>
      {capture.data === 'denied' && (
        <PermissionNotice
          icon="camera-off-outline"
          reason={t('expenses.capture.denied')}
          onOpenSettings={() => links.openSettings().then(capture.reset)}
        />
      )}
      <ErrorNotice error={capture.error} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, raised }) => ({
  minor: { ...raised, backgroundColor: colors.card, paddingHorizontal: space.xs },
}));
