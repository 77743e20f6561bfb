import { formatLongDay } from '../../calendar/format';
import { outstandingOf } from '../../invoices/balance';
import { formatMoney } from '../../money/format';
import type { Invoice } from '../../records/invoice';
import { preparedLetter } from '../letter';
import { INVOICE_WORDING } from './wording';

const fr = {
  subject: (name: string) => `Votre ${name}`,
  enclosed: (name: string) => `Vous trouverez ci-joint votre ${name}.`,
  toPay: (amount: string, day: string) => `Le montant à régler est de ${amount}, au plus tard le ${day}.`,
  notBefore: (day: string) => `Comme la loi le prévoit, ne le réglez pas avant le ${day}.`,
  thanks: 'Je vous remercie de votre confiance.',
  reminderSubject: (name: string) => `Rappel\u00a0: ${name}`,
  reminder: (name: string, amount: string, day: string) =>
    `Sauf erreur de ma part, il reste ${amount} à régler sur la ${name}, échue le ${day}. Je vous la joins de nouveau.`,
  crossed: 'Si votre règlement est déjà parti, merci de ne pas tenir compte de ce message.',
};

const en: typeof fr = {
  subject: (name) => `Your ${name}`,
  enclosed: (name) => `Please find your ${name} attached.`,
  toPay: (amount, day) => `The amount to pay is ${amount}, by ${day}.`,
  notBefore: (day) => `As the law requires, please do not pay before ${day}.`,
  thanks: 'Thank you for your business.',
  reminderSubject: (name) => `Reminder: ${name}`,
  reminder: (name, amount, day) =>
    `My records show ${amount} still to pay on ${name}, which was due on ${day}. I attach it again.`,
  crossed: 'If your payment is already on its way, please ignore this message.',
};

export function invoiceLetter(invoice: Invoice, isReminder: boolean, email?: string) {
  const { locale, kind, number, issueDate, payableFrom } = invoice;
  const words = { fr, en }[locale];
  const name = `${INVOICE_WORDING[locale].kinds[kind].toLowerCase()} ${number}`;
  const outstanding = outstandingOf(invoice);
  const debt = [formatMoney(outstanding, locale), formatLongDay(invoice.dueDate, locale)] as const;
  const mustWait = payableFrom !== null && payableFrom > issueDate && invoice.paid === 0;
  const demand =
    words.toPay(...debt) + (mustWait ? ` ${words.notBefore(formatLongDay(payableFrom, locale))}` : '');
  const letter = isReminder
    ? { subject: words.reminderSubject(name), body: [words.reminder(name, ...debt), words.crossed] }
    : {
        subject: words.subject(name),
        body: [words.enclosed(name), ...(outstanding > 0 ? [demand] : []), words.thanks],
      };
  return preparedLetter(invoice, letter, email);
}
