import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { useServices } from '../../services';

export function useContact() {
  const { t } = useTranslation();
  const { links } = useServices();
  const open = (url: string) => void links.open(url).catch(() => toast.error(t('clients.noApp')));
  return {
    // The "(0)" of "+33 (0)6…" is not dialled.
    call: (phone: string) => open(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`),
    write: (email: string) => open(`mailto:${email}`),
  };
}
