export const fr = {
  title: 'Activité',
  quotedAmount: 'Montant des devis',
  beforeTax: 'Hors taxes',
  beforeTax_exempt: 'Sur la période',
  acceptanceRate: 'Taux d’acceptation',
  acceptedOf: '{{accepted}} sur {{issued}}',
  allInvoices: 'Toutes périodes',
  figures: { quoted: 'Devis envoyés', accepted: 'Devis acceptés', outstanding: 'À encaisser' },
  chart: 'Devis au fil du temps',
  legend: { quoted: 'Proposé {{amount}}', accepted: 'Accepté {{amount}}' },
  empty: {
    title: 'Rien à afficher',
    quoted: 'Aucun devis envoyé sur cette période.',
    accepted: 'Aucun devis de cette période n’est encore accepté.',
    outstanding: 'Aucune facture n’attend de règlement.',
  },
};

export const en: typeof fr = {
  title: 'Activity',
  quotedAmount: 'Quoted revenue',
  beforeTax: 'Before tax',
  beforeTax_exempt: 'In this period',
  acceptanceRate: 'Acceptance rate',
  acceptedOf: '{{accepted}} of {{issued}}',
  allInvoices: 'All periods',
  figures: { quoted: 'Quotes sent', accepted: 'Quotes accepted', outstanding: 'Outstanding' },
  chart: 'Quotes over time',
  legend: { quoted: 'Quoted {{amount}}', accepted: 'Accepted {{amount}}' },
  empty: {
    title: 'Nothing to show',
    quoted: 'No quote was sent in this period.',
    accepted: 'No quote from this period has been accepted yet.',
    outstanding: 'No invoice is waiting for payment.',
  },
};
