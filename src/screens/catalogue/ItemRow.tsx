import { useTranslation } from 'react-i18next';
import { joined } from '../../../core/documents/heading';
import type { CatalogItem } from '../../../core/records/catalogItem';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVatMode } from '../../data/business';
import { useFormat } from '../../i18n/useFormat';
import { TYPE_ICONS } from './ItemChoices';

export function ItemRow({ item, onPress }: { item: CatalogItem; onPress: (item: CatalogItem) => void }) {
  const { t } = useTranslation();
  const { money, percent } = useFormat();
  const vat = useVatMode() === 'exempt' ? null : t('common.totals.vatAt', { rate: percent(item.vatRate) });
  return (
    <Row
      icon={TYPE_ICONS[item.type]}
      title={item.name}
      subtitle={joined(t(`common.lineType.${item.type}`), vat)}
      chevron={false}
      onPress={() => onPress(item)}
      value={
        <Stack gap="none" align="flex-end">
          <Text variant="figureSmall" color="money">
            {money(item.unitPrice)}
          </Text>
          <Text variant="caption" color="muted">{`/ ${item.unit}`}</Text>
        </Stack>
      }
    />
  );
}
