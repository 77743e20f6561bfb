import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { GridBackground } from '../../components/GridBackground';
import { column } from '../../components/screenLayout';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToastsAbove } from '../../components/toast';
import { Wordmark } from '../../components/Wordmark';
import { useSignIn } from '../../data/account';
import { useOnline } from '../../data/online';
import { useServices } from '../../services';
import { darkTheme, makeStyles, radius, size, space, ThemeContext, type Theme } from '../../theme';
import { LegalLinks } from './LegalLinks';
import { ProviderButton } from './ProviderButton';
import { VoiceToQuote } from './VoiceToQuote';

/** The same navy drawing paper in both themes. */
const BLUEPRINT: Theme = { ...darkTheme, colors: { ...darkTheme.colors, grid: darkTheme.colors.bar } };

export function SignInScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { providers } = useServices().signIn;
  const online = useOnline();
  const signIn = useSignIn();
  const needsConnection = !online || signIn.isError;
  useToastsAbove(insets.bottom);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content} bounces={false}>
      <StatusBar style="light" />
      <ThemeContext value={BLUEPRINT}>
        <View style={[styles.blueprint, { paddingTop: insets.top }]}>
          <GridBackground />
          <Stack style={styles.hero}>
            <Wordmark size={48} />
            <Text variant="subheading" color="onBarMuted">
              {t('account.signIn.tagline')}
            </Text>
            <View style={styles.drawing}>
              <VoiceToQuote />
            </View>
          </Stack>
        </View>
      </ThemeContext>

      <Stack style={[styles.actions, { paddingBottom: insets.bottom + space.xs }]}>
        <Stack gap="xs" style={styles.pitch}>
          <Text variant="title">{t('account.signIn.title')}</Text>
          {!needsConnection && <Text color="muted">{t('account.signIn.message')}</Text>}
        </Stack>
        {needsConnection && (
          <Banner alert tone="warning" icon="wifi-off" title={t('account.signIn.needsConnection')} />
        )}
        {providers.map((provider) => (
          <ProviderButton
            key={provider}
            provider={provider}
            busy={signIn.isPending && signIn.variables === provider}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(provider)}
          />
        ))}
        <LegalLinks />
      </Stack>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.canvas },
  content: { flexGrow: 1 },
  blueprint: {
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: colors.ink,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  hero: {
    ...column,
    maxWidth: size.sheet,
    flexGrow: 1,
    padding: space.xxl,
    paddingTop: space.section,
    paddingBottom: space.md,
  },
  drawing: { flexGrow: 1, minHeight: 140 },
  actions: { ...column, maxWidth: size.sheet, padding: space.xxl },
  pitch: { marginBottom: space.sm },
}));
