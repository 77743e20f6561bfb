export const fr = {
  signIn: {
    tagline: 'Vos devis au cordeau',
    title: 'Dictez le chantier.\nRepartez devis signé.',
    message: 'Factures et dépenses suivent, et vous retrouvez enfin vos soirées.',
    apple: 'Continuer avec Apple',
    google: 'Continuer avec Google',
    needsConnection: 'Connexion requise pour vous identifier',
  },
  legal: { terms: 'Conditions d’utilisation', privacy: 'Confidentialité' },
  store: { apple: 'l’App Store', google: 'Google Play' },
  planUnknown: 'Cordeau doit vérifier votre abonnement une première fois sur ce téléphone.',
  paywall: {
    welcome: {
      title: 'Choisissez votre formule',
      message: 'Devis manuels, signatures et factures sont illimités dans toutes les formules.',
    },
    ended: {
      title: 'Votre abonnement a pris fin',
      message: 'Vos devis, factures et clients sont conservés. Choisissez une formule pour les retrouver.',
    },
    unpaid: {
      title: 'Abonnement suspendu',
      message:
        'Vos données sont conservées. Vérifiez votre moyen de paiement dans la boutique pour reprendre.',
    },
  },
  plans: {
    label: 'Formule',
    current: 'Actuelle',
    perMonth: ' / mois',
    unlimited: 'Illimité',
    limit: { aiQuotes: 'devis IA / mois', receiptScans: 'scans / mois', clients: 'clients' },
  },
  purchase: {
    subscribe: 'S’abonner à {{plan}}',
    change: 'Passer à {{plan}}',
    notOnSale: 'Indisponible dans votre boutique',
    trial_one: '{{count}} jour gratuit, puis',
    trial_other: '{{count}} jours gratuits, puis',
    price: {
      subscribe: '{{price}} par mois.',
      upgrade: '{{price}} par mois, dès aujourd’hui.',
      downgrade: '{{price}} par mois, à la prochaine échéance.',
    },
    renewal: 'Renouvellement automatique, sauf résiliation dans {{store}} 24 h avant l’échéance.',
    started: 'Votre formule {{plan}} est active',
    scheduled: 'La formule {{plan}} commencera à la prochaine échéance.',
    pending: 'Paiement en attente. Votre formule commencera dès que {{store}} l’aura confirmé.',
    unconfirmed: 'Achat effectué. Votre formule commencera dès que nous aurons pu le vérifier.',
  },
  restore: {
    action: 'Restaurer mes achats',
    hint: 'Retrouver un abonnement déjà payé',
    none: 'Aucun abonnement actif n’a été trouvé.',
  },
  manage: { action: 'Gérer dans {{store}}', hint: 'Moyen de paiement, résiliation' },
  subscription: {
    title: 'Abonnement',
    named: 'Abonnement {{plan}}',
    renewsOn: 'Prochaine échéance le {{day}}',
    endsOn: 'Prend fin le {{day}}',
    trialUntil: 'Essai gratuit jusqu’au {{day}}',
    change: 'Changer de formule',
    reassurance: 'Les devis manuels restent illimités, et changer de formule ne supprime rien.',
    elsewhere: 'Cet abonnement est facturé par {{store}} : c’est là que vous pouvez changer de formule.',
  },
  usage: {
    aiQuotes: 'Devis IA ce mois-ci',
    receiptScans: 'Scans de tickets ce mois-ci',
    clients: 'Clients enregistrés',
    outOf: '{{used}} sur {{limit}}',
    unlimited: '{{used}} · illimité',
  },
  more: {
    work: 'Au quotidien',
    business: 'Mon entreprise',
    plan: 'Ma formule',
    preferences: 'Préférences',
    account: 'Mon compte',
    Activity: { title: 'Activité', hint: 'Devis, acceptation, reste dû' },
    FollowUps: { title: 'Relances', hint: 'Les devis restés sans réponse' },
    Catalogue: { title: 'Catalogue', hint: 'Vos prestations et vos prix' },
    ExpenseExport: { title: 'Pour le comptable', hint: 'Dépenses, factures et paiements' },
    BusinessProfile: { title: 'Profil de l’entreprise', hint: 'Coordonnées, SIRET, TVA, mentions' },
    Branding: { title: 'Style des documents', hint: 'Modèle, couleur, logo, signature' },
    Numbering: { title: 'Numérotation', hint: 'Numéros des devis et des factures' },
    language: 'Langue',
    theme: 'Thème',
    themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Vous déconnecter ?',
    message: 'Il vous faudra du réseau pour vous reconnecter.',
    unsentTitle: 'Des modifications sont en attente',
    unsent_one:
      '{{count}} modification n’existe que sur ce téléphone. Elle ne partira que si vous vous y reconnectez avec ce compte.',
    unsent_other:
      '{{count}} modifications n’existent que sur ce téléphone. Elles ne partiront que si vous vous y reconnectez avec ce compte.',
  },
  export: {
    action: 'Exporter mes données',
    hint: 'Fiches, PDF et photos, en un ZIP',
    preparing: 'Préparation…',
    progress: 'Fichier {{done}} sur {{total}}',
    missing_one: '{{count}} fichier introuvable : voir missing.txt',
    missing_other: '{{count}} fichiers introuvables : voir missing.txt',
    readMe: `Vos données Cordeau

documents/  Vos devis émis, factures et avoirs, en PDF.
files/      Vos photos, tickets, logos et signatures, sous le nom que leur donnent les fiches.
records/    Toutes vos fiches, en JSON. Les montants sont en centimes, les quantités en millièmes
            et les instants en millisecondes depuis 1970.
`,
  },
  deletion: {
    title: 'Supprimer le compte',
    before: 'Avant de partir',
    keepInvoices:
      'Vous devez conserver vos factures dix ans. Exportez-les maintenant : ensuite, il sera trop tard.',
    subscriptionTitle: 'L’abonnement se résilie à part',
    subscription: 'Supprimer le compte n’arrête pas les prélèvements. Résiliez dans {{store}}.',
    lost: 'Ce qui sera effacé',
    losses: {
      records: 'Devis, factures, clients et dépenses',
      media: 'Photos, tickets, logo et signatures',
      links: 'Les liens envoyés à vos clients',
      device: 'Votre accès et les données de ce téléphone',
    },
    action: 'Supprimer mon compte',
    confirmTitle: 'Tout supprimer ?',
    confirmMessage: 'Personne ne pourra rétablir ce compte ni ses documents.',
    confirm: 'Supprimer définitivement',
    running: 'Suppression du compte…',
    interrupted: 'La suppression n’est pas terminée',
    willResume: 'Elle reprendra d’elle-même dès que le serveur répondra.',
    done: 'Votre compte a été supprimé.',
  },
  crash: {
    title: 'Un imprévu sur le chantier',
    message: 'Cet écran a rencontré une erreur. Votre travail enregistré est intact.',
    restart: 'Revenir à l’accueil',
  },
};

