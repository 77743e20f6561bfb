import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lineTotal, type VatMode } from '../../../core/money/totals';
import { filledFromCatalogue } from '../../../core/quotes/catalogue';
import { editLine, valuesOfLine, withLine, withoutLine } from '../../../core/quotes/lines';
import type { Quote } from '../../../core/records/quote';
import { printedLineSchema, type QuoteLine } from '../../../core/records/quoteLine';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormText } from '../../components/fields/FormFields';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { useCatalogItems } from '../../data/catalogItems';
import { useQuoteActions } from '../../data/quotes';
import { useFormat } from '../../i18n/useFormat';
import { vatWording } from '../../i18n/vatWording';
import { CataloguePriceActions } from './CataloguePriceActions';
import { CatalogueSuggestions } from './CatalogueSuggestions';
import { Classification, Figures } from './LineFields';
import { AssumptionNotice, LineReasons } from './LineReasons';
import { LiveTotals } from './LiveTotals';
import { useLiveForm } from './useLiveForm';
import { useQuoteEditing } from './useQuoteEditing';

const lineFormSchema = printedLineSchema.extend({
  description: printedLineSchema.shape.description.trim().min(1, 'required'),
});
/** A line that has no price yet may be left so, marked "price needed". */
const unpricedFormSchema = lineFormSchema.extend({ unitPrice: lineFormSchema.shape.unitPrice.nullable() });

interface LineSheetProps {
  quote: Quote;
  /** A new line joins the quote once it has a description. */
  line: QuoteLine;
  vatMode: VatMode;
  onClose: () => void;
}

export function LineSheet({ quote, line: opened, vatMode, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { update } = useQuoteActions();
  const { deleteLine } = useQuoteEditing(quote.id);
  const { items } = useCatalogItems();
  const saved = quote.lines.find(({ id }) => id === opened.id);
  const [isNew] = useState(!saved);
  // Typing is compared with `base`, so that putting a value back restores its badge and workings.
  const [base, setBase] = useState(opened);
  const [line, setLine] = useState(opened);
  const [describing, setDescribing] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);

  function store(next: QuoteLine) {
    update(quote.id, ({ lines }) => ({
      lines: isNew && next.description === '' ? withoutLine(lines, next.id) : withLine(lines, next),
    }));
    setLine(next);
    setFailure(null);
  }

  const schema = base.priceOrigin === 'needed' ? unpricedFormSchema : lineFormSchema;
  const form = useLiveForm(schema, valuesOfLine(base), (values) => {
    store(editLine(base, values));
    if (values.description !== line.description) setDescribing(true);
  });

  function replace(next: QuoteLine) {
    try {
      store(next);
      setBase(next);
      setDescribing(false);
      form.restart(valuesOfLine(next));
    } catch (error) {
      setFailure(error);
    }
  }

  function remove() {
    onClose();
    deleteLine(line.id);
  }

  return (
    <Sheet
      tall
      title={t(isNew ? 'editor.line.new' : 'editor.line.edit')}
      subtitle={
        line.priceOrigin === 'needed'
          ? t('editor.badge.needed')
          : t('editor.beforeTax', { amount: money(lineTotal(line)), ...vatWording(vatMode) })
      }
      dirty={form.unsaved}
      onClose={() => form.dismiss(onClose)}
      footer={
        <>
          <ErrorNotice error={form.refusal ?? failure} />
          <LiveTotals quote={quote} />
          <Stack row>
            {!isNew && (
              <IconButton
                icon="trash-can-outline"
                variant="danger"
                label={t('editor.line.delete')}
                onPress={remove}
              />
            )}
            <Button grow label={t('common.done')} onPress={() => form.finish(onClose)} />
          </Stack>
        </>
      }
    >
      {line.assumption !== '' && (
        <AssumptionNotice text={line.assumption} onConfirm={() => replace({ ...line, assumption: '' })} />
      )}
      <FormText
        control={form.control}
        name="description"
        label={t('editor.line.description')}
        placeholder={t('editor.line.descriptionExample')}
        autoFocus={isNew}
        multiline
        lines={2}
      />
      {describing && (
        <CatalogueSuggestions
          items={items}
          typed={line.description}
          onPick={(item) => replace(filledFromCatalogue(line, item))}
        />
      )}
      <Figures
        control={form.control}
        locale={quote.locale}
        vatMode={vatMode}
        asksPrice={!isNew && opened.priceOrigin === 'needed'}
      />
      <CataloguePriceActions line={line} items={items} onChange={replace} onError={setFailure} />
      {(line.aiGenerated || line.priceOrigin === 'catalogue') && <LineReasons line={line} />}
      <Classification control={form.control} chargesVat={vatMode === 'standard'} />
    </Sheet>
  );
}
