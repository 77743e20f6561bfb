import { hide as hideNativeSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '../../components/Spinner';
import { Stack } from '../../components/Stack';
import { Wordmark } from '../../components/Wordmark';
import { Backdrop } from './Backdrop';

const NATIVE_SPLASH_LIMIT_MS = 1500;

/** Waits under the native splash, and takes its place when a launch is slow. */
export function Splash() {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setTimeout(hideNativeSplash, NATIVE_SPLASH_LIMIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Backdrop>
      <Stack align="center" gap="section">
        <Wordmark size={44} />
        <Spinner label={t('common.loading')} color="muted" />
      </Stack>
    </Backdrop>
  );
}