export const en: typeof fr = {
  signIn: {
    tagline: 'Quotes, straight and true',
    title: 'Talk through the job.\nLeave with a signed quote.',
    message: 'Invoices and expenses follow, and your evenings stay yours.',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
    needsConnection: 'Connection needed to sign in',
  },
  legal: { terms: 'Terms of use', privacy: 'Privacy' },
  store: { apple: 'the App Store', google: 'Google Play' },
  planUnknown: 'Cordeau has to check your subscription once on this phone.',
  paywall: {
    welcome: {
      title: 'Choose your plan',
      message: 'Manual quotes, signatures and invoices are unlimited on every plan.',
    },
    ended: {
      title: 'Your subscription has ended',
      message: 'Your quotes, invoices and clients are kept. Choose a plan to get back to them.',
    },
    unpaid: {
      title: 'Subscription on hold',
      message: 'Your data is kept. Check your payment method in your app store to carry on.',
    },
  },
  plans: {
    label: 'Plan',
    current: 'Current',
    perMonth: ' / month',
    unlimited: 'Unlimited',
    limit: { aiQuotes: 'AI quotes / mo', receiptScans: 'scans / mo', clients: 'clients' },
  },
  purchase: {
    subscribe: 'Subscribe to {{plan}}',
    change: 'Switch to {{plan}}',
    notOnSale: 'Not on sale in your store',
    trial_one: '{{count}} day free, then',
    trial_other: '{{count}} days free, then',
    price: {
      subscribe: '{{price}} a month.',
      upgrade: '{{price}} a month, from today.',
      downgrade: '{{price}} a month, from your next renewal.',
    },
    renewal: 'Renews automatically unless cancelled in {{store}} at least 24 hours before the period ends.',
    started: 'Your {{plan}} plan is active',
    scheduled: 'The {{plan}} plan will start at your next renewal.',
    pending: 'Payment pending. Your plan will start as soon as {{store}} confirms it.',
    unconfirmed: 'Purchase made. Your plan will start as soon as we can check it.',
  },
  restore: {
    action: 'Restore purchases',
    hint: 'Find a plan that you already pay for',
    none: 'No active subscription was found.',
  },
  manage: { action: 'Manage in {{store}}', hint: 'Payment method, cancellation' },
  subscription: {
    title: 'Subscription',
    named: '{{plan}} subscription',
    renewsOn: 'Renews on {{day}}',
    endsOn: 'Ends on {{day}}',
    trialUntil: 'Free trial until {{day}}',
    change: 'Change plan',
    reassurance: 'Manual quotes are always unlimited, and changing plan deletes nothing.',
    elsewhere: 'This subscription is billed by {{store}}, so that is where to change plan.',
  },
  usage: {
    aiQuotes: 'AI quotes this month',
    receiptScans: 'Receipt scans this month',
    clients: 'Saved clients',
    outOf: '{{used}} of {{limit}}',
    unlimited: '{{used}} · unlimited',
  },
  more: {
    work: 'Day to day',
    business: 'My business',
    plan: 'My plan',
    preferences: 'Preferences',
    account: 'My account',
    Activity: { title: 'Activity', hint: 'Quoted, accepted and still owed' },
    FollowUps: { title: 'Follow-ups', hint: 'Quotes waiting for an answer' },
    Catalogue: { title: 'Catalogue', hint: 'Your services and your prices' },
    ExpenseExport: { title: 'For your accountant', hint: 'Expenses, invoices and payments' },
    BusinessProfile: { title: 'Business profile', hint: 'Contact details, SIRET, VAT, notices' },
    Branding: { title: 'Branding', hint: 'Template, colour, logo, signature' },
    Numbering: { title: 'Numbering', hint: 'Quote and invoice numbers' },
    language: 'Language',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a connection to sign in again.',
    unsentTitle: 'Some work has not been sent',
    unsent_one:
      '{{count}} change exists only on this phone. It will be sent only if you sign in here again with this account.',
    unsent_other:
      '{{count}} changes exist only on this phone. They will be sent only if you sign in here again with this account.',
  },
  export: {
    action: 'Export my data',
    hint: 'Records, PDFs and photos, in one ZIP',
    preparing: 'Preparing…',
    progress: 'File {{done}} of {{total}}',
    missing_one: '{{count}} file was not found: see missing.txt',
    missing_other: '{{count}} files were not found: see missing.txt',
    readMe: `Your Cordeau data

documents/  Your issued quotes, invoices and credit notes, as PDFs.
files/      Your photos, receipts, logos and signatures, under the names that the records give them.
records/    All your records, as JSON. Amounts are in cents, quantities in thousandths
            and instants in milliseconds since 1970.
`,
  },
  deletion: {
    title: 'Delete account',
    before: 'Before you go',
    keepInvoices: 'You must keep your invoices for ten years. Export them now: afterwards it is too late.',
    subscriptionTitle: 'Cancel your subscription separately',
    subscription: 'Deleting the account does not stop the payments. Cancel in {{store}}.',
    lost: 'What will be erased',
    losses: {
      records: 'Quotes, invoices, clients and expenses',
      media: 'Photos, receipts, logo and signatures',
      links: 'The links sent to your clients',
      device: 'Your sign-in and this phone’s data',
    },
    action: 'Delete my account',
    confirmTitle: 'Delete everything?',
    confirmMessage: 'Nobody will be able to bring back this account or its documents.',
    confirm: 'Delete for good',
    running: 'Deleting your account…',
    interrupted: 'The deletion is not finished',
    willResume: 'It will carry on by itself as soon as the server answers.',
    done: 'Your account has been deleted.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen ran into an error. Your saved work is safe.',
    restart: 'Back to Home',
  },
};
