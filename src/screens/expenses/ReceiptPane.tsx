import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fileNamePart } from '../../../core/exports/zip';
import { FILE_EXTENSIONS } from '../../../core/records/media';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row, RowGroup } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Bone } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { toast } from '../../components/toast';
import { useMedia, useMediaUri } from '../../data/media';
import { usePdfPicture } from '../../data/receipts';
import { useServices } from '../../services';
import { size, space } from '../../theme';
import { ZoomableImage } from './ZoomableImage';

const SHARE_OF_WINDOW = 0.26;

export function ReceiptPane({ receiptKey, onRemove }: { receiptKey: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const media = useMedia();
  const stored = useMediaUri(receiptKey);
  const isPdf = stored.type === 'application/pdf';
  const picture = usePdfPicture(isPdf ? receiptKey : null);
  const { uri } = isPdf ? picture : stored;
  const [enlarged, setEnlarged] = useState(false);
  const height = Math.max(useWindowDimensions().height * SHARE_OF_WINDOW, 3 * size.field);
  const title = t('expenses.receipt.title');

  async function share() {
    const file = await media.read(receiptKey);
    const name = `${fileNamePart(title)}.${FILE_EXTENSIONS[file.type]}`;
    await sharing.shareFile({ name, mimeType: file.type, content: file.bytes });
  }
  const onShare = () => share().catch(toast.error);

  if (stored.failed) return <Banner icon="cloud-off-outline" message={t('expenses.receipt.unavailable')} />;
  if (!stored.uri || picture.isDrawing) return <Bone height={height} />;
  if (!uri) {
    return (
      <RowGroup>
        <Row
          icon="file-pdf-box"
          title={t('expenses.receipt.pdf')}
          subtitle={t('expenses.receipt.openPdf')}
          onPress={onShare}
          trailing={
            <IconButton icon="close" color="muted" label={t('expenses.receipt.remove')} onPress={onRemove} />
          }
        />
      </RowGroup>
    );
  }

  return (
    <View style={{ height }}>
      <ZoomableImage
        uri={uri}
        label={title}
        buttons="right"
        action={
          <IconButton
            icon="arrow-expand"
            label={t('expenses.receipt.enlarge')}
            onPress={() => setEnlarged(true)}
          />
        }
      />
      <Sheet
        tall
        scroll={false}
        title={title}
        visible={enlarged}
        onClose={() => setEnlarged(false)}
        footer={
          <Stack row gap="sm">
            <Button grow variant="danger" label={t('common.remove')} onPress={onRemove} />
            <Button
              grow
              variant="secondary"
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={onShare}
            />
          </Stack>
        }
      >
        <View style={styles.enlarged}>
          <ZoomableImage uri={uri} label={title} buttons="below" />
        </View>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ enlarged: { flex: 1, padding: space.sm } });
