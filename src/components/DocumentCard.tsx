import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Cents } from '../../core/money/amounts';
import { useFormat } from '../i18n/useFormat';
import { space } from '../theme';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';

interface DocumentCardProps {
  client: string | undefined;
  title: string;
  amount: Cents;
  /** The amount is no money to come: declined, expired or cancelled. */
  isVoid: boolean;
  badge: ReactNode;
  caption: string;
  onPress: () => void;
  /** A button of its own, in the bottom corner. */
  accessory?: ReactNode;
}

/** A quote or an invoice in a list. */
export function DocumentCard({
  client,
  title,
  amount,
  isVoid,
  badge,
  caption,
  onPress,
  accessory,
}: DocumentCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      <Card style={styles.card} onPress={onPress}>
        <Stack row>
          <Text variant="subheading" color={client ? 'text' : 'muted'} numberOfLines={1} style={styles.fill}>
            {client ?? t('common.noClient')}
          </Text>
          <Text variant="figureSmall" color={isVoid ? 'muted' : 'money'}>
            {format.money(amount)}
          </Text>
        </Stack>
        <Text color="muted" numberOfLines={1}>
          {title}
        </Text>
        <Stack row gap="sm" style={[styles.foot, !!accessory && styles.besideAccessory]}>
          {badge}
          <Text variant="caption" color="muted" numberOfLines={2} style={styles.fill}>
            {caption}
          </Text>
        </Stack>
      </Card>
      {!!accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  fill: { flex: 1 },
  foot: { marginTop: space.sm },
  besideAccessory: { marginRight: space.xxl },
  accessory: { position: 'absolute', right: 0, bottom: space.xs },
});
