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
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(catalogItemSchema),
    defaultValues: item ?? blank,
  });
  const save = handleSubmit((values) => catalogue.save([values]).then(onClose, setRefusal));

  function remove(removed: CatalogItem) {
    catalogue.remove(removed.id);
    onClose();
    toast.undo(t('catalogue.deleted'), () => catalogue.save([removed]).catch(toast.error));
  }

  return (
    <Sheet
      title={t(item ? 'catalogue.edit' : 'catalogue.new')}
      dirty={Object.keys(formState.dirtyFields).length > 0}
      onClose={onClose}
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
