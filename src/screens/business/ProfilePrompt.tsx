import { useTranslation } from 'react-i18next';
import { missingProfileFields } from '../../../core/records/business';
import { Row, RowGroup } from '../../components/Row';
import { useBusiness } from '../../data/business';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Asks for what a document needs, then for the notices that onboarding let wait. */
export function ProfilePrompt() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, ready } = useBusiness();
  const lacking =
    missingProfileFields(business).length > 0 ? 'essentials' : business.legalForm === null && 'notices';
  if (!ready || !lacking) return null;
  return (
    <RowGroup>
      <Row
        icon="office-building-outline"
        title={t(`business.prompts.${lacking}.title`)}
        subtitle={t(`business.prompts.${lacking}.hint`)}
        onPress={() => navigation.navigate('BusinessProfile', { atNotices: lacking === 'notices' })}
      />
    </RowGroup>
  );
}
