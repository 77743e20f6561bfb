import { useTranslation } from 'react-i18next';
import { isMediaOfKind, OWNER_MEDIA_KINDS } from '../../../core/records/media';
import { joined } from '../../../core/text/phrases';
import type { IconName } from '../../components/Icon';
import type { Edit, WritableCollection } from '../../data/sync/edits';
import { isEdit, type UnsentItem } from '../../data/sync/unsentWork';

const ICONS: Record<WritableCollection, IconName> = {
  quotes: 'file-document-outline',
  clients: 'account-outline',
  catalogItems: 'tag-outline',
  expenses: 'receipt-text-outline',
  business: 'domain',
};

function nameOf(edit: Edit): string {
  const record = edit.record ?? edit.base.record;
  if (record && 'merchant' in record) return record.merchant;
  if (record && 'name' in record) return record.name;
  return record && 'transcript' in record ? joined(record.number, record.title) : '';
}

export function useDescription() {
  const { t } = useTranslation();
  return (item: UnsentItem): { icon: IconName; title: string; subtitle?: string } => {
    if (!isEdit(item)) {
      const kind = OWNER_MEDIA_KINDS.find((candidate) => isMediaOfKind(item.key, candidate)) ?? 'photo';
      return { icon: 'image-outline', title: t(`sync.kind.${kind}`) };
    }
    const kind = joined(t(`sync.kind.${item.collection}`), !item.record && t('sync.deletion'));
    const name = nameOf(item);
    return { icon: ICONS[item.collection], title: name || kind, subtitle: name && kind };
  };
}
