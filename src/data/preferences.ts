import { useMemo, useSyncExternalStore } from 'react';
import type { ThemeChoice } from '../../core/records/user';
import type { Locale } from '../../core/text/locale';
import { useData } from './context';

export function usePreferences() {
  const { preferences } = useData().device;
  const current = useSyncExternalStore(preferences.changed.subscribe, () => preferences.current);
  return useMemo(
    () => ({
      ...current,
      setLocale: (locale: Locale) => preferences.choose({ locale }),
      setTheme: (theme: ThemeChoice) => preferences.choose({ theme }),
    }),
    [current, preferences],
  );
}
