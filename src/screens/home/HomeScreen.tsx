import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { errorCodeOf, isTransient } from '../../../core/api/errors';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PermissionNotice } from '../../components/PermissionNotice';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useJobInput } from '../../data/jobInput';
import { space } from '../../theme';
import { ProfilePrompt } from '../business/ProfilePrompt';
import { DictationNotice } from './dictation/DictationNotice';
import { Microphone } from './dictation/Microphone';
import { useDictation } from './dictation/useDictation';
import { useIsRereading } from './dictation/useIsRereading';
import { JobCard } from './JobCard';
import { useSitePhotos } from './photos/useSitePhotos';
import { RecentQuotes } from './RecentQuotes';
import { useStartQuote } from './useStartQuote';

const SHORT_PHONE = 720;

export function HomeScreen() {
  const { t } = useTranslation();
  const isShort = useWindowDimensions().height < SHORT_PHONE;
  const { text, change } = useJobInput();
  const dictation = useDictation(text, (spoken) => change(() => ({ text: spoken })));
  const photos = useSitePhotos();
  const { generate, generating, failure, enterByHand, startBlank } = useStartQuote();
  const isRereading = useIsRereading(dictation, !!failure);

  const nextStep = failure ? (
    <ErrorNotice
      error={failure}
      onRetry={isTransient(errorCodeOf(failure)) ? generate : undefined}
      actions={[{ label: t('home.manualEntry'), icon: 'pencil-outline', onPress: enterByHand }]}
    />
  ) : (
    <Button
      icon="creation"
      label={t(generating ? 'home.generating' : 'home.generate')}
      loading={generating}
      disabled={photos.adding}
      onPress={generate}
    />
  );

  return (
    <Screen
      title={<Wordmark />}
      actions={
        <Button
          variant="text"
          compact
          icon="plus"
          label={t('home.manualQuote')}
          disabled={generating}
          onPress={startBlank}
        />
      }
      footer={text.trim() !== '' && !dictation.busy && nextStep}
      scrollEnabled={!dictation.held}
    >
      {!isRereading && (
        <Stack gap="xs" style={!isShort && styles.greeting}>
          <Text role="heading" aria-level={2} variant={isShort ? 'heading' : 'title'} align="center">
            {t('home.title')}
          </Text>
          {!isShort && (
            <Text color="muted" align="center">
              {t('home.subtitle')}
            </Text>
          )}
        </Stack>
      )}
      <Microphone
        dictation={dictation}
        size={isRereading ? 64 : isShort ? 96 : 136}
        terse={isRereading}
        disabled={generating}
      />
      <DictationNotice dictation={dictation} />
      {photos.denied && (
        <PermissionNotice
          icon="camera-off-outline"
          reason={t('home.photos.denied')}
          onOpenSettings={photos.openSettings}
        />
      )}
      <JobCard dictation={dictation} photos={photos} locked={generating} />
      <ProfilePrompt />
      <RecentQuotes />
    </Screen>
  );
}

const styles = StyleSheet.create({ greeting: { paddingTop: space.sm } });
