import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Stack } from '../../components/Stack';
import { Wordmark } from '../../components/Wordmark';
import { useTheme } from '../../theme';
import { Backdrop } from './Backdrop';

const NATIVE_SPLASH_LIMIT_MS = 1500;

/** Waits under the native splash, and takes its place when a launch is slow. */
export function Splash() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useEffect(() => {
    const timer = setTimeout(hideNativeSplash, NATIVE_SPLASH_LIMIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Backdrop>
      <Stack align="center" gap="section">
        <Wordmark size={44} />
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      </Stack>
    </Backdrop>
  );
}
