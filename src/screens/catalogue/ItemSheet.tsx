import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { unitLabel } from '../../../core/drafting/units';
import { catalogItemSchema, type CatalogItem } from '../../../core/records/catalogItem';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormMoney, FormText } from '../../components/fields/FormFields';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { toast } from '../../components/toast';
import { useBusiness } from '../../data/business';
import { useCatalogActions } from '../../data/catalogItems';
import { newId } from '../../data/ids';
import { useKeptForm } from '../../data/keptInput';
import { useFormat } from '../../i18n/useFormat';
import { vatWording } from '../../i18n/vatWording';
import { TypeChoice, UnitChoice, VatChoice } from './ItemChoices';

/** Edits `item`, or adds one when there is none. */
export function ItemSheet({ item, onClose }: { item?: CatalogItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { business } = useBusiness();
  const catalogue = useCatalogActions();
  const [refusal, setRefusal] = useState<unknown>(null);
  const [blank] = useState(() => ({
    id: newId(),
    name: '',
    type: 'service' as const,
    unit: unitLabel('u', locale),
    vatRate: business.defaultVat,
    priceBookKey: null,
  }));
  const form = useForm({
    resolver: zodResolver(catalogItemSchema),
    defaultValues: item ?? blank,
  });
  const { control, handleSubmit, formState } = form;
  const forget = useKeptForm({ key: `catalogItem/${item?.id ?? 'new'}` }, form);

  function close() {
    forget();
    onClose();
  }

  const save = handleSubmit((values) => catalogue.save([values]).then(close, setRefusal));

  function remove(removed: CatalogItem) {
    catalogue.remove(removed.id);
    close();
    toast.undo(t('catalogue.deleted'), () => catalogue.save([removed]).catch(toast.error));
  }

  return (
    <Sheet
      title={t(item ? 'catalogue.edit' : 'catalogue.new')}
      dirty={Object.keys(formState.dirtyFields).length > 0}
      onClose={close}
      footer={
        <>
          <ErrorNotice error={refusal} />
          <Stack row>
            {item && (
              <IconButton
                icon="trash-can-outline"
                variant="danger"
                label={t('catalogue.delete')}
                onPress={() => remove(item)}
              />
            )}
            <Button grow label={t('common.save')} onPress={save} />
          </Stack>
        </>
      }
    >
      <FormText
        control={control}
        name="name"
        label={t('catalogue.name')}
        placeholder={t('catalogue.nameExample')}
      />
      <Controller control={control} name="type" render={({ field }) => <TypeChoice {...field} />} />
      <Stack gap="sm">
        <Stack row align="flex-start">
          <FormMoney
            grow
            control={control}
            name="unitPrice"
            label={t('catalogue.unitPrice', vatWording(business.vatMode))}
          />
          <FormText
            grow
            control={control}
            name="unit"
            label={t('catalogue.unit')}
            autoCapitalize="none"
            selectTextOnFocus
          />
        </Stack>
        <Controller
          control={control}
          name="unit"
          render={({ field }) => <UnitChoice {...field} locale={locale} />}
        />
      </Stack>
      {business.vatMode !== 'exempt' && (
        <Controller control={control} name="vatRate" render={({ field }) => <VatChoice {...field} />} />
      )}
    </Sheet>
  );
}
