import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { radius, useTheme } from '../theme';
import { Card } from './Card';
import { Stack } from './Stack';

export function Bone({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius.badge, backgroundColor: colors.neutralTint }} />;
}

/** Stands in for cards that are being read. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (cards + 1) }}>
          <Stack row justify="space-between">
            <Bone width="45%" height={18} />
            <Bone width="22%" height={18} />
          </Stack>
          <Bone width="70%" />
          <Bone width="30%" />
        </Card>
      ))}
    </Stack>
  );
}
