export const fr = {
  lists: { label: 'Documents', quotes: 'Devis', invoices: 'Factures' },
  new: 'Nouveau devis',
  search: 'Rechercher un devis',
  searchExample: 'Client, objet ou numéro',
  status: 'Statut',
  deleted: 'Brouillon supprimé',
  duplicated: 'Copie créée',
  empty: {
    title: 'Votre premier devis vous attend',
    message: 'Décrivez le chantier à voix haute : Cordeau le chiffre.',
    action: 'Décrire un chantier',
  },
};

export const en: typeof fr = {
  lists: { label: 'Documents', quotes: 'Quotes', invoices: 'Invoices' },
  new: 'New quote',
  search: 'Search quotes',
  searchExample: 'Client, title or number',
  status: 'Status',
  deleted: 'Draft deleted',
  duplicated: 'Copy created',
  empty: {
    title: 'Your first quote awaits',
    message: 'Describe the job aloud, and Cordeau turns it into a priced quote.',
    action: 'Describe a job',
  },
};
