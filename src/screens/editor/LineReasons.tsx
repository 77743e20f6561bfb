import { useTranslation } from 'react-i18next';
import type { QuoteLine } from '../../../core/records/quoteLine';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

function Reason({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  if (text === '') return null;
  return (
    <Stack row align="flex-start">
      <Icon name={icon} size={20} color="accent" />
      <Stack grow gap="none">
        <Text variant="label">{label}</Text>
        <Text variant="small" color="muted">
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}

export function AssumptionNotice({ text, onConfirm }: { text: string; onConfirm: () => void }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon="flag-variant"
        tone="warning"
        title={t('editor.badge.assumption')}
        subtitle={text}
        trailing={
          <Button compact variant="secondary" label={t('editor.line.assumptionRight')} onPress={onConfirm} />
        }
      />
    </RowGroup>
  );
}

export function LineReasons({ line: { sourceWords, workings, priceOrigin } }: { line: QuoteLine }) {
  const { t } = useTranslation();
  if (sourceWords === '' && workings === '' && priceOrigin === 'manual') return null;
  return (
    <Section title={t('editor.why.title')}>
      <Card>
        <Reason
          icon="message-outline"
          label={t('editor.why.words')}
          text={sourceWords && t('editor.why.quoted', { words: sourceWords })}
        />
        <Reason icon="ruler-square" label={t('editor.why.workings')} text={workings} />
        <Reason
          icon="tag-outline"
          label={t('editor.why.price')}
          text={t(`editor.why.origin.${priceOrigin}`)}
        />
      </Card>
    </Section>
  );
}
