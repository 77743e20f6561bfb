import type { Locale } from '../../text/locale';

const fr = {
  kinds: { final: 'Facture', deposit: 'Facture d’acompte', credit: 'Avoir' },
  methods: { transfer: 'Virement', cash: 'Espèces', cheque: 'Chèque', card: 'Carte' },
  date: 'Date',
  dueDate: 'Échéance',
  quote: 'Devis',
  completedOn: 'Fin des travaux',
  nature: 'Opération',
  services: 'Prestation de services',
  depositLine: (percent: string, base: string, quote: string) =>
    `Acompte de ${percent} sur ${base} HT, selon le devis ${quote}`,
  depositDeducted: (number: string, day: string) => `Acompte ${number} du ${day}`,
  afterDeposit: (whole: string, deposit: string) =>
    `Le chantier s’élève à ${whole}, dont ${deposit} déjà facturés en acompte.`,
  reducedRate: (quote: string) =>
    `TVA à taux réduit, selon la certification du client portée sur le devis ${quote}.`,
  payment: 'Règlement',
  payBy: (amount: string, day: string) => `${amount} à régler au plus tard le ${day}.`,
  notBefore: (day: string) => `Contrat conclu hors établissement\u00a0: aucun paiement avant le ${day}.`,
  reference: 'Référence',
  cancellation: 'Annulation',
  cancels: (number: string, day: string) => `Cet avoir annule en totalité la facture ${number} du ${day}.`,
  refund: 'Toute somme déjà réglée sur cette facture vous est due.',
  earlyPayment: 'Paiement anticipé',
  noDiscount: 'Escompte pour paiement anticipé\u00a0: néant.',
  latePayment: 'Retard de paiement',
  lateConsumer: 'Toute somme impayée à l’échéance porte intérêt au taux légal, après mise en demeure.',
  lateBusiness:
    'Pénalités exigibles dès le lendemain de l’échéance, au taux de refinancement de la BCE majoré de 10 points. Indemnité forfaitaire pour frais de recouvrement\u00a0: 40\u00a0€.',
  guarantee: 'Garantie légale',
  conformity:
    'Les biens fournis bénéficient de la garantie légale de conformité, pendant deux ans au moins à compter de leur remise.',
};

const en: typeof fr = {
  kinds: { final: 'Invoice', deposit: 'Deposit invoice', credit: 'Credit note' },
  methods: { transfer: 'Transfer', cash: 'Cash', cheque: 'Cheque', card: 'Card' },
  date: 'Date',
  dueDate: 'Due date',
  quote: 'Quote',
  completedOn: 'Work completed',
  nature: 'Transaction',
  services: 'Supply of services',
  depositLine: (percent, base, quote) => `${percent} deposit on ${base} before tax, under quote ${quote}`,
  depositDeducted: (number, day) => `Deposit ${number} of ${day}`,
  afterDeposit: (whole, deposit) =>
    `The job comes to ${whole}, of which ${deposit} was invoiced as a deposit.`,
  reducedRate: (quote) => `Reduced-rate VAT, as certified by the client on quote ${quote}.`,
  payment: 'Payment',
  payBy: (amount, day) => `${amount} to be paid by ${day}.`,
  notBefore: (day) => `Off-premises contract: no payment before ${day}.`,
  reference: 'Reference',
  cancellation: 'Cancellation',
  cancels: (number, day) => `This credit note cancels invoice ${number} of ${day} in full.`,
  refund: 'Anything already paid on that invoice is owed to you.',
  earlyPayment: 'Early payment',
  noDiscount: 'No discount is given for early payment.',
  latePayment: 'Late payment',
  lateConsumer: 'Any sum unpaid at the due date bears interest at the legal rate, after formal notice.',
  lateBusiness:
    'Penalties run from the day after the due date, at the ECB refinancing rate plus 10 points. Fixed compensation for recovery costs: €40.',
  guarantee: 'Legal guarantee',
  conformity: 'Goods supplied carry the legal guarantee of conformity for at least two years from delivery.',
};

export const INVOICE_WORDING: Record<Locale, typeof fr> = { fr, en };
