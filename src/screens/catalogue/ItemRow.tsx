import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CatalogItem } from '../../../core/records/catalogItem';
import { joined } from '../../../core/text/phrases';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useVatMode } from '../../data/business';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import { TYPE_ICONS } from './ItemChoices';

export function ItemRow({ item, onPress }: { item: CatalogItem; onPress: (item: CatalogItem) => void }) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const vat = useVatMode() === 'exempt' ? null : t('common.totals.vatAt', { rate: percent(item.vatRate) });
  return (
    <Touchable style={styles.row} onPress={() => onPress(item)}>
      <Text variant="strong">{item.name}</Text>
      <Stack row gap="xs">
        <Icon name={TYPE_ICONS[item.type]} size={16} color="accent" />
        <Text variant="small" color="muted" style={styles.type}>
          {joined(t(`common.lineType.${item.type}`), vat)}
        </Text>
        <Text variant="figureSmall" color="money">
          {money(item.unitPrice)}
        </Text>
        <Text variant="small" color="muted">{`/ ${item.unit}`}</Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  type: { flex: 1 },
});
