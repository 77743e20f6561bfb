import { useTranslation } from 'react-i18next';
import type { PriceListItem } from '../../../core/drafting/priceList';
import type { Cents } from '../../../core/money/amounts';
import { priceSchema } from '../../../core/records/fields';
import { Card } from '../../components/Card';
import { MoneyField } from '../../components/fields/NumberFields';
import { ToggleRow } from '../../components/ToggleRow';
import { useVatMode } from '../../data/business';
import { useFormat } from '../../i18n/useFormat';
import { vatWording } from '../../i18n/vatWording';

/** The price typed for a ticked job; `undefined` while it is not ticked. */
export type TickedPrice = Cents | null | undefined;

interface StarterRowProps {
  job: PriceListItem;
  price: TickedPrice;
  onChange: (price: TickedPrice) => void;
}

export function StarterRow({ job, price, onChange }: StarterRowProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const vatMode = useVatMode();
  return (
    <Card>
      <ToggleRow
        kind="checkbox"
        label={job.name}
        hint={`${t(`common.lineType.${job.type}`)} · ${money(job.unitPrice)} / ${job.unit}`}
        value={price !== undefined}
        onChange={(ticked) => onChange(ticked ? job.unitPrice : undefined)}
      />
      {price !== undefined && (
        <MoneyField
          label={t('catalogue.starter.pricePer', { unit: job.unit, ...vatWording(vatMode) })}
          aria-label={t('catalogue.starter.priceOf', { name: job.name })}
          value={price}
          onChange={onChange}
          error={priceSchema.safeParse(price).error?.issues[0]?.message}
        />
      )}
    </Card>
  );
}
