import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parisDay } from '../../../core/calendar/days';
import type { Quote } from '../../../core/records/quote';
import { joined } from '../../../core/text/phrases';
import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { STATUS_LOOKS } from '../../components/StatusBadge';
import { useFormat } from '../../i18n/useFormat';

const EVENT_LOOKS = {
  ...STATUS_LOOKS,
  issued: { icon: 'pound', tone: 'neutral' },
  emailed: STATUS_LOOKS.sent,
  emailFailed: { icon: 'email-alert-outline', tone: 'danger' },
  shared: { icon: 'share-variant-outline', tone: 'info' },
  followedUp: { icon: 'bell-outline', tone: 'info' },
} as const;

export function QuoteHistory({ history }: Pick<Quote, 'history'>) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const title = t('documents.progress.history');
  return (
    <>
      <Button compact variant="text" icon="history" label={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <RowGroup>
            {history
              .map(({ event, at, detail }, index) => (
                <Row
                  key={index}
                  {...EVENT_LOOKS[event]}
                  title={t(`documents.events.${event}`)}
                  subtitle={joined(day(parisDay(at)), detail)}
                />
              ))
              .reverse()}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
