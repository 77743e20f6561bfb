import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toast';
import { useRerunQuote } from '../../data/drafting';
import { DictationNotice } from './dictation/DictationNotice';
import { Microphone } from './dictation/Microphone';
import { SpokenField } from './dictation/SpokenField';
import { useDictation } from './dictation/useDictation';
import { closeQuestions } from './questions/openQuestions';
import { Understood } from './Understood';

export function AddWorkSheet({ quoteId, onClose }: { quoteId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const dictation = useDictation(text, setText);
  const rerun = useRerunQuote();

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
      <Card flush>
        <SpokenField
          label={t('home.addWork.label')}
          placeholder={t('home.addWork.placeholder')}
          value={text}
          onChange={setText}
          dictation={dictation}
          readOnly={rerun.isPending}
        />
        <Understood text={text} />
      </Card>
      <DictationNotice dictation={dictation} />
      <ErrorNotice error={rerun.error} />
      <Microphone dictation={dictation} size={80} disabled={rerun.isPending} />
    </Sheet>
  );
}
