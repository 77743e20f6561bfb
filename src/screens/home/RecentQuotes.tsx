import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sumCents } from '../../../core/money/amounts';
import { isFollowUpDue } from '../../../core/quotes/states';
import { Row, RowGroup } from '../../components/Row';
import { QuoteCard } from '../../components/QuoteCard';
import { Section } from '../../components/Section';
import { useToday } from '../../components/useToday';
import { useHomeQuotes } from '../../data/homeQuotes';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ExampleJob } from './ExampleJob';

const MOST_SHOWN = 4;

export const RecentQuotes = memo(function RecentQuotes() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const { quotes, ready } = useHomeQuotes(MOST_SHOWN, today);
  const due = useMemo(() => quotes.filter((quote) => isFollowUpDue(quote, today)), [quotes, today]);

  if (quotes.length === 0) return ready ? <ExampleJob /> : null;
  const seeAll = () => navigation.navigate('Tabs', { screen: 'Quotes', params: { list: 'quotes' } });
  return (
    <>
      {due.length > 0 && (
        <RowGroup>
          <Row
            icon="bell-ring-outline"
            title={t('home.followUps', { count: due.length })}
            subtitle={t('home.followUpsWorth', {
              amount: format.money(sumCents(due.map(({ totals }) => totals.ttc))),
            })}
            onPress={() => navigation.navigate('FollowUps')}
          />
        </RowGroup>
      )}
      <Section title={t('home.recent')} action={{ label: t('common.seeAll'), onPress: seeAll }}>
        {quotes.slice(0, MOST_SHOWN).map((quote) => (
          <QuoteCard key={quote.id} quote={quote} />
        ))}
      </Section>
    </>
  );
});
