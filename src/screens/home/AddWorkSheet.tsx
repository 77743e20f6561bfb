import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toast';
import { useRerunQuote } from '../../data/drafting';
import { DictationNotice } from './dictation/DictationNotice';
import { Microphone } from './dictation/Microphone';
import { DescriptionCard } from './DescriptionCard';
import { useDictation } from './dictation/useDictation';
import { closeQuestions } from './questions/openQuestions';

/** Opens already listening, since a microphone button opened it. */
export function AddWorkSheet({ quoteId, onClose }: { quoteId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const dictation = useDictation(text, setText);
  const rerun = useRerunQuote();

  const listen = useEffectEvent(dictation.start);
  useEffect(() => void listen(), []);

  function add() {
    // New questions wait in the editor: iOS cannot show a second sheet over this one.
    closeQuestions();
    rerun.mutate(
      { kind: 'addition', quoteId, text },
      {
        onSuccess({ addedLines: count }) {
          onClose();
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
      onClose={onClose}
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
