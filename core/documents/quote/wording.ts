import type { Locale } from '../../text/locale';

const fr = {
  kind: 'Devis',
  date: 'Date',
  validUntil: 'Valable jusqu’au',
  start: 'Début prévu',
  duration: 'Durée estimée',
  deposit: (percent: string) => `Acompte de ${percent}`,
  balance: 'Solde en fin de travaux',
  reducedRate: (isEnergyWork: boolean) =>
    `TVA à taux réduit. Je soussigné(e), client(e), certifie que les travaux portent sur des locaux d’habitation achevés depuis plus de deux ans et que, sur une période de deux ans, ils ne concourent pas à la production d’un immeuble neuf et n’augmentent pas la surface de plancher de plus de 10\u00a0%.${isEnergyWork ? ' Je certifie que les travaux au taux de 5,5\u00a0% ont la nature de travaux de rénovation énergétique.' : ''}`,

  issuer: 'L’entreprise',
  approval: 'Bon pour accord',
  approvalText: 'Devis reçu avant l’exécution des travaux, lu et accepté avec ses conditions.',
  earlyStart:
    'Je demande que les travaux commencent avant la fin du délai de rétractation, et je reconnais perdre ce droit une fois qu’ils sont achevés.',
  emergency:
    'J’ai demandé une réparation urgente à mon domicile\u00a0: le droit de rétractation ne s’applique pas aux travaux strictement nécessaires.',
  keepParts: 'Je souhaite conserver les pièces et appareils remplacés.',
  signedOn: (day: string) => `Signé le ${day}`,
  fingerprint: 'Empreinte du contenu signé (SHA-256)',
  name: 'Nom',
  signature: 'Signature',

  offer: 'Offre',
  offerText: (days: number) =>
    `Offre valable ${days}\u00a0${days > 1 ? 'jours' : 'jour'}. Sauf mention contraire, ce devis est gratuit et les prix comprennent le déplacement.`,
  hourlyRate: (rates: string) =>
    `Taux horaire de main-d’œuvre, toutes taxes comprises\u00a0: ${rates}. Le temps est décompté selon les quantités du devis.`,
  depositTitle: 'Acompte',
  depositText:
    'La somme versée d’avance est un acompte, et non des arrhes. Elle est déduite de la facture finale.',
  waste: 'Déchets du chantier',
  guarantees: 'Garanties',
  guaranteesText:
    'Les biens fournis bénéficient de la garantie légale de conformité et de la garantie des vices cachés.',

  withdrawal: {
    title: 'Droit de rétractation',
    notice: (contact: string) => [
      'Si ce contrat est conclu hors établissement ou à distance, vous pouvez vous rétracter sans donner de motif pendant quatorze jours. Ce délai court à compter de la conclusion du contrat ou, s’il comprend la livraison de biens, de leur réception.',
      `Pour exercer ce droit, envoyez avant la fin du délai une déclaration dénuée d’ambiguïté, par courrier ou par e-mail, à\u00a0: ${contact}. Vous pouvez utiliser le formulaire ci-dessous, sans y être obligé.`,
      'Vos paiements vous sont alors remboursés sans frais, par le même moyen, au plus tard quatorze jours après réception de votre décision. Si vous avez demandé que les travaux commencent pendant le délai, vous devez le prix de ce qui a été réalisé jusqu’à votre rétractation.',
      'Hors établissement, aucun paiement ne peut être reçu pendant les sept jours qui suivent la conclusion du contrat. Ce délai et le droit de rétractation ne s’appliquent pas aux réparations urgentes que vous avez demandées à votre domicile, dans la limite du strict nécessaire.',
    ],
    formTitle: 'Formulaire de rétractation',
    formHint:
      'Veuillez compléter et renvoyer le présent formulaire uniquement si vous souhaitez vous rétracter du contrat.',
    to: (contact: string) => `À l’attention de\u00a0: ${contact}`,
    statement: (contract: string) =>
      `Je/nous (*) vous notifie/notifions (*) par la présente ma/notre (*) rétractation du contrat portant sur la vente du bien (*)/pour la prestation de services (*) ci-dessous\u00a0: ${contract}`,
    blanks: [
      ['Commandé le (*)/reçu le (*)', 'Nom du (des) consommateur(s)'],
      ['Adresse du (des) consommateur(s)'],
      ['Date', 'Signature (sur papier uniquement)'],
    ],
    footnote: '(*) Rayez la mention inutile.',
  },
};

