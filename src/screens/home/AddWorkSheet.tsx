import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../core/records/quote';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toast';
import { useRerunQuote } from '../../data/drafting';
import { useKeptState } from '../../data/keptInput';
import { DictationNotice } from './dictation/DictationNotice';
import { Microphone } from './dictation/Microphone';
import { DescriptionCard } from './DescriptionCard';
import { useDictation } from './dictation/useDictation';
import { closeQuestions } from './questions/openQuestions';

/** Opens already listening, since a microphone button opened it. */
export function AddWorkSheet({ quote, onClose }: { quote: Quote; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useKeptState({ key: `moreWork/${quote.id}`, about: quote.transcript }, '');
  const dictation = useDictation(text, setText);
  const rerun = useRerunQuote();

  const listen = useEffectEvent(dictation.start);
  useEffect(() => void listen(), []);

  function close() {
    setText('');
    onClose();
  }

  function add() {
    // New questions wait in the editor: iOS cannot show a second sheet over this one.
    closeQuestions();
    rerun.mutate(
      { kind: 'addition', quoteId: quote.id, text },
      {
        onSuccess({ addedLines: count }) {
          close();
          toast.success(count > 0 ? t('home.addWork.added', { count }) : t('home.addWork.updated'));
        },
      },
    );
  }

  return (
    <Sheet
      title={t('home.addWork.title')}
      subtitle={t('home.addWork.subtitle')}
      dirty={text.trim() !== ''}
      onClose={close}
      footer={
        <Button
          icon="creation"
          label={t('home.addWork.action')}
          loading={rerun.isPending}
          disabled={dictation.busy || text.trim() === ''}
          onPress={add}
        />
      }
    >
      <DescriptionCard
        label={t('home.addWork.label')}
        placeholder={t('home.addWork.placeholder')}
        value={text}
        onChange={setText}
        dictation={dictation}
        readOnly={rerun.isPending}
      />
      <DictationNotice dictation={dictation} />
      <ErrorNotice error={rerun.error} />
      <Microphone dictation={dictation} size={80} disabled={rerun.isPending} />
    </Sheet>
  );
}
