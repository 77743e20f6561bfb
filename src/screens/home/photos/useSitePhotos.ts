import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../core/limits';
import { toast } from '../../../components/toast';
import { useJobInput } from '../../../data/jobInput';
import { useMedia } from '../../../data/media';
import { useServices } from '../../../services';

/** Enough to read the room areas on a plan. */
const maxPixels = 2_500_000;

/** Adds photos to the job being described. */
export function useSitePhotos() {
  const { t } = useTranslation();
  const { filePicker, links } = useServices();
  const media = useMedia();
  const { photoKeys, change } = useJobInput();
  const [denied, setDenied] = useState(false);
  const [adding, setAdding] = useState(false);

  async function add(source: 'takePhoto' | 'chooseImages') {
    const limit = LIMITS.photosPerQuote - photoKeys.length;
    if (limit <= 0) return toast.info(t('home.photos.full'));
    setAdding(true);
    try {
      const picked = await filePicker[source]({ maxPixels, limit });
      setDenied(picked.status === 'denied');
      if (picked.status !== 'picked') return;
      if (picked.files.length > limit) toast.info(t('home.photos.full'));
      for (const file of picked.files.slice(0, limit)) {
        const key = await media.add('photo', file);
        change((input) => ({ photoKeys: [...input.photoKeys, key] }));
      }
    } catch (error) {
      toast.error(error);
    } finally {
      setAdding(false);
    }
  }

  return { add, adding, denied, openSettings: () => links.openSettings().then(() => setDenied(false)) };
}

export type SitePhotos = ReturnType<typeof useSitePhotos>;
