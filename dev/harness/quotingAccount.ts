import { sendQuote } from '../../core/api/documents';
import { AppError } from '../../core/api/errors';
import type { Business } from '../../core/records/business';
import type { Quote } from '../../core/records/quote';
import type { Mail } from '../../functions/src/adapters/mail/smtpMailer';
import { answerVisit, type Visit } from '../../functions/src/public/visit';
import { SAMPLE_BUSINESS, sampleClient, sampleQuote } from '../accounts/samples';
import { testAccount } from './testAccount';

/** A test account with one draft. Its mail stays in `post.sent`, and its "PDFs" are their own HTML. */
export async function quotingAccount(quote?: Partial<Quote>, business?: Partial<Business>) {
  const post = { sent: [] as Mail[], isDown: false, whileSending: async (): Promise<unknown> => null };
  const owner = await testAccount({
    services: {
      publicUrl: 'https://quotes.example',
      pdf: { render: async (html) => Buffer.from(html) },
      mailer: {
        async send(mail) {
          if (post.isDown) throw new AppError('emailFailed');
          post.sent.push(mail);
          await post.whileSending();
        },
      },
    },
  });
  // In the past, so that running the expiry job cannot reach the quotes of other tests.
  owner.clock.now = Date.parse('2025-03-03T10:00:00Z');
  const client = sampleClient();
  const draft = sampleQuote({ client, ...quote });
  await owner.put('business', { ...SAMPLE_BUSINESS, ...business });
  await owner.put('clients', client);
  await owner.put('quotes', draft);

  const quoteId = draft.id;
  const letter = { quoteId, to: client.email, subject: 'Your quote', message: 'Hello' };
  const stored = () => owner.account.require('quotes', quoteId);
  return {
    ...owner,
    post,
    client,
    quoteId,
    letter,
    stored,
    send: (requestId?: string) => owner.call(sendQuote, letter, requestId),
    edit: async (change: Partial<Quote>) => owner.put('quotes', { ...(await stored()), ...change }),
    async visit(part = '', visit?: Partial<Visit>) {
      const path = `/${(await stored()).publicToken}${part}`;
      const answer = await answerVisit({ method: 'GET', path, locale: 'en', ...visit }, owner.services);
      return { ...answer, body: String(answer.body) };
    },
  };
}
