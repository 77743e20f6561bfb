import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { LOCALES, type Locale } from '../../core/text/locale';
import { useServices } from '../services';
import { DataContext } from './context';
import { newId } from './ids';
import { Device } from './sync/device';

function deviceLocale(): Locale {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return spoken[0] ?? 'fr';
}

// A call made offline must fail at once with its own message, not pause.
const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });

export function DataProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [device] = useState(() => new Device(services, newId, { locale: deviceLocale(), theme: 'system' }));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => device.start(), [device]);

  const session = useSyncExternalStore(device.changed.subscribe, () => device.session);
  const engine = useSyncExternalStore(device.changed.subscribe, () => device.engine);
  const data = useMemo(() => ({ device, session, engine }), [device, session, engine]);
  useEffect(
    () => (engine ? () => queryClient.removeQueries({ type: 'inactive' }) : undefined),
    [engine, queryClient],
  );

  return (
    <DataContext value={data}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DataContext>
  );
}
