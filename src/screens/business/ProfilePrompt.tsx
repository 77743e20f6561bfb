import { useTranslation } from 'react-i18next';
import { missingProfileFields } from '../../../core/records/business';
import { Row, RowGroup } from '../../components/Row';
import { useBusiness } from '../../data/business';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Shows until the profile has what a document needs. */
export function ProfilePrompt() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, ready } = useBusiness();
  if (!ready || missingProfileFields(business).length === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="office-building-outline"
        title={t('business.onboarding.title')}
        subtitle={t('business.onboarding.prompt')}
        onPress={() => navigation.navigate('BusinessProfile')}
      />
    </RowGroup>
  );
}
