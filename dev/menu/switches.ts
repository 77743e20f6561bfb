import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Plan, Subscription } from '../../core/records/subscription';
import { applyFault, FAULTS_HEADER, NO_FAULTS, type Faults, type Switched } from './faults';

export interface Switches extends Faults {
  airplaneMode: boolean;
  microphoneDenied: boolean;
  cameraDenied: boolean;
  noRecogniser: boolean;
  /** Unless empty, a scripted recogniser speaks this in place of the browser's. */
  scriptedSpeech: string;
  /** The plan that the store holds for this user; `null` leaves it to what they bought. */
  storePlan: Plan | null;
  storeStatus: Subscription['status'];
  /** What happens at the store's purchase sheet. */
  purchase: 'paid' | 'refused' | 'cancelled';
}

const DEFAULT_SWITCHES: Switches = {
  ...NO_FAULTS,
  airplaneMode: false,
  microphoneDenied: false,
  cameraDenied: false,
  noRecogniser: false,
  scriptedSpeech: '',
  storePlan: null,
  storeStatus: 'active',
  purchase: 'paid',
};

export const SWITCHES_STORAGE_KEY = 'cordeau-dev-switches';

export const useSwitches = create<Switches>()(
  persist(() => DEFAULT_SWITCHES, { name: SWITCHES_STORAGE_KEY }),
);

/** A stand-in awaits this first: it waits when the service is slow, and rejects when it is failing. */
export const applySwitch = (service: Switched): Promise<void> => applyFault(useSwitches.getState(), service);

export function faultHeaders(): Record<string, string> {
  const { media, generation, receiptReading, mail, slowMs } = useSwitches.getState();
  return { [FAULTS_HEADER]: JSON.stringify({ media, generation, receiptReading, mail, slowMs }) };
}
