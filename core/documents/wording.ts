import type { Business } from '../records/business';
import type { Locale } from '../text/locale';

const fr = {
  draft: 'Brouillon',
  client: 'Client',
  site: 'Chantier',
  vatNo: 'TVA',
  capital: (form: string, capital: string) => `${form} au capital de ${capital}`,
  nationalRegister: 'Immatriculation au RNE',
  columns: {
    description: 'Désignation',
    qty: 'Quantité',
    price: 'Prix unit. HT',
    vat: 'TVA',
    total: 'Total HT',
  },
  groups: { service: 'Prestations', supply: 'Fournitures', labour: 'Main-d’œuvre' },
  subtotal: 'Sous-total HT',
  subtotalWithoutVat: 'Sous-total',
  discount: (percent: string) => `Remise de ${percent}`,
  totalHt: 'Total HT',
  vatOn: (rate: string, base: string) => `TVA ${rate} sur ${base}`,
  totalVat: 'Total TVA',
  totalTtc: 'Total TTC',
  totalWithoutVat: 'Total net',
  exempt: 'TVA non applicable, art. 293 B du CGI.',
  reverseCharge: 'Autoliquidation\u00a0: la TVA est due par le preneur.',
  terms: 'Conditions de règlement',
  legal: 'Mentions légales',
  insurance: 'Assurance professionnelle',
  mediator: 'Médiation de la consommation',
  mediation: (mediator: string) =>
    `Si une réclamation écrite reste sans solution, vous pouvez saisir gratuitement le médiateur\u00a0: ${mediator}`,
  defaults: {
    termsText: 'Règlement par virement ou par chèque, au plus tard à l’échéance indiquée sur la facture.',
    legalText:
      'Tout travail supplémentaire fait l’objet d’un accord écrit préalable. Les fournitures restent la propriété de l’entreprise jusqu’à leur paiement complet.',
  },
};

// The two VAT sentences keep their French words, which the tax code prescribes.
const en: typeof fr = {
  draft: 'Draft',
  client: 'Client',
  site: 'Site',
  vatNo: 'VAT no.',
  capital: (form, capital) => `${form} with a share capital of ${capital}`,
  nationalRegister: 'Registered with the RNE',
  columns: {
    description: 'Description',
    qty: 'Quantity',
    price: 'Unit price',
    vat: 'VAT',
    total: 'Before tax',
  },
  groups: { service: 'Services', supply: 'Supplies', labour: 'Labour' },
  subtotal: 'Subtotal',
  subtotalWithoutVat: 'Subtotal',
  discount: (percent) => `${percent} discount`,
  totalHt: 'Total before tax',
  vatOn: (rate, base) => `VAT ${rate} on ${base}`,
  totalVat: 'Total VAT',
  totalTtc: 'Total with tax',
  totalWithoutVat: 'Net total',
  exempt: 'TVA non applicable, art. 293 B du CGI (no VAT is charged).',
  reverseCharge: 'Autoliquidation (reverse charge): the client accounts for the VAT.',
  terms: 'Payment terms',
  legal: 'Legal notices',
  insurance: 'Professional insurance',
  mediator: 'Consumer mediation',
  mediation: (mediator) =>
    `If a written complaint is not settled, you may refer it free of charge to the mediator: ${mediator}`,
  defaults: {
    termsText: 'Payment by bank transfer or cheque, no later than the due date shown on the invoice.',
    legalText:
      'Any additional work is agreed in writing beforehand. Supplies remain the property of the business until paid for in full.',
  },
};

export const WORDING: Record<Locale, typeof fr> = { fr, en };

/** Frozen with a document, so that a later change to the defaults does not rewrite it. */
export const withDefaultTexts = (business: Business, locale: Locale): Business => ({
  ...business,
  termsText: business.termsText || WORDING[locale].defaults.termsText,
  legalText: business.legalText || WORDING[locale].defaults.legalText,
});
