import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { errorCodeOf } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import { addressedTo } from '../../../core/quotes/recipient';
import { haptics } from '../../components/haptics';
import { toast } from '../../components/toast';
import { useUpgradePrompt } from '../../components/useUpgradePrompt';
import { useClient } from '../../data/clients';
import { useGenerateQuote } from '../../data/drafting';
import { NO_JOB_INPUT, useJobInput } from '../../data/jobInput';
import { usePreferences } from '../../data/preferences';
import { useQuoteActions } from '../../data/quotes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { openQuestions } from './questions/openQuestions';

/** The ways from Home to the editor. The input is cleared only once a quote holds it. */
export function useStartQuote() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const promptUpgrade = useUpgradePrompt();
  const quotes = useQuoteActions();
  const { locale } = usePreferences();
  const { text, photoKeys, clientId, requestId, change } = useJobInput();
  const { client } = useClient(clientId);
  const addressee = client && addressedTo(client);
  const { mutate, isPending, error, variables: tried } = useGenerateQuote(requestId);
  const isUnchanged = tried?.text === text && tried.photoKeys === photoKeys;

  const open = (quoteId: string) => navigation.navigate('Quote', { quoteId });

  function enterByHand() {
    const fits = text.length <= LIMITS.descriptionCharacters;
    open(quotes.create({ ...addressee, ...(fits && { transcript: text, photoKeys }) }).id);
    if (fits) change(() => NO_JOB_INPUT);
  }

  function generate() {
    Keyboard.dismiss();
    mutate(
      { text, photoKeys, locale },
      {
        onSuccess({ quoteId }) {
          if (addressee) quotes.update(quoteId, addressee);
          change(() => NO_JOB_INPUT);
          openQuestions(quoteId);
          // Someone who went elsewhere while a model worked is not pulled back.
          if (!navigation.isFocused()) return toast.success(t('home.ready'));
          haptics.success();
          open(quoteId);
        },
        onError(failure) {
          if (!promptUpgrade(failure, { label: t('home.manualEntry'), onPress: enterByHand }))
            haptics.failure();
        },
      },
    );
  }

  return {
    generate,
    enterByHand,
    startBlank: () => open(quotes.create().id),
    generating: isPending,
    failure: isUnchanged && errorCodeOf(error) !== 'limitReached' ? error : null,
  };
}
