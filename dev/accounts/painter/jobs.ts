import type { VatRate } from '../../../core/money/amounts';
import type { QuoteContent } from '../../../core/records/quote';
import type { CATALOGUE } from './catalogue';
import type { CLIENTS } from './clients';

export type Step =
  | 'drafted'
  | 'sent'
  | 'viewed'
  | 'declined'
  | 'expired'
  | 'signed'
  | 'depositPaid'
  | 'credited'
  | 'invoiced'
  | 'partPaid'
  | 'paid';

export interface Job {
  title: string;
  client: keyof typeof CLIENTS;
  quantities: Partial<Record<keyof typeof CATALOGUE, number>>;
  daysAgo: Partial<Record<Step, number>>;
  vatRate?: VatRate;
  terms?: Partial<QuoteContent>;
}

export const JOBS: Job[] = [
  {
    title: 'Cage d’escalier et palier',
    client: 'leGoff',
    quantities: { protection: 1, primer: 1, velvet: 1, stripping: 46, skim: 46, walls: 46 },
    daysAgo: { drafted: 152, sent: 152, viewed: 151, signed: 147, invoiced: 126, paid: 118 },
  },
  {
    title: 'Ravalement de la façade sur rue',
    client: 'garnier',
    quantities: { scaffolding: 1, cleaning: 1, siloxane: 3, facade: 84, shutter: 6 },
    daysAgo: {
      drafted: 124,
      sent: 123,
      viewed: 123,
      signed: 115,
      depositPaid: 107,
      invoiced: 84,
      partPaid: 80,
      paid: 62,
    },
    terms: { depositPercent: 30, expectedDuration: '8 jours' },
  },
  {
    title: 'Volets de la maison',
    client: 'perrin',
    quantities: { lacquer: 4, shutter: 12 },
    daysAgo: { drafted: 96, sent: 96, viewed: 93, expired: 64 },
  },
  {
    title: 'Remise en état d’un T2',
    client: 'agency',
    quantities: { cleaning: 1, velvet: 2, matt: 1, lacquer: 1, walls: 98, ceiling: 41, door: 4 },
    daysAgo: { drafted: 66, sent: 66, viewed: 65, signed: 61, invoiced: 41 },
    terms: { siteAddress: '40 boulevard des Cordiers\n44100 Nantes', discountPercent: 5 },
  },
  {
    title: 'Chambre d’enfant',
    client: 'fontaine',
    quantities: { protection: 1, velvet: 1, walls: 24, wallpaper: 9 },
    daysAgo: { drafted: 48, sent: 48, viewed: 48, signed: 44, credited: 28, invoiced: 27, paid: 20 },
  },
  {
    title: 'Boutique et devanture',
    client: 'bakery',
    vatRate: 20,
    quantities: { protection: 1, cleaning: 1, velvet: 2, matt: 1, skim: 22, walls: 64, ceiling: 35 },
    daysAgo: { drafted: 36, sent: 35, viewed: 35, signed: 30, invoiced: 5, partPaid: 2 },
  },
  {
    title: 'Portes intérieures',
    client: 'garnier',
    quantities: { lacquer: 2, door: 7 },
    daysAgo: { drafted: 18, sent: 18, viewed: 17, declined: 13 },
  },
  {
    title: 'Salon et salle à manger',
    client: 'benali',
    quantities: { protection: 1, primer: 1, velvet: 2, matt: 1, skim: 18, walls: 58, ceiling: 32 },
    daysAgo: { drafted: 10, sent: 10, viewed: 9 },
    terms: { depositPercent: 30, expectedDuration: '5 jours' },
  },
  {
    title: 'Plafond après dégât des eaux',
    client: 'moreau',
    quantities: { protection: 1, primer: 1, matt: 1, skim: 14.5, ceiling: 14.5 },
    daysAgo: { drafted: 5, sent: 5, viewed: 4, signed: 3 },
  },
  {
    title: 'Studio entre deux locataires',
    client: 'agency',
    quantities: { cleaning: 1, velvet: 1, matt: 1, walls: 52, ceiling: 23, door: 2 },
    daysAgo: { drafted: 2, sent: 2 },
    terms: { siteAddress: '7 rue des Tanneurs\n44000 Nantes' },
  },
  {
    title: 'Cuisine, murs et plafond',
    client: 'leGoff',
    quantities: { protection: 1, velvet: 1, matt: 1, walls: 27, ceiling: 12 },
    daysAgo: { drafted: 0, sent: 0, signed: 0 },
  },
  {
    title: 'Entrée et couloir',
    client: 'fontaine',
    quantities: { protection: 1, velvet: 1, stripping: 31, walls: 31, door: 3 },
    daysAgo: { drafted: 0 },
  },
];
