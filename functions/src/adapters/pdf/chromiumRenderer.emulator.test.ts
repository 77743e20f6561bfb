import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { quoteDocument } from '../../../../core/documents/quote/document';
import { freshSnapshot } from '../../../../core/documents/quote/snapshot';
import { renderDocument } from '../../../../core/documents/render';
import { TEMPLATES } from '../../../../core/records/business';
import { SAMPLE_BUSINESS, sampleClient, sampleLine, sampleQuote } from '../../../../dev/accounts/samples';
import { mapPdfPages } from '../ocr/pdfDocument';
import { createChromiumRenderer } from './chromiumRenderer';

const renderer = createChromiumRenderer(process.env.CHROMIUM_PATH);

const pagesOf = async (html) =>
  mapPdfPages(await renderer.render(html), async (page) =>
    page
      .glyphs()
      .map(({ character }) => character)
      .join('')
      .replace(/\s/g, ''),
  );

function quotePages(template, lineCount) {
  const lines = Array.from({ length: lineCount }, () => sampleLine('Main-d’œuvre 20 m²', 1, 1234.5));
  const quote = sampleQuote({ lines, locale: 'fr', number: 'Q-2027-0043' });
  const business = { ...SAMPLE_BUSINESS, template, name: 'Dupré <b>&"' };
  return pagesOf(
    renderDocument(
      quoteDocument(freshSnapshot({ quote, business, client: sampleClient() }, '2027-01-07'), {}),
      {},
    ),
  );
}

test.each(TEMPLATES)(
  'template %s prints every line, repeats the table head and numbers the pages',
  async (template) => {
    const pages = await quotePages(template, 120);
    expect(pages.join('').match(/Main-d’œuvre20m²1u1234,50€/g)).toHaveLength(120);
    pages.forEach((page, index) => {
      expect(page).toContain('Dupré<b>&"·SIRET');
      expect(page).toContain(`Q-2027-0043·${index + 1}/${pages.length}`);
      expect(/désignation/i.test(page)).toBe(page.includes('Main-d’œuvre'));
    });
  },
);

test.each(TEMPLATES)(
  'template %s keeps a line, the totals and the approval on one page',
  async (template) => {
    for (const lineCount of [1, 16, 19, 22, 24]) {
      const closing = (await quotePages(template, lineCount)).filter((page) =>
        /totalttc|bonpouraccord/i.test(page),
      );
      expect(closing).toEqual([expect.stringMatching(/Main-d’œuvre.*totalttc.*bonpouraccord.*Signature/i)]);
    }
  },
);

test('a document runs no script and loads nothing', async () => {
  let requests = 0;
  const server = createServer((_request, response) => response.end(String(++requests))).listen(
    0,
    '127.0.0.1',
  );
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const html = `<p>still</p><script>document.write('ran')</script><img src="http://127.0.0.1:${server.address().port}/logo.png">`;
  expect([await pagesOf(html), requests]).toEqual([['still'], 0]);
});