const en: typeof fr = {
  kind: 'Quote',
  date: 'Date',
  validUntil: 'Valid until',
  start: 'Expected start',
  duration: 'Duration',
  deposit: (percent) => `${percent} deposit`,
  balance: 'Balance on completion',
  reducedRate: (isEnergyWork) =>
    `Reduced-rate VAT. I, the undersigned client, certify that the work is on housing completed more than two years ago and that, over a period of two years, it neither produces a new building nor adds more than 10% to the floor area.${isEnergyWork ? ' I certify that the work at 5.5% is energy renovation work.' : ''}`,

  issuer: 'The business',
  approval: 'Good for approval',
  approvalText: 'Quote received before the work began, read and accepted with its terms.',
  earlyStart:
    'I ask for the work to start before the withdrawal period ends, and accept that I lose that right once it is complete.',
  emergency:
    'I asked for an emergency repair at my home: the right to withdraw does not apply to the work strictly needed.',
  keepParts: 'I wish to keep the parts and appliances that are replaced.',
  signedOn: (day) => `Signed on ${day}`,
  fingerprint: 'Fingerprint of the signed content (SHA-256)',
  name: 'Name',
  signature: 'Signature',

  offer: 'Offer',
  offerText: (days) =>
    `This offer is valid for ${days}\u00a0${days > 1 ? 'days' : 'day'}. Unless stated otherwise, the quote is free and its prices include travel.`,
  hourlyRate: (rates) => `Hourly labour rate, all taxes included: ${rates}. Time is counted as quoted.`,
  depositTitle: 'Deposit',
  depositText:
    'The sum paid in advance is a binding down payment (acompte, not arrhes). It is deducted from the final invoice.',
  waste: 'Site waste',
  guarantees: 'Guarantees',
  guaranteesText:
    'Goods supplied carry the legal guarantee of conformity and the guarantee against hidden defects.',

  withdrawal: {
    title: 'Right to withdraw',
    notice: (contact) => [
      'If this contract is made off the business’s premises or at a distance, you may withdraw from it within fourteen days without giving a reason. The period runs from the day the contract is made or, if it includes the delivery of goods, from the day you receive them.',
      `To withdraw, send a clear statement by post or email before the period ends to: ${contact}. You may use the form below, but you do not have to.`,
      'Your payments are then refunded at no cost, by the same means, within fourteen days of your decision reaching us. If you asked for the work to start during the period, you owe the price of what was done until you withdrew.',
      'For a contract made off the premises, no payment may be taken during the seven days that follow. Neither this delay nor the right to withdraw applies to emergency repairs that you asked for at your home, as far as they are strictly needed.',
    ],
    formTitle: 'Withdrawal form',
    formHint: 'Complete and return this form only if you wish to withdraw from the contract.',
    to: (contact) => `To: ${contact}`,
    statement: (contract) =>
      `I/We (*) hereby give notice that I/we (*) withdraw from my/our (*) contract for the sale of the following goods (*)/for the following service (*): ${contract}`,
    blanks: [
      ['Ordered on (*)/received on (*)', 'Name of consumer(s)'],
      ['Address of consumer(s)'],
      ['Date', 'Signature (on paper only)'],
    ],
    footnote: '(*) Delete as appropriate.',
  },
};

export const QUOTE_WORDING: Record<Locale, typeof fr> = { fr, en };
