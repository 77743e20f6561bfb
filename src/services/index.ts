import { createContext, useContext } from 'react';
import type { AccountServices } from './account/types';
import type { DocumentServices } from './documents/types';
import type { FileServices } from './files/types';
import type { PlatformServices } from './platform/types';
import type { SpeechServices } from './speech/types';

/** Everything that the app needs from the phone and the outside. An entry point hands them to `createApp`. */
export type Services = PlatformServices & FileServices & SpeechServices & DocumentServices & AccountServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs the tree that createApp builds.');
  return services;
}
