import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Quote } from '../../../core/records/quote';
import { Button } from '../../components/Button';
import { canRerun } from './canRerun';
import { openQuestions, useOpenQuestions } from './questions/openQuestions';
import { QuestionSheet } from './questions/QuestionSheet';

/** A draft's open questions: the sheet, and the way back into it. */
export function DraftAssistant({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const isOpen = useOpenQuestions(({ quoteId }) => quoteId === quote.id);
  const [question] = quote.questions;
  if (!question || !canRerun(quote)) return null;
  return (
    <View>
      <Button
        compact
        variant="secondary"
        icon="chat-question-outline"
        label={t('home.questions.waiting', { count: quote.questions.length })}
        onPress={() => openQuestions(quote.id)}
      />
      {isOpen && <QuestionSheet quote={quote} question={question} />}
    </View>
  );
}
