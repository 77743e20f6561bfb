import { useTranslation } from 'react-i18next';
import { THEME_CHOICES } from '../../../core/records/user';
import { LOCALES } from '../../../core/text/locale';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { usePreferences } from '../../data/preferences';
import { useSubscription } from '../../data/subscription';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CurrentPlan } from './CurrentPlan';
import { DeleteAccountRow } from './DeleteAccount';
import { ExportRow } from './ExportRow';
import { LegalLinks } from './LegalLinks';
import { SignOutRow } from './SignOut';

const ICONS = {
  Activity: 'chart-bar',
  FollowUps: 'bell-ring-outline',
  Catalogue: 'tag-multiple-outline',
  ExpenseExport: 'folder-zip-outline',
  BusinessProfile: 'office-building-outline',
  Branding: 'palette-outline',
  Numbering: 'pound',
} satisfies Record<string, IconName>;

function LinkRow({ to }: { to: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row
      icon={ICONS[to]}
      title={t(`account.more.${to}.title`)}
      subtitle={t(`account.more.${to}.hint`)}
      onPress={() => navigation.navigate(to)}
    />
  );
}

function Preferences() {
  const { t } = useTranslation();
  const { locale, theme, setLocale, setTheme } = usePreferences();
  return (
    <Card>
      <Text variant="strong">{t('account.more.language')}</Text>
      <Segmented
        label={t('account.more.language')}
        options={LOCALES.map((value) => ({ value, label: t(`common.language.${value}`) }))}
        value={locale}
        onChange={setLocale}
      />
      <Text variant="strong">{t('account.more.theme')}</Text>
      <Segmented
        label={t('account.more.theme')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`account.more.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
    </Card>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { subscription } = useSubscription();
  return (
    <Screen title={t('common.tabs.More')}>
      <Section title={t('account.more.work')}>
        <RowGroup>
          <LinkRow to="Activity" />
          <LinkRow to="FollowUps" />
          <LinkRow to="Catalogue" />
          <LinkRow to="ExpenseExport" />
        </RowGroup>
      </Section>
      <Section title={t('account.more.business')}>
        <RowGroup>
          <LinkRow to="BusinessProfile" />
          <LinkRow to="Branding" />
          <LinkRow to="Numbering" />
        </RowGroup>
      </Section>
      {subscription && (
        <Section title={t('account.more.plan')}>
          <CurrentPlan subscription={subscription} onPress={() => navigation.navigate('Subscription')} />
        </Section>
      )}
      <Section title={t('account.more.preferences')}>
        <Preferences />
      </Section>
      <Section title={t('account.more.account')}>
        <RowGroup>
          <ExportRow />
          <SignOutRow />
          <DeleteAccountRow onPress={() => navigation.navigate('DeleteAccount')} />
        </RowGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
