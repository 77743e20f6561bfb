import type { Client } from '../../../core/records/client';
import { sampleClient } from '../samples';

const client = (name: string, email: string, phone: string, address: string, more?: Partial<Client>) =>
  sampleClient({ name, email, phone, address, ...more });

export const CLIENTS = {
  fontaine: client(
    'Claire Fontaine',
    'claire.fontaine@example.com',
    '06 39 98 52 10',
    '8 allée des Tilleuls\n44300 Nantes',
    {
      notes: 'Clés chez la voisine du rez-de-chaussée. Un chat : fermer les fenêtres.',
    },
  ),
  benali: client(
    'Karim Benali',
    'k.benali@example.org',
    '06 39 98 07 44',
    '27 rue du Vieux Moulin\n44400 Rezé',
  ),
  leGoff: client(
    'Hélène Le Goff',
    'helene.legoff@example.net',
    '02 61 91 33 08',
    '3 impasse des Mésanges\n44700 Orvault',
    {
      notes: 'Appeler après 17 h.',
    },
  ),
  garnier: client(
    'Étienne Garnier',
    'etienne.garnier@example.com',
    '06 39 98 61 75',
    '52 route des Vignes\n44120 Vertou',
  ),
  moreau: client(
    'Sophie Moreau',
    'sophie.moreau@example.org',
    '06 39 98 29 63',
    '11 place du Lavoir\n44800 Saint-Herblain',
  ),
  perrin: client(
    'Paul Perrin',
    'paul.perrin@example.net',
    '06 39 98 88 02',
    '6 chemin de la Roselière\n44470 Carquefou',
  ),
  agency: client(
    'Nadia Roux',
    'gestion@agence-des-quais.example',
    '02 61 91 70 15',
    '19 quai des Gabares\n44000 Nantes',
    {
      kind: 'business',
      company: 'Agence des Quais',
      registrationNo: '987654324',
      notes: 'Remises en état entre deux locataires. Règle à 30 jours.',
    },
  ),
  bakery: client(
    'Thomas Blanc',
    'bonjour@fournil-du-pont.example',
    '02 61 91 46 90',
    '2 rue du Pont\n44220 Couëron',
    {
      kind: 'business',
      company: 'Le Fournil du Pont',
      registrationNo: '111222337',
    },
  ),
};
