import { expect, type Page } from '@playwright/test';
import { button } from '../support/locators';
import { drawSignature } from '../support/signature';
import type { Stage } from './job';
import { inDialog, pickPhoto, see, seeChosen, seeTyped, type Step } from './steps';

export interface Action {
  given?: Stage;
  /** From Home to the form. */
  open: Step[];
  /** Comes back in the form after a restart. */
  typed?: Record<string, string>;
  /** Any other input, and the proof that it came back. */
  entered?: { by: Step[]; kept: Step[] };
  submit: Step[];
  /** What the server holds once the action is done exactly once. */
  done: object;
}

const QUOTE = ['Quotes', /Bedroom repaint/];
const AI_DRAFT = ['Quotes', /Draft.*€|€.*Draft/];
const INVOICE = ['Quotes', 'Invoices', /F-\d{4}-0001/];
const CLIENT = ['Clients', /^Claire Fontaine/];
const CATALOGUE = ['More', /^Catalogue/];
const BRANDING = ['More', /^Branding/];
const SEND = /^(Send|Retry)$/;
const LETTER = { Message: 'See you on Monday.' };
const ONE_MAIL = [{ text: expect.stringContaining(LETTER.Message) }];
const DELETED = [{ deleted: true, rev: 2 }];

const numbered = (series: string) => expect.stringMatching(new RegExp(`^${series}-\\d{4}-0001$`));
const logged = (...events: string[]) => [{ history: events.map((event) => ({ event })) }];
const gone = (name: RegExp) => (page: Page) => expect(button(page, name)).toBeHidden();

/** Saved on the phone at once. `shown` finds the result there, from Home. */
export const QUEUED_ACTIONS: Record<string, Action & { shown: Step[] }> = {
  'create a draft': {
    open: ['Quotes'],
    submit: ['New quote', { Title: 'Hallway' }],
    shown: ['Quotes', see('Hallway')],
    done: { quotes: [{}, { title: 'Hallway', rev: 1 }] },
  },
  'edit a draft': {
    open: [...QUOTE, /Paint the walls/],
    submit: [{ Quantity: '3' }],
    shown: [...QUOTE, see('€360.00')],
    done: { quotes: [{ totals: { ttc: 36_000 }, rev: 2 }] },
  },
  'duplicate a draft': {
    open: ['Quotes'],
    submit: ['More actions', inDialog('Duplicate')],
    shown: ['Quotes', 'Draft 2'],
    done: { quotes: [{ rev: 1 }, { title: 'Bedroom repaint', rev: 1 }] },
  },
  'delete a draft': {
    open: ['Quotes'],
    submit: ['More actions', inDialog('Delete')],
    shown: ['Quotes', gone(/Bedroom repaint/)],
    done: { quotes: DELETED },
  },
  'edit a sent quote': {
    given: 'sent',
    open: QUOTE,
    submit: [{ Title: 'Attic repaint' }],
    shown: ['Quotes', see('Attic repaint')],
    done: { quotes: [{ title: 'Attic repaint', status: 'sent', rev: 4 }] },
  },
  'add a catalogue item': {
    open: [...CATALOGUE, 'Add an item'],
    typed: { Name: 'Sanding', 'Price before tax': '9.50' },
    submit: ['Save'],
    shown: [...CATALOGUE, see('Sanding')],
    done: { catalogItems: [{}, { name: 'Sanding', unitPrice: 950, rev: 1 }] },
  },
  'edit a catalogue item': {
    open: [...CATALOGUE, /Call-out/],
    typed: { 'Price before tax': '31.50' },
    submit: ['Save'],
    shown: [...CATALOGUE, see('€31.50')],
    done: { catalogItems: [{ unitPrice: 3150, rev: 2 }] },
  },
  'delete a catalogue item': {
    open: [...CATALOGUE, /Call-out/],
    submit: ['Delete item'],
    shown: [...CATALOGUE, see('A catalogue in a minute'), gone(/Call-out/)],
    done: { catalogItems: DELETED },
  },
  'add a client': {
    open: ['Clients', 'New client'],
    typed: { Name: 'Nadia Roux' },
    submit: ['Save'],
    shown: ['Clients', see('Nadia Roux'), 'New client', seeTyped({ Name: '' })],
    done: { clients: [{}, { name: 'Nadia Roux', rev: 1 }] },
  },
  'edit a client': {
    open: [...CLIENT, 'Edit client'],
    typed: { Notes: 'Door code 4521' },
    submit: ['Save'],
    shown: [...CLIENT, see('Door code 4521')],
    done: { clients: [{ notes: 'Door code 4521', rev: 2 }] },
  },
  'delete a client': {
    open: CLIENT,
    submit: ['Delete client'],
    shown: ['Clients', gone(/^Call /)],
    done: { clients: DELETED },
  },
  'add an expense with its photo': {
    open: ['Expenses'],
    entered: {
      by: [
        'Type it',
        { Merchant: 'Würth', Date: '14/12/2026' },
        pickPhoto('Library'),
        see('Needs connection'),
        { 'Total with tax': '18' },
      ],
      kept: [
        /Receipt to finish/,
        seeTyped({ Merchant: 'Würth', Date: '14/12/2026', 'Total with tax': '18.00' }),
      ],
    },
    submit: ['Save expense'],
    shown: ['Expenses', see('Würth'), gone(/Receipt to finish/)],
    done: {
      expenses: [{}, { merchant: 'Würth', totalTtc: 1800, receiptKey: expect.any(String), rev: 1 }],
      media: [{ type: 'image/jpeg' }],
    },
  },
  'delete an expense': {
    open: ['Expenses', /Cedeo/],
    submit: ['Delete expense'],
    shown: ['Expenses', see('Empty the glovebox')],
    done: { expenses: DELETED },
  },
  'edit the profile': {
    open: ['More', /^Business profile/],
    typed: { 'Business name': 'Atelier Bleu' },
    submit: ['Save'],
    shown: ['More', /^Business profile/, seeTyped({ 'Business name': 'Atelier Bleu' })],
    done: { business: [{ name: 'Atelier Bleu', rev: 2 }] },
  },
  'add a logo': {
    open: BRANDING,
    submit: [pickPhoto('Add a logo'), see('2 changes')],
    shown: [...BRANDING, (page) => expect(page.frameLocator('iframe').locator('img')).toBeVisible()],
    done: { business: [{ logoKey: expect.any(String), rev: 2 }], media: [{}] },
  },
  'choose a theme': {
    open: ['More'],
    submit: ['Dark'],
    shown: ['More', seeChosen('Dark')],
    done: { theme: 'dark' },
  },
};

