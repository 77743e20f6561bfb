import { isDeepStrictEqual } from 'node:util';
import { rerunQuote } from '../../../core/api/drafting';
import type { InputOf } from '../../../core/api/endpoint';
import { AppError } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import type { Quote } from '../../../core/records/quote';
import { handle } from '../http/handler';
import type { Transaction } from '../store/transaction';
import { keepPace } from '../usage/pace';
import { withDeadline } from './deadline';
import { generationRef, type Generation, type Job } from './generation';
import { mergeProposal } from './mergeProposal';
import { leftOutFindings } from './photos';
import { propose, readBooks, totalled } from './propose';

type Rerun = InputOf<typeof rerunQuote>;

const transcriptOf = ({ text, additions }: Job): string => [text, ...additions].join('\n');

async function loadDraft(transaction: Transaction, quoteId: string) {
  const [quote, generation] = await Promise.all([
    transaction.require('quotes', quoteId),
    transaction.read<Generation>(generationRef(transaction, quoteId)),
  ]);
  if (!generation) throw new AppError('notFound');
  if (quote.number !== null) throw new AppError('wrongStatus');
  if (generation.reruns >= LIMITS.rerunsPerQuote) throw new AppError('tooManyReruns');
  return { quote, generation };
}

/** The original text comes from the server's own record, so a re-run cannot swap it for another job. */
function extend(job: Job, rerun: Rerun, quote: Quote): Job {
  if (rerun.kind === 'addition') {
    const longer = { ...job, additions: [...job.additions, rerun.text] };
    if (transcriptOf(longer).length > LIMITS.descriptionCharacters) throw new AppError('descriptionTooLong');
    return longer;
  }
  const { questionId, answer } = rerun;
  const question = quote.questions.find(({ id }) => id === questionId);
  if (!question) throw new AppError('conflict');
  return { ...job, answers: [...job.answers, { questionId, question: question.text, answer }] };
}

/** Words that changed nothing were not understood, unless they are a suggested answer such as « Bon état ». */
function refuseUnheard(rerun: Rerun, { questions }: Quote): void {
  if (rerun.kind === 'addition') throw new AppError('notAJob');
  const wasSuggested = questions.some(({ likelyAnswers }) => likelyAnswers.includes(rerun.answer));
  if (!wasSuggested) throw new AppError('answerUnclear');
}

/** The app skips a question by taking it off the quote. */
function settledQuestions({ settledQuestionIds, proposal }: Generation, quote: Quote, job: Job): string[] {
  const skipped = proposal.questions.filter(({ id }) => !quote.questions.some((open) => open.id === id));
  const answeredIds = job.answers.map(({ questionId }) => questionId);
  return [...new Set([...settledQuestionIds, ...skipped.map(({ id }) => id), ...answeredIds])];
}

export const rerunHandler = handle(rerunQuote, async (rerun, call) => {
  const { quoteId } = rerun;
  const books = readBooks(call.account);
  const [before] = await call.account.transact((transaction) =>
    Promise.all([loadDraft(transaction, quoteId), keepPace(transaction, call, 'reads')]),
  );
  const job = extend(before.generation.job, rerun, before.quote);
  const { sheet, proposal, business } = await withDeadline((signal) =>
    propose(job, call, { books, earlier: before.generation.sheet, signal }),
  );
  if (isDeepStrictEqual(sheet, before.generation.sheet)) refuseUnheard(rerun, before.quote);

  return call.account.transact(async (transaction) => {
    // Read again: the user may have edited while the reader worked.
    const { quote, generation } = await loadDraft(transaction, quoteId);
    if (generation.reruns !== before.generation.reruns) throw new AppError('conflict');

    const settledQuestionIds = settledQuestions(generation, quote, job);
    const unsettled = proposal.questions.filter(({ id }) => !settledQuestionIds.includes(id));
    // An answer always brings the last question nearer.
    const questions =
      rerun.kind === 'answer' ? unsettled.slice(0, before.quote.questions.length - 1) : unsettled;
    const photoFindings = [
      ...proposal.photoFindings,
      ...leftOutFindings(quote.photoKeys, job.photos, job.locale),
    ];
    const merged = mergeProposal(quote, generation.proposal, proposal);

    transaction.put(
      'quotes',
      totalled({ ...merged, questions, photoFindings, transcript: transcriptOf(job) }, business),
    );
    transaction.write(generationRef(transaction, quoteId), {
      job,
      sheet,
      proposal: { ...proposal, questions },
      settledQuestionIds,
      reruns: generation.reruns + 1,
    } satisfies Generation);
    return {
      addedLines: merged.lines.filter(({ id }) => !quote.lines.some((line) => line.id === id)).length,
    };
  });
});
