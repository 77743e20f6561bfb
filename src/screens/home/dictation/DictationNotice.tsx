import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { PermissionNotice } from '../../../components/PermissionNotice';
import { useServices } from '../../../services';
import type { Dictation } from './useDictation';

export function DictationNotice({ dictation }: { dictation: Dictation }) {
  const { problem, dismissProblem, failedTranscription } = dictation;
  const { t } = useTranslation();
  const { links } = useServices();

  if (failedTranscription)
    return <ErrorNotice error={failedTranscription.error} onRetry={failedTranscription.retry} />;
  if (!problem) return null;
  const message = t(`home.dictation.${problem}`);
  if (problem !== 'denied') return <Banner alert tone="warning" icon="microphone-off" message={message} />;
  return (
    <PermissionNotice
      icon="microphone-off"
      reason={message}
      onOpenSettings={() => links.openSettings().then(dismissProblem)}
    />
  );
}