/** Wait for the function named by `call`. */
export const ONLINE_ACTIONS: Record<string, Action & { call: string }> = {
  'generate a quote': {
    call: 'generateQuote',
    open: [],
    typed: { 'Job description': 'repaint 20 m² bedroom walls, two coats' },
    submit: [/^(Generate quote|Retry)$/],
    done: { quotes: [{}, { rev: 1 }], usage: [{ aiQuotes: 1 }] },
  },
  'answer a question': {
    call: 'rerunQuote',
    given: 'generated',
    open: [...AI_DRAFT, /could change the price/],
    typed: { 'Your answer': '47 m²' },
    submit: ['Answer'],
    done: { generations: [{ reruns: 1 }], quotes: [{ rev: 2 }] },
  },
  'add work to a draft': {
    call: 'rerunQuote',
    given: 'generated',
    open: [...AI_DRAFT, 'Dictate more work'],
    typed: { 'Work to add': 'replace 2 sockets' },
    submit: ['Add to quote'],
    done: { quotes: [{ transcript: 'repaint the walls\nreplace 2 sockets', rev: 2 }] },
  },
  'choose the first number': {
    call: 'chooseFirstNumber',
    open: ['More', /^Numbering/],
    typed: { 'Start at number': '43' },
    submit: ['Save'],
    done: { counters: [{ next: 43 }] },
  },
  'send a quote': {
    call: 'sendQuote',
    open: [...QUOTE, 'Send'],
    typed: LETTER,
    submit: [SEND],
    done: { quotes: logged('issued', 'emailed'), counters: [{ next: 2 }], mail: ONE_MAIL },
  },
  'share a quote': {
    call: 'issueQuoteLink',
    open: [...QUOTE, 'Preview PDF', 'Share'],
    submit: ['Share the link'],
    done: { quotes: [{ number: numbered('Q') }], counters: [{ next: 2 }] },
  },
  'sign a quote': {
    call: 'signQuote',
    open: [...QUOTE, 'Have client sign'],
    typed: { 'Printed name': 'Paul Fontaine' },
    entered: {
      by: [(page) => drawSignature(page)],
      kept: [(page) => expect(page.getByLabel('Signature pad').locator('img')).toBeAttached()],
    },
    submit: ['Confirm'],
    done: { acceptances: [{ signerName: 'Paul Fontaine', rev: 1 }], quotes: logged('issued', 'accepted') },
  },
  'decline a quote': {
    call: 'declineQuote',
    given: 'sent',
    open: QUOTE,
    submit: ['Mark as declined', inDialog('Mark as declined')],
    done: { quotes: logged('issued', 'shared', 'declined') },
  },
  'follow a quote up': {
    call: 'followUpQuote',
    given: 'sent',
    open: ['More', /^Follow-ups/, 'Follow up'],
    typed: LETTER,
    submit: [SEND],
    done: { quotes: logged('issued', 'shared', 'followedUp'), mail: ONE_MAIL },
  },
  'invoice a deposit': {
    call: 'invoiceDeposit',
    given: 'signed',
    open: [...QUOTE, 'Invoice a deposit'],
    typed: { 'Share of the quote': '25' },
    submit: ['Create deposit invoice'],
    done: { invoices: [{ number: numbered('F'), totals: { ttc: 6000 } }] },
  },
  'convert a quote': {
    call: 'convertQuote',
    given: 'signed',
    open: [...QUOTE, 'Convert to invoice'],
    entered: { by: ['45'], kept: [seeChosen('45')] },
    submit: ['Create invoice'],
    done: { invoices: [{ number: numbered('F'), rev: 1 }] },
  },
  'record a payment': {
    call: 'recordPayment',
    given: 'invoiced',
    open: [...INVOICE, 'Record payment'],
    typed: { Amount: '40.00' },
    entered: { by: ['Cheque'], kept: [seeChosen('Cheque')] },
    submit: ['Save payment'],
    done: { payments: [{ amount: 4000, method: 'cheque' }], invoices: [{ paid: 4000 }] },
  },
  'reverse a payment': {
    call: 'reversePayment',
    given: 'partlyPaid',
    open: INVOICE,
    submit: ['Reverse payment', inDialog('Reverse payment')],
    done: { payments: [{ amount: 4000 }, { amount: -4000 }], invoices: [{ paid: 0 }] },
  },
  'issue a credit note': {
    call: 'creditInvoice',
    given: 'invoiced',
    open: INVOICE,
    submit: ['Cancel with a credit note', 'Issue credit note'],
    done: { invoices: [{ rev: 2 }, { number: numbered('A') }] },
  },
  'send an invoice': {
    call: 'sendInvoice',
    given: 'invoiced',
    open: [...INVOICE, 'Send'],
    typed: LETTER,
    submit: [SEND],
    done: { invoices: [{ sentAt: expect.any(Number), rev: 2 }], mail: ONE_MAIL },
  },
};
