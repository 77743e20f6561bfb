import { useTranslation } from 'react-i18next';
import { catalogueCounterpart, catalogueItemFrom, pricedFromCatalogue } from '../../../core/quotes/catalogue';
import type { CatalogItem } from '../../../core/records/catalogItem';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { Button } from '../../components/Button';
import { haptics } from '../../components/haptics';
import { Stack } from '../../components/Stack';
import { useBusiness } from '../../data/business';
import { useCatalogActions } from '../../data/catalogItems';
import { newId } from '../../data/ids';
import { useFormat } from '../../i18n/useFormat';

interface CataloguePriceActionsProps {
  line: QuoteLine;
  items: CatalogItem[];
  onChange: (line: QuoteLine) => void;
  onError: (error: unknown) => void;
}

/** One tap to keep the user's own price for the next quotes, and one to go back to the catalogue's. */
export function CataloguePriceActions({ line, items, onChange, onError }: CataloguePriceActionsProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { business } = useBusiness();
  const catalogue = useCatalogActions();
  const counterpart = catalogueCounterpart(line, items);
  const isOwnPrice =
    ['manual', 'stated'].includes(line.priceOrigin) && line.description !== '' && line.unit.trim() !== '';
  if (counterpart ? counterpart.unitPrice === line.unitPrice : !isOwnPrice) return null;

  async function keepPrice() {
    // A 0 % kept from the days without VAT would go on applying once VAT is charged.
    const vatRate = business.vatMode === 'exempt' ? business.defaultVat : line.vatRate;
    const item = counterpart
      ? { ...counterpart, unitPrice: line.unitPrice }
      : { ...catalogueItemFrom(line, newId()), vatRate };
    await catalogue.save([item]);
    haptics.success();
    onChange(pricedFromCatalogue(line, item));
  }

  return (
    <Stack gap="sm">
      {counterpart && (
        <Button
          compact
          variant="tonal"
          icon="tag-arrow-left-outline"
          label={t('editor.line.backToCatalogue', { price: money(counterpart.unitPrice) })}
          onPress={() => onChange(pricedFromCatalogue(line, counterpart))}
        />
      )}
      {isOwnPrice && (
        <Button
          compact
          variant="tonal"
          icon="tag-plus-outline"
          label={t(counterpart ? 'editor.line.updateCatalogue' : 'editor.line.saveToCatalogue')}
          onPress={() => keepPrice().catch(onError)}
        />
      )}
    </Stack>
  );
}
