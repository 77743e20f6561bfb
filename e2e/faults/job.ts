import { markQuoteShared } from '../../core/api/documents';
import { generateQuote } from '../../core/api/drafting';
import { convertQuote, recordPayment } from '../../core/api/invoices';
import { DAY_MS, parisDay } from '../../core/calendar/days';
import { createAccount } from '../../dev/accounts/createAccount';
import { sampleCatalogItem, sampleClient, sampleExpense, sampleQuote } from '../../dev/accounts/samples';
import { signAs } from '../../dev/harness/signing';
import { inbox } from '../../dev/inbox/client';

const STAGES = ['generated', 'draft', 'sent', 'signed', 'invoiced', 'partlyPaid'] as const;
export type Stage = (typeof STAGES)[number];

/** An account with one of each record, and a €240 quote at `stage`. A sent one is due a follow-up. */
export async function jobAt(stage: Stage = 'draft') {
  const client = sampleClient();
  const quote = sampleQuote({ client });
  const quoteId = quote.id;
  const user = await createAccount({
    records: {
      clients: [client],
      quotes: stage === 'generated' ? [] : [quote],
      catalogItems: [sampleCatalogItem('Call-out', 25)],
      expenses: [sampleExpense('Cedeo', 12)],
    },
  });
  const reaches = (step: Stage) => STAGES.indexOf(stage) >= STAGES.indexOf(step);

  if (stage === 'sent') user.clock.now -= 8 * DAY_MS;
  if (stage === 'generated')
    await user.call(generateQuote, { text: 'repaint the walls', photoKeys: [], locale: 'en' });
  if (reaches('sent')) await user.call(markQuoteShared, { quoteId });
  if (reaches('signed')) await signAs(user, quoteId);
  if (reaches('invoiced')) {
    const { invoiceId } = await user.call(convertQuote, { quoteId });
    const payment = { invoiceId, amount: 4000, date: parisDay(user.clock.now), method: 'cash' } as const;
    if (reaches('partlyPaid')) await user.call(recordPayment, payment);
  }

  async function stored(name: string) {
    if (name === 'mail') return inbox.messagesTo(client.email);
    if (name === 'theme') return (await user.account.root.get()).get('theme');
    const { docs } = await user.account.root.collection(name).get();
    return docs
      .sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis())
      .map((document) => ({ ...document.data(), bytes: undefined }));
  }

  /** What the server holds under each name that `like` has: a collection (oldest first), `mail` or `theme`. */
  const server = async (like: object) =>
    Object.fromEntries(await Promise.all(Object.keys(like).map(async (name) => [name, await stored(name)])));
  return { account: user, server };
}
