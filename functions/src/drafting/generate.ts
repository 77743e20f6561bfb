import { generateQuote } from '../../../core/api/drafting';
import { blankQuote } from '../../../core/quotes/drafts';
import { handle } from '../http/handler';
import { withAllowance } from '../usage/allowance';
import { withDeadline } from './deadline';
import { generationRef, type Generation, type Job } from './generation';
import { leftOutFindings, readPhotos } from './photos';
import { propose, readBooks, totalled } from './propose';

export const generateHandler = handle(generateQuote, ({ text, photoKeys, locale }, call) => {
  const books = readBooks(call.account);
  return withAllowance(call, 'aiQuotes', async () => {
    const { job, sheet, proposal, business } = await withDeadline(async (signal) => {
      const told: Job = {
        text,
        locale,
        additions: [],
        answers: [],
        photos: await readPhotos(photoKeys, call),
      };
      return { job: told, ...(await propose(told, call, { books, earlier: null, signal })) };
    });

    const photoFindings = [...proposal.photoFindings, ...leftOutFindings(photoKeys, job.photos, locale)];
    const quoteId = call.requestId;
    const origin = { generationId: quoteId, transcript: text, photoKeys, photoFindings };
    const quote = totalled({ ...blankQuote(quoteId, locale, call.now), ...proposal, ...origin }, business);
    const generation: Generation = { job, sheet, proposal, settledQuestionIds: [], reruns: 0 };

    await call.account.transact(async (transaction) => {
      const ref = generationRef(transaction, quoteId);
      // The commit needs both documents: reading them together saves it a round trip.
      const [existing] = await Promise.all([transaction.get('quotes', quoteId), transaction.read(ref)]);
      // A retry can come after its stored result has expired, and the quote may have been edited since.
      if (existing) return;
      transaction.put('quotes', quote);
      transaction.write(ref, generation);
    });
    return { quoteId };
  });
});
