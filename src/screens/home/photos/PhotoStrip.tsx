import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useUpload } from '../../../data/media';
import { makeStyles, radius, size, space } from '../../../theme';
import { Photo } from './Photo';

function Thumbnail({
  photoKey,
  number,
  onRemove,
}: {
  photoKey: string;
  number: number;
  onRemove?: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, progress } = useUpload(photoKey);
  return (
    <Photo photoKey={photoKey} label={t('home.photos.photo', { number })} style={styles.thumbnail}>
      {status === 'uploading' && (
        <View style={styles.progress}>
          <ProgressBar value={progress} label={t('home.photos.uploading', { number })} />
        </View>
      )}
      {(status === 'waiting' || status === 'refused') && (
        <Text variant="tab" color="warning" align="center" style={styles.problem}>
          {t(status === 'waiting' ? 'common.needsConnection' : 'home.photos.refused')}
        </Text>
      )}
      {onRemove && (
        <Touchable aria-label={t('home.photos.remove', { number })} onPress={onRemove} style={styles.remove}>
          <View style={styles.cross}>
            <Icon name="close" size={16} color="onBar" />
          </View>
        </Touchable>
      )}
    </Photo>
  );
}

export function PhotoStrip({
  photoKeys,
  onRemove,
}: {
  photoKeys: string[];
  onRemove?: (key: string) => void;
}) {
  const styles = useStyles();
  if (photoKeys.length === 0) return null;
  return (
    <Stack row wrap gap="sm" style={styles.strip}>
      {photoKeys.map((key, index) => (
        <Thumbnail key={key} photoKey={key} number={index + 1} onRemove={onRemove && (() => onRemove(key))} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: { paddingHorizontal: space.md, paddingBottom: space.sm },
  thumbnail: { width: '31.5%', aspectRatio: 4 / 3 },
  progress: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
  problem: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 2,
    backgroundColor: colors.warningTint,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.bar },
}));
