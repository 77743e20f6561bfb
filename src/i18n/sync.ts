export const fr = {
  notice: {
    offline: 'Hors ligne',
    offlineWith_one: 'Hors ligne · {{count}} modification en attente',
    offlineWith_other: 'Hors ligne · {{count}} modifications en attente',
    delayed_one: '{{count}} modification en attente d’envoi',
    delayed_other: '{{count}} modifications en attente d’envoi',
    refused_one: '{{count}} modification refusée',
    refused_other: '{{count}} modifications refusées',
    conflict: 'Un devis a été modifié sur deux appareils',
    deviceFull: 'Téléphone plein : libérez de l’espace',
  },
  title: 'Modifications en attente',
  deviceFull:
    'Ce téléphone ne peut plus rien enregistrer. Libérez de l’espace sans fermer Cordeau, sinon ce qui n’est pas encore envoyé sera perdu.',
  upToDate: { title: 'Tout est à jour', message: 'Tout votre travail est enregistré sur votre compte.' },
  needsYou: 'À traiter',
  waiting: 'En attente',
  waitingHint: 'Gardé sur ce téléphone, et envoyé dès que la connexion le permet.',
  more_one: 'Et {{count}} autre',
  more_other: 'Et {{count}} autres',
  sendNow: 'Envoyer maintenant',
  deletion: 'suppression',
  kind: {
    quotes: 'Devis',
    clients: 'Client',
    catalogItems: 'Article du catalogue',
    expenses: 'Dépense',
    business: 'Profil de l’entreprise',
    logo: 'Logo',
    signature: 'Signature',
    certificate: 'Attestation d’assurance',
    photo: 'Photo de chantier',
    receipt: 'Justificatif',
  },
  refused: {
    quoteLocked:
      'Ce devis a été signé avant l’arrivée de votre modification. La version signée ne change plus.',
    planRequired:
      'Votre abonnement a pris fin avant l’envoi. Cette modification reste sur ce téléphone et partira dès votre réabonnement.',
  },
  keepAsDraft: 'Garder en nouveau brouillon',
  discard: {
    action: 'Abandonner',
    title: 'Abandonner cette modification ?',
    message: 'Elle n’existe que sur ce téléphone, et sera perdue.',
  },
  conflict: {
    message:
      'Ce devis a aussi été modifié sur un autre appareil. Rien n’est perdu : votre version est devenue un nouveau brouillon.',
    mine: 'Ma version',
    theirs: 'L’autre version',
    dismiss: 'Compris',
  },
};

export const en: typeof fr = {
  notice: {
    offline: 'Offline',
    offlineWith_one: 'Offline · {{count}} change saved on this phone',
    offlineWith_other: 'Offline · {{count}} changes saved on this phone',
    delayed_one: '{{count}} change waiting to be sent',
    delayed_other: '{{count}} changes waiting to be sent',
    refused_one: '{{count}} change was refused',
    refused_other: '{{count}} changes were refused',
    conflict: 'A quote was edited on two devices',
    deviceFull: 'This phone is full: free some space',
  },
  title: 'Unsent work',
  deviceFull:
    'This phone can store nothing more. Free some space without closing Cordeau, or what has not been sent yet will be lost.',
  upToDate: { title: 'Everything is up to date', message: 'All your work is saved to your account.' },
  needsYou: 'Needs your attention',
  waiting: 'Waiting',
  waitingHint: 'Kept on this phone, and sent as soon as the connection allows.',
  more_one: 'And {{count}} more',
  more_other: 'And {{count}} more',
  sendNow: 'Send now',
  deletion: 'deletion',
  kind: {
    quotes: 'Quote',
    clients: 'Client',
    catalogItems: 'Catalogue item',
    expenses: 'Expense',
    business: 'Business profile',
    logo: 'Logo',
    signature: 'Signature',
    certificate: 'Insurance certificate',
    photo: 'Site photo',
    receipt: 'Receipt',
  },
  refused: {
    quoteLocked: 'This quote was signed before your change arrived. The signed version no longer changes.',
    planRequired:
      'Your subscription ended before this was sent. It stays on this phone, and leaves as soon as you subscribe again.',
  },
  keepAsDraft: 'Keep as a new draft',
  discard: {
    action: 'Discard',
    title: 'Discard this change?',
    message: 'It exists only on this phone, and will be lost.',
  },
  conflict: {
    message:
      'This quote was also edited on another device. Nothing is lost: your version is now a new draft.',
    mine: 'My version',
    theirs: 'The other version',
    dismiss: 'Got it',
  },
};
