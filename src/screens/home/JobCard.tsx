import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useJobInput, type JobInput } from '../../data/jobInput';
import { useMedia } from '../../data/media';
import { UNDO_GRACE_MS } from '../../data/sync/media';
import { LIMITS } from '../../../core/limits';
import { space } from '../../theme';
import { DescriptionCard } from './DescriptionCard';
import type { Dictation } from './dictation/useDictation';
import { JobClient } from './JobClient';
import { PhotoStrip } from './photos/PhotoStrip';
import type { SitePhotos } from './photos/useSitePhotos';

interface JobCardProps {
  dictation: Dictation;
  photos: SitePhotos;
  /** The job is being turned into a quote. */
  locked: boolean;
}

/** The job being described: its words, what was understood of them, and its photos. */
export function JobCard({ dictation, photos, locked }: JobCardProps) {
  const { t } = useTranslation();
  const media = useMedia();
  const { text, photoKeys, change } = useJobInput();
  const busy = locked || dictation.busy;

  function discard(part: Omit<JobInput, 'clientId'>, message: string) {
    change(() => ({
      text: part.text ? '' : text,
      photoKeys: photoKeys.filter((key) => !part.photoKeys.includes(key)),
    }));
    part.photoKeys.forEach((key) => media.remove(key, { afterMs: UNDO_GRACE_MS }));
    toast.undo(message, () => {
      part.photoKeys.forEach(media.cancelRemoval);
      change((since) => ({
        text: [part.text, since.text].filter(Boolean).join(' '),
        photoKeys: [...since.photoKeys, ...part.photoKeys].slice(0, LIMITS.photosPerQuote),
      }));
    });
  }

  return (
    <DescriptionCard
      label={t('home.description')}
      placeholder={t('home.typeInstead')}
      value={text}
      onChange={(typed) => change(() => ({ text: typed }))}
      dictation={dictation}
      readOnly={locked}
      header={<JobClient locked={locked} />}
    >
      <PhotoStrip
        photoKeys={photoKeys}
        onRemove={
          busy ? undefined : (key) => discard({ text: '', photoKeys: [key] }, t('home.photos.removed'))
        }
      />
      <Stack row gap="sm" style={styles.tools}>
        <IconButton
          icon="camera-outline"
          variant="tonal"
          label={t('home.photos.take')}
          disabled={busy || photos.adding}
          onPress={() => photos.add('takePhoto')}
        />
        <IconButton
          icon="image-multiple-outline"
          variant="tonal"
          label={t('home.photos.choose')}
          disabled={busy || photos.adding}
          onPress={() => photos.add('chooseImages')}
        />
        <Text variant="small" color="muted" style={styles.count}>
          {photoKeys.length > 0 && !photos.adding
            ? t('home.photos.count', { count: photoKeys.length })
            : t(photos.adding ? 'common.loading' : 'home.photos.title')}
        </Text>
        {(text !== '' || photoKeys.length > 0) && (
          <Button
            variant="text"
            compact
            label={t('home.clear')}
            disabled={busy}
            onPress={() => discard({ text, photoKeys }, t('home.cleared'))}
          />
        )}
      </Stack>
    </DescriptionCard>
  );
}

const styles = StyleSheet.create({
  tools: { paddingTop: space.xs, paddingLeft: space.md, paddingRight: space.xs, paddingBottom: space.md },
  count: { flex: 1 },
});
