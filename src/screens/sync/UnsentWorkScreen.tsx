import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useOnline } from '../../data/online';
import { useSyncStatus, useUnsentWork } from '../../data/unsentWork';
import { ConflictCard, RefusalCard } from './AttentionCards';
import { useDescription } from './useDescription';

const MOST_SHOWN = 30;

function Remainder({ of }: { of: unknown[] }) {
  const { t } = useTranslation();
  const count = of.length - MOST_SHOWN;
  return (
    count > 0 && (
      <Text color="muted" align="center">
        {t('sync.more', { count })}
      </Text>
    )
  );
}

export function UnsentWorkScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const describe = useDescription();
  const { deviceFull } = useSyncStatus();
  const { items, conflictCopies, retry } = useUnsentWork();
  const refused = items.flatMap((item) => (item.refusal ? [{ item, refusal: item.refusal }] : []));
  const waiting = items.filter(({ refusal }) => !refusal);
  const needsUser = refused.length + conflictCopies.length > 0;

  return (
    <Screen
      title={t('sync.title')}
      footer={
        waiting.length > 0 && (
          <Button
            icon={online ? 'cloud-upload-outline' : 'wifi-off'}
            label={t(online ? 'sync.sendNow' : 'common.needsConnection')}
            disabled={!online}
            onPress={() => waiting.forEach(retry)}
          />
        )
      }
    >
      {deviceFull && (
        <Banner tone="danger" title={t('sync.notice.deviceFull')} message={t('sync.deviceFull')} />
      )}
      {needsUser && (
        <Section title={t('sync.needsYou')}>
          {conflictCopies.map((copy) => (
            <ConflictCard key={copy.copyId} {...copy} />
          ))}
          {refused.slice(0, MOST_SHOWN).map((card) => (
            <RefusalCard key={card.item.key} {...card} />
          ))}
          <Remainder of={refused} />
        </Section>
      )}
      {waiting.length > 0 && (
        <Section title={t('sync.waiting')} detail={String(waiting.length)}>
          <RowGroup>
            {waiting.slice(0, MOST_SHOWN).map((item) => (
              <Row key={item.key} tone="neutral" {...describe(item)} />
            ))}
          </RowGroup>
          <Remainder of={waiting} />
          <Text variant="small" color="muted" align="center">
            {t('sync.waitingHint')}
          </Text>
        </Section>
      )}
      {!needsUser && waiting.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          title={t('sync.upToDate.title')}
          message={t('sync.upToDate.message')}
        />
      )}
    </Screen>
  );
}
