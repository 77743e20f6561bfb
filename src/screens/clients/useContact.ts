import { useTranslation } from 'react-i18next';
import { telUrl } from '../../../core/text/phone';
import { toast } from '../../components/toast';
import { useServices } from '../../services';

export function useContact() {
  const { t } = useTranslation();
  const { links } = useServices();
  const open = (url: string) => void links.open(url).catch(() => toast.error(t('clients.noApp')));
  return {
    call: (phone: string) => open(telUrl(phone)),
    write: (email: string) => open(`mailto:${email}`),
  };
}
