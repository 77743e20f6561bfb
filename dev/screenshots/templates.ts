import { execFileSync } from 'node:child_process';
import { TEMPLATES, type Template } from '../../core/records/business';
import { printQuote } from '../../functions/src/quotes/print';
import type { DevAccount } from '../accounts/createAccount';

const ACCENTS: Record<Template, string> = { A: '#1D4ED8', B: '#0F766E', C: '#C2410C' };

const firstPageOf = (pdf: Uint8Array): Buffer =>
  execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '100', '-'], { input: pdf });

/** One quote in each template. */
export async function captureTemplates(owner: DevAccount): Promise<Buffer[]> {
  const [quote] = await owner.account.list('quotes', { status: 'viewed' });
  const { snapshot } = await owner.account.require('issuedQuotes', quote!.id);
  return Promise.all(
    TEMPLATES.map(async (template) => {
      const business = { ...snapshot.business, template, accentHex: ACCENTS[template] };
      return firstPageOf((await printQuote(owner, { ...snapshot, business })).bytes);
    }),
  );
}
