import { useTranslation } from 'react-i18next';
import { isDeletable } from '../../../core/quotes/states';
import type { Quote } from '../../../core/records/quote';
import type { MenuItem } from '../../components/Menu';
import { toast } from '../../components/toast';
import { useQuoteActions } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** What can be done to a whole quote, from the list or from its own screen. */
export function useQuoteCommands(quote: Quote, onDeleted?: () => void) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const quotes = useQuoteActions();

  const duplicate: MenuItem = {
    label: t('common.duplicate'),
    icon: 'content-copy',
    onPress() {
      navigation.push('Quote', { quoteId: quotes.duplicate(quote).id });
      toast.success(t('quotes.duplicated'));
    },
  };
  const remove: MenuItem = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    destructive: true,
    onPress() {
      quotes.remove(quote.id);
      onDeleted?.();
      toast.undo(t('quotes.deleted'), () => quotes.save(quote));
    },
  };
  return { duplicate, all: isDeletable(quote) ? [duplicate, remove] : [duplicate] };
}
