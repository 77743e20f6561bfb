import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ANSWER_CHARACTERS } from '../../../../core/api/drafting';
import type { Question, Quote } from '../../../../core/records/quote';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { TextField } from '../../../components/fields/TextField';
import { haptics } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useRerunQuote } from '../../../data/drafting';
import { useKeptState } from '../../../data/keptInput';
import { useQuoteActions } from '../../../data/quotes';
import { size } from '../../../theme';
import { DictationNotice } from '../dictation/DictationNotice';
import { useDictation } from '../dictation/useDictation';
import { useTalkButton } from '../dictation/useTalkButton';
import { Photo } from '../photos/Photo';
import { closeQuestions } from './openQuestions';

/** Asks a quote's first open question. Answering or skipping takes it off the quote, which brings the next. */
export function QuestionSheet({ quote, question }: { quote: Quote; question: Question }) {
  const { t } = useTranslation();
  const quotes = useQuoteActions();
  const rerun = useRerunQuote();
  const [total] = useState(quote.questions.length);
  const [text, setText] = useKeptState({ key: `answer/${quote.id}/${question.id}` }, '');
  const dictation = useDictation(text, setText);
  const talkButton = useTalkButton(dictation);

  const busy = rerun.isPending || dictation.busy;
  const isTooLong = text.trim().length > ANSWER_CHARACTERS;
  const canSend = !busy && text.trim() !== '' && !isTooLong;
  const sending = rerun.isPending && rerun.variables.kind === 'answer' ? rerun.variables.answer : null;

  function send(answer: string) {
    haptics.tick();
    rerun.mutate({ kind: 'answer', quoteId: quote.id, questionId: question.id, answer });
  }

  function close() {
    setText('');
    closeQuestions();
  }

  function skip() {
    rerun.reset();
    quotes.update(quote.id, ({ questions }) => ({
      questions: questions.filter(({ id }) => id !== question.id),
    }));
  }

  return (
    <Sheet
      title={t('home.questions.title')}
      subtitle={t('home.questions.progress', {
        number: Math.max(1, total - quote.questions.length + 1),
        total,
      })}
      dirty={text.trim() !== ''}
      onClose={close}
      footer={
        <Stack row>
          <Button grow variant="secondary" label={t('common.skip')} disabled={busy} onPress={skip} />
          {text === '' && quote.questions.length > 1 ? (
            <Button
              grow
              variant="secondary"
              label={t('home.questions.skipAll')}
              disabled={busy}
              onPress={closeQuestions}
            />
          ) : (
            <Button
              grow
              label={t('home.questions.send')}
              loading={rerun.isPending}
              disabled={!canSend}
              onPress={() => send(text)}
            />
          )}
        </Stack>
      }
    >
      <Stack row gap="lg">
        <Text variant="subheading" aria-live="polite" style={styles.question}>
          {question.text}
        </Text>
        {question.photoKey && (
          <Photo
            photoKey={question.photoKey}
            label={t('home.photos.photo', { number: quote.photoKeys.indexOf(question.photoKey) + 1 })}
            style={styles.photo}
          />
        )}
      </Stack>
      <Stack row wrap gap="sm">
        {question.likelyAnswers.map((answer) => (
          <Chip
            key={answer}
            label={answer}
            selected={answer === sending}
            disabled={busy}
            onPress={() => send(answer)}
          />
        ))}
      </Stack>
      <Stack row gap="sm" align="flex-end">
        <TextField
          grow
          label={t('home.questions.answer')}
          placeholder={t(dictation.active ? 'home.dictation.listening' : 'home.questions.ownAnswer')}
          value={text}
          onChange={setText}
          onFocus={dictation.stop}
          error={isTooLong ? 'tooLong' : undefined}
          enterKeyHint="send"
          onSubmitEditing={() => canSend && send(text)}
        />
        <IconButton
          {...talkButton}
          label={talkButton['aria-label']}
          icon={dictation.active ? 'stop' : 'microphone'}
          variant={dictation.active ? 'primary' : 'tonal'}
          disabled={rerun.isPending || dictation.transcribing}
          style={styles.microphone}
        />
      </Stack>
      <DictationNotice dictation={dictation} />
      <ErrorNotice error={rerun.error} />
      <Text variant="small" color="muted">
        {t(rerun.isPending ? 'home.questions.updating' : 'home.questions.skipHint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1 },
  photo: { width: '42%', aspectRatio: 1 },
  microphone: { width: size.field, height: size.field },
});
